create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gin;

-- Text as searches compare it: lower case, without accents.
create function fold(value text) returns text language sql immutable parallel safe
return lower(public.unaccent('public.unaccent', value));

create table clients (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  kind text not null check (kind in ('person', 'business')),
  name text not null,
  email text,
  phone text,
  vat_number text,
  tax_code text,
  street text,
  postcode text,
  town text,
  province text,
  country text,
  recipient_code text,
  pec text,
  payment_method text check (payment_method in ('cash', 'card', 'invoice')),
  payment_terms_days integer,
  language text check (language in ('en', 'it')),
  notes text,
  archived boolean not null default false,
  version integer not null default 1,
  unique (company_id, id)
);

create table passengers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  client_id uuid,
  name text not null,
  email text,
  phone text,
  notes text,
  archived boolean not null default false,
  version integer not null default 1,
  unique (company_id, id),
  foreign key (company_id, client_id) references clients (company_id, id)
);

create table suppliers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  category text,
  email text,
  phone text,
  vat_number text,
  notes text,
  archived boolean not null default false,
  version integer not null default 1,
  unique (company_id, id)
);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  plate text not null,
  model text,
  seats integer not null check (seats > 0),
  licence_number text,
  odometer_km integer check (odometer_km >= 0),
  -- When that reading was taken, so that a report which arrives late doesn't wind it back.
  odometer_at timestamptz,
  insurance_expires_on date,
  inspection_expires_on date,
  licence_expires_on date,
  service_due_km integer,
  archived boolean not null default false,
  version integer not null default 1,
  unique (company_id, id),
  constraint plate_taken unique (company_id, plate)
);
