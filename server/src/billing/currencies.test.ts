import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';

import { updateCompany } from '@berlina/domain/accounts/company';
import { createDraft, getInvoice, issueInvoice, listInvoices } from '@berlina/domain/billing/invoice-endpoints';
import { convertQuote, createQuote, getQuote, mailQuote } from '@berlina/domain/billing/quotes';
import { getTakings } from '@berlina/domain/billing/takings';
import { exportForAccountant, getBalances, getClientBalances } from '@berlina/domain/billing/to-invoice';
import { shiftDay } from '@berlina/domain/core/time';

import { readMail } from '../../test/mailbox';
import { startTestServer } from '../../test/test-server';

const berlina = await startTestServer();

describe('after a change of currency from EUR to CHF', async () => {
  const { owner, today, addClient, addClosedJob } = await berlina.newCompany();
  const yesterday = shiftDay(today, -1);
  const clientId = (await addClient({ name: 'Hotel Aurora' })).id;
  const bill = async (endpoint, priceCents) => {
    const job = await addClosedJob({ clientId, priceCents });
    return owner.call(endpoint, { body: { clientId, jobIds: [job.id] } });
  };

  const lines = [{ description: 'Tour', unitPriceCents: 20_000 }];
  const quote = await owner.call(createQuote, { body: { clientId, vatBasisPoints: 1000, lines } });
  const draft = await bill(createDraft, 3000);
  await bill(issueInvoice, 10_000);
  await addClosedJob({ pickupAt: `${yesterday}T10:00`, priceCents: 6000, paymentMethod: 'cash', paid: true });
  await owner.call(updateCompany, { body: { ...owner.caller.company, currency: 'CHF' } });
  await bill(issueInvoice, 5000);

  test('each invoice is listed in the currency of its issue', async () => {
    expect((await owner.call(listInvoices, { query: { show: 'unpaid' } })).items).toMatchObject([
      { totalCents: 5500, currency: 'CHF' },
      { totalCents: 11_000, currency: 'EUR' },
    ]);
  });

  test('a draft shows the currency that it will be issued in', async () => {
    expect(await owner.call(getInvoice, { params: draft })).toMatchObject({ currency: 'CHF' });
  });

  test('unpaid invoices are summed by currency', async () => {
    expect((await owner.call(getBalances)).unpaid).toEqual({
      count: 2,
      amounts: [
        { currency: 'CHF', cents: 5500 },
        { currency: 'EUR', cents: 11_000 },
      ],
    });
  });

  test('a client’s revenue is summed by currency', async () => {
    expect((await owner.call(getClientBalances, { params: { id: clientId } })).yearRevenue).toEqual([
      { currency: 'CHF', cents: 5000 },
      { currency: 'EUR', cents: 10_000 },
    ]);
  });

  test('an earlier quote stays in EUR', async () => {
    expect(await owner.call(getQuote, { params: quote })).toMatchObject({ currency: 'EUR' });
  });

  test('an earlier quote is mailed in EUR', async () => {
    await owner.call(mailQuote, { params: quote, body: { to: 'aurora@example.test' } });
    expect((await readMail(berlina.mail, 'aurora@example.test')).text).toContain('€220.00');
  });

  test('the job of an earlier quote does not take its figure as a price in CHF', async () => {
    const body = { clientId, pickupAt: `${today}T12:00`, pickupAddress: 'Linate' };
    expect(await owner.call(convertQuote, { params: quote, body })).toMatchObject({ priceCents: null });
  });

  test('takings are in EUR until yesterday and in CHF from today', async () => {
    const takings = await owner.call(getTakings, { query: { date: yesterday } });
    expect(takings).toMatchObject({ totalCents: 6000, currency: 'EUR' });
    expect(takings.week.slice(-2)).toMatchObject([{ currency: 'EUR' }, { currency: 'CHF' }]);
  });

  test('the accountant’s sheet gives earlier takings in EUR', async () => {
    const response = await owner.send(exportForAccountant, { query: { from: yesterday, to: yesterday } });
    const { files } = await JSZip.loadAsync(await response.arrayBuffer());
    const workbook = await new ExcelJS.Workbook().xlsx.load(await files['Takings.xlsx'].async('arraybuffer'));
    expect(workbook.worksheets[0].getRow(2).values).toContain('EUR');
  });
});
