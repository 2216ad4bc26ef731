import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme/tokens';
import { RefillStatusPill } from '../refills/RefillStatusPill';

const MIN_TILE_WIDTH = 130;

/** The latest refill request and the unread result count, side by side. */
export function StatusTiles({ latestRefill, labResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useTimeFormat();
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
            ? t('home:labs.posted', { day: formatRelativeDay(lastPostedAt) })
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
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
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
  tile: { flexGrow: 1, gap: spacing.sm, padding: 14 },
});
