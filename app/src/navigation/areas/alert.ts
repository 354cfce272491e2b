import type { Tab } from '../routes';

export const alertTabs: Tab[] = [];
