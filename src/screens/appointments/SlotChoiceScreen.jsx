import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSlotTakenError } from '../../api/slotsApi';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { SlotPicker } from '../booking/SlotPicker';

/**
 * The frame for picking and confirming a slot. `children` go above the picker, and
 * `confirmation` holds the sheet's text. A slot that was taken returns to the picker.
 */
export function SlotChoiceScreen({
  title,
  picker,
  confirmation,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();
  const { formatLongDay, formatShortDate, formatTime, formatTimeWithZone } =
    useTimeFormat();
  const [pendingSlot, setPendingSlot] = useState(null);
  const [isSlotTaken, setIsSlotTaken] = useState(false);
  const { query, selectedSlot } = picker;

  function askForConfirmation() {
    setIsSlotTaken(false);
    setPendingSlot(selectedSlot);
  }

  async function confirmSlot() {
    try {
      await onConfirm(pendingSlot);
    } catch (error) {
      if (!isSlotTakenError(error)) {
        throw error;
      }
      setIsSlotTaken(true);
    }
  }

  const continueLabel = selectedSlot
    ? t('appointments:continueWith', {
        day: formatShortDate(selectedSlot.start),
        time: formatTime(selectedSlot.start),
      })
    : t('appointments:pickTime');

  return (
    <Screen
      title={title}
      query={query}
      footer={
        <>
          <ErrorBanner
            message={
              isSlotTaken &&
              !selectedSlot &&
              t('appointments:errors.slot_taken')
            }
          />
          <Button
            label={continueLabel}
            isDisabled={!selectedSlot}
            requiresConnection
            onPress={askForConfirmation}
          />
        </>
      }
    >
      {children}
      <SlotPicker picker={picker} />
      {pendingSlot && (
        <ConfirmSheet
          isVisible
          onConfirm={confirmSlot}
          onClose={() => setPendingSlot(null)}
          {...confirmation}
        >
          <ListRow
            icon="calendar-check-outline"
            title={formatLongDay(pendingSlot.start)}
            subtitle={formatTimeWithZone(pendingSlot.start)}
          />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
