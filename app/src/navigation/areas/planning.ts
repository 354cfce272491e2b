import { DayScreen } from '@/screens/office/day/day-screen';

import type { StackScreens, Tab } from '../routes';

export type PlanningParams = { JobSearch: undefined };

export const planningScreens: StackScreens = {};

export const planningTabs: Tab[] = [{ name: 'Day', path: 'day', icon: 'view-day-outline', component: DayScreen }];
