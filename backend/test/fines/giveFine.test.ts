import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import type { Player } from '@benchpot/dev/apiClient';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addRule, giveFine, listFines } from './support';

const server = useServer();
let ada: Player, ben: Player;
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
});

const createEvent = (admin: Player) =>
  admin.call(eventsContract.create, {
    title: 'Derby',
    type: 'match',
    startsAt: '2027-03-13T13:00:00Z',
    endsAt: '2027-03-13T15:00:00Z',
  });

test('a rule supplies the reason and the amount', async () => {
  const ruleId = await addRule(ada, 'Yellow card', 500);
  await ada.call(finesContract.give, { memberIds: [ben.memberId], ruleId });
  expect(await listFines(ben)).toMatchObject([
    { reason: 'Yellow card', amountCents: 500, sourceId: ruleId, status: 'open' },
  ]);
});

test('an explicit amount overrides that of the rule', async () => {
  await giveFine(ada, ben, { ruleId: await addRule(ada), amountCents: 700 });
  expect(await listFines(ben)).toMatchObject([{ amountCents: 700 }]);
});

test('times multiplies the amount of one charge', async () => {
  await giveFine(ada, ben, { amountCents: 50, times: 3 });
  expect(await listFines(ben)).toMatchObject([{ amountCents: 150, times: 3 }]);
});

test('a fine can be dated back', async () => {
  await giveFine(ada, ben, { chargedOn: '2027-03-01' });
  expect(await listFines(ben)).toMatchObject([{ chargedOn: '2027-03-01' }]);
});

test('a fine can be tied to an event', async () => {
  const event = await createEvent(ada);
  await giveFine(ada, ben, { eventId: event.id });
  expect(await listFines(ben)).toMatchObject([{ eventId: event.id }]);
});

test.each([
  ['reason', { reason: ' ' }],
  ['amountCents', { amountCents: undefined }],
  ['amountCents', { amountCents: 0 }],
  ['times', { times: 100 }],
  ['chargedOn', { chargedOn: '2027-03-11' }],
  ['memberIds', { memberIds: [] }],
])('field %s is reported for input %j', async (field, details) => {
  await expect(giveFine(ada, ben, details)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test('a total above the limit reports the limit per occurrence', async () => {
  await expect(giveFine(ada, ben, { amountCents: 500_001, times: 2 })).rejects.toMatchObject({
    fields: { amountCents: expect.stringContaining('5,000.00') },
  });
});

test('an archived rule is refused', async () => {
  const ruleId = await addRule(ada);
  await ada.call(finesContract.updateRule, { ruleId, archived: true });
  await expect(giveFine(ada, ben, { ruleId })).rejects.toMatchObject({
    code: 'fineRuleUnavailable',
  });
});

test("another team's rule is refused", async () => {
  const [otherAdmin] = await server.createTeam(['Zoe']);
  const request = giveFine(ada, ben, { ruleId: await addRule(otherAdmin) });
  await expect(request).rejects.toMatchObject({ code: 'fineRuleUnavailable' });
});

test("another team's event is refused", async () => {
  const [otherAdmin] = await server.createTeam(['Zoe']);
  const request = giveFine(ada, ben, { eventId: (await createEvent(otherAdmin)).id });
  await expect(request).rejects.toMatchObject({ code: 'fineEventUnavailable' });
});

test('a removed member cannot be fined', async () => {
  await ada.call(membersContract.remove, { memberId: ben.memberId });
  await expect(giveFine(ada, ben)).rejects.toMatchObject({ code: 'memberUnavailable' });
});

test('a member can fine a teammate by default', async () => {
  await giveFine(ben, ada);
  expect(await listFines(ada)).toMatchObject([{ memberId: ada.memberId, createdBy: ben.memberId }]);
});

test('a member who includes themselves fines nobody', async () => {
  const request = giveFine(ben, ben, { memberIds: [ada.memberId, ben.memberId] });
  await expect(request).rejects.toMatchObject({ status: 403, code: 'cannotFineYourself' });
  expect(await listFines(ada)).toEqual([]);
});

test('an admin can fine themselves', async () => {
  await giveFine(ada, ada);
  expect(await listFines(ada)).toMatchObject([{ memberId: ada.memberId }]);
});

test('with membersMayFine off, only an admin can give a fine', async () => {
  await ada.call(teamSettingsContract.update, { membersMayFine: false });
  await expect(giveFine(ben, ada)).rejects.toMatchObject({ status: 403 });
  await giveFine(ada, ben);
  expect(await listFines(ada)).toHaveLength(1);
});
