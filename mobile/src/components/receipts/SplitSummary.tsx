import { sumOf } from '@benchpot/domain/rules/amounts';
import { getOwnShareCents, type SplitPart } from '@benchpot/domain/rules/splits';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Text } from '../ui/Text';
import type { ReceiptValues } from './formValues';

interface Props {
  values: ReceiptValues;
  parts: readonly SplitPart[];
}

/** One line for the form's footer: what is left to assign, or else what the payer gets back. */
export function SplitSummary({ values: { totalCents, paidBy, split }, parts }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  if (!totalCents || (split.mode !== 'kitty' && parts.length === 0)) return null;
  const unassignedCents =
    split.mode === 'custom' ? totalCents - sumOf(parts, part => part.amountCents) : 0;

  function getMessage() {
    if (unassignedCents !== 0) {
      const key = unassignedCents > 0 ? 'costs.form.leftToAssign' : 'costs.form.overAssigned';
      return t(key, { amount: formatMoney(Math.abs(unassignedCents)) });
    }
    const amount = formatMoney(totalCents - getOwnShareCents(paidBy, parts));
    if (!paidBy) return t('costs.form.leavesPot', { amount });
    if (paidBy === team.me.id) return t('costs.form.youGetBack', { amount });
    return t('costs.form.memberGetsBack', { name: team.member(paidBy).shortName, amount });
  }

  return (
    <Text variant="strong" aria-live="polite" colour={unassignedCents < 0 ? 'danger' : 'ink'}>
      {getMessage()}
    </Text>
  );
}
