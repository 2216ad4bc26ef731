import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetInsuranceQuery,
  useGetOnboardingQuery,
} from '../../api/patientsApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/**
 * Explains rejected insurance, or else a `mismatch` ("state" or "payer") with the assigned
 * clinician. Renders nothing without either.
 */
export function CoverageNotice({ rejectionReason, mismatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (rejectionReason) {
    return (
      <NoticeCard
        title={t('onboarding:insurance.rejected.title')}
        message={t('onboarding:insurance.rejected.message', {
          reason: rejectionReason,
        })}
        actionLabel={t('onboarding:insurance.rejected.action')}
        onAction={() => navigation.navigate('Insurance', { isEditing: true })}
      />
    );
  }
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

/** A CoverageNotice that loads its own data. */
export function ConnectedCoverageNotice() {
  const { data: insurance } = useGetInsuranceQuery();
  const { data: onboarding } = useGetOnboardingQuery();

  return (
    <CoverageNotice
      rejectionReason={insurance?.rejectionReason}
      mismatch={onboarding?.coverageMismatch}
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
