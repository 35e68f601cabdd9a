import type { Charge } from '@benchpot/domain/contract/charges';
import { BEARERS, unpaidCents } from '@benchpot/domain/rules/charges';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCorrectCharge, usePayShareDirectly, useVoidCharge } from '../../api/charges';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { AmountField } from '../form/AmountField';
import { Field, useField, type FieldProps } from '../form/Field';
import { SubmitButton } from '../form/FormFooter';
import { useWriteForm } from '../form/useWriteForm';
import { TickRow } from '../ui/Choices';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RowGroup } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { chargeTitle } from './chargeLook';
import { NoteField } from './NoteField';

interface Props {
  charge: Charge;
  onClose: () => void;
}

function useMessageParams(charge: Charge) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  return {
    name: team.member(charge.memberId).label,
    reason: chargeTitle(t, charge),
    amount: formatMoney(charge.amountCents),
    paid: formatMoney(charge.paidCents),
    unpaid: formatMoney(unpaidCents(charge)),
  };
}

function BearerField<Values extends FieldValues>({
  payeeId,
  form,
  name,
}: Omit<FieldProps<Values>, 'label'> & { payeeId: string }) {
  const { t } = useTranslation();
  const params = { name: useTeam().member(payeeId).shortName };
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={t('charge.bearer.label')} error={error}>
      <RowGroup>
        {BEARERS.map(bearer => (
          <TickRow
            key={bearer}
            single
            title={t(`charge.bearer.${bearer}.title`, params)}
            detail={t(`charge.bearer.${bearer}.detail`, params)}
            checked={value === bearer}
            onChange={() => onChange(bearer)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

export function VoidChargeSheet({ charge, onClose }: Props) {
  const { t } = useTranslation();
  const params = useMessageParams(charge);
  const form = useWriteForm(useVoidCharge(), {
    defaultValues: { chargeId: charge.id, note: '' },
    onSaved() {
      onClose();
      showSuccess(t('charge.void.done'));
    },
  });
  return (
    <Sheet
      title={t('charge.void.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} look="danger" label={t('charge.void.submit', params)} />}
    >
      <Text>{t('charge.void.message', params)}</Text>
      {charge.payeeId !== null && (
        <BearerField form={form} name="bearer" payeeId={charge.payeeId} />
      )}
      <NoteField form={form} name="note" />
    </Sheet>
  );
}

export function CorrectChargeSheet({ charge, onClose }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const params = useMessageParams(charge);
  const form = useWriteForm(useCorrectCharge(), {
    defaultValues: { chargeId: charge.id, amountCents: charge.amountCents, note: '' },
    onSaved() {
      onClose();
      showSuccess(t('charge.correct.done'));
    },
  });
  const amountCents = form.watch('amountCents');
  const submitLabel = amountCents
    ? t('charge.correct.submit', { amount: formatMoney(amountCents) })
    : t('charge.correct.title');
  return (
    <Sheet
      title={t('charge.correct.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <Text>{t('charge.correct.message', params)}</Text>
      <AmountField
        form={form}
        name="amountCents"
        label={t('charge.correct.amount')}
        hint={charge.paidCents > 0 ? t('charge.correct.minimum', params) : undefined}
      />
      {charge.payeeId !== null && (
        <BearerField form={form} name="bearer" payeeId={charge.payeeId} />
      )}
      <NoteField form={form} name="note" />
    </Sheet>
  );
}

export function DirectPaymentSheet({ charge, payeeId, onClose }: Props & { payeeId: string }) {
  const { t } = useTranslation();
  const payShareDirectly = usePayShareDirectly();
  const params = { ...useMessageParams(charge), payee: useTeam().member(payeeId).shortName };
  return (
    <ConfirmSheet
      title={t('charge.direct.title', params)}
      message={t('charge.direct.message', params)}
      confirmLabel={t('charge.direct.submit', params)}
      successMessage={t('charge.direct.done')}
      onConfirm={() => payShareDirectly.run({ chargeId: charge.id })}
      onClose={onClose}
    />
  );
}
