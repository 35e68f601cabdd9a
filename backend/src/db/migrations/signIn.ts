import { closed, IS_MINE, openTo } from '../policies';

export const signIn = `
  -- Keyed by address, not by user: a magic link can create the account.
  create table sign_in_tokens (
    token_hash bytea primary key,
    code_hash bytea not null,
    purpose text not null check (purpose in ('magicLink', 'passwordReset')),
    email text not null,
    display_name text,
    destination text,
    expires_at timestamptz not null
  );
  create index on sign_in_tokens (email);
  ${closed('sign_in_tokens')}

  create table email_confirmations (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    email text not null,
    expires_at timestamptz not null
  );
  create index on email_confirmations (user_id);
  ${openTo('email_confirmations', IS_MINE, 'select, insert, delete')}
`;
