import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ClinicianTextCard } from './ClinicianTextCard';

/** A signed note with its addenda. The patient and the clinician see the same text. */
export function SignedNote({ note }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTimeWithZone } = useTimeFormat();
  const formatSignature = instant =>
    t('records:visits.signed', {
      date: formatShortDate(instant),
      time: formatTimeWithZone(instant),
    });

  return (
    <>
      {note.addenda.length > 0 && (
        <Banner
          icon="information-outline"
          message={t('records:visits.hasAddenda', {
            count: note.addenda.length,
          })}
        />
      )}
      {note.nextSteps ? (
        <ListCard>
          <ListRow
            icon="format-list-checks"
            title={t('records:visits.nextSteps')}
          />
          {note.nextSteps.split(/\s*\n\s*/).map((step, index) => (
            <Text key={index} selectable>
              {step}
            </Text>
          ))}
        </ListCard>
      ) : null}
      <ClinicianTextCard
        clinician={note.clinician}
        title={t('records:noteFrom', { name: note.clinician.shortName })}
        subtitle={formatSignature(note.signedAt)}
      >
        {note.body}
      </ClinicianTextCard>
      {note.addenda.map(({ id, clinician, createdAt, body }) => (
        <ClinicianTextCard
          key={id}
          clinician={clinician}
          title={t('records:visits.addendumFrom', {
            name: clinician.shortName,
          })}
          subtitle={formatSignature(createdAt)}
        >
          {body}
        </ClinicianTextCard>
      ))}
    </>
  );
}
