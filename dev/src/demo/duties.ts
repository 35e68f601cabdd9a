import { dutiesContract, type DutyKey } from '@benchpot/domain/contract/duties';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { eventsContract } from '@benchpot/domain/contract/events';
import { pickCandidates } from '@benchpot/domain/rules/duties';
import type { Demo, SeedStep } from './seedStep';

/** Creates a duty type, assigns it fairly at each of `occasions` and returns its id. */
async function createDuty(
  { admin, players }: Demo,
  dutyType: Required<InputOf<typeof dutiesContract.createType>>,
  occasions: Omit<DutyKey, 'dutyTypeId'>[],
) {
  const { id: dutyTypeId } = await admin.call(dutiesContract.createType, dutyType);
  for (const occasion of occasions) {
    const key = { dutyTypeId, ...occasion };
    const candidates = await admin.call(dutiesContract.listCandidates, key);
    const foundingMembers = candidates.items.filter(({ memberId }) =>
      players.some(player => player.memberId === memberId),
    );
    const assignees = pickCandidates(foundingMembers, dutyType.assigneeCount);
    const memberIds = assignees.map(assignee => assignee.memberId);
    await admin.call(dutiesContract.assign, { ...key, memberIds });
  }
  return dutyTypeId;
}

async function createRoster(demo: Demo) {
  const { admin, getDate } = demo;
  const events = await admin.call(eventsContract.list, { from: getDate(-70), to: getDate(24) });
  const matches = events.items
    .filter(event => event.type === 'match' && !event.isCancelled)
    .map(event => ({ eventId: event.id }));
  const barDates = [-45, -17, 11].map(dayOffset => ({ date: getDate(dayOffset) }));

  await createDuty(demo, { name: 'Driving', icon: 'car', assigneeCount: 3 }, matches);
  await createDuty(demo, { name: 'Kit wash', icon: 'shirt', assigneeCount: 1 }, matches);
  await createDuty(demo, { name: 'Bar duty', icon: 'drinks', assigneeCount: 2 }, barDates);
  const dutyTypeId = await createDuty(
    demo,
    { name: 'Linesman', icon: 'flag', assigneeCount: 1 },
    [],
  );
  await admin.call(dutiesContract.updateType, { dutyTypeId, archived: true });
}

/** Replaces one assignee of the next duty, so that the admin's login has a duty to show. */
async function assignAdminToNextDuty({ admin }: Demo) {
  const [duty] = (await admin.call(dutiesContract.list, {})).items;
  if (!duty) throw new Error('The demo team has no upcoming duty.');
  const otherIds = duty.assignments
    .map(({ memberId }) => memberId)
    .filter(id => id !== admin.memberId);
  const memberIds = [admin.memberId, ...otherIds].slice(0, duty.assignments.length);
  const { dutyTypeId, eventId, date } = duty;
  await admin.call(dutiesContract.assign, { dutyTypeId, eventId, date, memberIds });
}

async function markPastDutiesDone({ admin }: Demo) {
  const duties = await admin.call(dutiesContract.list, { period: 'past' });
  for (const assignment of duties.items.flatMap(duty => duty.assignments)) {
    await admin.call(dutiesContract.setDone, { assignmentId: assignment.id, done: true });
  }
}

export const createDutySeedSteps = (): SeedStep[] => [
  { daysAgo: 1, run: createRoster },
  { daysAgo: 0, run: assignAdminToNextDuty },
  { daysAgo: 0, run: markPastDutiesDone },
];
