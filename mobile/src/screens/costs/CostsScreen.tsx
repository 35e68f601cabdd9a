import type { ReceiptSummary } from '@benchpot/domain/contract/receipts';
import { may } from '@benchpot/domain/rules/permissions';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useReceipts } from '../../api/receipts';
import { useReceiptDescription } from '../../components/receipts/useReceiptDescription';
import { OpenRoundsSection } from '../../components/rounds/OpenRoundsSection';
import { TabScreen } from '../../components/team/TabScreen';
import { Empty } from '../../components/ui/Empty';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function ReceiptRow({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const description = useReceiptDescription(receipt);
  return (
    <ListRow
      leading={<IconTile icon={ReceiptText} colour={receipt.isVoid ? 'paper' : 'purple'} />}
      title={receipt.title}
      detail={description}
      badge={receipt.isVoid && <Pill label={t('costs.receipts.void')} />}
      amount={formatMoney(receipt.totalCents)}
      struck={receipt.isVoid}
      onPress={() => navigator.navigate('Receipt', { receiptId: receipt.id })}
    />
  );
}

export default function CostsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const canAdd = may(useTeam().standing, 'addReceipts');
  const receipts = useReceipts();
  const openNewReceipt = () => navigator.navigate('NewReceipt');
  return (
    <TabScreen title={t('common.tabs.Costs')} scrolls={false}>
      <PagedList
        list={receipts}
        header={
          <>
            <OpenRoundsSection />
            <Section
              title={t('costs.receipts.title')}
              action={canAdd && { label: t('costs.receipts.new'), onPress: openNewReceipt }}
            />
          </>
        }
        renderRow={receipt => <ReceiptRow receipt={receipt} />}
        empty={
          <Empty
            icon={ReceiptText}
            colour="purple"
            title={t('costs.receipts.emptyTitle')}
            message={t(
              canAdd ? 'costs.receipts.emptyMessage' : 'costs.receipts.emptyMessageMember',
            )}
            action={canAdd && { label: t('costs.receipts.emptyAction'), onPress: openNewReceipt }}
          />
        }
      />
    </TabScreen>
  );
}
