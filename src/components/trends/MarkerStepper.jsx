import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Selects which of `count` medication markers has the label. */
export function MarkerStepper({ index, count, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('checkIn:trends.previousMarker')}
        color="primary"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="caption" color="textSecondary">
        {t('checkIn:trends.markerPosition', {
          position: index + 1,
          total: count,
        })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('checkIn:trends.nextMarker')}
        color="primary"
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the space around the row.
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginHorizontal: -spacing.lg,
    marginVertical: -10,
  },
});
