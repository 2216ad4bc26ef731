import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PlanGoals } from './PlanGoals';

// A longer text in the title style would push the answers off a small screen.
const MAX_TITLE_LENGTH = 100;

export function Question({ question, answer, onSelect }) {
  const { instructions, text, options, isAboutGoals } = question;
  useAnnouncement(text);

  return (
    <>
      <Stack gap="xs">
        <Text color="textSecondary">{instructions}</Text>
        <Text
          role="heading"
          variant={text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {text}
        </Text>
      </Stack>
      {isAboutGoals && <PlanGoals />}
      <Stack role="radiogroup" aria-label={text} gap="sm">
        {options.map((label, value) => (
          <ChoiceRow
            key={value}
            label={label}
            isSelected={value === answer}
            onPress={() => onSelect(value)}
          />
        ))}
      </Stack>
    </>
  );
}
