import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateOfBirthField } from '../../components/forms/DateOfBirthField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { PracticeContacts } from '../../components/PracticeContacts';
import { Sheet } from '../../components/Sheet';
import { useSubmit } from '../../hooks/useSubmit';
import { parseDateInput } from '../../utils/dateInput';
import { AuthScreen } from './AuthScreen';
import { useCodeSubmission } from './useCodeSubmission';

export function ConfirmDobScreen({ route }) {
  const { email, code, isPasswordReset } = route.params;
  const { t } = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const form = useForm({ defaultValues: { dob: '' } });
  const submitCode = useCodeSubmission({ isPasswordReset });
  const [submit, isSubmitting] = useSubmit(form, ({ dob }) =>
    submitCode({ email, code, dob: parseDateInput(dob) }),
  );

  return (
    <AuthScreen
      icon="shield-account-outline"
      title={t('auth:dob.title')}
      subtitle={t('auth:dob.subtitle')}
      alternative={{
        label: t('auth:dob.notMyAccount'),
        onPress: () => setIsHelpVisible(true),
      }}
    >
      <DateOfBirthField
        form={form}
        hint={t('auth:dob.consequence')}
        autoFocus
        onSubmitEditing={submit}
      />
      <SubmitButton
        form={form}
        label={t('actions.continue')}
        isLoading={isSubmitting}

        onPress={submit}
      />
      <Sheet
        isVisible={isHelpVisible}
        icon="lifebuoy"
        title={t('auth:dob.helpTitle')}
        message={t('auth:dob.helpMessage')}
        onClose={() => setIsHelpVisible(false)}
      >
        <PracticeContacts />
      </Sheet>
    </AuthScreen>
  );
}
