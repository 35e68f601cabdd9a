import type { FormerMembersTotal, Share } from '@benchpot/domain/contract/shares';
import { byName } from '@benchpot/domain/rules/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { useIsCramped } from '../../theme/layout';
import { FormerMembersRow } from '../team/FormerMembersRow';
import { PagedList } from '../ui/PagedList';
import { ShareRow } from './ShareRow';

const GROUPS = ['unpaid', 'paid', 'void'] as const;

interface Props {
  shares: readonly Share[];
  formerMembers: FormerMembersTotal;
  header: ReactNode;
  /** Paid shares that stay in the unpaid group, so that rows do not move between two taps. */
  pinnedIds?: readonly string[];
  renderControl?: (share: Share) => ReactNode;
}

/** The members of a receipt or round, those who still have to pay first. */
export function ShareList({ shares, formerMembers, header, pinnedIds = [], renderControl }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const hasAvatars = !useIsCramped() || !renderControl;

  function getGroup({ id, status }: Share) {
    if (status === 'void') return 'void';
    return status === 'paid' && !pinnedIds.includes(id) ? 'paid' : 'unpaid';
  }

  const sortedShares = [...shares].sort((a, b) =>
    byName(team.member(a.memberId), team.member(b.memberId)),
  );
  const items = [
    ...GROUPS.flatMap(group => sortedShares.filter(share => getGroup(share) === group)),
    ...(formerMembers ? [{ id: 'formerMembers', total: formerMembers }] : []),
  ];
  return (
    <PagedList
      list={{ data: items, error: null, refetch: () => undefined }}
      header={header}
      headingOf={item => ('total' in item ? '' : t(`costs.shares.${getGroup(item)}`))}
      renderRow={item =>
        'total' in item ? (
          <FormerMembersRow {...item.total} />
        ) : (
          <ShareRow share={item} control={renderControl?.(item)} hasAvatar={hasAvatars} />
        )
      }
      empty={null}
    />
  );
}
