import { getCurrencySymbol, getDecimalSeparator } from '@benchpot/domain/i18n/formats';
import { parseAmount, toDecimalText } from '@benchpot/domain/rules/amounts';
import { amountLimit } from '@benchpot/domain/rules/currencies';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { translateProblem } from '../../i18n';
import { useLanguage } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { Field, useField, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** For a sum, which may exceed the limit of a single amount. */
  limit?: number;
}

/**
 * Keeps the text as typed while the form holds its minor units: `null` for an empty field and
 * `NaN` for one that cannot be read, so that the schema refuses it.
 */
export function useAmountInput<Values extends FieldValues>({
  form,
  name,
  label,
  limit,
}: Props<Values>) {
  const { currency } = useTeam();
  const language = useLanguage();
  const field = useField(form, name);
  const cents = (field.value ?? null) as number | null;
  const toText = (amount: number | null) =>
    amount ? toDecimalText(amount, currency, getDecimalSeparator(language)) : '';

  const [typed, setTyped] = useState({ text: toText(cents), cents });
  const text = Object.is(typed.cents, cents) ? typed.text : toText(cents);
  const read = (amount: string) => parseAmount(amount, currency, limit);

  function onChangeText(next: string) {
    const parsed = read(next);
    const unreadable = next.trim() ? NaN : null;
    const nextCents = 'cents' in parsed ? parsed.cents : unreadable;
    setTyped({ text: next, cents: nextCents });
    field.onChange(nextCents);
  }

  const parsed = read(text);
  const params = {
    currency,
    limit: limit ?? amountLimit(currency),
    digits: text.replace(/\D/g, ''),
  };
  const error =
    field.error && 'problem' in parsed
      ? translateProblem({ code: parsed.problem, params })
      : field.error;
  const input = (
    <Input
      ref={field.ref}
      label={label}
      value={text}
      onChangeText={onChangeText}
      onBlur={field.onBlur}
      invalid={!!error}
      inputMode="decimal"
      maxLength={24}
      placeholder={toDecimalText(0, currency, getDecimalSeparator(language))}
      before={<Text colour="muted">{getCurrencySymbol(currency, language)}</Text>}
    />
  );
  return { input, error };
}

export function AmountField<Values extends FieldValues>(props: Props<Values>) {
  const { input, error } = useAmountInput(props);
  return (
    <Field {...props} error={error}>
      {input}
    </Field>
  );
}
