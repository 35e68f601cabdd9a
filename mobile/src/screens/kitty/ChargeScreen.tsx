import type { Charge } from '@benchpot/domain/contract/charges';
import type { ChargeDetail } from '@benchpot/domain/contract/ledger';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useChargeDetail } from '../../api/ledger';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { ChargeActions } from '../../components/charges/ChargeActions';
import { ChargeLinks } from '../../components/charges/ChargeLinks';
import { ChargeSummary } from '../../components/charges/ChargeSummary';
import { ContestActions } from '../../components/fines/ContestActions';
import { LedgerPaymentRow } from '../../components/ledger/LedgerRow';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Inline } from '../../components/ui/Stack';
import { useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function ChargeFooter({ charge }: { charge: Charge }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const { id: chargeId, memberId } = charge;
  return (
    <Inline align="stretch">
      {memberId === team.myMemberId && (
        <Button
          grow
          look="pay"
          label={t('pay.payAmount', { amount: formatMoney(unpaidCents(charge)) })}
          onPress={() => navigator.navigate('Pay', { chargeId })}
        />
      )}
      {team.isAdmin && (
        <Button
          grow
          label={t('charge.markPaid')}
          onPress={() => navigator.navigate('RecordPayment', { memberId, chargeId })}
        />
      )}
    </Inline>
  );
}

function ChargeContent({ charge, source, pendingPayment, history }: ChargeDetail) {
  const { t } = useTranslation();
  const team = useTeam();
  return (
    <>
      <ChargeSummary charge={charge} />
      <ContestActions
        charge={charge}
        wasUpheld={history.some(({ action }) => action === 'fine_upheld')}
      />
      <ChargeLinks charge={charge} source={source} />
      {pendingPayment && (
        <Section title={t('charge.pendingPayment')}>
          <RowGroup>
            <LedgerPaymentRow payment={pendingPayment} />
          </RowGroup>
        </Section>
      )}
      <Section title={t('charge.history')}>
        <RowGroup>
          {history.map(activity => (
            <ActivityRow key={activity.id} activity={activity} currentChargeId={charge.id} />
          ))}
        </RowGroup>
      </Section>
      {team.isAdmin && <ChargeActions charge={charge} />}
    </>
  );
}

export default function ChargeScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const read = useChargeDetail(useParams<'Charge'>().chargeId);
  const charge = read.data?.charge;
  const isPayable = charge?.status === 'open' && mayActFor(team.standing, charge.memberId);
  return (
    <Screen
      title={t(charge ? `charge.kinds.${charge.kind}` : 'charge.title')}
      footer={isPayable && <ChargeFooter charge={charge} />}
    >
      <Loaded read={read} skeleton={{ cards: [140, 58], rows: 2 }}>
        {detail => <ChargeContent {...detail} />}
      </Loaded>
    </Screen>
  );
}
