import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetChartDocumentsInfiniteQuery,
  useGetChartLabResultsInfiniteQuery,
} from '../../../../api/chartApi';
import { Card } from '../../../../components/Card';
import { Pill } from '../../../../components/Pill';
import { DocumentRow } from '../../../records/DocumentRow';
import { LabFlagPill } from '../../../records/LabFlagPill';
import { LabResultRow } from '../../../records/LabResultRow';
import { PagedSection } from '../PagedSection';

export function RecordsTab({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labResultsQuery = useGetChartLabResultsInfiniteQuery(patient.id);
  const documentsQuery = useGetChartDocumentsInfiniteQuery(patient.id);
  const retractedPill = (
    <Pill
      label={t('chart:retraction.state')}
      icon="undo-variant"
      tone="danger"
    />
  );

  return (
    <>
      <PagedSection
        title={t('chart:records.labs')}
        query={labResultsQuery}
        emptyIcon="flask-outline"
        emptyTitle={t('records:labs.emptyTitle')}
        emptyMessage={t('chart:lab.title')}
        onEmptyPress={() => navigation.navigate('PostLabResult', { patient })}
        renderRow={labResult => (
          <Card
            onPress={() =>
              navigation.navigate('ChartLabResult', { labResult, patient })
            }
          >
            <LabResultRow
              labResult={labResult}
              trailing={
                labResult.retractedAt ? (
                  retractedPill
                ) : (
                  <LabFlagPill flag={labResult.flag} />
                )
              }
            />
          </Card>
        )}
      />
      <PagedSection
        title={t('records:documents.tab')}
        query={documentsQuery}
        emptyIcon="file-document-outline"
        emptyTitle={t('records:documents.emptyTitle')}
        emptyMessage={t('chart:upload.title')}
        onEmptyPress={() => navigation.navigate('UploadDocument', { patient })}
        renderRow={document => (
          <Card
            onPress={() => navigation.navigate('ChartDocument', { document })}
          >
            <DocumentRow
              document={document}
              trailing={document.retractedAt ? retractedPill : null}
            />
          </Card>
        )}
      />
    </>
  );
}
