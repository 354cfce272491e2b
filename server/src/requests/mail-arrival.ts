import { createHash } from 'node:crypto';

import type { MailReading } from '@berlina/domain/requests/reading';
import { validTrip } from '@berlina/domain/requests/schemas';

import { findBouncedMessageId } from './find-bounced-message-id';
import { readMail } from './reading/read-mail';
import type { Addressee, Arrival } from './store-request';

const LONGEST_HEAD = 256 * 1024;

function headLength(raw: Buffer): number {
  const head = raw.subarray(0, LONGEST_HEAD).toString('latin1');
  const blankLine = /\r?\n\r?\n/.exec(head);
  return blankLine ? blankLine.index + blankLine[0].length : head.length;
}

/** Servers add headers as they pass a message on, and some website mailers give every message the same id. */
function fingerprintOf(raw: Buffer, { messageId, subject }: MailReading): Buffer {
  const content = messageId ? raw.subarray(headLength(raw)) : raw;
  return createHash('sha256').update(`${messageId} ${subject}`).update(content).digest();
}

/** Only the sender and subject. It may well be a booking, so it waits among the pending ones. */
async function unreadArrival(raw: Buffer, addressee: Addressee, unreadable: Arrival['unreadable']): Promise<Arrival> {
  const head = raw.subarray(0, headLength(raw));
  const blank = { kind: 'booking', parsed: validTrip({}), highlights: [] } satisfies Partial<MailReading>;
  const reading = await readMail(head, addressee).catch((): MailReading => {
    const nobody = { fromEmail: null, fromName: null, messageId: null, isOwnMail: false };
    return { ...blank, ...nobody, text: '', subject: '', references: [], language: addressee.language };
  });
  return { ...reading, ...blank, source: 'email', unreadable, fingerprint: fingerprintOf(head, reading) };
}

/** What to list for an email. It never fails, so that one broken message can't hold up those behind it. */
export async function mailArrival(
  raw: Buffer,
  addressee: Addressee,
  unreadable: Arrival['unreadable'],
): Promise<Arrival> {
  const reading = unreadable ? null : await readMail(raw, addressee).catch(() => null);
  if (!reading) return unreadArrival(raw, addressee, unreadable ?? 'broken');

  const bouncedMessageId = reading.kind === 'other' ? await findBouncedMessageId(raw).catch(() => null) : null;
  return { ...reading, source: 'email', fingerprint: fingerprintOf(raw, reading), bouncedMessageId };
}
