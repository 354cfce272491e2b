import type { StackScreens, Tab } from '../routes';

export type RequestParams = { RequestSources: undefined };

export const requestScreens: StackScreens = {};

export const requestTabs: Tab[] = [];
