import { MonthlyReportScreen } from '@/screens/office/report/monthly-report-screen';

import type { StackScreens } from '../routes';

export type ReportParams = { MonthlyReport: undefined };

export const reportScreens: StackScreens = { MonthlyReport: { path: 'report', component: MonthlyReportScreen } };
