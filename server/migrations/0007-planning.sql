create table absences (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  driver_id uuid,
  vehicle_id uuid,
  first_day date not null,
  last_day date not null,
  reason text not null check (reason in ('sick', 'leave', 'workshop', 'other')),
  check (num_nonnulls(driver_id, vehicle_id) = 1),
  check (last_day >= first_day),
  foreign key (company_id, driver_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, vehicle_id) references vehicles (company_id, id) on delete cascade
);
create index on absences (company_id, last_day);

alter table companies add column first_steps_hidden boolean not null default false;

alter table jobs add column search_text text generated always as (
  search_text(variadic array[reference, flight_number, pickup_address, dropoff_address] || stops)
) stored;
create index jobs_by_text on jobs using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
