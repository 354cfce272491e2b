-- An instant as a clock in that zone shows it: 2027-01-14T10:40:00+01:00.
create function wall_time(instant timestamptz, zone text) returns text language sql stable parallel safe
return to_char(instant at time zone zone, 'YYYY-MM-DD"T"HH24:MI:SS') || case
  when instant at time zone zone >= instant at time zone 'UTC'
  then to_char(instant at time zone zone - instant at time zone 'UTC', '+HH24:MI')
  else to_char(instant at time zone 'UTC' - instant at time zone zone, '-HH24:MI')
end;

-- The instant at which a calendar day begins in that zone.
create function day_start(day date, zone text) returns timestamptz language sql immutable parallel safe
return day::timestamp at time zone zone;

create table job_counters (
  company_id uuid not null references companies on delete cascade,
  year integer not null,
  last_number integer not null,
  primary key (company_id, year)
);

create table jobs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  reference text not null,
  status text not null check (status in ('unassigned', 'assigned', 'started', 'closed', 'cancelled')),

  -- The plan, which the office writes. Only its edits count towards the version.
  version integer not null default 1,
  client_id uuid not null,
  pickup_at timestamptz not null,
  duration_minutes integer,
  pickup_address text not null,
  pickup_lat double precision,
  pickup_lng double precision,
  dropoff_address text,
  dropoff_lat double precision,
  dropoff_lng double precision,
  stops text[] not null default '{}',
  flight_number text,
  passenger_count integer not null default 1 check (passenger_count > 0),
  driver_id uuid,
  vehicle_id uuid,
  supplier_id uuid,
  supplier_cost_cents integer check (supplier_cost_cents >= 0),
  price_cents integer check (price_cents >= 0),
  notes text,
  office_notes text,
  cancel_reason text,
  cancellation_fee_cents integer check (cancellation_fee_cents >= 0),

  -- The facts, which the driver reports.
  start_km integer check (start_km >= 0),
  end_km integer,
  started_at timestamptz,
  arrived_at timestamptz,
  boarded_at timestamptz,
  closed_at timestamptz,
  no_show boolean not null default false,
  driver_note text,
  received_cents integer,

  payment_method text not null check (payment_method in ('cash', 'card', 'invoice')),
  paid boolean not null default false,
  invoice_id uuid,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),

  unique (company_id, id),
  unique (company_id, reference),
  constraint end_km_below_start check (end_km >= start_km),
  constraint supplier_or_driver check (supplier_id is null or num_nonnulls(driver_id, vehicle_id) = 0),
  foreign key (company_id, client_id) references clients (company_id, id),
  foreign key (company_id, driver_id) references members (company_id, id),
  foreign key (company_id, vehicle_id) references vehicles (company_id, id),
  foreign key (company_id, supplier_id) references suppliers (company_id, id)
);
create index on jobs (company_id, pickup_at);
create index on jobs (client_id, pickup_at);
create index on jobs (driver_id, pickup_at);
create index on jobs (vehicle_id, pickup_at);
create index on jobs (supplier_id, pickup_at) where supplier_id is not null;
create index on jobs (company_id, driver_id, pickup_at) where status in ('unassigned', 'assigned', 'started');

-- A route, short enough for an index however long its addresses are.
create function route_key(pickup text, dropoff text) returns uuid language sql immutable parallel safe
return md5(fold(pickup) || chr(10) || fold(dropoff))::uuid;

-- A route's last price. It dates from the booking, or from the trip when that was entered afterwards.
create index on jobs (company_id, route_key(pickup_address, dropoff_address), least(pickup_at, created_at))
where price_cents > 0 and status <> 'cancelled';
create index on jobs (client_id, route_key(pickup_address, dropoff_address), least(pickup_at, created_at))
where price_cents > 0 and status <> 'cancelled';

-- Each address that a company has used, once, with its pin.
create table addresses (
  company_id uuid not null references companies on delete cascade,
  folded text not null,
  address text not null,
  lat double precision,
  lng double precision,
  uses integer not null default 1,
  primary key (company_id, folded)
);
create index on addresses (company_id, uses);
create index on addresses using gin (company_id, folded gin_trgm_ops);

create table job_passengers (
  company_id uuid not null references companies on delete cascade,
  job_id uuid not null,
  passenger_id uuid not null,
  position integer not null,
  primary key (job_id, passenger_id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, passenger_id) references passengers (company_id, id)
);
create index on job_passengers (company_id, passenger_id);

create table job_history (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies on delete cascade,
  job_id uuid not null,
  member_id uuid not null,
  kind text not null,
  changes jsonb not null,
  at timestamptz not null default now(),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, member_id) references members (company_id, id)
);
create index on job_history (company_id, job_id);
