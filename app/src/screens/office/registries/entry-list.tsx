import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';

import type { Entry, RegistryName, RegistrySearch } from '@berlina/domain/registries/schemas';

import { useEntries } from '@/api/registries';
import { type Action, Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Row, Stack } from '@/components/common/layout';
import { SearchBox } from '@/components/common/search-box';
import { EntryRow, registryIcons } from '@/components/registries/entry-row';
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

export function EntryList({ registry, show, onShow, chosenId, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed.trim());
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
          <SearchBox label={t(`registries.${registry}.search`)} value={typed} onChange={setTyped} />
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
        renderItem={(entry) => (
          <Card outline={entry.id === chosenId ? 'goldFill' : undefined} onPress={() => onOpen(entry)}>
            {'plate' in entry && !entry.archived ? <VehicleSummary vehicle={entry} /> : <EntryRow entry={entry} />}
          </Card>
        )}
        empty={empty}
      />
    </>
  );
}
