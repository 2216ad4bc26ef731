import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import {
  localValueChanged,
  selectLocalValue,
} from '../../store/localValuesSlice';

const WAS_ANSWERED = 'wasNotificationSheetAnswered';

/** Gives the reason before the system's prompt, once for each sign-in. */
export function PermissionSheet({ role }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isMissing, requestPermission } = useNotificationPermission();
  const wasAnswered = useSelector(state =>
    selectLocalValue(state, WAS_ANSWERED),
  );

  return (
    <ConfirmSheet
      isVisible={isMissing && !wasAnswered}
      icon="bell-ring-outline"
      title={t(`notifications:permission.${role}.title`)}
      message={t(`notifications:permission.${role}.message`)}
      confirmLabel={t('notifications:permission.allow')}
      cancelLabel={t('notifications:permission.decline')}
      requiresConnection={false}
      onConfirm={requestPermission}
      onClose={() =>
        dispatch(localValueChanged({ name: WAS_ANSWERED, value: true }))
      }
    />
  );
}
