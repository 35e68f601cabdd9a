import { dayIn } from '@benchpot/backend/support/zones';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { addDays } from '@benchpot/domain/rules/days';
import { foldText } from '@benchpot/domain/rules/names';
import { getPlayerInTeam, createTeam, signUp } from '../apiClient';
import { createRandom } from '../random';
import type { Stack } from '../stack';
import { createCalendarSeedSteps } from './calendar';
import { createCostSeedSteps } from './costs';
import { createDutySeedSteps } from './duties';
import { createFineSeedSteps } from './fines';
import { createGoalSeedSteps } from './goals';
import { createKittySeedSteps } from './kitty';
import { createMemberSeedSteps } from './members';
import { createPaymentSeedSteps } from './payments';
import { FOUNDED_DAYS_AGO, type Demo } from './seedStep';
import { createTeamSeedSteps } from './teams';

const TIME_ZONE = 'Europe/Amsterdam';
const TEAMMATES =
  'Sam Brandt, Jonas Kramer, Milan Okafor, Luca Petit, Tariq Amrani, Rui Nunes, Emil Weber, ' +
  'Ben de Wit, Finn Larsen, Noah Bakker, Otto Lindqvist, Pim Jansen, Kees Mulder, Arno Claes, ' +
  'Gus Whelan, Hugo Marchand, Łukasz Nowak';

const getFirstName = (name: string) => name.replace(/ .*/, '');
export const getDemoEmail = (name: string) => `${foldText(getFirstName(name))}@benchpot.test`;

/** Creates the demo team and its history up to today through the HTTP API. */
export async function seedDemo(stack: Stack): Promise<Demo> {
  const { clock, url } = stack;
  const today = dayIn(TIME_ZONE, new Date());
  const setClockDaysAgo = (days: number) => {
    clock.reset();
    clock.advance({ days: -days });
  };
  const createAccount = (name: string) => signUp(url, name, getDemoEmail(name));

  setClockDaysAgo(FOUNDED_DAYS_AGO);
  const admin = await createTeam(await createAccount('Daan Visser'), {
    timeZone: TIME_ZONE,
    accountHolder: 'Veterans team account',
    iban: 'NL91ABNA0417164300',
  });
  const { token } = await admin.call(invitesContract.create, {});
  const players = [admin];
  for (const name of TEAMMATES.split(', ')) {
    const account = await createAccount(name);
    await account.call(invitesContract.join, { token });
    players.push(await getPlayerInTeam(account, admin.teamId));
  }

  const demo: Demo = {
    stack,
    admin,
    players,
    getDate: dayOffset => addDays(today, dayOffset),
    pickRandom: createRandom('demo').pick,
    getPlayer(name) {
      const player = players.find(candidate => getFirstName(candidate.name) === name);
      if (!player) throw new Error(`No demo player has the first name "${name}".`);
      return player;
    },
  };
  const stepFactories = [
    createTeamSeedSteps,
    createMemberSeedSteps,
    createFineSeedSteps,
    createCalendarSeedSteps,
    createDutySeedSteps,
    createCostSeedSteps,
    createGoalSeedSteps,
    createKittySeedSteps,
    createPaymentSeedSteps,
  ];
  // One generator per feature, so that a change to one feature leaves the others' data unchanged.
  const steps = stepFactories.flatMap(createSteps => {
    const pickRandom = createRandom(createSteps.name).pick;
    return createSteps().map(step => ({ ...step, pickRandom }));
  });
  for (const { daysAgo, run, pickRandom } of steps.sort((a, b) => b.daysAgo - a.daysAgo)) {
    setClockDaysAgo(daysAgo);
    await run({ ...demo, pickRandom });
  }
  clock.reset();
  return demo;
}
