import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';

import type { Entry, RegistryName, RegistrySearch } from '@berlina/domain/registries/schemas';

import { useEntries } from '@/api/registries';
import { type Action, Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Row, Stack } from '@/components/common/layout';
import { SearchBox } from '@/components/common/search-box';
import { EntryRow, registryIcons } from '@/components/registries/entry-row';
import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { useTranslate } from '@/hooks/use-translate';

import { VehicleSummary } from './vehicle-summary';

interface Props {
  registry: RegistryName;
  show: RegistrySearch['show'];
  /** Given when there is an archive to look into. */
  onShow?: (show: RegistrySearch['show']) => void;
  chosenId?: string;
  onOpen: (entry: Entry) => void;
}

function DebouncedSearchBox({ label, onSearch }: { label: string; onSearch: (q: string) => void }): ReactElement {
  const { value, onChange } = useDebouncedSearch(onSearch);
  return <SearchBox label={label} value={value} onChange={onChange} />;
}

type EntryCardProps = Pick<Props, 'onOpen'> & { entry: Entry; isSelected: boolean };

// Memoised, because the list re-renders with its previous entries while a search or the next page loads.
const EntryCard = memo(function EntryCard({ entry, isSelected, onOpen }: EntryCardProps): ReactElement {
  return (
    <Card outline={isSelected ? 'goldFill' : undefined} onPress={() => onOpen(entry)}>
      {'plate' in entry && !entry.archived ? <VehicleSummary vehicle={entry} /> : <EntryRow entry={entry} />}
    </Card>
  );
});

export function EntryList({ registry, show, onShow, chosenId, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const inArchive = show === 'archived';

  const importAll: Action = {
    label: t('importing.importFile'),
    icon: 'tray-arrow-down',
    writes: true,
    onPress: () => navigation.navigate('Import', { registry }),
  };
  const empty =
    q || inArchive ? (
      <EmptyState
        icon={q ? 'magnify' : 'archive-outline'}
        message={t(q ? 'common.noMatches' : 'registries.noneArchived')}
      />
    ) : (
      <EmptyState icon={registryIcons[registry]} message={t(`registries.${registry}.empty`)} action={importAll} />
    );

  return (
    <>
      <Row gap="sm">
        <Stack grow>
          <DebouncedSearchBox label={t(`registries.${registry}.search`)} onSearch={setQ} />
        </Stack>
        {onShow && (
          <Button
            round
            look={inArchive ? 'tinted' : 'surface'}
            icon={inArchive ? 'archive' : 'archive-outline'}
            label={t(inArchive ? 'registries.hideArchived' : 'registries.showArchived')}
            onPress={() => onShow(inArchive ? 'current' : 'archived')}
          />
        )}
      </Row>
      <CardList
        query={useEntries(registry, { q, show })}
        topOn={`${show} ${q}`}
        renderItem={(entry) => <EntryCard entry={entry} isSelected={entry.id === chosenId} onOpen={onOpen} />}
        empty={empty}
      />
    </>
  );
}
