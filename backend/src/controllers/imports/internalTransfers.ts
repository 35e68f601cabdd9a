import type { StatementTransaction } from '@benchpot/domain/contract/imports';
import { foldText } from '@benchpot/domain/rules/names';
import { compilePattern } from '../../services/files/keywordPattern';

// The patterns match text without case or accents. A dot stands for the space in a phrase.
const PROVIDER_PAYOUT = compilePattern(String.raw`
  \b(stripe|mollie|adyen|sumup|zettle|gocardless|buckaroo|multisafepay|paypal|worldline)\b
  \bpay-?out\b derdengelden \buitbetaling\b`);

const CASH_DEPOSIT = compilePattern(String.raw`
  \b(cash|atm|contante?n?|kasgeld|bargeld|barkasse|especes|efectivo|contanti|lodgement)\b
  \b(af|kas)?storting(?!.van) geldmaat sealbag \b(bar|bargeld|sb.)?einzahlung kontant
  (branch|counter).(deposit|credit) wplatomat wplata.gotowk vklad.hotovosti`);

const CASH_WITHDRAWAL = compilePattern(String.raw`
  \b(atm|gaa|geldopname|kasopname|minibank)\b cash.(withdrawal|machine) geldautoma geldmaat
  bar(geld)?(auszahlung|abhebung|bezug) ban[ck]omat retrait.(dab|especes) cajero kontantuttag`);

/**
 * Recognises money that only moves between the parts of the pot: the bank account, the cash tin
 * and the balance at the payment provider.
 */
export function classifyInternalTransfer({ name, text, amountCents, match }: StatementTransaction) {
  if (match?.basis === 'reference') return undefined;
  const description = foldText(`${name} ${text}`);
  if (amountCents < 0) return CASH_WITHDRAWAL.test(description) ? 'cashWithdrawal' : undefined;
  if (PROVIDER_PAYOUT.test(description)) return 'payout';
  return CASH_DEPOSIT.test(description) ? 'cashDeposit' : undefined;
}
