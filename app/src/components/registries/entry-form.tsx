import type { ReactElement, ReactNode } from 'react';

import type { EntryOf, EntryValues, RegistryName } from '@berlina/domain/registries/schemas';

import { Banner } from '@/components/common/banner';
import { FormScreen, FormSheet } from '@/components/forms/form-frames';
import type { Editor } from '@/components/forms/use-editor';
import { ConnectionBanner } from '@/components/shell/connection-banner';
import { useTranslate } from '@/hooks/use-translate';

import { EntryFields } from './entry-fields';
import { LookalikeSheet } from './lookalike-sheet';
import { useEntryEditor } from './use-entry-editor';
import { useEntryWords } from './use-entry-words';

interface Props<Name extends RegistryName> {
  registry: Name;
  /** A stored entry to edit, or what a new one starts with. */
  values: EntryOf[Name] | EntryValues;
  onSaved: (entry: EntryOf[Name]) => void;
  /** An entry that was already there was chosen instead. */
  onUseExisting: (entry: EntryOf[Name]) => void;
  /** Makes the form a short sheet. Without it, it is a screen. */
  onClose?: () => void;
  /** A passenger's client. It is handed in because its picker holds this form in turn. */
  renderClient?: (editor: Editor<EntryValues>) => ReactNode;
}

/** The one form of all four registries. */
export function EntryForm<Name extends RegistryName>({
  registry,
  values,
  onSaved,
  onUseExisting,
  onClose,
  renderClient,
}: Props<Name>): ReactElement {
  const t = useTranslate();
  const { valueOf } = useEntryWords();
  const { editor, crossing, lookalikes } = useEntryEditor(registry, values, ({ entry, wasThere }) =>
    (wasThere ? onUseExisting : onSaved)(entry as EntryOf[Name]),
  );

  const title = t(`registries.${registry}.${'id' in values ? 'edit' : 'add'}`);
  const changes = crossing?.clashes
    .map((field) => `${t(`entryField.${field}`)}: ${valueOf(crossing.theirs, field) || t('entryForm.blank')}`)
    .join('; ');
  const notice = crossing && (
    <Banner
      tone="warning"
      icon="account-edit-outline"
      message={changes ? t('entryForm.theirs', { changes: changes.slice(0, 200) }) : t('entryForm.combined')}
    />
  );
  const fields = (
    <>
      <EntryFields registry={registry} editor={editor} short={Boolean(onClose)} client={renderClient?.(editor)} />
      {lookalikes && <LookalikeSheet registry={registry} {...lookalikes} />}
    </>
  );

  return onClose ? (
    <FormSheet title={title} editor={editor} onClose={onClose}>
      {notice}
      {fields}
    </FormSheet>
  ) : (
    <FormScreen
      title={title}
      editor={editor}
      banner={
        <>
          <ConnectionBanner />
          {notice}
        </>
      }
    >
      {fields}
    </FormScreen>
  );
}
