import type { StackScreens, Tab } from '../routes';

export type AccountParams = {
  SignIn: undefined;
  ForgotPassword: undefined;
  AcceptInvite: { token: string };
  OfficeSettings: undefined;
  Team: undefined;
  Company: undefined;
};

export const accountScreens: StackScreens = {};

export const accountTabs: Tab[] = [];

export const companyScreens: StackScreens = {};
