import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { RegistryName } from '@berlina/domain/registries/schemas';

import type { IconName } from '@/components/common/icon';

// Parameters end up in the browser's address, so they are ids and short words, never objects.

export type OfficeTabParams = {
  Day: { date?: string } | undefined;
  Calendar: undefined;

  Requests: undefined;

  Registries: { registry?: RegistryName } | undefined;

  Billing: undefined;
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

  // Accounts
  SignIn: undefined;
  OfficeSettings: undefined;

  // Driving
  MyJob: { jobId: string };

  // Jobs
  Job: { jobId: string };
  NewJob:
    { date?: string; clientId?: string; passengerId?: string; supplierId?: string; vehicleId?: string } | undefined;

  // Planning
  JobSearch: undefined;

  // Reports
  MonthlyReport: undefined;

  // Registries
  Entry: { registry: RegistryName; id: string };

  // Import
  Import: { registry: RegistryName };

  // Requests
  RequestSources: undefined;

  // Billing
  Invoice: { invoiceId: string };
  Quote: { quoteId: string };
  NewQuote: { clientId?: string; requestId?: string } | undefined;
};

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
