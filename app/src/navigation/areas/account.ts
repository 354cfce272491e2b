import type { StackScreens, Tab } from '../routes';

export type AccountParams = { SignIn: undefined; OfficeSettings: undefined };

export const accountScreens: StackScreens = {};

export const accountTabs: Tab[] = [];

export const companyScreens: StackScreens = {};
