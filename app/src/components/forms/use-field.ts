import { type ControllerRenderProps, type FieldValues, type Path, useController } from 'react-hook-form';

import { describeProblem, isProblemCode, type ProblemCode } from '@berlina/domain/core/problem';

import { usePreference } from '@/hooks/use-services';

import type { Editor } from './use-editor';

export interface FieldProps<Typed extends FieldValues> {
  editor: Editor<Typed>;
  name: NoInfer<Path<Typed>>;
  label: string;
  hint?: string;
}

interface FieldState<Typed extends FieldValues> {
  field: ControllerRenderProps<Typed>;
  error: string | undefined;
}

/** `ownProblem` lets a field give a better reason for its value than the schema's. */
export function useField<Typed extends FieldValues>(
  { editor, name }: Pick<FieldProps<Typed>, 'editor' | 'name'>,
  ownProblem?: (value: unknown) => ProblemCode | undefined,
): FieldState<Typed> {
  const [language] = usePreference('language');
  const { field, fieldState } = useController<Typed>({ control: editor.form.control, name });
  const code = ownProblem?.(field.value) ?? fieldState.error?.message;
  return {
    field,
    error:
      fieldState.error && describeProblem(isProblemCode(code) ? code : 'invalid', language, editor.problem?.details),
  };
}
