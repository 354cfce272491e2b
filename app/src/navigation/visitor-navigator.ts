import { AcceptInviteScreen } from '@/screens/auth/accept-invite-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';

import type { StackScreens } from './routes';

/** Reachable whether or not someone is signed in. */
export const openScreens: StackScreens = {
  AcceptInvite: { path: 'invite/:token', component: AcceptInviteScreen },
};

export const visitorScreens: StackScreens = {
  SignIn: { path: 'sign-in', component: SignInScreen },
};
