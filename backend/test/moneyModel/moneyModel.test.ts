import type { Player } from '@benchpot/dev/apiClient';
import { createRandom } from '@benchpot/dev/random';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/paging';
import { useServer } from '../support/server';
import type { Action, ActionContext } from './action';
import { bookkeepingActions } from './bookkeepingActions';
import { chargeActions } from './chargeActions';
import { createGoalActions } from './goalActions';
import { memberActions } from './memberActions';
import { mergeActions } from './mergeActions';
import { MoneyModel } from './model';
import { createPaymentActions } from './paymentActions';
import { createReceiptActions } from './receiptActions';
import { createRoundActions } from './roundActions';

const SEEDS = (process.env.MONEY_MODEL_SEEDS ?? '1,2,3').split(',');
const STEP_COUNT = 200;
const START_DATE = '2027-03-01';

const server = useServer();

/** Called once per seed, so that a factory of actions can keep state for one run. */
const createActions = (): Action[] => [
  ...chargeActions,
  ...bookkeepingActions,
  ...createReceiptActions(),
  ...createRoundActions(),
  ...createGoalActions(),
  ...createPaymentActions(),
  ...memberActions,
  ...mergeActions,
];

async function createContext(seed: string): Promise<ActionContext> {
  server.clock.set(`${START_DATE}T11:00:00Z`);
  const players = await server.createTeam(['Ada', 'Ben', 'Cem', 'Dan', 'Eva']);
  const model = new MoneyModel(
    players.map(player => player.memberId),
    START_DATE,
  );
  return { server, admin: players[0], players, model, random: createRandom(seed) };
}

function pickAction({ model, random }: ActionContext, actions: Action[]) {
  const applicableActions = actions.filter(action => action.listTargets(model).length > 0);
  return random.pick(
    applicableActions.flatMap(action => Array<Action>(action.weight ?? 1).fill(action)),
  );
}

/** Copies the server's ids to the model's new charges. Both sides order a member's charges alike. */
async function assignChargeIds(admin: Player, model: MoneyModel) {
  const knownIds = new Set(model.charges.map(charge => charge.id));
  const newCharges = model.charges.filter(charge => !charge.id);
  if (newCharges.length === 0) return;
  const unpaidCharges = await listAllItems(admin, chargesContract.list, { status: 'unpaid' });
  for (const charge of newCharges) {
    const actual = unpaidCharges.findLast(
      ({ id, memberId }) => memberId === charge.memberId && !knownIds.has(id),
    );
    expect(actual).toMatchObject({ kind: charge.kind, amountCents: charge.amountCents });
    charge.id = actual.id;
    knownIds.add(actual.id);
  }
}

async function expectFiguresToMatch(admin: Player, model: MoneyModel) {
  const kitty = await admin.call(kittyContract.get, {});
  expect(kitty).toMatchObject(model.getTotals());
  for (const memberId of model.memberIds) {
    const member = kitty.members.find(({ id }) => id === memberId);
    expect(member?.balanceCents ?? 0, 'balanceCents').toBe(model.getBalanceCents(memberId));
    expect(member?.creditCents ?? 0, 'creditCents').toBe(model.getCreditCents(memberId));
  }
  const netWorthCents = kitty.potCents + kitty.outstandingCents - kitty.creditCents;
  expect(netWorthCents, 'pot + outstanding − credits').toBe(model.getNetWorthCents());
}

test.each(SEEDS)('the figures match the model after each random action (seed %s)', async seed => {
  const context = await createContext(seed);
  const { admin, model, random } = context;
  const actions = createActions();
  for (let step = 1; step <= STEP_COUNT; step++) {
    const action = pickAction(context, actions);
    try {
      await action.run(context, random.pick(action.listTargets(model)));
      await assignChargeIds(admin, model);
      await expectFiguresToMatch(admin, model);
    } catch (cause) {
      throw new Error(`Seed ${seed} failed at step ${step}, "${action.name}".`, { cause });
    }
  }
});
