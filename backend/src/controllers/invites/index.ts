import { invitesContract } from '@benchpot/domain/contract/invites';
import { addHours } from 'date-fns/addHours';
import { lockTeam, withSystemRights } from '../../db/asSystem';
import { notFound } from '../../refusals';
import { activeMembers, addMember } from '../../services/members';
import { newToken } from '../../support/tokens';
import { handle } from '../handler';

const VALID_HOURS = 14 * 24;

export const invitesHandlers = [
  handle(invitesContract.create, async ({ db, team, now, world }) => {
    const invite = await db
      .insertInto('invites')
      .values({
        teamId: team.id,
        token: newToken(),
        createdAt: now,
        expiresAt: addHours(now, VALID_HOURS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...invite, url: `${world.settings.PUBLIC_URL}/join/${invite.token}` };
  }),

  handle(invitesContract.join, (scope, { token }) =>
    withSystemRights(scope, async () => {
      const { db, user, now } = scope;
      const invite = await db
        .selectFrom('invites')
        .select('teamId')
        .where('token', '=', token)
        .where('revoked', '=', false)
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
      if (!invite) throw notFound('inviteInvalid');
      const inTeam = await lockTeam(scope, invite.teamId);
      const member =
        (await activeMembers(inTeam)).find(({ userId }) => userId === user.id) ??
        (await addMember(inTeam, {
          userId: user.id,
          name: user.displayName,
          avatarUrl: user.avatarUrl,
        }));
      return { teamId: invite.teamId, memberId: member.id };
    }),
  ),
];
