import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { canPatientChange, getJoinState, isUpcoming } from './appointmentState';
import { AppointmentStatusPill } from './AppointmentStatusPill';
import { CalendarRow } from './CalendarRow';
import { DeviceTestRow } from './DeviceTestRow';
import { EarlierOpeningSwitch } from './EarlierOpeningSwitch';
import { useContactCareTeam } from './useContactCareTeam';
import { VisitModeRow } from './VisitModeRow';
import { VisitSummaryRow } from './VisitSummaryRow';

export function PatientVisitDetails({ appointment, now }) {
  const { t } = useTranslation();
  const { formatVisitTime } = useVisitFormat();
  const contactCareTeam = useContactCareTeam(appointment);
  const { clinician, changeDeadline, status } = appointment;
  const isJoinClosed = getJoinState(appointment, now) === 'closed';
  const canChange = canPatientChange(appointment, now);

  return (
    <>
      {isUpcoming(appointment) && isJoinClosed && (
        <Card>
          <ListRow
            icon="clock-alert-outline"
            tone="warning"
            title={t('appointments:detail.joinClosed.title')}
            subtitle={t('appointments:detail.joinClosed.message')}
          />
          <Button
            label={t('actions.contactCareTeam')}
            isCompact
            onPress={() => contactCareTeam('joinClosed')}
          />
        </Card>
      )}
      <ListCard>
        <ListRow
          leading={
            <Avatar name={clinician.name} photoUrl={clinician.photoUrl} />
          }
          title={clinician.displayName}
          trailing={<AppointmentStatusPill appointment={appointment} />}
        />
        <VisitModeRow appointment={appointment} now={now} />
        {status === 'completed' && (
          <VisitSummaryRow appointment={appointment} />
        )}
      </ListCard>
      {!isJoinClosed && (
        <ListCard>
          {canChange && <EarlierOpeningSwitch appointment={appointment} />}
          <CalendarRow appointment={appointment} />
          <DeviceTestRow />
        </ListCard>
      )}
      {canChange && (
        <IconText icon="information-outline">
          {t('appointments:detail.changeUntil', {
            deadline: formatVisitTime(changeDeadline),
          })}
        </IconText>
      )}
    </>
  );
}
