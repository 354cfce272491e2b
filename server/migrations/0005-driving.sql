-- One row for each action that a phone has delivered, which is what makes a repeat harmless.
create table driver_actions (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  position bigint generated always as identity,
  member_id uuid not null,
  job_id uuid not null,
  -- The action as sent, with its time corrected for the phone's clock.
  action jsonb not null,
  outcome text not null check (outcome in ('applied', 'held')),
  review text check (review in ('pending', 'accepted', 'discarded')),
  received_at timestamptz not null default now(),
  constraint action_id_reused primary key (company_id, id),
  check ((outcome = 'held') = (review is not null)),
  foreign key (company_id, member_id) references members (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id)
);
create index on driver_actions (job_id);
create index on driver_actions (company_id, job_id) where review = 'pending';

-- Everyone a job was ever given to: their late reports are held, where anyone else's are refused.
create table job_drivers (
  company_id uuid not null references companies on delete cascade,
  job_id uuid not null,
  member_id uuid not null,
  primary key (company_id, job_id, member_id),
  foreign key (company_id, member_id) references members (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id)
);

create table expenses (
  company_id uuid not null references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  job_id uuid not null,
  driver_id uuid not null,
  type text not null check (type in ('fuel', 'toll', 'parking', 'other')),
  amount_cents integer not null check (amount_cents between 1 and 1000000),
  paid_by text not null check (paid_by in ('driver', 'company')),
  settled_at timestamptz,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, driver_id) references members (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id)
);
create index on expenses (job_id);
create index on expenses (driver_id) where settled_at is null and paid_by = 'driver';
create index on expenses (driver_id, created_at);
create index on expenses (company_id, created_at);

create table receipts (
  company_id uuid not null,
  expense_id uuid not null,
  media_type text not null check (media_type in ('image/jpeg', 'image/png')),
  bytes bytea not null,
  primary key (company_id, expense_id),
  foreign key (company_id, expense_id) references expenses (company_id, id) on delete cascade
);

create table location_pings (
  company_id uuid not null references companies on delete cascade,
  job_id uuid not null,
  at timestamptz not null,
  member_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  primary key (company_id, job_id, at),
  foreign key (company_id, member_id) references members (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id)
);
create index on location_pings (at);
