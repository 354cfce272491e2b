import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { ControllerRenderProps, FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Input, type InputProps } from './input';
import type { Editor } from './use-editor';
import { type FieldProps, useField } from './use-field';

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  notes: { multiline: true, enterKeyHint: 'enter', submitBehavior: 'newline', onSubmitEditing: undefined },
} satisfies Record<string, Partial<InputProps>>;

/** Next moves to the form's following input, and Done on the last one submits. */
export function useKeyboardOrder<Typed extends FieldValues>(
  { inputs, submit }: Editor<Typed>,
  field: ControllerRenderProps<Typed>,
): Partial<InputProps> {
  const { name, ref: registerForFocus, onBlur } = field;
  const ref = useRef<TextInput>(null);
  const [isLast, setLast] = useState(false);

  useEffect(() => registerForFocus(ref.current));
  useEffect(() => {
    if (ref.current) inputs.set(name, ref.current);
    return () => void inputs.delete(name);
  }, [inputs, name]);

  const following = (): TextInput | undefined => [...inputs.values()][[...inputs.keys()].indexOf(name) + 1];
  return {
    ref,
    onBlur,
    onFocus: () => setLast(!following()),
    enterKeyHint: isLast ? 'done' : 'next',
    submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: () => (following() ? following()?.focus() : void submit()),
  };
}

type Props<Typed extends FieldValues> = FieldProps<Typed> & Partial<InputProps> & { kind?: keyof typeof keyboards };

export function TextField<Typed extends FieldValues>({
  editor,
  name,
  kind = 'text',
  ...input
}: Props<Typed>): ReactElement {
  const { field, error } = useField({ editor, name });
  const order = useKeyboardOrder(editor, field);
  return (
    <Input
      {...order}
      {...keyboards[kind]}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={error}
      {...input}
    />
  );
}
