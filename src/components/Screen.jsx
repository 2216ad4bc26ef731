import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyleHook } from '../theme/createStyleHook';
import { spacing } from '../theme/tokens';
import { ConnectionNotice } from './ConnectionNotice';
import { ScreenHeader, TabHeader } from './ScreenHeader';
import { PinnedArea } from './PinnedArea';

/**
 * The frame of every screen: safe areas, keyboard avoidance, header and offline notice.
 *
 * - `isTab`: a large title, above the tab bar. `header` replaces the header altogether.
 * - `toolbar` stays under the header, and `footer` above the keyboard.
 * - `query` dates the offline notice and is refetched by a pull, unless `onRefresh` is given.
 * - `isScrollable={false}` gives an unpadded area to a child that scrolls itself.
 */
export function Screen({
  title,
  isTab,
  header,
  headerAction,
  toolbar,
  footer,
  isFooterPlain,
  background,
  query,
  onRefresh = query?.refetch,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const Header = isTab ? TabHeader : ScreenHeader;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {background}
      <PinnedArea>
        {header ?? <Header title={title} action={headerAction} />}
        <ConnectionNotice query={query} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </PinnedArea>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : bottomInset + spacing.xxl },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            !isFooterPlain && styles.footerBar,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  footerBar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
