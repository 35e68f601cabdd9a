import type { Contributor, Goal } from '@benchpot/domain/contract/goals';
import { byName } from '@benchpot/domain/rules/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { FormerMembersRow } from '../costs/FormerMembersRow';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Pill } from '../ui/Pill';

export const getOwedCents = ({ amountCents, paidCents }: Contributor) => amountCents - paidCents;

function ContributorRow({ contributor }: { contributor: Contributor }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const member = team.member(contributor.memberId);
  const owedCents = getOwedCents(contributor);
  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={member.id === team.me.id ? t('common.you', { name: member.label }) : member.label}
      detail={
        owedCents > 0
          ? t('goals.detail.stillToPay', { amount: formatMoney(owedCents) })
          : t('goals.detail.upToDate')
      }
      badge={contributor.isOverdue && <Pill label={t('charge.states.overdue')} colour="red" />}
      amount={formatMoney(contributor.paidCents)}
      onPress={() => navigator.navigate('Ledger', { memberId: member.id })}
    />
  );
}

/** What each member has paid towards `goal`, those who owe the most first. */
export function ContributorList({ goal, header }: { goal: Goal; header: ReactNode }) {
  const { t } = useTranslation();
  const team = useTeam();
  const items = [
    ...goal.contributors
      .map(contributor => ({ ...contributor, id: contributor.memberId }))
      .sort(
        (a, b) => getOwedCents(b) - getOwedCents(a) || byName(team.member(a.id), team.member(b.id)),
      ),
    ...(goal.formerMembers ? [{ id: 'formerMembers', total: goal.formerMembers }] : []),
  ];
  return (
    <PagedList
      list={{ data: items, error: null, refetch: () => undefined }}
      header={header}
      headingOf={() => t('goals.detail.contributions')}
      renderRow={item =>
        'total' in item ? (
          <FormerMembersRow total={item.total} />
        ) : (
          <ContributorRow contributor={item} />
        )
      }
      empty={null}
    />
  );
}
