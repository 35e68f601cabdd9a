import type { Charge } from '@benchpot/domain/contract/charges';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { allocate, unpaidCents } from '@benchpot/domain/rules/charges';
import { getPaymentLimit } from '@benchpot/domain/rules/payments';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPayment } from '../../api/bookkeeping';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useGoBack } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { useWriteForm } from '../form/useWriteForm';

/** The amount follows the selected charges until the user types one. */
export function useRecordPaymentForm(
  memberId: string,
  charges: Charge[],
  initialChargeId?: string,
) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const goBack = useGoBack();
  const [selection, setSelection] = useState<string[] | 'all'>(
    initialChargeId ? [initialChargeId] : 'all',
  );
  const [mayBeSaved, setMayBeSaved] = useState(false);
  const selectedCharges = useMemo(
    () => charges.filter(charge => selection === 'all' || selection.includes(charge.id)),
    [charges, selection],
  );
  const selectedCents = sumOf(selectedCharges, unpaidCents);

  const form = useWriteForm(useRecordPayment(), {
    defaultValues: {
      memberId,
      amountCents: selectedCents,
      method: 'cash',
      paidOn: team.today,
      leftover: 'credit',
      note: '',
      chargeIds: selectedCharges.map(charge => charge.id),
    },
    onSaved(_payment, values) {
      setMayBeSaved(true);
      const name = team.member(memberId).shortName;
      showSuccess(t('ledger.record.done', { name, amount: formatMoney(values.amountCents) }));
      goBack();
    },
    onRefused(error) {
      if (error.code !== 'noConnection') setMayBeSaved(error.code === 'outcomeUnknown');
      return false;
    },
  });

  // A saved payment changes `charges`. If the input followed, a retry would get a new idempotency
  // key and record the payment twice.
  const isInputFrozen = mayBeSaved || form.formState.isSubmitting;
  const isAmountEdited = form.formState.dirtyFields.amountCents;
  const { resetField, setValue } = form;
  useEffect(() => {
    if (isInputFrozen) return;
    setValue(
      'chargeIds',
      selectedCharges.map(charge => charge.id),
    );
    if (!isAmountEdited)
      resetField('amountCents', { defaultValue: selectedCents, keepError: selectedCents === 0 });
  }, [isInputFrozen, isAmountEdited, selectedCharges, selectedCents, resetField, setValue]);

  // The field holds null while it is empty and NaN while it is unreadable.
  const amountCents = form.watch('amountCents') || 0;
  const targetCharges = selectedCharges.length > 0 ? selectedCharges : charges;
  const { parts, leftoverCents } = allocate(amountCents, targetCharges);
  return {
    form,
    amountCents,
    limitCents: getPaymentLimit(team.currency, sumOf(targetCharges, unpaidCents)),
    selectedIds: selectedCharges.map(charge => charge.id),
    selectCharges: (nextSelection: string[] | 'all') => {
      setMayBeSaved(false);
      setSelection(nextSelection);
    },
    allocatedCentsById: new Map(parts.map(part => [part.charge.id, part.amountCents])),
    leftoverCents,
  };
}
