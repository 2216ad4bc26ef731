import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useVisitFormat } from '../../hooks/useVisitFormat';

/** Returns a function that opens Messages with the draft `topic` about `appointment`. */
export function useContactCareTeam(appointment) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatVisitTime } = useVisitFormat();

  return topic =>
    navigation.navigate('Messages', {
      draft: t(`appointments:drafts.${topic}`, {
        time: formatVisitTime(appointment.start),
      }),
    });
}
