create table vehicles (
  id uuid primary key default gen_random_uuid(),
  make text not null,
  model text not null,
  year integer not null,
  fuel text not null check (fuel in ('petrol', 'diesel', 'hybrid', 'electric')),
  gearbox text not null check (gearbox in ('manual', 'automatic')),
  engine text,
  vin text,
  mileage_km integer,
  plate text,
  listing_url text,
  -- The commune as it was named on the day, with its centre: communes merge, bookings stay.
  commune jsonb not null,
  street text,
  lat double precision not null,
  lng double precision not null
);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  reference text not null unique,
  buyer_id uuid not null references users,
  specialist_id uuid not null references specialist_profiles,
  vehicle_id uuid not null references vehicles,
  slot_id uuid not null references slots,
  status text not null check (status in (
    'requested', 'accepted', 'declined', 'cancelled', 'in_progress', 'report_delivered',
    'negotiating', 'price_confirmed', 'paid', 'closed', 'no_purchase'
  )),
  seller_name text,
  seller_phone text,
  distance_km double precision not null,
  beyond_radius boolean not null default false,
  proposed_slot_start timestamptz,
  slot_proposed_by text check (slot_proposed_by in ('buyer', 'specialist')),
  questions text[] not null,
  asking_cents integer not null check (asking_cents between 50000 and 50000000),
  rate_bp integer not null check (rate_bp between 500 and 3000),
  platform_share_bp integer not null check (platform_share_bp between 0 and 10000),
  negotiated_cents integer check (negotiated_cents between 1 and asking_cents),
  fee_cents integer check (fee_cents >= 0),
  outcome_note text not null default '',
  disputed boolean not null default false,
  charging_since timestamptz,
  checklist_version integer not null,
  opinion text check (opinion in ('favourable', 'unfavourable')),
  report_delivered_at timestamptz,
  guarantee_until timestamptz,
  withdrawn_at timestamptz,
  reviewed boolean not null default false,
  end_reason text,
  end_note text not null default '',
  created_at timestamptz not null,
  moved_at timestamptz not null,
  deadlines_handled_until timestamptz not null,
  next_deadline_at timestamptz
);

create unique index one_booking_per_slot on bookings (slot_id)
  where status not in ('declined', 'cancelled');
create index bookings_of_buyer on bookings (buyer_id, created_at, id);
create index bookings_of_specialist on bookings (specialist_id, created_at, id);
create index bookings_due on bookings (next_deadline_at) where next_deadline_at is not null;

create table booking_events (
  booking_id uuid not null references bookings,
  position bigint generated always as identity,
  move text not null,
  actor text not null check (actor in ('buyer', 'specialist', 'staff', 'system')),
  status text not null,
  negotiated_cents integer,
  at timestamptz not null,
  primary key (booking_id, position)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  booking_id uuid not null references bookings,
  kind text not null,
  created_at timestamptz not null,
  read_at timestamptz
);

create index notifications_of_user on notifications (user_id, position);
create index notifications_unread on notifications (user_id) where read_at is null;

create table tickets (
  id uuid primary key default gen_random_uuid(),
  -- Null for a discrepancy in the books.
  booking_id uuid references bookings,
  kind text not null,
  message text not null,
  resolution text,
  created_at timestamptz not null,
  closed_at timestamptz
);

-- A dispute is the buyer's own words, so each is kept; an alert is raised once.
create unique index one_open_alert on tickets (booking_id, kind)
  where closed_at is null and kind <> 'price_dispute';

create unique index one_ticket_per_discrepancy on tickets (message) where kind = 'discrepancy';

create table reviews (
  id uuid primary key default gen_random_uuid(),
  -- Null only for the trial's fictional reviews.
  booking_id uuid unique references bookings,
  specialist_id uuid not null references specialist_profiles,
  author text not null,
  rating integer not null check (rating between 1 and 5),
  comment text not null,
  reply text,
  flagged boolean not null default false,
  inspected_at timestamptz not null,
  created_at timestamptz not null
);

create index reviews_of_specialist on reviews (specialist_id, created_at, id);

create function tally_reviews() returns trigger language plpgsql as $$
begin
  update specialist_profiles
  set rating_sum = rating_sum + coalesce(new.rating, 0) - coalesce(old.rating, 0),
    review_count = review_count + (new.id is not null)::int - (old.id is not null)::int
  where user_id = coalesce(new.specialist_id, old.specialist_id);
  return null;
end
$$;

create trigger reviews_are_tallied after insert or delete or update of rating on reviews
  for each row execute function tally_reviews();
