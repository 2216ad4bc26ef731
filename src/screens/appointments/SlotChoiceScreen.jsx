import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSlotTakenError } from '../../api/slotsApi';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';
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
  const { formatShortDate, formatTime } = useTimeFormat();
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
          <ChosenTime start={pendingSlot.start} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}

function ChosenTime({ start }) {
  const { formatLongDay, formatTimeWithZone } = useTimeFormat();
  const styles = useStyles();

  return (
    <View accessible style={styles.chosenTime}>
      <Text variant="label" color="primary">
        {formatLongDay(start)}
      </Text>
      <Text variant="title" color="primary">
        {formatTimeWithZone(start)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chosenTime: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));
