import { type ReactElement, useState } from 'react';

import { fieldsOf } from '@berlina/domain/registries/fields';
import { columnFieldsOf, CONTACT_PARTS, type ImportPreview } from '@berlina/domain/registries/import';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import { Button } from '@/components/common/button';
import { type Choice, ChoiceSheet } from '@/components/common/choice-sheet';
import { Sheet } from '@/components/common/sheet';
import { PickerBox } from '@/components/forms/picker-box';
import { useTranslate } from '@/hooks/use-translate';

const SKIPPED = '-';

interface Props {
  registry: RegistryName;
  columns: ImportPreview['columns'];
  onApply: (fields: string) => Promise<void>;
  onClose: () => void;
}

export function ColumnsSheet({ registry, columns, onApply, onClose }: Props): ReactElement {
  const t = useTranslate();
  const [fields, setFields] = useState(columns.map(({ field }) => field ?? SKIPPED));
  const [title, ...others] = fieldsOf[registry].map((value) => ({ value, label: t(`entryField.${value}`) }));
  const parts = CONTACT_PARTS.filter((part) => columnFieldsOf(registry).includes(part)).map((value) => ({
    value,
    label: t(`importing.parts.${value}`),
  }));
  const choices: Choice<string>[] = [{ value: SKIPPED, label: t('importing.skip') }, title ?? [], parts, others].flat();

  return (
    <Sheet
      title={t('importing.columns')}
      onClose={onClose}
      footer={
        <Button
          tall
          grow
          writes
          look="gold"
          label={t('importing.apply')}
          onPress={() => onApply(fields.join()).then(onClose)}
        />
      }
    >
      {columns.map(({ heading, example }, index) => {
        const label = heading || t('importing.column', { number: index + 1 });
        const choose = (chosen: string): void => setFields(fields.map((field, at) => (at === index ? chosen : field)));
        return (
          example !== '' && (
            <PickerBox
              key={index}
              label={label}
              hint={example}
              shown={choices.find(({ value }) => value === fields[index])?.label}
              renderPicker={(close) => (
                <ChoiceSheet title={label} choices={choices} value={fields[index]} onChoose={choose} onClose={close} />
              )}
            />
          )
        );
      })}
    </Sheet>
  );
}
