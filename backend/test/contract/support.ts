import { prepareSampleRequest } from '@benchpot/dev/samples/index';
import { createFixture } from '@benchpot/dev/samples/fixture';
import { buildRequest } from '@benchpot/dev/apiClient';
import { endpoints } from '@benchpot/domain/contract';

export async function createSampleTeam(server) {
  const [admin, member] = await server.createTeam(['Ada', 'Ben']);
  return createFixture(server, admin, member);
}

/** Sends the sample request of every endpoint, which leaves rows of the team in every table. */
export async function sendEverySample(fixture) {
  for (const { name, endpoint } of endpoints) {
    const { caller, input, file } = await prepareSampleRequest(endpoint, fixture);
    await caller.call(endpoint, input, { file, idempotencyKey: name });
  }
}

/** Sends a prepared request with the session of `user`, to the team `teamId`. */
export async function sendAs(user, teamId, endpoint, { input, file }) {
  const response = await fetch(buildRequest({ ...user, teamId }, endpoint, input, { file }));
  return { status: response.status, body: await response.text() };
}

/** Every table in the public schema, with the columns that name a row's team and user. */
export async function listTables(server) {
  const { rows } = await server.runtime.pool.query(`
    select relname as name, relrowsecurity as "hasRowSecurity",
      case when relname = 'teams' then 'id' else max(attname) filter (where attname = 'team_id') end as "teamColumn",
      case when relname = 'users' then 'id' else max(attname) filter (where attname = 'user_id') end as "userColumn"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
    group by relname, relrowsecurity`);
  return rows;
}

/** Returns a function that hashes, per table, all rows of a team. */
export async function createTeamHasher(server) {
  const columns = (await listTables(server))
    .filter(table => table.teamColumn)
    .map(
      ({ name, teamColumn }) =>
        `(select sum(hashtext(${name}::text)) from ${name} where ${teamColumn} = $1) as ${name}`,
    );
  return async teamId => (await server.runtime.pool.query(`select ${columns}`, [teamId])).rows[0];
}
