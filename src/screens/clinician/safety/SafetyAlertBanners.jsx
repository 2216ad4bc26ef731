import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetOpenSafetyAlertsQuery } from '../../../api/safetyAlertsApi';
import { Banner } from '../../../components/Banner';
import { TextLink } from '../../../components/TextLink';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatSelfHarmAnswer } from './formatSelfHarmAnswer';

const REFRESH_INTERVAL_MS = 60000;

/** One banner for each open alert. Polling covers a live update that was dropped. */
export function SafetyAlertBanners() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const {
    data: alerts = [],
    isError,
    refetch,
  } = useGetOpenSafetyAlertsQuery(undefined, {
    pollingInterval: REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  return (
    <>
      {alerts.map(alert => (
        <SafetyAlertBanner key={alert.id} alert={alert} />
      ))}
      {isError && !isOffline && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('checkIn:alerts.loadFailed')}
          action={
            <TextLink
              label={t('checkIn:alerts.checkAgain')}
              color="warning"
              onPress={refetch}
            />
          }
        />
      )}
    </>
  );
}

/** The open alerts of `patientId`, except the one with the id `excludedId`. */
export function PatientAlertBanners({ patientId, excludedId }) {
  const { data: alerts = [] } = useGetOpenSafetyAlertsQuery();

  return alerts
    .filter(({ id, patient }) => patient.id === patientId && id !== excludedId)
    .map(alert => <SafetyAlertBanner key={alert.id} alert={alert} />);
}

function SafetyAlertBanner({ alert }) {
  const { id, patient, kind, answeredAt } = alert;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toLocal } = useTimeFormat();
  // The clocks differ by a few seconds, which must not place a new alert in the future.
  const now = Math.max(useNow(REFRESH_INTERVAL_MS), Date.parse(answeredAt));

  return (
    <Banner
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      title={t('checkIn:alerts.bannerTitle', { name: patient.name })}
      message={t('checkIn:alerts.bannerMessage', {
        cause: t(`checkIn:alerts.causes.${kind}`),
        answer: formatSelfHarmAnswer(alert, t),
        age: toLocal(answeredAt).from(now),
      })}
      action={
        <TextLink
          label={t('checkIn:alerts.review')}
          aria-label={t('checkIn:alerts.reviewLabel', { name: patient.name })}
          color="danger"
          onPress={() => navigation.navigate('SafetyAlert', { id })}
        />
      }
    />
  );
}
