import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGreeting } from '../../hooks/useGreeting';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';
import { sizes, spacing } from '../../theme/tokens';
import { getFirstName } from '../../utils/names';
import { NotificationBell } from '../notifications/NotificationBell';

/** `name` is absent while Home loads and before the patient has given it. */
export function HomeHeader({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = useGreeting();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Row gap="xs" style={styles.header}>
      <Touchable
        aria-label={t('tabs.Settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatarButton}
      >
        {name ? (
          <Avatar name={name} size={sizes.touchTarget} />
        ) : (
          <IconTile icon="account-outline" />
        )}
      </Touchable>
      <Stack fill>
        {name ? (
          <Text variant="caption" color="textSecondary">
            {greeting}
          </Text>
        ) : null}
        <Text role="heading" variant="heading" numberOfLines={1}>
          {name ? getFirstName(name) : greeting}
        </Text>
      </Stack>
      <IconButton
        icon="message-text-outline"
        label={t('messages:title')}
        badgeCount={unreadMessageCount}
        onPress={() => navigation.navigate('Messages')}
      />
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  avatarButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: spacing.sm,
  },
});
