import type { Player } from '@benchpot/dev/apiClient';
import { dutiesContract } from '@benchpot/domain/contract/duties';
import { eventsContract } from '@benchpot/domain/contract/events';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { beforeEach, describe, expect, test } from 'vitest';
import { removeMember } from '../members/support';
import { useServer } from '../support/server';
import {
  assignDuty,
  buildMatch,
  createDutyTeam,
  createDutyType,
  createMatch,
  getDate,
  listDuties,
} from './support';

const server = useServer();
let ada: Player, ben: Player, dutyTypeId: string;

beforeEach(async () => {
  ({ ada, ben, dutyTypeId } = await createDutyTeam(server));
});

function assignOnDate(dayOffset: number, ...players: Player[]) {
  const memberIds = players.map(player => player.memberId);
  return assignDuty(ada, { dutyTypeId, date: getDate(dayOffset) }, memberIds);
}

async function markFirstAssignmentDone(caller: Player) {
  const [duty] = await listDuties(caller);
  await caller.call(dutiesContract.setDone, { assignmentId: duty.assignments[0].id, done: true });
}

describe('a duty type', () => {
  const setArchived = (archived: boolean) =>
    ada.call(dutiesContract.updateType, { dutyTypeId, archived });

  test('keeps its history when it is renamed', async () => {
    await assignOnDate(-7, ben);
    await ada.call(dutiesContract.updateType, { dutyTypeId, name: 'Car pool' });
    expect(await listDuties(ben, 'past')).toMatchObject([
      { name: 'Car pool', assignments: [{ memberId: ben.memberId }] },
    ]);
  });

  test('cannot share its name with another, ignoring case', async () => {
    await expect(createDutyType(ada, 'driving')).rejects.toMatchObject({
      fields: { name: 'There is already a duty with this name.' },
    });
  });

  test('takes no new assignments while it is archived', async () => {
    await setArchived(true);
    await expect(assignOnDate(7, ben)).rejects.toMatchObject({ code: 'dutyTypeArchived' });
  });

  test('takes assignments again once it is restored', async () => {
    await setArchived(true);
    await setArchived(false);
    await assignOnDate(7, ben);
    expect(await listDuties(ben)).toHaveLength(1);
  });
});

describe('an assignment', () => {
  test('replaces the earlier assignees of that duty', async () => {
    await assignOnDate(7, ada);
    await assignOnDate(7, ben);
    expect(await listDuties(ben)).toMatchObject([{ assignments: [{ memberId: ben.memberId }] }]);
  });

  test('needs an event or a date', async () => {
    await expect(assignDuty(ada, { dutyTypeId }, [ben.memberId])).rejects.toMatchObject({
      fields: { date: 'Pick an event or a date.' },
    });
  });

  test("is refused for another team's event", async () => {
    const [otherAdmin] = await server.createTeam(['Zoe']);
    const eventId = await createMatch(otherAdmin, 7);
    const request = assignDuty(ada, { dutyTypeId, eventId }, [ben.memberId]);
    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('stays done when another member is added to the duty', async () => {
    await assignOnDate(7, ben);
    await markFirstAssignmentDone(ben);
    await assignOnDate(7, ben, ada);
    expect(await listDuties(ben)).toMatchObject([
      { assignments: [{ done: true }, { done: false }] },
    ]);
  });

  test('cannot be marked done by another plain member', async () => {
    await assignOnDate(7, ada);
    await expect(markFirstAssignmentDone(ben)).rejects.toMatchObject({ status: 403 });
  });

  test('notifies its member when it is made and when it is removed', async () => {
    await assignOnDate(7, ben);
    await ada.call(dutiesContract.unassign, { dutyTypeId, date: getDate(7) });
    expect((await ben.call(noticesContract.list, {})).items).toMatchObject([
      { title: 'You are off duty: Driving', category: 'duties' },
      { title: 'Your turn: Driving', category: 'duties' },
    ]);
  });

  test('in the past sends no notice', async () => {
    await assignOnDate(-7, ben);
    expect((await ben.call(noticesContract.list, {})).items).toEqual([]);
  });

  test("appears on its member's calendar", async () => {
    await assignOnDate(7, ben);
    const calendar = await ben.call(eventsContract.list, { from: getDate(7), to: getDate(7) });
    expect(calendar.dayDuties).toMatchObject([{ name: 'Driving' }]);
  });

  test("appears in its member's feed", async () => {
    await assignOnDate(7, ben);
    const { url } = await ben.call(eventsContract.createFeed, {});
    expect(await (await fetch(url)).text()).toContain('Driving');
  });
});

describe('a duty at an event', () => {
  let eventId: string;

  beforeEach(async () => {
    eventId = await createMatch(ada, 7);
    await assignDuty(ada, { dutyTypeId, eventId }, [ben.memberId]);
  });

  test('moves with the event', async () => {
    await ada.call(eventsContract.update, { eventId, ...buildMatch(10) });
    expect(await listDuties(ben)).toMatchObject([{ eventId, date: getDate(10) }]);
  });

  test('is listed as cancelled when the event is', async () => {
    await ada.call(eventsContract.cancel, { eventId });
    expect(await listDuties(ben)).toMatchObject([{ isCancelled: true }]);
  });

  test('does not count as a turn when the event is cancelled', async () => {
    await ada.call(eventsContract.cancel, { eventId });
    expect((await ben.call(dutiesContract.getTally, {})).items).toEqual([]);
  });

  test('is deleted with the event', async () => {
    await ada.call(eventsContract.delete, { eventId });
    expect(await listDuties(ben)).toEqual([]);
  });
});

describe('a removed member', () => {
  test('loses their planned duties', async () => {
    await assignOnDate(7, ada, ben);
    await assignDuty(ada, { dutyTypeId, eventId: await createMatch(ada, 14) }, [ben.memberId]);
    await removeMember(ada, ben.memberId);
    expect(await listDuties(ada)).toMatchObject([{ assignments: [{ memberId: ada.memberId }] }]);
  });

  test('keeps their past duties', async () => {
    await assignOnDate(-7, ben);
    await removeMember(ada, ben.memberId);
    expect(await listDuties(ada, 'past')).toHaveLength(1);
  });

  test('gets no new duties', async () => {
    await removeMember(ada, ben.memberId);
    await expect(assignOnDate(7, ben)).rejects.toMatchObject({ code: 'memberUnavailable' });
  });
});
