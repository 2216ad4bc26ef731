import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetProfileQuery,
  useSaveProfileMutation,
} from '../../api/patientsApi';
import { DateOfBirthField } from '../../components/forms/DateOfBirthField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextField } from '../../components/forms/FormTextField';
import { StateField } from '../../components/forms/StateField';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { StepCount } from '../../components/StepCount';
import { useSubmit } from '../../hooks/useSubmit';
import { useUser } from '../../hooks/useUser';
import { formatDateInput, parseDateInput } from '../../utils/dateInput';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { ConsentField } from './ConsentField';
import { FormFooter } from './FormFooter';
import { FormLoader } from './FormLoader';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useFinishEditing } from './useFinishEditing';
import { useFormDraft } from './useFormDraft';
import { useSyncedForm } from './useSyncedForm';

export function PatientDetailsScreen({ route }) {
  const { t } = useTranslation();
  const profileQuery = useGetProfileQuery();

  return (
    <FormLoader title={t('onboarding:details.title')} query={profileQuery}>
      {profile => (
        <PatientDetailsForm
          profile={profile}
          isEditing={route.params?.isEditing}
        />
      )}
    </FormLoader>
  );
}

function PatientDetailsForm({ profile, isEditing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const finishEditing = useFinishEditing();
  const [saveProfile] = useSaveProfileMutation();
  const form = useSyncedForm(
    useMemo(() => buildFormValues(profile), [profile]),
  );
  const { isRestored, removeDraft } = useFormDraft(form, {
    draftName: 'detailsDraft',
    fieldNames: ['legalName', 'dob', 'state', 'phone'],
  });

  const [submit, isSubmitting] = useSubmit(form, async values => {
    await saveProfile({
      ...values,
      dob: parseDateInput(values.dob),
      timeZone: user.timeZone,
    }).unwrap();
    removeDraft();
    if (isEditing) {
      await finishEditing();
    } else {
      navigation.navigate('Insurance');
    }
  });

  return (
    <Screen
      title={t('onboarding:details.title')}
      headerAction={!isEditing && <StepCount step={1} total={2} />}
      footer={
        <FormFooter
          form={form}
          label={t(isEditing ? 'actions.save' : 'actions.continue')}
          isSubmitting={isSubmitting}
          onSubmit={submit}
        />
      }
    >
      {!isEditing && (
        <Headline
          title={t('onboarding:details.headline')}
          subtitle={t('onboarding:details.subtitle')}
        />
      )}
      {isEditing && isRestored && <RestoredDraftNotice />}
      <FormTextField
        form={form}
        name="legalName"
        isRequired
        maxLength={120}
        label={t('onboarding:details.legalName')}
        hint={t('onboarding:details.legalNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('dob')}
      />
      <DateOfBirthField form={form} />
      <StateField form={form} hint={t('onboarding:details.stateHint')} />
      <FormTextField
        form={form}
        name="phone"
        isRequired
        label={t('onboarding:details.phone')}
        hint={t('onboarding:details.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />
      {!(isEditing && profile?.telehealthConsent) && (
        <ConsentField form={form} />
      )}
      {isEditing && <DiscardGuard form={form} onDiscard={removeDraft} />}
    </Screen>
  );
}

function buildFormValues(profile) {
  if (!profile) {
    return {
      legalName: '',
      dob: '',
      state: '',
      phone: '',
      telehealthConsent: false,
    };
  }
  return {
    legalName: profile.legalName,
    dob: formatDateInput(profile.dob),
    state: profile.state,
    phone: formatPhoneNumber(profile.phone),
    telehealthConsent: profile.telehealthConsent,
  };
}
