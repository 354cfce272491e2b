import type { ReactElement } from 'react';

import type { RegistryName } from '@berlina/domain/registries/schemas';

import { useEntry } from '@/api/registries';
import { Row } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';

import { ClientSections, PassengersClient } from './client-sections';
import { EntryFacts } from './entry-facts';
import { EntryHero } from './entry-hero';
import { EntryJobs } from './entry-jobs';
import { MergeButton } from './merge-button';
import { MonthsOfWork } from './months-of-work';
import { ArchivedNotice, RemoveButton } from './removal';

interface Props {
  registry: RegistryName;
  id: string;
  /** The entry was deleted, or merged into the one with this id. */
  onGone: (successorId?: string) => void;
  /** It stands beside the list, with no header or footer to hold its actions. */
  beside?: boolean;
}

/** The one detail of all four registries. Each section fetches by itself, so the entry shows even when they can't. */
export function EntryDetail({ registry, id, onGone, beside }: Props): ReactElement {
  const isPeople = registry === 'clients' || registry === 'passengers';
  return (
    <Loaded query={useEntry(registry, id)}>
      {(entry) => (
        <>
          {entry.archived && <ArchivedNotice registry={registry} entry={entry} />}
          <EntryHero registry={registry} entry={entry} withActions={beside} />
          <EntryFacts registry={registry} entry={entry} />
          {'clientId' in entry && <PassengersClient passenger={entry} />}
          {registry === 'clients' && <ClientSections clientId={id} />}
          {!isPeople && <MonthsOfWork registry={registry} id={id} />}
          <EntryJobs registry={registry} id={id} />
          <Row gap="sm">
            {isPeople && <MergeButton registry={registry} entry={entry} onGone={onGone} />}
            <RemoveButton registry={registry} entry={entry} onDeleted={onGone} />
          </Row>
        </>
      )}
    </Loaded>
  );
}
