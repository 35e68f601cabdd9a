import { createClient, createTeamWithPlayers, buildRequest } from '@benchpot/dev/apiClient';
import { runSql } from '@benchpot/dev/databases';
import { createDeployment } from '@benchpot/dev/production/deployment';
import { findFreePort, ROOT_DIRECTORY } from '@benchpot/dev/production/serverProcess';
import { createReceipt } from '@benchpot/dev/samples/costs';
import { createFixture, createPhotoFile } from '@benchpot/dev/samples/fixture';
import { authContract } from '@benchpot/domain/contract/auth';
import { fixturesContract } from '@benchpot/domain/contract/fixtures';
import { importsContract } from '@benchpot/domain/contract/imports';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { membersContract } from '@benchpot/domain/contract/members';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { createStatementFile } from '@benchpot/dev/samples/imports';
import { prepareSampleRequest } from '@benchpot/dev/samples/index';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, test } from './support';

async function createSampleTeam({ url, standIns }) {
  const [admin, member] = await createTeamWithPlayers(url, ['Ada', 'Ben']);
  return createFixture(standIns, admin, member);
}

const runNode = (args, env) =>
  spawnSync(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    env,
    encoding: 'utf8',
    timeout: 60_000,
  });

for (const [settings, expectedMessage] of [
  [{ SMTP_URL: '' }, 'SMTP_URL: is required'],
  [{ PUBLIC_URL: 'http://kitty.example.org' }, 'PUBLIC_URL: must use https://'],
  [{ PUBLIC_URL: 'https://kitty.example.org' }, 'TRUSTED_PROXIES: must count'],
]) {
  test(`the server does not start with ${JSON.stringify(settings)}`, async ({ deployment }) => {
    await expect(deployment.startServer(settings)).rejects.toThrow(expectedMessage);
  });
}

test('without adapters the server starts and logs what is off', async ({ deployment }) => {
  const server = await deployment.startServer({ ADAPTERS_MODULE: '' });
  expect(server.getOutput()).toMatch(/payment links are off.*purchases are off.*push is off/s);
});

test('two servers that start together on an empty database both become ready', async ({
  deployment,
}) => {
  const servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer({ PORT: String(await findFreePort()) }),
  ]);
  for (const { url } of servers) expect((await fetch(`${url}/api/health`)).status).toBe(200);
});

test('SIGTERM lets an open request finish', async ({ deployment }) => {
  const server = await deployment.startServer();
  const [ada] = await createTeamWithPlayers(server.url, ['Ada']);
  const lockHolder = new pg.Client(deployment.env.DATABASE_URL);
  await lockHolder.connect();
  await lockHolder.query('begin; select from teams for update');
  const blockedRequest = ada.call(membersContract.add, { name: 'Jonas' });
  const waitingQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => runSql(deployment.env.DATABASE_URL, waitingQuery)).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.getOutput).toContain('Finishing open requests');
  await lockHolder.end();

  expect(await blockedRequest).toHaveProperty('id');
  expect(await exitCode).toBe(0);
});

test('behind a proxy, rate limits count per client address', async ({ deployment }) => {
  const { url } = await deployment.startServer({ TRUSTED_PROXIES: '1' });
  async function guessToken(forwardedFor) {
    const target = { url, headers: { 'x-forwarded-for': forwardedFor } };
    return (await fetch(buildRequest(target, authContract.getLink, { token: 'wrong' }))).status;
  }
  for (let count = 0; count < 300; count++) await guessToken('192.0.2.1');

  expect(await guessToken('192.0.2.99, 192.0.2.1')).toBe(429);
  expect(await guessToken('192.0.2.2')).not.toBe(429);
});

test('the log holds no session token, invite token or e-mail address', async ({ deployment }) => {
  const server = await deployment.startServer();
  const [ada] = await createTeamWithPlayers(server.url, ['Ada', 'Ben']);
  const [invite] = await runSql(deployment.env.DATABASE_URL, 'select token from invites');
  await server.stop();

  expect(server.getOutput()).toContain('/api/invites/:token/join');
  for (const secret of [ada.token, invite.token, ada.email])
    expect(server.getOutput()).not.toContain(secret);
});

