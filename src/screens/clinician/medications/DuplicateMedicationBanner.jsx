import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { TextLink } from '../../../components/TextLink';
import { formatMedicationTitle } from '../../refills/medicationTitles';

/** Warns if `name` is one of `activeMedications`. It does not block: two strengths can be intended. */
export function DuplicateMedicationBanner({
  patientId,
  name,
  activeMedications,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicate = activeMedications.find(
    medication => medication.name.toLowerCase() === name.trim().toLowerCase(),
  );

  if (!duplicate) {
    return null;
  }
  return (
    <Banner
      role="alert"
      tone="warning"
      icon="alert-outline"
      title={t('medications:duplicate.title', {
        medication: formatMedicationTitle(duplicate),
      })}
      message={t('medications:duplicate.message')}
      action={
        <TextLink
          label={t('medications:duplicate.action')}
          color="warning"
          onPress={() =>
            navigation.replace('MedicationForm', {
              patientId,
              medicationId: duplicate.id,
            })
          }
        />
      }
    />
  );
}
