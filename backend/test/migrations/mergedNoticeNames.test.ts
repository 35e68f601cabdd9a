import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createDatabaseAt } from './support';

const [teamId, userId, sourceId, targetId, namesakeId] = Array.from({ length: 5 }, () =>
  randomUUID(),
);

const INSERT_MERGE_WITH_NOTICES = `
  insert into users (id, email, display_name, language, created_at)
    values ('${userId}', 'ada@example.org', 'Ada', 'en', now());
  insert into teams (id, name, sport, currency, time_zone, created_at)
    values ('${teamId}', 'Veterans', 'Football', 'EUR', 'UTC', now());
  insert into members (id, team_id, name, payment_references, joined_at)
    values ('${targetId}', '${teamId}', 'Jonas Kramer', '{}', now()),
      ('${namesakeId}', '${teamId}', 'Jonas', '{}', now());
  insert into activities (team_id, action, member_id, subject, created_at)
    values ('${teamId}', 'members_merged', '${targetId}', 'Jonas', now());
  insert into notices
      (team_id, user_id, kind, important, params, member_ids_by_param, path, created_at)
    select '${teamId}', '${userId}', 'transferClaimed', false, '{"actor": "Jonas"}',
      jsonb_build_object('actor', actor_id), 'to-confirm', now()
    from unnest(array['${sourceId}', '${namesakeId}']) as actor_id`;

test('a notice from before a merge is reassigned to the target, and that of a namesake is not', async () => {
  const { pool, migrateTo } = await createDatabaseAt('014-chargeSearch');
  const listNotices = async () => (await pool.query('select * from notices order by seq')).rows;
  await pool.query(INSERT_MERGE_WITH_NOTICES);
  const [sourceNotice, namesakeNotice] = await listNotices();

  await migrateTo('015-mergedNoticeNames');
  expect(await listNotices()).toEqual([
    { ...sourceNotice, member_ids_by_param: { actor: targetId } },
    namesakeNotice,
  ]);
});
