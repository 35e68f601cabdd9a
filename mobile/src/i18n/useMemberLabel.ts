import { useTranslation } from 'react-i18next';
import { useTeam, type Teammate } from '../stores/team';

/** Returns a function that formats a member's label, with "(you)" after the user's own. */
export function useMemberLabel() {
  const { t } = useTranslation();
  const { myMemberId } = useTeam();
  return ({ id, label }: Pick<Teammate, 'id' | 'label'>) =>
    id === myMemberId ? t('common.you', { name: label }) : label;
}
