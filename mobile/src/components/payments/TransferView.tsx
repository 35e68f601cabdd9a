import type { PayOverview } from '@benchpot/domain/contract/payments';
import { createEpcPayload } from '@benchpot/domain/rules/epcQr';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useIsCramped, useIsWide } from '../../theme/layout';
import { Button, type Action } from '../ui/Button';
import { Callout, Hint } from '../ui/Callout';
import { Empty } from '../ui/Empty';
import { Loaded, type Read } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { QrCode } from '../ui/QrCode';
import { Screen, type ScreenProps } from '../ui/Screen';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { selectTransferCharges, type TransferParams } from './chargeSelection';
import { TransferDetails } from './TransferDetails';

const MAX_AMOUNT_LENGTH_BESIDE_QR = 7;

interface QrPanelProps {
  overview: PayOverview;
  amountCents: number;
}

function TransferQrPanel({ overview, amountCents }: QrPanelProps) {
  const { t } = useTranslation();
  const { accountHolder, iban, currency, reference } = overview;
  const formatMoney = useMoney(currency);
  const amount = formatMoney(amountCents);
  const isAmountTooLong = !useIsWide() && amount.length > MAX_AMOUNT_LENGTH_BESIDE_QR;
  const isStacked = useIsCramped() || isAmountTooLong;
  const Layout = isStacked ? Stack : Inline;
  const align = isStacked ? 'center' : undefined;
  const qrPayload =
    accountHolder && iban
      ? createEpcPayload({ accountHolder, iban, amountCents, currency, reference })
      : null;
  return (
    <Panel raised colour="yellow">
      <Layout gap={14}>
        {qrPayload !== null && (
          <QrCode value={qrPayload} size={140} label={t('pay.transfer.qrLabel', { amount })} />
        )}
        <Stack gap={0} grow={!isStacked}>
          <Text variant="label" colour="ink" align={align}>
            {t('pay.transfer.label')}
          </Text>
          <Text variant="total" align={align}>
            {amount}
          </Text>
          {iban !== null && (
            <Text variant="detail" colour="ink" align={align}>
              {t(qrPayload ? 'pay.transfer.scanOrCopy' : 'pay.transfer.copyOnly')}
            </Text>
          )}
        </Stack>
      </Layout>
    </Panel>
  );
}

interface Props extends Pick<ScreenProps, 'header'> {
  read: Read<PayOverview>;
  params: TransferParams;
  /** Offered when the team has no IBAN. */
  addDetailsAction?: Action | false;
  isClaiming: boolean;
  onClaim: (chargeIds: string[]) => void;
  onBack: () => void;
}

/** The Bank transfer screen, shared by signed-in members and statement links. */
export function TransferView({
  header,
  read,
  params,
  addDetailsAction,
  isClaiming,
  onClaim,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { chargeIds, totalCents } = read.data
    ? selectTransferCharges(read.data, params)
    : { chargeIds: [], totalCents: 0 };
  const footer = chargeIds.length > 0 && (
    <Button label={t('pay.transfer.submit')} busy={isClaiming} onPress={() => onClaim(chargeIds)} />
  );

  function renderContent(overview: PayOverview) {
    if (chargeIds.length === 0) {
      return (
        <Empty
          icon={Check}
          colour="green"
          title={t('pay.transfer.nothingOpenTitle')}
          message={t('pay.transfer.nothingOpenMessage')}
          action={{ label: t('common.done'), onPress: onBack }}
        />
      );
    }
    const qrPanel = <TransferQrPanel overview={overview} amountCents={totalCents} />;
    // On a small screen, a QR code above the details would push the reference out of view.
    const isQrPanelLast = isCramped && overview.iban !== null;
    return (
      <>
        {!isQrPanelLast && qrPanel}
        {overview.iban === null && (
          <Callout
            title={t('pay.transfer.noDetailsTitle')}
            message={t('pay.transfer.noDetailsMessage')}
            action={addDetailsAction}
          />
        )}
        <TransferDetails target={overview} amountCents={totalCents} currency={overview.currency} />
        <Hint>{t('pay.transfer.hint')}</Hint>
        {isQrPanelLast && qrPanel}
      </>
    );
  }

  return (
    <Screen title={t('pay.transfer.title')} header={header} footer={footer}>
      <Loaded read={read} skeleton={{ cards: [200], rows: 4 }}>
        {renderContent}
      </Loaded>
    </Screen>
  );
}
