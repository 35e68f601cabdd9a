import { IN_MY_TEAMS, openTo, TEAM_ID } from '../policies';

export const fines = `
  create table fine_rules (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    name text not null,
    default_amount_cents integer not null check (default_amount_cents > 0),
    archived boolean not null default false,
    unique (team_id, id)
  );
  ${openTo('fine_rules', IN_MY_TEAMS, 'select, insert, update')}

  create index charges_counted_fines on charges (team_id, charged_on)
    include (member_id, source_id, amount_cents, paid_cents, times)
    where kind = 'fine' and status <> 'void';
`;
