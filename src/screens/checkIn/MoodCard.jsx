import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordMoodMutation } from '../../api/checkInApi';
import { Card } from '../../components/Card';
import { CrisisBanner } from '../../components/CrisisBanner';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

const MOODS = [
  { value: 1, icon: 'emoticon-cry-outline' },
  { value: 2, icon: 'emoticon-sad-outline' },
  { value: 3, icon: 'emoticon-neutral-outline' },
  { value: 4, icon: 'emoticon-happy-outline' },
  { value: 5, icon: 'emoticon-excited-outline' },
];

/** `mood` is the one recorded on `date`, which is today, or null. */
export function MoodCard({ mood, date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [recordMood] = useRecordMoodMutation();
  const [selectMood] = useAction(value =>
    recordMood({ mood: value, date }).unwrap(),
  );

  return (
    <>
      <Card>
        <SectionHeader isInCard title={t('checkIn:mood.question')} />
        <View
          role="radiogroup"
          aria-label={t('checkIn:mood.question')}
          style={!isLargeText && styles.horizontalScale}
        >
          {MOODS.map(({ value, icon }) => (
            <MoodChoice
              key={value}
              icon={icon}
              label={t(`checkIn:mood.levels.${value}`)}
              isSelected={value === mood}
              onPress={() => selectMood(value)}
            />
          ))}
        </View>
      </Card>
      {mood === MOODS[0].value && <CrisisBanner />}
    </>
  );
}

function MoodChoice({ icon, label, isSelected, onPress }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isOffline}
      onPress={onPress}
      style={[
        styles.choice,
        isLargeText ? styles.rowChoice : styles.columnChoice,
        isSelected && styles.selected,
      ]}
    >
      <Icon name={icon} size={32} color={isOffline ? 'inputBorder' : color} />
      <Text variant="pill" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  horizontalScale: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  choice: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.button,
  },
  columnChoice: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget },
  rowChoice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
