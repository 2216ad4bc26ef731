import { StyleSheet, View } from 'react-native';

import { TONES } from '../theme/colors';
import { radius, sizes } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.input,
  },
});
