import { Screen, type ScreenProps } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { TeamSwitcher } from './TeamSwitcher';

/** One of the five tabs, under the team's name. */
export function TabScreen(props: Omit<ScreenProps, 'header' | 'actions'>) {
  return (
    <Screen
      {...props}
      aboveTabs
      header={
        <TopBar>
          <TeamSwitcher />
        </TopBar>
      }
    />
  );
}
