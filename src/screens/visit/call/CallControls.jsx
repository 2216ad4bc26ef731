import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { createStyleHook } from '../../../theme/createStyleHook';
import { radius, spacing } from '../../../theme/tokens';
import { DeviceToggle } from '../devices/DeviceToggle';
import { PermissionSteps } from '../devices/PermissionSteps';
import { RoundButton } from '../RoundButton';

export function CallControls({ call, callState, onLeave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failedDevice, setFailedDevice] = useState(null);

  async function switchDevice(device, isOn) {
    const setDeviceOn =
      device === 'camera' ? call.setCameraOn : call.setMicrophoneOn;
    if ((await setDeviceOn(isOn)) !== isOn) {
      setFailedDevice(device);
    }
  }

  return (
    <View style={styles.bar}>
      <DeviceToggle
        hasCaption
        device="microphone"
        isOn={callState.isMicrophoneOn}
        onChange={isOn => switchDevice('microphone', isOn)}
      />
      <DeviceToggle
        hasCaption
        device="camera"
        isOn={callState.isCameraOn}
        onChange={isOn => switchDevice('camera', isOn)}
      />
      <RoundButton
        icon="camera-flip-outline"
        label={t('visit:controls.flip.label')}
        caption={t('visit:controls.flip.caption')}
        isDisabled={!callState.isCameraOn}
        onPress={call.flipCamera}
      />
      <DeviceToggle
        hasCaption
        device="speaker"
        isOn={callState.isSpeakerOn}
        onChange={call.setSpeakerOn}
      />
      <RoundButton
        icon="phone-hangup"
        appearance="danger"
        label={t('visit:controls.leave')}
        caption={t('visit:controls.leave')}
        onPress={onLeave}
      />
      {failedDevice && (
        <Sheet
          isVisible
          title={t(`visit:deviceFailed.${failedDevice}`)}
          message={t('visit:deviceFailed.message')}
          onClose={() => setFailedDevice(null)}
        >
          <PermissionSteps device={failedDevice} />
          <Button
            label={t('visit:ongoing.returnLabel')}
            variant="text"
            onPress={() => setFailedDevice(null)}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.callScrim,
  },
}));
