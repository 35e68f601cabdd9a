import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gavel from 'lucide-react-native/icons/gavel';
import Menu from 'lucide-react-native/icons/menu';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Logo } from '../components/ui/Logo';
import { Press } from '../components/ui/Press';
import { Text } from '../components/ui/Text';
import { TopBar } from '../components/ui/TopBar';
import { outline, palette, sizes } from '../theme';
import { useIsWide } from '../theme/layout';
import { getParentTab } from './routes';

const TABS = [
  { name: 'Kitty', icon: PiggyBank },
  { name: 'Fines', icon: Gavel },
  { name: 'Costs', icon: ReceiptText },
  { name: 'Calendar', icon: CalendarDays },
  { name: 'More', icon: Menu },
] as const;

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const colour = selected ? 'blue' : 'muted';
        return (
          <Press
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, selected && styles.selectedTab]}
          >
            <Icon icon={icon} size={22} colour={colour} />
            <Text
              variant="label"
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.tabLabel}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

export interface SidebarProps {
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** A link opens its screen on top of Kitty, so there the screen determines the tab. */
function getSelectedTab({ routes: [tabsRoute, screenRoute] }: NavigationState) {
  const focusedTab = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Kitty';
  return focusedTab === 'Kitty' && screenRoute ? getParentTab(screenRoute.name) : focusedTab;
}

/** In a wide window, renders the tabs as a sidebar beside every screen of the team. */
export function WithSidebar({ state, navigation, children }: SidebarProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const selectedTab = getSelectedTab(state);
  return (
    <View style={styles.window}>
      {isWide && (
        <View role="navigation" style={styles.sidebar}>
          <TopBar>
            <Logo size={34} />
            <Text variant="title">{t('common.appName')}</Text>
          </TopBar>
          <View role="tablist" style={styles.entries}>
            {TABS.map(({ name, icon }) => {
              const selected = name === selectedTab;
              const colour = selected ? 'paper' : 'ink';
              return (
                <Press
                  key={name}
                  role="tab"
                  aria-selected={selected}
                  raised={selected}
                  onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
                  style={[styles.entry, selected && styles.selectedEntry]}
                >
                  <Icon icon={icon} colour={colour} />
                  <Text variant="strong" colour={colour}>
                    {t(`common.tabs.${name}`)}
                  </Text>
                </Press>
              );
            })}
          </View>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.outline,
    borderTopColor: palette.ink,
    backgroundColor: palette.paper,
  },
  tab: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingBottom: 4,
    borderTopWidth: 4,
    borderTopColor: 'transparent',
  },
  selectedTab: { borderTopColor: palette.blue, backgroundColor: palette.tint },
  tabLabel: { fontSize: 10.5, letterSpacing: 0.3 },
  window: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, minWidth: 0 },
  sidebar: { width: sizes.sidebar, borderRightWidth: sizes.outline, borderRightColor: palette.ink },
  entries: { padding: 14, gap: 6 },
  entry: {
    ...outline,
    borderColor: 'transparent',
    minHeight: sizes.control,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  selectedEntry: { borderColor: palette.ink, backgroundColor: palette.blue },
});
