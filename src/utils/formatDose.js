/** A no-break space keeps a number on the same line as its unit. */
export function formatDose(dose) {
  return dose.replace(/(\d) /g, '$1\u00a0');
}
