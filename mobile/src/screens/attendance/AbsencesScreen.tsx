import { addDays } from '@benchpot/domain/rules/days';
import { useTranslation } from 'react-i18next';
import { useCreateAbsence } from '../../api/attendance';
import { AbsenceList } from '../../components/attendance/AbsenceList';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormFooter } from '../../components/form/FormFooter';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';
import { useMemberLabel } from '../../i18n/useMemberLabel';
import { useTeam } from '../../stores/team';

export default function AbsencesScreen() {
  const { t } = useTranslation();
  const { today, isAdmin, members, myMemberId } = useTeam();
  const formatMemberLabel = useMemberLabel();
  const goBack = useGoBack();
  const form = useWriteForm(useCreateAbsence(), {
    defaultValues: { memberId: myMemberId, from: today, to: addDays(today, 7), reason: '' },
    onSaved({ eventCount }) {
      showSuccess(
        eventCount > 0 ? t('attendance.absences.saved', { count: eventCount }) : t('common.saved'),
      );
      goBack();
    },
  });
  return (
    <Screen
      title={t('calendar.links.Absences.title')}
      footer={<FormFooter form={form} label={t('attendance.absences.submit')} />}
    >
      <Text>{t('attendance.absences.introduction')}</Text>
      {isAdmin && (
        <SelectField
          form={form}
          name="memberId"
          label={t('attendance.absences.member')}
          options={members.map(member => ({ value: member.id, label: formatMemberLabel(member) }))}
        />
      )}
      <FieldRow>
        <DateField form={form} name="from" label={t('attendance.absences.from')} />
        <DateField
          form={form}
          name="to"
          label={t('attendance.absences.to')}
          min={form.watch('from') || today}
        />
      </FieldRow>
      <TextField
        form={form}
        name="reason"
        label={t('attendance.reason')}
        placeholder={t('attendance.absences.reasonPlaceholder')}
        hint={t('attendance.reasonHint')}
      />
      <AbsenceList />
    </Screen>
  );
}
