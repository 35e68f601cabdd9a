import { invitesContract } from '@benchpot/domain/contract/invites';
import { lockTeam, viewTeam, withSystemRights } from '../../db/asSystem';
import type { Scope, TeamScope } from '../../db/scope';
import type { UserRow } from '../../db/tables/accounts';
import type { InviteRow } from '../../db/tables/invites';
import type { MemberRow } from '../../db/tables/teams';
import { notFound } from '../../refusals';
import { listActiveMembers, addMember, findMember } from '../../services/members';
import { restoreMember, revokePersonalInvites, updateMember } from '../../services/membership';
import { mergeMembers } from '../../services/merge/mergeMembers';
import { notify } from '../../services/notices/notify';
import { revokeStatementLink } from '../../services/statementLinks';
import { handle } from '../handler';

async function findInvite({ db }: Scope, token: string) {
  const invite = await db
    .selectFrom('invites')
    .innerJoin('teams', 'teams.id', 'invites.teamId')
    .selectAll('invites')
    .where('invites.token', '=', token)
    .where('teams.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!invite) throw notFound('inviteInvalid');
  return invite;
}

const findMembership = ({ db }: Scope, teamId: string, userId: string) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .executeTakeFirst();

/** A former member needs an invite that was created after their removal. */
function requireUsable({ now }: Scope, invite: InviteRow, formerMember?: MemberRow) {
  const isExpired = invite.expiresAt <= now.toISOString();
  const predatesRemoval = !!formerMember?.removedAt && invite.createdAt <= formerMember.removedAt;
  if (invite.revoked || isExpired || predatesRemoval) throw notFound('inviteInvalid');
}

async function buildPreview(scope: Scope, invite: InviteRow, isMember: boolean) {
  const teamScope = await viewTeam(scope, invite.teamId);
  const members = await listActiveMembers(teamScope);
  return {
    team: { ...teamScope.team, memberCount: members.length },
    memberName: members.find(member => member.id === invite.memberId)?.name ?? null,
    isMember,
  };
}

/** Returns the id of the new member, or of the one that a personal invite hands over. */
async function admitNewUser(scope: TeamScope, invite: InviteRow, user: UserRow) {
  const profile = { userId: user.id, name: user.displayName, avatarUrl: user.avatarUrl };
  if (!invite.memberId) return (await addMember(scope, profile)).id;
  await updateMember(scope, invite.memberId, profile);
  await revokePersonalInvites(scope, invite.memberId);
  await revokeStatementLink(scope, invite.memberId);
  return invite.memberId;
}

/** A user has one membership per team, so a personal invite's history is merged into it. */
async function readmitFormerMember(scope: TeamScope, invite: InviteRow, member: MemberRow) {
  if (invite.memberId) await mergeMembers(scope, await findMember(scope, invite.memberId), member);
  await restoreMember(scope, member);
  return member.id;
}

export const joinHandlers = [
  handle(invitesContract.previewAsVisitor, async (scope, { token }) => {
    const invite = await findInvite(scope, token);
    requireUsable(scope, invite);
    return buildPreview(scope, invite, false);
  }),

  handle(invitesContract.previewAsUser, (scope, { token }) =>
    withSystemRights(scope, async () => {
      const invite = await findInvite(scope, token);
      const member = await findMembership(scope, invite.teamId, scope.user.id);
      const isMember = member?.status === 'active';
      if (!isMember) requireUsable(scope, invite, member);
      return buildPreview(scope, invite, isMember);
    }),
  ),

  handle(invitesContract.join, (scope, { token }) =>
    withSystemRights(scope, async () => {
      const { teamId } = await findInvite(scope, token);
      const teamScope = await lockTeam(scope, teamId);
      const member = await findMembership(scope, teamId, scope.user.id);
      if (member?.status === 'active') return { teamId, memberId: member.id };

      // Read again under the lock: a concurrent request may have used or revoked the invite.
      const invite = await findInvite(scope, token);
      requireUsable(scope, invite, member);
      const memberId = member
        ? await readmitFormerMember(teamScope, invite, member)
        : await admitNewUser(teamScope, invite, scope.user);
      await notify(
        { ...teamScope, actor: await findMember(teamScope, memberId) },
        { kind: 'memberJoined', to: 'admins', category: null, path: `members/${memberId}` },
      );
      return { teamId, memberId };
    }),
  ),
];
