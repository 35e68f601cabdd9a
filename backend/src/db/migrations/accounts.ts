import { closed, IS_MINE, openTo, REQUEST_ROLE } from '../policies';

export const accounts = `
  -- Roles belong to the whole cluster, so another database may be making this one right now.
  do $$ begin
    if not exists (select from pg_roles where rolname = '${REQUEST_ROLE}') then
      create role ${REQUEST_ROLE} nologin nobypassrls;
    end if;
  exception when duplicate_object or unique_violation then null;
  end $$;
  do $$ begin
    set local role ${REQUEST_ROLE};
    set local role none;
  exception when insufficient_privilege then
    grant ${REQUEST_ROLE} to current_user;
  end $$;
  grant usage on schema public to ${REQUEST_ROLE};

  ${closed('kysely_migration')}
  ${closed('kysely_migration_lock')}

  create table production_use (first_started_at timestamptz not null);
  ${closed('production_use')}

  create function my_user_id() returns uuid language sql stable
    return nullif(current_setting('benchpot.user_id', true), '')::uuid;

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    email_confirmed_at timestamptz,
    display_name text not null,
    avatar_url text,
    language text not null,
    created_at timestamptz not null
  );
  ${openTo('users', 'id = (select my_user_id())', 'select, update, delete')}

  create table passwords (
    user_id uuid primary key references users on delete cascade,
    hash text not null
  );
  ${openTo('passwords', IS_MINE)}

  create table avatars (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null unique references users on delete cascade,
    jpeg bytea not null
  );
  ${openTo('avatars', IS_MINE, 'select, insert, delete')}

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash bytea not null unique,
    renewed_at timestamptz not null
  );
  create index on sessions (user_id);
  ${openTo('sessions', IS_MINE, 'select, delete')}

  create function session_lifetime() returns interval language sql immutable
    return interval '180 days';

  create table idempotency_keys (
    key_hash bytea primary key,
    user_id uuid default my_user_id(),
    fingerprint bytea not null,
    sealed_reply bytea,
    created_at timestamptz not null
  );
  ${openTo('idempotency_keys', IS_MINE)}

  create unlogged table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
  ${closed('rate_limits')}

  create function enqueue_job(task text, payload json, priority integer default 0) returns void
  language plpgsql security definer set search_path = public, pg_temp as $$
  begin
    perform graphile_worker.add_job(task, payload, max_attempts => 12, priority => priority);
  end $$;
  revoke execute on function enqueue_job from public;
  grant execute on function enqueue_job to ${REQUEST_ROLE};
`;
