import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../theme/tokens';

/** The score of each item, beside its wording or, if `questionnaire` is undefined, under its number. */
export function ItemScores({
  checkIn: { answers, selfHarmIndex },
  questionnaire,
}) {
  const { t } = useTranslation();
  const renderScore = index => (
    <Score value={answers[index]} isSelfHarmItem={index === selfHarmIndex} />
  );

  if (questionnaire) {
    return questionnaire.items.map(({ text }, index) => (
      <Row key={index} accessible gap="md" justify="space-between">
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
        {renderScore(index)}
      </Row>
    ));
  }
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('checkIn:history.itemScores')}
      </Text>
      <Row gap="xs">
        {answers.map((score, index) => (
          <Stack
            key={index}
            accessible
            role="group"
            aria-label={t('checkIn:history.itemScore', {
              number: index + 1,
              score,
            })}
            gap="xs"
            fill
          >
            <Text
              variant="tab"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {t('checkIn:history.itemNumber', { number: index + 1 })}
            </Text>
            {renderScore(index)}
          </Stack>
        ))}
      </Row>
    </>
  );
}

function Score({ value, isSelfHarmItem }) {
  const styles = useStyles();
  const isAlert = isSelfHarmItem && value > 0;

  return (
    <View style={[styles.score, isAlert && styles.alertScore]}>
      <Text variant="captionBold" color={isAlert ? 'danger' : 'text'}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  score: {
    alignItems: 'center',
    minWidth: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  alertScore: { backgroundColor: colors.dangerContainer },
}));
