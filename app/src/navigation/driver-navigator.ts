import type { StackScreens, Tab } from './routes';

export const driverTabs: Tab[] = [
  // In the order of the tab bar.
];

/** Every member has these, since owners and office members can drive too. */
export const driverScreens: StackScreens = {
  // Pushed over the tabs.
};
