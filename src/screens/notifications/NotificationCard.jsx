import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

const TILES_BY_TARGET_TYPE = {
  alert: { icon: 'alert-circle-outline', tone: 'danger' },
  appointment: { icon: 'calendar-month-outline', tone: 'info' },
  document: { icon: 'file-document-outline', tone: 'warning' },
  'earlier-opening': { icon: 'calendar-clock-outline', tone: 'info' },
  insurance: { icon: 'shield-alert-outline', tone: 'warning' },
  lab: { icon: 'flask-outline', tone: 'info' },
  medication: { icon: 'medication-outline', tone: 'warning' },
  messages: { icon: 'message-text-outline', tone: 'primary' },
  patient: { icon: 'account-switch-outline', tone: 'info' },
  plan: { icon: 'flag-outline', tone: 'success' },
  refill: { icon: 'medication-outline', tone: 'success' },
  visit: { icon: 'video-outline', tone: 'success' },
  'visit-summary': { icon: 'clipboard-text-outline', tone: 'success' },
};
const TILES_BY_KIND = {
  insurance_verified: { icon: 'shield-check-outline', tone: 'success' },
  visit_cancelled: { icon: 'calendar-remove-outline', tone: 'warning' },
};
const DEFAULT_TILE = { icon: 'bell-outline', tone: 'neutral' };

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { kind, title, body, target, createdAt, readAt } = notification;
  const tile =
    TILES_BY_KIND[kind] ?? TILES_BY_TARGET_TYPE[target.type] ?? DEFAULT_TILE;
  const time = formatTime(createdAt);
  const labelParts = [!readAt && t('notifications:unread'), title, body, time];

  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Row gap="md">
        {!isLargeText && <IconTile {...tile} />}
        <Stack fill>
          <Text variant={readAt ? 'body' : 'label'}>{title}</Text>
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
          <Text
            variant="pill"
            color={readAt ? 'textSecondary' : 'primary'}
            style={styles.time}
          >
            {time}
          </Text>
        </Stack>
        {!readAt && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
