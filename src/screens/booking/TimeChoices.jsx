import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useGetAssessmentQuery } from '../../api/assessmentApi';
import { ChoiceChip } from '../../components/forms/ChoiceChip';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { OPTION_ICONS } from '../onboarding/optionIcons';
import { groupSlotsByTimeOfDay } from './slotDays';

/** The open times of `day`, with those that the patient asked for in the assessment marked. */
export function TimeChoices({ day, selectedSlot, onSelect }) {
  const { t } = useTranslation();
  const { formatTime, timeZone } = useTimeFormat();
  const { data: assessment } = useGetAssessmentQuery(undefined, {
    skip: useUser()?.role !== 'patient',
  });
  const columnCount = useIsLargeText() ? 2 : 3;
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const minWidth = Math.floor(
    (contentWidth - (columnCount - 1) * spacing.sm) / columnCount,
  );
  const groups = groupSlotsByTimeOfDay({
    day,
    answers: assessment?.answers,
    timeZone,
  });

  return groups.map(({ timeOfDay, slots, isPreferred }) => {
    const name = t(`booking:picker.timesOfDay.${timeOfDay}`);
    return (
      <Stack key={timeOfDay} gap="sm">
        <IconText
          icon={OPTION_ICONS.times[timeOfDay]}
          color={isPreferred ? 'primary' : 'textSecondary'}
        >
          {isPreferred
            ? t('booking:picker.preferred', { timeOfDay: name })
            : name}
        </IconText>
        <Row wrap role="radiogroup" aria-label={name}>
          {slots.map(slot => (
            <ChoiceChip
              key={slot.id}
              label={formatTime(slot.start)}
              isSelected={slot === selectedSlot}
              onPress={() => onSelect(slot)}
              style={{ minWidth }}
            />
          ))}
        </Row>
      </Stack>
    );
  });
}
