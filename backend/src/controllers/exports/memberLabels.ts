import { labelNamesakes } from '@benchpot/domain/rules/names';
import type { MemberScope } from '../../db/scope';
import { getTranslator } from '../../i18n/translate';
import { selectVisibleName } from '../../services/members';

/** Returns a function that gives a member's name, numbered if `formatName` makes two names equal. */
export async function loadMemberLabels(scope: MemberScope, formatName = (name: string) => name) {
  const formerMemberName = getTranslator(scope.language)('general.formerMember');
  const rows = await scope.db
    .selectFrom('members')
    .select(['id', 'seq', selectVisibleName(scope).as('name')])
    .where('teamId', '=', scope.team.id)
    .execute();
  const members = labelNamesakes(
    rows.map(row => ({ ...row, name: formatName(row.name ?? formerMemberName) })),
  );
  const labelsById = new Map(members.map(member => [member.id, member.label]));
  return (memberId: string | null) => labelsById.get(memberId ?? '') ?? '';
}
