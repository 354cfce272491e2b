import { DayScreen } from '@/screens/office/day/day-screen';

import type { StackScreens, Tab } from './routes';

export const officeTabs: Tab[] = [
  // In the order of the tab bar.
  { name: 'Day', path: 'day', icon: 'view-day-outline', component: DayScreen },
];

export const officeScreens: StackScreens = {
  // Pushed over the tabs.
};
