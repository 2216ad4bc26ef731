import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useServices } from '../../../hooks/useServices';
import { FloatingTile } from './FloatingTile';

const WIDTH_TO_WINDOW_HEIGHT_RATIO = 0.128;

export function SelfView({
  callState: { videoStream, facingMode, isCameraOn },
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { VideoView } = useServices();

  return (
    <FloatingTile width={Math.round(height * WIDTH_TO_WINDOW_HEIGHT_RATIO)}>
      {videoStream && (
        <VideoView
          stream={videoStream}
          label={t('visit:ownVideo')}
          isMirrored={facingMode === 'user'}
          isOverlay
        />
      )}
      {!isCameraOn && (
        <View
          accessible
          role="img"
          aria-label={t('visit:preview.off')}
          style={styles.cameraOff}
        >
          <Icon name="video-off-outline" size={28} color="onGradient" />
        </View>
      )}
    </FloatingTile>
  );
}

const styles = StyleSheet.create({
  cameraOff: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
