import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { createStyleHook } from '../../../theme/createStyleHook';
import { radius, spacing } from '../../../theme/tokens';

// In a shorter panel, centered controls would cover the face.
const MIN_HEIGHT_FOR_CENTERED_CONTROLS = 280;

/** The camera preview, or `placeholder` text in its place, with `children` as controls over it. */
export function PreviewPanel({ placeholder, children }) {
  const styles = useStyles();
  // A covered screen stays mounted, and must not hold the camera.
  const isFocused = useIsFocused();
  const [isShort, setIsShort] = useState(false);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setIsShort(layout.height < MIN_HEIGHT_FOR_CENTERED_CONTROLS)
      }
      style={styles.panel}
    >
      {placeholder ? (
        <Placeholder text={placeholder} />
      ) : (
        isFocused && <LivePreview />
      )}
      <Row justify={isShort ? 'space-between' : 'center'}>{children}</Row>
    </View>
  );
}

function LivePreview() {
  const { t } = useTranslation();
  const { CameraPreview } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <Placeholder text={t('visit:preview.failed')} />;
  }
  return (
    <CameraPreview
      label={t('visit:ownVideo')}
      onError={() => setHasFailed(true)}
    />
  );
}

function Placeholder({ text }) {
  const styles = useStyles();

  return (
    <Stack gap="sm" align="center" style={styles.placeholder}>
      <Icon name="video-off-outline" size={32} color="onGradient" />
      <Text variant="label" color="onGradient" align="center">
        {text}
      </Text>
    </Stack>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: 170,
    maxHeight: 400,
    padding: spacing.md,
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: colors.callSurface,
  },
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
}));
