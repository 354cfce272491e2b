import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { EntryOf, RegistryName } from '@berlina/domain/registries/schemas';

import { useEntries, useEntry } from '@/api/registries';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { SearchBox } from '@/components/common/search-box';
import { Sheet } from '@/components/common/sheet';
import { PickerBox } from '@/components/forms/picker-box';
import { type PickerFieldProps, usePickerField } from '@/components/forms/picker-fields';
import { useTranslate } from '@/hooks/use-translate';

const titleOf = (entry: EntryOf[RegistryName]): string => ('plate' in entry ? entry.plate : entry.name);

interface PickerProps<Name extends RegistryName> {
  registry: Name;
  title: string;
  /** For passengers: this client's come first, and a new one belongs to it. */
  clientId?: string | null;
  onPick: (entry: EntryOf[Name]) => void;
  onClose: () => void;
}

/** Searches a registry. It closes itself once an entry is picked. */
export function EntryPicker<Name extends RegistryName>({
  registry,
  title,
  onPick,
  onClose,
}: PickerProps<Name>): ReactElement {
  const t = useTranslate();
  const [q, setQ] = useState('');
  const pick = (entry: EntryOf[Name]): void => {
    onClose();
    onPick(entry);
  };

  return (
    <Sheet title={title} onClose={onClose} fixed>
      <SearchBox label={t('common.search')} value={q} onChange={setQ} />
      <CardList
        query={useEntries(registry, { q })}
        renderItem={(entry) => <ListRow title={titleOf(entry)} onPress={() => pick(entry)} />}
        empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
      />
    </Sheet>
  );
}

type EntryFieldProps<Typed extends FieldValues, Name extends RegistryName> = PickerFieldProps<Typed> & {
  registry: Name;
  onPicked?: (entry: EntryOf[Name]) => void;
};

/** Holds the id of a registry's entry. */
export function EntryField<Typed extends FieldValues, Name extends RegistryName>({
  registry,
  onPicked,
  ...props
}: EntryFieldProps<Typed, Name>): ReactElement {
  const { value, choose, box } = usePickerField(props);
  const { data: chosen } = useEntry(registry, value);
  const pick = (entry: EntryOf[Name]): void => {
    choose(entry.id);
    onPicked?.(entry);
  };
  return (
    <PickerBox
      {...box}
      shown={chosen && titleOf(chosen)}
      renderPicker={(close) => <EntryPicker registry={registry} title={box.label} onPick={pick} onClose={close} />}
    />
  );
}
