import { IN_TEAMS_I_RUN, openTo, sameTeam, TEAM_ID } from '../policies';

export const invites = `
  create table invites (
    id uuid primary key default gen_random_uuid(),
    ${TEAM_ID},
    token text not null unique,
    member_id uuid,
    revoked boolean not null default false,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    ${sameTeam('member_id', 'members')}
  );
  create index on invites (team_id, expires_at);
  ${openTo('invites', IN_TEAMS_I_RUN)}
`;
