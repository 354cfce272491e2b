import * as invoices from '@berlina/domain/billing/invoice-endpoints';
import * as quotes from '@berlina/domain/billing/quotes';
import { getBillingSettings, updateBillingSettings } from '@berlina/domain/billing/settings';
import { getTakings, listJobsToSettle, settleJob } from '@berlina/domain/billing/takings';
import * as toInvoice from '@berlina/domain/billing/to-invoice';

import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async ({ owner, today, addClient, addClosedJob }) => {
    const settings = { defaultVatBasisPoints: 1000, invoicePrefix: 'FT', street: PRIVATE };
    await owner.call(updateBillingSettings, { body: settings });
    const clientId = (await addClient({ name: PRIVATE, email: 'client@example.test' })).id;
    const plan = { clientId, pickupAt: `${today}T12:00`, pickupAddress: PRIVATE, priceCents: PRICE_CENTS };
    const newForm = async () => ({ clientId, jobIds: [(await addClosedJob(plan)).id] });

    const issued = { id: (await owner.call(invoices.issueInvoice, { body: await newForm() })).id };
    const draft = { id: (await owner.call(invoices.createDraft, { body: await newForm() })).id };
    const form = await newForm();
    const paidJobId = (await addClosedJob({ ...plan, paymentMethod: 'cash', paid: true })).id;
    const unpaidJob = { id: (await addClosedJob({ ...plan, paymentMethod: 'cash' })).id };
    const quoteForm = { clientId, vatBasisPoints: 0, lines: [{ description: PRIVATE, unitPriceCents: PRICE_CENTS }] };
    const quote = { id: (await owner.call(quotes.createQuote, { body: quoteForm })).id };
    const period = { from: today, to: today };

    return [
      sample(getBillingSettings),
      sample(updateBillingSettings, { body: { ...settings, street: 'Via Roma 1' } }),
      sample(getTakings),
      sample(listJobsToSettle),
      sample(settleJob, { params: unpaidJob, body: { paid: true } }),
      sample(toInvoice.listClientsToInvoice),
      sample(toInvoice.listBillableJobs, { query: { clientId, draftId: draft.id } }),
      sample(toInvoice.listBillableJobs, { query: { clientId, paidJobId } }),
      sample(toInvoice.getMonthEnd, { query: period }),
      sample(toInvoice.draftPeriod, { body: { ...period, clientId } }),
      sample(toInvoice.getBalances),
      sample(toInvoice.getClientBalances, { params: { id: clientId } }),
      sample(toInvoice.exportForAccountant, { query: period }),
      sample(invoices.listInvoices, { query: { clientId } }),
      sample(invoices.getInvoice, { params: issued }),
      sample(invoices.getInvoicePdf, { params: issued }),
      sample(invoices.getInvoiceXml, { params: issued }),
      sample(invoices.createDraft, { body: form }),
      sample(invoices.updateDraft, { params: draft, body: form }),
      sample(invoices.deleteDraft, { params: draft }),
      sample(invoices.previewInvoice, { body: form }),
      sample(invoices.issueInvoice, { body: form }),
      sample(invoices.issueInvoice, { body: draft }),
      sample(invoices.markInvoicePaid, { params: issued, body: { paidOn: today } }),
      sample(invoices.creditInvoice, { params: issued, body: {} }),
      sample(invoices.mailInvoice, { params: issued, body: {} }),
      sample(quotes.listQuotes, { query: { clientId } }),
      sample(quotes.getQuote, { params: quote }),
      sample(quotes.getQuotePdf, { params: quote }),
      sample(quotes.createQuote, { body: quoteForm }),
      sample(quotes.updateQuote, { params: quote, body: quoteForm }),
      sample(quotes.deleteQuote, { params: quote }),
      sample(quotes.mailQuote, { params: quote, body: {} }),
      sample(quotes.answerQuote, { params: quote, body: { answer: 'accepted' } }),
      sample(quotes.convertQuote, { params: quote, body: plan }),
    ];
  },
};
