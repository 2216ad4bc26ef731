import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSendMessageMutation } from '../../api/messagesApi';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Bubble, MAX_BUBBLE_WIDTH } from './Bubble';

/** An outbox entry. One that has no request, as after a restart, counts as failed. */
export function UnsentMessageRow({ message, onEdit }) {
  const { t } = useTranslation();
  const [sendMessage, { error, isLoading, isSuccess }] = useSendMessageMutation(
    { fixedCacheKey: message.idempotencyKey },
  );

  useAnnouncement(error && t('messages:status.failed'));

  if (isLoading || isSuccess) {
    return (
      <Stack gap="xs" align="flex-end">
        <Bubble variant="own" body={message.body} />
        <Text variant="caption" color="textSecondary">
          {t(isSuccess ? 'messages:status.sent' : 'messages:status.sending')}
        </Text>
      </Stack>
    );
  }
  return (
    <Stack gap="xs" align="flex-end">
      <Bubble variant="failed" body={message.body} />
      <Text variant="captionBold" color="danger">
        {t('messages:status.failed')}
      </Text>
      {error && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.error}
        >
          {getErrorMessage(error)}
        </Text>
      )}
      <Row wrap justify="flex-end">
        <Button
          isCompact
          variant="text"
          label={t('actions.edit')}
          onPress={onEdit}
        />
        <Button
          isCompact
          requiresConnection
          variant="tonal"
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => sendMessage(message)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  error: { maxWidth: MAX_BUBBLE_WIDTH },
});
