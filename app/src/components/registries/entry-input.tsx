import type { ComponentProps, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { fold } from '@berlina/domain/core/fold';
import { language } from '@berlina/domain/core/language';
import { countryCodes } from '@berlina/domain/registries/countries';
import { type FieldName, isDayField } from '@berlina/domain/registries/fields';
import { clientKind, type EntryValues, paymentMethod, type RegistryName } from '@berlina/domain/registries/schemas';

import { useCategories } from '@/api/registries';
import { Button } from '@/components/common/button';
import { Row, Stack } from '@/components/common/layout';
import type { Option } from '@/components/common/segmented';
import { WholeNumberField } from '@/components/forms/number-fields';
import { ChoiceField, DateField, SegmentedField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import type { Editor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

import { useEntryWords } from './use-entry-words';

const MAX_SUGGESTED = 4;

const keyboards: Partial<Record<FieldName, ComponentProps<typeof TextField>['kind']>> = {
  phone: 'phone',
  email: 'email',
  pec: 'email',
  notes: 'notes',
  plate: 'code',
  vatNumber: 'code',
  taxCode: 'code',
  postcode: 'code',
  province: 'code',
  recipientCode: 'code',
};

const choices: Partial<Record<FieldName, readonly string[]>> = {
  paymentMethod: paymentMethod.options,
  language: language.options,
  country: countryCodes,
};

interface Props {
  registry: RegistryName;
  editor: Editor<EntryValues>;
  name: FieldName;
  hint?: string;
}

function CategorySuggestions({ registry, editor: { form } }: Pick<Props, 'registry' | 'editor'>): ReactElement | null {
  const typed = fold(useWatch({ control: form.control, name: 'category' }) ?? '');
  const suggested = useCategories(registry === 'vehicles' ? registry : 'suppliers')
    .filter((category) => fold(category).includes(typed) && fold(category) !== typed)
    .slice(0, MAX_SUGGESTED);
  if (suggested.length === 0) return null;

  return (
    <Row gap="sm" wrap>
      {suggested.map((category) => (
        <Button
          key={category}
          look="tinted"
          label={category}
          onPress={() => form.setValue('category', category, { shouldDirty: true })}
        />
      ))}
    </Row>
  );
}

/** The right control for any field of any registry. */
export function EntryInput({ registry, ...props }: Props): ReactElement {
  const t = useTranslate();
  const { valueOf } = useEntryWords();
  const { name } = props;
  const field = { ...props, label: t(`entryField.${name}`) };
  const optionOf = (value: string): Option<string> => ({ value, label: valueOf({ [name]: value }, name) });

  if (name === 'kind') return <SegmentedField {...field} options={clientKind.options.map(optionOf)} />;
  if (choices[name]) {
    const inOrder = choices[name].map(optionOf).sort((a, b) => (a.label < b.label ? -1 : 1));
    return <ChoiceField {...field} optional choices={inOrder} />;
  }
  if (isDayField(name)) return <DateField {...field} optional />;
  if (name.endsWith('Km')) return <WholeNumberField {...field} unit="km" />;
  if (name === 'paymentTermsDays') return <WholeNumberField {...field} unit={t('entryForm.days')} />;
  if (name === 'seats') return <WholeNumberField {...field} />;
  return (
    <Stack gap="sm">
      <TextField {...field} kind={keyboards[name] ?? 'name'} autoComplete="off" />
      {name === 'category' && <CategorySuggestions registry={registry} editor={props.editor} />}
    </Stack>
  );
}
