import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useOpenUrl } from '../hooks/useOpenUrl';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CRISIS_NUMBER = '988';
const MIN_TEXT_WIDTH = 120;
// A narrower phone needs the smallest buttons to keep each sentence on one line.
const MIN_WIDTH_FOR_WIDE_BUTTONS = 360;

export function CrisisBanner() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  return (
    <Row wrap gap="xs" style={styles.banner}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="captionBold" color="info">
          {t('crisis.title')}
        </Text>
        <Text variant="caption" color="info">
          {t('crisis.emergency')}
        </Text>
      </View>
      <Row gap="xs">
        <CrisisButton
          verb={t('crisis.call')}
          label={t('crisis.callLabel')}
          scheme="tel"
        />
        <CrisisButton
          verb={t('crisis.text')}
          label={t('crisis.textLabel')}
          scheme="sms"
        />
      </Row>
    </Row>
  );
}

function CrisisButton({ verb, label, scheme }) {
  const openUrl = useOpenUrl();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_WIDE_BUTTONS;
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      onPress={() => openUrl(`${scheme}:${CRISIS_NUMBER}`)}
      style={[styles.button, isWide && styles.wideButton]}
    >
      <Text variant="captionBold" color="info" align="center">
        {`${verb}\n${CRISIS_NUMBER}`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.infoContainer,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  wideButton: { minWidth: 60 },
}));
