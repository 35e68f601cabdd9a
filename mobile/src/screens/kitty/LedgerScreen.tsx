import type { LedgerBalance, LedgerFilter } from '@benchpot/domain/contract/ledger';
import { mayFine } from '@benchpot/domain/rules/permissions';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gavel from 'lucide-react-native/icons/gavel';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLedger } from '../../api/ledger';
import { LedgerHeader } from '../../components/ledger/LedgerHeader';
import { LedgerRow } from '../../components/ledger/LedgerRow';
import { useMonthHeading } from '../../components/ledger/useMonthHeading';
import { StatementLinkSheet } from '../../components/payments/StatementLinkSheet';
import { RemindButton } from '../../components/reminders/RemindButton';
import { Button, IconButton } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Inline } from '../../components/ui/Stack';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function LedgerFooter({ balance }: { balance: LedgerBalance }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  return (
    <Inline align="stretch">
      {balance.payableCents > 0 && <RemindButton memberIds={[balance.id]} />}
      {balance.payableCents > 0 && balance.id === team.myMemberId && (
        <Button
          grow
          look="pay"
          label={t('kitty.mine.pay')}
          onPress={() => navigator.navigate('Pay')}
        />
      )}
      {team.isAdmin && (
        <Button
          grow
          label={t('ledger.record.title')}
          onPress={() => navigator.navigate('RecordPayment', { memberId: balance.id })}
        />
      )}
    </Inline>
  );
}

export default function LedgerScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMonth = useMonthHeading();
  const { memberId } = useParams<'Ledger'>();
  const [filter, setFilter] = useState<LedgerFilter>('all');
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const ledger = useLedger(memberId, filter);
  const balance = ledger.firstPage?.balance;
  const member = team.member(memberId);
  const canPay = balance && memberId === team.myMemberId && balance.payableCents > 0;

  const actions = balance && member.status === 'active' && (
    <>
      {mayFine(team.standing, memberId) && (
        <IconButton
          icon={Gavel}
          label={t('ledger.giveFine')}
          onPress={() => navigator.navigate('GiveFine', { memberId })}
        />
      )}
      {team.isAdmin && (
        <IconButton
          icon={Share2}
          label={t('pay.statementLink.title')}
          onPress={() => setIsLinkSheetOpen(true)}
        />
      )}
    </>
  );
  return (
    <Screen
      title={member.label}
      actions={actions}
      scrolls={false}
      footer={balance && (team.isAdmin || canPay) && <LedgerFooter balance={balance} />}
    >
      <PagedList
        list={ledger}
        skeleton={{ cards: [64, 36] }}
        header={
          balance && <LedgerHeader balance={balance} filter={filter} onFilterChange={setFilter} />
        }
        headingOf={entry => formatMonth(entry.day)}
        renderRow={entry => <LedgerRow entry={entry} />}
        empty={
          <Empty
            icon={BookOpen}
            colour="green"
            title={t(`ledger.empty.${filter}.title`)}
            message={t(`ledger.empty.${filter}.message`)}
          />
        }
      />
      {isLinkSheetOpen && (
        <StatementLinkSheet memberId={memberId} onClose={() => setIsLinkSheetOpen(false)} />
      )}
    </Screen>
  );
}
