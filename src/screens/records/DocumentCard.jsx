import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DocumentRow } from './DocumentRow';
import { RetractedCard } from './RetractedCard';
import { UnreadPill } from './UnreadPill';

export function DocumentCard({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (document.retractedAt) {
    return (
      <RetractedCard
        title={t('records:documents.retracted')}
        record={document}
      />
    );
  }
  return (
    <Card onPress={() => navigation.navigate('Document', { id: document.id })}>
      <DocumentRow
        document={document}
        trailing={document.isUnread && <UnreadPill />}
      />
    </Card>
  );
}
