import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

/** "1 of 10", as a header action. */
export function StepCount({ step, total }) {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="textSecondary" style={styles.count}>
      {t('onboarding:stepCount', { step, total })}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: spacing.md },
});
