import type { StackScreens } from '../routes';

export type ReportParams = { MonthlyReport: undefined };

export const reportScreens: StackScreens = {};
