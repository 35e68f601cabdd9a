import { IN_MY_TEAMS, openTo, sameTeam, TEAM_ID } from '../policies';

export const duties = `
  create table duty_types (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    name text not null,
    icon text not null,
    assignee_count integer not null check (assignee_count > 0),
    archived boolean not null default false,
    unique (team_id, id)
  );
  ${openTo('duty_types', IN_MY_TEAMS, 'select, insert, update')}

  create table duty_assignments (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    duty_type_id uuid not null,
    event_id uuid,
    scheduled_on date,
    member_id uuid not null,
    done boolean not null default false,
    -- An assignment with an event stores no date, so it follows the event when that moves.
    check (num_nonnulls(event_id, scheduled_on) = 1),
    unique (team_id, event_id, duty_type_id, member_id),
    unique (team_id, member_id, duty_type_id, scheduled_on),
    ${sameTeam('duty_type_id', 'duty_types')},
    ${sameTeam('event_id', 'events')} on delete cascade,
    ${sameTeam('member_id', 'members')}
  );
  ${openTo('duty_assignments', IN_MY_TEAMS)}
`;
