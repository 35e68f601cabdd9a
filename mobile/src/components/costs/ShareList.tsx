import type { FormerMembersTotal, Share } from '@benchpot/domain/contract/shares';
import { byName } from '@benchpot/domain/rules/names';
import { RECORDED_METHODS } from '@benchpot/domain/rules/payments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { useIsCramped } from '../../theme/layout';
import { ReversePaymentSheet } from '../payments/ReversePaymentSheet';
import { FormerMembersRow } from '../team/FormerMembersRow';
import { Button } from '../ui/Button';
import { ChipGroup, type Option } from '../ui/Chip';
import { PagedList } from '../ui/PagedList';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MarkPaidButton, type MarkPaidMethod, type RecordedPayment } from './MarkPaidButton';
import { ShareRow } from './ShareRow';

const GROUPS = ['unpaid', 'paid', 'void'] as const;

interface MethodPickerProps {
  value: MarkPaidMethod;
  onChange: (method: MarkPaidMethod) => void;
  payeeId: string | null;
}

function MethodPicker({ payeeId, ...selection }: MethodPickerProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const label = t('costs.markPaid.method');
  const options: Option<MarkPaidMethod>[] = RECORDED_METHODS.map(value => ({
    value,
    label: t(`pay.methods.${value}`),
  }));
  if (payeeId) {
    const name = team.member(payeeId).shortName;
    options.push({ value: 'direct', label: t('costs.markPaid.direct', { name }) });
  }
  return (
    <Inline wrap justify="space-between">
      <Text variant="label">{label}</Text>
      <Stack shrink>
        <ChipGroup {...selection} label={label} options={options} />
      </Stack>
    </Inline>
  );
}

interface Props {
  shares: readonly Share[];
  formerMembers: FormerMembersTotal;
  header: ReactNode;
  /** The member who fronted the receipt. Shares can be paid straight to them. */
  payeeId?: string | null;
}

/** The members of a receipt or round, unpaid first. An admin can mark each paid, and undo that. */
export function ShareList({ shares, formerMembers, header, payeeId = null }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const hasAvatars = !useIsCramped() || !team.isAdmin;
  const [method, setMethod] = useState<MarkPaidMethod>('cash');
  const [paymentsByShareId, setPaymentsByShareId] = useState<Record<string, RecordedPayment>>({});
  const [paymentToReverse, setPaymentToReverse] = useState<RecordedPayment>();

  function renderControl(share: Share) {
    if (share.status === 'open') {
      const storePayment = (payment: RecordedPayment) =>
        setPaymentsByShareId(payments => ({ ...payments, [share.id]: payment }));
      return (
        <MarkPaidButton key={share.id} share={share} method={method} onRecorded={storePayment} />
      );
    }
    const payment = paymentsByShareId[share.id];
    if (share.status !== 'paid' || !payment) return null;
    return (
      <Button
        look="plain"
        compact
        label={t('costs.markPaid.undo')}
        spokenLabel={t('costs.markPaid.undoSpoken', {
          name: team.member(share.memberId).label,
        })}
        onPress={() => setPaymentToReverse(payment)}
      />
    );
  }

  function getGroup({ id, status }: Share) {
    if (status === 'void') return 'void';
    // A share that was just marked paid keeps its group, so that rows do not move between two taps.
    return status === 'paid' && !paymentsByShareId[id] ? 'paid' : 'unpaid';
  }

  const sortedShares = [...shares].sort((a, b) =>
    byName(team.member(a.memberId), team.member(b.memberId)),
  );
  const items = [
    ...GROUPS.flatMap(group => sortedShares.filter(share => getGroup(share) === group)),
    ...(formerMembers ? [{ id: 'formerMembers', total: formerMembers }] : []),
  ];
  return (
    <>
      <PagedList
        list={{ data: items, error: null, refetch: () => undefined }}
        header={
          <>
            {header}
            {team.isAdmin && shares.some(share => share.status === 'open') && (
              <MethodPicker value={method} onChange={setMethod} payeeId={payeeId} />
            )}
          </>
        }
        headingOf={item => ('total' in item ? '' : t(`costs.shares.${getGroup(item)}`))}
        renderRow={item =>
          'total' in item ? (
            <FormerMembersRow {...item.total} />
          ) : (
            <ShareRow
              share={item}
              control={team.isAdmin && renderControl(item)}
              hasAvatar={hasAvatars}
            />
          )
        }
        empty={null}
      />
      {paymentToReverse && (
        <ReversePaymentSheet
          payment={paymentToReverse}
          onClose={() => setPaymentToReverse(undefined)}
        />
      )}
    </>
  );
}
