import { clients, passengers, suppliers, vehicles } from '@berlina/domain/registries/endpoints';
import type { EntryOf, RegistryName, RegistrySearch } from '@berlina/domain/registries/schemas';

import { type PagedQuery, type Query, usePagedReply, useReply } from './hooks';

const registries = { clients, passengers, suppliers, vehicles };

export function useEntries<Name extends RegistryName>(
  registry: Name,
  query: Partial<RegistrySearch>,
): PagedQuery<EntryOf[Name]> {
  return usePagedReply(registries[registry as RegistryName].list, { query }) as PagedQuery<EntryOf[Name]>;
}

export function useEntry<Name extends RegistryName>(registry: Name, id: string | null): Query<EntryOf[Name]> {
  const { get } = registries[registry as RegistryName];
  return useReply(get, { params: { id: id ?? '' } }, { enabled: Boolean(id) }) as Query<EntryOf[Name]>;
}
