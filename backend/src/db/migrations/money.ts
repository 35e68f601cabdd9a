import { IN_MY_TEAMS, openTo, REQUEST_ROLE, sameTeam, TEAM_ID } from '../policies';
import { chargeTotals } from './chargeTotals';

const NEVER_DELETED = 'select, insert, update';

const LINE = `
  id uuid primary key default gen_random_uuid(),
  seq bigint not null default nextval('money_seq'),
  ${TEAM_ID},
  created_by uuid,
  created_at timestamptz not null,
  ${sameTeam('created_by', 'members')}`;

export const money = `
  -- One sequence for all money tables, so that a ledger can merge their rows by date and seq.
  create sequence money_seq;
  grant usage on sequence money_seq to ${REQUEST_ROLE};

  create table payments (
    ${LINE},
    member_id uuid not null,
    payee_id uuid,
    method text not null check (method in ('link', 'transfer', 'cash', 'credit', 'direct')),
    status text not null check (status in
      ('reserved', 'pending', 'succeeded', 'failed', 'expired', 'cancelled', 'rejected', 'reversed')),
    amount_cents bigint not null check (amount_cents > 0),
    donated_cents bigint not null default 0,
    charge_ids uuid[] not null,
    paid_on date not null,
    note text,
    provider_account text,
    provider_ref text unique,
    url text,
    expires_at timestamptz,
    closed_at timestamptz,
    closed_by uuid,
    reversed_at timestamptz,
    reversed_by uuid,
    reason text,
    unique (team_id, id),
    ${sameTeam('member_id', 'members')},
    ${sameTeam('payee_id', 'members')},
    ${sameTeam('closed_by', 'members')},
    ${sameTeam('reversed_by', 'members')}
  );
  create index on payments (team_id, member_id, paid_on, seq);
  create index on payments (team_id) where status in ('reserved', 'pending');
  ${openTo('payments', IN_MY_TEAMS)}
  create policy only_reservations_go on payments as restrictive for delete
    using (status = 'reserved');

  create table charges (
    ${LINE},
    member_id uuid not null,
    payee_id uuid,
    kind text not null
      check (kind in ('fine', 'round', 'receipt_share', 'contribution', 'owed_back')),
    source_id uuid,
    event_id uuid,
    status text not null default 'open' check (status in ('open', 'processing', 'paid', 'void')),
    amount_cents integer not null check (amount_cents > 0),
    paid_cents integer not null default 0 check (paid_cents between 0 and amount_cents),
    reason text not null,
    times integer not null default 1,
    note text,
    contest text,
    charged_on date not null,
    due_on date,
    overdue_from date,
    held_by uuid,
    paid_at timestamptz,
    unique (team_id, id),
    check ((status = 'paid') = (paid_cents = amount_cents)),
    check (status <> 'void' or paid_cents = 0),
    check (status <> 'processing' or held_by is not null),
    ${sameTeam('member_id', 'members')},
    ${sameTeam('payee_id', 'members')},
    ${sameTeam('held_by', 'payments')}
  );
  create index on charges (team_id, charged_on, seq);
  create index on charges (team_id, member_id, charged_on, seq);
  create index on charges (source_id) where source_id is not null;
  create index on charges (held_by) where held_by is not null;
  create index charges_unpaid on charges (team_id, member_id, overdue_from)
    include (kind, status, amount_cents, paid_cents)
    where status in ('open', 'processing');
  create index charges_collected on charges (team_id, charged_on, seq) include (kind, paid_cents)
    where paid_cents > 0;
  ${openTo('charges', IN_MY_TEAMS, NEVER_DELETED)}
  ${chargeTotals}

  create table allocations (
    ${TEAM_ID},
    payment_id uuid not null,
    charge_id uuid not null,
    amount_cents integer not null check (amount_cents > 0),
    undone boolean not null default false,
    primary key (payment_id, charge_id),
    ${sameTeam('payment_id', 'payments')},
    ${sameTeam('charge_id', 'charges')}
  );
  create index on allocations (team_id, charge_id);
  ${openTo('allocations', IN_MY_TEAMS, NEVER_DELETED)}

  create table credit_entries (
    ${LINE},
    member_id uuid not null,
    cause text not null,
    source_id uuid not null,
    subject text not null,
    amount_cents bigint not null check (amount_cents <> 0),
    booked_on date not null,
    ${sameTeam('member_id', 'members')}
  );
  create index on credit_entries (team_id, member_id) include (amount_cents);
  create index on credit_entries (source_id);
  ${openTo('credit_entries', IN_MY_TEAMS, NEVER_DELETED)}

  create table cash_entries (
    ${LINE},
    kind text not null
      check (kind in ('opening', 'payment', 'donation', 'income', 'spending', 'payback')),
    amount_cents bigint not null check (amount_cents <> 0),
    title text,
    booked_on date not null,
    member_id uuid,
    source_id uuid,
    reversed boolean not null default false,
    reverses_id uuid unique,
    reason text,
    unique (team_id, id),
    ${sameTeam('member_id', 'members')},
    ${sameTeam('reverses_id', 'cash_entries')}
  );
  create index on cash_entries (team_id, booked_on, seq) include (kind, amount_cents);
  create index on cash_entries (source_id) where source_id is not null;
  ${openTo('cash_entries', IN_MY_TEAMS, NEVER_DELETED)}

  create table activities (
    ${LINE},
    action text not null,
    member_id uuid,
    member_count integer not null default 1,
    subject_id uuid,
    subject text,
    amount_cents bigint,
    previous_cents bigint,
    note text,
    ${sameTeam('member_id', 'members')}
  );
  create index on activities (team_id, seq);
  create index on activities (subject_id) where subject_id is not null;
  ${openTo('activities', IN_MY_TEAMS, NEVER_DELETED)}
`;
