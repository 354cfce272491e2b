-- The Message-ID header, by which a bounce names the mail that it returns.
alter table outgoing_mail add message_id text;
create index on outgoing_mail (company_id, message_id);
