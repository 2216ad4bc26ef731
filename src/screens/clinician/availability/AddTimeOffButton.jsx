import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TimeOffSheet } from './TimeOffSheet';

export function AddTimeOffButton() {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <Button
        label={t('availability:timeOff.add')}
        icon="plus"
        requiresConnection
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <TimeOffSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
