import { RequestScreen } from '@/screens/office/requests/detail/request-screen';
import { RequestsBadge, RequestsScreen } from '@/screens/office/requests/requests-screen';
import { RequestSourcesScreen } from '@/screens/office/requests/sources/request-sources-screen';

import type { StackScreens, Tab } from '../routes';

export type RequestParams = { Request: { requestId: string }; RequestSources: undefined };

export const requestScreens: StackScreens = {
  Request: { path: 'requests/:requestId', component: RequestScreen },
  RequestSources: { path: 'settings/request-sources', component: RequestSourcesScreen },
};

export const requestTabs: Tab[] = [
  {
    name: 'Requests',
    path: 'requests',
    icon: 'inbox-arrow-down-outline',
    component: RequestsScreen,
    Badge: RequestsBadge,
  },
];
