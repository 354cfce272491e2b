-- Sharded counters: the number of current or archived entries in a company's registry is the sum of its rows here.
create table registry_counts (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies on delete cascade,
  registry text not null,
  archived boolean not null,
  entry_count bigint not null
);
create index on registry_counts (company_id, registry, archived);

-- Adds delta to an unlocked shard, or inserts a shard if all are locked. So no writer waits for another, such as a long
-- import, and the number of shards is bounded by the number of concurrent transactions.
create function adjust_registry_count(target_company_id uuid, target_registry text, is_archived boolean, delta bigint)
returns void language plpgsql as $$
begin
  update registry_counts set entry_count = entry_count + delta
  where id = (
    select id from registry_counts
    where company_id = target_company_id and registry = target_registry and archived = is_archived
    limit 1 for no key update skip locked
  );
  if not found then
    insert into registry_counts (company_id, registry, archived, entry_count)
    values (target_company_id, target_registry, is_archived, delta);
  end if;
end $$;

-- Runs once per statement, so a bulk insert costs one adjustment. The join skips a company that is being deleted.
create function count_inserted_or_deleted_entries() returns trigger language plpgsql as $$
begin
  perform adjust_registry_count(
    e.company_id, tg_table_name, e.archived, case tg_op when 'INSERT' then count(*) else -count(*) end
  )
  from changed_entries e join companies on companies.id = e.company_id
  group by e.company_id, e.archived;
  return null;
end $$;

create function count_archived_or_restored_entry() returns trigger language plpgsql as $$
begin
  perform adjust_registry_count(old.company_id, tg_table_name, old.archived, -1);
  perform adjust_registry_count(new.company_id, tg_table_name, new.archived, 1);
  return null;
end $$;

do $$
declare
  registry_table text;
begin
  foreach registry_table in array array['clients', 'passengers', 'suppliers', 'vehicles'] loop
    -- Creating a trigger blocks writes to its table until commit, so the backfill that follows misses none.
    execute format($statements$
      create trigger count_inserts after insert on %1$I referencing new table as changed_entries
      for each statement execute function count_inserted_or_deleted_entries();

      create trigger count_deletes after delete on %1$I referencing old table as changed_entries
      for each statement execute function count_inserted_or_deleted_entries();

      create trigger count_archiving after update of archived on %1$I
      for each row when (old.archived <> new.archived) execute function count_archived_or_restored_entry();

      insert into registry_counts (company_id, registry, archived, entry_count)
      select company_id, %1$L, archived, count(*) from %1$I group by company_id, archived;
    $statements$, registry_table);
  end loop;
end $$;
