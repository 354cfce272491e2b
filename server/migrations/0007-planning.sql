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

-- A generated column needs an immutable function, which joining texts is, though PostgreSQL can't tell.
create function job_words(reference text, flight text, pickup text, stops text[], dropoff text) returns text
language sql immutable parallel safe
return fold(concat_ws(' ', reference, flight, pickup, array_to_string(stops, ' '), dropoff));

alter table jobs add column search_text text not null
  generated always as (job_words(reference, flight_number, pickup_address, stops, dropoff_address)) stored;
create index on jobs using gin (company_id, search_text gin_trgm_ops);
create index on clients using gin (company_id, fold(name) gin_trgm_ops);
create index on passengers using gin (company_id, fold(name) gin_trgm_ops);
