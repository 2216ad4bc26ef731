import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../theme/tokens';

/** "1 of 10", as a header action. */
export function StepCount({ step, total }) {
  const { t } = useTranslation();

  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={styles.count}
    >
      {t('onboarding:stepCount', { step, total })}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: spacing.md },
});
