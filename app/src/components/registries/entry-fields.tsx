import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import type { EntryValues, RegistryName } from '@berlina/domain/registries/schemas';

import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { FieldRow, MoreFields } from '@/components/forms/field-groups';
import type { Editor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

import { EntryInput } from './entry-input';
import { type FieldRows, formLayouts } from './form-layouts';

interface Props {
  registry: RegistryName;
  editor: Editor<EntryValues>;
  /** Only the main fields. */
  short: boolean;
  client: ReactNode;
}

export function EntryFields({ registry, editor, short, client }: Props): ReactElement {
  const t = useTranslate();
  const { errors } = useFormState({ control: editor.form.control });
  const { main, section, more, hints } = formLayouts[registry];

  const render = (rows: FieldRows): ReactNode =>
    rows.map((row) => (
      <Fragment key={row.join()}>
        {row.includes('clientId') ? (
          client
        ) : (
          <FieldRow>
            {row.map((name) => (
              <EntryInput
                key={name}
                registry={registry}
                editor={editor}
                name={name}
                hint={hints[name] && t(hints[name])}
              />
            ))}
          </FieldRow>
        )}
      </Fragment>
    ));

  if (short) return <>{render(main)}</>;
  return (
    <>
      <Card>{render(main)}</Card>
      {section && <SectionTitle quiet title={t(section.title)} />}
      {section && <Card>{render(section.rows)}</Card>}
      {more && <MoreFields open={more.flat().some((name) => errors[name])}>{render(more)}</MoreFields>}
    </>
  );
}
