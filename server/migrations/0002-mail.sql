create table outgoing_mail (
  id uuid primary key default gen_random_uuid(),
  company_id uuid references companies on delete cascade,
  recipient text not null,
  -- Encrypted, and dropped once it is out of our hands: it may hold a code or an invite link.
  message bytea,
  status text not null default 'queued' check (status in ('queued', 'sent', 'failed')),
  tries integer not null default 0,
  next_try_at timestamptz not null default now(),
  last_error text,
  created_at timestamptz not null default now()
);
create index on outgoing_mail (next_try_at) where status = 'queued';
create index on outgoing_mail (company_id, created_at);
