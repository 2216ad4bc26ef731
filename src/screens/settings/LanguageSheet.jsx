import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../api/accountApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Stack } from '../../components/Stack';
import { useUser } from '../../hooks/useUser';

const LANGUAGES = ['en', 'es'];

/** Mount it to show it. */
export function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const [selectedLanguage, setSelectedLanguage] = useState(useUser().language);
  const [updateAccount] = useUpdateAccountMutation();

  return (
    <ConfirmSheet
      isVisible
      title={t('settings:language.title')}
      message={t('settings:language.message')}
      confirmLabel={t('actions.save')}
      onConfirm={() => updateAccount({ language: selectedLanguage }).unwrap()}
      onClose={onClose}
    >
      <Stack
        gap="sm"
        role="radiogroup"
        aria-label={t('settings:language.title')}
      >
        {LANGUAGES.map(language => (
          <ChoiceRow
            key={language}
            label={t(`settings:language.names.${language}`)}
            isSelected={language === selectedLanguage}
            onPress={() => setSelectedLanguage(language)}
          />
        ))}
      </Stack>
    </ConfirmSheet>
  );
}
