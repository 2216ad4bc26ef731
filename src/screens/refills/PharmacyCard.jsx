import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useRemovePharmacyMutation,
  useUpdatePharmacyMutation,
} from '../../api/pharmaciesApi';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';

export function PharmacyCard({ pharmacy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [updatePharmacy] = useUpdatePharmacyMutation();
  const [removePharmacy] = useRemovePharmacyMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id, name, address, phone, isPreferred } = pharmacy;

  const [makePreferred, isSaving] = useAction(async () => {
    await updatePharmacy({ id, isPreferred: true }).unwrap();
    showToast(t('refills:pharmacies.nowPreferred', { name }));
  });

  async function confirmRemoval() {
    await removePharmacy(id).unwrap();
    showToast(t('refills:pharmacies.removed'));
  }

  return (
    <Card>
      <ListRow
        icon="store-outline"
        tone="info"
        title={name}
        subtitle={`${address}\n${formatPhoneNumber(phone)}`}
        trailing={
          isPreferred && (
            <Pill
              label={t('refills:pharmacies.preferred')}
              icon="check"
              tone="success"
            />
          )
        }
      />
      <ButtonRow>
        <Button
          label={t('actions.remove')}
          variant="danger"
          isCompact
          requiresConnection
          onPress={() => setIsConfirmingRemoval(true)}
        />
        <Button
          label={t('actions.edit')}
          variant="tonal"
          isCompact
          requiresConnection
          onPress={() => navigation.navigate('PharmacyForm', { pharmacy })}
        />
        {!isPreferred && (
          <Button
            label={t('refills:pharmacies.makePreferred')}
            variant="outline"
            isCompact
            isLoading={isSaving}
            requiresConnection
            onPress={makePreferred}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        icon="store-remove-outline"
        tone="danger"
        title={t('refills:pharmacies.removeTitle', { name })}
        message={t('refills:pharmacies.removeMessage')}
        confirmLabel={t('refills:pharmacies.removeConfirm')}
        isDestructive
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Card>
  );
}
