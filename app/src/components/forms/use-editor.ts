import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

import { Problem } from '@berlina/domain/core/problem';

import { hideFailure, showToast } from '@/components/common/overlays';
import { useExplain } from '@/hooks/use-translate';

interface EditorOptions<Typed extends FieldValues, Checked, Saved> {
  /** The domain's schema, which the server checks with too. */
  schema: z.ZodType<Checked, Typed>;
  values: NoInfer<DefaultValues<Typed>>;
  /** Resolving with `NOT_SAVED` leaves the form as it is, as after a question that was declined. */
  save: (checked: Checked) => Promise<Saved | typeof NOT_SAVED>;
  onSaved?: (saved: Saved) => void;
  /** The screen shows `problem` itself, so no toast is needed. */
  showsProblem?: boolean;
}

export const NOT_SAVED = Symbol('not saved');

export interface Editor<Typed extends FieldValues> {
  form: UseFormReturn<Typed>;
  submit: () => Promise<void>;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  /** Why the last save failed. */
  problem: Problem | null;
  /** The mounted text inputs in order, for the keyboard's Next key. */
  inputs: Map<string, TextInput>;
}

/** A form's state. A refusal appears under the field that it names, and what was typed stays. */
export function useEditor<Typed extends FieldValues, Checked, Saved>(
  options: EditorOptions<Typed, Checked, Saved>,
): Editor<Typed> {
  const explain = useExplain();
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(options.schema),
    defaultValues: options.values,
  });
  const [inputs] = useState(() => new Map<string, TextInput>());
  const [problem, setProblem] = useState<Problem | null>(null);
  const [outcome, setOutcome] = useState<{ saved: Saved } | null>(null);
  const isSubmitting = useRef(false);

  // After a render, so that leaving the screen finds the form clean and asks nothing.
  const finish = useEffectEvent((saved: Saved) => options.onSaved?.(saved));
  useEffect(() => {
    if (outcome) finish(outcome.saved);
  }, [outcome]);

  function report(error: unknown): void {
    const refusal = error instanceof Problem ? error : new Problem('server_error');
    const fields = Object.entries(refusal.fields ?? {});
    for (const [name, code] of fields) form.setError(name as Path<Typed>, { message: code }, { shouldFocus: true });
    setProblem(refusal);
    // Focus brings a text field's error into view. Any other may be scrolled out of sight.
    if (!options.showsProblem && !fields.some(([name]) => inputs.has(name)))
      showToast({ message: explain(refusal), isFailure: true });
  }

  async function saveChecked(checked: Checked): Promise<void> {
    const saved = await options.save(checked);
    if (saved === NOT_SAVED) return;
    form.reset(form.getValues());
    setOutcome({ saved });
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setProblem(null);
    hideFailure();
    const pointOut = (errors: object): unknown =>
      Object.keys(errors).some((name) => inputs.has(name)) || report(new Problem('invalid_fields'));
    await form.handleSubmit(saveChecked, pointOut)().catch(report);
    isSubmitting.current = false;
  }

  const { isDirty, isSubmitting: isSaving } = form.formState;
  return {
    form: form as unknown as UseFormReturn<Typed>,
    submit,
    isSaving,
    hasUnsavedChanges: isDirty,
    problem,
    inputs,
  };
}
