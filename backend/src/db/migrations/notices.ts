import {
  IN_MY_TEAMS,
  IN_TEAMS_I_RUN,
  IS_MINE,
  openTo,
  REQUEST_ROLE,
  sameTeam,
  TEAM_ID,
} from '../policies';

export const notices = `
  create table notices (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    user_id uuid not null references users on delete cascade,
    kind text not null,
    category text,
    important boolean not null,
    params jsonb not null,
    member_ids_by_param jsonb not null default '{}',
    path text not null,
    charge_ids uuid[],
    created_at timestamptz not null,
    read_at timestamptz,
    fallback_mail_queued boolean not null default false,
    unsubscribe_token_hash bytea
  );
  create index on notices (user_id, team_id, seq);
  create index notices_unread on notices (user_id, team_id) where read_at is null;
  create unique index on notices (unsubscribe_token_hash) where unsubscribe_token_hash is not null;
  ${openTo('notices', `${IS_MINE} and ${IN_MY_TEAMS}`, 'select, insert, update')}
  create policy notify_members on notices for insert to ${REQUEST_ROLE} with check (${IN_MY_TEAMS});

  create table notification_preferences (
    ${TEAM_ID},
    user_id uuid not null references users on delete cascade,
    fines boolean not null default true,
    events boolean not null default true,
    rounds boolean not null default true,
    reminders boolean not null default true,
    duties boolean not null default true,
    other_mail boolean not null default true,
    primary key (user_id, team_id)
  );
  ${openTo('notification_preferences', `${IS_MINE} and ${IN_MY_TEAMS}`, 'select, insert, update')}

  create table devices (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    session_id uuid not null references sessions on delete cascade,
    token text not null,
    token_hash bytea not null unique
  );
  create index on devices (user_id);
  create index on devices (session_id);
  ${openTo('devices', IS_MINE, 'select, delete')}

  -- One job per device, so a retry repeats no other delivery. A trigger costs the request no round
  -- trip, and can read the recipients' devices, which the request role cannot.
  create function enqueue_notice_deliveries() returns trigger
  language plpgsql security definer set search_path = public, pg_temp as $$
  begin
    perform enqueue_job(
        case when devices.id is null then 'mail_notice' else 'push_notice' end,
        json_build_object('noticeId', new_notices.id, 'deviceId', devices.id))
      from new_notices
      join users on users.id = new_notices.user_id
      left join devices on devices.user_id = users.id
      where devices.id is not null or (important and email_confirmed_at is not null)
      order by new_notices.seq;
    return null;
  end $$;
  create trigger enqueue_deliveries after insert on notices referencing new table as new_notices
    for each statement execute function enqueue_notice_deliveries();

  -- At most 3 automatic reminders, 7 days apart, from the first overdue day.
  alter table charges
    add column reminder_count integer not null default 0,
    add column reminded_on date,
    add column next_reminder_on date generated always as (
      case when status = 'open' and held_by is null and contest is null
        and overdue_from is not null and reminder_count < 3
      then greatest(overdue_from, reminded_on + 7) end) stored,
    add column admins_notified_on date;
  create index charges_to_remind on charges (next_reminder_on) include (team_id, member_id)
    where next_reminder_on is not null;
  create index charges_contested on charges (team_id) where contest is not null;

  alter table payments add column admins_notified_on date;

  create table manual_reminders (
    id uuid primary key default gen_random_uuid(),
    ${TEAM_ID},
    member_id uuid not null,
    sent_on date not null,
    ${sameTeam('member_id', 'members')}
  );
  create index on manual_reminders (team_id, sent_on);
  ${openTo('manual_reminders', IN_TEAMS_I_RUN)}
`;
