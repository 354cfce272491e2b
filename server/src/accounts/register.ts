import { z } from 'zod';

import { companyDetails } from '@berlina/domain/accounts/company';
import { newPassword, profileForm } from '@berlina/domain/accounts/schemas';
import { email } from '@berlina/domain/core/fields';

import { type Db, sql } from '../core/database';
import type { Parts } from '../core/parts';
import { hashToken, randomToken } from '../core/secrets';
import { queueMail } from '../mail/queue-mail';
import { countAttempt, limits, type Store } from './attempts';
import { issueCode, redeemCode } from './codes';
import { checkDetails, detailColumns, detailValues } from './company';
import { codeLetter } from './letters';
import { hashPassword } from './passwords';

export const registrationForm = z.object({
  ...companyDetails.shape,
  ownerName: profileForm.shape.name,
  email,
  password: newPassword,
});
type RegistrationForm = z.infer<typeof registrationForm>;

/** Its token stays in the visitor's page, so a code confirms only what that visitor typed. */
export interface Registration {
  token: string;
  details: Omit<RegistrationForm, 'password'>;
}

const subjectOf = (token: string): string => `registration ${token}`;

async function mailCode(store: Store, { token, details }: Registration): Promise<void> {
  const letter = codeLetter('registration', details.language, await issueCode(store, subjectOf(token)));
  await queueMail(store.db, store.settings, { ...letter, companyId: null, to: details.email });
}

export async function beginRegistration(parts: Parts, form: RegistrationForm, ip: string): Promise<Registration> {
  const { password, ...details } = await checkDetails(parts.db, form);
  await countAttempt(parts, limits.codesSent(details.email, ip));
  const passwordHash = await hashPassword(password);
  const registration = { token: randomToken(), details };

  await parts.db.transaction(async (tx) => {
    await tx.run(sql`
      insert into registrations (token_hash, details, password_hash)
      values (${hashToken(registration.token)}, ${JSON.stringify(details)}, ${passwordHash})`);
    await mailCode({ ...parts, db: tx }, registration);
  });
  return registration;
}

export async function findRegistration(db: Db, token: string): Promise<Registration | undefined> {
  const found = await db.first<Pick<Registration, 'details'>>(
    sql`select details from registrations where token_hash = ${hashToken(token)} and expires_at > now()`,
  );
  return found && { ...found, token };
}

export async function mailAnotherCode(parts: Parts, registration: Registration, ip: string): Promise<void> {
  await countAttempt(parts, limits.codesSent(registration.details.email, ip));
  await parts.db.transaction((tx) => mailCode({ ...parts, db: tx }, registration));
}

export async function confirmRegistration(parts: Parts, { token, details }: Registration, code: string): Promise<void> {
  await redeemCode(parts, subjectOf(token), code, (tx) =>
    tx.one(sql`
      with confirmed as (
        delete from registrations where token_hash = ${hashToken(token)} returning password_hash
      ), company as (
        insert into companies (${detailColumns}, reply_email) values (${detailValues(details)}, ${details.email})
        returning id
      )
      insert into members (company_id, role, name, email, status, password_hash)
      select id, 'owner', ${details.ownerName}, ${details.email}, 'active', password_hash from company, confirmed
      returning id`),
  );
}
