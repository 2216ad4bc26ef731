import { useTranslation } from 'react-i18next';

import { useSetEarlierOpeningAlertMutation } from '../../api/appointmentsApi';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';

export function EarlierOpeningSwitch({ appointment }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [setAlert, { isLoading, originalArgs }] =
    useSetEarlierOpeningAlertMutation();
  const [saveAlert] = useAction(isEnabled =>
    setAlert({ id: appointment.id, isEnabled }).unwrap(),
  );

  return (
    <SwitchRow
      icon="bell-ring-outline"
      title={t('appointments:earlierOpening.label')}
      subtitle={t('appointments:earlierOpening.hint')}
      isOn={
        isLoading
          ? originalArgs.isEnabled
          : appointment.isEarlierOpeningAlertEnabled
      }
      isDisabled={isOffline}
      onChange={saveAlert}
    />
  );
}
