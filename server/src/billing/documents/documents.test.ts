import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';

import { UNDELIVERABLE_DOMAIN } from '@berlina/dev/server/mail-catcher';
import {
  creditInvoice,
  getInvoice,
  getInvoiceXml,
  issueInvoice,
  listInvoices,
  mailInvoice,
  previewInvoice,
} from '@berlina/domain/billing/invoice-endpoints';
import { answerQuote, convertQuote, createQuote, mailQuote, updateQuote } from '@berlina/domain/billing/quotes';
import { exportForAccountant } from '@berlina/domain/billing/to-invoice';
import { shiftDay } from '@berlina/domain/core/time';
import { addExpense } from '@berlina/domain/driving/endpoints';
import { getRequest, pasteRequest } from '@berlina/domain/requests/endpoints';

import { tinyPng } from '../../../test/pictures';
import { tap } from '../../../test/test-company';
import { startTestServer } from '../../../test/test-server';
import { sql } from '../../core/database';
import { typeset } from './type';

const berlina = await startTestServer();
const { db } = berlina;
const patiently = { timeout: 15_000 };
const taxDetails = { vatNumber: '04512360159', street: 'Via Manzoni 29', postcode: '20121', town: 'Milano' };

async function withClosedJob(client = {}) {
  const company = await berlina.newCompany();
  const clientId = (await company.addClient(client)).id;
  const job = await company.addClosedJob({ clientId, priceCents: 10_000 });
  return { ...company, job, form: { clientId, jobIds: [job.id] } };
}

describe('a quote', () => {
  async function withQuote(client = {}) {
    const { owner, addClient } = await berlina.newCompany();
    const clientId = (await addClient(client)).id;
    const body = { clientId, vatBasisPoints: 2200, lines: [{ description: 'Tour', qty: 2.5, unitPriceCents: 4000 }] };
    const plan = { clientId, pickupAt: '2026-03-02T09:00', pickupAddress: 'Linate' };
    return { owner, body, plan, params: await owner.call(createQuote, { body }) };
  }

  test('is mailed with its PDF in the client’s language, and fixed once answered', async () => {
    const { owner, body, params } = await withQuote({ email: 'quote@example.test', language: 'it' });
    expect(await owner.call(mailQuote, { params, body: {} })).toMatchObject({ status: 'sent', totalCents: 12_200 });
    await expect
      .poll(() => berlina.mail.sentTo('quote@example.test'), patiently)
      .toMatchObject([{ text: expect.stringContaining('122,00'), attachments: [{ filename: 'Preventivo-1.pdf' }] }]);

    await owner.call(answerQuote, { params, body: { answer: 'accepted' } });
    expect(await owner.refusal(updateQuote, { params, body })).toMatchObject({ code: 'quote_answered' });
  });

  test('confirms the request that it answers when it becomes a job', async () => {
    const { owner, body, plan } = await withQuote();
    const request = await owner.call(pasteRequest, {
      body: { text: 'How much is a car from Linate to Como?' },
    });
    const params = await owner.call(createQuote, { body: { ...body, requestId: request.id } });
    expect(await owner.call(getRequest, { params: request })).toMatchObject({ status: 'pending', quoteId: params.id });

    const job = await owner.call(convertQuote, { params, body: plan });
    expect(await owner.call(getRequest, { params: request })).toMatchObject({ status: 'confirmed', jobId: job.id });

    const another = await owner.call(createQuote, { body: { ...body, requestId: request.id } });
    expect(await owner.refusal(convertQuote, { params: another, body: plan })).toMatchObject({
      code: 'quoted_request_has_job',
    });
  });

  test.each([
    ['invoice', 10_000],
    ['card', 12_200],
  ] as const)('becomes one %s job, whose client pays what was quoted', async (paymentMethod, priceCents) => {
    const { owner, plan, params } = await withQuote();
    const body = { ...plan, paymentMethod, paid: paymentMethod === 'card' };
    const job = await owner.call(convertQuote, { params, body });
    expect(job).toMatchObject({ priceCents });
    expect(await owner.refusal(convertQuote, { params, body })).toMatchObject({ code: 'quote_converted' });

    await db.run(sql`update jobs set status = 'closed' where id = ${job.id}`);
    const invoice = await owner.call(issueInvoice, { body: { clientId: job.clientId, jobIds: [job.id] } });
    expect(invoice.totalCents).toBe(12_200);
  });
});

