import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { RefillStatusPill } from '../refills/RefillStatusPill';

/** The latest refill request and the unread result count, side by side where they fit. */
export function StatusTiles({ latestRefill, labResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFromNow } = useTimeFormat();
  const { unreadCount, lastPostedAt } = labResults;

  return (
    <Row wrap gap="md" align="stretch">
      <StatusTile
        icon="medication-outline"
        title={
          latestRefill
            ? t('home:refill.title', {
                medication: latestRefill.medicationName,
              })
            : t('tabs.Refills')
        }
        subtitle={latestRefill?.pharmacyName ?? t('home:refill.none')}
        status={
          latestRefill && (
            <RefillStatusPill status={latestRefill.status} hasIcon={false} />
          )
        }
        onPress={() => navigation.navigate('Refills')}
      />
      <StatusTile
        icon="flask-outline"
        tone="info"
        title={t('home:labs.title')}
        subtitle={
          lastPostedAt
            ? t('home:labs.posted', { fromNow: formatFromNow(lastPostedAt) })
            : t('home:labs.none')
        }
        status={
          unreadCount > 0 && (
            <Pill
              tone="info"
              label={t('home:labs.unread', { count: unreadCount })}
            />
          )
        }
        onPress={() => navigation.navigate('Records', { tab: 'labs' })}
      />
    </Row>
  );
}

function StatusTile({ icon, tone, title, subtitle, status, onPress }) {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  if (isLargeText || isNarrowScreen) {
    return (
      <Card onPress={onPress} style={styles.fullWidth}>
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={subtitle}
          trailing={status}
          hasChevron={!status}
        />
      </Card>
    );
  }
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row wrap gap="xs" justify="space-between">
        <IconTile icon={icon} tone={tone} />
        {status}
      </Row>
      <Stack>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: 14 },
  fullWidth: { width: '100%' },
});
