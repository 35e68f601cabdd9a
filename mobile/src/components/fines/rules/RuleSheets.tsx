import type { FineRule } from '@benchpot/domain/contract/fines';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useAddFineRule, useUpdateFineRule } from '../../../api/fines';
import { showSuccess } from '../../../feedback/toasts';
import { AmountField } from '../../form/AmountField';
import { SubmitButton } from '../../form/FormFooter';
import { TextField } from '../../form/TextField';
import { useWriteForm } from '../../form/useWriteForm';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Callout';
import { Sheet } from '../../ui/Sheet';

export function AddRuleSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useWriteForm(useAddFineRule(), {
    defaultValues: { name: '' },
    onSaved() {
      onClose();
      showSuccess(t('fines.rules.added', { count: 1 }));
    },
  });
  return (
    <Sheet
      title={t('fines.rules.newTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('fines.rules.add')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('fines.rules.name')}
        placeholder={t('fines.rules.namePlaceholder')}
      />
      <AmountField form={form} name="defaultAmountCents" label={t('fines.form.amount')} />
    </Sheet>
  );
}

export function EditRuleSheet({ rule, onClose }: { rule: FineRule; onClose: () => void }) {
  const { t } = useTranslation();
  const { id: ruleId, name, defaultAmountCents } = rule;
  const archiveRule = useUpdateFineRule();

  function closeWithToast(message: string) {
    onClose();
    showSuccess(message);
  }

  const form = useWriteForm(useUpdateFineRule(), {
    defaultValues: { ruleId, name, defaultAmountCents },
    followsDefaults: true,
    onSaved: () => closeWithToast(t('common.saved')),
  });
  return (
    <Sheet
      title={t('fines.rules.editTitle')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} label={t('common.save')} />
          <Button
            look="plain"
            icon={Archive}
            label={t('fines.rules.archive')}
            busy={archiveRule.isPending}
            onPress={() =>
              archiveRule.send({ ruleId, archived: true }, () =>
                closeWithToast(t('fines.rules.archived')),
              )
            }
          />
        </>
      }
    >
      <TextField form={form} name="name" label={t('fines.rules.name')} />
      <AmountField form={form} name="defaultAmountCents" label={t('fines.form.amount')} />
      <Hint>{t('fines.rules.editHint')}</Hint>
    </Sheet>
  );
}
