import { AbsenceScreen } from '@/screens/office/calendar/absence-screen';
import { CalendarScreen } from '@/screens/office/calendar/calendar-screen';
import { AttentionScreen } from '@/screens/office/day/attention-screen';
import { DayScreen } from '@/screens/office/day/day-screen';
import { JobSearchScreen } from '@/screens/office/day/search-screen';

import type { StackScreens, Tab } from '../routes';

export type PlanningParams = { JobSearch: undefined; Attention: undefined; Absence: { absenceId: string } };

export const planningScreens: StackScreens = {
  JobSearch: { path: 'search', component: JobSearchScreen },
  Attention: { path: 'attention', component: AttentionScreen },
  Absence: { path: 'away/:absenceId', component: AbsenceScreen },
};

export const planningTabs: Tab[] = [
  { name: 'Day', path: 'day', icon: 'view-day-outline', component: DayScreen },
  { name: 'Calendar', path: 'calendar', icon: 'calendar-month-outline', component: CalendarScreen },
];
