create table cards (
  user_id uuid primary key references users,
  provider_ref text not null,
  brand text not null,
  last4 text not null,
  expiry_month integer not null,
  expiry_year integer not null
);

-- The id of a payment or a refund is the key of its call to the provider.
create table payments (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  attempt integer not null,
  amount_cents integer not null check (amount_cents > 0),
  card_ref text not null,
  status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  decline_reason text,
  needs_action boolean not null default false,
  processor_ref text,
  created_at timestamptz not null,
  unique (booking_id, attempt)
);

create unique index one_live_payment on payments (booking_id) where status <> 'failed';

create index payments_pending on payments (id) where status = 'pending';

create table refunds (
  id uuid primary key,
  payment_id uuid not null references payments,
  amount_cents integer not null check (amount_cents > 0),
  reason text not null check (btrim(reason) <> ''),
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  created_at timestamptz not null
);

create index refunds_of_payment on refunds (payment_id);
create index refunds_pending on refunds (id) where status = 'pending';

-- The specialist's share of a payment, then a negative one for their share of each refund.
create table transfers (
  -- Of the present try.
  key uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  specialist_id uuid not null references specialist_profiles,
  amount_cents integer not null check (amount_cents <> 0),
  failures integer not null default 0,
  processor_ref text,
  created_at timestamptz not null,
  due_at timestamptz not null,
  sent_at timestamptz
);

create unique index one_share_per_payment on transfers (payment_id) where amount_cents > 0;
create index transfers_of_payment on transfers (payment_id);
create index transfers_of_specialist on transfers (specialist_id);
create index transfers_due on transfers (due_at) where sent_at is null;

-- A locked row rather than a sequence, which would leave a gap after a rollback.
create table invoice_counters (
  series text primary key,
  last_number integer not null,
  last_issued_at timestamptz not null
);

create table invoices (
  number text primary key,
  booking_id uuid not null references bookings,
  -- Makes it a credit note.
  corrects text references invoices,
  service jsonb not null,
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

create index invoices_of_booking on invoices (booking_id);
create unique index one_invoice_per_booking on invoices (booking_id) where corrects is null;

create trigger invoices_are_final before update or delete on invoices
  for each row execute function refuse_change();

-- The local provider's own books, never written inside one of our transactions.
create table local_provider_ledger (
  key uuid primary key,
  kind text not null check (kind in ('charge', 'refund', 'transfer', 'reversal')),
  counterpart text not null,
  amount_cents integer not null,
  outcome jsonb not null,
  reference text generated always as (outcome ->> 'reference') stored unique,
  -- The reference of the movement that this one draws on.
  source text,
  -- How it reads until it settles.
  interim text,
  settles_at timestamptz not null,
  calls integer not null default 1
);

create index local_provider_sources on local_provider_ledger (source);
