const NUMBER = String.raw`[-+]?(?:[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?|\d*\.?\d+)`;
const VALUE_PATTERN = new RegExp(`^${NUMBER}$`);
const INTERVAL_PATTERN = new RegExp(`^(${NUMBER})(?:-|to|a)(${NUMBER})$`);
const UPPER_LIMIT_PATTERN = new RegExp(`^(?:<=?|≤)(${NUMBER})$`);
const LOWER_LIMIT_PATTERN = new RegExp(`^(?:>=?|≥)(${NUMBER})$`);

const parseNumber = text => Number(text.replace(/,/g, ''));

export function hasUnit(text, unit) {
  return text.toLowerCase().endsWith(unit.toLowerCase());
}

/** Returns `text` without a trailing `unit`, which is often pasted along with it. */
function removeUnit(text, unit) {
  return hasUnit(text, unit)
    ? text.slice(0, text.length - unit.length).trim()
    : text;
}

export function appendUnit(text, unit) {
  return hasUnit(text, unit) ? text : `${text} ${unit}`;
}

function normalizeText(text, unit) {
  return removeUnit(text, unit)
    .toLowerCase()
    .replace(/[–—−]/g, '-')
    .replace(/\s*([^\d\s.,])\s*/g, '$1');
}

/** Returns the result's value as a number, or null for text such as "<0.1" or "Negative". */
export function parseLabValue({ value, unit }) {
  const text = normalizeText(value, unit);
  return VALUE_PATTERN.test(text) ? parseNumber(text) : null;
}

/** Returns `{ low, high }`, with null for an open end, or null if the range is not numeric. */
export function parseLabRange({ range, unit }) {
  const text = normalizeText(range, unit);

  const interval = text.match(INTERVAL_PATTERN);
  if (interval) {
    const [low, high] = interval.slice(1).map(parseNumber);
    return low < high ? { low, high } : null;
  }
  const upperLimit = text.match(UPPER_LIMIT_PATTERN);
  if (upperLimit) {
    return { low: null, high: parseNumber(upperLimit[1]) };
  }
  const lowerLimit = text.match(LOWER_LIMIT_PATTERN);
  return lowerLimit && { low: parseNumber(lowerLimit[1]), high: null };
}
