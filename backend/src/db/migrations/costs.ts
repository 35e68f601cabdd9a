import { IN_MY_TEAMS, openTo, sameTeam, TEAM_ID } from '../policies';

export const costs = `
  create table receipts (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    title text not null,
    total_cents integer not null check (total_cents > 0),
    paid_by uuid,
    paid_on date not null,
    split_mode text not null check (split_mode in ('equal', 'custom', 'shares', 'kitty')),
    is_void boolean not null default false,
    created_by uuid,
    created_at timestamptz not null,
    unique (team_id, id),
    ${sameTeam('paid_by', 'members')},
    ${sameTeam('created_by', 'members')}
  );
  create index on receipts (team_id, paid_on, seq);
  ${openTo('receipts', IN_MY_TEAMS, 'select, insert, update')}

  -- Not unique per member: merging two members can leave one of them with two parts.
  create table receipt_parts (
    id bigint primary key generated always as identity,
    ${TEAM_ID},
    receipt_id uuid not null,
    member_id uuid not null,
    weight integer not null check (weight > 0),
    amount_cents integer not null check (amount_cents >= 0),
    charge_id uuid,
    ${sameTeam('receipt_id', 'receipts')},
    ${sameTeam('member_id', 'members')},
    ${sameTeam('charge_id', 'charges')}
  );
  create index on receipt_parts (team_id, receipt_id);
  create index on receipt_parts (charge_id);
  ${openTo('receipt_parts', IN_MY_TEAMS)}

  create table receipt_photos (
    id uuid primary key default gen_random_uuid(),
    ${TEAM_ID},
    receipt_id uuid not null,
    jpeg bytea not null,
    unique (team_id, receipt_id),
    ${sameTeam('receipt_id', 'receipts')}
  );
  ${openTo('receipt_photos', IN_MY_TEAMS, 'select, insert, delete')}

  create table rounds (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    title text not null,
    amount_cents integer check (amount_cents > 0),
    due_on date,
    status text not null default 'open' check (status in ('open', 'closed', 'cancelled')),
    created_by uuid,
    created_at timestamptz not null,
    ${sameTeam('created_by', 'members')}
  );
  create index on rounds (team_id, seq);
  ${openTo('rounds', IN_MY_TEAMS, 'select, insert, update')}
`;
