import { eventsContract } from '@benchpot/domain/contract/events';
import { confirmEmail } from '../accountMail';
import { createTeam, joinTeam } from '../apiClient';
import { FOUNDED_DAYS_AGO, type Demo, type SeedStep } from './seedStep';

async function confirmAddresses({ stack, players }: Demo) {
  for (const player of players) await confirmEmail(stack, player);
}

/** Gives the admin a second team, in which he is a plain member. */
async function createSecondTeam({ admin, getDate, getPlayer }: Demo) {
  const captain = await createTeam(getPlayer('Luca'), { name: 'Net Gains', sport: 'volleyball' });
  for (const player of [admin, ...['Emil', 'Finn', 'Noah', 'Pim'].map(getPlayer)]) {
    await joinTeam(captain, player);
  }
  await captain.call(eventsContract.create, {
    title: 'Training',
    type: 'training',
    startsAt: `${getDate(5)}T19:00:00Z`,
    endsAt: `${getDate(5)}T20:30:00Z`,
    repeatWeeklyUntil: getDate(60),
  });
}

export const createTeamSeedSteps = (): SeedStep[] => [
  { daysAgo: FOUNDED_DAYS_AGO, run: confirmAddresses },
  { daysAgo: 2, run: createSecondTeam },
];
