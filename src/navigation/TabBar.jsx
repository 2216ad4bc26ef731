import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { GradientLayer } from '../components/GradientLayer';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, shadows, spacing } from '../theme/tokens';

/** Reads the options `title`, `icon` (its filled name), `tabBarBadge` and `isRaised`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          position={index + 1}
          tabCount={state.routes.length}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

function Tab({ options, position, tabCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, icon, tabBarBadge, isRaised } = options;
  const color = isSelected ? 'primary' : 'textSecondary';
  const label = tabBarBadge
    ? t('labelWithCount', { label: title, count: tabBarBadge })
    : title;
  // The tab role maps to no iOS trait. React Navigation's own tab bar compensates in the same way.
  const accessibilityProps =
    Platform.OS === 'ios'
      ? {
          role: 'button',
          'aria-label': t('tabLabel', { label, position, tabCount }),
        }
      : { role: 'tab', 'aria-label': label };

  return (
    <Touchable
      {...accessibilityProps}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isRaised ? (
        <View style={styles.raisedRing}>
          <View style={styles.raisedButton}>
            <GradientLayer />
            <Icon name={`${icon}-outline`} size={28} color="onGradient" />
          </View>
        </View>
      ) : (
        <View>
          <Icon
            name={isSelected ? icon : `${icon}-outline`}
            size={24}
            color={color}
          />
          <CountBadge count={tabBarBadge} />
        </View>
      )}
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: '18.5%',
    height: 52,
  },
  raisedRing: {
    position: 'absolute',
    top: -24,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  raisedButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
}));
