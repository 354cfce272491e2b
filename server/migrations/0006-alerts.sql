create table notifications (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  member_id uuid not null,
  job_id uuid not null,
  kind text not null check (kind in ('assigned', 'moved', 'cancelled')),
  -- The time and addresses when it was sent and, for a move, before.
  trip jsonb not null,
  previous jsonb,
  taken_away boolean not null default false,
  sent_at timestamptz not null default clock_timestamp(),
  read_at timestamptz,
  mailed_at timestamptz,
  foreign key (company_id, member_id) references members (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id)
);
create index on notifications (member_id, sent_at);
create index on notifications (member_id, sent_at) where read_at is null;
create index on notifications (job_id);
create index on notifications (company_id, job_id) where read_at is null;
create index on notifications (sent_at) where read_at is null and mailed_at is null;
