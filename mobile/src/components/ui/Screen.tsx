import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../../api/freshness';
import { useIsOffline } from '../../stores/connection';
import { palette, sizes } from '../../theme';
import { useIsWide } from '../../theme/layout';
import { OfflineBanner } from './OfflineBanner';
import { TitleBar } from './TopBar';

export interface ScreenProps {
  title: string;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** In place of the title bar. */
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** A button that floats over the bottom right corner. */
  floating?: ReactNode;
  /** Off when the content is a `PagedList`, which scrolls by itself. */
  scrolls?: boolean;
  /** Uses a wide window's whole width. Forms and lists stay narrow. */
  wide?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

/** The centred column that a screen's content stands in. */
export function useColumnStyle(wide = false) {
  return [styles.column, wide && styles.wideColumn, useIsWide() && styles.roomy];
}

export function Screen({
  title,
  actions,
  header,
  footer,
  floating,
  scrolls = true,
  wide,
  aboveTabs,
  children,
}: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const column = useColumnStyle(wide);
  const refresh = useRefresh();
  const isOffline = useIsOffline();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  // In a wide window, the footer follows short content instead of staying at the bottom edge.
  const isFooterInline = useIsWide() && scrolls && !!footer;
  const clear = {
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, clear]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header ?? <TitleBar title={title} actions={actions} />}
        {isOffline && <OfflineBanner />}
        <View role="main" style={styles.screen}>
          {scrolls ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={isFooterInline && styles.contentHeight}
              refreshControl={<RefreshControl {...refresh} />}
              contentContainerStyle={[column, styles.content, !!floating && styles.underFloating]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!!floating && <View style={styles.floating}>{floating}</View>}
          {!!footer && (
            <View style={[styles.footer, isFooterInline && styles.inlineFooter]}>
              <View style={[column, styles.footerContent]}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.paper },
  column: {
    width: '100%',
    maxWidth: sizes.narrowColumn,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
  },
  wideColumn: { maxWidth: sizes.wideColumn },
  roomy: { paddingHorizontal: 24 },
  content: { paddingTop: sizes.gutter, paddingBottom: 24, gap: 16 },
  underFloating: { paddingBottom: 92 },
  floating: { position: 'absolute', right: 20, bottom: 20 },
  contentHeight: { flexGrow: 0 },
  footer: { borderTopWidth: sizes.outline, borderTopColor: palette.ink },
  inlineFooter: { borderTopWidth: 1, borderTopColor: palette.line },
  footerContent: { paddingTop: 14, paddingBottom: 18, gap: 12 },
});
