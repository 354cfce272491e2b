import { CloseJobScreen } from '@/screens/driver/close-job/close-job-screen';
import { ExpensesScreen } from '@/screens/driver/expenses/expenses-screen';
import { JobDetailScreen } from '@/screens/driver/job-detail/job-detail-screen';
import { MyJobsScreen } from '@/screens/driver/my-jobs/my-jobs-screen';
import { PastJobsScreen } from '@/screens/driver/my-jobs/past-jobs-screen';
import { NameSignScreen } from '@/screens/driver/name-sign-screen';
import { StartJobScreen } from '@/screens/driver/start-job-screen';
import { UnsentScreen } from '@/screens/driver/unsent-screen';
import { JobSheetScreen } from '@/screens/job-sheet/job-sheet-screen';

import type { StackScreens, Tab } from '../routes';

export type DrivingParams = Record<'MyJob' | 'StartJob' | 'CloseJob' | 'JobSheet' | 'NameSign', { jobId: string }> &
  Record<'PastJobs' | 'Unsent', undefined>;

export const drivingScreens: StackScreens = {
  MyJob: { path: 'my-jobs/:jobId', component: JobDetailScreen },
  StartJob: { path: 'my-jobs/:jobId/start', component: StartJobScreen },
  CloseJob: { path: 'my-jobs/:jobId/close', component: CloseJobScreen },
  NameSign: { path: 'my-jobs/:jobId/sign', component: NameSignScreen },
  JobSheet: { path: 'job-sheets/:jobId', component: JobSheetScreen },
  PastJobs: { path: 'past-jobs', component: PastJobsScreen },
  Unsent: { path: 'unsent', component: UnsentScreen },
};

export const drivingTabs: Tab[] = [
  { name: 'MyJobs', path: 'my-jobs', icon: 'steering', component: MyJobsScreen },
  { name: 'Expenses', path: 'expenses', icon: 'receipt-text-outline', component: ExpensesScreen },
];
