import { parseLabRange, parseLabValue } from '../../../records/labValues';

/** Returns the flag that a numeric value and range imply, or null. */
export function suggestFlag(labResult) {
  const value = parseLabValue(labResult);
  const range = parseLabRange(labResult);
  if (value === null || range === null) {
    return null;
  }

  const { low, high } = range;
  // Whether "<200" includes 200 is left to the clinician.
  if ((low === null && value === high) || (high === null && value === low)) {
    return null;
  }
  if (low !== null && value < low) {
    return 'low';
  }
  return high !== null && value > high ? 'high' : 'normal';
}
