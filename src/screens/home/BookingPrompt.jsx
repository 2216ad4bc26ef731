import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useStartBooking } from '../../hooks/useStartBooking';

/** Takes the next visit's position on Home while none is booked. */
export function BookingPrompt({ visitType }) {
  const { t } = useTranslation();
  const startBooking = useStartBooking();

  return (
    <Hero>
      <Stack gap="xs">
        <Text role="heading" variant="title" color="onGradient">
          {t(`home:noVisit.${visitType}.title`)}
        </Text>
        <Text color="onGradient">{t(`home:noVisit.${visitType}.message`)}</Text>
      </Stack>
      <Button
        label={t(`home:noVisit.${visitType}.action`)}
        icon="calendar-plus"
        variant="onHero"
        isCompact
        requiresConnection
        onPress={startBooking}
      />
    </Hero>
  );
}
