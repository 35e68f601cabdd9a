import type { FineStatistics } from '@benchpot/domain/contract/fines';
import { STATISTICS_PERIODS, type StatisticsPeriod } from '@benchpot/domain/rules/fines';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFineStatistics } from '../../../api/fines';
import { FilterChips } from '../../ui/FilterChips';
import { Empty } from '../../ui/Empty';
import { Loaded } from '../../ui/Loaded';
import { Section } from '../../ui/Section';
import type { FineFilter } from '../list/fineFilter';
import { MemberTotals } from './MemberTotals';
import { MonthChart } from './MonthChart';
import { Podium } from './Podium';
import { RuleUsage } from './RuleUsage';
import { TeamTotals } from './TeamTotals';
import { useShareRanking } from './useShareRanking';

interface Props {
  onShowFines: (filter: FineFilter) => void;
}

function PeriodStatistics({
  statistics,
  period,
  onShowFines,
}: Props & { statistics: FineStatistics; period: StatisticsPeriod }) {
  const { t } = useTranslation();
  const shareRanking = useShareRanking(statistics, period);
  const { range, totals, ranking, formerMembers, rules, months } = statistics;
  if (totals.fineCount === 0) {
    return (
      <Empty
        icon={Trophy}
        title={t('fines.statistics.emptyTitle')}
        message={t('fines.statistics.emptyMessage')}
      />
    );
  }
  return (
    <>
      {ranking.length > 0 && <Podium ranking={ranking} />}
      <Section
        title={t('fines.statistics.memberTotals')}
        action={{ label: t('fines.statistics.share'), onPress: shareRanking }}
      >
        <MemberTotals
          ranking={ranking}
          formerMembers={formerMembers}
          onMemberPress={memberId => onShowFines({ memberId, from: range?.from })}
        />
      </Section>
      <TeamTotals totals={totals} />
      <Section title={t('fines.statistics.mostUsedRules')}>
        <RuleUsage rules={rules} />
      </Section>
      {period !== 'month' && (
        <Section title={t('fines.statistics.perMonth')}>
          <MonthChart key={period} months={months} />
        </Section>
      )}
    </>
  );
}

export function Statistics({ onShowFines }: Props) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<StatisticsPeriod>('season');
  const statisticsQuery = useFineStatistics(period);
  return (
    <>
      <FilterChips
        label={t('fines.statistics.period')}
        options={STATISTICS_PERIODS.map(value => ({
          value,
          label: t(`fines.statistics.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Loaded read={statisticsQuery} skeleton={{ cards: [196], rows: 5 }}>
        {statistics => (
          <PeriodStatistics statistics={statistics} period={period} onShowFines={onShowFines} />
        )}
      </Loaded>
    </>
  );
}
