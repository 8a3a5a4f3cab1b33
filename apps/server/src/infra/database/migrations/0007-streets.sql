-- Filled by `vigie import-addresses`. One row a street, with its house numbers side by side, keeps
-- France's 26 million addresses to about a tenth as many rows.
create table streets (
  insee_code text not null,
  postcode text not null,
  name text not null,
  numbers text[] not null,
  lats real[] not null,
  lngs real[] not null,
  bounds box not null,
  primary key (insee_code, postcode, name)
);

create index streets_near on streets using gist (bounds);
