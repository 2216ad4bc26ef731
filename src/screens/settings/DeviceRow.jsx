import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export function getDeviceName(device, t) {
  return device.deviceName || t('settings:devices.unnamed');
}

export function DeviceRow({ device, trailing }) {
  const { t } = useTranslation();
  const { formatFromNow, formatShortDate } = useTimeFormat();
  const signInText = t('settings:devices.signedInOn', {
    date: formatShortDate(device.createdAt),
  });
  const activityText = t('settings:devices.lastActive', {
    time: formatFromNow(device.lastUsedAt),
  });

  return (
    <ListRow
      icon="cellphone"
      tone={device.isCurrent ? 'primary' : 'neutral'}
      title={getDeviceName(device, t)}
      subtitle={
        device.isCurrent ? signInText : `${activityText}\n${signInText}`
      }
      trailing={trailing}
    />
  );
}
