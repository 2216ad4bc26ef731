import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetInsuranceQuery,
  useGetOnboardingQuery,
} from '../../api/patientsApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** Explains rejected insurance or a coverage mismatch. Renders nothing without one. */
export function CoverageNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: insurance } = useGetInsuranceQuery();

  if (insurance?.verified !== 'rejected') {
    return <MismatchNotice />;
  }
  return (
    <NoticeCard
      title={t('onboarding:coverage.rejected.title')}
      message={insurance.rejectionReason}
      actionLabel={t('onboarding:coverage.rejected.action')}
      onAction={() => navigation.navigate('Insurance', { isEditing: true })}
    />
  );
}

/** Says that the patient's state or payer no longer fits their assigned clinician. */
export function MismatchNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mismatch = useGetOnboardingQuery().data?.coverageMismatch;

  if (!mismatch) {
    return null;
  }
  return (
    <NoticeCard
      title={t(`onboarding:coverage.${mismatch}.title`)}
      message={t('onboarding:coverage.mismatchMessage')}
      actionLabel={t('actions.contactCareTeam')}
      onAction={() =>
        navigation.navigate('Messages', {
          draft: t(`onboarding:coverage.${mismatch}.draft`),
        })
      }
    />
  );
}

function NoticeCard({ title, message, actionLabel, onAction }) {
  return (
    <Card>
      <ListRow
        icon="shield-alert-outline"
        tone="warning"
        title={title}
        subtitle={message}
      />
      <Button
        label={actionLabel}
        variant="tonal"
        isCompact
        onPress={onAction}
      />
    </Card>
  );
}
