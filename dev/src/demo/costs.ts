import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import type { Demo, SeedStep } from './seedStep';
import { payOpenShares } from './sharePayments';

const listMemberIds = ({ players }: Demo, count = players.length) =>
  players.slice(0, count).map(player => player.memberId);

interface RoundSeed {
  title: string;
  amountCents: number;
  startedDaysAgo: number;
  dueDaysAgo: number;
  paidDaysAgo: number;
  /** The round is closed if this is empty. */
  unpaidFirstNames: string[];
}

const ROUNDS: RoundSeed[] = [
  {
    title: 'League entry',
    amountCents: 2500,
    startedDaysAgo: 135,
    dueDaysAgo: 120,
    paidDaysAgo: 122,
    unpaidFirstNames: [],
  },
  {
    title: 'Team dinner',
    amountCents: 1950,
    startedDaysAgo: 17,
    dueDaysAgo: 9,
    paidDaysAgo: 11,
    unpaidFirstNames: ['Jonas'],
  },
  {
    title: 'New match balls',
    amountCents: 1500,
    startedDaysAgo: 3,
    dueDaysAgo: -4,
    paidDaysAgo: 1,
    unpaidFirstNames: ['Daan', 'Milan', 'Kees'],
  },
];

function createRoundSteps(seed: RoundSeed): SeedStep[] {
  let roundId: string;
  return [
    {
      daysAgo: seed.startedDaysAgo,
      async run(demo) {
        const round = await demo.admin.call(roundsContract.create, {
          title: seed.title,
          amountCents: seed.amountCents,
          dueOn: demo.getDate(-seed.dueDaysAgo),
          memberIds: listMemberIds(demo),
        });
        roundId = round.id;
      },
    },
    {
      daysAgo: seed.paidDaysAgo,
      async run(demo) {
        await payOpenShares(demo, roundId, seed.unpaidFirstNames);
        if (seed.unpaidFirstNames.length > 0) return;
        await demo.admin.call(roundsContract.close, { roundId, unpaid: 'keep' });
      },
    },
  ];
}

const receiptSteps: SeedStep[] = [
  {
    daysAgo: 96,
    run: ({ admin, getPlayer }) =>
      admin.call(receiptsContract.create, {
        title: 'First-aid kit',
        totalCents: 3495,
        paidBy: getPlayer('Ben').memberId,
        split: { mode: 'kitty' },
      }),
  },
  {
    daysAgo: 61,
    run({ admin, getPlayer }) {
      const amounts = {
        [getPlayer('Luca').memberId]: 1250,
        [getPlayer('Tariq').memberId]: 950,
        [getPlayer('Finn').memberId]: 1400,
        [getPlayer('Otto').memberId]: 1100,
      };
      return admin.call(receiptsContract.create, {
        title: 'Pizza on the way home',
        totalCents: 4700,
        paidBy: getPlayer('Luca').memberId,
        split: { mode: 'custom', memberIds: Object.keys(amounts), amounts },
      });
    },
  },
  {
    daysAgo: 32,
    run: demo =>
      demo.admin.call(receiptsContract.create, {
        title: 'Kit wash',
        totalCents: 2700,
        paidBy: demo.getPlayer('Emil').memberId,
        split: { mode: 'equal', memberIds: listMemberIds(demo) },
      }),
  },
  {
    daysAgo: 20,
    run({ admin, getPlayer }) {
      const weights = {
        [getPlayer('Rui').memberId]: 1,
        [getPlayer('Noah').memberId]: 2,
        [getPlayer('Pim').memberId]: 1,
        [getPlayer('Hugo').memberId]: 2,
      };
      return admin.call(receiptsContract.create, {
        title: 'Parking at the cup tie',
        totalCents: 1800,
        paidBy: getPlayer('Rui').memberId,
        split: { mode: 'shares', memberIds: Object.keys(weights), weights },
      });
    },
  },
  {
    daysAgo: 2,
    async run(demo) {
      const { id } = await demo.admin.call(receiptsContract.create, {
        title: 'Drinks after the derby',
        totalCents: 4800,
        paidBy: demo.getPlayer('Sam').memberId,
        split: { mode: 'equal', memberIds: listMemberIds(demo, 12) },
      });
      await payOpenShares(demo, id, ['Jonas', 'Milan', 'Finn', 'Otto']);
    },
  },
];

export const createCostSeedSteps = (): SeedStep[] => [
  ...ROUNDS.flatMap(createRoundSteps),
  ...receiptSteps,
];
