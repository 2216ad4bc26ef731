import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/ListRow';
import { Pill } from '../../../../components/Pill';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';
import { useVisitFormat } from '../../../../hooks/useVisitFormat';

const PILL_TONES = { draft: 'info', due: 'warning', upcoming: 'neutral' };

function getNoteState(visit) {
  if (visit.hasDraft) {
    return 'draft';
  }
  return visit.status === 'scheduled' ? 'upcoming' : 'due';
}

export function UnsignedVisitRow({ visit, onPress }) {
  const { t } = useTranslation();
  const { formatTimeWithZone } = useTimeFormat();
  const { formatVisitTitle } = useVisitFormat();
  const noteState = getNoteState(visit);

  return (
    <ListRow
      title={formatVisitTitle(visit)}
      subtitle={formatTimeWithZone(visit.start)}
      trailing={
        <Pill
          label={t(`chart:notes.states.${noteState}`)}
          tone={PILL_TONES[noteState]}
        />
      }
      onPress={onPress}
    />
  );
}
