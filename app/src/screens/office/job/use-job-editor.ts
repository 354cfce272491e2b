import { useState } from 'react';

import { isProblem, Problem } from '@berlina/domain/core/problem';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { type Editor, NOT_SAVED, useEditor } from '@/components/forms/use-editor';
import { useOverridableSave } from '@/components/jobs/use-overridable-save';

import { draftOf, type JobDraft, jobDraft, type JobValues } from './draft';

export interface JobEditorOptions<Saved> {
  values: JobValues;
  /** Runs again, with the override set, once the user agrees to a warning that it threw. */
  save: (plan: JobPlan) => Promise<Saved | typeof NOT_SAVED>;
  onSaved: (saved: Saved) => void;
}

export interface JobEditor extends Editor<JobDraft> {
  /** Sets fields as if the user had. */
  fill: (values: Partial<JobDraft>) => void;
  /** Both meanings of a time that comes twice, while the user is asked which it is. */
  repeatedTime: { earlier: string; later: string; dismiss: () => void } | null;
}

export interface JobFieldsProps {
  editor: JobEditor;
  /** The job as it is stored, unless it is new. */
  job?: OfficeJob;
}

export function useJobEditor<Saved>({ values, save, onSaved }: JobEditorOptions<Saved>): JobEditor {
  const saveOverridably = useOverridableSave();
  const [repeatedTime, setRepeatedTime] = useState<JobEditor['repeatedTime']>(null);

  function handleClockChange(error: unknown): typeof NOT_SAVED {
    if (isProblem(error, 'time_skipped')) throw new Problem('time_skipped', { field: 'time' });
    if (!(error instanceof Problem && error.code === 'time_repeated')) throw error;
    const { earlier, later } = error.details ?? {};
    setRepeatedTime({ earlier: String(earlier), later: String(later), dismiss: () => setRepeatedTime(null) });
    return NOT_SAVED;
  }

  const editor = useEditor<JobDraft, JobPlan, Saved>({
    schema: jobDraft,
    values: draftOf(values),
    save: (plan) => saveOverridably((overrides) => save({ ...plan, ...overrides })).catch(handleClockChange),
    onSaved,
  });

  const fill: JobEditor['fill'] = (filled) => {
    for (const name of Object.keys(filled) as (keyof JobDraft)[]) {
      editor.form.setValue(name, filled[name], { shouldDirty: true });
      editor.form.clearErrors(name);
    }
  };
  return { ...editor, fill, repeatedTime };
}
