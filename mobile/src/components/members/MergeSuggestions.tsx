import { findDuplicateMembers } from '@benchpot/domain/rules/names';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

/** For admins: the probable duplicates in the team, or only the one that involves `memberId`. */
export function MergeSuggestions({ memberId }: { memberId?: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const pairs = findDuplicateMembers(team.members).filter(
    ({ source, target }) => !memberId || source.id === memberId || target.id === memberId,
  );
  if (!team.isAdmin || pairs.length === 0) return null;
  return (
    <Section title={t('members.merge.suggestions')}>
      <RowGroup>
        {pairs.map(({ source, target }) => (
          <MenuRow
            key={source.id}
            icon={Merge}
            colour="purple"
            title={t('members.merge.suggestion', { name: source.name })}
            detail={t('members.merge.suggestionDetail', { name: target.label })}
            onPress={() =>
              navigator.navigate('MergeMember', { memberId: source.id, targetMemberId: target.id })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
