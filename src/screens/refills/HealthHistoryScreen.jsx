import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGetHealthHistoryQuery,
  useSaveHealthHistoryMutation,
} from '../../api/healthHistoryApi';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Headline } from '../../components/Headline';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  HistoryQuestion,
  parseAnswer,
  serializeAnswer,
} from './HistoryQuestion';
import { PreferredPharmacyCard } from './PreferredPharmacyCard';

export function HealthHistoryScreen() {
  const { t } = useTranslation();
  const historyQuery = useGetHealthHistoryQuery();

  if (historyQuery.data) {
    return <HealthHistoryForm history={historyQuery.data} />;
  }
  return (
    <Screen title={t('refills:healthHistory.title')}>
      <QueryState query={historyQuery} skeleton={<SkeletonRows count={3} />} />
    </Screen>
  );
}

function HealthHistoryForm({ history }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveHealthHistory] = useSaveHealthHistoryMutation();
  const form = useForm({
    values: {
      allergies: parseAnswer(history.allergies),
      currentMedications: parseAnswer(history.currentMedications),
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });

  const [submit, isSubmitting] = useSubmit(form, async values => {
    await saveHealthHistory({
      allergies: serializeAnswer(values.allergies),
      currentMedications: serializeAnswer(values.currentMedications),
    }).unwrap();
    showToast(t('refills:healthHistory.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('refills:healthHistory.title')}
      footer={
        <SubmitButton
          form={form}
          label={t('actions.save')}
          isLoading={isSubmitting}

          onPress={submit}
        />
      }
    >
      <Headline
        title={t('refills:healthHistory.headline')}
        subtitle={t('refills:healthHistory.subtitle')}
      />
      <HistoryQuestion
        form={form}
        name="allergies"
        icon="shield-alert-outline"
      />
      <HistoryQuestion form={form} name="currentMedications" icon="pill" />
      <PreferredPharmacyCard />
      <DiscardGuard form={form} />
    </Screen>
  );
}
