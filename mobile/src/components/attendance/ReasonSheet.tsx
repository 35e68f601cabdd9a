import type { Participant } from '@benchpot/domain/contract/events';
import { useTranslation } from 'react-i18next';
import { useSaveAnswer } from '../../api/attendance';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Sheet } from '../ui/Sheet';

interface Props {
  eventId: string;
  participant: Participant;
  onClose: () => void;
}

export function ReasonSheet({
  eventId,
  participant: { memberId, answer, reason },
  onClose,
}: Props) {
  const { t } = useTranslation();
  const form = useWriteForm(useSaveAnswer(), {
    defaultValues: { eventId, memberId, answer, reason: reason ?? '' },
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t('attendance.addReason')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        form={form}
        name="reason"
        label={t('attendance.reason')}
        placeholder={t('attendance.reasonPlaceholder')}
        hint={t('attendance.reasonHint')}
        onSubmitEditing={form.submit}
        autoFocus
      />
    </Sheet>
  );
}
