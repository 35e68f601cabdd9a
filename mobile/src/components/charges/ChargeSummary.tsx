import type { Charge } from '@benchpot/domain/contract/charges';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { HeroText } from '../ui/HeroText';
import { IconTile } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { chargeTitle, KIND_LOOKS } from './chargeLook';
import { ChargeStatePill } from './ChargeStatePill';

export function ChargeSummary({ charge }: { charge: Charge }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const { amountCents, paidCents, dueOn } = charge;
  const date = dates.day(charge.chargedOn, 'withYear');
  const progress = t('charge.partPaid', {
    paid: formatMoney(paidCents),
    amount: formatMoney(amountCents),
  });
  return (
    <Panel raised>
      <Inline>
        <IconTile {...KIND_LOOKS[charge.kind]} size={44} />
        <Stack gap={0} grow>
          <Text variant="title" role="heading" aria-level={2}>
            {chargeTitle(t, charge)}
          </Text>
          <Text variant="detail">
            {dueOn ? t('ledger.rows.due', { date, dueDate: dates.day(dueOn) }) : date}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap justify="space-between">
        <HeroText struck={charge.status === 'void'}>{formatMoney(amountCents)}</HeroText>
        <ChargeStatePill charge={charge} today={team.today} />
      </Inline>
      {paidCents > 0 && paidCents < amountCents && (
        <Stack gap={6}>
          <Meter
            label={progress}
            total={amountCents}
            parts={[{ value: paidCents, colour: 'green' }]}
          />
          <Text variant="small">{progress}</Text>
        </Stack>
      )}
      {charge.note !== null && <Text>{t('charge.quote', { text: charge.note })}</Text>}
      {charge.kind === 'owed_back' && <Text colour="muted">{t('charge.owedBackDescription')}</Text>}
    </Panel>
  );
}
