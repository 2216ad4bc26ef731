import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Stack } from '../../components/Stack';
import { OPTION_ICONS } from './optionIcons';

/** The options of an assessment `question`. `onChange` receives all selected option ids. */
export function AnswerChoices({ question, selectedIds, onChange }) {
  function toggleOption(optionId) {
    if (!question.isMultiSelect) {
      onChange([optionId]);
    } else if (selectedIds.includes(optionId)) {
      onChange(selectedIds.filter(selectedId => selectedId !== optionId));
    } else {
      onChange([...selectedIds, optionId]);
    }
  }

  return (
    <Stack
      gap="sm"
      role={question.isMultiSelect ? 'group' : 'radiogroup'}
      aria-label={question.title}
    >
      {question.options.map(option => (
        <ChoiceRow
          key={option.id}
          role={question.isMultiSelect ? 'checkbox' : 'radio'}
          label={option.text}
          icon={OPTION_ICONS[question.id]?.[option.id]}
          isSelected={selectedIds.includes(option.id)}
          onPress={() => toggleOption(option.id)}
        />
      ))}
    </Stack>
  );
}

export function getInstructionKey(question) {
  return question.isMultiSelect
    ? 'onboarding:assessment.chooseMany'
    : 'onboarding:assessment.chooseOne';
}
