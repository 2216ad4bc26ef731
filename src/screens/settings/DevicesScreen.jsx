import { useTranslation } from 'react-i18next';

import { useGetDevicesQuery } from '../../api/accountApi';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { DeviceRow } from './DeviceRow';
import { OtherDevices } from './OtherDevices';

export function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useGetDevicesQuery();
  const currentDevice = devicesQuery.data?.find(device => device.isCurrent);

  return (
    <Screen title={t('settings:devices.title')} query={devicesQuery}>
      <QueryState query={devicesQuery} skeleton={<SkeletonRows count={3} />}>
        {devices => (
          <>
            {currentDevice && (
              <Card>
                <DeviceRow
                  device={currentDevice}
                  trailing={
                    <Pill
                      tone="primary"
                      label={t('settings:devices.current')}
                    />
                  }
                />
              </Card>
            )}
            <OtherDevices
              devices={devices.filter(device => !device.isCurrent)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
