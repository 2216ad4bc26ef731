import { parseLabRange, parseLabValue } from './labValues';

// The share of the bar's width on each side of the usual range.
const OUTER_SHARE = 0.25;
const MARKER_INSET = 0.03;

/**
 * Returns the range bar of `labResult` as `{ low, high, start, end, marker }`: the limits, and
 * positions between 0 and 1. Returns null unless the value and the range are numeric.
 */
export function getRangeLayout(labResult) {
  const value = parseLabValue(labResult);
  const range = parseLabRange(labResult);
  if (value === null || range === null) {
    return null;
  }

  const { low, high } = range;
  // An open end is scaled as if it lay at zero, or at twice the lower limit.
  const startValue = low ?? 0;
  const endValue = high ?? 2 * low;
  if (endValue <= startValue) {
    return null;
  }

  const start = low === null ? 0 : OUTER_SHARE;
  const end = high === null ? 1 : 1 - OUTER_SHARE;
  const position =
    start + ((end - start) * (value - startValue)) / (endValue - startValue);
  const marker = Math.min(Math.max(position, MARKER_INSET), 1 - MARKER_INSET);
  return { low, high, start, end, marker };
}
