import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

export function RefillCountStepper({ count, maxCount, onChange }) {
  const { t } = useTranslation();

  if (maxCount === 0) {
    return (
      <IconText icon="information-outline">
        {t('medications:form.noRefillsAllowed')}
      </IconText>
    );
  }
  return (
    <ListRow
      title={t('medications:form.refills')}
      subtitle={t('medications:form.refillsHint', { maxCount })}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="minus-circle-outline"
            label={t('medications:form.fewerRefills')}
            color="primary"
            isDisabled={count === 0}
            onPress={() => onChange(count - 1)}
          />
          <Text
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.count}
          >
            {count}
          </Text>
          <IconButton
            icon="plus-circle-outline"
            label={t('medications:form.moreRefills')}
            color="primary"
            isDisabled={count >= maxCount}
            onPress={() => onChange(count + 1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { minWidth: spacing.xl },
});
