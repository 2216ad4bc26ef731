import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useOpenHealthRecord } from './useOpenHealthRecord';

const EFFECTS = [
  { name: 'access', icon: 'account-remove-outline', tone: 'danger' },
  { name: 'visits', icon: 'calendar-remove-outline', tone: 'warning' },
  { name: 'record', icon: 'folder-heart-outline', tone: 'info' },
];

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const openHealthRecord = useOpenHealthRecord();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('settings:deletion.title')}
      footer={
        <Button
          label={t('settings:deletion.title')}
          variant="danger"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Headline
        title={t('settings:deletion.heading')}
        subtitle={t('settings:deletion.message')}
      />
      <ListCard>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`settings:deletion.effects.${name}.title`)}
            subtitle={t(`settings:deletion.effects.${name}.subtitle`)}
          />
        ))}
      </ListCard>
      <Button
        label={t('settings:record.title')}
        icon="tray-arrow-down"
        variant="outline"
        onPress={openHealthRecord}
      />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
