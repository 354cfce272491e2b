import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { isProblemCode } from '@berlina/domain/core/problem';
import { readAmount, readWholeNumber, type TypedNumber } from '@berlina/domain/core/typed-numbers';

import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';

import { Input, type InputProps } from './input';
import { useKeyboardOrder } from './text-field';
import { type FieldProps, useField } from './use-field';

type Props<Typed extends FieldValues> = FieldProps<Typed> & Partial<InputProps> & { unit?: string };

interface Notation {
  read: (typed: string) => TypedNumber;
  write: (value: number) => string;
}

/** Shows the text as typed, while the form holds the number, null for a blank, or the reason it can't be read. */
function TypedNumberField<Typed extends FieldValues>({
  editor,
  name,
  unit,
  read,
  write,
  ...input
}: Props<Typed> & Notation): ReactElement {
  const { field, error } = useField({ editor, name }, (value) => (isProblemCode(value) ? value : undefined));
  const order = useKeyboardOrder(editor, field);
  const [typed, setTyped] = useState('');
  const valueOf = (text: string): TypedNumber | null => (text.trim() ? read(text) : null);

  const value: TypedNumber | null = field.value ?? null;
  const setElsewhere = typeof value === 'number' ? write(value) : '';
  const type = (text: string): void => {
    setTyped(text);
    field.onChange(valueOf(text));
  };

  return (
    <Input
      {...order}
      selectTextOnFocus
      maxLength={16}
      value={valueOf(typed) === value ? typed : setElsewhere}
      onChangeText={type}
      error={error}
      accessory={
        unit && (
          <Text colour="secondary" maxFontSizeMultiplier={1.2}>
            {unit}
          </Text>
        )
      }
      {...input}
    />
  );
}

export function WholeNumberField<Typed extends FieldValues>(props: Props<Typed>): ReactElement {
  return <TypedNumberField inputMode="numeric" read={readWholeNumber} write={useFormats().number} {...props} />;
}

/** Holds hundredths, such as a quantity's or a rate's basis points, and shows them without trailing zeros. */
export function DecimalField<Typed extends FieldValues>(props: Props<Typed>): ReactElement {
  const formats = useFormats();
  const formatHundredths = (hundredths: number): string => formats.number(hundredths / 100);
  return <TypedNumberField inputMode="decimal" read={readAmount} write={formatHundredths} {...props} />;
}

/** Holds cents. */
export function AmountField<Typed extends FieldValues>(props: Props<Typed>): ReactElement {
  const { money } = useFormats();
  const write = (cents: number): string => money(cents).replace(/[^\d.,-]/g, '');
  return (
    <TypedNumberField
      inputMode="decimal"
      unit={money(0).replace(/[\d.,\s]/g, '')}
      read={readAmount}
      write={write}
      {...props}
    />
  );
}
