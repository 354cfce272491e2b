import { useEffect, useState } from 'react';

import type { CloseAnswers } from '@berlina/domain/driving/close-form';

import { useSignedIn } from '@/hooks/use-signed-in';

import type { ExpenseDraft } from '../expenses/expense-sheet';

export interface CloseDraft {
  values?: Partial<CloseAnswers>;
  /** The expense that was being typed. */
  expense?: ExpenseDraft | null;
}

export interface KeptDraft {
  /** As it was when the screen opened. */
  restored: CloseDraft;
  keep: (changes: CloseDraft) => void;
  forget: () => void;
}

/** A half-filled Close, kept on disk because the system may kill the app while the camera is open. Null until read. */
export function useCloseDraft(jobId: string): KeptDraft | null {
  const { unsent } = useSignedIn().storage;
  const [kept, setKept] = useState<KeptDraft | null>(null);

  useEffect(() => {
    const name = `close-draft:${jobId}`;
    // Failing to keep a draft must not stop the job from being closed.
    const ignore = (): null => null;

    void unsent
      .read<CloseDraft>(name)
      .catch(ignore)
      .then((stored) => {
        let draft: CloseDraft | null = stored ?? {};
        setKept({
          restored: draft,
          keep: (changes) => {
            draft &&= { ...draft, ...changes };
            if (draft) unsent.write(name, draft).catch(ignore);
          },
          forget: () => {
            draft = null;
            unsent.remove(name).catch(ignore);
          },
        });
      });
  }, [unsent, jobId]);
  return kept;
}
