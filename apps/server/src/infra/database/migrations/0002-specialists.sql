create extension if not exists cube;

-- On the sphere that Turf uses, so that the index and the distance shown agree.
create function earth_point(lat double precision, lng double precision) returns cube
language sql immutable parallel safe
return cube(array[
  6371.0088 * cosd(lat) * cosd(lng),
  6371.0088 * cosd(lat) * sind(lng),
  6371.0088 * sind(lat)
]);

create table specialist_profiles (
  user_id uuid primary key references users,
  status text not null check (status in ('pending_review', 'approved', 'rejected', 'suspended')),
  available boolean not null default true,
  fictional boolean not null default false,
  bio text not null,
  experience_years integer not null check (experience_years >= 0),
  specialties text[] not null,
  rate_bp integer not null check (rate_bp between 500 and 3000),
  radius_km integer not null check (radius_km between 5 and 150),
  base_lat double precision not null,
  base_lng double precision not null,
  -- The base's commune as it was named on the day, with its centre.
  commune jsonb not null,
  time_zone text not null,
  -- The base in kilometres from the centre of the Earth, and the box that holds all it covers.
  base cube generated always as (earth_point(base_lat, base_lng)) stored,
  coverage cube generated always as (
    cube_enlarge(earth_point(base_lat, base_lng), radius_km, 3)
  ) stored,
  -- When each weekly slot starts, in minutes from Monday 00:00, local time.
  weekly_slots integer[] not null,
  -- Days off and one-off slots, by local day.
  exceptions jsonb not null default '{}',
  portrait_key text,
  rating_sum integer not null default 0,
  review_count integer not null default 0,
  siret text not null,
  legal_name text not null,
  sole_trader boolean not null,
  vat_number text,
  mandate_accepted_at timestamptz not null,
  payment_account_id text not null,
  invoice_series integer not null generated always as identity unique
);

create index specialist_coverage on specialist_profiles using gist (coverage)
  where status = 'approved' and available;

create table slots (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  booked boolean not null,
  unique (specialist_id, starts_at)
);
