import { isPremium } from '@benchpot/domain/rules/premium';
import { sql } from 'kysely';
import { chargeIsUnpaid, unpaidSum } from '../../db/expressions';
import type { AccountScope, MemberScope } from '../../db/scope';
import { visibleName } from '../../services/members';

export async function listTeams({ db, user }: AccountScope) {
  const items = await db
    .selectFrom('members as me')
    .innerJoin('teams', 'teams.id', 'me.teamId')
    .select([
      'teams.id',
      'teams.name',
      'sport',
      'currency',
      'role',
      sql<number>`(select count(*) from members
        where team_id = teams.id and status = 'active')`.as('memberCount'),
      sql<number>`(select ${unpaidSum} from charges
        where team_id = teams.id and member_id = me.id and ${chargeIsUnpaid})`.as('balanceCents'),
    ])
    .where('me.userId', '=', user.id)
    .orderBy('me.seq')
    .execute();
  return { items };
}

export async function getTeam(scope: MemberScope) {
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
}
