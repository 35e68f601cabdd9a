import type { Contributor, Goal } from '@benchpot/domain/contract/goals';
import { byName } from '@benchpot/domain/rules/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useMemberLabel } from '../../i18n/useMemberLabel';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { FormerMembersRow } from '../team/FormerMembersRow';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Pill } from '../ui/Pill';

export const getOwedCents = ({ amountCents, paidCents }: Contributor) => amountCents - paidCents;

const STATUS_COLOURS = { paid: 'green', open: 'paper', overdue: 'red' } as const;

function getStatus(contributor: Contributor) {
  if (getOwedCents(contributor) === 0) return 'paid';
  return contributor.isOverdue ? 'overdue' : 'open';
}

function ContributorRow({ contributor }: { contributor: Contributor }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const formatMemberLabel = useMemberLabel();
  const member = team.member(contributor.memberId);
  const owedCents = getOwedCents(contributor);
  const status = getStatus(contributor);
  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={formatMemberLabel(member)}
      detail={
        owedCents > 0
          ? t('charge.partPaid', {
              paid: formatMoney(contributor.paidCents),
              amount: formatMoney(contributor.amountCents),
            })
          : null
      }
      badge={<Pill label={t(`charge.states.${status}`)} colour={STATUS_COLOURS[status]} />}
      amount={formatMoney(owedCents > 0 ? owedCents : contributor.paidCents)}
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
      headingOf={item =>
        'total' in item
          ? ''
          : t(getOwedCents(item) > 0 ? 'costs.shares.unpaid' : 'goals.detail.upToDate')
      }
      renderRow={item =>
        'total' in item ? (
          <FormerMembersRow {...item.total} />
        ) : (
          <ContributorRow contributor={item} />
        )
      }
      empty={null}
    />
  );
}
