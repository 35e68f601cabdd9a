import { MAX_WEIGHT, type SplitPart } from '@benchpot/domain/rules/splits';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../i18n/formats';
import type { Teammate } from '../../stores/team';
import { useIsCramped } from '../../theme/layout';
import { useAmountInput } from '../form/AmountField';
import { Field, useField } from '../form/Field';
import { Avatar } from '../ui/Avatar';
import { ErrorText } from '../ui/Callout';
import { TickRow } from '../ui/Choices';
import { RowGroup } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import type { ReceiptFormState } from './formValues';

interface RowProps extends ComponentProps<typeof TickRow> {
  form: ReceiptFormState;
  memberId: string;
}

function CustomAmountRow({ form, memberId, ...row }: RowProps) {
  const { t } = useTranslation();
  const { input, error } = useAmountInput({
    form,
    name: `split.amounts.${memberId}`,
    label: t('costs.form.amountFor', { name: row.title }),
  });
  return (
    <>
      <TickRow {...row} controls={<View style={styles.control}>{input}</View>} />
      {!!error && (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      )}
    </>
  );
}

function WeightRow({ form, memberId, ...row }: RowProps) {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, `split.weights.${memberId}`);
  const stepper = (
    <Stepper
      label={t('costs.form.sharesFor', { name: row.title })}
      value={Number(value ?? 1)}
      onChange={onChange}
      min={1}
      max={MAX_WEIGHT}
    />
  );
  return <TickRow {...row} controls={stepper} />;
}

interface Props {
  form: ReceiptFormState;
  members: readonly Teammate[];
  parts: readonly SplitPart[];
}

/** One row per member: whether they take part, and for how much. */
export function ParticipantsField({ form, members, parts }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const isCramped = useIsCramped();
  const { onChange, error } = useField(form, 'split.memberIds');
  const [mode, paidBy] = form.watch(['split.mode', 'paidBy']);
  const amountsByMemberId = new Map(parts.map(part => [part.memberId, part.amountCents]));
  const selectedIds = [...amountsByMemberId.keys()];
  const activeIds = members.filter(member => member.status === 'active').map(member => member.id);
  const hasEveryone = activeIds.every(id => amountsByMemberId.has(id));

  function renderRow(member: Teammate) {
    const { id } = member;
    const amountCents = amountsByMemberId.get(id);
    const row = {
      title: member.label,
      detail: member.status === 'removed' ? t('costs.form.removed') : null,
      leading: !isCramped && <Avatar of={member} />,
      checked: amountCents !== undefined,
      onChange: (isChecked: boolean) =>
        onChange(isChecked ? [...selectedIds, id] : selectedIds.filter(other => other !== id)),
    };
    if (amountCents === undefined) return <TickRow key={id} {...row} />;
    if (id === paidBy) row.detail = t('costs.form.payer');

    const amount = formatMoney(amountCents);
    switch (mode) {
      case 'custom':
        return <CustomAmountRow key={id} {...row} form={form} memberId={id} />;
      case 'shares':
        return <WeightRow key={id} {...row} detail={amount} form={form} memberId={id} />;
      default:
        return <TickRow key={id} {...row} amount={amount} />;
    }
  }

  return (
    <Field
      label={t('common.selected', { label: t('costs.form.participants'), count: parts.length })}
      action={{
        label: t(hasEveryone ? 'common.nobody' : 'common.everyone'),
        onPress: () => onChange(hasEveryone ? [] : [...new Set([...selectedIds, ...activeIds])]),
      }}
    >
      <ErrorText message={error} />
      <RowGroup>{members.map(renderRow)}</RowGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { width: 124 },
  error: { paddingHorizontal: 12, paddingBottom: 9 },
});
