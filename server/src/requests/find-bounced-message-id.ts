import { type ParsedMail, simpleParser } from 'mailparser';

const STATUS_PART_TYPE = /^message\/(global-)?delivery-status$/;
const RETURNED_PART_TYPE = /^(message|text)\/(rfc822|global)(-headers)?$/;
const FAILED_ACTION = /^action: *failed/im;
const MESSAGE_ID_HEADER = /^message-id:\s*(<[!-;=?-~]{1,300}>)/im;
const QMAIL_GREETING = 'Hi. This is the qmail-send program';

function readParts({ attachments }: ParsedMail, contentType: RegExp): string {
  return attachments
    .filter((part) => contentType.test(part.contentType))
    .map(({ content }) => content.toString('latin1'))
    .join('\n');
}

/** Reads the status part of RFC 3464, where a delay has `Action: delayed`. Older Exim and qmail send no such part. */
function isPermanentFailure(mail: ParsedMail): boolean {
  const status = readParts(mail, STATUS_PART_TYPE);
  if (status) return FAILED_ACTION.test(status);
  return mail.headers.has('x-failed-recipients') || Boolean(mail.text?.includes(QMAIL_GREETING));
}

/** Returns the Message-ID of the mail that `raw` reports as undeliverable, or null if `raw` is no such report. */
export async function findBouncedMessageId(raw: Buffer): Promise<string | null> {
  const mail = await simpleParser(raw, {
    keepDeliveryStatus: true,
    ignoreEmbedded: true,
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
  });
  if (!isPermanentFailure(mail)) return null;

  const returnedMail = readParts(mail, RETURNED_PART_TYPE) || (mail.text ?? '');
  return MESSAGE_ID_HEADER.exec(returnedMail)?.[1] ?? mail.inReplyTo ?? null;
}
