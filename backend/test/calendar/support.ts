import type { Player, TeamDetails } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { attendanceContract } from '@benchpot/domain/contract/attendance';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { eventsContract, type EventInput } from '@benchpot/domain/contract/events';
import { fixturesContract } from '@benchpot/domain/contract/fixtures';
import { noticesContract } from '@benchpot/domain/contract/notices';
import type { Answer } from '@benchpot/domain/rules/attendance';

/** A Saturday afternoon in Amsterdam, five days after the clock's start. */
export const MATCH: EventInput = {
  title: 'Away at Northside',
  type: 'match',
  startsAt: '2030-03-09T14:30',
  endsAt: '2030-03-09T16:15',
};

/** Sets the clock to Monday 4 March 2030 and creates a team of an admin and two members. */
export async function createCalendarTeam(server: ScratchServer, details?: TeamDetails) {
  server.clock.set('2030-03-04T09:00:00Z');
  const [admin, ben, cas] = await server.createTeam(['Ada', 'Ben', 'Cas'], details);
  return { admin, ben, cas };
}

export async function createEvent(
  admin: Player,
  overrides: Partial<InputOf<typeof eventsContract.create>> = {},
) {
  const { id } = await admin.call(eventsContract.create, { ...MATCH, ...overrides });
  return id;
}

export async function createTeamWithMatch(
  server: ScratchServer,
  overrides: Partial<EventInput> = {},
) {
  const team = await createCalendarTeam(server);
  return { ...team, eventId: await createEvent(team.admin, overrides) };
}

export const getEvent = (player: Player, eventId: string) =>
  player.call(eventsContract.get, { eventId });

export async function listEvents(player: Player, from = '2030-01-01', to = '2030-12-31') {
  const { items } = await player.call(eventsContract.list, { from, to });
  return items;
}

export const listStarts = async (player: Player) =>
  (await listEvents(player)).map(event => event.schedule.start);

export const saveAnswer = (player: Player, eventId: string, answer: Answer, reason?: string) =>
  player.call(attendanceContract.answer, { eventId, answer, reason });

/** Newest first. */
export async function listEventNotices(player: Player) {
  const { items } = await player.call(noticesContract.list, {});
  return items.filter(notice => notice.category === 'events');
}

export const previewFile = (admin: Player, bytes: string | Uint8Array, range = {}) =>
  admin.call(fixturesContract.preview, range, { file: { name: 'league.ics', bytes } });
