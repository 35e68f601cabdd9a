import type {
  PayableCharge,
  PaymentSummary,
  PayOverview,
} from '@benchpot/domain/contract/payments';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Empty } from '../ui/Empty';
import { Loaded, type Read } from '../ui/Loaded';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { Screen, type ScreenProps } from '../ui/Screen';
import { Section } from '../ui/Section';
import { selectOpenCharges, toTransferParams, type TransferParams } from './chargeSelection';
import { CreditOffer } from './CreditOffer';
import { PayableChargeRow } from './PayableChargeRow';
import { PayFooter } from './PayFooter';
import { PaymentRow } from './PaymentRow';
import { PendingPaymentButtons } from './PendingPaymentButtons';
import { PendingPaymentRow } from './PendingPaymentRow';

type ListItem = PayableCharge | PaymentSummary;

const isPayment = (item: ListItem) => 'method' in item;

interface Props {
  screenProps: Pick<ScreenProps, 'title' | 'header' | 'actions'>;
  read: Read<PayOverview>;
  /** Shown above everything else. */
  intro?: ReactNode;
  /** The initial selection. Defaults to every open charge. */
  initialChargeIds?: string[];
  /** Offered when the team has no account at the provider. */
  connectAction?: Action | false;
  /** Offered when nothing is unpaid. */
  settledAction?: Action;
  isCreatingLink: boolean;
  onPayByLink: (chargeIds: string[]) => void;
  onPayByTransfer: (params: TransferParams) => void;
  onPayWithCredit: (chargeIds: string[]) => Promise<{ id: string }>;
  onCancelPayment: (paymentId: string) => Promise<unknown>;
  onOpenPayment: (paymentId: string) => void;
}

/** The Pay screen, shared by signed-in members and statement links. */
export function PayView(props: Props) {
  const { read, screenProps } = props;
  if (read.data) return <LoadedPayView {...props} overview={read.data} />;
  return (
    <Screen {...screenProps}>
      <Loaded read={read} skeleton={{ rows: 3 }}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

function LoadedPayView({ overview, ...props }: Props & { overview: PayOverview }) {
  const { t } = useTranslation();
  const [requestedIds, setRequestedIds] = useState(props.initialChargeIds);
  const selection = selectOpenCharges(overview, requestedIds);
  const { chargeIds } = selection;
  const { charges, recentPayments, linkAvailability } = overview;
  const openCharges = charges.filter(charge => charge.status === 'open');
  const processingCharges = charges.filter(charge => charge.status === 'processing');
  const items: ListItem[] = [...openCharges, ...processingCharges, ...recentPayments];
  const hasOpenCharges = openCharges.length > 0;

  async function payWithCredit() {
    const coversSelection = overview.creditCents >= selection.totalCents;
    const payment = await props.onPayWithCredit(chargeIds);
    if (coversSelection) props.onOpenPayment(payment.id);
  }

  function getHeading(item: ListItem) {
    if (isPayment(item)) return t('pay.recentPayments', { count: recentPayments.length });
    // The heading of the open charges has an action, so it is part of the list header.
    return item.status === 'processing' ? t('pay.processingCharges') : '';
  }

  const renderRow = (item: ListItem) =>
    isPayment(item) ? (
      <PaymentRow payment={item} onPress={() => props.onOpenPayment(item.id)} />
    ) : (
      <PayableChargeRow
        charge={item}
        overview={overview}
        isSelected={chargeIds.includes(item.id)}
        onChange={isSelected =>
          setRequestedIds(
            isSelected ? [...chargeIds, item.id] : chargeIds.filter(id => id !== item.id),
          )
        }
      />
    );

  const selectionAction =
    chargeIds.length === openCharges.length
      ? { label: t('pay.selectNone'), onPress: () => setRequestedIds([]) }
      : { label: t('pay.selectAll'), onPress: () => setRequestedIds(undefined) };

  const listHeader = (
    <>
      {props.intro}
      {overview.pendingPayments.map(payment => (
        <Panel key={payment.id} colour="tint" flush>
          <PendingPaymentRow payment={payment} onPress={() => props.onOpenPayment(payment.id)} />
          <View style={styles.pendingButtons}>
            <PendingPaymentButtons
              payment={payment}
              onCancel={() => props.onCancelPayment(payment.id)}
            />
          </View>
        </Panel>
      ))}
      {charges.length === 0 && (
        <Empty
          icon={Check}
          colour="green"
          title={t('pay.settledTitle')}
          message={t('pay.settledMessage')}
          action={props.settledAction}
        />
      )}
      {hasOpenCharges && overview.creditCents > 0 && (
        <CreditOffer
          overview={overview}
          selectedCents={selection.totalCents}
          onConfirm={payWithCredit}
        />
      )}
      {hasOpenCharges && linkAvailability !== 'available' && (
        <Callout
          icon={Landmark}
          message={t(`pay.linkUnavailable.${linkAvailability}`)}
          action={linkAvailability === 'noProviderAccount' && props.connectAction}
        />
      )}
      {hasOpenCharges && (
        <View style={styles.openChargesHeading}>
          <Section title={t('pay.openCharges')} action={selectionAction} />
        </View>
      )}
    </>
  );

  const footer = hasOpenCharges && (
    <PayFooter
      overview={overview}
      selection={selection}
      isCreatingLink={props.isCreatingLink}
      onPayByLink={() => props.onPayByLink(chargeIds)}
      onPayByTransfer={() => props.onPayByTransfer(toTransferParams(overview, chargeIds))}
    />
  );

  return (
    <Screen {...props.screenProps} scrolls={false} footer={footer}>
      <PagedList
        list={{ data: items, error: null, refetch: props.read.refetch }}
        header={listHeader}
        headingOf={getHeading}
        renderRow={renderRow}
        empty={null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pendingButtons: { paddingHorizontal: 12, paddingBottom: 14 },
  // Reduces the list's gap between groups to the gap under a heading.
  openChargesHeading: { marginBottom: -6 },
});
