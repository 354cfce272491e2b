import { issueInvoice, markInvoicePaid } from '@berlina/domain/billing/invoice-endpoints';
import { answerQuote, createQuote, mailQuote } from '@berlina/domain/billing/quotes';
import { updateBillingSettings } from '@berlina/domain/billing/settings';
import { draftPeriod, getMonthEnd } from '@berlina/domain/billing/to-invoice';
import { shiftDay } from '@berlina/domain/core/time';

import type { DemoRegistries } from './registries';
import type { DemoTeam } from './team';

// Days ago. The first run is old enough for an unpaid invoice to be overdue.
const INVOICE_RUNS = [32, 18];

const demoQuotes = [
  {
    client: 'Atelier Moretti S.p.A.',
    status: 'accepted',
    trip: { pickupAddress: 'Via Tortona 27, Milano', dropoffAddress: 'Fortezza da Basso, Firenze', tripTime: '07:30' },
    lines: [
      { description: 'Milan to Florence and back, Mercedes V-Class', unitPriceCents: 98_000 },
      { description: 'Waiting, per hour', qty: 4, unitPriceCents: 4500 },
    ],
  },
  {
    client: 'Emma Lindqvist',
    status: 'sent',
    trip: { pickupAddress: 'Hotel Aurora, Corso Venezia 18', dropoffAddress: 'Bellagio', tripTime: '09:00' },
    lines: [{ description: 'Lake Como day tour, per hour', qty: 8, unitPriceCents: 7000 }],
  },
  {
    client: 'Nordwind Pharma GmbH',
    status: 'draft',
    trip: { pickupAddress: 'Malpensa Airport, Terminal 1', dropoffAddress: 'MiCo Congress Centre' },
    lines: [
      { description: 'Airport transfer for congress speakers', qty: 6, unitPriceCents: 13_000 },
      { description: 'Group discount', unitPriceCents: -6000 },
    ],
  },
];

async function seedInvoices({ owner, today }: DemoTeam): Promise<void> {
  for (const daysAgo of INVOICE_RUNS) {
    const issueDate = shiftDay(today, -daysAgo);
    const period = { from: shiftDay(today, -60), to: issueDate };
    for (const { id: clientId } of (await owner.call(getMonthEnd, { query: period })).clients) {
      await owner.call(draftPeriod, { body: { ...period, clientId, rebill: true } });
    }
    for (const [index, { id }] of (await owner.call(getMonthEnd, { query: period })).drafts.entries()) {
      await owner.call(issueInvoice, { body: { id, issueDate, send: true } });
      if (index % 2 === 0)
        await owner.call(markInvoicePaid, { params: { id }, body: { paidOn: shiftDay(issueDate, 12) } });
    }
  }
}

export async function seedBilling(team: DemoTeam, { clients }: DemoRegistries): Promise<void> {
  const { owner, today } = team;
  await owner.call(updateBillingSettings, {
    body: { defaultVatBasisPoints: 1000, invoicePrefix: 'FT', iban: 'IT60X0542811101000000123456' },
  });
  await seedInvoices(team);

  for (const [index, { client, status, trip, lines }] of demoQuotes.entries()) {
    const clientId = String(clients.find(({ name }) => name === client)?.id);
    const tripDate = shiftDay(today, 6 + 5 * index);
    const params = await owner.call(createQuote, {
      body: { ...trip, tripDate, passengerCount: 3, clientId, lines, vatBasisPoints: 1000 },
    });
    if (status !== 'draft') await owner.call(mailQuote, { params, body: {} });
    if (status === 'accepted') await owner.call(answerQuote, { params, body: { answer: status } });
  }
}
