import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

import type { EntryOf, RegistryName } from '@berlina/domain/registries/schemas';

import { useEntries } from '@/api/registries';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Stack } from '@/components/common/layout';
import { ChoiceSearchBox } from '@/components/common/search-box';
import { useTranslate } from '@/hooks/use-translate';

import { EntryRow, registryIcons } from './entry-row';
import { KeptEntriesNote } from './kept-entries-note';
import { PaperChips } from './paper-chips';

interface Props<Name extends RegistryName> {
  registry: Name;
  typed: string;
  onType: (typed: string) => void;
  firstOfClientId?: string;
  otherThanId?: string;
  onPick: (entry: EntryOf[Name]) => void;
}

/** A search box and its results, to fill a sheet. */
export function EntrySearch<Name extends RegistryName>({
  registry,
  typed,
  onType,
  firstOfClientId,
  otherThanId,
  onPick,
}: Props<Name>): ReactElement {
  const t = useTranslate();
  const q = useDeferredValue(typed.trim());
  const found = useEntries(registry, { q, firstOfClientId });
  const entries = found.data?.filter(({ id }) => id !== otherThanId);

  // Enter takes the best match, and waits for it when it is quicker than the search.
  const [entered, setEntered] = useState<{ q: string } | null>(null);
  const isAnswered = entered?.q === q && entries !== undefined && !found.isOfEarlierSearch;
  const pickBest = useEffectEvent(() => q && entries?.[0] && onPick(entries[0]));
  useEffect(() => {
    if (isAnswered) pickBest();
  }, [entered, isAnswered]);

  const type = (text: string): void => {
    setEntered(null);
    onType(text);
  };

  return (
    <>
      <ChoiceSearchBox value={typed} onChange={type} onEnter={() => setEntered({ q: typed.trim() })} />
      <KeptEntriesNote registry={registry} />
      <CardList
        query={{ ...found, data: entries }}
        topOn={q}
        renderItem={(entry) => (
          <Stack gap="xs">
            <EntryRow entry={entry} onPress={() => onPick(entry)} />
            {'plate' in entry && <PaperChips vehicle={entry} />}
          </Stack>
        )}
        empty={
          <EmptyState
            icon={registryIcons[registry]}
            message={t(q || otherThanId ? 'common.noMatches' : `registries.${registry}.empty`)}
          />
        }
      />
    </>
  );
}
