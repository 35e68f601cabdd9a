import { closed, IN_MY_TEAMS, openTo, sameTeam, TEAM_ID } from '../policies';

export const goals = `
  create table goals (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    name text not null,
    target_cents integer not null check (target_cents > 0),
    contribution_cents integer not null check (contribution_cents > 0),
    period text not null check (period in ('weekly', 'monthly')),
    starts_on date not null,
    deadline date not null check (deadline >= starts_on),
    next_period_on date not null,
    status text not null default 'active' check (status in ('active', 'inactive', 'cancelled')),
    notified_target_cents integer not null default 0,
    created_by uuid,
    created_at timestamptz not null,
    ${sameTeam('created_by', 'members')}
  );
  create index on goals (team_id, seq);
  create index on goals (next_period_on) where status = 'active' and next_period_on <= deadline;
  ${openTo('goals', IN_MY_TEAMS, 'select, insert, update')}

  create table purchases (
    purchase_id text primary key,
    ${TEAM_ID},
    purchase_token text not null,
    expires_at timestamptz not null,
    verified_at timestamptz not null
  );
  create index on purchases (team_id);
  create index on purchases (expires_at);
  ${closed('purchases')}

  create table premium_lapses (
    ${TEAM_ID},
    processed_at timestamptz not null,
    primary key (team_id, processed_at)
  );
  ${closed('premium_lapses')}
  create index on teams (premium_until) where premium_until is not null;
`;
