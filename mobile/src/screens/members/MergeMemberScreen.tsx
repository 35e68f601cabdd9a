import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMergeMembers, useMergePreview } from '../../api/members';
import { Field } from '../../components/form/Field';
import { Select } from '../../components/form/SelectField';
import { MergeSummary } from '../../components/members/MergeSummary';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function MergeMemberForm() {
  const { t } = useTranslation();
  const { memberId, targetMemberId: suggestedTargetId } = useParams<'MergeMember'>();
  const team = useTeam();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const merge = useMergeMembers();
  const [targetId, setTargetId] = useState(suggestedTargetId);
  const [isConfirming, setIsConfirming] = useState(false);
  const preview = useMergePreview(memberId, targetId);
  const source = team.member(memberId);
  const target = targetId ? team.member(targetId) : undefined;
  const canMerge = preview.data?.duplicateCharges.every(charge => !charge.isHeld) ?? false;
  const options = team.members
    .filter(member => member.id !== memberId)
    .map(member => ({
      value: member.id,
      label: member.label,
      detail: member.hasAccount ? undefined : t('members.noAccount'),
      leading: <Avatar of={member} />,
    }));

  async function mergeMembers(targetMemberId: string) {
    await merge.run({ memberId, targetMemberId });
    // Screens below this one may show the merged member, who no longer exists.
    navigator.popToTop();
    navigator.navigate('Members');
  }

  return (
    <Screen
      title={t('members.merge.title')}
      footer={
        <Button
          icon={Merge}
          label={t('members.merge.submit')}
          disabled={!canMerge}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text>{t('members.merge.explanation', { name: source.label })}</Text>
      <Field label={t('members.merge.target')}>
        <Select
          label={t('members.merge.target')}
          options={options}
          value={targetId}
          onChange={setTargetId}
        />
      </Field>
      {target && (
        <Loaded read={preview} skeleton={{ rows: 3 }}>
          {data => <MergeSummary source={source} target={target} preview={data} />}
        </Loaded>
      )}
      {isConfirming && target && preview.data && (
        <ConfirmSheet
          title={t('members.merge.confirmTitle', { source: source.label, target: target.label })}
          message={t('members.merge.confirmMessage', {
            target: target.name,
            balance: formatMoney(preview.data.merged.balanceCents),
          })}
          confirmLabel={t('members.merge.title')}
          look="danger"
          onConfirm={() => mergeMembers(target.id)}
          successMessage={t('members.merge.success', { target: target.name })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export default function MergeMemberScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('members.merge.title')}>
      <MergeMemberForm />
    </AdminOnly>
  );
}
