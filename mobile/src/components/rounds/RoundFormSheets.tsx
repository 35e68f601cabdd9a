import type { Round } from '@benchpot/domain/contract/rounds';
import { byName } from '@benchpot/domain/rules/names';
import { useTranslation } from 'react-i18next';
import { useAddRoundMembers, useExcuseRoundMember, useUpdateRound } from '../../api/rounds';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam, type OpenTeam } from '../../stores/team';
import { AmountField } from '../form/AmountField';
import { DateField } from '../form/DateField';
import { SubmitButton } from '../form/FormFooter';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { MemberGridField } from '../team/MemberGrid';
import { Avatar } from '../ui/Avatar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export interface RoundSheetProps {
  round: Round;
  onClose: () => void;
}

const findShare = (round: Round, memberId: string) =>
  round.shares.find(share => share.memberId === memberId && share.status !== 'void');

export const listAddableMembers = (team: OpenTeam, round: Round) =>
  team.members.filter(member => !findShare(round, member.id));

export function EditRoundSheet({ round, onClose }: RoundSheetProps) {
  const { t } = useTranslation();
  const form = useWriteForm(useUpdateRound(), {
    defaultValues: { roundId: round.id, title: round.title, dueOn: round.dueOn },
    followsDefaults: true,
    onSaved() {
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <Sheet
      title={t('costs.rounds.edit.action')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField form={form} name="title" label={t('costs.title')} />
      <DateField form={form} name="dueOn" label={t('costs.rounds.dueOn')} />
    </Sheet>
  );
}

export function AddMembersSheet({ round, onClose }: RoundSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const members = listAddableMembers(useTeam(), round);
  const form = useWriteForm(useAddRoundMembers(), {
    defaultValues: {
      roundId: round.id,
      memberIds: [],
      amountCents: round.amountCents ?? undefined,
    },
    onSaved() {
      onClose();
      showSuccess(t('costs.rounds.add.done'));
    },
  });
  const { memberIds, amountCents } = form.watch();
  const submitLabel = t('costs.rounds.add.submit', {
    count: memberIds.length,
    total: formatMoney(memberIds.length * (amountCents || 0)),
  });
  return (
    <Sheet
      title={t('costs.rounds.add.action')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={memberIds.length > 0 ? submitLabel : t('costs.rounds.add.action')}
        />
      }
    >
      <MemberGridField
        form={form}
        name="memberIds"
        label={t('costs.rounds.who')}
        members={members}
      />
      <AmountField form={form} name="amountCents" label={t('costs.rounds.amount')} />
    </Sheet>
  );
}

export function ExcuseMemberSheet({ round, onClose }: RoundSheetProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const form = useWriteForm(useExcuseRoundMember(), {
    defaultValues: { roundId: round.id },
    onSaved(_output, { memberId }) {
      onClose();
      showSuccess(t('costs.rounds.excuse.done', { name: team.member(memberId).label }));
    },
  });
  const share = findShare(round, form.watch('memberId'));
  const options = [...team.members, ...team.formerMembers]
    .filter(member => findShare(round, member.id))
    .sort(byName)
    .map(member => ({ value: member.id, label: member.label, leading: <Avatar of={member} /> }));
  return (
    <Sheet
      title={t('costs.rounds.excuse.action')}
      onClose={onClose}
      footer={<SubmitButton form={form} look="danger" label={t('costs.rounds.excuse.submit')} />}
    >
      <SelectField
        form={form}
        name="memberId"
        label={t('costs.rounds.excuse.member')}
        options={options}
      />
      {share && (
        <Text>
          {t(`costs.rounds.excuse.${share.paidCents > 0 ? 'messageWithCredit' : 'message'}`, {
            name: team.member(share.memberId).label,
            amount: formatMoney(share.amountCents),
            paid: formatMoney(share.paidCents),
          })}
        </Text>
      )}
    </Sheet>
  );
}
