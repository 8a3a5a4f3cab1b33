create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'a row of % never changes', tg_table_name;
end
$$;

create table answers (
  booking_id uuid not null references bookings,
  code text not null,
  result text check (result in ('ok', 'warning', 'defect', 'not_checked')),
  findings text[] not null,
  reading double precision,
  note text not null,
  device_id uuid not null,
  revision bigint not null,
  primary key (booking_id, code)
);

-- The id is chosen on the device. A removed picture keeps its row, so that a late upload of it
-- cannot bring it back.
create table pictures (
  booking_id uuid not null references bookings,
  id uuid not null,
  position bigint generated always as identity,
  code text not null,
  kind text not null check (kind in ('photo', 'scan')),
  file_key text,
  primary key (booking_id, id)
);

create table reports (
  booking_id uuid primary key references bookings,
  opinion text not null check (opinion in ('favourable', 'unfavourable')),
  summary text not null,
  replies text[] not null,
  submitted_at timestamptz not null
);

create trigger reports_are_final before update on reports
  for each row execute function refuse_change();

create table pdfs (
  booking_id uuid not null references bookings,
  edition text not null,
  -- Null while it is being made.
  file_key text,
  primary key (booking_id, edition)
);

create table claims (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references reports,
  status text not null check (status in ('open', 'accepted', 'rejected')),
  description text not null,
  code text,
  picture_keys text[] not null,
  reply text,
  decision_reason text not null default '',
  refund_cents integer not null default 0 check (refund_cents >= 0),
  created_at timestamptz not null,
  decided_at timestamptz
);

create index claims_of_booking on claims (booking_id);
create unique index one_open_claim on claims (booking_id) where status = 'open';
