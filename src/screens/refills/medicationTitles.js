/** A no-break space keeps a number on the same line as its unit. */
export function formatMedicationTitle({ name, dose }) {
  return `${name} ${dose.replace(/(\d) /g, '$1\u00a0')}`;
}

export function formatRefillTitle({ medicationName, dose }) {
  return formatMedicationTitle({ name: medicationName, dose });
}
