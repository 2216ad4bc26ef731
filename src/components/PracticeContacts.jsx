import { useTranslation } from 'react-i18next';

import { useGetPracticeQuery } from '../api/practiceApi';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { formatPhoneNumber } from '../utils/formatPhoneNumber';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SectionQueryState } from './SectionQueryState';
import { SkeletonRows } from './Skeleton';

/** Rows that call and email the practice. They work while signed out. */
export function PracticeContacts() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const practiceQuery = useGetPracticeQuery();

  return (
    <SectionQueryState
      query={practiceQuery}
      skeleton={<SkeletonRows count={2} />}
      errorTitle={t('settings:help.contactsFailed')}
    >
      {({ phone, email }) => (
        <ListCard>
          <ListRow
            icon="phone-outline"
            title={t('settings:help.call')}
            subtitle={formatPhoneNumber(phone)}
            onPress={() => openUrl(`tel:${phone}`)}
          />
          <ListRow
            icon="email-outline"
            title={t('settings:help.email')}
            subtitle={email}
            onPress={() => openUrl(`mailto:${email}`)}
          />
        </ListCard>
      )}
    </SectionQueryState>
  );
}
