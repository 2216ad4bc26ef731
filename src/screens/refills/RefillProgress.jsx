import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius } from '../../theme/tokens';

const STEPS = [
  { status: 'submitted', align: 'left' },
  { status: 'approved', align: 'center' },
  { status: 'sent', align: 'right' },
];

/** `status` is "submitted", "approved" or "sent". */
export function RefillProgress({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.findIndex(step => step.status === status);

  return (
    <Stack
      accessible
      role="img"
      gap="xs"
      aria-label={t('refills:progress', {
        status: t(`refills:statuses.${status}`),
        step: currentIndex + 1,
        stepCount: STEPS.length,
      })}
    >
      <Row gap="xs">
        {STEPS.map((step, index) => {
          const isReached = index <= currentIndex;
          return (
            <Fragment key={step.status}>
              {index > 0 && (
                <View style={[styles.line, isReached && styles.reachedLine]} />
              )}
              <Icon
                name={isReached ? 'check-circle' : 'circle-outline'}
                color={isReached ? 'primary' : 'inputBorder'}
              />
            </Fragment>
          );
        })}
      </Row>
      <Row gap="xs" align="flex-start">
        {STEPS.map(step => (
          <Text
            key={step.status}
            variant="caption"
            color={step.status === status ? 'text' : 'textSecondary'}
            align={step.align}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`refills:statuses.${step.status}`)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook(colors => ({
  line: {
    flex: 1,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  reachedLine: { backgroundColor: colors.primary },
  label: { flex: 1 },
}));
