import { createTransport, type SendMailOptions } from 'nodemailer';
import { expect, test } from 'vitest';

import { readingContext } from '../../../test/reading-context';
import { OWN_MAIL_HEADER } from '../../mail/queue-mail';
import { readMail } from './read-mail';

const composer = createTransport({ streamTransport: true, buffer: true });
const BOOKING = 'I need a car tomorrow at 9am from Via Po 2 to Caselle.';

async function compose(mail: SendMailOptions) {
  const { message } = await composer.sendMail({
    from: 'Ann Lee <ann@example.com>',
    to: 'office@rossi.example',
    subject: 'Car',
    date: readingContext.receivedAt,
    ...mail,
  });
  return message as Buffer;
}

const read = async (mail: SendMailOptions) => readMail(await compose(mail), readingContext);

test('counts "tomorrow" from when the mail was written, in the company zone', async () => {
  const reading = await read({
    text: BOOKING,
    date: new Date('2027-01-10T23:30:00Z'),
    messageId: '<b@x>',
    references: '<a@x>',
  });

  expect(reading).toMatchObject({
    kind: 'booking',
    parsed: { date: '2027-01-12', name: 'Ann Lee' },
    text: `Car\n\n${BOOKING}`,
    language: 'en',
    messageId: '<b@x>',
    references: ['<a@x>'],
    isOwnMail: false,
  });
});

test('reads a table in rows, and takes the customer from Reply-To', async () => {
  const reading = await read({
    from: 'Website <noreply@rossi.example>',
    replyTo: 'bo@example.net',
    html: '<table><tr><td>Pickup date</td><td>02/03/2027 08:10</td></tr><tr><td>From</td><td>Via Po 2</td></tr></table>',
  });

  expect(reading).toMatchObject({
    fromEmail: 'bo@example.net',
    parsed: { date: '2027-03-02', time: '08:10', pickup: 'Via Po 2' },
  });
});

test('reads a table in columns', async () => {
  const { parsed } = await read({
    html: '<table><tr><th>Date</th><th>From</th><th>To</th><th>Pax</th></tr><tr><td>2 March</td><td>Asti</td><td>Alba</td><td>3</td></tr></table>',
  });

  expect(parsed).toMatchObject({ date: '2027-03-02', pickup: 'Asti', dropoff: 'Alba', passengers: 3 });
});

test('answers the original sender of a mail that a colleague forwards', async () => {
  const headers = 'From: Bo Berg <bo@example.net>\nDate: Mon, 11 Jan 2027 at 18:02\nSubject: Car';
  const text = `For you. Gino 335 1234567\n\n---------- Forwarded message ---------\n${headers}\n\n${BOOKING}`;

  expect(await read({ from: 'gino@rossi.example', subject: 'Fwd: Car', text })).toMatchObject({
    fromEmail: 'bo@example.net',
    parsed: { date: '2027-01-12', name: 'Bo Berg', phone: null },
  });
  expect(await read({ subject: 'Fwd: Car', text })).toMatchObject({ fromEmail: 'ann@example.com' });
});

test('reads a mail forwarded as an attachment', async () => {
  const attachments = [
    { filename: 'car.eml', contentDisposition: 'attachment' as const, content: await compose({ text: BOOKING }) },
  ];

  expect(await read({ from: 'gino@rossi.example', text: 'See attached', attachments })).toMatchObject({
    fromEmail: 'ann@example.com',
    parsed: { pickup: 'Via Po 2' },
  });
});

test("doesn't take a customer for a colleague when the company uses a public provider", async () => {
  const raw = await compose({ from: 'ann@gmail.com', text: BOOKING });

  expect((await readMail(raw, { ...readingContext, ownAddresses: ['rossi@gmail.com'] })).fromEmail).toBe(
    'ann@gmail.com',
  );
});

test('takes nothing of the trip from a signature or from quoted history', async () => {
  const { parsed } = await read({
    subject: 'Re: Car on 20 January',
    text: [
      'Another car on 3 February, please.\n\nRegards,\nAnn Lee\nOffice at Via Roma 9, open from 9:00\n',
      'On Mon, 11 Jan 2027 at 10:00, Ann Lee <ann@example.com> wrote:',
      '> A car on 20 January at 7am from Via Po 2',
    ].join('\n'),
  });

  expect(parsed).toMatchObject({ date: '2027-02-03', time: null, pickup: null });
});

test.each<[string, SendMailOptions]>([
  ['an auto-reply', { headers: { 'auto-submitted': 'auto-replied' } }],
  ['a bounce', { from: 'MAILER-DAEMON@example.com' }],
  ['a newsletter', { headers: { 'list-unsubscribe': '<mailto:stop@example.com>' } }],
])('puts %s under Other', async (_name, mail) => {
  expect((await read({ ...mail, text: BOOKING })).kind).toBe('other');
});

test('reads an accepted offer from quoted lines that have no attribution', async () => {
  const reading = await read({
    subject: 'Re: Car',
    text: 'Yes, go ahead.\n\n> We have a car free on 4 May at 9am from Via Po 2 to Caselle.',
  });

  expect(reading.parsed).toMatchObject({ date: '2027-05-04', time: '09:00', pickup: 'Via Po 2' });
});

test('knows mail that Berlina sent', async () => {
  expect((await read({ text: BOOKING, headers: { [OWN_MAIL_HEADER]: 'yes' } })).isOwnMail).toBe(true);
});

test('survives deeply nested HTML', async () => {
  const { parsed } = await read({ html: `<p>${BOOKING}</p>${'<div>'.repeat(50_000)}` });

  expect(parsed.pickup).toBe('Via Po 2');
});
