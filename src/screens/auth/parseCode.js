export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;

/** Returns the code after an edit. A pasted whole code replaces the digits of `previousCode`. */
export function parseCode(text, previousCode) {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const codeText = insertedText.match(WHOLE_CODE_PATTERN)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
