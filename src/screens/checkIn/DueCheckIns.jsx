import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

const ICONS = {
  weekly: 'clipboard-check-outline',
  phq9: 'weather-cloudy',
  gad7: 'weather-windy',
};

/** A row for each kind in `due`. */
export function DueCheckIns({ due }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (due.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {due.map(kind => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`checkIn:kinds.${kind}.title`)}
          tone="info"
          subtitle={t(`checkIn:kinds.${kind}.due`)}
          onPress={() => navigation.navigate('CheckInForm', { kind })}
        />
      ))}
    </ListCard>
  );
}
