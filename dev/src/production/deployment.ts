import { REQUEST_ROLE } from '@benchpot/backend/db/policies';
import { build } from 'esbuild';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findDatabaseUrl, runSql, withDatabaseName } from '../databases';
import {
  findFreePort,
  ROOT_DIRECTORY,
  startServerProcess,
  type ServerProcess,
} from './serverProcess';
import { startStandInHost } from './standInHost';

async function buildAdaptersModule(outputDirectory: string) {
  const outfile = join(outputDirectory, 'adapters.mjs');
  await build({
    entryPoints: [join(ROOT_DIRECTORY, 'dev/src/production/adapters.ts')],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
  });
  return outfile;
}

/** Creates a role and its database as docs/running.md describes: the owner is no superuser. */
async function createOwnedDatabase() {
  const adminUrl = withDatabaseName(await findDatabaseUrl(), 'postgres');
  const name = `benchpot_scratch_${randomBytes(6).toString('hex')}`;
  const url = new URL(withDatabaseName(adminUrl, name));
  url.username = name;
  url.password = randomBytes(12).toString('hex');

  await runSql(
    adminUrl,
    `create role ${name} login createrole password '${url.password}' role current_user`,
  );
  await runSql(adminUrl, `create database ${name} owner ${name}`);
  // From PostgreSQL 16, CREATEROLE does not cover a role that another database's owner created.
  const existingRoles = await runSql(
    adminUrl,
    `select from pg_roles where rolname = '${REQUEST_ROLE}'`,
  );
  if (existingRoles.length > 0) await runSql(adminUrl, `grant ${REQUEST_ROLE} to ${name}`);

  async function drop() {
    await runSql(adminUrl, `drop database ${name} with (force)`);
    await runSql(adminUrl, `drop role ${name}`);
  }
  return { url: url.href, drop };
}

/** An empty database, an SMTP server and stand-in services for the build in `dist/`. */
export async function createDeployment() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const database = await createOwnedDatabase();
  const standIns = await startStandInHost(url);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'benchpot-'));
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    PORT: String(port),
    SMTP_URL: standIns.mailbox.smtpUrl,
    MAIL_FROM: 'Benchpot <hello@benchpot.test>',
    ADAPTERS_MODULE: await buildAdaptersModule(temporaryDirectory),
    STAND_IN_HOST_URL: standIns.url,
  };
  const servers: ServerProcess[] = [];

  return {
    url,
    env,
    standIns,
    async startServer(envOverrides: Record<string, string> = {}) {
      const server = await startServerProcess({ ...env, ...envOverrides });
      servers.push(server);
      return server;
    },
    async stop() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await standIns.stop();
      await database.drop();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
