import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, sizes, spacing } from '../../theme/tokens';
import { CRISIS_URLS } from '../../utils/crisisLines';

export function ReplyTimeNotice() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row style={styles.notice}>
      <Icon name="clock-outline" color="warning" />
      <Stack fill>
        <Text variant="caption" color="warning">
          {t('messages:replyTime')}
        </Text>
        <Row wrap>
          <Text variant="caption" color="warning">
            {t('messages:crisisQuestion')}
          </Text>
          <CrisisLink label={t('crisis.callLabel')} url={CRISIS_URLS.call} />
          <CrisisLink label={t('crisis.textLabel')} url={CRISIS_URLS.text} />
        </Row>
      </Stack>
    </Row>
  );
}

function CrisisLink({ label, url }) {
  const openUrl = useOpenUrl();
  const styles = useStyles();

  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text variant="captionBold" style={styles.linkText} color="warning">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.warningContainer,
  },
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  linkText: { textDecorationLine: 'underline' },
}));
