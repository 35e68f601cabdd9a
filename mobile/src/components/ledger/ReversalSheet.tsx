import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import type { WriteForm } from '../form/useWriteForm';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface Props<Values extends { reason: string }> extends Omit<SheetProps, 'footer'> {
  form: WriteForm<Values>;
  /** The formatted amount, for the submit button. */
  amount: string;
}

/** Asks for the reason of a reversal, below the description of its effects in `children`. */
export function ReversalSheet<Values extends { reason: string }>({
  form,
  amount,
  children,
  ...sheetProps
}: Props<Values>) {
  const { t } = useTranslation();
  const submitLabel = t('ledger.reverse.submit', { amount });
  return (
    <Sheet {...sheetProps} footer={<SubmitButton form={form} look="danger" label={submitLabel} />}>
      {children}
      <TextField
        form={form}
        name={'reason' as FieldPath<Values>}
        label={t('ledger.reverse.reason')}
        hint={t('ledger.reverse.reasonHint')}
      />
    </Sheet>
  );
}
