import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDestination } from '../../stores/destination';
import { fill, palette, sizes } from '../../theme';
import { useIsWide } from '../../theme/layout';
import { Callout } from '../ui/Callout';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const MIN_HEIGHT_FOR_LARGE_BANNER = 700;

function Banner({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.column, isCompact ? styles.compactBanner : styles.largeBanner]}>
      <Logo size={isCompact ? 64 : 104} />
      <Stack gap={2} shrink>
        <Text variant={isCompact ? 'total' : 'hero'} colour="paper" role="heading" aria-level={1}>
          {t('common.appName')}
        </Text>
        <Text colour="paper" style={!isCompact && styles.largeTagline}>
          {t('common.tagline')}
        </Text>
      </Stack>
    </View>
  );
}

function DestinationCallout() {
  const { t } = useTranslation();
  const path = useDestination(state => state.path);
  if (path?.startsWith('/join/'))
    return <Callout colour="yellow" message={t('auth.pendingInvite')} />;
  if (path?.startsWith('/confirm-email/'))
    return <Callout message={t('auth.pendingConfirmation')} />;
  if (path?.startsWith('/teams/')) return <Callout message={t('auth.pendingTeamLink')} />;
  return null;
}

interface Props {
  title: string;
  /** Uses the compact banner on every phone, to leave room for the form. */
  hasLongForm?: boolean;
  children: ReactNode;
}

/** The layout of Sign in and Sign up. The banner scrolls away when the keyboard opens. */
export function WelcomeScreen({ title, hasLongForm = false, children }: Props) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_BANNER;
  return (
    <Screen
      title={title}
      scrolls={false}
      header={<View style={[fill('blue'), { height: insets.top }]} />}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isWide && styles.split}
      >
        <View style={[styles.bannerPane, isWide && [styles.half, styles.wideBannerPane]]}>
          <Banner isCompact={!isWide && (isShort || hasLongForm)} />
        </View>
        <View style={isWide && styles.half}>
          <Stack gap={16} style={styles.column}>
            <DestinationCallout />
            {children}
          </Stack>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  split: { flexGrow: 1, flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', padding: 24 },
  bannerPane: {
    backgroundColor: palette.blue,
    borderColor: palette.ink,
    borderBottomWidth: sizes.outline,
  },
  wideBannerPane: { borderBottomWidth: 0, borderRightWidth: sizes.outline },
  largeBanner: { paddingTop: 64, paddingBottom: 32, gap: 12 },
  compactBanner: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  largeTagline: { fontSize: 18, lineHeight: 24 },
});
