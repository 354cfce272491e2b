import { JobScreen } from '@/screens/office/job/job-screen';
import { CopyJobScreen, NewJobScreen } from '@/screens/office/job/new-job-screen';

import type { StackScreens } from '../routes';

export type JobParams = {
  Job: { jobId: string };
  NewJob:
    | {
        date?: string;
        clientId?: string;
        passengerId?: string;
        supplierId?: string;
        vehicleId?: string;
        driverId?: string;
      }
    | undefined;
  CopyJob: { jobId: string; as: 'duplicate' | 'returnTrip' };
};

export const jobScreens: StackScreens = {
  NewJob: { path: 'jobs/new', component: NewJobScreen },
  Job: { path: 'jobs/:jobId', component: JobScreen },
  CopyJob: { path: 'jobs/:jobId/copy', component: CopyJobScreen },
};
