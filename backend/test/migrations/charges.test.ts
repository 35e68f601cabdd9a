import { expect, test } from 'vitest';
import { createDatabaseAt } from './support';

const INSERT_PART_PAID_FINE = `
  with team as (
    insert into teams (name, sport, currency, time_zone, created_at)
    values ('Veterans', 'Football', 'EUR', 'UTC', now()) returning id
  ), member as (
    insert into members (team_id, name, payment_references, joined_at)
    select id, 'Ben', '{}', now() from team returning id, team_id
  )
  insert into charges
    (team_id, member_id, kind, amount_cents, paid_cents, reason, note, charged_on, created_at)
  select team_id, id, 'fine', 250, 100, 'Café', 'Zu spät', current_date, now() from member`;

test('a charge stored under the previous schema keeps its values and gets a search text', async () => {
  const { pool, migrateTo } = await createDatabaseAt('013-imports');
  const listRows = async (table: string) => (await pool.query(`select * from ${table}`)).rows;
  await pool.query(INSERT_PART_PAID_FINE);
  const [charge] = await listRows('charges');
  const totals = await listRows('charge_totals');

  await migrateTo('014-chargeSearch');
  expect(await listRows('charges')).toEqual([{ ...charge, search_text: 'cafe zu spat' }]);
  expect(await listRows('charge_totals')).toEqual(totals);
});

test('a charge is unchanged when the source index is replaced', async () => {
  const { pool, migrateTo } = await createDatabaseAt('015-mergedNoticeNames');
  const listCharges = async () => (await pool.query('select * from charges')).rows;
  await pool.query(INSERT_PART_PAID_FINE);
  const [charge] = await listCharges();

  await migrateTo('016-chargeSourceIndex');
  expect(await listCharges()).toEqual([charge]);
});
