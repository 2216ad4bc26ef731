import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { LabFlagPill } from './LabFlagPill';
import { LabResultRow } from './LabResultRow';
import { RetractedCard } from './RetractedCard';
import { UnreadPill } from './UnreadPill';

export function LabResultCard({ labResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // On a small phone or with large text, two pills go under the title.
  const PillGroup = useIsShortScreen() ? Row : Stack;

  if (labResult.retractedAt) {
    return (
      <RetractedCard title={t('records:labs.retracted')} record={labResult} />
    );
  }
  return (
    <Card
      onPress={() => navigation.navigate('LabResult', { id: labResult.id })}
    >
      <LabResultRow
        labResult={labResult}
        trailing={
          <PillGroup gap="xs" align="flex-end">
            {labResult.isUnread && <UnreadPill />}
            <LabFlagPill flag={labResult.flag} />
          </PillGroup>
        }
      />
    </Card>
  );
}
