import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { TextLink } from '../../../components/TextLink';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useIsShortScreen } from '../../../theme/useIsShortScreen';
import { getMissingDevice } from '../devices/useMediaAccess';
import { useParticipants } from '../useParticipants';

export function PeerRow({ room: { appointment, isPeerPresent } }) {
  const { t } = useTranslation();
  const { formatTimeWithZone } = useTimeFormat();
  const { peer } = useParticipants(appointment);
  const isShortScreen = useIsShortScreen();

  return (
    <ListRow
      leading={<Avatar name={peer.name} photoUrl={peer.photoUrl} />}
      title={t(
        isPeerPresent
          ? 'visit:getReady.peerPresent'
          : 'visit:getReady.peerAbsent',
        { name: peer.shortName },
      )}
      subtitle={`${t(`visitTypes.${appointment.type}`)} · ${formatTimeWithZone(appointment.start)}`}
      trailing={
        isPeerPresent &&
        !isShortScreen && (
          <Pill label={t('visit:getReady.ready')} icon="check" tone="success" />
        )
      }
    />
  );
}

export function DevicesRow({ isCameraOn, isMicrophoneOn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offDevice = getMissingDevice({
    hasCamera: isCameraOn,
    hasMicrophone: isMicrophoneOn,
  });

  return (
    <ListRow
      icon={isMicrophoneOn ? 'microphone-outline' : 'microphone-off'}
      title={t(`visit:getReady.devicesOff.${offDevice ?? 'none'}`)}
      subtitle={t('visit:getReady.notRecorded')}
      trailing={
        <TextLink
          label={t('visit:getReady.test')}
          aria-label={t('visit:deviceTest.title')}
          onPress={() => navigation.navigate('DeviceTest')}
        />
      }
    />
  );
}
