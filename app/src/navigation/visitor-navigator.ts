import { SignInScreen } from '@/screens/auth/sign-in-screen';

import type { StackScreens } from './routes';

/** Reachable whether or not someone is signed in. */
export const openScreens: StackScreens = {};

export const visitorScreens: StackScreens = {
  SignIn: { path: 'sign-in', component: SignInScreen },
};
