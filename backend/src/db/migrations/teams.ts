import { IN_MY_TEAMS, openTo, TEAM_ID } from '../policies';

const teamIdsWhere = (name: string, condition: string) => `
  create function ${name}() returns uuid[]
  language plpgsql stable security definer set search_path = public, pg_temp as $$
  begin
    return array(
      select team_id from members join teams on teams.id = team_id
      where user_id = my_user_id() and status = 'active' and deleted_at is null and ${condition});
  end $$;`;

export const teams = `
  create table teams (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    sport text not null,
    currency char(3) not null,
    time_zone text not null,
    season_start text not null default '08-01',
    account_holder text,
    iban text,
    provider_account text,
    members_may_fine boolean not null default true,
    members_may_add_receipts boolean not null default false,
    premium_until timestamptz,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    deleted_at timestamptz
  );
  create index on teams (created_by);

  create table members (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ${TEAM_ID},
    user_id uuid references users on delete set null,
    name text not null,
    avatar_url text,
    role text not null default 'member' check (role in ('admin', 'member')),
    status text not null default 'active' check (status in ('active', 'removed')),
    payment_references text[] not null,
    joined_at timestamptz not null,
    removed_at timestamptz,
    erased_at timestamptz,
    unique (team_id, id),
    unique (user_id, team_id)
  );

  ${teamIdsWhere('my_team_ids', 'true')}
  ${teamIdsWhere('my_admin_team_ids', `role = 'admin'`)}
  ${openTo('teams', 'id = any((select my_team_ids())::uuid[])', 'select, update')}
  ${openTo('members', IN_MY_TEAMS)}

  -- A team's writes take turns. Teams are small, and no two writes can then race or deadlock.
  create function begin_team_write(team uuid) returns void language plpgsql as $$
  begin
    perform from teams where id = team for no key update;
    perform pg_notify('team_changed', team::text);
  end $$;

  create function enter_as_user(hash bytea, wanted_team uuid, writes boolean, at timestamptz)
  returns json language plpgsql as $$
  declare
    session sessions;
    entry json;
  begin
    select * into session from sessions
      where token_hash = hash and renewed_at > at - session_lifetime();
    if not found then return null; end if;

    if writes then
      if exists (select from members
          where user_id = session.user_id and team_id = wanted_team and status = 'active') then
        perform begin_team_write(wanted_team);
      end if;
      if session.renewed_at < at - interval '1 day' then
        update sessions set renewed_at = at where id = session.id;
      end if;
    end if;

    -- Read after the lock: whoever held it may have changed this member's role.
    select json_build_object('session_id', session.id, 'user', users, 'team', teams, 'actor', members)
      into entry from users
      left join members on user_id = users.id and team_id = wanted_team and status = 'active'
      left join teams on teams.id = members.team_id and deleted_at is null
      where users.id = session.user_id;
    perform set_config('benchpot.user_id', session.user_id::text, true),
      set_config('role', 'benchpot_request', true);
    return entry;
  end $$;

  create function announce_access_change() returns trigger language plpgsql as $$
  begin
    perform pg_notify('access_changed', user_id::text)
      from (values (old.user_id), (new.user_id)) as affected (user_id) where user_id is not null;
    return null;
  end $$;
  create trigger access_change after insert or delete or update of status, user_id on members
    for each row execute function announce_access_change();
  create trigger access_change after delete on sessions
    for each row execute function announce_access_change();
`;
