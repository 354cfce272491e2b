import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { type Line, lineForm, MAX_QTY, MAX_TYPED_LINES } from '@berlina/domain/billing/documents';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Ruled } from '@/components/common/layout';
import { FieldRow } from '@/components/forms/field-groups';
import { FormSheet } from '@/components/forms/form-frames';
import { AmountField, DecimalField } from '@/components/forms/number-fields';
import { ToggleField, usePickerField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import type { FieldProps } from '@/components/forms/use-field';
import { useTranslate } from '@/hooks/use-translate';

import { LineRow } from './lines';

// A phone's number pad has no minus sign, so a discount is a tick.
const typedLine = lineForm
  .extend({
    qty: z
      .int()
      .min(1)
      .max(MAX_QTY * 100),
    isDiscount: z.boolean(),
  })
  .transform(({ description, qty: hundredths, unitPriceCents: price, isDiscount }): Line => {
    return { description, qty: hundredths / 100, unitPriceCents: isDiscount ? 0 - Math.abs(price) : price };
  });

interface SheetProps {
  line: Line | undefined;
  suggestion?: string;
  onDone: (line: Line) => void;
  onClose: () => void;
}

function LineSheet({ line, suggestion = '', onDone, onClose }: SheetProps): ReactElement {
  const t = useTranslate();
  const editor = useEditor({
    schema: typedLine,
    values: {
      description: line?.description ?? suggestion,
      qty: Math.round((line?.qty ?? 1) * 100),
      unitPriceCents: line && Math.abs(line.unitPriceCents),
      isDiscount: (line?.unitPriceCents ?? 0) < 0,
    },
    save: async (checked) => onDone(checked),
    onSaved: onClose,
  });
  const title = t(line ? 'billing.line.edit' : 'billing.line.add');
  return (
    <FormSheet worksOffline title={title} submitLabel={t('common.done')} editor={editor} onClose={onClose}>
      <TextField editor={editor} name="description" label={t('billing.line.description')} autoFocus={!line} />
      <FieldRow>
        <DecimalField editor={editor} name="qty" label={t('billing.line.qty')} />
        <AmountField editor={editor} name="unitPriceCents" label={t('billing.priceBeforeVat')} />
      </FieldRow>
      <ToggleField editor={editor} name="isDiscount" label={t('billing.line.discount')} />
    </FormSheet>
  );
}

type Props<Typed extends FieldValues> = Omit<FieldProps<Typed>, 'label'> & { firstDescription?: string };

/** Holds a list of lines, each typed in a sheet. */
export function LinesField<Typed extends FieldValues>({ firstDescription, ...props }: Props<Typed>): ReactElement {
  const t = useTranslate();
  const { value, choose, box } = usePickerField<Typed, Line[]>({ ...props, label: t('billing.line.add') });
  const [edited, setEdited] = useState<number | null>(null);
  const lines = value ?? [];
  const replace = (index: number, ...others: Line[]): void =>
    choose([...lines.slice(0, index), ...others, ...lines.slice(index + 1)]);

  return (
    <>
      <Ruled>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} onPress={() => setEdited(index)}>
            <Button
              round
              look="quiet"
              icon="close"
              label={`${t('common.remove')} ${line.description}`}
              onPress={() => replace(index)}
            />
          </LineRow>
        ))}
      </Ruled>
      {box.error !== undefined && <Banner tone="danger" message={box.error} />}
      {lines.length < MAX_TYPED_LINES && (
        <Button look="tinted" icon="plus" label={box.label} onPress={() => setEdited(lines.length)} />
      )}
      {edited !== null && (
        <LineSheet
          line={lines[edited]}
          suggestion={edited === 0 ? firstDescription : undefined}
          onDone={(line) => replace(edited, line)}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
