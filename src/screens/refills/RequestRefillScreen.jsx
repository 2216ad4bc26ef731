import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetMedicationsQuery } from '../../api/medicationsApi';
import { useGetPharmaciesQuery } from '../../api/pharmaciesApi';
import { useRequestRefillMutation } from '../../api/refillsApi';
import { Banner } from '../../components/Banner';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSubmit } from '../../hooks/useSubmit';
import { MedicationChoices } from './MedicationChoices';
import { PharmacyChoices } from './PharmacyChoices';
import { canRequestRefill } from './refillStates';

/** The two choices are route params, so that PharmacyForm can select the pharmacy that it adds. */
export function RequestRefillScreen({ navigation, route }) {
  const { t } = useTranslation();
  const medicationsQuery = useGetMedicationsQuery();
  const pharmaciesQuery = useGetPharmaciesQuery();
  const [requestRefill] = useRequestRefillMutation();
  const form = useForm({ defaultValues: { note: '' } });

  const { medicationId, pharmacyId } = route.params ?? {};
  const medication = medicationsQuery.data
    ?.filter(canRequestRefill)
    .find(({ id }) => id === medicationId);
  const pharmacy = pharmaciesQuery.data?.find(({ id, isPreferred }) =>
    pharmacyId ? id === pharmacyId : isPreferred,
  );

  const [submit, isSubmitting] = useSubmit(form, async ({ note }) => {
    const { id } = await requestRefill({
      medicationId: medication.id,
      pharmacyId: pharmacy.id,
      note,
    }).unwrap();
    navigation.replace('RefillDetail', { id });
  });

  return (
    <Screen
      title={t('refills:requestRefill')}
      query={medicationsQuery}
      footer={
        <SubmitButton
          form={form}
          label={t('refills:request.submit')}
          isLoading={isSubmitting}
          isDisabled={!medication || !pharmacy}

          onPress={submit}
        />
      }
    >
      <SectionHeader title={t('refills:medication')} />
      <QueryState
        query={medicationsQuery}
        skeleton={<SkeletonRows count={2} />}
      >
        {medications => (
          <MedicationChoices
            medications={medications}
            selectedId={medication?.id}
            onSelect={id => navigation.setParams({ medicationId: id })}
          />
        )}
      </QueryState>
      {medication?.refillsLeft === 0 && (
        <Banner
          icon="information-outline"
          message={t('refills:request.noRefills')}
        />
      )}
      <SectionHeader title={t('refills:pharmacy')} />
      <QueryState query={pharmaciesQuery} skeleton={<SkeletonRows count={1} />}>
        {pharmacies => (
          <PharmacyChoices
            pharmacies={pharmacies}
            selectedId={pharmacy?.id}
            onSelect={id => navigation.setParams({ pharmacyId: id })}
            onAdd={() =>
              navigation.navigate('PharmacyForm', { returnTo: route.name })
            }
          />
        )}
      </QueryState>
      <FormTextField
        form={form}
        name="note"
        label={t('refills:request.note')}
        placeholder={t('refills:request.notePlaceholder')}
        maxLength={500}
        multiline
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
