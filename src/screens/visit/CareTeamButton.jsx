import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Opens the care team's thread with a draft about `appointment`. `topic` is waiting or notHeld. */
export function CareTeamButton({ appointment, topic, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate, formatTimeWithZone } = useTimeFormat();
  const draft = t(`visit:careTeamDrafts.${topic}`, {
    date: formatShortDate(appointment.start),
    time: formatTimeWithZone(appointment.start),
  });

  return (
    <Button
      label={t('actions.contactCareTeam')}
      icon="message-text-outline"
      onPress={() => navigation.navigate('Messages', { draft })}
      {...buttonProps}
    />
  );
}
