import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useChangeMedicationMutation,
  useStartMedicationMutation,
} from '../../../api/medicationsApi';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Headline } from '../../../components/Headline';
import { Screen } from '../../../components/Screen';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { sizes } from '../../../theme/tokens';
import { DrugFields } from './DrugFields';
import { DuplicateMedicationBanner } from './DuplicateMedicationBanner';
import { buildOrderDefaults, OrderFields, serializeOrder } from './OrderFields';
import { PatientFactsCard } from './PatientFactsCard';
import { FieldColumns } from '../../../components/forms/FieldColumns';

function buildDefaultValues({
  name = '',
  deaSchedule = '',
  dose = '',
  sig = '',
  quantity = '',
  refillsLeft = 0,
  revision,
} = {}) {
  return {
    name,
    deaSchedule,
    dose,
    sig,
    quantity,
    revision,
    note: '',
    ...buildOrderDefaults(refillsLeft),
  };
}

/** Changes `medication`, or starts a new one without it. */
export function MedicationForm({
  title,
  patientId,
  medication,
  chart,
  formulary,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [startMedication] = useStartMedicationMutation();
  const [changeMedication] = useChangeMedicationMutation();
  const form = useForm({ defaultValues: buildDefaultValues(medication) });

  const values = useWatch({ control: form.control });
  const deaSchedule = values.deaSchedule || 'none';
  const limits = {
    isControlled: deaSchedule !== 'none',
    maxRefillCount: formulary.deaSchedules.find(({ id }) => id === deaSchedule)
      .maxRefillCount,
    pharmacyName: chart.preferredPharmacyName,
  };
  const order = serializeOrder(values, limits);
  const willEmailOrder = order.sendToPharmacy && !limits.isControlled;
  const otherMedications = chart.medications.filter(
    ({ id, stoppedAt }) => !stoppedAt && id !== medication?.id,
  );

  const [submit, isSubmitting] = useSubmit(form, async validValues => {
    const body = { ...validValues, ...order };
    const request = medication
      ? changeMedication({ id: medication.id, ...body })
      : startMedication({ patientId, ...body });
    const { name } = await request.unwrap();
    showToast(
      t(medication ? 'medications:change.done' : 'medications:start.done', {
        name,
      }),
    );
    navigation.goBack();
  });

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={t(
            willEmailOrder ? 'medications:form.saveAndSend' : 'actions.save',
          )}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <PatientFactsCard
        chart={chart}
        title={chart.patientName}
        medications={otherMedications}
      />
      {medication ? (
        <Headline
          title={medication.name}
          subtitle={t('medications:change.current', {
            dose: medication.dose,
            sig: medication.sig,
          })}
        />
      ) : (
        <DrugFields
          form={form}
          formulary={formulary}
          nameWarning={
            <DuplicateMedicationBanner
              patientId={patientId}
              name={values.name}
              activeMedications={otherMedications}
            />
          }
        />
      )}
      <DosageFields form={form} />
      <OrderFields form={form} limits={limits} />
      <FormTextField
        form={form}
        name="note"
        label={t('medications:form.note')}
        maxLength={500}
        multiline
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}

function DosageFields({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <FieldColumns>
        <FormTextField
          form={form}
          name="dose"
          label={t('medications:form.dose')}
          hint={t('medications:form.doseHint')}
          isRequired
          maxLength={60}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('quantity')}
        />
        <FormTextField
          form={form}
          name="quantity"
          label={t('medications:quantity')}
          hint={t('medications:form.quantityHint')}
          isRequired
          maxLength={60}
          autoCapitalize="none"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('sig')}
        />
      </FieldColumns>
      <FormTextField
        form={form}
        name="sig"
        label={t('medications:form.sig')}
        isRequired
        maxLength={300}
        multiline
        style={styles.directions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  directions: { minHeight: sizes.button },
});
