-- The Message-ID header, by which a bounce names the mail that it returns.
alter table outgoing_mail add message_id text;
create index on outgoing_mail (company_id, message_id);

-- The last message during whose download the connection was lost, and how many times that happened.
alter table mailboxes add interrupted_uid bigint, add interrupted_downloads integer not null default 0;
