import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { Role } from '@berlina/domain/accounts/schemas';

import { driverScreens, driverTabs } from './driver-navigator';
import { officeScreens, officeTabs } from './office-navigator';
import type { Tab } from './routes';
import { Tabs } from './tabs';
import { openScreens, visitorScreens } from './visitor-navigator';

interface Destination {
  component: unknown;
  path?: string;
  alias?: string[];
  screens?: Record<string, string>;
}

function tabsDestination(tabs: Tab[]): Destination {
  const RoleTabs: ComponentType = () => <Tabs tabs={tabs} />;
  return { component: RoleTabs, screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) };
}

const driver = { DriverTabs: tabsDestination(driverTabs), ...driverScreens };
const office = { OfficeTabs: tabsDestination(officeTabs), ...officeScreens };

function destinationsOf(role: Role | undefined, isDriving: boolean): Record<string, Destination> {
  if (!role) return visitorScreens;
  // A driver may be sent the office's link to a job.
  if (role === 'driver') return { ...driver, MyJob: { ...(driver.MyJob as Destination), alias: ['jobs/:jobId'] } };
  return isDriving ? { ...driver, ...office } : { ...office, ...driver };
}

export interface RoleNavigator {
  /** The first is where the role starts. */
  screens: { name: string; component: ComponentType }[];
  links: LinkingOptions<ParamListBase>['config'];
}

export function navigatorFor(role: Role | undefined, isDriving: boolean): RoleNavigator {
  const destinations = Object.entries<Destination>({ ...destinationsOf(role, isDriving), ...openScreens });
  return {
    screens: destinations.map(([name, { component }]) => ({ name, component: component as ComponentType })),
    links: {
      initialRouteName: destinations[0]?.[0],
      screens: Object.fromEntries(destinations.map(([name, { component, ...link }]) => [name, link])),
    },
  };
}
