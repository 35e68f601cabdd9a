import { InboxButton } from '../notices/InboxButton';
import { Screen, type ScreenProps } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { TeamSwitcher } from './TeamSwitcher';

/** One of the five tabs, with the team switcher and the inbox button in its header. */
export function TabScreen(props: Omit<ScreenProps, 'header' | 'actions'>) {
  return (
    <Screen
      {...props}
      aboveTabs
      header={
        <TopBar actions={<InboxButton />}>
          <TeamSwitcher />
        </TopBar>
      }
    />
  );
}
