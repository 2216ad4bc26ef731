import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isNotAvailableError } from '../../api/apiErrors';
import { useGetVisitSummaryQuery } from '../../api/recordsApi';
import { ListRow } from '../../components/ListRow';

/** Opens the summary of a completed visit, or says that it has not been signed. */
export function VisitSummaryRow({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, clinician } = appointment;
  const { error } = useGetVisitSummaryQuery(id);
  const rowProps = {
    icon: 'file-document-outline',
    title: t('appointments:detail.summary'),
  };

  if (isNotAvailableError(error)) {
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        subtitle={t('appointments:detail.summaryPending', {
          name: clinician.shortName,
        })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate('VisitSummary', { id })}
    />
  );
}
