-- The currency that held before each change, so that earlier days' takings and expenses keep it.
create table past_currencies (
  company_id uuid not null references companies on delete cascade,
  -- The first day of the next currency.
  replaced_on date not null,
  currency text not null,
  primary key (company_id, replaced_on)
);

alter table quotes
  add currency text,
  add flight_number text,
  add return_date date,
  add return_time text,
  add passenger_name text,
  add passenger_phone text,
  add return_job_id uuid,
  add foreign key (company_id, return_job_id) references jobs (company_id, id);
create unique index on quotes (return_job_id) where return_job_id is not null;

update quotes q set currency = (select currency from companies where id = q.company_id),
  flight_number = (select parsed ->> 'flight' from booking_requests where id = q.request_id);
alter table quotes alter currency set not null;
