import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useStartBooking } from '../../hooks/useStartBooking';

export function BookVisitButton(buttonProps) {
  const { t } = useTranslation();
  const startBooking = useStartBooking();

  return (
    <Button
      label={t('refills:bookVisit')}
      icon="calendar-plus-outline"
      requiresConnection
      onPress={startBooking}
      {...buttonProps}
    />
  );
}
