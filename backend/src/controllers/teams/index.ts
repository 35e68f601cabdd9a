import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { isPremium } from '@benchpot/domain/rules/premium';
import { sql } from 'kysely';
import { lockTeam, withSystemRights } from '../../db/asSystem';
import { chargeIsUnpaid, unpaidSum } from '../../db/expressions';
import { addMember, visibleName } from '../../services/members';
import { requireTimeZone } from '../../support/zones';
import { handle } from '../handler';

export const teamsHandlers = [
  handle(teamSettingsContract.create, (scope, input) => {
    const { db, user, now } = scope;
    requireTimeZone(input.timeZone);
    return withSystemRights(scope, async () => {
      const team = await db
        .insertInto('teams')
        .values({ ...input, createdBy: user.id, createdAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
      await addMember(await lockTeam(scope, team.id), {
        userId: user.id,
        name: user.displayName,
        avatarUrl: user.avatarUrl,
        role: 'admin',
      });
      return team;
    });
  }),

  handle(teamsContract.list, async ({ db, user }) => ({
    items: await db
      .selectFrom('members as me')
      .innerJoin('teams', 'teams.id', 'me.teamId')
      .select([
        'teams.id',
        'teams.name',
        'sport',
        'currency',
        'role',
        sql<number>`(select count(*) from members where team_id = teams.id and status = 'active')`.as(
          'memberCount',
        ),
        sql<number>`(select ${unpaidSum} from charges
          where team_id = teams.id and member_id = me.id and ${chargeIsUnpaid})`.as('balanceCents'),
      ])
      .where('me.userId', '=', user.id)
      .orderBy('me.seq')
      .execute(),
  })),

  handle(teamsContract.get, async scope => {
    const { db, team, actor, today, now } = scope;
    const members = await db
      .selectFrom('members')
      .select([
        'id',
        'seq',
        'role',
        'status',
        'avatarUrl',
        visibleName(scope).as('name'),
        sql<boolean>`user_id is not null`.as('hasAccount'),
      ])
      .where('teamId', '=', team.id)
      .orderBy('seq')
      .execute();
    return { ...team, isPremium: isPremium(team, now), today, myMemberId: actor.id, members };
  }),
];
