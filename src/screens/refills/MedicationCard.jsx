import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { BookVisitButton } from './BookVisitButton';
import { MedicationRow } from './MedicationRow';
import { RefillProgress } from './RefillProgress';
import { RequestRefillButton } from './RequestRefillButton';
import {
  canRequestRefill,
  getCurrentRefill,
  isRefillOpen,
} from './refillStates';

const HOUR_MS = 60 * 60 * 1000;
// Long enough to collect the order from the pharmacy.
const SENT_PROGRESS_DURATION_MS = 72 * HOUR_MS;

export function MedicationCard({ medication }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(HOUR_MS);
  const refill = getCurrentRefill(medication);
  const isRecentlySent =
    refill?.status === 'sent' &&
    now - Date.parse(refill.sentAt) < SENT_PROGRESS_DURATION_MS;
  const needsVisit = refill?.status === 'needs_visit';

  return (
    <Card>
      <MedicationRow
        medication={medication}
        onPress={() =>
          navigation.navigate('MedicationInfo', { id: medication.id })
        }
      />
      {(isRefillOpen(refill) || isRecentlySent) && (
        <Touchable
          onPress={() => navigation.navigate('RefillDetail', { id: refill.id })}
        >
          <RefillProgress status={refill.status} />
        </Touchable>
      )}
      {needsVisit && (
        <>
          <Banner
            tone="warning"
            icon="calendar-outline"
            message={t(
              refill.decidedAt
                ? 'refills:outcomes.needs_visit.message'
                : 'refills:outcomes.no_refills.message',
            )}
          />
          <BookVisitButton isCompact />
        </>
      )}
      {canRequestRefill(medication) && (
        <RequestRefillButton
          medicationId={medication.id}
          variant={isRecentlySent || needsVisit ? 'tonal' : 'primary'}
          isCompact
        />
      )}
    </Card>
  );
}
