import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';

// A change to these terms needs a new TELEHEALTH_CONSENT_VERSION on the server.
const TERM_ICONS = {
  video: 'video-outline',
  privacy: 'lock-outline',
  emergency: 'lifebuoy',
  choice: 'undo-variant',
};

/** Bound to `telehealthConsent` in `form`. */
export function ConsentField({ form }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'telehealthConsent',
    rules: { required: t('onboarding:fieldErrors.consent_required') },
  });

  function acceptTerms() {
    field.onChange(true);
    setIsSheetVisible(false);
  }

  return (
    <>
      <FieldFrame error={fieldState.error?.message}>
        <ChoiceRow
          role="checkbox"
          label={t('onboarding:consent.label')}
          isSelected={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </FieldFrame>
      <Button
        label={t('onboarding:consent.open')}
        icon="file-document-outline"
        variant="text"
        isCompact
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('onboarding:consent.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Stack gap="lg">
          {Object.entries(TERM_ICONS).map(([term, icon]) => (
            <ListRow
              key={term}
              icon={icon}
              title={t(`onboarding:consent.terms.${term}.title`)}
              subtitle={t(`onboarding:consent.terms.${term}.text`)}
            />
          ))}
          <Button label={t('onboarding:consent.agree')} onPress={acceptTerms} />
        </Stack>
      </Sheet>
    </>
  );
}
