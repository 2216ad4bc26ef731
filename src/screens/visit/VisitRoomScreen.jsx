import { useTranslation } from 'react-i18next';

import { useGetVisitRoomQuery } from '../../api/visitsApi';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { radius } from '../../theme/tokens';
import {
  CLOCK_INTERVAL_MS,
  getJoinState,
} from '../appointments/appointmentState';
import { ActiveCall } from './call/ActiveCall';
import { useCallContext } from './callContext';
import { CallEnded } from './CallEnded';
import { END_REASON_BY_STATUS } from './endReasons';
import { GetReady } from './getReady/GetReady';

export function VisitRoomScreen({ route }) {
  const { t } = useTranslation();
  const { activeVisit } = useCallContext();
  const roomQuery = useGetVisitRoomQuery(route.params.id);
  const room = roomQuery.currentData;

  if (!room) {
    return (
      <Screen title={t('visit:getReady.title')}>
        <QueryState query={roomQuery} skeleton={<GetReadySkeleton />} />
      </Screen>
    );
  }
  if (activeVisit?.appointment.id === route.params.id) {
    return <ActiveCall call={activeVisit.call} room={room} />;
  }
  return <RoomEntry key={route.params.id} room={room} />;
}

function RoomEntry({ room }) {
  const { appointment } = room;
  const joinState = getJoinState(appointment, useNow(CLOCK_INTERVAL_MS));

  if (joinState === 'closed') {
    return (
      <CallEnded
        appointment={appointment}
        reason={END_REASON_BY_STATUS[appointment.status] ?? 'join_too_late'}
      />
    );
  }
  return <GetReady room={room} isEarly={joinState === 'early'} />;
}

function GetReadySkeleton() {
  return (
    <>
      <SkeletonBlock height={300} borderRadius={radius.hero} />
      <SkeletonRows count={3} />
    </>
  );
}
