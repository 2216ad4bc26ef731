import { useTranslation } from 'react-i18next';

import { useGetPracticeQuery } from '../../api/practiceApi';
import { IconButton } from '../../components/IconButton';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useUser } from '../../hooks/useUser';
import { ReplyTimeNotice } from './ReplyTimeNotice';
import { ThreadScreen } from './ThreadScreen';

export function PatientThreadScreen({ route }) {
  const { t } = useTranslation();
  const user = useUser();
  const openUrl = useOpenUrl();
  const { data: practice } = useGetPracticeQuery();
  const context = route.params?.draft;

  return (
    <ThreadScreen
      key={context}
      patientId={user.id}
      context={context}
      title={t('messages:careTeam')}
      headerAction={
        practice && (
          <IconButton
            icon="phone-outline"
            label={t('messages:callCareTeam')}
            onPress={() => openUrl(`tel:${practice.phone}`)}
          />
        )
      }
      toolbar={<ReplyTimeNotice />}
    />
  );
}
