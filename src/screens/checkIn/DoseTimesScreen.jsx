import { useTranslation } from 'react-i18next';

import { useGetDoseScheduleQuery } from '../../api/doseApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { NotificationsOffBanner } from '../notifications/NotificationsOffBanner';
import { DoseTimesCard } from './DoseTimesCard';

export function DoseTimesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatZoneName } = useTimeFormat();
  const scheduleQuery = useGetDoseScheduleQuery();

  return (
    <Screen title={t('checkIn:doseTimes.title')} query={scheduleQuery}>
      <QueryState query={scheduleQuery}>
        {medications =>
          medications.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title={t('checkIn:doseTimes.emptyTitle')}
              message={t('checkIn:doseTimes.emptyMessage')}
            >
              <Button
                label={t('actions.goBack')}
                variant="outline"
                onPress={navigation.goBack}
              />
            </EmptyState>
          ) : (
            <>
              <NotificationsOffBanner />
              {medications.map(medication => (
                <DoseTimesCard key={medication.id} medication={medication} />
              ))}
              <Banner
                icon="information-outline"
                message={t('checkIn:doseTimes.footnote', {
                  zone: formatZoneName(),
                })}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
