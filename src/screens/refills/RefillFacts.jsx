import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Quote } from '../../components/Quote';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { formatRefillTitle } from './medicationTitles';

/** What was requested, when, and for which pharmacy. Both roles see it. */
export function RefillFacts({ refill }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTimeWithZone } = useTimeFormat();
  const openUrl = useOpenUrl();
  const timeline = [
    {
      label: t('refills:facts.requested'),
      instant: refill.isRequestedByPatient && refill.createdAt,
    },
    { label: t('refills:facts.reviewed'), instant: refill.decidedAt },
    { label: t('refills:facts.sent'), instant: refill.sentAt },
  ].filter(({ instant }) => instant);

  return (
    <>
      <Card>
        <ListRow
          icon="pill"
          title={formatRefillTitle(refill)}
          subtitle={refill.sig}
        />
        <Divider />
        <DetailRow label={t('medications:quantity')} value={refill.quantity} />
        {timeline.map(({ label, instant }) => (
          <DetailRow
            key={label}
            label={label}
            value={`${formatShortDate(instant)}, ${formatTimeWithZone(instant)}`}
          />
        ))}
        {refill.note ? (
          <Quote>{t('refills:quote', { text: refill.note })}</Quote>
        ) : null}
      </Card>
      <Card>
        <ListRow
          icon="store-outline"
          tone="info"
          title={refill.pharmacyName}
          subtitle={refill.pharmacyAddress}
        />
        <Button
          label={t('refills:facts.call', {
            phone: formatPhoneNumber(refill.pharmacyPhone),
          })}
          icon="phone-outline"
          variant="tonal"
          isCompact
          onPress={() => openUrl(`tel:${refill.pharmacyPhone}`)}
        />
      </Card>
    </>
  );
}
