import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { IconText } from '../../../components/IconText';
import { Pill } from '../../../components/Pill';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { selectClockOffsetMs } from '../../../store/deviceSlice';
import { spacing } from '../../../theme/tokens';

export function CallHeader({
  peer,
  callState: { status, connectedAt, peerMedia },
}) {
  const { t } = useTranslation();
  const deviceTime = useNow(1000) - useSelector(selectClockOffsetMs);

  return (
    <Stack gap="xs" align="flex-start" style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {peer.displayName}
      </Text>
      <IconText icon="lock" color="text">
        {connectedAt
          ? t('visit:call.encryptedFor', {
              duration: formatDuration(deviceTime - connectedAt),
            })
          : t('visit:call.encrypted')}
      </IconText>
      {status === 'connected' && !peerMedia.isMicrophoneOn && (
        <Pill
          icon="microphone-off"
          label={t('visit:call.peerMuted', { name: peer.shortName })}
        />
      )}
    </Stack>
  );
}

function formatDuration(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  // The remaining width belongs to the self-view.
  header: { maxWidth: '70%', paddingLeft: spacing.sm },
});
