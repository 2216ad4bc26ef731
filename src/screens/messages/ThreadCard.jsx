import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

export function ThreadCard({ thread, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime, isToday } = useTimeFormat();
  const user = useUser();
  const isLargeText = useIsLargeText();
  const { awaitingReplySince, lastMessage, patient, unreadCount } = thread;
  const formatSentAt = isToday(lastMessage.createdAt)
    ? formatTime
    : formatShortDate;
  const isUnread = unreadCount > 0;
  const needsReply = awaitingReplySince !== null;

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        {!isLargeText && <Avatar name={patient.name} />}
        <Stack fill gap="xs">
          <Row
            wrap
            align="baseline"
            justify="space-between"
            style={styles.heading}
          >
            <Text variant="label">{patient.name}</Text>
            <Text variant="caption" color="textSecondary">
              {formatSentAt(lastMessage.createdAt)}
            </Text>
          </Row>
          <Text
            numberOfLines={2}
            variant={isUnread ? 'captionBold' : 'caption'}
            color={isUnread ? 'text' : 'textSecondary'}
          >
            {formatPreview(lastMessage, user, t)}
          </Text>
          {(isUnread || needsReply) && (
            <Row wrap style={styles.pills}>
              {isUnread && (
                <Pill
                  tone="primary"
                  label={t('messages:inbox.unreadCount', {
                    count: unreadCount,
                  })}
                />
              )}
              {needsReply && (
                <Pill
                  tone="warning"
                  icon="clock-outline"
                  label={t('messages:awaitingReply.title')}
                />
              )}
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

function formatPreview(message, user, t) {
  const body = message.body.replace(/\s+/g, ' ');
  if (message.senderRole === 'patient') {
    return body;
  }
  const otherSender = message.clinician?.shortName ?? t('messages:careTeam');
  return `${message.senderId === user.id ? t('messages:inbox.you') : otherSender}: ${body}`;
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  pills: { marginTop: spacing.xs },
});
