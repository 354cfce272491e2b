import { convert } from 'html-to-text';
import JSZip from 'jszip';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import type { z } from 'zod';

import { updateCompany } from '@berlina/domain/accounts/company';
import { updateProfile } from '@berlina/domain/accounts/endpoints';
import { inviteMember } from '@berlina/domain/accounts/invites';
import { creditInvoice, issueInvoice, mailInvoice } from '@berlina/domain/billing/invoice-endpoints';
import { createQuote, mailQuote } from '@berlina/domain/billing/quotes';
import { updateBillingSettings } from '@berlina/domain/billing/settings';
import { exportForAccountant } from '@berlina/domain/billing/to-invoice';
import { dayIn, HOUR_MS, shiftDay } from '@berlina/domain/core/time';
import { addExpense, closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { createJob, sendConfirmation } from '@berlina/domain/jobs/endpoints';
import { exportMonthlyReport } from '@berlina/domain/records/endpoints';
import { clients, passengers, suppliers, vehicles } from '@berlina/domain/registries/endpoints';
import { transfersOf } from '@berlina/domain/registries/import';
import { entryForms, registryName } from '@berlina/domain/registries/schemas';
import { confirmRequest, getRequestSources, rejectRequest } from '@berlina/domain/requests/endpoints';
import { requestForm } from '@berlina/domain/requests/schemas';

import { registrationForm } from '../../src/accounts/register';
import { mailUnseenAlerts } from '../../src/alerts/mail-unseen';
import { sql } from '../../src/core/database';
import { remindOffice } from '../../src/requests/remind-office';
import { readMail } from '../mailbox';
import { receiveBooking } from '../requests';
import { tap } from '../test-company';
import { startTestServer } from '../test-server';

// Short enough for the shortest text field, a postcode aside.
const TYPED = `=1+1,"'><x-typed>&lt;]]>\r\nBcc: x@customer.test\r\n.\r\n)\\`;

/** A value for each of the form's fields that takes this text, alone or in a list. */
function typedInto({ shape }: z.ZodObject) {
  const fitting = ([name, field]) =>
    [TYPED, [TYPED], [{ description: TYPED, unitPriceCents: 100 }]]
      .filter((value) => field.safeParse(value).success)
      .map((value) => [name, value]);
  return Object.fromEntries(Object.entries(shape).flatMap(fitting));
}

const berlina = await startTestServer();
const company = await berlina.newCompany();
const { owner, driver, today } = company;

function fillIn(endpoint, others = {}, params?: object, member = owner) {
  const { body } = endpoint.schema;
  const form = body.shape ? body : body.unwrap().unwrap();
  return member.call(endpoint, { params, body: { ...typedInto(form), ...others } });
}

await fillIn(updateCompany, { ...owner.caller.company, name: TYPED, address: TYPED });
await fillIn(updateBillingSettings, { defaultVatBasisPoints: 1000, invoicePrefix: 'FT', postcode: '20121' });
for (const member of [owner, driver]) await fillIn(updateProfile, {}, undefined, member);
await fillIn(inviteMember, { email: 'invited@customer.test', role: 'driver' });

const client = await fillIn(clients.create, {
  email: 'client@customer.test',
  vatNumber: '04512360159',
  postcode: '20121',
});
const passenger = await fillIn(passengers.create, { clientId: client.id });
const supplier = await fillIn(suppliers.create, { email: 'supplier@customer.test' });
const vehicle = await fillIn(vehicles.create, { plate: 'AB123CD', seats: 4 });

const plan = { clientId: client.id, passengerIds: [passenger.id], pickupAt: `${today}T12:00`, priceCents: 10_000 };
await fillIn(createJob, { ...plan, supplierId: supplier.id });
const job = await fillIn(createJob, { ...plan, driverId: driver.id, vehicleId: vehicle.id });
await fillIn(sendConfirmation, { to: 'confirmation@customer.test' }, job);
for (const action of [startJob, addExpense, closeJob]) {
  await fillIn(action, { ...tap(), startKm: 100, endKm: 150, type: 'toll', amountCents: 740 }, job, driver);
}

await fillIn(mailQuote, { to: 'quote@customer.test' }, await fillIn(createQuote, { ...plan, vatBasisPoints: 1000 }));
const invoice = await fillIn(issueInvoice, { clientId: client.id, jobIds: [job.id] });
await fillIn(mailInvoice, { to: 'invoice@customer.test' }, invoice);
await fillIn(mailInvoice, { to: 'credit@customer.test' }, await fillIn(creditInvoice, {}, invoice));

const inHeader = `=?utf-8?B?${btoa(TYPED)}?=`;
for (const [name, answer] of Object.entries({ confirmed: confirmRequest, rejected: rejectRequest })) {
  const email = { from: `${inHeader} <${name}@customer.test>`, subject: inHeader, headers: { 'Message-ID': inHeader } };
  await fillIn(answer, {}, await receiveBooking(company, email, { Name: name }));
}

const bookingPage = new URL((await owner.call(getRequestSources)).bookingUrl).pathname;
const post = (path: string, form: object) =>
  fetch(berlina.url + path, { method: 'POST', body: new URLSearchParams(form) });
const { files: accounts } = await owner
  .send(exportForAccountant, { query: { from: today, to: shiftDay(today, 1) } })
  .then(async (response) => JSZip.loadAsync(await response.arrayBuffer()));

/** Each medium lays out spaces and line breaks in its own way. */
const squeezed = (text: string) => text.replace(/\s/g, '');
const timesIn = (text: string) => squeezed(text).split(squeezed(TYPED)).length - 1;

function expectOnlyAsText(markup: string) {
  expect(markup).not.toMatch(/<x-typed|1\+1,"/);
  expect(timesIn(convert(markup))).toBeGreaterThan(0);
}

async function expectHarmlessMail(address: string) {
  const { from, subject, headers, text, html } = await readMail(berlina.mail, address);
  expect(from.value).toMatchObject([{ address: berlina.parts.settings.mailFrom }]);
  expect(timesIn(from.value[0].name)).toBe(1);
  expect(subject).not.toMatch(/[\r\n]/);
  expect(headers.has('bcc')).toBe(false);
  expect(berlina.mail.sentTo('x@customer.test')).toEqual([]);
  // More than the signature, which comes last: a line with a lone dot did not end the message.
  expect(timesIn(text)).toBeGreaterThan(1);
  expectOnlyAsText(html);
}

test.each(['invited', 'supplier', 'confirmation', 'quote', 'invoice', 'credit', 'confirmed', 'rejected'])(
  'text stays text in the mail to %s@customer.test',
  (name) => expectHarmlessMail(`${name}@customer.test`),
);

test('text stays text in the mail about an unseen alert', async () => {
  await berlina.db.run(sql`update notifications set sent_at = sent_at - interval '1 hour'`);
  await mailUnseenAlerts.run(berlina.parts, console);
  await expectHarmlessMail(driver.email);
});

test('text stays text in the mail about an urgent request from the booking page', async () => {
  await post(bookingPage, {
    ...typedInto(requestForm),
    date: shiftDay(today, 2),
    time: '12:00',
    email: 'a@customer.test',
  });
  const soon = { date: dayIn(owner.caller.company.timeZone, Date.now() + HOUR_MS), time: null };
  await berlina.db.run(
    sql`update booking_requests set received_at = now() - interval '1 hour', parsed = parsed || ${soon}`,
  );
  await remindOffice.run(berlina.parts, console);
  await expectHarmlessMail(owner.email);
});

test.each([
  ['the booking page', () => fetch(berlina.url + bookingPage)],
  ['its thanks', () => fetch(`${berlina.url}${bookingPage}/sent`)],
])('text stays text on %s', async (_page, open) => expectOnlyAsText(await (await open()).text()));

test.each([
  ['booking', bookingPage, requestForm],
  ['registration', '/register', registrationForm],
])('text stays text in a refused %s form, shown again as it was typed', async (_form, path, { shape }) => {
  const fields = [...Object.keys(shape), 'email'].map((name) => [name, TYPED]);
  const page = await (await post(path, Object.fromEntries(fields))).text();
  expect(page).not.toMatch(/<x-typed|1\+1,"/);
  expect(page).toContain('value="=1+1,&quot;&#39;&gt;&lt;x-typed&gt;&amp;lt;');
});

test.each(['quote', 'invoice', 'credit'])('text stays text in the PDF for %s@customer.test', async (name) => {
  const { attachments } = await readMail(berlina.mail, `${name}@customer.test`);
  const { text } = await extractText(new Uint8Array(attachments[0].content), { mergePages: true });
  // Each party's name, street, town and province, a line and the notes.
  expect(timesIn(text)).toBeGreaterThanOrEqual(10);
});

test('text stays text in the XML of an invoice and of a credit note', async () => {
  const names = Object.keys(accounts).filter((name) => name.endsWith('.xml'));
  expect(names).toHaveLength(2);
  for (const name of names) {
    // The canonical form, from another parser than the writer's, has one way to write any text.
    const { normalized } = await validateXML({ xml: await accounts[name].async('text'), normalization: 'c14n' });
    const escaped = `=1+1,"'&gt;&lt;x-typed&gt;&amp;lt;]]&gt; Bcc: x@customer.test . )\\`;
    expect(normalized).not.toContain('<x-typed');
    for (const element of ['Denominazione', 'Indirizzo', 'Comune', 'Causale', 'Descrizione']) {
      expect(normalized).toContain(`<${element}>${escaped}</${element}>`);
    }
  }
});

/** Counts in the row that has most. A formula would be read as its result, and so not be counted. */
async function typedCellsIn(file: ArrayBuffer) {
  const [{ data }] = await readWorkbook(Buffer.from(file));
  return Math.max(...data.map((row) => row.filter((cell) => timesIn(String(cell)) === 1).length));
}

test.each(registryName.options)('text stays text in the spreadsheet of %s', async (registry) => {
  const file = await (await owner.send(transfersOf(registry).export)).arrayBuffer();
  const { billingAddress, ...fields } = typedInto(entryForms[registry]);
  expect(await typedCellsIn(file)).toBeGreaterThanOrEqual(Object.keys(fields).length);
});

test.each(['Invoices', 'Expenses'])('text stays text in the accountant’s %s', async (name) => {
  expect(await typedCellsIn(await accounts[`${name}.xlsx`].async('arraybuffer'))).toBe(1);
});

test('text stays text in the monthly report, where an apostrophe keeps it from being a formula', async () => {
  const csv = await (
    await owner.send(exportMonthlyReport, { query: { month: today.slice(0, 7), by: 'driver' } })
  ).text();
  expect(Papa.parse(csv).data.map(([name]) => name)).toEqual(['Driver', `'${TYPED}`]);
});
