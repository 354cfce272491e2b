create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  vat_number text not null,
  address text not null,
  phone text,
  country text not null,
  time_zone text not null,
  currency text not null,
  language text not null check (language in ('en', 'it')),
  default_vat_basis_points integer not null default 1000 check (default_vat_basis_points between 0 and 10000),
  reply_email text,
  tracking_enabled boolean not null default true,
  created_at timestamptz not null default now()
);

create table company_logos (
  company_id uuid primary key references companies on delete cascade,
  media_type text not null check (media_type in ('image/png', 'image/jpeg')),
  bytes bytea not null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  role text not null check (role in ('owner', 'office', 'driver')),
  name text not null,
  email text not null,
  phone text,
  status text not null check (status in ('invited', 'active', 'disabled')),
  password_hash text,
  -- The language that their app last used, for the mails they get.
  language text check (language in ('en', 'it')),
  last_seen_at timestamptz,
  created_at timestamptz not null default now(),
  unique (company_id, id),
  unique (email, company_id)
);

create table sessions (
  token_hash bytea primary key,
  company_id uuid not null,
  member_id uuid not null,
  expires_at timestamptz not null,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on sessions (member_id);