test('a preview of 200 lines runs over A4 pages with the logo, and saves nothing', async () => {
  const { id, owner, form } = await withClosedJob({ name: 'Ελένη Иванова' });
  await db.run(sql`insert into company_logos values (${id}, 'image/png', ${tinyPng})`);
  const extraLines = Array.from({ length: 200 }, () => ({ description: 'Waiting in Łódź', unitPriceCents: 100 }));

  const pdf = await (await owner.send(previewInvoice, { body: { ...form, extraLines } })).text();
  expect(pdf.match(/MediaBox \[0 0 595.28 841.89\]/g)?.length).toBeGreaterThan(5);
  expect(pdf).toMatch(/Subtype \/Image/);
  expect((await owner.call(listInvoices)).items).toEqual([]);
});

test('each word is set in a font that can draw it', () => {
  expect(typeset('Łódź → Αθήνα Москва 北京')).toEqual([
    { text: 'Łódź ', font: 'Outfit' },
    { text: '→ ', font: 'Outfit' },
    { text: 'Αθήνα ', font: 'Noto' },
    { text: 'Москва ', font: 'Noto' },
    { text: 'BeiJing', font: 'Outfit' },
  ]);
});

test('an invoice shows whether its mail went', async () => {
  const { owner, form } = await withClosedJob({ email: `client@${UNDELIVERABLE_DOMAIN}` });
  const params = await owner.call(issueInvoice, { body: { ...form, send: true } });
  const mailing = async () => (await owner.call(getInvoice, { params })).mail;
  await expect.poll(mailing, patiently).toMatchObject({ status: 'failed' });

  await owner.call(mailInvoice, { params, body: { to: 'accounts@example.test' } });
  await expect.poll(mailing, patiently).toMatchObject({ status: 'sent', recipient: 'accounts@example.test' });
});

test('the XML names what is missing, and is made in Latin-1 once that is entered', async () => {
  const { owner, form } = await withClosedJob({ ...taxDetails, vatNumber: null, name: 'Łukasz’s R&D;' });
  const params = await owner.call(issueInvoice, { body: form });
  expect(await owner.refusal(getInvoiceXml, { params })).toMatchObject({
    message: 'The XML file needs the client’s VAT number.',
  });

  await db.run(sql`
    update clients set vat_number = ${taxDetails.vatNumber}, name = 'Renamed', town = 'Roma' where id = ${form.clientId}`);
  const xml = await (await owner.send(getInvoiceXml, { params })).text();
  expect(xml).toContain("<Denominazione>Lukasz's R&amp;D;<");
  expect(xml).toContain(`<IdCodice>${taxDetails.vatNumber}</IdCodice>`);
  expect(xml).toContain('<ImportoTotaleDocumento>110.00</ImportoTotaleDocumento>');
  expect(xml).not.toMatch(/Roma|[^\n -ÿ]/);
});

test('the accountant’s export holds the period’s spreadsheets, PDFs and XML files', async () => {
  const { owner, driver, today, job, form, addClosedJob } = await withClosedJob({ ...taxDetails, name: '=1+1' });
  await owner.call(creditInvoice, { params: await owner.call(issueInvoice, { body: form }), body: {} });
  await addClosedJob({ pickupAt: `${today}T12:00`, paymentMethod: 'cash', paid: true, priceCents: 6000 });
  await driver.call(addExpense, { params: job, body: { ...tap(), type: 'fuel', amountCents: 4050 } });

  const response = await owner.send(exportForAccountant, { query: { from: today, to: shiftDay(today, 1) } });
  const zip = await JSZip.loadAsync(await response.arrayBuffer());
  async function rowsOf(name: string) {
    const book = await new ExcelJS.Workbook().xlsx.load(await zip.files[`${name}.xlsx`].async('arraybuffer'));
    return book.worksheets[0].getSheetValues().slice(2).map(Object.values);
  }
  expect([zip.file(/^PDF\/.*pdf$/).length, zip.file(/^XML\/IT01234567897_\w{5}.xml$/).length]).toEqual([2, 2]);
  expect(await rowsOf('Invoices')).toEqual([
    expect.arrayContaining(['Invoice', '=1+1', 100, 110]),
    expect.arrayContaining(['Credit note', -100, -10, -110]),
  ]);
  expect(await rowsOf('Takings')).toEqual([[new Date(today), 1, 60, 0, 54.55, 10, 5.45, 60, 'EUR']]);
  expect(await rowsOf('Expenses')).toEqual([expect.arrayContaining(['Fuel', 40.5, 'Marco Conti'])]);
});
