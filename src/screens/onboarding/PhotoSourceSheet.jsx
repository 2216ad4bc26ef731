import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Mount it to show it. It stays open under the picker, which iOS cannot present over a closing sheet. */
export function PhotoSourceSheet({ title, onPick, onClose }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);

  const [pickPhoto] = useAction(
    async source => {
      const photo = await imagePicker.pickPhoto(source);
      if (photo) {
        onPick(photo);
        onClose();
      }
    },
    error => setErrorMessage(getErrorMessage(error)),
  );

  return (
    <Sheet
      isVisible
      icon="card-account-details-outline"
      title={title}
      message={t('onboarding:card.tip')}
      onClose={onClose}
    >
      <ErrorBanner message={errorMessage} />
      <Button
        label={t('onboarding:card.camera')}
        icon="camera-outline"
        onPress={() => pickPhoto('camera')}
      />
      <Button
        label={t('onboarding:card.library')}
        icon="image-outline"
        variant="outline"
        onPress={() => pickPhoto('library')}
      />
    </Sheet>
  );
}
