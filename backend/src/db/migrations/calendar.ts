import { IN_MY_TEAMS, IN_TEAMS_I_RUN, IS_MINE, openTo, sameTeam, TEAM_ID } from '../policies';

const EVENT_AND_MEMBER = `
  ${TEAM_ID},
  event_id uuid not null,
  member_id uuid not null,
  ${sameTeam('event_id', 'events')} on delete cascade,
  ${sameTeam('member_id', 'members')}`;

const OFFENCE = `offence text not null check (offence in ('late', 'noShow', 'noAnswer'))`;

export const calendar = `
  create table events (
    id uuid primary key default gen_random_uuid(),
    ${TEAM_ID},
    title text not null,
    type text not null check (type in ('match', 'training', 'social', 'other')),
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at >= starts_at),
    starts_on date not null,
    ends_on date not null,
    all_day boolean not null default false,
    meet_time text,
    answer_by timestamptz,
    players_needed integer,
    location text,
    note text,
    series_id uuid,
    import_key text,
    cancelled_at timestamptz,
    cancellation_reason text,
    nudged_on date,
    has_roll_call boolean not null default false,
    revision integer not null default 0,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    unique (team_id, id)
  );
  create index on events (team_id, starts_on);
  create index on events (series_id) where series_id is not null;
  ${openTo('events', IN_MY_TEAMS)}

  alter table charges add ${sameTeam('event_id', 'events')} on delete set null (event_id);
  create index on charges (event_id) where event_id is not null;

  create table absences (
    id uuid primary key default gen_random_uuid(),
    ${TEAM_ID},
    member_id uuid not null,
    starts_on date not null,
    ends_on date not null check (ends_on >= starts_on),
    reason text,
    unique (team_id, id),
    ${sameTeam('member_id', 'members')}
  );
  ${openTo('absences', IN_MY_TEAMS)}

  create table rsvps (
    ${EVENT_AND_MEMBER},
    answer text not null check (answer in ('yes', 'no', 'maybe')),
    reason text,
    absence_id uuid,
    updated_at timestamptz not null,
    primary key (event_id, member_id) include (team_id, answer),
    ${sameTeam('absence_id', 'absences')} on delete set null (absence_id)
  );
  create index on rsvps (team_id, member_id);
  ${openTo('rsvps', IN_MY_TEAMS)}

  create table roll_call_entries (
    ${EVENT_AND_MEMBER},
    presence text not null check (presence in ('present', 'late', 'absent')),
    primary key (event_id, member_id) include (team_id, presence)
  );
  create index on roll_call_entries (team_id, member_id);
  ${openTo('roll_call_entries', IN_MY_TEAMS)}

  create table roll_call_fines (
    ${EVENT_AND_MEMBER},
    ${OFFENCE},
    primary key (event_id, member_id, offence)
  );
  create index on roll_call_fines (team_id, member_id);
  ${openTo('roll_call_fines', IN_TEAMS_I_RUN)}

  create table roll_call_rules (
    ${TEAM_ID},
    ${OFFENCE},
    rule_id uuid,
    primary key (team_id, offence),
    ${sameTeam('rule_id', 'fine_rules')}
  );
  ${openTo('roll_call_rules', IN_TEAMS_I_RUN)}

  create table calendar_feeds (
    ${TEAM_ID},
    user_id uuid not null references users on delete cascade,
    token text not null unique,
    primary key (user_id, team_id)
  );
  create index on calendar_feeds (team_id);
  ${openTo('calendar_feeds', `${IS_MINE} and ${IN_MY_TEAMS}`)}
`;
