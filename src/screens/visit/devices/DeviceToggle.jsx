import { useTranslation } from 'react-i18next';

import { RoundButton } from '../RoundButton';

const ICONS = {
  microphone: { on: 'microphone', off: 'microphone-off' },
  camera: { on: 'video', off: 'video-off' },
  speaker: { on: 'volume-high', off: 'phone-in-talk' },
};

/** `device` is microphone, camera or speaker. */
export function DeviceToggle({ device, isOn, hasCaption, onChange }) {
  const { t } = useTranslation();
  const state = isOn ? 'on' : 'off';

  return (
    <RoundButton
      icon={ICONS[device][state]}
      appearance={state}
      label={t(`visit:controls.${device}.${state}.label`)}
      caption={hasCaption && t(`visit:controls.${device}.${state}.caption`)}
      onPress={() => onChange(!isOn)}
    />
  );
}
