import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  medicationsApi,
  useGetMedicationQuery,
} from '../../api/medicationsApi';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Headline } from '../../components/Headline';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useListFallback } from '../../hooks/useListFallback';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { DrugLabelCard } from './DrugLabelCard';
import { MedicationHistory } from './MedicationHistory';
import { formatMedicationTitle } from './medicationTitles';
import { RequestRefillButton } from './RequestRefillButton';
import { canRequestRefill } from './refillStates';

export function MedicationInfoScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const medicationQuery = useListFallback(
    useGetMedicationQuery(id),
    medicationsApi.endpoints.getMedications,
    id,
  );
  const { currentData } = medicationQuery;

  return (
    <Screen
      title={t('medications:infoTitle')}
      query={medicationQuery}
      footer={
        currentData &&
        canRequestRefill(currentData) && (
          <RequestRefillButton medicationId={id} />
        )
      }
    >
      <QueryState query={medicationQuery} skeleton={<SkeletonRows count={3} />}>
        {medication => (
          <>
            {medication.stoppedAt ? (
              <StopNotice medication={medication} />
            ) : (
              <Prescription medication={medication} />
            )}
            <DrugLabelCard medication={medication} />
            <SectionHeader title={t('medications:history')} />
            <MedicationHistory changes={medication.changes} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Prescription({ medication }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Headline
        title={formatMedicationTitle(medication)}
        subtitle={medication.sig}
      />
      <Card>
        <DetailRow
          label={t('medications:quantity')}
          value={medication.quantity}
        />
        <DetailRow
          label={t('medications:refillsLeft')}
          value={medication.refillsLeft}
        />
        <DetailRow
          label={t('medications:prescriber')}
          value={medication.prescriber.displayName}
        />
        {medication.maxRefillCount === 0 && (
          <IconText icon="information-outline">
            {t('medications:neverRefilled')}
          </IconText>
        )}
      </Card>
      <Card>
        <ListRow
          icon="bell-outline"
          title={t('medications:reminders.title')}
          subtitle={t('medications:reminders.subtitle')}
          onPress={() => navigation.navigate('DoseTimes')}
        />
      </Card>
    </>
  );
}

function StopNotice({ medication }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return (
    <>
      <Headline title={formatMedicationTitle(medication)} />
      <Banner
        tone="warning"
        icon="pill-off"
        title={t('medications:stoppedOn', {
          date: formatShortDate(medication.stoppedAt),
        })}
        message={medication.changes[0]?.note || t('medications:stoppedMessage')}
      />
    </>
  );
}
