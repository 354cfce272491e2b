import { DEMO_PASSWORD } from '@berlina/dev/logins';
import * as companies from '@berlina/domain/accounts/company';
import * as accounts from '@berlina/domain/accounts/endpoints';
import { createInviteLink, inviteMember, resendInvite, revokeInvite } from '@berlina/domain/accounts/invites';
import { disableMember, enableMember, listUpcomingJobs, updateMember } from '@berlina/domain/accounts/team';

import { tinyPng } from '../../pictures';
import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  publicRoutes: [
    'POST /api/auth/login',
    'POST /api/auth/forgot-password',
    'POST /api/auth/reset-password',
    'POST /api/invites/preview',
    'POST /api/invites/accept',
    'GET /pages/register.js',
    'GET /register',
    'POST /register',
    'POST /register/resend',
    'POST /register/confirm',
    'GET /register/done',
  ],
  samples: async (company) => {
    const { owner, driver } = company;
    const form = { ...owner.caller.company, replyEmail: null };
    const logo = { raw: new Blob([tinyPng], { type: 'image/png' }) };
    const invite = { name: PRIVATE, email: 'invited@example.test', role: 'driver' } as const;
    await owner.call(companies.updateCompany, { body: { ...form, replyEmail: `${PRIVATE}@example.test` } });
    await owner.call(companies.uploadLogo, logo);
    await company.addAssignedJob({ pickupAddress: PRIVATE, priceCents: PRICE_CENTS });

    const active = { params: { id: driver.id } };
    const invited = { params: { id: (await owner.call(inviteMember, { body: invite })).id } };
    const disabled = { params: { id: (await company.addMember({ name: PRIVATE, status: 'disabled' })).id } };
    const proof = { password: DEMO_PASSWORD };
    return [
      sample(accounts.getMembership),
      sample(accounts.listMembers),
      sample(accounts.signOut),
      sample(accounts.updateProfile, { body: { name: 'Renamed' } }),
      sample(accounts.changePassword, { body: { ...proof, newPassword: DEMO_PASSWORD } }),
      sample(inviteMember, { body: { ...invite, name: 'Someone new', email: 'new@example.test' } }),
      sample(resendInvite, invited),
      sample(createInviteLink, invited),
      sample(revokeInvite, invited),
      sample(updateMember, { ...active, body: { name: 'Renamed', role: 'owner' } }),
      sample(listUpcomingJobs, active),
      sample(disableMember, { ...active, body: { unassignJobs: true } }),
      sample(enableMember, disabled),
      sample(companies.listRegions, { query: { language: 'it' } }),
      sample(companies.getCompany),
      sample(companies.updateCompany, { body: form }),
      sample(companies.getLogo),
      sample(companies.uploadLogo, logo),
      sample(companies.removeLogo),
      sample(companies.exportCompany),
      sample(companies.deleteCompany, { body: proof }),
      // Last, since it takes the company's driver with it.
      sample(accounts.deleteAccount, { body: proof }),
    ];
  },
};
