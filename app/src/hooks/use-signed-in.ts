import { createContext, use } from 'react';

import type { Membership } from '@berlina/domain/accounts/schemas';
import type { Formats } from '@berlina/domain/core/format';

import type { MemberRuntime } from '@/runtime/member-runtime';

export type SignedIn = Membership & MemberRuntime & { formats: Formats };

export const SignedInContext = createContext<SignedIn | null>(null);

export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('Only a member’s screens know who is signed in.');
  return signedIn;
}

export function useFormats(): Formats {
  return useSignedIn().formats;
}
