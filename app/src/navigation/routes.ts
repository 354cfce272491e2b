import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { RegistryName } from '@berlina/domain/registries/schemas';

import type { IconName } from '@/components/common/icon';

import type { AccountParams } from './areas/account';
import type { BillingParams } from './areas/billing';
import type { DrivingParams } from './areas/driving';
import type { ImportParams } from './areas/import';
import type { JobParams } from './areas/job';
import type { PlanningParams } from './areas/planning';
import type { RegistryParams } from './areas/registry';
import type { ReportParams } from './areas/report';
import type { RequestParams } from './areas/request';

// Parameters end up in the browser's address, so they are ids and short words, never objects.

export type OfficeTabParams = {
  Day: { date?: string } | undefined;
  Calendar: undefined;
  Requests: { show?: string } | undefined;
  Registries: { registry?: RegistryName; id?: string } | undefined;
  Billing: { show?: string } | undefined;
};

export type DriverTabParams = {
  MyJobs: undefined;
  Expenses: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackParams = {
  OfficeTabs: NavigatorScreenParams<OfficeTabParams> | undefined;
  DriverTabs: NavigatorScreenParams<DriverTabParams> | undefined;
} & AccountParams &
  BillingParams &
  DrivingParams &
  JobParams &
  PlanningParams &
  RegistryParams &
  ImportParams &
  ReportParams &
  RequestParams;

type AllParams = StackParams & OfficeTabParams & DriverTabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

interface ScreenEntry<Name extends keyof AllParams> {
  path: string;
  component: ComponentType<ScreenProps<Name>>;
}

export type StackScreens = { [Name in keyof StackParams]?: ScreenEntry<Name> };

export type TabName = keyof (OfficeTabParams & DriverTabParams);

export type Tab = {
  [Name in TabName]: ScreenEntry<Name> & { name: Name; icon: IconName; Badge?: ComponentType };
}[TabName];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation learns our routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
