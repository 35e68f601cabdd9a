import type { Player } from '@benchpot/dev/apiClient';
import { eventsContract } from '@benchpot/domain/contract/events';
import { MAX_MEMBERS } from '@benchpot/domain/contract/fields';
import { membersContract } from '@benchpot/domain/contract/members';
import { teamsContract } from '@benchpot/domain/contract/teams';
import type { Role } from '@benchpot/domain/rules/permissions';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addMemberByName, fineMember, getMember, listMembers, removeMember } from './support';

const server = useServer();

let ada: Player;
let ben: Player;

beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
});

const setRole = (admin: Player, memberId: string, role: Role) =>
  admin.call(membersContract.setRole, { memberId, role });

describe('a member without an account', () => {
  test('can be added in a list', async () => {
    await ada.call(membersContract.addMany, { names: ['Cem', ' Dana '] });
    const names = (await listMembers(ben)).map(member => member.name);
    expect(names).toEqual(['Ada', 'Ben', 'Cem', 'Dana']);
  });

  test('with too long a name makes the whole list invalid', async () => {
    const request = ada.call(membersContract.addMany, { names: ['Cem', 'x'.repeat(41)] });
    await expect(request).rejects.toMatchObject({
      fields: { names: expect.stringContaining('40') },
    });
    expect(await listMembers(ada)).toHaveLength(2);
  });

  test('cannot be added beyond the member limit', async () => {
    const names = Array.from({ length: MAX_MEMBERS - 1 }, (_, index) => `Player ${index}`);
    const request = ada.call(membersContract.addMany, { names });
    await expect(request).rejects.toMatchObject({ code: 'teamFull' });
  });

  test('does not share charges with a namesake', async () => {
    const firstId = await addMemberByName(ada, 'Sam');
    const secondId = await addMemberByName(ada, 'Sam');
    await fineMember(ada, secondId, 250);
    expect(await getMember(ada, firstId)).toMatchObject({ balanceCents: 0 });
    expect(await getMember(ada, secondId)).toMatchObject({ balanceCents: 250 });
  });

  test('can be renamed', async () => {
    const memberId = await addMemberByName(ada, 'Jonsa');
    await ada.call(membersContract.rename, { memberId, name: 'Jonas' });
    expect(await getMember(ada, memberId)).toMatchObject({ name: 'Jonas' });
  });

  test('cannot become an admin', async () => {
    const request = setRole(ada, await addMemberByName(ada, 'Jonas'), 'admin');
    await expect(request).rejects.toMatchObject({ code: 'adminNeedsAccount' });
  });
});

test('an admin cannot rename a member with an account', async () => {
  const request = ada.call(membersContract.rename, { memberId: ben.memberId, name: 'Benny' });
  await expect(request).rejects.toMatchObject({ code: 'memberHasAccount' });
});

describe('roles', () => {
  test('a promoted member can demote the founder', async () => {
    await setRole(ada, ben.memberId, 'admin');
    await setRole(ben, ada.memberId, 'member');
    expect(await listMembers(ben)).toMatchObject([{ role: 'member' }, { role: 'admin' }]);
  });

  test.each([
    ['be demoted', () => setRole(ada, ada.memberId, 'member')],
    ['be removed', () => removeMember(ada, ada.memberId)],
    ['leave', () => ada.call(membersContract.leave, {})],
  ])('the last admin cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: 409, code: 'lastAdmin' });
  });

  /** Holds the team lock until every request waits for it, so that the requests really overlap. */
  async function raceRequests(requestSenders: (() => Promise<unknown>)[]) {
    const { pool } = server.runtime;
    const connection = await pool.connect();
    await connection.query('begin');
    await connection.query('select from teams where id = $1 for update', [ada.teamId]);
    const results = Promise.allSettled(requestSenders.map(sendRequest => sendRequest()));
    const countBlockedRequests = async () => {
      const { rowCount } = await pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount;
    };
    try {
      await expect.poll(countBlockedRequests, { timeout: 10_000 }).toBe(requestSenders.length);
    } finally {
      await connection.query('commit');
      connection.release();
    }
    return results;
  }

  test('two admins who demote each other at the same moment leave one admin', async () => {
    await setRole(ada, ben.memberId, 'admin');
    await raceRequests([
      () => setRole(ada, ben.memberId, 'member'),
      () => setRole(ben, ada.memberId, 'member'),
    ]);
    const roles = (await listMembers(ada)).map(member => member.role);
    expect(roles.sort()).toEqual(['admin', 'member']);
  });

  test('of two admins who leave at the same moment, one is refused', async () => {
    await setRole(ada, ben.memberId, 'admin');
    const results = await raceRequests([
      () => ada.call(membersContract.leave, {}),
      () => ben.call(membersContract.leave, {}),
    ]);
    const rejections = results.filter(result => result.status === 'rejected');
    expect(rejections).toMatchObject([{ reason: { code: 'lastAdmin' } }]);
  });
});

describe('a removed member', () => {
  test('gets 404 on their next request', async () => {
    await removeMember(ada, ben.memberId);
    await expect(ben.call(teamsContract.get, {})).rejects.toMatchObject({ status: 404 });
  });

  test('no longer has the team in their list', async () => {
    await removeMember(ada, ben.memberId);
    expect((await ben.call(teamsContract.list, {})).items).toEqual([]);
  });

  test('has their live stream closed', async () => {
    const response = await fetch(`${server.url}/api/live`, { headers: ben.headers });
    await removeMember(ada, ben.memberId);
    // `text` resolves only when the server ends the stream.
    expect(await response.text()).toContain('event: ready');
  });

  test('can no longer read their calendar feed', async () => {
    const { url } = await ben.call(eventsContract.createFeed, {});
    expect((await fetch(url)).status).toBe(200);
    await removeMember(ada, ben.memberId);
    expect((await fetch(url)).status).toBe(404);
  });

  test('gets no new charges', async () => {
    await removeMember(ada, ben.memberId);
    const request = fineMember(ada, ben.memberId, 250);
    await expect(request).rejects.toMatchObject({ code: 'memberUnavailable' });
  });

  test('stays listed for admins with what they owe', async () => {
    await fineMember(ada, ben.memberId, 250);
    await removeMember(ada, ben.memberId);
    expect(await getMember(ada, ben.memberId)).toMatchObject({
      balanceCents: 250,
      removedOn: expect.any(String),
    });
  });

  test('is not listed for plain members', async () => {
    const memberId = await addMemberByName(ada, 'Cem');
    await removeMember(ada, memberId);
    expect(await getMember(ben, memberId)).toBeUndefined();
  });

  test('is brought back as a plain member, even if they were an admin', async () => {
    await setRole(ada, ben.memberId, 'admin');
    await removeMember(ada, ben.memberId);
    await ada.call(membersContract.restore, { memberId: ben.memberId });
    expect(await getMember(ben, ben.memberId)).toMatchObject({ role: 'member', removedOn: null });
  });
});

test('a member who leaves keeps their balance', async () => {
  await fineMember(ada, ben.memberId, 250);
  await ben.call(membersContract.leave, {}, { idempotencyKey: 'leave' });
  expect(await getMember(ada, ben.memberId)).toMatchObject({
    balanceCents: 250,
    removedOn: expect.any(String),
  });
});
