import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import type { StatisticsPeriod } from '@benchpot/domain/rules/fines';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addRule, giveFine } from './support';

const NOW = '2026-11-15T12:00:00Z';
const server = useServer();
beforeEach(() => server.clock.set(NOW));

const getStatistics = (player: Player, period: StatisticsPeriod) =>
  player.call(finesContract.getStatistics, { period });

describe('with a fixed set of fines', () => {
  let ada: Player, ben: Player, cem: Player, dan: Player;

  beforeAll(async () => {
    server.clock.set(NOW);
    [ada, ben, cem, dan] = await server.createTeam(['Ada', 'Ben', 'Cem', 'Dan']);
    const late = { ruleId: await addRule(ada, 'Late'), amountCents: 250 };
    const nutmegged = { ruleId: await addRule(ada, 'Nutmegged'), amountCents: 50 };
    await giveFine(ada, ada, { reason: 'Lost the key', amountCents: 900, chargedOn: '2026-07-31' });
    await giveFine(ada, cem, { ...late, chargedOn: '2026-08-01' });
    await giveFine(ada, ben, { ...late, chargedOn: '2026-08-31' });
    await giveFine(ada, dan, { ...late, chargedOn: '2026-10-31' });
    await giveFine(ada, ben, { ...nutmegged, times: 4, chargedOn: '2026-11-01' });
    await giveFine(ada, cem, { reason: 'Wrong socks', amountCents: 200 });
    await giveFine(ada, ada, nutmegged);
    const chargeId = await giveFine(ada, ada, { ...late, times: 9 });
    await ada.call(chargesContract.void, { chargeId });
    await ada.call(bookkeepingContract.recordPayment, { memberId: ben.memberId, amountCents: 300 });
    await ada.call(membersContract.remove, { memberId: dan.memberId });
  });

  test('equal totals share a rank, in name order', async () => {
    expect((await getStatistics(ben, 'season')).ranking).toMatchObject([
      { memberId: ben.memberId, rank: 1, totalCents: 450, fineCount: 2 },
      { memberId: cem.memberId, rank: 1, totalCents: 450, fineCount: 2 },
      { memberId: ada.memberId, rank: 3, totalCents: 50, fineCount: 1 },
    ]);
  });

  test('a part-paid fine counts as both paid and unpaid', async () => {
    const { ranking } = await getStatistics(ben, 'season');
    expect(ranking[0]).toMatchObject({ paidCents: 300, unpaidCents: 150 });
  });

  test.each([
    ['month', { fineCount: 3, totalCents: 450, paidCents: 50, unpaidCents: 400 }],
    ['season', { fineCount: 6, totalCents: 1200, paidCents: 300, unpaidCents: 900 }],
    ['all', { fineCount: 7, totalCents: 2100, paidCents: 300, unpaidCents: 1800 }],
  ] as const)(
    'the totals of period %s exclude earlier and void fines',
    async (period, expected) => {
      expect((await getStatistics(ben, period)).totals).toEqual(expected);
    },
  );

  test('removed members are summed in one entry', async () => {
    const { formerMembers } = await getStatistics(ben, 'season');
    expect(formerMembers).toEqual({
      fineCount: 1,
      totalCents: 250,
      paidCents: 0,
      unpaidCents: 250,
    });
  });

  test("a removed member's unpaid fine is counted for admins only", async () => {
    expect((await ada.call(finesContract.getCounts, {})).unpaidCount).toBe(6);
    expect((await ben.call(finesContract.getCounts, {})).unpaidCount).toBe(5);
  });

  test('times counts as that many uses of a rule', async () => {
    expect((await getStatistics(ben, 'season')).rules).toMatchObject([
      { name: 'Nutmegged', useCount: 5, totalCents: 250 },
      { name: 'Late', useCount: 3, totalCents: 750 },
      { name: null, useCount: 1, totalCents: 200 },
    ]);
  });

  test('the months include those without a fine', async () => {
    expect((await getStatistics(ben, 'season')).months).toEqual([
      { startsOn: '2026-08-01', fineCount: 2, totalCents: 500 },
      { startsOn: '2026-09-01', fineCount: 0, totalCents: 0 },
      { startsOn: '2026-10-01', fineCount: 1, totalCents: 250 },
      { startsOn: '2026-11-01', fineCount: 3, totalCents: 450 },
    ]);
  });
});

test("the season starts on the team's own start day", async () => {
  const [ada] = await server.createTeam(['Ada']);
  await ada.call(teamSettingsContract.update, { seasonStart: '11-10' });
  await giveFine(ada, ada, { amountCents: 100, chargedOn: '2026-11-09' });
  await giveFine(ada, ada, { amountCents: 20, chargedOn: '2026-11-10' });
  expect((await getStatistics(ada, 'season')).totals.totalCents).toBe(20);
});

test("the season changes at midnight in the team's time zone", async () => {
  server.clock.set('2026-07-31T11:50:00Z');
  const [ada] = await server.createTeam(['Ada'], { timeZone: 'Pacific/Auckland' });
  await giveFine(ada, ada);
  expect((await getStatistics(ada, 'season')).ranking).toHaveLength(1);
  server.clock.set('2026-07-31T12:00:00Z');
  expect(await getStatistics(ada, 'season')).toMatchObject({ ranking: [], rules: [], months: [] });
});
