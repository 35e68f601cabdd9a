import type { Charge } from '@benchpot/domain/contract/charges';
import type { BreakdownFigure } from '@benchpot/domain/contract/ledger';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents, type ChargeKind } from '@benchpot/domain/rules/charges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBreakdown } from '../../api/ledger';
import { chargeTitle, KIND_LOOKS } from '../../components/charges/chargeLook';
import { ChargeStatePill } from '../../components/charges/ChargeStatePill';
import { FIGURE_ICONS } from '../../components/kitty/TeamFigures';
import { FormerMembersRow } from '../../components/team/FormerMembersRow';
import { FilterChips } from '../../components/ui/FilterChips';
import { useMonthHeading } from '../../components/ledger/useMonthHeading';
import { Avatar } from '../../components/ui/Avatar';
import { Empty } from '../../components/ui/Empty';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { IconTile } from '../../components/ui/Icon';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function BreakdownRow({ charge, figure }: { charge: Charge; figure: BreakdownFigure }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const member = team.member(charge.memberId);
  const details = [member.shortName, dates.day(charge.chargedOn)];
  if (charge.paidCents > 0 && charge.status !== 'paid') {
    details.push(
      t('charge.partPaid', {
        paid: formatMoney(charge.paidCents),
        amount: formatMoney(charge.amountCents),
      }),
    );
  }
  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={chargeTitle(t, charge)}
      detail={details.join(' · ')}
      badge={figure === 'outstanding' && <ChargeStatePill charge={charge} today={team.today} />}
      amount={formatMoney(figure === 'collected' ? charge.paidCents : unpaidCents(charge))}
      onPress={() => navigator.navigate('Charge', { chargeId: charge.id })}
    />
  );
}

export default function BreakdownScreen() {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const formatMonth = useMonthHeading();
  const figure = useParams<'Breakdown'>().figure === 'collected' ? 'collected' : 'outstanding';
  const [kind, setKind] = useState<ChargeKind>();
  const breakdown = useBreakdown({ figure, kind });
  const { totals = [], formerMembersCents = 0 } = breakdown.firstPage ?? {};
  const kindOptions = totals.map(total => ({
    value: total.kind,
    label: t(`kitty.kinds.${total.kind}`),
  }));

  const header = totals.length > 0 && (
    <>
      <HeroPanel
        colour={FIGURE_ICONS[figure].colour}
        label={t(`kitty.figures.${figure}.title`)}
        value={formatMoney(sumOf(totals, total => total.amountCents))}
        detail={t(`kitty.figures.${figure}.description`)}
      />
      <RowGroup>
        {totals.map(total => (
          <ListRow
            key={total.kind}
            leading={<IconTile {...KIND_LOOKS[total.kind]} />}
            title={t(`kitty.kinds.${total.kind}`)}
            amount={formatMoney(total.amountCents)}
          />
        ))}
      </RowGroup>
      {(totals.length > 1 || kind) && (
        <FilterChips
          label={t('kitty.filterByKind')}
          options={[{ value: undefined, label: t('common.all') }, ...kindOptions]}
          value={kind}
          onChange={setKind}
        />
      )}
      {formerMembersCents > 0 && (
        <RowGroup>
          <FormerMembersRow amountCents={formerMembersCents} />
        </RowGroup>
      )}
    </>
  );
  return (
    <Screen title={t(`kitty.figures.${figure}.title`)} scrolls={false}>
      <PagedList
        list={breakdown}
        skeleton={{ cards: [128] }}
        header={header}
        headingOf={charge => formatMonth(charge.chargedOn)}
        renderRow={charge => <BreakdownRow charge={charge} figure={figure} />}
        empty={
          totals.length === 0 && (
            <Empty
              {...FIGURE_ICONS[figure]}
              title={t(`kitty.figures.${figure}.emptyTitle`)}
              message={t(`kitty.figures.${figure}.emptyMessage`)}
            />
          )
        }
      />
    </Screen>
  );
}
