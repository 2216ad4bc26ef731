import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { DocumentCard } from '../records/DocumentCard';

export function ReadingList({ documents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('home:reading')}
        action={
          <TextLink
            label={t('actions.seeAll')}
            onPress={() => navigation.navigate('Records', { tab: 'documents' })}
          />
        }
      />
      {documents.map(document => (
        <DocumentCard key={document.id} document={document} />
      ))}
    </>
  );
}
