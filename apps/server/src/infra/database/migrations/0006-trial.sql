-- One row in the trial, once its sample data is complete; none in the real service.
create table trial (
  singleton boolean primary key default true check (singleton),
  buyer_id uuid not null references users,
  specialist_id uuid not null references users,
  seeded_at timestamptz not null,
  clock_offset_ms bigint not null default 0
);
