import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { Pill } from '../../../../components/Pill';
import { useVisitFormat } from '../../../../hooks/useVisitFormat';
import { PatientRow } from '../../patients/PatientRow';

export function NoteHeader({ note: { patient, visit }, isSigned }) {
  const { t } = useTranslation();
  const { formatVisitTitle } = useVisitFormat();

  return (
    <Card>
      <PatientRow
        patient={patient}
        subtitle={formatVisitTitle(visit)}
        trailing={
          isSigned ? (
            <Pill
              label={t('chart:notes.states.signed')}
              icon="lock-outline"
              tone="success"
            />
          ) : (
            <Pill label={t('chart:notes.states.draft')} tone="info" />
          )
        }
      />
    </Card>
  );
}
