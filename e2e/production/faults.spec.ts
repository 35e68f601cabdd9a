import { readSettings } from '@benchpot/backend/config/settings';
import { paymentsJobs } from '@benchpot/backend/jobs/payments';
import { createRuntime } from '@benchpot/backend/runtime';
import { createTeamWithPlayers, signUp } from '@benchpot/dev/apiClient';
import { runSql } from '@benchpot/dev/databases';
import { findFreePort } from '@benchpot/dev/production/serverProcess';
import { createRandom } from '@benchpot/dev/random';
import { createMovableClock } from '@benchpot/dev/standIns/clock';
import { createPaymentsAdapter } from '@benchpot/dev/standIns/paymentsAdapter';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { setTimeout as delay } from 'node:timers/promises';
import { createTeamTraffic, retryUntilAnswered } from './faultTraffic';
import { expect, test } from './support';

const { FAULT_SEED = '1' } = process.env;
const TEAM_COUNT = 4;
const CLIENTS_PER_TEAM = 2;
const FAULT_DURATION_MS = 800;

async function createTeam(url) {
  const players = await createTeamWithPlayers(url, ['Ada', 'Ben', 'Cem']);
  await players[0].call(paymentsContract.connectProviderAccount, { account: 'acct_team' });
  for (const player of players)
    await player.call(noticesContract.registerDevice, { deviceToken: player.userId });
  return players;
}

/** Fails the test, through an unhandled rejection, as soon as the server exits without a signal. */
async function startMonitoredServer(deployment, port) {
  const server = await deployment.startServer({ PORT: String(port) });
  server.exitCode.then(code => expect(code, server.getOutput().slice(-2000)).toBeNull());
  return server;
}

function listFaults(deployment, servers) {
  const { env, standIns } = deployment;
  async function killServer(index) {
    await servers[index].stop('SIGKILL');
    servers[index] = await startMonitoredServer(deployment, new URL(servers[index].url).port);
  }
  async function breakServices(mode) {
    standIns.faults.mode = mode;
    Object.assign(standIns.mailbox.faults, { refuse: mode === 'fail', hang: mode === 'hang' });
    await delay(FAULT_DURATION_MS / 4);
    standIns.faults.mode = 'none';
    Object.assign(standIns.mailbox.faults, { refuse: false, hang: false });
  }
  const cutConnections = () =>
    runSql(
      env.DATABASE_URL,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where usename = current_user and pid <> pg_backend_pid()`,
    );
  return [
    () => killServer(0),
    () => killServer(1),
    cutConnections,
    cutConnections,
    () => breakServices('fail'),
    () => breakServices('hang'),
  ];
}

async function runPaymentJobsNextDay({ env, standIns }) {
  const clock = createMovableClock();
  clock.advance({ hours: 25 });
  const runtime = createRuntime(readSettings(env), clock, {
    paymentProvider: createPaymentsAdapter(standIns.url),
  });
  for (const job of paymentsJobs.filter(({ schedule }) => schedule)) await job.run(runtime);
  await runtime.pool.end();
}

test('acknowledged writes survive killed servers, cut connections and failing services', async ({
  deployment,
}, testInfo) => {
  const random = createRandom(`${FAULT_SEED} ${testInfo.repeatEachIndex}`);
  const servers = [
    await startMonitoredServer(deployment, deployment.env.PORT),
    await startMonitoredServer(deployment, await findFreePort()),
  ];
  const serverUrls = servers.map(server => server.url);
  const teams = [];
  while (teams.length < TEAM_COUNT)
    teams.push(createTeamTraffic(await createTeam(deployment.url), serverUrls, random));

  let isRunning = true;
  const runClient = async team => {
    while (isRunning) await team.runRandomAction();
  };
  async function injectFaults() {
    const faults = listFaults(deployment, servers);
    while (faults.length > 0) {
      await delay(FAULT_DURATION_MS + random.below(FAULT_DURATION_MS));
      await faults.splice(random.below(faults.length), 1)[0]();
    }
  }
  await Promise.all([
    injectFaults().finally(() => (isRunning = false)),
    ...teams.flatMap(team => Array.from({ length: CLIENTS_PER_TEAM }, () => runClient(team))),
  ]);
  await runPaymentJobsNextDay(deployment);

  const { DATABASE_URL } = deployment.env;
  for (const url of serverUrls) {
    const { email } = await signUp(url, 'Dan');
    await expect
      .poll(() => deployment.standIns.mailbox.mailsTo(email), { timeout: 60_000 })
      .not.toEqual([]);
  }
  expect(
    await runSql(
      DATABASE_URL,
      `select id from charges where status = 'processing' or held_by is not null`,
    ),
  ).toEqual([]);
  for (const { admin, acknowledged } of teams) {
    const storedRows = await runSql(
      DATABASE_URL,
      `select reason as label from charges where team_id = $1 and kind = 'fine'
       union all select note from payments where team_id = $1 and note is not null
       union all select title from cash_entries where team_id = $1 and kind = 'income'
       union all select title from receipts where team_id = $1`,
      [admin.teamId],
    );
    const kitty = await retryUntilAnswered(() => admin.call(kittyContract.get, {}));
    expect(acknowledged.labels.length).toBeGreaterThan(0);
    expect(storedRows.map(row => row.label).sort()).toEqual(acknowledged.labels.sort());
    expect(kitty.potCents).toBe(acknowledged.potCents);
    expect(kitty.potCents + kitty.outstandingCents - kitty.creditCents).toBe(
      acknowledged.earnedCents,
    );
  }
});
