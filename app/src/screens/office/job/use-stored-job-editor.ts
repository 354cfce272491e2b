import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { Problem } from '@berlina/domain/core/problem';
import { updateJob } from '@berlina/domain/jobs/endpoints';
import { type FieldChange, jobChanges } from '@berlina/domain/jobs/history';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import { newerJob, type OfficeJob } from '@berlina/domain/jobs/schemas';

import { useWrite } from '@/api/hooks';
import { NOT_SAVED } from '@/components/forms/use-editor';

import { draftOf, mergeDrafts } from './draft';
import { type JobEditor, useJobEditor } from './use-job-editor';

export interface ColleagueEdit {
  name: string;
  changes: FieldChange[];
  dismiss: () => void;
}

/** The editor of a job that a colleague or its driver may change meanwhile. */
export function useStoredJobEditor(
  job: OfficeJob,
  onSaved: () => void,
): { editor: JobEditor; colleagueEdit: ColleagueEdit | null } {
  const update = useWrite(updateJob);
  const [colleagueEdit, setColleagueEdit] = useState<ColleagueEdit | null>(null);
  // The state of the job that the form's edits are made on.
  const base = useRef(job);

  async function save({ paymentMethod, paid, ...plan }: JobPlan): Promise<OfficeJob | typeof NOT_SAVED> {
    const payment = {
      ...(paymentMethod !== base.current.paymentMethod && { paymentMethod }),
      ...(paid !== base.current.paid && { paid }),
    };
    try {
      return await update.mutateAsync({ params: { id: job.id }, body: { ...plan, ...payment } });
    } catch (error) {
      if (!(error instanceof Problem && error.code === 'stale_version')) throw error;
      const { job: newer, changedBy: name } = newerJob.parse(error.details);
      setColleagueEdit({ name, changes: jobChanges(base.current, newer), dismiss: () => setColleagueEdit(null) });
      moveOnto(newer);
      return NOT_SAVED;
    }
  }
  const editor = useJobEditor({ values: job, save, onSaved });

  function moveOnto(newer: OfficeJob): void {
    const [from, to] = [draftOf(base.current), draftOf(newer)];
    base.current = newer;
    if (JSON.stringify(from) === JSON.stringify(to)) return;
    const merged = mergeDrafts(from, editor.form.getValues(), to);
    editor.form.reset(to);
    editor.form.reset(merged, { keepDefaultValues: true });
  }

  // A driver's reports flow in at once. A colleague's edit waits for Save if something was typed, to be shown first.
  const follow = useEffectEvent((latest: OfficeJob) => {
    const { version } = base.current;
    if (latest.version === version || (latest.version > version && !editor.hasUnsavedChanges)) moveOnto(latest);
  });
  useEffect(() => follow(job), [job]);

  return { editor, colleagueEdit };
}
