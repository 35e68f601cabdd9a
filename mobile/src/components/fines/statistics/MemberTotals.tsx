import type { FineTotals, RankedMember } from '@benchpot/domain/contract/fines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../../i18n/formats';
import { useTeam } from '../../../stores/team';
import { sizes } from '../../../theme';
import { useIsCramped } from '../../../theme/layout';
import { Avatar } from '../../ui/Avatar';
import { ListRow, RowGroup, type ListRowProps } from '../../ui/ListRow';
import { Press } from '../../ui/Press';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const LAST_COLLAPSED_RANK = 5;

function TotalsRow({ totals, ...row }: ListRowProps & { totals: FineTotals }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const paid = formatMoney(totals.paidCents, 'brief');
  const unpaid = formatMoney(totals.unpaidCents, 'brief');
  return (
    <ListRow
      {...row}
      detail={
        totals.unpaidCents > 0
          ? t('fines.statistics.paidAndUnpaid', { paid, unpaid })
          : t('fines.statistics.allPaid')
      }
      badge={
        <Stack gap={0} align="flex-end">
          <Text variant="strong">{formatMoney(totals.totalCents)}</Text>
          <Text variant="detail">{t('fines.fineCount', { count: totals.fineCount })}</Text>
        </Stack>
      }
    />
  );
}

interface Props {
  ranking: RankedMember[];
  formerMembers: FineTotals;
  onMemberPress: (memberId: string) => void;
}

export function MemberTotals({ ranking, formerMembers, onMemberPress }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const isCramped = useIsCramped();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = ranking.filter(entry => isExpanded || entry.rank <= LAST_COLLAPSED_RANK);
  const hasHiddenEntries = visibleEntries.length < ranking.length;
  return (
    <RowGroup>
      {visibleEntries.map(entry => (
        <TotalsRow
          key={entry.memberId}
          totals={entry}
          title={team.member(entry.memberId).label}
          leading={
            <>
              <Text variant="strong" colour="muted" align="center" style={styles.rank}>
                {entry.rank}
              </Text>
              {!isCramped && <Avatar of={team.member(entry.memberId)} size={32} />}
            </>
          }
          onPress={() => onMemberPress(entry.memberId)}
        />
      ))}
      {!hasHiddenEntries && formerMembers.fineCount > 0 && (
        <TotalsRow totals={formerMembers} title={t('kitty.formerMembers')} />
      )}
      {hasHiddenEntries && (
        <Press onPress={() => setIsExpanded(true)} style={styles.expandButton}>
          <Text variant="small" colour="blue" align="center">
            {t('fines.showAll', { count: ranking.length })}
          </Text>
        </Press>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 18, marginRight: -2 },
  expandButton: { minHeight: sizes.touch, justifyContent: 'center' },
});
