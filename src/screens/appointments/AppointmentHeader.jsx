import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { Quote } from '../../components/Quote';
import { VisitHero } from '../../components/VisitHero';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUser } from '../../hooks/useUser';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { isUpcoming } from './appointmentState';
import { JoinButton } from './JoinButton';

/** When the visit is, with Join if it is upcoming, or the reason if it did not take place. */
export function AppointmentHeader({ appointment }) {
  const { formatDate, formatFromNow, formatTimeWithZone } = useTimeFormat();
  const { formatVisitType } = useVisitFormat();
  const { start, status } = appointment;

  if (isUpcoming(appointment)) {
    return (
      <VisitHero
        overline={formatFromNow(start)}
        start={start}
        subtitle={formatVisitType(appointment)}
      >
        <JoinButton appointment={appointment} variant="onHero" />
      </VisitHero>
    );
  }
  return (
    <>
      <Headline
        title={formatDate(start)}
        subtitle={`${formatTimeWithZone(start)} · ${formatVisitType(appointment)}`}
      />
      {status !== 'completed' && <ClosedReasonCard appointment={appointment} />}
    </>
  );
}

function ClosedReasonCard({ appointment }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { cancellationReason, cancellationNote, clinician, patient, status } =
    appointment;

  function getReason() {
    if (cancellationReason === role) {
      return t('appointments:detail.cancelledByYou');
    }
    const name = { patient: patient.name, clinician: clinician.shortName }[
      cancellationReason
    ];
    return name
      ? t('appointments:detail.cancelledBy', { name })
      : t(`appointments:detail.closedReasons.${cancellationReason ?? status}`);
  }

  return (
    <Card>
      <ListRow
        icon="calendar-remove-outline"
        tone="warning"
        title={getReason()}
      />
      {cancellationNote ? <Quote>{cancellationNote}</Quote> : null}
    </Card>
  );
}
