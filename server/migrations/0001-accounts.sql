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
  -- Null once the account is deleted or its invite revoked. The row stays, since jobs and their history name it.
  email text check (email is not null or status = 'disabled'),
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

-- One row for each link that was mailed or shared. All of a member's links stop working once one is accepted.
create table invites (
  token_hash bytea primary key,
  company_id uuid not null,
  member_id uuid not null,
  -- In outgoing_mail, for a link that was mailed.
  mail_id uuid,
  expires_at timestamptz not null default now() + interval '7 days',
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on invites (member_id);

create table mailed_codes (
  subject_hash bytea primary key,
  code_hash bytea not null,
  wrong_tries integer not null default 0,
  expires_at timestamptz not null default now() + interval '10 minutes'
);

-- A company whose owner has yet to confirm their address.
create table registrations (
  token_hash bytea primary key,
  details jsonb not null,
  password_hash text not null,
  expires_at timestamptz not null default now() + interval '1 day'
);

create table attempts (
  subject_hash bytea primary key,
  count integer not null,
  expires_at timestamptz not null
);
