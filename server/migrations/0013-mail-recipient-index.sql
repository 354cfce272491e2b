-- Erasing a member looks up the emails that were sent to their address.
create index on outgoing_mail (company_id, recipient);
