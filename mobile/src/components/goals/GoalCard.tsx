import type { GoalSummary } from '@benchpot/domain/contract/goals';
import { getProgressPercent } from '@benchpot/domain/rules/goals';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Meter } from '../ui/Meter';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function GoalCard({ goal }: { goal: GoalSummary }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { today } = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const isDueThisYear = goal.deadline.slice(0, 4) === today.slice(0, 4);
  const isReached = goal.savedCents >= goal.targetCents;
  return (
    <Panel onPress={() => navigator.navigate('Goal', { goalId: goal.id })}>
      <Inline wrap justify="space-between" gap={6}>
        <Inline shrink gap={8}>
          <Stack shrink>
            <Text variant="strong" struck={goal.status === 'cancelled'}>
              {goal.name}
            </Text>
          </Stack>
          {isReached && <Pill label={t('goals.reached')} colour="green" />}
          {!isReached && goal.status !== 'active' && (
            <Pill label={t(`goals.statuses.${goal.status}`)} />
          )}
        </Inline>
        <Inline shrink wrap gap={4}>
          <Text variant="small">{formatMoney(goal.savedCents, 'brief')}</Text>
          <Text variant="detail">
            {t('goals.ofTargetBy', {
              target: formatMoney(goal.targetCents, 'brief'),
              deadline: dates.day(goal.deadline, isDueThisYear ? 'short' : 'withYear'),
            })}
          </Text>
        </Inline>
      </Inline>
      <Meter
        label={t('goals.percentSaved', { percent: getProgressPercent(goal) })}
        total={goal.targetCents}
        parts={[{ value: goal.savedCents, colour: 'lime' }]}
      />
    </Panel>
  );
}
