import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from '../../api/accountApi';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { DeviceRow, getDeviceName } from './DeviceRow';

export function OtherDevices({ devices }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [selectedDevice, setSelectedDevice] = useState(null);
  const [isConfirmingAll, setIsConfirmingAll] = useState(false);
  const [signOutDevice] = useSignOutDeviceMutation();
  const [signOutOtherDevices] = useSignOutOtherDevicesMutation();

  if (devices.length === 0) {
    return (
      <EmptyState
        icon="shield-check-outline"
        title={t('settings:devices.noOthersTitle')}
        message={t('settings:devices.noOthers')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('settings:devices.others')} />
      <Text color="textSecondary">{t('settings:devices.message')}</Text>
      <ListCard>
        {devices.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            trailing={
              <TextLink
                label={t('settings:signOut.action')}
                aria-label={t('settings:devices.signOutLabel', {
                  name: getDeviceName(device, t),
                })}
                isDisabled={isOffline}
                onPress={() => setSelectedDevice(device)}
              />
            }
          />
        ))}
      </ListCard>
      {devices.length > 1 && (
        <Button
          label={t('settings:devices.signOutOthers')}
          variant="outline"
          requiresConnection
          onPress={() => setIsConfirmingAll(true)}
        />
      )}
      {selectedDevice && (
        <RemoteSignOutSheet
          title={t('settings:devices.confirmOne', {
            name: getDeviceName(selectedDevice, t),
          })}
          doneMessage={t('settings:devices.signedOutOne', {
            name: getDeviceName(selectedDevice, t),
          })}
          onConfirm={() => signOutDevice(selectedDevice.id).unwrap()}
          onClose={() => setSelectedDevice(null)}
        />
      )}
      {isConfirmingAll && (
        <RemoteSignOutSheet
          title={t('settings:devices.confirmOthers')}
          doneMessage={t('settings:devices.signedOutOthers')}
          onConfirm={() => signOutOtherDevices().unwrap()}
          onClose={() => setIsConfirmingAll(false)}
        />
      )}
    </>
  );
}

function RemoteSignOutSheet({ title, doneMessage, onConfirm, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function confirmSignOut() {
    await onConfirm();
    showToast(doneMessage);
  }

  return (
    <ConfirmSheet
      isVisible
      icon="cellphone-remove"
      tone="warning"
      title={title}
      message={t('settings:devices.confirmMessage')}
      confirmLabel={t('settings:signOut.confirm')}
      isDestructive
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
}
