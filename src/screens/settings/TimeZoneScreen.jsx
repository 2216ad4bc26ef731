import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../api/accountApi';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';
import { createTimeFormat, getDeviceTimeZone } from '../../utils/timeFormat';
import { getTimeZoneOptions } from './timeZoneOptions';

const CLOCK_INTERVAL_MS = 15000;

export function TimeZoneScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const showToast = useToast();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [selectedZone, setSelectedZone] = useState(user.timeZone);
  const [searchText, setSearchText] = useState('');
  const [updateAccount] = useUpdateAccountMutation();
  const deviceZone = getDeviceTimeZone();
  const options = getTimeZoneOptions({
    ownZones: [user.timeZone, deviceZone, selectedZone],
    searchText,
    t,
  });

  const [saveZone, isSaving] = useAction(async () => {
    await updateAccount({ timeZone: selectedZone }).unwrap();
    showToast(t('settings:timeZone.saved'));
    navigation.goBack();
  });

  function describeOption({ timeZone, city }) {
    const time = createTimeFormat({ timeZone, t }).formatTime(now);
    return timeZone === deviceZone
      ? t('settings:timeZone.deviceOption', { city, time })
      : t('settings:timeZone.option', { city, time });
  }

  return (
    <Screen
      title={t('settings:timeZone.title')}
      toolbar={
        <SearchField
          label={t('settings:timeZone.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        <Button
          label={t('actions.save')}
          isDisabled={selectedZone === user.timeZone}
          isLoading={isSaving}
          requiresConnection
          onPress={saveZone}
        />
      }
    >
      <Text color="textSecondary">
        {options.length > 0
          ? t(`settings:timeZone.note.${user.role}`)
          : t('settings:timeZone.noResults', { query: searchText })}
      </Text>
      <Stack
        gap="sm"
        role="radiogroup"
        aria-label={t('settings:timeZone.title')}
      >
        {options.map(option => (
          <ChoiceRow
            key={option.timeZone}
            label={option.name}
            description={describeOption(option)}
            isSelected={option.timeZone === selectedZone}
            onPress={() => setSelectedZone(option.timeZone)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
