import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ClinicianTextCard } from './ClinicianTextCard';
import { EarlierResults } from './EarlierResults';
import { LabValueCard } from './LabValueCard';

export function LabResultDetail({ labResult }) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useTimeFormat();
  const { clinician, comment, earlierResults = [] } = labResult;

  return (
    <>
      <Headline
        title={labResult.test}
        subtitle={t('records:labs.collected', {
          date: formatDate(labResult.collectedAt),
        })}
      />
      <LabValueCard labResult={labResult} />
      {comment ? (
        <ClinicianTextCard
          clinician={clinician}
          title={t('records:noteFrom', { name: clinician.shortName })}
          subtitle={formatShortDate(labResult.createdAt)}
        >
          {comment}
        </ClinicianTextCard>
      ) : null}
      {earlierResults.length > 0 && <EarlierResults results={earlierResults} />}
    </>
  );
}
