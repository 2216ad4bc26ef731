import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatPhoneNumber } from '../../../utils/formatPhoneNumber';
import { formatMedicationTitle } from '../../refills/medicationTitles';
import { AllergiesRow } from '../medications/AllergiesRow';
import { ReportedMedicationsRow } from '../medications/ReportedMedicationsRow';

export function NextVisitCard({ patientId, visits: [nextVisit, laterVisit] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatShortDate, formatTimeWithZone } =
    useTimeFormat();

  if (!nextVisit) {
    return (
      <Card onPress={() => navigation.navigate('BookFollowUp', { patientId })}>
        <ListRow
          icon="calendar-plus-outline"
          title={t('chart:nextVisit.none')}
          subtitle={t('chart:nextVisit.book')}
          hasChevron
        />
      </Card>
    );
  }
  return (
    <Card
      onPress={() =>
        navigation.navigate('AppointmentDetail', { id: nextVisit.id })
      }
    >
      <ListRow
        icon="calendar-month-outline"
        title={`${formatRelativeDay(nextVisit.start)}, ${formatTimeWithZone(nextVisit.start)}`}
        subtitle={
          laterVisit
            ? t('chart:nextVisit.withLater', {
                date: formatShortDate(laterVisit.start),
              })
            : t('chart:nextVisit.title')
        }
        hasChevron
      />
    </Card>
  );
}

export function MedicationsCard({ medications }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader isInCard title={t('chart:medications.title')} />
      {medications.map(({ id, name, dose, sig }) => (
        <ListRow
          key={id}
          icon="pill"
          title={formatMedicationTitle({ name, dose })}
          subtitle={sig}
        />
      ))}
      {medications.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('chart:medications.none')}
        </Text>
      )}
    </Card>
  );
}

export function PatientCard({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useTimeFormat();
  const { allergies, currentMedications, dob, phone } = patient;

  return (
    <Card>
      <SectionHeader
        isInCard
        title={t('chart:details.title')}
        action={
          <TextLink
            label={t('chart:allergies.edit')}
            onPress={() => navigation.navigate('EditAllergies', { patient })}
          />
        }
      />
      <AllergiesRow allergies={allergies} />
      <ReportedMedicationsRow text={currentMedications} />
      <DetailRow label={t('chart:details.dob')} value={formatDate(dob)} />
      <DetailRow
        label={t('chart:details.phone')}
        value={formatPhoneNumber(phone)}
      />
    </Card>
  );
}
