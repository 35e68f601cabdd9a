import { id } from '@benchpot/domain/contract/fields';
import * as z from 'zod';
import { readSettings } from './src/config/settings';
import { asSystemInTeam } from './src/db/asSystem';
import { Refusal } from './src/refusals';
import { createRuntime } from './src/runtime';
import { grantPremium } from './src/services/premium';

const MAX_DAY_COUNT = 3650;

const parsedArguments = z
  .tuple([id, z.coerce.number().int().min(1).max(MAX_DAY_COUNT)])
  .safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error(`Usage: npm run grant-premium -- <team id> <days, 1 to ${MAX_DAY_COUNT}>`);
  process.exit(2);
}

const [teamId, dayCount] = parsedArguments.data;
const runtime = createRuntime(readSettings(process.env), { now: () => new Date() }, {});
try {
  const { name, premiumUntil } = await asSystemInTeam(runtime, teamId, async scope => ({
    name: scope.team.name,
    ...(await grantPremium(scope, dayCount)),
  }));
  console.log(`Team ${JSON.stringify(name)} has premium until ${premiumUntil}.`);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  console.error(`No team has the id ${teamId}.`);
  process.exitCode = 1;
} finally {
  await runtime.pool.end();
}
