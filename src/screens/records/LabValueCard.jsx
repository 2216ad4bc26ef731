import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { LabFlagPill } from './LabFlagPill';
import { appendUnit, hasUnit } from './labValues';
import { RangeBar } from './RangeBar';

// A longer value is text, such as "Negative", and keeps the title's size.
const MAX_FIGURE_LENGTH = 7;

export function LabValueCard({ labResult }) {
  const { t } = useTranslation();
  const { value, unit, range, flag } = labResult;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text
          variant="title"
          selectable
          style={value.length <= MAX_FIGURE_LENGTH && styles.figure}
        >
          {value}
          {!hasUnit(value, unit) && (
            <Text color="textSecondary" style={styles.unit}>{` ${unit}`}</Text>
          )}
        </Text>
        <LabFlagPill flag={flag} />
      </Row>
      <RangeBar labResult={labResult} />
      {range ? (
        <>
          <Divider />
          <DetailRow
            label={t('records:labs.range')}
            value={appendUnit(range, unit)}
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  unit: { letterSpacing: 0 },
});
