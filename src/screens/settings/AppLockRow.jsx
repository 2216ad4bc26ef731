import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import {
  selectIsLockAvailable,
  selectIsLockEnabled,
} from '../../store/lockSlice';
import { saveLockSetting } from '../../store/lockThunks';

export function AppLockRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isAvailable = useSelector(selectIsLockAvailable);
  const isEnabled = useSelector(selectIsLockEnabled);
  const [changeSetting] = useAction(
    isOn => dispatch(saveLockSetting(isOn)),
    () => showToast(t('settings:lock.failed'), { isError: true }),
  );

  return (
    <SwitchRow
      icon="fingerprint"
      title={t('settings:lock.title')}
      subtitle={
        isAvailable ? t('settings:lock.hint') : t('settings:lock.unavailable')
      }
      isOn={isEnabled}
      isDisabled={!isAvailable}
      onChange={changeSetting}
    />
  );
}
