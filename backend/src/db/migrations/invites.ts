import { IN_TEAMS_I_RUN, openTo, TEAM_ID } from '../policies';

export const invites = `
  create table invites (
    id uuid primary key default gen_random_uuid(),
    ${TEAM_ID},
    token text not null unique,
    revoked boolean not null default false,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on invites (team_id);
  ${openTo('invites', IN_TEAMS_I_RUN)}
`;
