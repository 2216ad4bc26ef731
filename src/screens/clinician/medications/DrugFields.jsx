import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { FormSelectField } from '../../../components/forms/FormSelectField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { matchesSearch } from '../../../utils/matchesSearch';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

function findSuggestions(drugs, searchText) {
  if (searchText.trim().length < MIN_SEARCH_LENGTH) {
    return [];
  }
  return drugs
    .filter(({ name, labelTitle }) =>
      matchesSearch(`${name} ${labelTitle}`, searchText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** The name, which completes from the drug table by generic or brand name, and the DEA schedule. */
export function DrugFields({ form, formulary, nameWarning }) {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });
  const [selectedName, setSelectedName] = useState(null);
  const suggestions =
    name === selectedName ? [] : findSuggestions(formulary.drugs, name);

  function selectDrug(drug) {
    setSelectedName(drug.name);
    form.setValue('name', drug.name, { shouldValidate: true });
    form.setValue('deaSchedule', drug.deaSchedule, { shouldValidate: true });
    form.setFocus('dose');
  }

  // The schedule of a suggestion must not carry over to a different drug.
  function clearSelection() {
    if (selectedName !== null) {
      setSelectedName(null);
      form.setValue('deaSchedule', '');
    }
  }

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('refills:medication')}
        placeholder={t('medications:form.namePlaceholder')}
        icon="magnify"
        isRequired
        maxLength={100}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onChange={clearSelection}
        onSubmitEditing={() => form.setFocus('dose')}
      />
      {nameWarning}
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map(drug => (
            <ListRow
              key={drug.id}
              title={drug.name}
              subtitle={drug.labelTitle}
              trailing={
                drug.deaSchedule !== 'none' && (
                  <Pill
                    label={t(`medications:deaSchedules.${drug.deaSchedule}`)}
                    tone="warning"
                  />
                )
              }
              hasChevron={false}
              onPress={() => selectDrug(drug)}
            />
          ))}
        </ListCard>
      )}
      <FormSelectField
        form={form}
        name="deaSchedule"
        label={t('medications:deaSchedule')}
        placeholder={t('medications:form.schedulePlaceholder')}
        isRequired
        options={formulary.deaSchedules.map(({ id }) => ({
          value: id,
          label: t(`medications:deaSchedules.${id}`),
        }))}
      />
    </>
  );
}
