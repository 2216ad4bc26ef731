import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Quote } from '../../components/Quote';
import { Stack } from '../../components/Stack';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const APPEARANCES = {
  started: { icon: 'play-outline', tone: 'primary' },
  changed: { icon: 'swap-vertical', tone: 'warning' },
  renewed: { icon: 'autorenew', tone: 'primary' },
  stopped: { icon: 'pill-off', tone: 'neutral' },
};

export function MedicationHistory({ changes }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return (
    <ListCard>
      {changes.map(
        ({
          id,
          kind,
          dose,
          sig,
          refillCount,
          note,
          clinicianName,
          createdAt,
        }) => {
          const attribution = `${formatShortDate(createdAt)} · ${clinicianName}`;
          const hasNewDosage = kind === 'started' || kind === 'changed';
          return (
            <Stack key={id} gap="sm">
              <ListRow
                {...APPEARANCES[kind]}
                title={t(`medications:changes.${kind}`, {
                  dose,
                  count: refillCount,
                })}
                subtitle={hasNewDosage ? `${sig}\n${attribution}` : attribution}
              />
              {note ? (
                <Quote>{t('refills:quote', { text: note })}</Quote>
              ) : null}
            </Stack>
          );
        },
      )}
    </ListCard>
  );
}
