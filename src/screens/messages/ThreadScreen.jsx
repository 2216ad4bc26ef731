import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { isNotAvailableError } from '../../api/apiErrors';
import { flattenPages } from '../../api/endpointOptions';
import { useGetMessagesInfiniteQuery } from '../../api/messagesApi';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useUser';
import { addToOutbox, removeFromOutbox } from '../../store/messageOutbox';
import { joinParagraphs } from '../../utils/mergeText';
import { Composer } from './Composer';
import { MessageList, SkeletonBubbles } from './MessageList';
import { useMessageDraft } from './useMessageDraft';
import { useReadReceipt } from './useReadReceipt';
import { useUnsentMessages } from './useUnsentMessages';

/** The thread of `patientId`, for either role. Other props go to Screen. */
export function ThreadScreen({
  patientId,
  patientName,
  context,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { role } = useUser();
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const messagesQuery = useGetMessagesInfiniteQuery(patientId);
  const messages = useMemo(
    () => flattenPages(messagesQuery.currentData) ?? [],
    [messagesQuery.currentData],
  );
  const unsentMessages = useUnsentMessages(patientId, messages);
  const [draft, setDraft] = useMessageDraft(patientId, context);
  useReadReceipt(patientId, messages[0]?.id);

  const isAvailable = !isNotAvailableError(messagesQuery.error);
  const hasRows = isAvailable && messages.length + unsentMessages.length > 0;

  function sendMessage(body) {
    dispatch(addToOutbox({ patientId, body }));
    setDraft('');
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function editUnsentMessage(message) {
    setDraft(joinParagraphs([message.body, draft]));
    dispatch(removeFromOutbox(message));
  }

  return (
    <Screen
      query={messagesQuery}
      isScrollable={!hasRows}
      footer={
        isAvailable && (
          <Composer text={draft} onChangeText={setDraft} onSend={sendMessage} />
        )
      }
      {...screenProps}
    >
      {hasRows ? (
        <MessageList
          ref={listRef}
          query={messagesQuery}
          messages={messages}
          unsentMessages={unsentMessages}
          patientName={patientName}
          onEdit={editUnsentMessage}
        />
      ) : (
        <View style={styles.placeholder}>
          <QueryState query={messagesQuery} skeleton={<SkeletonBubbles />}>
            {() => (
              <EmptyState
                icon="message-text-outline"
                title={t(`messages:empty.${role}.title`)}
                message={t(`messages:empty.${role}.message`)}
              />
            )}
          </QueryState>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'flex-end' },
});
