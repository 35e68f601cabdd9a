import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type { importsContract, RosterPreview } from '@benchpot/domain/contract/imports';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { foldText } from '@benchpot/domain/rules/names';
import { sql } from 'kysely';
import type { MemberScope, TeamScope } from '../../db/scope';
import { createProblemTranslator, getTranslator } from '../../i18n/translate';
import { forbidden, found } from '../../refusals';
import { parseRosterFile } from '../../services/importParser';
import { sendPersonalInvites } from '../../services/invites';
import { addMembers, requireCapacity } from '../../services/members';
import type { Roster } from '../../services/rosters/readRoster';
import { createRound, type RoundShare } from '../../services/rounds';
import { groupBy } from '../../support/groupBy';
import { AfterCommit, type InTransaction } from '../handler';

/** Pairs each row with an active member of the same name. Namesakes pair in the order they joined. */
async function matchExistingMembers<Row extends { name: string }>(
  { db, team }: TeamScope,
  rows: readonly Row[],
) {
  const isAlreadyCharged = sql<boolean>`members.id in (
    select member_id from brought_forward_rounds join charges using (team_id)
    where team_id = ${team.id} and source_id = round_id and charges.status <> 'void')`;
  const members = await db
    .selectFrom('members')
    .select(['id', 'name', isAlreadyCharged.as('isAlreadyCharged')])
    .where('teamId', '=', team.id)
    .where('status', '=', 'active')
    .orderBy('seq')
    .execute();
  const membersByName = groupBy(members, member => foldText(member.name));
  return rows.map(row => {
    const member = membersByName.get(foldText(row.name))?.shift();
    return {
      ...row,
      memberId: member?.id ?? null,
      isAlreadyCharged: member?.isAlreadyCharged ?? false,
    };
  });
}

async function createBroughtForwardRound(scope: MemberScope, shares: readonly RoundShare[]) {
  const title = getTranslator(scope.language)('documents.broughtForward');
  const round = await createRound(scope, { title, shares });
  await scope.db
    .insertInto('broughtForwardRounds')
    .values({ teamId: scope.team.id, roundId: round.id })
    .execute();
}

async function buildPreview(scope: MemberScope, roster: Roster): Promise<RosterPreview> {
  const translateProblem = createProblemTranslator(scope.language);
  const { validRows, invalidRows, notes, ...headings } = roster;
  const members = await matchExistingMembers(scope, validRows);
  await requireCapacity(scope, members.filter(member => !member.memberId).length);
  return {
    ...headings,
    members,
    notes: notes.map(translateProblem),
    canSendInvites: scope.user.emailConfirmedAt !== null,
    invalidRows: invalidRows.map(({ problem, ...row }) => ({
      ...row,
      message: translateProblem(problem),
    })),
  };
}

/** Parses after the commit, so that no database connection is held meanwhile. */
export const previewRoster = ({ world, team }: MemberScope, bytes: Buffer) =>
  new AfterCommit(async (inTransaction: InTransaction<MemberScope>) => {
    const roster = await parseRosterFile(world, bytes, team.currency);
    return inTransaction(scope => buildPreview(scope, roster));
  });

export async function confirmRoster(
  scope: MemberScope,
  input: ParsedInputOf<typeof importsContract.confirmRoster>,
) {
  if (input.sendInvites && !scope.user.emailConfirmedAt) throw forbidden('rosterSenderUnconfirmed');
  const matchedRows = await matchExistingMembers(scope, input.members);
  const newRows = matchedRows.filter(row => !row.memberId);
  const newMembers = await addMembers(
    scope,
    newRows.map(({ name }) => ({ name })),
  );
  const rows = matchedRows.map(row => ({
    ...row,
    isNew: !row.memberId,
    memberId: row.memberId ?? found(newMembers[newRows.indexOf(row)]).id,
  }));

  const shares = rows
    .filter(row => row.owesCents > 0 && !row.isAlreadyCharged)
    .map(({ memberId, owesCents }) => ({ memberId, amountCents: owesCents }));
  if (shares.length > 0) await createBroughtForwardRound(scope, shares);

  const recipients = rows.flatMap(({ memberId, email, isNew }) =>
    input.sendInvites && isNew && email ? { memberId, email } : [],
  );
  await sendPersonalInvites(scope, recipients);
  return {
    addedCount: newMembers.length,
    invitedCount: recipients.length,
    owedCents: sumOf(shares, share => share.amountCents),
  };
}
