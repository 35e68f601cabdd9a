import { joinTeam, type Player } from '@benchpot/dev/apiClient';
import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createCalendarTeam, createEvent, saveAnswer } from './support';

const server = useServer();

/** The admin came late, Ben said Yes and was absent, and Cas came without answering. */
async function takeRollCall() {
  const { admin, ben, cas } = await createCalendarTeam(server);
  const lateRule = await admin.call(finesContract.addRule, {
    name: 'Late',
    defaultAmountCents: 250,
  });
  await admin.call(finesContract.addRule, { name: 'No-show', defaultAmountCents: 1000 });
  await admin.call(finesContract.addRule, { name: 'Never answered', defaultAmountCents: 100 });
  const eventId = await createEvent(admin);
  await saveAnswer(admin, eventId, 'yes');
  await saveAnswer(ben, eventId, 'yes');
  server.clock.advance({ days: 7 });
  const entries = [
    { memberId: admin.memberId, presence: 'late' as const },
    { memberId: ben.memberId, presence: 'absent' as const },
    { memberId: cas.memberId, presence: 'present' as const },
  ];
  await admin.call(attendanceContract.saveRollCall, { eventId, entries });
  const { items: offences } = await admin.call(attendanceContract.listOffences, { eventId });
  const fineAll = () => admin.call(attendanceContract.fineOffences, { eventId, offences });
  return { admin, ben, cas, eventId, entries, offences, fineAll, lateRuleId: lateRule.id };
}

async function listFines(admin: Player) {
  const { items } = await admin.call(chargesContract.list, {});
  return items.sort((a, b) => a.amountCents - b.amountCents);
}

describe('roll-call fines', () => {
  test('each case is fined with its rule, on the date of the event', async () => {
    const { admin, ben, cas, eventId, fineAll } = await takeRollCall();
    await fineAll();
    const expected = { eventId, chargedOn: '2030-03-09' };
    expect(await listFines(admin)).toMatchObject([
      { ...expected, memberId: cas.memberId, reason: 'Never answered', amountCents: 100 },
      { ...expected, memberId: admin.memberId, reason: 'Late', amountCents: 250 },
      { ...expected, memberId: ben.memberId, reason: 'No-show', amountCents: 1000 },
    ]);
  });

  test('only the confirmed cases are fined', async () => {
    const { admin, eventId, offences } = await takeRollCall();
    await admin.call(attendanceContract.fineOffences, { eventId, offences: offences.slice(0, 1) });
    expect(await listFines(admin)).toMatchObject([{ reason: 'Late' }]);
  });

  test('taking the roll call twice fines nobody twice', async () => {
    const { admin, eventId, entries, fineAll } = await takeRollCall();
    await Promise.all([fineAll(), fineAll()]);
    await admin.call(attendanceContract.saveRollCall, { eventId, entries });
    await fineAll();
    expect(await listFines(admin)).toHaveLength(3);
  });

  test('a voided fine is not given again', async () => {
    const { admin, fineAll } = await takeRollCall();
    await fineAll();
    const [fine] = await listFines(admin);
    await admin.call(chargesContract.void, { chargeId: fine!.id });
    expect(await fineAll()).toEqual({ fineCount: 0 });
  });

  test('a fine given by hand for the same event and rule is not repeated', async () => {
    const { admin, eventId, lateRuleId, fineAll } = await takeRollCall();
    await admin.call(finesContract.give, {
      memberIds: [admin.memberId],
      ruleId: lateRuleId,
      eventId,
    });
    expect(await fineAll()).toEqual({ fineCount: 2 });
  });

  test("the team's choice of rule replaces the default", async () => {
    const { admin, fineAll } = await takeRollCall();
    const rule = await admin.call(finesContract.addRule, {
      name: 'Overslept',
      defaultAmountCents: 300,
    });
    await admin.call(attendanceContract.setRollCallRule, { offence: 'late', ruleId: rule.id });
    await fineAll();
    expect((await listFines(admin))[1]).toMatchObject({ reason: 'Overslept', amountCents: 300 });
  });

  test('fining a case whose rule was archived is refused', async () => {
    const { admin, lateRuleId, fineAll } = await takeRollCall();
    await admin.call(finesContract.updateRule, { ruleId: lateRuleId, archived: true });
    await expect(fineAll()).rejects.toMatchObject({ code: 'rollCallRuleUnavailable' });
  });

  test('a member without an account is not fined for never answering', async () => {
    const { admin } = await createCalendarTeam(server);
    const { id: memberId } = await admin.call(membersContract.add, { name: 'Jonas' });
    const response = await admin.call(attendanceContract.saveRollCall, {
      eventId: await createEvent(admin),
      entries: [{ memberId, presence: 'absent' }],
    });
    expect(response).toEqual({ unfinedCount: 0 });
  });
});

test("an event's attendees follow its roll call", async () => {
  const { admin, cas } = await takeRollCall();
  const { items } = await admin.call(eventsContract.listOptions, {});
  expect(new Set(items[0]?.attendeeIds)).toEqual(new Set([admin.memberId, cas.memberId]));
});

describe('statistics', () => {
  async function listCounts(player: Player, day?: string) {
    const { items } = await player.call(attendanceContract.getStatistics, { day });
    return items.filter(item => item.memberId === player.memberId);
  }

  test('the roll call overrides the answer', async () => {
    const { ben } = await takeRollCall();
    expect(await listCounts(ben)).toMatchObject([
      { type: 'match', eventCount: 1, presentCount: 0, absentCount: 1 },
    ]);
  });

  test('without a roll call, a Yes for a past event counts as present', async () => {
    const { admin, ben } = await createCalendarTeam(server);
    await saveAnswer(ben, await createEvent(admin, { repeatWeeklyUntil: '2030-04-30' }), 'yes');
    server.clock.advance({ days: 14 });
    expect(await listCounts(ben)).toMatchObject([
      { eventCount: 2, presentCount: 1, absentCount: 0 },
    ]);
  });

  test('a cancelled event does not count', async () => {
    const { admin, eventId } = await takeRollCall();
    await admin.call(eventsContract.cancel, { eventId });
    expect(await listCounts(admin)).toEqual([]);
  });

  test('an event from before a member joined does not count for them', async () => {
    const { admin } = await takeRollCall();
    expect(await listCounts(await joinTeam(admin, await server.signUp('Dirk')))).toEqual([]);
  });

  test('an event in another season does not count', async () => {
    const { admin } = await takeRollCall();
    expect(await listCounts(admin, '2030-08-01')).toEqual([]);
  });
});
