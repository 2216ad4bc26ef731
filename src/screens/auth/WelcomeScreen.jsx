import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { CrisisBanner } from '../../components/CrisisBanner';
import { InlineIcon } from '../../components/InlineIcon';
import { Logo } from '../../components/Logo';
import { MeshBackground } from '../../components/MeshBackground';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { UnsentAnswerBanner } from '../checkIn/UnsentAnswerBanner';
import { WelcomeIllustration } from './WelcomeIllustration';

// A short screen has smaller type so that the crisis lines fit without scrolling.
const MIN_HEIGHT_FOR_DISPLAY_TITLE = 700;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  const header = (
    <Row justify="space-between" style={styles.header}>
      <Row>
        <Logo size={34} />
        <Text variant="title">{t('appName')}</Text>
      </Row>
      <Pill tone="info" label={t('auth:welcome.beta')} />
    </Row>
  );
  const footer = (
    <>
      <Button
        label={t('auth:welcome.start')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        label={t('auth:signIn.submit')}
        variant="outline"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {t('auth:welcome.betaNotice')}
      </Text>
    </>
  );

  return (
    <Screen
      background={<MeshBackground />}
      header={header}
      footer={footer}
      isFooterPlain
    >
      <UnsentAnswerBanner />
      {!isLargeText && <WelcomeIllustration />}
      <Text
        role="heading"
        variant={height < MIN_HEIGHT_FOR_DISPLAY_TITLE ? 'title' : 'display'}
        align="center"
      >
        {t('auth:welcome.title')}
      </Text>
      {isLargeText && <CrisisBanner />}
      <Stack gap="sm" style={styles.benefits}>
        <Benefit
          icon="shield-check-outline"
          text={t('auth:welcome.inNetwork')}
        />
        <Benefit
          icon="calendar-check-outline"
          text={t('auth:welcome.evaluation')}
        />
        <Benefit icon="video-outline" text={t('auth:welcome.continuity')} />
      </Stack>
      {!isLargeText && <CrisisBanner />}
    </Screen>
  );
}

function Benefit({ icon, text }) {
  const isShortScreen = useIsShortScreen();
  const variant = isShortScreen ? 'caption' : 'body';

  return (
    <Row gap="md" align="flex-start">
      <InlineIcon
        name={icon}
        size={isShortScreen ? 18 : 22}
        color="primary"
        textVariant={variant}
      />
      <Text variant={variant}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg },
  benefits: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: 'auto',
    paddingBottom: spacing.xs,
  },
});