test('the association files name the apps in the settings', async ({ deployment, request }) => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { url } = await deployment.startServer({
    APPLE_APP_ID: 'ABCDE12345.app.benchpot',
    ANDROID_CERT_FINGERPRINTS: fingerprint,
  });
  const manifest = readFileSync(
    `${ROOT_DIRECTORY}/mobile/android/app/src/main/AndroidManifest.xml`,
    'utf8',
  );
  const components = [...manifest.matchAll(/pathPrefix="(.+?)"/g)].map(match => ({
    '/': `${match[1]}*`,
  }));

  expect(
    await (await request.get(`${url}/.well-known/apple-app-site-association`)).json(),
  ).toMatchObject({
    applinks: { details: [{ appIDs: ['ABCDE12345.app.benchpot'], components }] },
  });
  expect(await (await request.get(`${url}/.well-known/assetlinks.json`)).json()).toMatchObject([
    { target: { package_name: 'app.benchpot', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test('the web app has a content policy, and its scripts are compressed and cached', async ({
  deployment,
  request,
}) => {
  const { url } = await deployment.startServer();
  const page = await request.get(`${url}/teams/any/fines`);
  const script = await request.get(url + /src="(\/assets\/.+?\.js)"/.exec(await page.text())[1]);

  expect(page.headers()['content-security-policy']).toContain("default-src 'self'");
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('the bundled server finds its parser processes and report fonts', async ({ deployment }) => {
  await deployment.startServer();
  const fixture = await createSampleTeam(deployment);
  const { caller, input, file } = await prepareSampleRequest(fixturesContract.preview, fixture);
  const statement = await caller.call(
    importsContract.previewStatement,
    {},
    { file: createStatementFile(fixture, 3) },
  );
  const report = await fetch(
    `${caller.url}/api/teams/${caller.teamId}/exports/season-report.pdf`,
    caller,
  );

  expect((await caller.call(fixturesContract.preview, input, { file })).events).toHaveLength(1);
  expect(statement.transactions).toHaveLength(3);
  expect(await report.text()).toMatch(/^%PDF/);
});

test('the operator grants premium with a command', async ({ deployment }) => {
  await deployment.startServer();
  const [ada] = await createTeamWithPlayers(deployment.url, ['Ada']);
  expect(runNode(['dist/grantPremium.js', ada.teamId, '30'], deployment.env).status).toBe(0);
  expect(await ada.call(teamsContract.get, {})).toMatchObject({ isPremium: true });
});

test('the development server refuses a database that production has used', async ({
  deployment,
}) => {
  await deployment.startServer();
  const result = runNode(['--import=tsx', 'dev/server.ts'], {
    DATABASE_URL: deployment.env.DATABASE_URL,
    PORT: '0',
  });
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('A production server has used'),
  });
});

test('a dump restored into an empty database has the same figures and photos', async ({
  deployment,
}) => {
  await deployment.startServer();
  const fixture = await createSampleTeam(deployment);
  const { admin } = fixture;
  const { receiptId } = await createReceipt(fixture);
  await admin.call(receiptsContract.setPhoto, { receiptId }, { file: await createPhotoFile() });
  await fixture.createOverpayment();
  async function readTeam(url) {
    const photo = await fetch(
      `${url}/api/teams/${admin.teamId}/receipts/${receiptId}/photo`,
      admin,
    );
    expect(photo.status).toBe(200);
    return [
      await createClient(url, admin).call(kittyContract.get, {}),
      Buffer.from(await photo.arrayBuffer()),
    ];
  }

  const restored = await createDeployment();
  try {
    const dump = execFileSync('pg_dump', ['--format=custom', deployment.env.DATABASE_URL]);
    execFileSync(
      'pg_restore',
      ['--no-owner', '--single-transaction', '--dbname', restored.env.DATABASE_URL],
      { input: dump },
    );
    await restored.startServer();
    expect(await readTeam(restored.url)).toEqual(await readTeam(deployment.url));
  } finally {
    await restored.stop();
  }
});
