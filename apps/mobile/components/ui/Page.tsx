import { type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction.ts';
import { colors, spacing } from '../../theme.ts';
import { ToastViewport } from './ToastViewport.tsx';

/** The space below the caret for the rest of a focused field and its error message. */
const FOCUSED_FIELD_MARGIN = 56;

export interface PageProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Gives the footer the card colour and a top border. */
  isFooterRaised?: boolean;
  /** With `false`, `children` fill the page without padding, as a `FlatList` needs. */
  isScrollable?: boolean;
  /** The height of a tab bar below the page, including the bottom inset. */
  tabBarHeight?: number;
  /** A new value returns the page to the top. */
  scrollKey?: string;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The layout of screens and sheets: safe areas, scrolling, keyboard avoidance and toasts. */
export function Page({
  header,
  footer,
  isFooterRaised,
  isScrollable = true,
  tabBarHeight = 0,
  scrollKey,
  onRefresh,
  isActive,
  children,
}: PageProps & { isActive: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const refresh = useAsyncAction(() => onRefresh?.());
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const keyboardOffset = { opened: bottomInset + tabBarHeight };
  const hasFooter = Boolean(footer);
  const footerHeightAboveKeyboard = hasFooter ? footerHeight - bottomInset : 0;

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={scrollKey}
          bottomOffset={footerHeightAboveKeyboard + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !hasFooter && { paddingBottom: bottomInset + spacing.lg },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refresh.isPending}
                onRefresh={refresh.runAction}
                tintColor={colors.mutedText}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeightAboveKeyboard}
          style={[styles.page, !hasFooter && { marginBottom: bottomInset }]}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {hasFooter && (
        <KeyboardStickyView offset={keyboardOffset}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isFooterRaised && styles.raisedFooter,
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {isActive && (
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[styles.toastLayer, { bottom: hasFooter ? footerHeight : bottomInset }]}
        >
          <ToastViewport />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.page,
  },
  raisedFooter: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  toastLayer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
