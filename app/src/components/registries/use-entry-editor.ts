import { useState } from 'react';
import type { z } from 'zod';

import { formatPhone } from '@berlina/domain/core/phone';
import { isProblem } from '@berlina/domain/core/problem';
import { identity, registries, type RegistryEndpoints } from '@berlina/domain/registries/endpoints';
import { type FieldName, fieldsOf } from '@berlina/domain/registries/fields';
import { type Entry, entryForms, type EntryValues, type RegistryName } from '@berlina/domain/registries/schemas';
import { settleEntry } from '@berlina/domain/registries/settle';

import { useWrite } from '@/api/hooks';
import { useEntryChecks, useRememberEntry } from '@/api/registries';
import { askFirst } from '@/components/common/overlays';
import { type Editor, NOT_SAVED, useEditor } from '@/components/forms/use-editor';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { useEntryWords } from './use-entry-words';

type AnyForm = z.ZodType<EntryValues, EntryValues>;

/** Stored entries that hold up a save since they may be this one, and the ways to go on. */
export interface Lookalikes {
  entries: Entry[];
  onUse: (entry: Entry) => void;
  onSaveAnyway: () => void;
  onClose: () => void;
}

interface Outcome {
  entry: Entry;
  /** A lookalike was chosen, and nothing was saved. */
  wasThere: boolean;
}

interface EntryEditor {
  editor: Editor<EntryValues>;
  lookalikes: Lookalikes | null;
  /** Once a colleague saved first: their entry, and the fields that both changed. */
  crossing: { theirs: Entry; clashes: FieldName[] } | null;
}

function formValues(registry: RegistryName, entry: EntryValues): EntryValues {
  const shown = { kind: 'person', ...entry, phone: entry.phone && formatPhone(entry.phone) };
  return Object.fromEntries(fieldsOf[registry].map((field) => [field, shown[field] ?? null]));
}

const differ = (a: EntryValues, b: EntryValues, field: FieldName): boolean => (a[field] ?? '') !== (b[field] ?? '');

/** Edits `opened` if it is a stored entry, and otherwise adds one that starts from its values. */
export function useEntryEditor(
  registry: RegistryName,
  opened: Entry | EntryValues,
  onDone: (outcome: Outcome) => void,
): EntryEditor {
  const t = useTranslate();
  const { company } = useSignedIn();
  const { linesOf } = useEntryWords();
  const checks = useEntryChecks(registry);
  const remember = useRememberEntry(registry);
  const calls: RegistryEndpoints<z.ZodType<Entry>, AnyForm> = registries[registry];
  const create = useWrite(calls.create);
  const update = useWrite(calls.update);

  // What the edits are measured against. It doesn't follow live updates, or a colleague's change would go unnoticed.
  const [base, setBase] = useState<EntryValues & { id?: string }>(opened);
  const [crossing, setCrossing] = useState<EntryEditor['crossing']>(null);
  const [lookalikes, setLookalikes] = useState<Lookalikes | null>(null);

  async function findLookalikes(settled: EntryValues): Promise<Entry[]> {
    const changed = identity.keyof().options.filter((field) => !base.id || differ(settled, base, field));
    if (changed.length === 0) return [];
    const values = Object.fromEntries(changed.map((field) => [field, settled[field]]));
    return (await checks.lookalikes({ ...values, country: settled.country })).filter(({ id }) => id !== base.id);
  }

  function offer(entries: Entry[]): Promise<Entry | 'save' | 'wait'> {
    return new Promise<Entry | 'save' | 'wait'>((answer) =>
      setLookalikes({ entries, onUse: answer, onSaveAnyway: () => answer('save'), onClose: () => answer('wait') }),
    ).finally(() => setLookalikes(null));
  }

  async function acceptsSeats({ seats = 0 }: EntryValues): Promise<boolean> {
    const crowded = base.id && seats < (base.seats ?? 0) ? await checks.upcomingJobs(base.id, seats) : [];
    if (crowded.length === 0) return true;
    const title = t('entryForm.fewerSeats', { count: crowded.length });
    return askFirst({ title, message: linesOf(crowded), confirmLabel: t('entryForm.lookalikes.saveAnyway') });
  }

  /** Takes the colleague's values into the fields that were left alone, and keeps what was typed. */
  function catchUpWith(theirs: Entry): void {
    const [before, now, typed] = [formValues(registry, base), formValues(registry, theirs), editor.form.getValues()];
    const changed = fieldsOf[registry].filter((field) => differ(before, now, field) && differ(typed, now, field));
    const clashes = changed.filter((field) => differ(before, typed, field));
    for (const field of changed) if (!clashes.includes(field)) editor.form.setValue(field, now[field]);
    setBase(theirs);
    setCrossing({ theirs, clashes });
  }

  async function write(form: EntryValues): Promise<Entry> {
    const { id, version } = base;
    if (!id) return create.mutateAsync({ body: form });
    // A job may have closed since the form opened, so the reading is sent only as a correction.
    const odometerKm = differ(form, base, 'odometerKm') ? form.odometerKm : null;
    return update.mutateAsync({ params: { id }, body: { ...form, version, odometerKm } }).catch(async (error) => {
      if (isProblem(error, 'stale_version')) catchUpWith(await checks.latest(id));
      throw error;
    });
  }

  const editor: Editor<EntryValues> = useEditor<EntryValues, EntryValues, Outcome>({
    schema: entryForms[registry],
    values: formValues(registry, opened),
    save: async (form) => {
      const found = await findLookalikes(settleEntry(form, company.country));
      const answer = found.length > 0 ? await offer(found) : 'save';
      if (typeof answer === 'object') return { entry: answer, wasThere: true };
      if (answer === 'wait' || !(await acceptsSeats(form))) return NOT_SAVED;
      return { entry: await write(form), wasThere: false };
    },
    onSaved: (outcome) => {
      remember(outcome.entry);
      onDone(outcome);
    },
  });

  return { editor, crossing, lookalikes };
}
