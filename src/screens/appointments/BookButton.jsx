import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUpcomingAppointmentsInfiniteQuery } from '../../api/appointmentsApi';
import { flattenPages } from '../../api/endpointOptions';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useStartBooking } from '../../hooks/useStartBooking';

/** Starts a patient's booking, or explains that it must wait for their evaluation. */
export function BookButton(buttonProps) {
  const { t } = useTranslation();
  const startBooking = useStartBooking();
  const [isExplaining, setIsExplaining] = useState(false);
  const { currentData } = useGetUpcomingAppointmentsInfiniteQuery();
  const evaluation = flattenPages(currentData)?.find(
    ({ type, status }) => type === 'evaluation' && status === 'scheduled',
  );
  const closeSheet = () => setIsExplaining(false);

  return (
    <>
      <Button
        label={t('appointments:bookVisit')}
        requiresConnection
        onPress={evaluation ? () => setIsExplaining(true) : startBooking}
        {...buttonProps}
      />
      {evaluation && (
        <Sheet
          isVisible={isExplaining}
          icon="calendar-check-outline"
          title={t('appointments:followUpLater.title')}
          message={t('appointments:followUpLater.message', {
            name: evaluation.clinician.shortName,
          })}
          onClose={closeSheet}
        >
          <Button
            label={t('appointments:followUpLater.action')}
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
