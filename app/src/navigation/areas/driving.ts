import type { StackScreens, Tab } from '../routes';

export type DrivingParams = { MyJob: { jobId: string } };

export const drivingScreens: StackScreens = {};

export const drivingTabs: Tab[] = [];
