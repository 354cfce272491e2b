import type { PropsWithChildren, ReactElement } from 'react';

import { type EntryValues, type RegistryName, titleOf } from '@berlina/domain/registries/schemas';

import type { IconName } from '@/components/common/icon';
import { IconCircle, Initials } from '@/components/common/icon-circle';
import { ListRow } from '@/components/common/list-row';

import { useEntryWords } from './use-entry-words';

const VAN_SEATS = 5;

export const registryIcons: Record<RegistryName, IconName> = {
  clients: 'briefcase-outline',
  passengers: 'account-multiple-outline',
  suppliers: 'handshake-outline',
  vehicles: 'car-side',
};

export function EntryMark({ entry }: { entry: EntryValues }): ReactElement {
  if (entry.seats) return <IconCircle icon={entry.seats >= VAN_SEATS ? 'van-passenger' : 'car-side'} />;
  return entry.kind === 'business' ? <IconCircle icon="domain" /> : <Initials name={titleOf(entry)} />;
}

type Props = PropsWithChildren<{ entry: EntryValues; onPress?: () => void }>;

/** An entry in any list: its mark, its title and the line that tells it from its namesakes. */
export function EntryRow({ entry, ...row }: Props): ReactElement {
  const detail = useEntryWords().summaryOf(entry);
  return <ListRow leading={<EntryMark entry={entry} />} title={titleOf(entry)} detail={detail} {...row} />;
}
