import { useStore } from 'zustand';

import type { DriverState } from '@/offline/driver-store';
import type { MyExpense, MyJob } from '@/offline/driver-view';

import { useSignedIn } from './use-signed-in';

/** The member's own jobs and expenses, unsent actions included. It never waits for the network. */
export function useDriverState<Name extends keyof DriverState>(name: Name): DriverState[Name] {
  return useStore(useSignedIn().driver.store, (state) => state[name]);
}

export function useMyJob(jobId: string): MyJob | undefined {
  return useDriverState('jobs').find(({ id }) => id === jobId);
}

export function useExpensesOf(job: MyJob): MyExpense[] {
  return useDriverState('expenses').filter(({ jobId }) => jobId === job.id);
}
