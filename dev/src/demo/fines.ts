import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import type { Player } from '../apiClient';
import { createNoticeSeedSteps } from './notices';
import { FOUNDED_DAYS_AGO, type Demo, type SeedStep } from './seedStep';

/** `weight` is the relative frequency of the rule among the random fines. */
const RULES = [
  { name: 'Late', defaultAmountCents: 250, weight: 8 },
  { name: 'Nutmegged', defaultAmountCents: 50, weight: 3 },
  { name: 'Yellow card', defaultAmountCents: 500, weight: 4 },
  { name: 'Ball over the fence', defaultAmountCents: 100, weight: 2 },
  { name: 'Forgot the bibs', defaultAmountCents: 300, weight: 1 },
  { name: 'No-show', defaultAmountCents: 1000, weight: 2 },
  { name: 'Never answered', defaultAmountCents: 100, weight: 1 },
  { name: 'White boots', defaultAmountCents: 200, weight: 0 },
];
const FREQUENTLY_FINED = ['Jonas', 'Jonas', 'Jonas', 'Jonas', 'Milan', 'Milan', 'Luca', 'Sam'];
const FINE_INTERVAL_DAYS = 4;
const FINE_DAY_COUNT = 36;

const RECENT_FINES = [
  { daysAgo: 3, name: 'Rui', rule: 'Nutmegged', times: 3 },
  { daysAgo: 3, name: 'Sam', rule: 'Late' },
  { daysAgo: 3, name: 'Milan', rule: 'No-show' },
  { daysAgo: 1, name: 'Tariq', rule: 'Ball over the fence' },
  { daysAgo: 1, name: 'Daan', rule: 'Yellow card' },
  { daysAgo: 1, name: 'Jonas', rule: 'Yellow card', note: 'for dissent' },
];

export function createFineSeedSteps(): SeedStep[] {
  const ruleIdsByName = new Map<string, string>();

  const giveFine = (giver: Player, players: Player[], ruleName: string, details = {}) =>
    giver.call(finesContract.give, {
      ...details,
      memberIds: players.map(player => player.memberId),
      ruleId: ruleIdsByName.get(ruleName),
    });

  async function addRules({ admin }: Demo) {
    for (const { weight, ...rule } of RULES) {
      const { id } = await admin.call(finesContract.addRule, rule);
      ruleIdsByName.set(rule.name, id);
      if (weight === 0) await admin.call(finesContract.updateRule, { ruleId: id, archived: true });
    }
  }

  async function giveRandomFines({ admin, players, getPlayer, pickRandom }: Demo) {
    const candidates = [...players, ...FREQUENTLY_FINED.map(getPlayer)];
    const ruleNames = RULES.flatMap(({ name, weight }) => Array<string>(weight).fill(name));
    for (const playerCount of [1, 3]) {
      const finedPlayers = Array.from({ length: playerCount }, () => pickRandom(candidates));
      const ruleName = pickRandom(ruleNames);
      const times = ruleName === 'Nutmegged' ? pickRandom([1, 2, 3]) : 1;
      const giver = finedPlayers.includes(getPlayer('Sam')) ? admin : getPlayer('Sam');
      await giveFine(giver, finedPlayers, ruleName, { times });
    }
  }

  async function giveContestedFine({ admin, getPlayer }: Demo, name: string, message: string) {
    const player = getPlayer(name);
    const [chargeId] = (await giveFine(admin, [player], 'Late')).chargeIds;
    if (!chargeId) throw new Error(`No charge was created for "${name}".`);
    await player.call(finesContract.contest, { chargeId, message });
    return chargeId;
  }

  return [
    { daysAgo: FOUNDED_DAYS_AGO, run: addRules },
    ...Array.from({ length: FINE_DAY_COUNT }, (_, index) => ({
      daysAgo: (index + 2) * FINE_INTERVAL_DAYS - 1,
      run: giveRandomFines,
    })),
    {
      daysAgo: 19,
      async run(demo) {
        const chargeId = await giveContestedFine(demo, 'Finn', 'My watch said I was on time.');
        await demo.admin.call(finesContract.uphold, { chargeId, note: 'Buy a new watch.' });
      },
    },
    {
      daysAgo: 7,
      async run(demo) {
        const chargeId = await giveContestedFine(demo, 'Emil', 'I was fetching the match balls.');
        await demo.admin.call(chargesContract.void, { chargeId, note: 'Fair enough.' });
      },
    },
    {
      daysAgo: 3,
      run: demo =>
        giveContestedFine(demo, 'Luca', 'The bridge was open. Ask Rui, he was in my car.'),
    },
    ...RECENT_FINES.map(({ daysAgo, name, rule, ...details }) => ({
      daysAgo,
      run: ({ getPlayer }: Demo) => giveFine(getPlayer('Ben'), [getPlayer(name)], rule, details),
    })),
    ...createNoticeSeedSteps(),
  ];
}
