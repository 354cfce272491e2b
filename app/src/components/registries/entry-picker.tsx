import { type ReactElement, useCallback, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type EntryOf, type EntryValues, type RegistryName, titleOf } from '@berlina/domain/registries/schemas';

import { useEntry, useRememberEntry } from '@/api/registries';
import { Button } from '@/components/common/button';
import { Sheet } from '@/components/common/sheet';
import { PickerBox } from '@/components/forms/picker-box';
import { type PickerFieldProps, usePickerField } from '@/components/forms/picker-fields';
import { useTranslate } from '@/hooks/use-translate';

import { EntryForm } from './entry-form';
import { EntrySearch } from './entry-search';

interface PickerProps<Name extends RegistryName> {
  registry: Name;
  title: string;
  /** For passengers: this client's come first, and a new one belongs to it. */
  clientId?: string | null;
  onPick: (entry: EntryOf[Name]) => void;
  onClose: () => void;
}

/** What was searched for in vain starts the new entry. */
function startingValues(registry: RegistryName, searched: string): EntryValues {
  if (registry === 'vehicles') return { plate: searched };
  if (searched.includes('@')) return { email: searched };
  return /^[\d\s+]+$/.test(searched) ? { phone: searched } : { name: searched };
}

/** Searches a registry, and adds what isn't there yet. It closes itself once an entry is picked. */
export function EntryPicker<Name extends RegistryName>({
  registry,
  title,
  clientId,
  onPick,
  onClose,
}: PickerProps<Name>): ReactElement {
  const t = useTranslate();
  const remember = useRememberEntry(registry);
  const [q, setQ] = useState('');
  const [isAdding, setAdding] = useState(false);

  const pickEntry = useCallback(
    (entry: EntryOf[Name]): void => {
      remember(entry);
      onClose();
      onPick(entry);
    },
    [remember, onClose, onPick],
  );
  const addLabel = q ? t('registries.addNamed', { name: q }) : t(`registries.${registry}.add`);
  const add = <Button grow writes look="tinted" icon="plus" label={addLabel} onPress={() => setAdding(true)} />;

  return (
    <Sheet title={title} onClose={onClose} footer={add} fixed>
      <EntrySearch
        registry={registry}
        q={q}
        onSearch={setQ}
        firstOfClientId={clientId ?? undefined}
        onPick={pickEntry}
      />
      {isAdding && (
        <EntryForm
          registry={registry}
          values={{ ...startingValues(registry, q), clientId }}
          onSaved={pickEntry}
          onUseExisting={pickEntry}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}

type EntryFieldProps<Typed extends FieldValues, Name extends RegistryName> = PickerFieldProps<Typed> & {
  registry: Name;
  /** The title of the entry that the form starts with, to show until that has loaded. */
  knownTitle?: string | null;
  onPicked?: (entry: EntryOf[Name]) => void;
};

/** Holds the id of a registry's entry. */
export function EntryField<Typed extends FieldValues, Name extends RegistryName>({
  registry,
  knownTitle,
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
      shown={chosen ? titleOf(chosen) : value && (knownTitle ?? '…')}
      renderPicker={(close) => <EntryPicker registry={registry} title={box.label} onPick={pick} onClose={close} />}
    />
  );
}
