import { useTranslation } from 'react-i18next';
import { useRenameMember } from '../../api/members';
import { showSuccess } from '../../feedback/toasts';
import type { Teammate } from '../../stores/team';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Sheet } from '../ui/Sheet';

export function RenameMemberSheet({ member, onClose }: { member: Teammate; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useWriteForm(useRenameMember(), {
    defaultValues: { memberId: member.id, name: member.name },
    onSaved() {
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <Sheet
      title={t('members.rename')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('members.name')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
