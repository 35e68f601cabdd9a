import { prepareSampleRequest } from '@benchpot/dev/samples/index';
import { endpoints } from '@benchpot/domain/contract';
import { isWrite } from '@benchpot/domain/contract/endpoint';
import { beforeAll, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createSampleTeam, createTeamHasher, sendAs } from './support';

const ID_FIELD = /Ids?":/;

// Samples act on the team or on the admin's own data. A plain member may repeat only these writes.
const WRITES_OPEN_TO_MEMBERS = [
  'fines.give',
  'members.leave',
  'notices.markRead',
  'notices.updatePreferences',
  'events.createFeed',
  'events.revokeFeed',
];

const server = useServer();
let fixture, otherAdmin, hashTeam;

beforeAll(async () => {
  fixture = await createSampleTeam(server);
  [otherAdmin] = await server.createTeam(['Olga']);
  hashTeam = await createTeamHasher(server);
});

async function listAdminSecrets() {
  const { rows } = await server.runtime.pool.query(
    `select token from invites union all select token from statement_links
     union all select token from calendar_feeds where user_id = $1`,
    [fixture.admin.userId],
  );
  return [fixture.admin.email, 'acct_sample', ...rows.map(row => row.token)];
}

describe.each(endpoints)('$name', ({ name, endpoint }) => {
  const isTeamEndpoint = endpoint.access === 'team';
  let request;
  beforeAll(async () => {
    request = await prepareSampleRequest(endpoint, fixture);
  });
  const sendToTeam = user => sendAs(user, fixture.admin.teamId, endpoint, request);

  if (endpoint.access !== 'public') {
    test('refuses a request without a session', async () => {
      expect((await sendToTeam(server.anonymousClient)).status).toBe(401);
    });
  }

  if (endpoint.path.includes(':token')) {
    test('refuses an unknown token', async () => {
      const input = { ...request.input, token: 'unknown' };
      expect([400, 404, 410]).toContain(
        (await sendAs(otherAdmin, undefined, endpoint, { input })).status,
      );
    });
  }

  if (endpoint.path.includes(':teamId')) {
    test("answers 404 to another team's admin", async () => {
      expect((await sendToTeam(otherAdmin)).status).toBe(404);
    });
  }

  if (isTeamEndpoint) {
    test("neither changes nor reveals the team when its ids are sent to another team's path", async () => {
      const hashesBefore = await hashTeam(fixture.admin.teamId);
      const { status, body } = await sendAs(otherAdmin, otherAdmin.teamId, endpoint, {
        ...request,
        // The other team must outlive the sample that deletes a team by its name.
        input: name === 'teamSettings.delete' ? { name: 'Another name' } : request.input,
      });
      const hasIds = ID_FIELD.test(JSON.stringify(request.input));
      expect(status).toBeLessThan(500);
      if (hasIds && isWrite(endpoint)) expect(status).toBeGreaterThanOrEqual(400);
      expect(body).not.toMatch(new RegExp(`${fixture.admin.memberId}|${fixture.member.memberId}`));
      expect(await hashTeam(fixture.admin.teamId)).toEqual(hashesBefore);
    });
  }

  if (isTeamEndpoint && isWrite(endpoint) && !WRITES_OPEN_TO_MEMBERS.includes(name)) {
    test('refuses a plain member', async () => {
      expect([400, 403, 404]).toContain((await sendToTeam(fixture.member)).status);
    });
  }

  if (isTeamEndpoint && !isWrite(endpoint)) {
    test("shows a plain member none of the admin's secrets", async () => {
      const { status, body } = await sendToTeam(fixture.member);
      if (endpoint.permission === 'admin') expect(status).toBe(403);
      expect((await listAdminSecrets()).filter(secret => body.includes(secret))).toEqual([]);
    });
  }

  test('accepts the same request from its rightful caller', async () => {
    const { caller, input, file } = request;
    await expect(caller.call(endpoint, input, { file })).resolves.toBeTypeOf('object');
  });
});
