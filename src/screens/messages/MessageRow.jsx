import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../theme/tokens';
import { getFirstName } from '../../utils/names';
import { Bubble } from './Bubble';

const AVATAR_SIZE = 32;

/** Memoized because the list renders again on each keystroke in the composer. */
export const MessageRow = memo(MessageRowContent);

function MessageRowContent({ message, patientName }) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const user = useUser();
  const { body, clinician, createdAt, readAt, senderId, senderRole } = message;

  if (senderId === user.id) {
    const status = t(readAt ? 'messages:status.read' : 'messages:status.sent');
    return (
      <Stack gap="xs" align="flex-end">
        <Bubble variant="own" body={body} />
        <Text
          variant="caption"
          color="textSecondary"
        >{`${formatTime(createdAt)} · ${status}`}</Text>
      </Stack>
    );
  }

  // Staff write as the care team.
  const sender =
    senderRole === 'patient'
      ? { name: patientName, shortName: getFirstName(patientName) }
      : clinician;
  return (
    <Stack gap="xs">
      <Row align="flex-end">
        {sender ? (
          <Avatar
            name={sender.name}
            photoUrl={sender.photoUrl}
            size={AVATAR_SIZE}
          />
        ) : (
          <Logo size={AVATAR_SIZE} />
        )}
        <Bubble variant="received" body={body} />
      </Row>
      <Text variant="caption" color="textSecondary" style={styles.byline}>
        {`${sender?.shortName ?? t('messages:careTeam')} · ${formatTime(createdAt)}`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  byline: { paddingLeft: AVATAR_SIZE + spacing.sm },
});
