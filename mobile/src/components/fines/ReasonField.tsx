import type { FineRule, finesContract } from '@benchpot/domain/contract/fines';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFineRules } from '../../api/fines';
import { useMoney } from '../../i18n/formats';
import { Field, useField } from '../form/Field';
import type { ValuesOf, WriteForm } from '../form/useWriteForm';
import { ChipGroup } from '../ui/Chip';
import { Input } from '../ui/Input';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';

const COLLAPSED_RULE_COUNT = 12;

/** Rule chips, and a text input for a custom reason. `ruleId` is null when that is selected. */
export function ReasonField({ form }: { form: WriteForm<ValuesOf<typeof finesContract.give>> }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const { data, isPending, isLoadingError } = useFineRules();
  const ruleIdField = useField(form, 'ruleId');
  const reasonField = useField(form, 'reason');
  const [isExpanded, setIsExpanded] = useState(false);

  const rules = data?.items.filter(rule => !rule.archived) ?? [];
  const visibleRules = isExpanded ? rules : rules.slice(0, COLLAPSED_RULE_COUNT);
  // The selected rule can be archived while the form is open, so the chips stay until it is cleared.
  const hasChips = rules.length > 0 || !!ruleIdField.value;
  const hasInput = !isPending && (!hasChips || ruleIdField.value === null);

  const toOption = ({ id, name, defaultAmountCents }: FineRule) => ({
    value: id,
    label: t('fines.form.ruleChip', { name, amount: formatMoney(defaultAmountCents, 'brief') }),
  });

  function selectRule(ruleId: string | null) {
    const rule = rules.find(({ id }) => id === ruleId);
    if (rule) form.setValue('amountCents', rule.defaultAmountCents);
    ruleIdField.onChange(ruleId);
    form.clearErrors(['reason', 'amountCents']);
  }

  return (
    <Field
      label={t(hasChips ? 'fines.form.whatFor' : 'fines.form.reason')}
      hint={isLoadingError ? t('fines.form.rulesFailed') : undefined}
      error={ruleIdField.error ?? reasonField.error}
      action={
        visibleRules.length < rules.length && {
          label: t('fines.showAll', { count: rules.length }),
          onPress: () => setIsExpanded(true),
        }
      }
    >
      <Stack gap={10}>
        {isPending && <Skeleton cards={[48]} rows={0} />}
        {hasChips && (
          <ChipGroup
            label={t('fines.form.whatFor')}
            options={[
              ...visibleRules.map(toOption),
              { value: null, label: t('fines.form.customReason'), icon: Pencil },
            ]}
            value={ruleIdField.value as string | null | undefined}
            onChange={selectRule}
          />
        )}
        {hasInput && (
          <Input
            ref={reasonField.ref}
            autoFocus={hasChips}
            label={t('fines.form.reason')}
            placeholder={t('fines.form.reasonPlaceholder')}
            value={reasonField.value as string}
            onChangeText={reasonField.onChange}
            onBlur={reasonField.onBlur}
            invalid={!!reasonField.error}
          />
        )}
      </Stack>
    </Field>
  );
}
