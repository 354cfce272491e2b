-- Made on first use. Issuing takes its number from this row in its own transaction, so a failure leaves no gap.
create table billing_settings (
  company_id uuid primary key references companies on delete cascade,
  invoice_prefix text,
  -- The next number in the year of the date below. A later year starts again from 1.
  next_number integer not null default 1 check (next_number > 0),
  earliest_issue_date date,
  last_quote_number integer not null default 0,
  iban text,
  exemption_code text,
  tax_regime text,
  tax_code text,
  street text,
  postcode text,
  town text,
  province text
);

-- The default rate that held before each change, so that a change leaves earlier days' takings alone.
create table past_vat_rates (
  company_id uuid not null references companies on delete cascade,
  ended_at timestamptz not null,
  basis_points integer not null,
  primary key (company_id, ended_at)
);

create table quotes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  client_id uuid not null,
  number integer not null,
  status text not null default 'draft' check (status in ('draft', 'sent', 'accepted', 'declined')),
  version integer not null default 1,
  quote_date date not null,
  valid_until date not null,
  trip_date date,
  trip_time text,
  pickup_address text,
  dropoff_address text,
  passenger_count integer,
  lines jsonb not null,
  notes text,
  vat_basis_points integer not null check (vat_basis_points between 0 and 10000),
  net_cents bigint not null check (net_cents >= 0),
  vat_cents bigint not null,
  total_cents bigint not null check (total_cents = net_cents + vat_cents),
  request_id uuid references booking_requests on delete set null,
  job_id uuid unique,
  mail_id uuid references outgoing_mail on delete set null,
  unique (company_id, number),
  foreign key (company_id, client_id) references clients (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id)
);
create index on quotes (client_id, number);
create index on quotes (request_id) where request_id is not null;
create index on quotes (mail_id) where mail_id is not null;

create table invoices (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  client_id uuid not null,
  kind text not null default 'invoice' check (kind in ('invoice', 'creditNote')),
  status text not null default 'draft' check (status in ('draft', 'issued', 'paid', 'credited')),
  version integer not null default 1,
  -- Its place in the list. Issuing renews it, so that issued invoices stand in the order of their numbers.
  position bigint generated always as identity,
  number text,
  sequence integer,
  issue_date date,
  due_date date,
  paid_on date,
  -- Set on an invoice for jobs that the passenger had already paid.
  paid_with text check (paid_with in ('cash', 'card')),
  seller jsonb,
  buyer jsonb not null,
  job_ids uuid[] not null,
  lines jsonb not null,
  notes text,
  vat_basis_points integer not null check (vat_basis_points between 0 and 10000),
  exemption_code text,
  net_cents bigint not null check (net_cents >= 0),
  vat_cents bigint not null,
  total_cents bigint not null check (total_cents = net_cents + vat_cents),
  corrects_id uuid unique,
  mail_id uuid references outgoing_mail on delete set null,
  unique (company_id, id),
  check (num_nulls(number, sequence, issue_date, seller) = case status when 'draft' then 4 else 0 end),
  check ((kind = 'creditNote') = (corrects_id is not null)),
  foreign key (company_id, client_id) references clients (company_id, id),
  foreign key (company_id, corrects_id) references invoices (company_id, id)
);
create unique index on invoices (company_id, extract(year from issue_date), sequence);
create index on invoices (company_id, position);
create index on invoices (company_id, status, kind, position);
create index on invoices (company_id, issue_date, sequence);
create index on invoices (client_id, position);
create index on invoices (mail_id) where mail_id is not null;
create index on invoices using gin (company_id, fold(coalesce(number, '') || ' ' || (buyer ->> 'name')) gin_trgm_ops);

-- Once issued, only its payment and mail may change, and the client record that it is filed under when two are merged.
-- It goes only with its whole company.
create function keep_invoice_frozen() returns trigger language plpgsql as $$
declare
  changeable constant text[] := '{status, paid_on, mail_id, client_id}';
begin
  if tg_op = 'DELETE' and not exists (select from companies where id = old.company_id) then
    return old;
  end if;
  if tg_op = 'UPDATE' and to_jsonb(new) - changeable = to_jsonb(old) - changeable
    and (old.status <> 'credited' or new.status = 'credited') then
    return new;
  end if;
  raise check_violation using message = 'An issued invoice cannot be changed', constraint = 'invoice_frozen';
end $$;

create trigger keep_frozen before update or delete on invoices
for each row when (old.status <> 'draft') execute function keep_invoice_frozen();

alter table jobs add foreign key (company_id, invoice_id) references invoices (company_id, id);
create index on jobs (invoice_id) where invoice_id is not null;

-- These two hold only the work that is left, so history doesn't slow their lists.
create index jobs_to_invoice on jobs (company_id, client_id, pickup_at)
where invoice_id is null
  and ((status = 'closed' and payment_method = 'invoice') or (status = 'cancelled' and cancellation_fee_cents > 0));
create index jobs_to_settle on jobs (company_id, pickup_at)
where invoice_id is null and status = 'closed' and payment_method <> 'invoice' and (not paid or price_cents is null);
