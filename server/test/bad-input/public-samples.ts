import { z } from 'zod';

import { DEMO_PASSWORD } from '@berlina/dev/logins';
import { requestResetCode, resetPassword, signIn } from '@berlina/domain/accounts/endpoints';
import { acceptInvite, inviteMember, previewInvite } from '@berlina/domain/accounts/invites';
import { shiftDay } from '@berlina/domain/core/time';
import { getRequestSources, postWebsiteForm } from '@berlina/domain/requests/endpoints';
import { requestForm } from '@berlina/domain/requests/schemas';

import { beginRegistration, registrationForm } from '../../src/accounts/register';
import { type Area, sample } from '../access/sample';
import { readMail } from '../mailbox';
import type { Target } from './bad-calls';

/** For routes that declare no schema, and so must cope with anything under these names. */
const anyTextIn = (values: object) =>
  z.object(Object.fromEntries(Object.keys(values).map((name) => [name, z.coerce.string().catch('')])));

export function pageSample(route: string, { params = {}, body } = {}, form = body && anyTextIn(body)): Target {
  const [method, url] = route.split(' ');
  const schema = { params: anyTextIn(params), querystring: anyTextIn({ lang: 'it' }), body: form };
  return { endpoint: { method, url, config: { access: 'public' }, schema }, input: { params, body }, isPage: true };
}

/** A well-formed call to each public route that takes any input. */
export const publicSamples: Area['samples'] = async ({ owner, today }, { mail, parts, visitor }) => {
  const password = DEMO_PASSWORD;
  const { email } = owner;
  const applicant = { ...owner.caller.company, ownerName: 'Anna Neri', email: 'applicant@example.test', password };
  const registration = await beginRegistration(parts, registrationForm.parse(applicant), '127.0.0.1');
  const invited = await owner.call(inviteMember, {
    body: { name: 'Luca', email: 'luca@example.test', role: 'driver' },
  });
  await visitor.call(requestResetCode, { body: { email } });
  const [{ token }, { code }, confirmation] = await Promise.all(
    [invited.email, email, applicant.email].map((address) => readMail(mail, address)),
  );

  const { bookingUrl, formUrl } = await owner.call(getRequestSources);
  const params = { slug: bookingUrl.split('/').at(-1) };
  const trip = { date: shiftDay(today, 3), time: '09:30', pickup: 'Linate', passengers: '2', phone: '335 555 0190' };
  const booking = { ...trip, name: 'Claire Dumont', email: 'claire@customer.test', notes: 'Two bags' };
  const ownForm = { ...postWebsiteForm, schema: { ...postWebsiteForm.schema, body: anyTextIn(booking) } };

  return [
    sample(signIn, { body: { email, password } }),
    sample(requestResetCode, { body: { email } }),
    sample(resetPassword, { body: { email, code, password } }),
    sample(previewInvite, { body: { token } }),
    sample(acceptInvite, { body: { token, password } }),
    sample(ownForm, { params: { key: formUrl.split('/').at(-1) }, body: booking }),
    pageSample('POST /register', { body: applicant }, registrationForm),
    pageSample('POST /register/resend', { body: { token: registration.token } }),
    pageSample('POST /register/confirm', { body: { token: registration.token, code: confirmation.code } }),
    pageSample('POST /book/:slug', { params, body: booking }, requestForm.extend({ email: z.string() })),
    ...['', '/sent', '/logo'].map((path) => pageSample(`GET /book/:slug${path}`, { params })),
  ];
};
