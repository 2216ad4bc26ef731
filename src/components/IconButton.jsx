import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color,
  size = 26,
  badgeCount,
  isDisabled = false,
  onPress,
}) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={
        badgeCount ? t('labelWithCount', { label, count: badgeCount }) : label
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View>
        <Icon
          name={icon}
          size={size}
          color={isDisabled ? 'inputBorder' : color}
        />
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
