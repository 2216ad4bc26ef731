import fs from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/** Returns the first group of every match of `pattern` in src/, tests excluded. */
export function findInSource(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .map(fileName =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source => Array.from(source.matchAll(pattern), match => match[1]));
}
