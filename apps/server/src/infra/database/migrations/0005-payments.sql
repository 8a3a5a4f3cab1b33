create table cards (
  user_id uuid primary key references users,
  provider_ref text not null,
  brand text not null,
  last4 text not null,
  expiry_month integer not null,
  expiry_year integer not null
);

-- The id of a payment or a transfer is the key of its call to the provider.
create table payments (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  attempt integer not null,
  amount_cents integer not null check (amount_cents > 0),
  card_ref text not null,
  status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  decline_reason text,
  processor_ref text,
  created_at timestamptz not null,
  unique (booking_id, attempt)
);

create unique index one_live_payment on payments (booking_id) where status <> 'failed';

create table transfers (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  account_id text not null,
  amount_cents integer not null check (amount_cents > 0),
  processor_ref text,
  sent_at timestamptz
);

-- A locked row rather than a sequence, which would leave a gap after a rollback.
create table invoice_counters (
  series text primary key,
  last_number integer not null,
  last_issued_at timestamptz not null
);

create table invoices (
  number text primary key,
  booking_id uuid not null unique references bookings,
  test boolean not null,
  issuer jsonb not null,
  customer jsonb not null,
  amount_cents integer not null check (amount_cents > 0),
  vat_cents integer not null check (vat_cents between 0 and amount_cents),
  vat_rate_bp integer not null,
  vat_exemption text,
  served_at timestamptz not null,
  paid_at timestamptz not null,
  issued_at timestamptz not null
);

create trigger invoices_are_final before update or delete on invoices
  for each row execute function refuse_change();

-- The local provider's own books, never written inside one of our transactions.
create table local_provider_ledger (
  key uuid primary key,
  kind text not null check (kind in ('charge', 'transfer')),
  counterpart text not null,
  amount_cents integer not null,
  outcome jsonb not null
);
