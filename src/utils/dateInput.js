import moment from 'moment-timezone';

const ISO_FORMAT = 'YYYY-MM-DD';
const INPUT_FORMAT = 'MM/DD/YYYY';
// Separators are reduced to single spaces before parsing.
const ACCEPTED_FORMATS = [
  'MM DD YYYY',
  'YYYY MM DD',
  'MMDDYYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
];

/** Returns a typed, pasted or autofilled date as YYYY-MM-DD, or null. No time zone applies. */
export function parseDateInput(text) {
  const paddedParts = text
    .split(/[\s/.,-]+/)
    .filter(Boolean)
    .map(part => part.padStart(2, '0'));
  const date = moment.utc(paddedParts.join(' '), ACCEPTED_FORMATS, true);
  return date.isValid() ? date.format(ISO_FORMAT) : null;
}

export function formatDateInput(isoDate) {
  return moment.utc(isoDate, ISO_FORMAT).format(INPUT_FORMAT);
}

/** Adds the slashes of MM/DD/YYYY to digits, because a number pad has no slash key. */
export function insertDateSlashes(text) {
  return text
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}
