import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { signOut } from '../../store/sessionThunks';
import { UnsentAnswerBanner } from '../checkIn/UnsentAnswerBanner';
import { UnsentNoteBanner } from '../clinician/chart/notes/UnsentNoteBanner';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('settings:signOut.action')}
        icon="logout"
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="logout"
        tone="warning"
        title={t('settings:signOut.title')}
        message={t('settings:signOut.message')}
        confirmLabel={t('settings:signOut.confirm')}
        cancelLabel={t('settings:signOut.cancel')}
        isDestructive
        requiresConnection={false}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentAnswerBanner />
        <UnsentNoteBanner />
      </ConfirmSheet>
    </>
  );
}
