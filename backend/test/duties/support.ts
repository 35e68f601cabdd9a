import { dayIn } from '@benchpot/backend/support/zones';
import type { Player } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { dutiesContract, type DutyKey } from '@benchpot/domain/contract/duties';
import { eventsContract } from '@benchpot/domain/contract/events';
import { addDays } from '@benchpot/domain/rules/days';

const TODAY = dayIn('Europe/Amsterdam', new Date());

export const getDate = (dayOffset: number) => addDays(TODAY, dayOffset);

export const buildMatch = (dayOffset: number) => ({
  title: 'Away at Northside',
  type: 'match' as const,
  startsAt: `${getDate(dayOffset)}T14:30`,
  endsAt: `${getDate(dayOffset)}T16:15`,
});

/** Returns the event's id. */
export const createMatch = async (admin: Player, dayOffset: number) =>
  (await admin.call(eventsContract.create, buildMatch(dayOffset))).id;

/** Returns the duty type's id. */
export const createDutyType = async (admin: Player, name: string) =>
  (await admin.call(dutiesContract.createType, { name })).id;

/** Creates a team of the admin Ada and the member Ben, with the duty type "Driving". */
export async function createDutyTeam(server: ScratchServer) {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  return { ada, ben, dutyTypeId: await createDutyType(ada, 'Driving') };
}

export const assignDuty = (admin: Player, key: DutyKey, memberIds: string[]) =>
  admin.call(dutiesContract.assign, { ...key, memberIds });

export const listDuties = async (viewer: Player, period?: 'past') =>
  (await viewer.call(dutiesContract.list, { period })).items;
