import { sumOf } from '@benchpot/domain/rules/amounts';
import { addDays } from '@benchpot/domain/rules/days';
import { ADMIN_REMINDER_INTERVAL_DAYS, isDaytime } from '@benchpot/domain/rules/reminders';
import { TZDate } from '@date-fns/tz';
import { sql } from 'kysely';
import type { Scope, TeamScope } from '../../db/scope';
import { dayIn } from '../../support/zones';
import { notify } from '../notices/notify';
import { REMINDER_COLUMNS, sendChargeReminders, type RemindedCharge } from './chargeReminders';

const hasRecipient = sql`exists (select from members
  where members.id = charges.member_id and members.status = 'active' and user_id is not null)`;
const isClaimedTransfer = sql`status = 'pending' and method = 'transfer'`;
const adminInterval = sql.lit(ADMIN_REMINDER_INTERVAL_DAYS);
const transferReminderDate = sql`coalesce(admins_notified_on, paid_on) + ${adminInterval}`;
const contestReminderDate = sql`admins_notified_on + ${adminInterval}`;

const ADMIN_NOTICE = { to: 'admins', category: null, important: true } as const;

/** Returns the teams that have a reminder due and whose local time is daytime. */
export async function listTeamIdsToRemind({ db, now }: Scope) {
  const latestLocalDate = addDays(dayIn('UTC', now), 1);
  const { rows } = await sql<{ id: string; timeZone: string; dueOn: string }>`
    select teams.id, time_zone, min(due_on) as due_on
    from (
      select team_id, next_reminder_on as due_on from charges where ${hasRecipient}
      union all
      select team_id, ${contestReminderDate} from charges where contest is not null
      union all
      select team_id, ${transferReminderDate} from payments where ${isClaimedTransfer}
    ) as reminders
    join teams on teams.id = team_id and deleted_at is null
    where due_on <= ${latestLocalDate}
    group by teams.id`.execute(db);
  return rows
    .filter(({ timeZone }) => isDaytime(new TZDate(now, timeZone).getHours()))
    .filter(({ timeZone, dueOn }) => dueOn <= dayIn(timeZone, now))
    .map(team => team.id);
}

async function remindOfOverdueCharges(scope: TeamScope) {
  const { db, team, today } = scope;
  const { rows } = await sql<RemindedCharge>`
    update charges set reminder_count = reminder_count + 1, reminded_on = ${today}
    where team_id = ${team.id} and next_reminder_on <= ${today} and ${hasRecipient}
    returning ${sql.join(REMINDER_COLUMNS.map(column => sql.ref(column)))}`.execute(db);
  await sendChargeReminders(scope, 'chargesOverdue', rows);
}

async function remindOfClaimedTransfers(scope: TeamScope) {
  const { db, team, today } = scope;
  const { rows } = await sql<{ amountCents: number }>`
    update payments set admins_notified_on = ${today}
    where team_id = ${team.id} and ${isClaimedTransfer} and ${transferReminderDate} <= ${today}
    returning amount_cents`.execute(db);
  if (rows.length === 0) return;
  await notify(scope, {
    ...ADMIN_NOTICE,
    kind: 'transfersUnanswered',
    params: { count: rows.length, amount: sumOf(rows, row => row.amountCents) },
    path: 'to-confirm',
  });
}

async function remindOfContestedFines(scope: TeamScope) {
  const { db, team, today } = scope;
  const { rows } = await sql<{ id: string }>`
    update charges set admins_notified_on = ${today}
    where team_id = ${team.id} and contest is not null and ${contestReminderDate} <= ${today}
    returning id`.execute(db);
  const [firstFine] = rows;
  if (!firstFine) return;
  await notify(scope, {
    ...ADMIN_NOTICE,
    kind: 'contestsUnanswered',
    params: { count: rows.length },
    path: rows.length === 1 ? `charges/${firstFine.id}` : 'fines',
  });
}

/** Each `update` claims its rows in the transaction that notifies, so no run sends one twice. */
export async function sendDueReminders(scope: TeamScope) {
  await remindOfOverdueCharges(scope);
  await remindOfClaimedTransfers(scope);
  await remindOfContestedFines(scope);
}
