import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/ListCard';
import { Screen } from '../../../components/Screen';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useCallContext } from '../callContext';
import { DeviceToggle } from '../devices/DeviceToggle';
import { PermissionCard } from '../devices/PermissionSteps';
import { PreviewPanel } from '../devices/PreviewPanel';
import { getMissingDevice, useMediaAccess } from '../devices/useMediaAccess';
import { LicenseNotice } from '../LicenseNotice';
import { PatientLocationRow } from '../PatientLocationRow';
import { useParticipants } from '../useParticipants';
import { JoinFooter } from './JoinFooter';
import { OwnLocationRow } from './OwnLocationRow';
import { DevicesRow, PeerRow } from './ReadinessRows';

export function GetReady({ room, isEarly }) {
  const { t } = useTranslation();
  const { formatFromNow } = useTimeFormat();
  const { activeVisit } = useCallContext();
  const { role } = useParticipants(room.appointment);
  const mediaAccess = useMediaAccess();
  const [isMicrophoneSelected, setIsMicrophoneSelected] = useState(true);
  const [isCameraSelected, setIsCameraSelected] = useState(true);

  if (!mediaAccess) {
    return (
      <Screen title={t('visit:getReady.title')}>
        <PreviewPanel placeholder={t('visit:preview.starting')} />
      </Screen>
    );
  }

  const { hasCamera, hasMicrophone } = mediaAccess;
  const deniedDevice = getMissingDevice(mediaAccess);
  const devices = {
    isMicrophoneOn: hasMicrophone && isMicrophoneSelected,
    isCameraOn: hasCamera && isCameraSelected,
  };

  function getPlaceholder() {
    if (activeVisit) {
      return t('visit:preview.otherCall');
    }
    return devices.isCameraOn ? null : t('visit:preview.off');
  }

  return (
    <Screen
      title={t('visit:getReady.title')}
      footer={
        <JoinFooter
          room={room}
          devices={{ ...devices, hasMicrophone }}
          label={
            deniedDevice && !isEarly
              ? t(`visit:permission.joinWithout.${deniedDevice}`)
              : undefined
          }
        />
      }
    >
      {isEarly && (
        <Banner
          icon="clock-outline"
          title={t('visit:getReady.early.title')}
          message={t('visit:getReady.early.message', {
            delay: formatFromNow(room.appointment.joinOpensAt),
          })}
        />
      )}
      <LicenseNotice room={room} />
      {deniedDevice && <PermissionCard device={deniedDevice} />}
      {hasCamera && (
        <PreviewPanel placeholder={getPlaceholder()}>
          {hasMicrophone && (
            <DeviceToggle
              device="microphone"
              isOn={isMicrophoneSelected}
              onChange={setIsMicrophoneSelected}
            />
          )}
          <DeviceToggle
            device="camera"
            isOn={isCameraSelected}
            onChange={setIsCameraSelected}
          />
        </PreviewPanel>
      )}
      <ListCard>
        <PeerRow room={room} />
        {role === 'patient' ? (
          <OwnLocationRow room={room} />
        ) : (
          <PatientLocationRow location={room.location} />
        )}
        <DevicesRow {...devices} />
      </ListCard>
    </Screen>
  );
}
