import { confirmEmail } from '../accountMail';
import { createTeam, joinTeam } from '../apiClient';
import { FOUNDED_DAYS_AGO, type Demo, type SeedStep } from './seedStep';

async function confirmAddresses({ stack, players }: Demo) {
  for (const player of players) await confirmEmail(stack, player);
}

/** Gives the admin a second team, in which he is a plain member. */
async function createSecondTeam({ admin, getPlayer }: Demo) {
  const captain = await createTeam(getPlayer('Luca'), { name: 'Net Gains', sport: 'volleyball' });
  for (const player of [admin, ...['Emil', 'Finn', 'Noah', 'Pim'].map(getPlayer)]) {
    await joinTeam(captain, player);
  }
}

export const createTeamSeedSteps = (): SeedStep[] => [
  { daysAgo: FOUNDED_DAYS_AGO, run: confirmAddresses },
  { daysAgo: 20, run: createSecondTeam },
];
