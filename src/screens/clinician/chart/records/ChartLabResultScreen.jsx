import { useTranslation } from 'react-i18next';

import { useRetractLabResultMutation } from '../../../../api/chartApi';
import { Screen } from '../../../../components/Screen';
import { LabResultDetail } from '../../../records/LabResultDetail';
import { RecordFooter } from './RecordFooter';

export function ChartLabResultScreen({ route }) {
  const { labResult } = route.params;
  const { t } = useTranslation();
  const [retractLabResult] = useRetractLabResultMutation();

  return (
    <Screen
      title={t('records:labs.title')}
      footer={
        <RecordFooter record={labResult} retractRecord={retractLabResult} />
      }
    >
      <LabResultDetail labResult={labResult} />
    </Screen>
  );
}
