import { IN_TEAMS_I_RUN, openTo, sameTeam, TEAM_ID } from '../policies';

export const imports = `
  create table imported_lines (
    ${TEAM_ID},
    fingerprint text not null,
    booked_on date not null,
    account_hash text,
    payment_id uuid,
    cash_entry_id uuid,
    is_link boolean not null,
    primary key (team_id, fingerprint),
    check (num_nonnulls(payment_id, cash_entry_id) = 1),
    ${sameTeam('payment_id', 'payments')},
    ${sameTeam('cash_entry_id', 'cash_entries')}
  );
  create index on imported_lines (team_id, payment_id);
  create index on imported_lines (team_id, cash_entry_id);
  ${openTo('imported_lines', IN_TEAMS_I_RUN, 'select, insert, update')}

  alter table rounds add unique (team_id, id);
  create table brought_forward_rounds (
    ${TEAM_ID},
    round_id uuid not null,
    primary key (team_id, round_id),
    ${sameTeam('round_id', 'rounds')}
  );
  ${openTo('brought_forward_rounds', IN_TEAMS_I_RUN, 'select, insert')}

  create table statement_layouts (
    ${TEAM_ID},
    signature text not null,
    roles text[] not null,
    date_order text,
    decimal_mark text,
    amount_unit text,
    primary key (team_id, signature)
  );
  ${openTo('statement_layouts', IN_TEAMS_I_RUN, 'select, insert, update')}
`;
