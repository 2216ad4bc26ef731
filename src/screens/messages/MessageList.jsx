import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SkeletonBlock } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { radius, spacing } from '../../theme/tokens';
import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

// A new message scrolls into view unless the user is reading older ones.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

/** `messages` is newest first, as the inverted list draws it. `unsentMessages` is oldest first. */
export function MessageList({
  ref,
  query,
  messages,
  unsentMessages,
  patientName,
  onEdit,
}) {
  const { formatRelativeDay, toLocal } = useTimeFormat();
  const rows = [...[...unsentMessages].reverse(), ...messages];

  function fetchOlderMessages() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderRow({ item: message, index }) {
    if (index < unsentMessages.length) {
      return (
        <UnsentMessageRow message={message} onEdit={() => onEdit(message)} />
      );
    }
    const olderMessage = rows[index + 1];
    const isFirstOfDay =
      !olderMessage ||
      !toLocal(message.createdAt).isSame(olderMessage.createdAt, 'day');
    return (
      <Stack gap="md">
        {isFirstOfDay && (
          <Text
            role="heading"
            variant="caption"
            color="textSecondary"
            align="center"
          >
            {formatRelativeDay(message.createdAt)}
          </Text>
        )}
        <MessageRow message={message} patientName={patientName} />
      </Stack>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={rows}
      keyExtractor={message => message.id ?? message.idempotencyKey}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={<OlderMessagesFooter query={query} />}
      onEndReached={fetchOlderMessages}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** FlatList measures a separator with its row, but leaves `gap` out of its total length. */
function RowSeparator() {
  return <View style={styles.separator} />;
}

/** onEndReached does not fire again after a failed or skipped fetch, so a button offers it too. */
function OlderMessagesFooter({ query }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label={t('messages:showOlder')}
      variant="text"
      isLoading={query.isFetching}
      requiresConnection
      onPress={() => query.fetchNextPage()}
    />
  );
}

export function SkeletonBubbles() {
  return (
    <>
      <Stack align="flex-end">
        <SkeletonBlock width="70%" height={64} borderRadius={radius.card} />
      </Stack>
      <SkeletonBlock width="78%" height={86} borderRadius={radius.card} />
      <Stack align="flex-end">
        <SkeletonBlock width="48%" height={42} borderRadius={radius.card} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
