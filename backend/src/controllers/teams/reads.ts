import type { TeamCard } from '@benchpot/domain/contract/teams';
import { isPremium } from '@benchpot/domain/rules/premium';
import { sql } from 'kysely';
import { sumOrZero } from '../../db/expressions';
import type { AccountScope, MemberScope } from '../../db/scope';
import { selectVisibleName } from '../../services/members';
import { dayIn } from '../../support/zones';

export async function listTeams({ db, user, now }: AccountScope) {
  const teams = await db
    .selectFrom('members as me')
    .innerJoin('teams', 'teams.id', 'me.teamId')
    .select([
      'teams.id',
      'teams.name',
      'sport',
      'currency',
      'timeZone',
      'role',
      sql<number>`(select count(*) from members
        where team_id = teams.id and status = 'active')`.as('memberCount'),
      sql<number>`(select ${sumOrZero('unpaidCents')} from charge_totals
        where team_id = teams.id and member_id = me.id)`.as('balanceCents'),
      sql<number>`(select ${sumOrZero('amountCents')} from credit_entries
        where team_id = teams.id and member_id = me.id)`.as('creditCents'),
      sql<TeamCard['nextEvent']>`(select json_build_object('title', title, 'starts_on', starts_on)
        from events where team_id = teams.id and cancelled_at is null and ends_at > ${now}
        order by starts_on, starts_at limit 1)`.as('nextEvent'),
    ])
    .where('me.userId', '=', user.id)
    .orderBy('me.seq')
    .execute();
  return { items: teams.map(team => ({ ...team, today: dayIn(team.timeZone, now) })) };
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
      selectVisibleName(scope).as('name'),
      sql<boolean>`user_id is not null`.as('hasAccount'),
    ])
    .where('teamId', '=', team.id)
    .orderBy('seq')
    .execute();
  return { ...team, isPremium: isPremium(team, now), today, myMemberId: actor.id, members };
}
