import type { Statement } from '@benchpot/domain/contract/statements';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import {
  useCancelStatementPayment,
  useCreateStatementPaymentLink,
  usePayStatementWithCredit,
  useStatement,
} from '../../api/statements';
import { PayView } from '../../components/payments/PayView';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { Logo } from '../../components/ui/Logo';
import { TitleBar } from '../../components/ui/TopBar';
import { useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { platform } from '../../platform';
import { useStatementCheckout } from '../../stores/statementCheckout';
import { InvalidStatement } from './InvalidStatement';

function BalancePanel({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  const formatMoney = useMoney(statement.currency);
  const { charges, creditCents } = statement;
  const hasOnlyCredit = charges.length === 0 && creditCents > 0;
  return (
    <HeroPanel
      label={t('pay.statement.owes', { name: statement.memberName ?? t('common.formerMember') })}
      value={formatMoney(sumOf(charges, unpaidCents))}
      detail={
        hasOnlyCredit
          ? t('pay.credit.title', { amount: formatMoney(creditCents) })
          : t('pay.statement.privacy')
      }
    />
  );
}

export default function StatementScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { token } = useParams<'Statement'>();
  const statement = useStatement(token);
  const createLink = useCreateStatementPaymentLink();
  const payWithCredit = usePayStatementWithCredit();
  const cancelPayment = useCancelStatementPayment();
  if (isRefusal(statement.error, 'statementLinkInvalid')) return <InvalidStatement />;

  const openPayment = (paymentId: string) =>
    navigator.navigate('StatementPayment', { token, paymentId });
  const payByLink = (chargeIds: string[]) =>
    createLink.send({ token, chargeIds }, async link => {
      useStatementCheckout.setState({ paymentId: link.id, statementToken: token });
      await platform().systemBrowser.openUrl(link.url);
      openPayment(link.id);
    });

  const screenProps = {
    title: t('pay.statement.title'),
    header: (
      <TitleBar
        title={statement.data?.teamName ?? t('common.appName')}
        leading={<Logo size={34} />}
      />
    ),
  };
  return (
    <PayView
      screenProps={screenProps}
      read={statement}
      intro={statement.data && <BalancePanel statement={statement.data} />}
      isCreatingLink={createLink.isPending}
      onPayByLink={payByLink}
      onPayByTransfer={transferParams =>
        navigator.navigate('StatementTransfer', { token, ...transferParams })
      }
      onPayWithCredit={chargeIds => payWithCredit.run({ token, chargeIds })}
      onCancelPayment={paymentId => cancelPayment.run({ token, paymentId })}
      onOpenPayment={openPayment}
    />
  );
}
