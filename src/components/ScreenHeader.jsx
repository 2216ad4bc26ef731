import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** The header of a stack screen: Back, a centered title and an optional `action` element. */
export function ScreenHeader({ title, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton
            icon="chevron-left"
            size={32}
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      {title ? (
        <Text role="heading" variant="heading" align="center" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.action]}>{action}</View>
    </Row>
  );
}

/** The header of a tab's screen: a large title and an optional `action` element. */
export function TabHeader({ title, action }) {
  return (
    <Row wrap justify="space-between" style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget },
  action: { alignItems: 'flex-end' },
  tabHeader: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    alignContent: 'center',
  },
});
