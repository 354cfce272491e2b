import { Problem } from '../core/problem';
import type { JobFacts } from '../jobs/schemas';
import { allows } from '../jobs/status';
import type { ProgressReport } from './actions';

export function checkKilometres(startKm: number | null, endKm: number | null): void {
  if (startKm !== null && endKm !== null && endKm < startKm)
    throw new Problem('end_km_below_start', { field: 'endKm' });
}

export function checkProgress(job: JobFacts, report: ProgressReport): void {
  if (report.kind === 'start') {
    if (!allows(job.status, 'start')) throw new Problem('job_not_startable');
  } else if (!allows(job.status, 'close')) {
    throw new Problem('job_not_started');
  }
  if (report.kind === 'close') checkKilometres(job.startKm, report.endKm);
}

/** The job once a step is recorded. The phone shows unsent actions with this, and the server stores them with it. */
export function withProgress<Job extends JobFacts>(job: Job, report: ProgressReport, at: string): Job {
  switch (report.kind) {
    case 'start':
      return { ...job, status: 'started', startKm: report.startKm, startedAt: at };
    case 'arrive':
      return { ...job, arrivedAt: job.arrivedAt ?? at };
    case 'board':
      return { ...job, boardedAt: job.boardedAt ?? at };
    case 'close': {
      const { endKm, noShow, note, paymentMethod = job.paymentMethod } = report;
      const payment = report.paid && paymentMethod !== 'invoice' ? { paid: true, paymentMethod } : {};
      return { ...job, ...payment, status: 'closed', endKm, closedAt: at, noShow, driverNote: note };
    }
  }
}
