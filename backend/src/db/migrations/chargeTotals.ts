import { IN_MY_TEAMS, openTo, sameTeam, TEAM_ID } from '../policies';

const upsertTotals = (transitionTable: 'new_rows' | 'old_rows', sign: 1 | -1) => `
  insert into charge_totals as totals
  select team_id, member_id, kind,
    ${sign} * coalesce(sum(amount_cents - paid_cents) filter (where status <> 'void'), 0),
    ${sign} * sum(paid_cents),
    ${sign} * count(*) filter (where status in ('open', 'processing')),
    ${sign} * count(*) filter (where status = 'processing')
  from ${transitionTable} group by team_id, member_id, kind
  on conflict (team_id, member_id, kind) do update set
    unpaid_cents = totals.unpaid_cents + excluded.unpaid_cents,
    paid_cents = totals.paid_cents + excluded.paid_cents,
    unpaid_count = totals.unpaid_count + excluded.unpaid_count,
    processing_count = totals.processing_count + excluded.processing_count;`;

/** Sums of `charges` per member and kind. Only the triggers write them; requests can only read. */
export const chargeTotals = `
  create table charge_totals (
    ${TEAM_ID},
    member_id uuid not null,
    kind text not null,
    unpaid_cents bigint not null,
    paid_cents bigint not null,
    unpaid_count integer not null,
    processing_count integer not null,
    primary key (team_id, member_id, kind),
    ${sameTeam('member_id', 'members')} on delete cascade
  ) with (fillfactor = 70);
  ${openTo('charge_totals', IN_MY_TEAMS, 'select')}

  create function update_charge_totals() returns trigger
  language plpgsql security definer set search_path = public, pg_temp as $$
  begin
    if tg_op = 'UPDATE' then ${upsertTotals('old_rows', -1)} end if;
    ${upsertTotals('new_rows', 1)}
    return null;
  end $$;
  create trigger totals_after_insert after insert on charges
    referencing new table as new_rows
    for each statement execute function update_charge_totals();
  create trigger totals_after_update after update on charges
    referencing old table as old_rows new table as new_rows
    for each statement execute function update_charge_totals();
`;
