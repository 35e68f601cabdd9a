import type { Player } from '@benchpot/dev/apiClient';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { MAX_FINE_RULES } from '@benchpot/domain/rules/fines';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addRule, giveFine, listFines } from './support';

const server = useServer();
let ada: Player, ben: Player, ruleId: string;
beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  ruleId = await addRule(ada, 'Late', 250);
});

const listRules = async () => (await ben.call(finesContract.listRules, {})).items;

test('a member cannot add a rule', async () => {
  await expect(addRule(ben, 'Own goal')).rejects.toMatchObject({ status: 403 });
});

test('a member cannot edit a rule', async () => {
  const request = ben.call(finesContract.updateRule, { ruleId, defaultAmountCents: 1 });
  await expect(request).rejects.toMatchObject({ status: 403 });
});

test('rules are ordered by use, counting times', async () => {
  await giveFine(ada, ben, { ruleId });
  await giveFine(ada, ben, { ruleId: await addRule(ada, 'Nutmegged'), times: 3 });
  expect(await listRules()).toMatchObject([
    { name: 'Nutmegged', useCount: 3 },
    { name: 'Late', useCount: 1 },
  ]);
});

test('a void fine is not a use of its rule', async () => {
  await ada.call(chargesContract.void, { chargeId: await giveFine(ada, ben, { ruleId }) });
  expect(await listRules()).toMatchObject([{ useCount: 0 }]);
});

test('editing and archiving a rule leaves its fines unchanged', async () => {
  await giveFine(ada, ben, { ruleId });
  const expected = await listFines(ben);
  const changes = { name: 'Very late', defaultAmountCents: 900, archived: true };
  await ada.call(finesContract.updateRule, { ruleId, ...changes });
  expect(await listRules()).toMatchObject([changes]);
  expect(await listFines(ben)).toEqual(expected);
});

test('a restored rule can be used again', async () => {
  await ada.call(finesContract.updateRule, { ruleId, archived: true });
  await ada.call(finesContract.updateRule, { ruleId, archived: false });
  await giveFine(ada, ben, { ruleId });
  expect(await listRules()).toMatchObject([{ archived: false, useCount: 1 }]);
});

test('a name that differs only in case or accents is a duplicate', async () => {
  await expect(addRule(ada, 'LATÉ')).rejects.toMatchObject({ code: 'fineRuleNameTaken' });
});

test('a batch with a duplicate name adds nothing', async () => {
  const rule = { name: 'Own goal', defaultAmountCents: 300 };
  const request = ada.call(finesContract.addRules, { rules: [rule, rule] });
  await expect(request).rejects.toMatchObject({ code: 'fineRuleNameTaken' });
  expect(await listRules()).toHaveLength(1);
});

test('an amount above the limit is reported under its field', async () => {
  await expect(addRule(ada, 'Own goal', 1_000_001)).rejects.toMatchObject({
    fields: { defaultAmountCents: 'The most is €10,000.00.' },
  });
});

test('a team cannot exceed the rule limit', async () => {
  const rules = Array.from({ length: MAX_FINE_RULES }, (_, index) => ({
    name: `Rule ${index}`,
    defaultAmountCents: 100,
  }));
  await expect(ada.call(finesContract.addRules, { rules })).rejects.toMatchObject({
    code: 'tooManyFineRules',
  });
});

test("another team's rule is not found", async () => {
  const [otherAdmin] = await server.createTeam(['Zoe']);
  const request = otherAdmin.call(finesContract.updateRule, { ruleId, archived: true });
  await expect(request).rejects.toMatchObject({ status: 404 });
});
