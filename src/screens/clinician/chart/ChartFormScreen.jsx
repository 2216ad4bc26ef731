import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Screen } from '../../../components/Screen';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { PatientRow } from '../patients/PatientRow';

/** A form that writes to `patient`'s chart. It closes once `onSubmit(values)` resolves. */
export function ChartFormScreen({
  title,
  patient,
  form,
  submitLabel,
  doneMessage,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [submit, isSubmitting] = useSubmit(form, async values => {
    await onSubmit(values);
    showToast(doneMessage);
    navigation.goBack();
  });

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Card>
        <PatientRow patient={patient} />
      </Card>
      {children}
      <DiscardGuard form={form} />
    </Screen>
  );
}
