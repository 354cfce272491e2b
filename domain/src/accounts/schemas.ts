import { z } from 'zod';

import { email, failsWith, id, optional, phone, requiredText } from '../core/fields';
import { language } from '../core/language';

export const role = z.enum(['owner', 'office', 'driver']);
export type Role = z.infer<typeof role>;

export const member = z.object({
  id: z.string(),
  role,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  status: z.enum(['invited', 'active', 'disabled']),
});
export type Member = z.infer<typeof member>;

/** What every member may know of their company. */
export const company = z.object({
  id: z.string(),
  name: z.string(),
  vatNumber: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  language,
  trackingEnabled: z.boolean(),
});
export type Company = z.infer<typeof company>;

export const membership = z.object({ member, company });
export type Membership = z.infer<typeof membership>;

export const session = membership.extend({ token: z.string() });
export type Session = z.infer<typeof session>;

export const newPassword = z.string().min(8, failsWith('password_too_short')).max(200);

const password = z.string().min(1).max(200);

export const credentials = z.object({ email, password, companyId: id.optional() });
export type Credentials = z.infer<typeof credentials>;

export const mailedCode = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(/^\d{6}$/, failsWith('code_incomplete'));

export const passwordReset = z.object({ email, code: mailedCode, password: newPassword, companyId: id.optional() });
export type PasswordReset = z.infer<typeof passwordReset>;

/** Asked for again before something that can't be undone. */
export const passwordProof = z.object({ password });

export const passwordChange = passwordProof.extend({ newPassword });

export const profileForm = z.object({ name: requiredText(100), phone: optional(phone) });
export type ProfileForm = z.infer<typeof profileForm>;

/** The details of `company_choice_needed`. */
export const companyChoice = z.object({ companies: z.array(company.pick({ id: true, name: true })) });
