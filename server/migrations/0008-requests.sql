create table booking_requests (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  source text not null check (source in ('email', 'website', 'pasted')),
  kind text not null check (kind in ('booking', 'change', 'cancellation', 'other')),
  status text not null default 'pending' check (status in ('pending', 'confirmed', 'rejected')),
  tray text not null generated always as (
    case when status = 'pending' and kind = 'other' then 'other' else status end
  ) stored,
  received_at timestamptz(3) not null default now(),
  -- Orders those that were received in the same second.
  arrival bigint generated always as identity,

  -- The message. An email has a fingerprint, so that it is listed once however often it is fetched.
  fingerprint bytea,
  from_email text,
  from_name text,
  subject text,
  raw_text text not null,
  language text not null check (language in ('en', 'it')),
  message_id text,
  thread text[] not null default '{}',
  unreadable text check (unreadable in ('too_large', 'broken')),

  -- What was read from it, as the office has corrected it.
  parsed jsonb not null,
  highlights jsonb not null default '[]',
  notes text,
  -- The sender's domain, unless it is a public provider's.
  business_domain text,
  -- Whom to bill, where the office has overruled the match.
  client_id uuid,
  bills_new_client boolean not null default false,

  -- The job that a booking became, or that a change or cancellation is about.
  job_id uuid,
  return_job_id uuid,
  reject_reason text,
  reply_mail_id uuid references outgoing_mail on delete set null,
  reply_over_limit boolean not null default false,
  opened_at timestamptz(3),
  reminded_at timestamptz,
  -- When it entered its tray.
  filed_at timestamptz(3) not null default now(),

  sender text generated always as (coalesce(from_email, parsed ->> 'phone')) stored,
  search_text text not null generated always as (fold(
    coalesce(from_name, '') || ' ' || coalesce(from_email, '') || ' ' || coalesce(subject, '') || ' ' ||
    coalesce(parsed ->> 'name', '') || ' ' || coalesce(parsed ->> 'pickup', '') || ' ' || coalesce(parsed ->> 'dropoff', '')
  )) stored,

  unique (company_id, id),
  unique (company_id, fingerprint),
  foreign key (company_id, client_id) references clients (company_id, id) on delete set null (client_id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, return_job_id) references jobs (company_id, id)
);
create index on booking_requests (company_id, tray, filed_at, id);
create index on booking_requests (company_id, filed_at, id);
create index on booking_requests (company_id, sender, received_at);
create index on booking_requests (company_id, message_id) where status = 'confirmed';
create index on booking_requests (company_id, client_id) where client_id is not null;
create index on booking_requests (company_id, job_id) where job_id is not null;
create index on booking_requests (company_id, return_job_id) where return_job_id is not null;
create index on booking_requests (reply_mail_id) where reply_mail_id is not null;
create index on booking_requests (received_at) where tray = 'pending' and opened_at is null and reminded_at is null;
create index on booking_requests using gin (company_id, search_text gin_trgm_ops);

create index clients_by_sender on clients (company_id, email) where not archived;
create index clients_by_sender_domain on clients (company_id, split_part(email, '@', 2))
  where kind = 'business' and not archived;

create table mailboxes (
  company_id uuid primary key references companies on delete cascade,
  -- New with each account, so that a check of the old one can't move this one's place.
  id uuid not null default gen_random_uuid(),
  host text not null,
  port integer not null,
  username text not null,
  -- Encrypted.
  password bytea not null,
  connected_at timestamptz not null default now(),
  -- How far it has been read. The server's ids hold only as long as uid_validity stays the same.
  uid_validity text not null,
  last_uid bigint not null,
  read_at timestamptz not null default now(),
  -- Set when the ids start again: mail that arrived before this has been dealt with.
  not_before timestamptz,
  checking_until timestamptz,
  checked_at timestamptz not null default now(),
  problem text
);

create table booking_addresses (
  company_id uuid primary key references companies on delete cascade,
  slug text not null unique,
  form_key uuid not null unique default gen_random_uuid()
);

-- Every company has a booking page, named after it, with a number where the name is taken.
create function give_booking_address() returns trigger language plpgsql as $$
declare
  words text := regexp_replace(replace(fold(new.name), '.', ''), '[^a-z0-9]+', '-', 'g');
  stem text := coalesce(nullif(trim('-' from left(words, 50)), ''), 'ncc');
  wanted text := stem;
begin
  loop
    insert into booking_addresses (company_id, slug) values (new.id, wanted) on conflict (slug) do nothing;
    exit when found;
    wanted := stem || '-' || floor(random() * 100000);
  end loop;
  return new;
end $$;

create trigger give_booking_address after insert on companies for each row execute function give_booking_address();
