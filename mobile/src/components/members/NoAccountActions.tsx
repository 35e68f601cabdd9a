import FileText from 'lucide-react-native/icons/file-text';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import type { Teammate } from '../../stores/team';
import { StatementLinkSheet } from '../payments/StatementLinkSheet';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { RenameMemberSheet } from './RenameMemberSheet';

/** What an admin can do for a member who was added by name. */
export function NoAccountActions({ member }: { member: Teammate }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [openSheet, setOpenSheet] = useState<'statementLink' | 'rename'>();
  const closeSheet = () => setOpenSheet(undefined);
  const memberId = member.id;
  return (
    <Section title={t('members.withoutAccount')}>
      <RowGroup>
        {member.status === 'active' && (
          <MenuRow
            icon={Send}
            colour="green"
            title={t('invites.personal.title')}
            detail={t('members.personalInviteDetail')}
            onPress={() => navigator.navigate('Invite', { memberId })}
          />
        )}
        <MenuRow
          icon={FileText}
          colour="lime"
          title={t('members.statementLink')}
          detail={t('members.statementLinkDetail')}
          onPress={() => setOpenSheet('statementLink')}
        />
        <MenuRow
          icon={Merge}
          colour="purple"
          title={t('members.merge.action')}
          detail={t('members.merge.actionDetail')}
          onPress={() => navigator.navigate('MergeMember', { memberId })}
        />
        <MenuRow icon={Pencil} title={t('members.rename')} onPress={() => setOpenSheet('rename')} />
      </RowGroup>
      {openSheet === 'statementLink' && (
        <StatementLinkSheet memberId={memberId} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && <RenameMemberSheet member={member} onClose={closeSheet} />}
    </Section>
  );
}
