import type { Player } from '@benchpot/dev/apiClient';
import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { dutiesContract, type DutyKey } from '@benchpot/domain/contract/duties';
import { eventsContract } from '@benchpot/domain/contract/events';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { beforeEach, describe, expect, test } from 'vitest';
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

describe('the candidates for a duty', () => {
  const listCandidates = async (occasion: Partial<DutyKey>) =>
    (await ada.call(dutiesContract.listCandidates, { dutyTypeId, ...occasion })).items;

  test('have their turns counted from 90 days ago onward, planned ones included', async () => {
    server.clock.set(`${getDate(0)}T11:00:00Z`);
    for (const dayOffset of [-91, -90, 200]) {
      await assignDuty(ada, { dutyTypeId, date: getDate(dayOffset) }, [ada.memberId]);
    }
    expect(await listCandidates({ date: getDate(7) })).toMatchObject([
      { memberId: ben.memberId, turnCount: 0, lastTurnOn: null },
      { memberId: ada.memberId, turnCount: 2, lastTurnOn: getDate(200) },
    ]);
  });

  test('do not have turns of another duty type counted', async () => {
    const kitWashId = await createDutyType(ada, 'Kit wash');
    await assignDuty(ada, { dutyTypeId: kitWashId, date: getDate(-7) }, [ada.memberId]);
    const [first] = await listCandidates({ date: getDate(7) });
    expect(first).toMatchObject({ memberId: ada.memberId, turnCount: 0 });
  });

  test('are those of the first unarchived duty type when none is given', async () => {
    const date = getDate(7);
    const kitWashId = await createDutyType(ada, 'Kit wash');
    await createDutyType(ada, 'Flags');
    await assignDuty(ada, { dutyTypeId: kitWashId, date }, [ben.memberId]);
    await ada.call(dutiesContract.updateType, { dutyTypeId, archived: true });

    const { assignedMemberIds } = await ada.call(dutiesContract.listCandidates, { date });
    expect(assignedMemberIds).toEqual([ben.memberId]);
  });

  test('do not have the duty that is being edited counted', async () => {
    await assignDuty(ada, { dutyTypeId, date: getDate(7) }, [ada.memberId]);
    const [first] = await listCandidates({ date: getDate(7) });
    expect(first).toMatchObject({ memberId: ada.memberId, turnCount: 0 });
  });

  test('end with a member who answered No', async () => {
    const eventId = await createMatch(ada, 7);
    await ada.call(attendanceContract.answer, { eventId, answer: 'no' });
    expect(await listCandidates({ eventId })).toMatchObject([
      { memberId: ben.memberId, availability: 'free' },
      { memberId: ada.memberId, availability: 'declined' },
    ]);
  });

  test('end with a member who is away on the date', async () => {
    await ada.call(attendanceContract.createAbsence, { from: getDate(5), to: getDate(9) });
    const candidates = await listCandidates({ date: getDate(7) });
    expect(candidates.at(-1)).toMatchObject({ memberId: ada.memberId, availability: 'declined' });
  });

  test('end with a member who has another duty at the event', async () => {
    const eventId = await createMatch(ada, 7);
    const kitWashId = await createDutyType(ada, 'Kit wash');
    await assignDuty(ada, { dutyTypeId: kitWashId, eventId }, [ada.memberId]);
    expect(await listCandidates({ eventId })).toMatchObject([
      { memberId: ben.memberId, availability: 'free' },
      { memberId: ada.memberId, availability: 'busy' },
    ]);
  });
});

describe('a plan for all coming matches', () => {
  const createWeeklyMatches = (matchCount: number) =>
    ada.call(eventsContract.create, {
      ...buildMatch(7),
      repeatWeeklyUntil: getDate(7 * matchCount),
    });

  const previewPlan = async (assigneeCount: number, skippedEventIds: string[] = []) =>
    (await ada.call(dutiesContract.previewPlan, { dutyTypeId, assigneeCount, skippedEventIds }))
      .items;

  const applyPlan = (plan: Awaited<ReturnType<typeof previewPlan>>) =>
    ada.call(dutiesContract.applyPlan, {
      dutyTypeId,
      events: plan.map(event => ({ eventId: event.id, memberIds: event.suggestedMemberIds })),
    });

  test('gives 16 members turns that differ by at most one over 30 matches of 3 drivers', async () => {
    const names = Array.from({ length: 14 }, (_, index) => `Player ${index}`);
    await ada.call(membersContract.addMany, { names });
    await createWeeklyMatches(30);
    await applyPlan(await previewPlan(3));

    const { items: tally } = await ben.call(dutiesContract.getTally, {});
    expect(tally).toHaveLength(16);
    expect(sumOf(tally, entry => entry.turnCount)).toBe(90);
    expect(new Set(tally.map(entry => entry.turnCount))).toEqual(new Set([5, 6]));
  });

  test("takes the duty type's assignee count when none is given", async () => {
    await createMatch(ada, 7);
    await ada.call(dutiesContract.updateType, { dutyTypeId, assigneeCount: 2 });
    const { items } = await ada.call(dutiesContract.previewPlan, {});
    expect(items).toMatchObject([{ suggestedMemberIds: [ada.memberId, ben.memberId] }]);
  });

  test('is not saved by its preview', async () => {
    await createMatch(ada, 7);
    expect(await previewPlan(1)).toMatchObject([{ suggestedMemberIds: [ada.memberId] }]);
    expect(await listDuties(ada)).toEqual([]);
  });

  test('leaves out past matches, cancelled matches and trainings', async () => {
    await createMatch(ada, -7);
    await ada.call(eventsContract.cancel, { eventId: await createMatch(ada, 7) });
    await ada.call(eventsContract.create, { ...buildMatch(8), type: 'training' });
    expect(await previewPlan(1)).toEqual([]);
  });

  test('skips a member who answered No', async () => {
    await ada.call(attendanceContract.answer, { eventId: await createMatch(ada, 7), answer: 'no' });
    expect(await previewPlan(2)).toMatchObject([{ suggestedMemberIds: [ben.memberId] }]);
  });

  test('uses no turn on a skipped match', async () => {
    const skippedEventId = await createMatch(ada, 7);
    await createMatch(ada, 14);
    expect(await previewPlan(1, [skippedEventId])).toMatchObject([
      { suggestedMemberIds: [] },
      { suggestedMemberIds: [ada.memberId] },
    ]);
  });

  test('adds nothing when it is applied a second time', async () => {
    await createWeeklyMatches(2);
    const plan = await previewPlan(1);
    await applyPlan(plan);
    expect(await applyPlan(plan)).toEqual({ assignmentCount: 0 });
  });

  test('sends each member one notice', async () => {
    await createWeeklyMatches(6);
    await applyPlan(await previewPlan(1));
    const inbox = await ben.call(noticesContract.list, {});
    expect(inbox.items.filter(notice => notice.category === 'duties')).toMatchObject([
      { title: 'Your turns: Driving', body: expect.stringContaining('3 new turns') },
    ]);
  });
});
