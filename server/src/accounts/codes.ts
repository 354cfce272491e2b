import { randomInt } from 'node:crypto';

import { Problem } from '@berlina/domain/core/problem';

import { type Db, sql } from '../core/database';
import type { Parts } from '../core/parts';
import { keyedHash, type Store } from './attempts';

const TRIES_PER_CODE = 5;

/** A new code to mail, which replaces any earlier one for this subject. */
export async function issueCode({ db, settings }: Store, subject: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db.run(sql`
    insert into mailed_codes (subject_hash, code_hash)
    values (${keyedHash(settings, subject)}, ${keyedHash(settings, subject + code)})
    on conflict (subject_hash) do update
    set code_hash = excluded.code_hash, wrong_tries = 0, expires_at = excluded.expires_at`);
  return code;
}

/** Does what the code allows. A wrong try is always counted, and a right code is used up only if `allowed` succeeds. */
export async function redeemCode<Result>(
  { db, settings }: Parts,
  subject: string,
  code: string,
  allowed: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const refusal = new Problem('code_invalid', { field: 'code' });
  const isSubject = sql`subject_hash = ${keyedHash(settings, subject)}`;
  const isCode = sql`code_hash = ${keyedHash(settings, subject + code)}`;

  const tried = await db.first<{ isRight: boolean }>(sql`
    update mailed_codes set wrong_tries = wrong_tries + (not ${isCode})::int
    where ${isSubject} and expires_at > now() and wrong_tries < ${TRIES_PER_CODE} returning ${isCode} as is_right`);
  if (!tried?.isRight) throw refusal;

  return db.transaction(async (tx) => {
    if (!(await tx.run(sql`delete from mailed_codes where ${isSubject} and ${isCode}`))) throw refusal;
    return allowed(tx);
  });
}
