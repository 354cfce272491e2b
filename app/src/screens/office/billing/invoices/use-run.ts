import { useState } from 'react';

import { isProblem } from '@berlina/domain/core/problem';

import { useExplain } from '@/hooks/use-translate';

export interface Progress {
  step: 'drafted' | 'issued';
  done: number;
  total: number;
  failures: string[];
  isRunning: boolean;
}

interface Task {
  name: string;
  run: () => Promise<unknown>;
}

/** Does tasks in order. One that is refused is noted and passed over, unless the rest would fail in the same way. */
export function useRun(): [Progress | null, (step: Progress['step'], tasks: Task[]) => Promise<void>] {
  const explain = useExplain();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function runAll(step: Progress['step'], tasks: Task[]): Promise<void> {
    let state: Progress = { step, done: 0, total: tasks.length, failures: [], isRunning: true };
    for (const { name, run } of tasks) {
      setProgress(state);
      try {
        await run();
        state = { ...state, done: state.done + 1 };
      } catch (error) {
        state = { ...state, failures: [...state.failures, `${name}: ${explain(error)}`] };
        if (isProblem(error, 'unreachable', 'issue_date_too_early', 'date_in_future', 'mail_limit_reached')) break;
      }
    }
    setProgress({ ...state, isRunning: false });
  }
  return [progress, runAll];
}
