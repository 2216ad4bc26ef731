import { useTranslation } from 'react-i18next';

import { useRetractLabResultMutation } from '../../../../api/chartApi';
import { Card } from '../../../../components/Card';
import { Screen } from '../../../../components/Screen';
import { LabResultDetail } from '../../../records/LabResultDetail';
import { PatientRow } from '../../patients/PatientRow';
import { RecordFooter } from './RecordFooter';

export function ChartLabResultScreen({ route }) {
  const { labResult, patient } = route.params;
  const { t } = useTranslation();
  const [retractLabResult] = useRetractLabResultMutation();

  return (
    <Screen
      title={t('records:labs.title')}
      footer={
        <RecordFooter record={labResult} retractRecord={retractLabResult} />
      }
    >
      <Card>
        <PatientRow patient={patient} />
      </Card>
      <LabResultDetail labResult={labResult} />
    </Screen>
  );
}
