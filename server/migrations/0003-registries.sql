create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gin;

-- Text as searches compare it: lower case, without accents.
create function fold(value text) returns text language sql immutable parallel safe
return lower(public.unaccent('public.unaccent', value));

-- Folded, without spaces or punctuation: "AB 123-CD" is "ab123cd".
create function squash(value text) returns text language sql immutable parallel safe
return regexp_replace(fold(value), '[[:space:][:punct:]]+', '', 'g');

-- Folded, with one space before each word: "Dell'Acqua" is " dell acqua".
create function spaced_words(value text) returns text language sql immutable parallel safe
return rtrim(regexp_replace(' ' || fold(value), '[[:space:][:punct:]]+', ' ', 'g'));

-- The fields squashed, each apart from the next.
create function search_text(variadic fields text[]) returns text language sql immutable parallel safe
return (select string_agg(squash(field), ' ') from unnest(fields) field where field is not null);

-- Each word, whole and less one letter. Two words share a key when they are one typo apart.
create function typo_keys(variadic fields text[]) returns text[] language sql immutable parallel safe
return array(
  select overlay(word placing '' from place for 1)
  from string_to_table(spaced_words(array_to_string(fields, ' ')), ' ') word, generate_series(1, length(word) + 1) place
  where length(word) between 3 and 30
);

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
  -- The four parts above on one line.
  billing_address text,
  country text,
  recipient_code text,
  pec text,
  payment_method text check (payment_method in ('cash', 'card', 'invoice')),
  payment_terms_days integer,
  language text check (language in ('en', 'it')),
  notes text,
  archived boolean not null default false,
  version integer not null default 1,
  title_words text collate "C" generated always as (left(spaced_words(name), 100)) stored,
  search_text text generated always as (search_text(name, email, phone, vat_number, tax_code, town, pec)) stored,
  typo_keys text[] collate "C" generated always as (typo_keys(name, split_part(email, '@', 1), town)) stored,
  unique (company_id, id)
);
create index on clients (company_id, archived, title_words, id);
create index clients_search on clients
using gin (company_id, search_text gin_trgm_ops, title_words gin_trgm_ops, typo_keys);
create index on clients (company_id, phone) where phone is not null;
create index on clients (company_id, email) where email is not null;
create index on clients (company_id, vat_number) where vat_number is not null;
create index on clients (company_id, tax_code) where tax_code is not null;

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
  title_words text collate "C" generated always as (left(spaced_words(name), 100)) stored,
  search_text text generated always as (search_text(name, email, phone)) stored,
  typo_keys text[] collate "C" generated always as (typo_keys(name, split_part(email, '@', 1))) stored,
  unique (company_id, id),
  foreign key (company_id, client_id) references clients (company_id, id)
);
create index on passengers (company_id, archived, title_words, id);
create index passengers_search on passengers
using gin (company_id, search_text gin_trgm_ops, title_words gin_trgm_ops, typo_keys);
create index on passengers (company_id, phone) where phone is not null;
create index on passengers (company_id, email) where email is not null;
create index on passengers (company_id, client_id) where client_id is not null;

create table suppliers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  category text,
  email text,
  phone text,
  vat_number text,
  licence_number text,
  notes text,
  archived boolean not null default false,
  version integer not null default 1,
  title_words text collate "C" generated always as (left(spaced_words(name), 100)) stored,
  search_text text generated always as (search_text(name, category, email, phone, vat_number, licence_number)) stored,
  typo_keys text[] collate "C" generated always as (typo_keys(name, split_part(email, '@', 1), category)) stored,
  unique (company_id, id)
);
create index on suppliers (company_id, archived, title_words, id);
create index suppliers_search on suppliers using gin (company_id, search_text gin_trgm_ops, typo_keys);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  plate text not null,
  model text,
  category text,
  seats integer not null check (seats > 0),
  licence_number text,
  odometer_km integer check (odometer_km >= 0),
  -- When that reading was taken, so that a report which arrives late doesn't wind it back.
  odometer_at timestamptz,
  insurance_expires_on date,
  inspection_expires_on date,
  licence_expires_on date,
  service_due_km integer,
  notes text,
  archived boolean not null default false,
  version integer not null default 1,
  title_words text collate "C" generated always as (left(spaced_words(plate), 100)) stored,
  search_text text generated always as (search_text(plate, model, category, licence_number)) stored,
  typo_keys text[] collate "C" generated always as (typo_keys(plate, model, category)) stored,
  unique (company_id, id),
  constraint plate_taken unique (company_id, plate)
);
create index on vehicles (company_id, archived, title_words, id);
create index vehicles_search on vehicles using gin (company_id, search_text gin_trgm_ops, typo_keys);

-- How far an import's transaction has got. Nothing is lost if a crash empties it.
create unlogged table import_progress (
  company_id uuid not null references companies on delete cascade,
  registry text not null,
  done integer not null,
  total integer not null,
  primary key (company_id, registry)
);
