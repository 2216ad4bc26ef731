import { useTranslation } from 'react-i18next';

import { getAvailableData } from '../../api/apiErrors';
import {
  useGetThreadQuery,
  useResolveThreadMutation,
} from '../../api/messagesApi';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToast } from '../../hooks/useToast';
import { SkeletonBubbles } from './MessageList';
import { ThreadScreen } from './ThreadScreen';

export function ClinicianThreadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const threadQuery = useGetThreadQuery(patientId);
  const thread = getAvailableData(threadQuery);

  if (!thread) {
    return (
      <Screen title={t('messages:title')} query={threadQuery}>
        <QueryState query={threadQuery} skeleton={<SkeletonBubbles />} />
      </Screen>
    );
  }
  return (
    <ThreadScreen
      key={patientId}
      patientId={patientId}
      patientName={thread.patient.name}
      title={thread.patient.name}
      headerAction={
        <IconButton
          icon="clipboard-account-outline"
          label={t('messages:openChart')}
          onPress={() => navigation.navigate('Chart', { patientId })}
        />
      }
      toolbar={
        thread.awaitingReplySince ? (
          <AwaitingReplyBanner thread={thread} />
        ) : null
      }
    />
  );
}

function AwaitingReplyBanner({ thread }) {
  const { t } = useTranslation();
  const { formatFromNow } = useTimeFormat();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [resolveThread] = useResolveThreadMutation();
  const [markResolved, isResolving] = useAction(async () => {
    await resolveThread(thread.id).unwrap();
    showToast(t('messages:awaitingReply.resolved'));
  });

  return (
    <Banner
      tone="warning"
      title={t('messages:awaitingReply.title')}
      message={t('messages:awaitingReply.since', {
        time: formatFromNow(thread.awaitingReplySince),
      })}
      action={
        <TextLink
          label={t('messages:awaitingReply.resolve')}
          color="warning"
          isDisabled={isOffline || isResolving}
          onPress={markResolved}
        />
      }
    />
  );
}
