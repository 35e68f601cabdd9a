import {
  closed,
  IN_MY_TEAMS,
  IN_TEAMS_I_RUN,
  openTo,
  REQUEST_ROLE,
  sameTeam,
  TEAM_ID,
} from '../policies';

export const payments = `
  create index on payments (team_id, paid_on, seq);

  create table payment_returns (
    token_hash bytea primary key,
    ${TEAM_ID},
    payment_id uuid not null,
    is_from_statement boolean not null,
    unique (team_id, payment_id),
    ${sameTeam('payment_id', 'payments')} on delete cascade
  );
  ${openTo('payment_returns', IN_MY_TEAMS, 'insert')}

  -- Verified webhooks that arrived before any payment had their provider_ref.
  create table early_webhooks (
    provider_ref text not null,
    outcome text not null check (outcome in ('succeeded', 'failed', 'expired')),
    received_at timestamptz not null,
    primary key (provider_ref, outcome)
  );
  ${closed('early_webhooks')}

  create function get_early_outcome(link_ref text) returns text
  language sql security definer set search_path = public, pg_temp as $$
    select outcome from early_webhooks where provider_ref = link_ref
      order by outcome = 'succeeded' desc, received_at limit 1
  $$;
  revoke execute on function get_early_outcome from public;
  grant execute on function get_early_outcome to ${REQUEST_ROLE};

  create table statement_links (
    ${TEAM_ID},
    member_id uuid not null,
    token text not null unique,
    created_at timestamptz not null,
    primary key (team_id, member_id),
    ${sameTeam('member_id', 'members')} on delete cascade
  );
  ${openTo('statement_links', IN_TEAMS_I_RUN)}

  create function revoke_statement_link() returns trigger
  language plpgsql security definer set search_path = public, pg_temp as $$
  begin
    delete from statement_links where team_id = new.team_id and member_id = new.id;
    return null;
  end $$;
  create trigger revoke_statement_link after update of status on members
    for each row when (old.status = 'active' and new.status = 'removed')
    execute function revoke_statement_link();
`;
