import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isNotAvailableError } from '../../../api/apiErrors';
import {
  useAcknowledgeSafetyAlertMutation,
  useGetSafetyAlertQuery,
} from '../../../api/safetyAlertsApi';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { AcknowledgementCard, AlertAnswerCard } from './AlertCards';
import { AlertContactCard } from './AlertContactCard';
import { PatientAlertBanners } from './SafetyAlertBanners';

const MAX_NOTE_LENGTH = 5000;

export function SafetyAlertScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id } = route.params;
  const alertQuery = useGetSafetyAlertQuery(id);
  const [acknowledgeAlert] = useAcknowledgeSafetyAlertMutation();
  const form = useForm({ defaultValues: { note: '' } });
  const { isDirty } = form.formState;
  const isOpen =
    alertQuery.currentData?.acknowledgedAt === null &&
    !isNotAvailableError(alertQuery.error);

  const [submit, isSubmitting] = useSubmit(form, async ({ note }) => {
    await acknowledgeAlert({ id, note }).unwrap();
    showToast(t('checkIn:alerts.acknowledgedToast'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('checkIn:alerts.title')}
      query={alertQuery}
      footer={
        isOpen && (
          <SubmitButton
            form={form}
            label={t('checkIn:alerts.acknowledge')}
            icon="check"
            isLoading={isSubmitting}
            onPress={submit}
          />
        )
      }
    >
      <QueryState query={alertQuery}>
        {alert => (
          <>
            {/* The patient may have given a higher answer since. */}
            <PatientAlertBanners patientId={alert.patient.id} excludedId={id} />
            <AlertContactCard alert={alert} />
            <AlertAnswerCard alert={alert} />
            {!isOpen && <AcknowledgementCard alert={alert} />}
            {/* A typed note stays on screen if staff acknowledge the alert first. */}
            {(isOpen || isDirty) && (
              <FormTextField
                form={form}
                name="note"
                label={t('checkIn:alerts.noteLabel')}
                placeholder={t('checkIn:alerts.notePlaceholder')}
                hint={
                  isOpen
                    ? undefined
                    : t('checkIn:errors.alert_already_acknowledged')
                }
                multiline
                isRequired
                maxLength={MAX_NOTE_LENGTH}
              />
            )}
          </>
        )}
      </QueryState>
      <DiscardGuard form={form} />
    </Screen>
  );
}
