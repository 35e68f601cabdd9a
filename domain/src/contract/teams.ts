import * as z from 'zod';
import { ROLES } from '../rules/permissions';
import { accountEndpoint, teamEndpoint } from './endpoint';
import { day, id, listOf, nothing, timestamp } from './fields';

const member = z.object({
  id,
  /** Null for someone who deleted their account. */
  name: z.string().nullable(),
  seq: z.int(),
  role: z.enum(ROLES),
  status: z.enum(['active', 'removed']),
  hasAccount: z.boolean(),
  avatarUrl: z.string().nullable(),
});
export type Member = z.infer<typeof member>;

const team = z.object({
  id,
  name: z.string(),
  sport: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  seasonStart: z.string(),
  accountHolder: z.string().nullable(),
  iban: z.string().nullable(),
  membersMayFine: z.boolean(),
  membersMayAddReceipts: z.boolean(),
  premiumUntil: timestamp.nullable(),
  isPremium: z.boolean(),
  today: day,
  myMemberId: id,
  members: z.array(member),
});
export type Team = z.infer<typeof team>;

const teamCard = team.pick({ id: true, name: true, sport: true, currency: true }).extend({
  role: z.enum(ROLES),
  memberCount: z.int(),
  balanceCents: z.int(),
  creditCents: z.int(),
  today: day,
  nextEvent: z.object({ title: z.string(), startsOn: day }).nullable(),
});
export type TeamCard = z.infer<typeof teamCard>;

const deletedTeam = team.pick({ id: true, name: true }).extend({ restorableUntil: timestamp });
export type DeletedTeam = z.infer<typeof deletedTeam>;

export const teamsContract = {
  list: accountEndpoint({
    summary: 'My teams, with what I owe in each',
    method: 'GET',
    path: '/teams',
    input: nothing,
    output: listOf(teamCard),
  }),
  get: teamEndpoint({
    summary: 'A team with its settings and members',
    method: 'GET',
    path: '',
    permission: 'member',
    input: nothing,
    output: team,
  }),
  listDeleted: accountEndpoint({
    summary: 'The deleted teams that I can still restore as their admin',
    method: 'GET',
    path: '/deleted-teams',
    input: nothing,
    output: listOf(deletedTeam),
  }),
  restore: accountEndpoint({
    summary: 'Restore a team that was deleted less than 30 days ago',
    method: 'POST',
    path: '/deleted-teams/:teamId/restore',
    input: z.object({ teamId: id }),
    output: nothing,
  }),
};
