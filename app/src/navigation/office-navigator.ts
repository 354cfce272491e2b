import { companyScreens } from './areas/account';
import { billingScreens, billingTabs } from './areas/billing';
import { importScreens } from './areas/import';
import { jobScreens } from './areas/job';
import { planningScreens, planningTabs } from './areas/planning';
import { registryScreens, registryTabs } from './areas/registry';
import { reportScreens } from './areas/report';
import { requestScreens, requestTabs } from './areas/request';
import type { StackScreens, Tab } from './routes';

export const officeTabs: Tab[] = [...planningTabs, ...requestTabs, ...registryTabs, ...billingTabs];

export const officeScreens: StackScreens = {
  ...billingScreens,
  ...companyScreens,
  ...importScreens,
  ...jobScreens,
  ...planningScreens,
  ...registryScreens,
  ...reportScreens,
  ...requestScreens,
};
