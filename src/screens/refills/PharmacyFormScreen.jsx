import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useAddPharmacyMutation,
  useUpdatePharmacyMutation,
} from '../../api/pharmaciesApi';
import { Banner } from '../../components/Banner';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/Screen';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { splitAddress } from './pharmacyAddress';

function buildFormValues({
  name = '',
  address = '',
  phone = '',
  npi = '',
} = {}) {
  return {
    name,
    ...splitAddress(address),
    phone: formatPhoneNumber(phone),
    npi,
  };
}

/** Edits `params.pharmacy`, or adds one. The route `params.returnTo` receives its `pharmacyId`. */
export function PharmacyFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [addPharmacy] = useAddPharmacyMutation();
  const [updatePharmacy] = useUpdatePharmacyMutation();
  const { pharmacy, returnTo } = route.params ?? {};
  const form = useForm({ defaultValues: buildFormValues(pharmacy) });

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const { street, locality, ...details } = values;
    const body = {
      ...details,
      address: `${street.trim()}\n${locality.trim()}`,
    };
    const request = pharmacy
      ? updatePharmacy({ id: pharmacy.id, ...body })
      : addPharmacy(body);
    const { id } = await request.unwrap();
    showToast(t('refills:pharmacies.saved'));
    if (returnTo) {
      navigation.popTo(returnTo, { pharmacyId: id }, { merge: true });
    } else {
      navigation.goBack();
    }
  });

  const buildFieldProps = (name, nextName) => ({
    form,
    name,
    label: t(`refills:pharmacies.fields.${name}`),
    isRequired: true,
    autoCapitalize: 'words',
    // Autofill would offer the patient's own address and number.
    autoComplete: 'off',
    enterKeyHint: 'next',
    onSubmitEditing: () => form.setFocus(nextName),
  });

  return (
    <Screen
      title={t(pharmacy ? 'refills:pharmacies.edit' : 'refills:pharmacies.add')}
      footer={
        <SubmitButton
          form={form}
          label={t('refills:pharmacies.save')}
          isLoading={isSubmitting}

          onPress={submit}
        />
      }
    >
      <Banner
        icon="lightbulb-outline"
        message={t('refills:pharmacies.formHint')}
      />
      <FormTextField {...buildFieldProps('name', 'street')} maxLength={120} />
      <FormTextField
        {...buildFieldProps('street', 'locality')}
        maxLength={140}
      />
      <FormTextField
        {...buildFieldProps('locality', 'phone')}
        maxLength={140}
      />
      <FormTextField {...buildFieldProps('phone', 'npi')} inputMode="tel" />
      <FormTextField
        form={form}
        name="npi"
        label={t('refills:pharmacies.fields.npi')}
        hint={t('refills:pharmacies.npiHint')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
