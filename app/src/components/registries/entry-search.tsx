import { memo, type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { Entry, EntryOf, RegistryName } from '@berlina/domain/registries/schemas';

import { useEntries } from '@/api/registries';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Stack } from '@/components/common/layout';
import { ChoiceSearchBox } from '@/components/common/search-box';
import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { useTranslate } from '@/hooks/use-translate';

import { EntryRow, registryIcons } from './entry-row';
import { KeptEntriesNote } from './kept-entries-note';
import { PaperChips } from './paper-chips';

interface Props<Name extends RegistryName> {
  registry: Name;
  /** The latest query passed to `onSearch`. */
  q: string;
  onSearch: (q: string) => void;
  firstOfClientId?: string;
  otherThanId?: string;
  onPick: (entry: EntryOf[Name]) => void;
}

interface SearchBoxProps {
  onSearch: (q: string) => void;
  onEnter: (q: string) => void;
}

function DebouncedChoiceSearchBox({ onSearch, onEnter }: SearchBoxProps): ReactElement {
  const { value, onChange, flush } = useDebouncedSearch(onSearch);
  const submitSearch = (): void => {
    flush();
    onEnter(value.trim());
  };
  return <ChoiceSearchBox value={value} onChange={onChange} onEnter={submitSearch} />;
}

interface ResultRowProps<Result extends Entry> {
  entry: Result;
  onPick: (entry: Result) => void;
}

function ResultRow<Result extends Entry>({ entry, onPick }: ResultRowProps<Result>): ReactElement {
  return (
    <Stack gap="xs">
      <EntryRow entry={entry} onPress={() => onPick(entry)} />
      {'plate' in entry && <PaperChips vehicle={entry} />}
    </Stack>
  );
}

// The list re-renders with its previous entries while a search loads. The cast restores the type parameter.
const MemoisedResultRow = memo(ResultRow) as typeof ResultRow;

/** A search box and its results, to fill a sheet. */
export function EntrySearch<Name extends RegistryName>({
  registry,
  q,
  onSearch,
  firstOfClientId,
  otherThanId,
  onPick,
}: Props<Name>): ReactElement {
  const t = useTranslate();
  const found = useEntries(registry, { q, firstOfClientId });
  const entries = found.data?.filter(({ id }) => id !== otherThanId);

  // Enter takes the best match, and waits for it when it is quicker than the search.
  const [entered, setEntered] = useState<{ q: string } | null>(null);
  const isAnswered = entered?.q === q && entries !== undefined && !found.isOfEarlierSearch;
  const pickBest = useEffectEvent(() => q && entries?.[0] && onPick(entries[0]));
  useEffect(() => {
    if (isAnswered) pickBest();
  }, [entered, isAnswered]);

  const changeQuery = (nextQuery: string): void => {
    setEntered(null);
    onSearch(nextQuery);
  };

  return (
    <>
      <DebouncedChoiceSearchBox onSearch={changeQuery} onEnter={(submitted) => setEntered({ q: submitted })} />
      <KeptEntriesNote registry={registry} />
      <CardList
        query={{ ...found, data: entries }}
        topOn={q}
        renderItem={(entry) => <MemoisedResultRow entry={entry} onPick={onPick} />}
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
