import type { Charge } from '@benchpot/domain/contract/charges';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { useTranslation } from 'react-i18next';
import { useContestFine, useUpholdFine } from '../../api/fines';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  charge: Charge;
  onClose: () => void;
}

export function ContestSheet({ charge, onClose }: Props) {
  const { t } = useTranslation();
  const form = useWriteForm(useContestFine(), {
    defaultValues: { chargeId: charge.id, message: '' },
    onSaved() {
      onClose();
      showSuccess(t('fines.contest.sent'));
    },
  });
  return (
    <Sheet
      title={t('fines.contest.open')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('fines.contest.submit')} />}
    >
      <Text>{t('fines.contest.explanation')}</Text>
      <TextField
        form={form}
        name="message"
        label={t('fines.contest.message')}
        placeholder={t('fines.contest.placeholder')}
        multiline
      />
    </Sheet>
  );
}

export function UpholdSheet({ charge, onClose }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const name = useTeam().member(charge.memberId).shortName;
  const amount = formatMoney(unpaidCents(charge));
  const form = useWriteForm(useUpholdFine(), {
    defaultValues: { chargeId: charge.id, note: '' },
    onSaved() {
      onClose();
      showSuccess(t('fines.uphold.done'));
    },
  });
  return (
    <Sheet
      title={t('fines.uphold.open')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('fines.uphold.submit', { amount })} />}
    >
      <Text>{t('fines.uphold.explanation', { name, amount })}</Text>
      <TextField
        form={form}
        name="note"
        label={t('fines.uphold.note')}
        placeholder={t('common.optional')}
      />
    </Sheet>
  );
}
