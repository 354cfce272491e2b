import { AlertsBadge, AlertsScreen } from '@/screens/driver/alerts/alerts-screen';

import type { Tab } from '../routes';

export const alertTabs: Tab[] = [
  { name: 'Alerts', path: 'alerts', icon: 'bell-outline', component: AlertsScreen, Badge: AlertsBadge },
];
