import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetChartQuery } from '../../api/chartApi';
import { useGetHomeQuery } from '../../api/homeApi';
import { useGetNoteQuery } from '../../api/notesApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStartBooking } from '../../hooks/useStartBooking';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { useParticipants } from './useParticipants';

/** Offers the steps that remain after `appointment`: its note, and a follow-up. */
export function VisitCompleted({ appointment }) {
  const { role, peer } = useParticipants(appointment);

  return role === 'clinician' ? (
    <ClinicianCompletion appointment={appointment} peer={peer} />
  ) : (
    <PatientCompletion appointment={appointment} peer={peer} />
  );
}

function PatientCompletion({ appointment, peer }) {
  const { t } = useTranslation();
  const startBooking = useStartBooking();
  const homeVisit = useGetHomeQuery().data?.nextVisit;
  // Until it is refetched, the cached next visit is the one that just ended.
  const nextVisit = homeVisit?.id === appointment.id ? null : homeVisit;

  return (
    <CompletionScreen
      title={t('visit:completed.patientTitle')}
      message={t('visit:completed.patientMessage', { name: peer.shortName })}
      nextVisit={nextVisit}
      hasActions={!nextVisit}
    >
      {!nextVisit && (
        <Button
          label={t('visit:completed.bookFollowUp')}
          icon="calendar-plus"
          onPress={startBooking}
        />
      )}
    </CompletionScreen>
  );
}

function ClinicianCompletion({ appointment: { id, patientId }, peer }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { currentData: note } = useGetNoteQuery(id);
  const { currentData: chart } = useGetChartQuery(patientId);
  const isSigned = Boolean(note?.signedAt);
  const nextVisit = chart?.upcomingVisits.find(visit => visit.id !== id);

  return (
    <CompletionScreen
      title={t('visit:completed.clinicianTitle')}
      message={t(
        isSigned ? 'visit:completed.noteSigned' : 'visit:completed.noteDue',
        { name: peer.shortName },
      )}
      nextVisit={nextVisit}
      hasActions={!isSigned || !nextVisit}
    >
      {!isSigned && (
        <Button
          label={t('visit:completed.writeNote')}
          icon="note-edit-outline"
          onPress={() => navigate('VisitNote', { appointmentId: id })}
        />
      )}
      {!nextVisit && (
        <Button
          label={t('visit:completed.bookFollowUp')}
          icon="calendar-plus"
          variant={isSigned ? 'primary' : 'tonal'}
          onPress={() => navigate('BookFollowUp', { patientId })}
        />
      )}
    </CompletionScreen>
  );
}

function CompletionScreen({ title, message, nextVisit, hasActions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatVisitTime } = useVisitFormat();
  useAnnouncement(title);

  return (
    <Screen
      isFooterPlain
      footer={
        <>
          {children}
          <Button
            label={t('actions.done')}
            variant={hasActions ? 'text' : 'primary'}
            onPress={() => navigation.popTo('Tabs')}
          />
        </>
      }
    >
      <EmptyState icon="check-circle-outline" title={title} message={message}>
        {nextVisit && (
          <Banner
            tone="primary"
            icon="calendar-check-outline"
            title={t('visit:completed.nextVisit')}
            message={formatVisitTime(nextVisit.start)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
