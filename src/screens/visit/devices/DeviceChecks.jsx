import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPracticeQuery } from '../../../api/practiceApi';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useServices } from '../../../hooks/useServices';
import { watchMicrophoneLevel } from '../../../services/call/microphoneMeter';

const MIN_SPEECH_LEVEL = 0.03;
const TEST_SOUND_DURATION_MS = 1500;

function WorkingPill() {
  const { t } = useTranslation();

  return (
    <Pill label={t('visit:deviceTest.working')} icon="check" tone="success" />
  );
}

export function MicrophoneCheck() {
  const { t } = useTranslation();
  const { webrtc } = useServices();
  const [level, setLevel] = useState(0);
  const [status, setStatus] = useState('listening');

  useEffect(() => {
    function handleLevel(newLevel) {
      setLevel(newLevel);
      if (newLevel >= MIN_SPEECH_LEVEL) {
        setStatus('working');
      }
    }
    return watchMicrophoneLevel({
      webrtc,
      onLevel: handleLevel,
      onFailure: () => setStatus('failed'),
    });
  }, [webrtc]);

  return (
    <Stack gap="md">
      <ListRow
        icon="microphone-outline"
        tone={status === 'failed' ? 'warning' : 'primary'}
        title={t('visit:deviceTest.microphone.title')}
        subtitle={t(`visit:deviceTest.microphone.${status}`)}
        trailing={status === 'working' && <WorkingPill />}
      />
      {/* The level is linear in amplitude, so ordinary speech would barely move the bar. */}
      <ProgressBar
        label={t('visit:deviceTest.microphone.level')}
        progress={Math.sqrt(level)}
      />
    </Stack>
  );
}

export function SpeakerCheck() {
  const { t } = useTranslation();
  const { callAudio } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    callAudio.startTestSound();
    const timer = setTimeout(() => setIsPlaying(false), TEST_SOUND_DURATION_MS);
    return () => {
      clearTimeout(timer);
      callAudio.stopTestSound();
    };
  }, [callAudio, isPlaying]);

  return (
    <ListRow
      icon="volume-high"
      title={t('visit:deviceTest.speaker.title')}
      subtitle={t('visit:deviceTest.speaker.hint')}
      trailing={
        <TextLink
          label={t(
            isPlaying
              ? 'visit:deviceTest.speaker.playing'
              : 'visit:deviceTest.speaker.play',
          )}
          isDisabled={isPlaying}
          onPress={() => setIsPlaying(true)}
        />
      }
    />
  );
}

export function ConnectionCheck() {
  const { t } = useTranslation();
  const { isError, isFetching, refetch } = useGetPracticeQuery();
  const result = useIsOffline() || isError ? 'failed' : 'working';
  const status = isFetching ? 'checking' : result;
  const trailingByStatus = {
    working: <WorkingPill />,
    failed: <TextLink label={t('actions.retry')} onPress={refetch} />,
  };

  return (
    <ListRow
      icon="wifi"
      tone={status === 'failed' ? 'warning' : 'primary'}
      title={t('visit:deviceTest.connection.title')}
      subtitle={t(`visit:deviceTest.connection.${status}`)}
      trailing={trailingByStatus[status]}
    />
  );
}
