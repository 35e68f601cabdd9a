import type { GoalSummary } from '@benchpot/domain/contract/goals';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { useGoals } from '../../api/startScreens';
import { GoalCard } from '../../components/goals/GoalCard';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function GoalGroup({ title, goals }: { title: string; goals: GoalSummary[] }) {
  if (goals.length === 0) return null;
  return (
    <Section title={title}>
      {goals.map(goal => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </Section>
  );
}

export default function GoalsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const read = useGoals();
  return (
    <Screen
      title={t('goals.title')}
      floating={
        isAdmin && (
          <Button
            icon={Plus}
            label={t('goals.new')}
            onPress={() => navigator.navigate('NewGoal')}
          />
        )
      }
    >
      <Loaded read={read} skeleton={{ cards: [76, 76], rows: 0 }}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon={Target}
              colour="lime"
              title={t('goals.emptyTitle')}
              message={t(isAdmin ? 'goals.emptyMessage' : 'goals.emptyMessageMember')}
            />
          ) : (
            <>
              <GoalGroup
                title={t('goals.running')}
                goals={items.filter(goal => goal.status === 'active')}
              />
              <GoalGroup
                title={t('goals.past')}
                goals={items.filter(goal => goal.status !== 'active').reverse()}
              />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
