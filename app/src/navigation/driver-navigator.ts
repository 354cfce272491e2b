import { accountTabs } from './areas/account';
import { alertTabs } from './areas/alert';
import { drivingScreens, drivingTabs } from './areas/driving';
import type { StackScreens, Tab } from './routes';

export const driverTabs: Tab[] = [...drivingTabs, ...alertTabs, ...accountTabs];

/** Every member has these, since owners and office members can drive too. */
export const driverScreens: StackScreens = drivingScreens;
