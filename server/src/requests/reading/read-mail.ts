import { type AddressObject, type ParsedMail, simpleParser } from 'mailparser';

import { dayIn } from '@berlina/domain/core/time';
import type { MailReading, ReadingContext } from '@berlina/domain/requests/reading';

import { OWN_MAIL_HEADER } from '../../mail/queue-mail';
import { isOwn } from './message/customer';
import { textOfHtml } from './message/html-text';
import type { Author } from './message/sections';
import type { Message } from './message/thread';
import { pattern } from './patterns';
import { readMessage, tidyText } from './read-message';
import { BOUNCE_SENDER } from './vocabulary/mail';

const BOUNCE = pattern`^${BOUNCE_SENDER}@`;

function parse(raw: Buffer): Promise<ParsedMail> {
  return simpleParser(raw, { skipHtmlToText: true, skipTextToHtml: true, skipTextLinks: true, keepCidLinks: true });
}

/** The plain part that a mailer derives from a table has often lost the table's shape. */
function bodyOf({ text, html }: ParsedMail): string {
  return html && (!text?.trim() || /<table/i.test(html)) ? textOfHtml(html) : (text ?? '');
}

function authorOf(header: AddressObject | undefined): Author {
  const [first] = header?.value ?? [];
  return { name: tidyText(first?.name ?? '') || null, email: tidyText(first?.address ?? '').toLowerCase() || null };
}

function senderOf(mail: ParsedMail, { ownAddresses }: ReadingContext): Author {
  const from = authorOf(mail.from);
  const replyTo = authorOf(mail.replyTo);
  return replyTo.email && replyTo.email !== from.email && !isOwn(replyTo, ownAddresses) ? replyTo : from;
}

function headerOf(mail: ParsedMail, name: string): string {
  return (
    mail.headerLines
      .find(({ key }) => key === name)
      ?.line.slice(name.length + 1)
      .toLowerCase() ?? ''
  );
}

/** From the header itself, since mailparser puts the present time in place of a date that it can't read. */
function writtenAt(mail: ParsedMail, { receivedAt }: ReadingContext): Date {
  const date = new Date(headerOf(mail, 'date'));
  return date.getUTCFullYear() >= 2010 && date.getUTCFullYear() < 2100 ? date : receivedAt;
}

function automationOf(mail: ParsedMail): Message['automation'] {
  const isBounce =
    BOUNCE.test(authorOf(mail.from).email ?? '') || headerOf(mail, 'content-type').includes('multipart/report');
  if (isBounce || headerOf(mail, 'auto-submitted').includes('auto-replied') || mail.headers.has('x-autoreply'))
    return 'reply';
  return headerOf(mail, 'list-unsubscribe') || /bulk|junk/.test(headerOf(mail, 'precedence')) ? 'bulk' : undefined;
}

/** A message forwarded as an attachment, written out like one forwarded in the text. */
async function attachedForward(mail: ParsedMail, context: ReadingContext): Promise<string> {
  const attachment = mail.attachments.find(({ contentType }) => contentType === 'message/rfc822');
  if (!attachment) return '';
  const inner = await parse(attachment.content);
  const { name, email } = senderOf(inner, context);
  return [
    '\n\n---------- Forwarded message ----------',
    `From: ${name ?? ''} <${email ?? ''}>`,
    `Date: ${dayIn(context.timeZone, writtenAt(inner, context))}`,
    `Subject: ${inner.subject ?? ''}\n`,
    bodyOf(inner),
  ].join('\n');
}

export async function readMail(raw: Buffer, context: ReadingContext): Promise<MailReading> {
  const mail = await parse(raw);
  const message: Message = {
    subject: tidyText(mail.subject ?? ''),
    body: bodyOf(mail) + (await attachedForward(mail, context)),
    sender: senderOf(mail, context),
    writtenAt: writtenAt(mail, context),
    automation: automationOf(mail),
  };
  return {
    ...readMessage(message, context),
    subject: message.subject,
    messageId: tidyText(mail.messageId ?? '') || null,
    references: [mail.references ?? []].flat().map(tidyText),
    isOwnMail: mail.headers.has(OWN_MAIL_HEADER),
  };
}
