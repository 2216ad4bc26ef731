import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { ChoiceChip } from '../../components/forms/ChoiceChip';
import { FormTextField } from '../../components/forms/FormTextField';

/** The API's value is null when unanswered, and an empty string for "none". */
export function parseAnswer(value) {
  return { hasAny: value === null ? null : value !== '', text: value ?? '' };
}

export function serializeAnswer({ hasAny, text }) {
  if (hasAny === null) {
    return null;
  }
  return hasAny ? text : '';
}

/** A yes-or-no question bound to `name` in `form`. Yes asks for the details. */
export function HistoryQuestion({ form, name, icon }) {
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name: `${name}.hasAny`,
  });
  const question = t(`refills:healthHistory.${name}.question`);

  return (
    <Card>
      <ListRow icon={icon} title={question} />
      <Row role="radiogroup" aria-label={question}>
        {[false, true].map(hasAny => (
          <ChoiceChip
            key={hasAny}
            label={t(
              hasAny ? 'refills:healthHistory.yes' : 'refills:healthHistory.no',
            )}
            isSelected={field.value === hasAny}
            onPress={() => field.onChange(hasAny)}
            style={styles.choice}
          />
        ))}
      </Row>
      {field.value && (
        <FormTextField
          form={form}
          name={`${name}.text`}
          label={t(`refills:healthHistory.${name}.label`)}
          placeholder={t(`refills:healthHistory.${name}.placeholder`)}
          isRequired
          maxLength={2000}
          multiline
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1 },
});
