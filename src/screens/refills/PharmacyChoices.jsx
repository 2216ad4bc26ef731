import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { formatShortAddress } from './pharmacyAddress';

export function PharmacyChoices({ pharmacies, selectedId, onSelect, onAdd }) {
  const { t } = useTranslation();

  return (
    <Stack role="radiogroup" aria-label={t('refills:pharmacy')} gap="sm">
      {pharmacies.map(pharmacy => (
        <ChoiceRow
          key={pharmacy.id}
          icon="store-outline"
          label={pharmacy.name}
          description={formatShortAddress(pharmacy.address)}
          isSelected={pharmacy.id === selectedId}
          onPress={() => onSelect(pharmacy.id)}
        />
      ))}
      {pharmacies.length === 0 && (
        <Text color="textSecondary">{t('refills:request.pharmacyNeeded')}</Text>
      )}
      <Button
        label={t('refills:pharmacies.add')}
        icon="plus"
        variant={pharmacies.length === 0 ? 'tonal' : 'text'}
        isCompact
        requiresConnection
        onPress={onAdd}
      />
    </Stack>
  );
}
