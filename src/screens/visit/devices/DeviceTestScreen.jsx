import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconText } from '../../../components/IconText';
import { ListCard } from '../../../components/ListCard';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../hooks/useServices';
import { useCallContext } from '../callContext';
import { ConnectionCheck, MicrophoneCheck, SpeakerCheck } from './DeviceChecks';
import { PermissionCard } from './PermissionSteps';
import { PreviewPanel } from './PreviewPanel';
import { getMissingDevice, useMediaAccess } from './useMediaAccess';

export function DeviceTestScreen({ navigation }) {
  const { t } = useTranslation();
  const { activeVisit } = useCallContext();
  const mediaAccess = useMediaAccess();
  // A covered screen stays mounted, and must not hold the microphone.
  const isFocused = useIsFocused();

  return (
    <Screen
      title={t('visit:deviceTest.title')}
      footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}
    >
      {activeVisit ? (
        <EmptyState
          icon="video-outline"
          title={t('visit:ongoing.title')}
          message={t('visit:deviceTest.duringCall')}
        />
      ) : (
        mediaAccess && isFocused && <DeviceTest mediaAccess={mediaAccess} />
      )}
    </Screen>
  );
}

function DeviceTest({ mediaAccess }) {
  const { t } = useTranslation();
  const { callAudio } = useServices();
  const deniedDevice = getMissingDevice(mediaAccess);

  // The test uses the same audio route as a visit.
  useEffect(() => {
    callAudio.start();
    return () => {
      callAudio.stop();
    };
  }, [callAudio]);

  return (
    <>
      {mediaAccess.hasCamera && <PreviewPanel />}
      {deniedDevice && <PermissionCard device={deniedDevice} />}
      <ListCard>
        {mediaAccess.hasMicrophone && <MicrophoneCheck />}
        <SpeakerCheck />
        <ConnectionCheck />
      </ListCard>
      <IconText icon="lock-outline">{t('visit:deviceTest.privacy')}</IconText>
    </>
  );
}
