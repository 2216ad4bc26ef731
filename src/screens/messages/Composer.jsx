import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { ErrorBanner } from '../../components/ErrorBanner';
import { GradientLayer } from '../../components/GradientLayer';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createStyleHook } from '../../theme/createStyleHook';
import { MAX_FONT_SCALE, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_BODY_LENGTH = 4000;
const CONTROL_SIZE = 48;

export function Composer({ text, onChangeText, onSend }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const body = text.trim();
  // maxLength would silently cut pasted text.
  const isTooLong = body.length > MAX_BODY_LENGTH;
  const canSend = body !== '' && !isTooLong && !isOffline;

  return (
    <>
      <ErrorBanner
        message={
          isTooLong &&
          t('fieldErrors.maxLengthCount', {
            limit: MAX_BODY_LENGTH,
            length: body.length,
          })
        }
      />
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('messages:composer.label')}
          placeholder={t('messages:composer.label')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Touchable
          aria-label={t('messages:composer.send')}
          disabled={!canSend}
          onPress={() => onSend(body)}
          style={styles.sendButton}
        >
          {canSend && <GradientLayer />}
          <Icon
            name="arrow-up"
            size={24}
            color={canSend ? 'onGradient' : 'textSecondary'}
          />
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    ...typography.input,
    flex: 1,
    minHeight: CONTROL_SIZE,
    // Three lines at MAX_FONT_SCALE, or six at the default size.
    maxHeight: 158,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: CONTROL_SIZE / 2,
    color: colors.text,
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
