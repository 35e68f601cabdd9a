import { dayIn } from '@benchpot/backend/support/zones';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { addDays } from '@benchpot/domain/rules/days';
import { foldText } from '@benchpot/domain/rules/names';
import { asPlayer, createTeam, signUp } from '../apiClient';
import { createRandom } from '../random';
import type { Stack } from '../stack';
import { calendarScenes } from './calendar';
import { costsScenes } from './costs';
import { dutiesScenes } from './duties';
import { finesScenes } from './fines';
import { goalsScenes } from './goals';
import { kittyScenes } from './kitty';
import { membersScenes } from './members';
import { paymentsScenes } from './payments';
import { FOUNDED_DAYS_AGO, type Demo } from './story';
import { teamsScenes } from './teams';

const TIME_ZONE = 'Europe/Amsterdam';
const TEAMMATES =
  'Sam Brandt, Jonas Kramer, Milan Okafor, Luca Petit, Tariq Amrani, Rui Nunes, Emil Weber, ' +
  'Ben de Wit, Finn Larsen, Noah Bakker, Otto Lindqvist, Pim Jansen, Kees Mulder, Arno Claes, ' +
  'Gus Whelan, Hugo Marchand, Łukasz Nowak';

const firstNameOf = (name: string) => name.replace(/ .*/, '');
export const demoEmailOf = (name: string) => `${foldText(firstNameOf(name))}@benchpot.test`;

/** Plays a season up to today through the real API. */
export async function seedDemo(stack: Stack): Promise<Demo> {
  const { clock, url } = stack;
  const today = dayIn(TIME_ZONE, new Date());
  const goBack = (days: number) => {
    clock.reset();
    clock.advance({ days: -days });
  };
  const enrol = (name: string) => signUp(url, name, demoEmailOf(name));

  goBack(FOUNDED_DAYS_AGO);
  const admin = await createTeam(await enrol('Daan Visser'), {
    timeZone: TIME_ZONE,
    accountHolder: 'Veterans team account',
    iban: 'NL91ABNA0417164300',
  });
  const { token } = await admin.call(invitesContract.create, {});
  const players = [admin];
  for (const name of TEAMMATES.split(', ')) {
    const account = await enrol(name);
    await account.call(invitesContract.join, { token });
    players.push(await asPlayer(account, admin.teamId));
  }

  const demo: Demo = {
    stack,
    admin,
    players,
    day: offset => addDays(today, offset),
    pick: createRandom('demo').pick,
    player(name) {
      const player = players.find(candidate => firstNameOf(candidate.name) === name);
      if (!player) throw new Error(`${name} is not in the demo team.`);
      return player;
    },
  };
  const stories = [
    teamsScenes,
    membersScenes,
    finesScenes,
    calendarScenes,
    dutiesScenes,
    costsScenes,
    goalsScenes,
    kittyScenes,
    paymentsScenes,
  ];
  const scenes = stories.flatMap(story => {
    const { pick } = createRandom(story.name);
    return story().map(scene => ({ ...scene, pick }));
  });
  for (const { daysAgo, play, pick } of scenes.sort((a, b) => b.daysAgo - a.daysAgo)) {
    goBack(daysAgo);
    await play({ ...demo, pick });
  }
  clock.reset();
  return demo;
}
