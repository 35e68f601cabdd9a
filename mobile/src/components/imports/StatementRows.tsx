import type { ExcludedLine, StatementTransaction } from '@benchpot/domain/contract/imports';
import { getCashKind, isRecordable, type Decision } from '@benchpot/domain/rules/statementReview';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates, useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { sizes } from '../../theme';
import { Tick } from '../ui/Choices';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Press } from '../ui/Press';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useDefaultTitles } from './useDefaultTitles';

interface SummaryProps {
  line: Pick<ExcludedLine, 'date' | 'name' | 'text'>;
  amount: string;
  children: ReactNode;
}

function LineSummary({ line: { date, name, text }, amount, children }: SummaryProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const detail = [date && dates.day(date), name && text].filter(Boolean).join(' · ');
  return (
    <>
      <Inline align="flex-start">
        <Text variant="strong" numberOfLines={2} grow>
          {name || text || t('imports.line.noDescription')}
        </Text>
        <Text variant="strong">{amount}</Text>
      </Inline>
      {!!detail && (
        <Text variant="detail" numberOfLines={1}>
          {detail}
        </Text>
      )}
      <Inline gap={6} wrap style={styles.outcome}>
        {children}
      </Inline>
    </>
  );
}

interface DecisionProps {
  transaction: StatementTransaction;
  decision: Decision;
}

function useOutcomeText({ transaction, decision: { isTicked, memberId, title } }: DecisionProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const defaultTitles = useDefaultTitles();
  const { match, duplicate, amountCents } = transaction;
  if (!isTicked && (duplicate || !memberId)) return t('imports.line.leftOut');
  if (!memberId)
    return t('imports.line.toCashBook', {
      title: title || defaultTitles[getCashKind(transaction)],
    });
  const name = team.member(memberId).label;
  if (match?.memberId === memberId && match.claimedCents) {
    return t('imports.line.confirmsClaim', { name, amount: formatMoney(match.claimedCents) });
  }
  return t(amountCents > 0 ? 'imports.line.paymentFrom' : 'imports.line.paybackTo', { name });
}

function EvidencePill({ transaction: { match, duplicate }, decision }: DecisionProps) {
  const { t } = useTranslation();
  if (duplicate)
    return <Pill label={t(`imports.duplicates.${duplicate.reason}.label`)} colour="purple" />;
  if (!match || match.memberId !== decision.memberId) return null;
  return (
    <Pill label={t(`imports.bases.${match.basis}`)} colour={match.isCertain ? 'green' : 'yellow'} />
  );
}

export function TransactionRow({
  onToggle,
  onOpen,
  ...props
}: DecisionProps & { onToggle: () => void; onOpen: () => void }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const outcomeText = useOutcomeText(props);
  const { transaction, decision } = props;
  const amount = formatMoney(transaction.amountCents);
  return (
    <Inline gap={0} align="stretch">
      {isRecordable(transaction) ? (
        <Press
          role="checkbox"
          aria-checked={decision.isTicked}
          aria-label={t('imports.line.tick', {
            name: transaction.name || transaction.text,
            amount,
          })}
          onPress={onToggle}
          style={styles.leading}
        >
          <Tick checked={decision.isTicked} />
        </Press>
      ) : (
        <View style={styles.leading}>
          <Icon icon={CheckCheck} colour="muted" />
        </View>
      )}
      <Press onPress={onOpen} style={styles.summary}>
        <LineSummary line={transaction} amount={amount}>
          <EvidencePill {...props} />
          <Text
            variant="small"
            colour={decision.isTicked ? 'blue' : 'muted'}
            style={styles.shrinkable}
          >
            {outcomeText}
          </Text>
        </LineSummary>
      </Press>
    </Inline>
  );
}

export function ExcludedRow({ line }: { line: ExcludedLine }) {
  const { t } = useTranslation();
  return (
    <Inline gap={0} align="stretch">
      <View style={styles.leading}>
        <Icon icon={Minus} colour="muted" />
      </View>
      <View style={styles.summary}>
        <LineSummary line={line} amount={line.amount}>
          <Pill label={t(`imports.exclusions.${line.reason}`)} />
        </LineSummary>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  leading: { width: sizes.control, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, minWidth: 0, paddingVertical: 10, paddingRight: 12 },
  outcome: { marginTop: 4 },
  shrinkable: { flexShrink: 1 },
});
