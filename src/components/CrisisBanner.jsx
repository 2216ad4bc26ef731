import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenUrl } from '../hooks/useOpenUrl';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useIsNarrowScreen } from '../theme/useIsNarrowScreen';
import { CRISIS_NUMBER, CRISIS_URLS } from '../utils/crisisLines';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CrisisBanner() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();

  return (
    <View style={[styles.banner, isLargeText ? styles.stacked : styles.inline]}>
      <View style={!isLargeText && styles.fill}>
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
          url={CRISIS_URLS.call}
        />
        <CrisisButton
          verb={t('crisis.text')}
          label={t('crisis.textLabel')}
          url={CRISIS_URLS.text}
        />
      </Row>
    </View>
  );
}

function CrisisButton({ verb, label, url }) {
  const openUrl = useOpenUrl();
  // A narrow phone needs the smallest buttons to keep each sentence on one line.
  const isWide = !useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      onPress={() => openUrl(url)}
      style={[
        styles.button,
        isWide && styles.wideButton,
        isLargeText && styles.fill,
      ]}
    >
      <Text variant="captionBold" color="info" align="center">
        {[verb, CRISIS_NUMBER].join(isLargeText ? ' ' : '\n')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: {
    borderRadius: radius.button,
    backgroundColor: colors.infoContainer,
    // The outline separates the banner from a MeshBackground of a similar tint.
    boxShadow: `0 0 0 1.5px ${colors.surface}`,
  },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  stacked: { gap: spacing.sm, padding: spacing.md },
  fill: { flex: 1 },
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
