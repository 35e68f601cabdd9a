import { IN_MY_TEAMS, IS_MINE, openTo, REQUEST_ROLE, TEAM_ID } from '../policies';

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
    path text not null,
    created_at timestamptz not null,
    read_at timestamptz
  );
  create index on notices (user_id, team_id, seq);
  ${openTo('notices', `${IS_MINE} and ${IN_MY_TEAMS}`, 'select, insert, update')}
  create policy tell_teammates on notices for insert to ${REQUEST_ROLE} with check (${IN_MY_TEAMS});
`;
