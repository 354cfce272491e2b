import { CompanyScreen } from '@/screens/settings/company/company-screen';
import { DriverSettingsScreen, OfficeSettingsScreen } from '@/screens/settings/settings-screens';
import { TeamScreen } from '@/screens/settings/team/team-screen';

import type { StackScreens, Tab } from '../routes';

export type AccountParams = {
  SignIn: undefined;
  AcceptInvite: { token: string };
  OfficeSettings: undefined;
  Team: undefined;
  Company: undefined;
};

export const accountTabs: Tab[] = [
  { name: 'Settings', path: 'my-settings', icon: 'cog-outline', component: DriverSettingsScreen },
];

export const companyScreens: StackScreens = {
  OfficeSettings: { path: 'settings', component: OfficeSettingsScreen },
  Team: { path: 'settings/team', component: TeamScreen },
  Company: { path: 'settings/company', component: CompanyScreen },
};
