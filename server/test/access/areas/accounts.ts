import { getMembership, listMembers, signOut } from '@berlina/domain/accounts/endpoints';

import { type Area, PRIVATE, sample } from '../sample';

export const area: Area = {
  publicRoutes: ['POST /api/auth/login'],
  samples: async (company) => {
    await company.addMember({ name: PRIVATE });
    return [sample(getMembership), sample(listMembers), sample(signOut)];
  },
};
