import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useAddToCalendar } from '../appointments/useAddToCalendar';
import { VerifyEmailPrompt } from '../auth/VerifyEmailPrompt';
import { BookingHero } from './BookingHero';

export function BookingDoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { appointment } = route.params;
  const calendar = useAddToCalendar(appointment);
  const { formatLongDay, formatTimeWithZone } = useTimeFormat();
  useAnnouncement(t('booking:booked.title'));

  return (
    <Screen
      footer={
        <Button
          label={t('booking:booked.home')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <Stack gap="lg">
        <Illustration icon="calendar-check-outline" />
        <Headline
          align="center"
          title={t('booking:booked.title')}
          subtitle={t('booking:booked.message', {
            clinician: appointment.clinician.shortName,
            day: formatLongDay(appointment.start),
            time: formatTimeWithZone(appointment.start),
          })}
        />
        <BookingHero
          type={appointment.type}
          start={appointment.start}
          durationMin={appointment.durationMin}
        >
          <Button
            label={calendar.label}
            icon="calendar-plus"
            variant="onHero"
            isCompact
            isLoading={calendar.isAdding}
            onPress={calendar.addToCalendar}
          />
        </BookingHero>
      </Stack>
      <VerifyEmailPrompt />
    </Screen>
  );
}
