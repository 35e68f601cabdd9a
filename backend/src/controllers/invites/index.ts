import { invitesContract } from '@benchpot/domain/contract/invites';
import { found } from '../../refusals';
import { createInvites, getInviteUrl } from '../../services/invites';
import { findActiveMember, requireNoAccount } from '../../services/membership';
import { handle } from '../handler';
import { joinHandlers } from './join';

export const invitesHandlers = [
  handle(invitesContract.list, async scope => {
    const invites = await scope.db
      .selectFrom('invites')
      .selectAll()
      .where('teamId', '=', scope.team.id)
      .where('revoked', '=', false)
      .where('expiresAt', '>', scope.now.toISOString())
      .orderBy('expiresAt', 'desc')
      .execute();
    return { items: invites.map(invite => ({ ...invite, url: getInviteUrl(scope, invite) })) };
  }),

  handle(invitesContract.create, async (scope, { memberId }) => {
    if (memberId) requireNoAccount(await findActiveMember(scope, memberId));
    const invite = found((await createInvites(scope, [memberId ?? null]))[0]);
    return { ...invite, url: getInviteUrl(scope, invite) };
  }),

  handle(invitesContract.revoke, async ({ db, team }, { inviteId }) => {
    const invite = await db
      .updateTable('invites')
      .set({ revoked: true })
      .where('teamId', '=', team.id)
      .where('id', '=', inviteId)
      .returning('id')
      .executeTakeFirst();
    found(invite);
    return {};
  }),

  ...joinHandlers,
];
