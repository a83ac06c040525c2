import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing, useTheme } from '../theme';
import {
  type BannerQuery,
  ConnectionBanner,
  useIsBannerVisible,
} from './ConnectionBanner';
import {
  KeyboardScrollView,
  type KeyboardScrollViewProps,
} from './KeyboardScrollView';

interface ScreenProps {
  /** Pads itself for the status bar, as ScreenHeader does. */
  header?: ReactNode;
  /** Set when the status bar lies on the blue header colour. */
  hasColoredHeader?: boolean;
  /** The query whose age the offline banner shows. */
  query?: BannerQuery;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The usual layout of a screen: header, connection banner, content and footer. */
export function Screen({
  header,
  hasColoredHeader,
  query,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBannerVisible = useIsBannerVisible(query);
  return (
    <ScreenFrame hasColoredHeader={hasColoredHeader}>
      <View style={hasColoredHeader && isBannerVisible && styles.aboveBanner}>
        {header ?? <View style={{ height: insets.top }} />}
      </View>
      <ConnectionBanner query={query} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </View>
      ) : null}
    </ScreenFrame>
  );
}

/** The background, status bar style and keyboard avoidance, for a screen that has its own layout. */
export function ScreenFrame({
  hasColoredHeader,
  children,
}: Pick<ScreenProps, 'hasColoredHeader' | 'children'>) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the padding for it may go under the keyboard.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            hasColoredHeader || scheme === 'dark'
              ? 'light-content'
              : 'dark-content'
          }
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that keeps the end of scrolling content clear of the tab bar or the home bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? insets.bottom) + spacing.lg;
}

/** The scrolling content of a Screen. Forms have wider gutters than lists. */
export function ScrollContent({
  isForm,
  contentContainerStyle,
  ...props
}: KeyboardScrollViewProps & { isForm?: boolean }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardScrollView
      contentContainerStyle={[
        isForm ? styles.form : styles.list,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  // Continues the banner behind the rounded corners of the header.
  aboveBanner: { backgroundColor: tones.warning.fill },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  list: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  form: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
}));
