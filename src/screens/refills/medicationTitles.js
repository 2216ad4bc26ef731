import { formatDose } from '../../utils/formatDose';

export function formatMedicationTitle({ name, dose }) {
  return `${name} ${formatDose(dose)}`;
}

export function formatRefillTitle({ medicationName, dose }) {
  return formatMedicationTitle({ name: medicationName, dose });
}
