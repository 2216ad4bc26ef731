import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetInsuranceQuery,
  useGetOnboardingQuery,
  useGetPayersQuery,
} from '../../api/patientsApi';
import { Banner } from '../../components/Banner';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { StepCount } from '../../components/StepCount';
import { openAboveTabs } from '../../utils/openAboveTabs';
import { CoverageNotice } from './CoverageNotice';
import { FormFooter } from './FormFooter';
import { FormLoader } from './FormLoader';
import { InsuranceFields } from './InsuranceFields';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useFinishEditing } from './useFinishEditing';
import { useInsuranceForm } from './useInsuranceForm';

const STATUS_APPEARANCES = {
  pending: { tone: 'info', icon: 'shield-sync-outline' },
  verified: { tone: 'success', icon: 'shield-check-outline' },
  rejected: { tone: 'warning', icon: 'shield-alert-outline' },
};

export function InsuranceScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries(useGetInsuranceQuery(), useGetPayersQuery());

  return (
    <FormLoader title={t('onboarding:insurance.title')} query={query}>
      {([insurance, payers]) => (
        <InsuranceForm
          insurance={insurance}
          payers={payers}
          isEditing={route.params?.isEditing}
        />
      )}
    </FormLoader>
  );
}

function InsuranceForm({ insurance, payers, isEditing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finishEditing = useFinishEditing();
  const { data: onboarding } = useGetOnboardingQuery();
  const { form, draft, hasNewPhoto, submit, isSubmitting } = useInsuranceForm({
    insurance,
    onSaved: isEditing
      ? finishEditing
      : () => openAboveTabs(navigation, 'Matches'),
  });

  return (
    <Screen
      title={t('onboarding:insurance.title')}
      headerAction={!isEditing && <StepCount step={2} total={2} />}
      footer={
        <FormFooter
          form={form}
          label={t(isEditing ? 'actions.save' : 'onboarding:insurance.submit')}
          isSubmitting={isSubmitting}
          onSubmit={submit}
        />
      }
    >
      {isEditing && insurance ? (
        <Banner
          {...STATUS_APPEARANCES[insurance.verified]}
          title={t(`onboarding:insurance.${insurance.verified}.title`)}
          message={t(`onboarding:insurance.${insurance.verified}.message`, {
            reason: insurance.rejectionReason,
          })}
        />
      ) : (
        <Headline
          title={t('onboarding:insurance.headline')}
          subtitle={t('onboarding:insurance.subtitle')}
        />
      )}
      <CoverageNotice mismatch={onboarding?.coverageMismatch} />
      {isEditing && draft.isRestored && <RestoredDraftNotice />}
      <InsuranceFields form={form} payers={payers} />
      {(isEditing || hasNewPhoto) && (
        <DiscardGuard form={form} onDiscard={draft.removeDraft} />
      )}
    </Screen>
  );
}
