import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { selectIsLocked } from '../store/lockSlice';
import { createStyleHook } from '../theme/createStyleHook';
import { MAX_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { Headline } from './Headline';
import { IconTile } from './IconTile';
import { SlideIn } from './SlideIn';
import { MaxFontScaleContext } from './Text';
import { useIsShortScreen } from '../theme/useIsShortScreen';

/** A modal bottom sheet. Its children are mounted only while it is shown; `footer` stays below them. */
export function Sheet({
  isVisible,
  onClose,
  title,
  message,
  icon,
  tone,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  // A native modal is drawn above every view, including other screens and the lock screen.
  const isLocked = useSelector(selectIsLocked);
  const isFocused = useIsFocused();

  if (!isVisible || isLocked || !isFocused) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.sm }]}
      >
        {/* A Pressable here would take the focus that belongs to the sheet. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          offsetY={160}
          onAccessibilityEscape={() => onClose()}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            hitSlop={spacing.sm}
            onPress={() => onClose()}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Pressable>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            contentContainerStyle={[
              styles.content,
              footer && styles.contentAboveFooter,
            ]}
          >
            {icon && !isShortScreen && <IconTile icon={icon} tone={tone} />}
            {/* A sheet scrolls, even if a PinnedArea opens it. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              <Headline title={title} subtitle={message} />
              {children}
            </MaxFontScaleContext>
          </ScrollView>
          {footer ? (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          ) : null}
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
