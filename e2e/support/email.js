const fs = require('node:fs');
const path = require('node:path');

const { EMAIL_DIRECTORY } = require('./environment');

const MESSAGE_SEPARATOR = '-'.repeat(79);

/** Returns the raw messages that Django's file backend has written for `address`, oldest first. */
function readEmails(address) {
  if (!fs.existsSync(EMAIL_DIRECTORY)) {
    return [];
  }
  return fs
    .readdirSync(EMAIL_DIRECTORY)
    .map(fileName => path.join(EMAIL_DIRECTORY, fileName))
    .sort(
      (first, second) =>
        fs.statSync(first).mtimeMs - fs.statSync(second).mtimeMs,
    )
    .flatMap(filePath =>
      fs.readFileSync(filePath, 'utf8').split(MESSAGE_SEPARATOR),
    )
    .filter(message => message.includes(`\nTo: ${address}`));
}

/** Returns the 6-digit code in the body of the latest message to `address`. */
function readEmailedCode(address) {
  const message = readEmails(address).at(-1);
  return message.slice(message.indexOf('\n\n')).match(/\b\d{6}\b/)[0];
}

module.exports = { readEmailedCode, readEmails };
