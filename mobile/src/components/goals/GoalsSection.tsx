import { selectVisibleGoals } from '@benchpot/domain/rules/goals';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { useGoals } from '../../api/startScreens';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { LinkButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { GoalCard } from './GoalCard';

/** The savings goals, for the Kitty tab. Renders nothing for a member of a team with none. */
export function GoalsSection() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const { data, error, refetch } = useGoals();
  const openNewGoal = () => navigator.navigate('NewGoal');
  const openGoals = () => navigator.navigate('Goals');

  if (!data && error) {
    const retry = { label: t('goals.reload'), onPress: () => void refetch() };
    return <Callout message={t('goals.loadFailed')} action={retry} />;
  }
  if (!data) return <Skeleton cards={[90]} rows={0} />;
  if (data.items.length === 0 && !isAdmin) return null;

  const visibleGoals = selectVisibleGoals(data.items);
  const hasHiddenGoals = data.items.length > visibleGoals.length;
  const seeAllLabel = t('goals.seeAll', { count: data.items.length });
  return (
    <Section
      title={t('goals.title')}
      action={isAdmin && { label: t('goals.add'), onPress: openNewGoal }}
    >
      {visibleGoals.map(goal => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {data.items.length === 0 && (
        <RowGroup>
          <MenuRow
            icon={Target}
            colour="lime"
            title={t('goals.emptyTitle')}
            detail={t('goals.emptyDetail')}
            onPress={openNewGoal}
          />
        </RowGroup>
      )}
      {hasHiddenGoals && visibleGoals.length === 0 && (
        <RowGroup>
          <MenuRow
            icon={Target}
            title={t('goals.noneRunning')}
            detail={seeAllLabel}
            onPress={openGoals}
          />
        </RowGroup>
      )}
      {hasHiddenGoals && visibleGoals.length > 0 && (
        <LinkButton label={seeAllLabel} onPress={openGoals} />
      )}
    </Section>
  );
}
