-- One row, written at the first start: the trial and the real service refuse each other's data.
create table installation (
  singleton boolean primary key default true check (singleton),
  kind text not null check (kind in ('trial', 'real'))
);

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_uid uuid not null unique default gen_random_uuid(),
  role text check (role in ('buyer', 'specialist')),
  email text not null,
  first_name text not null,
  last_name text not null,
  phone text,
  billing_address jsonb,
  language text not null check (language in ('fr', 'en')),
  created_at timestamptz not null
);

-- The ways to sign in. For a password, the subject is the email address.
create table identities (
  provider text not null check (provider in ('password')),
  subject text not null,
  user_id uuid not null references users,
  password_hash text not null,
  primary key (provider, subject)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- The newest refresh token that has been presented.
  generation integer not null default 0,
  used_at timestamptz not null,
  revoked_at timestamptz
);

create index sessions_revoked on sessions (revoked_at) where revoked_at is not null;

create table sign_in_attempts (
  email_digest text primary key,
  failures integer not null,
  last_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  request_digest text not null,
  answer jsonb,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create index idempotency_keys_age on idempotency_keys (created_at);

create table documents (
  user_id uuid not null references users,
  id uuid not null,
  kind text not null check (kind in ('portrait', 'proof', 'claim')),
  file_key text not null,
  -- Named by a profile or a claim. Until then it is only an upload.
  in_use boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, id)
);
