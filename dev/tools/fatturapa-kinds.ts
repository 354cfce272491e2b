import { creditInvoice, getInvoiceXml, issueInvoice } from '@berlina/domain/billing/invoice-endpoints';
import { exemptionCode } from '@berlina/domain/billing/italian-tax';
import { updateBillingSettings } from '@berlina/domain/billing/settings';
import type { TestCompany } from '@berlina/server/test/test-company';

const inMilan = { street: 'Via Manzoni 29', postcode: '20121', town: 'Milano', province: 'MI', country: 'IT' };
const business = { ...inMilan, vatNumber: '04512360159', recipientCode: 'M5UXCR1' };
const person = { ...inMilan, kind: 'person', name: 'Nicolò D’Amico', taxCode: 'RSSMRA80A01H501U' };

const kinds: Record<string, { client: object; job?: object; order?: object; credited?: boolean }> = {
  'Italian business': { client: business },
  'Italian business, by certified mail': { client: { ...business, recipientCode: null, pec: 'ferretti@pec.test' } },
  'Italian public body': { client: { ...business, recipientCode: 'UFY9MH' } },
  'Italian private client': { client: person },
  'foreign business': {
    client: {
      name: 'Żółć Sp. z o.o.',
      vatNumber: 'PL5260001246',
      street: 'Łąkowa 7',
      postcode: '90-562',
      town: 'Łódź',
    },
  },
  'foreign private client': {
    client: { kind: 'person', name: 'Ελένη Παπαδοπούλου', street: 'Ερμού 5', town: 'Αθήνα', country: 'GR' },
  },
  'already paid by card': { client: person, job: { paymentMethod: 'card', paid: true, priceCents: 6000 } },
  'extra lines, a discount and awkward text': {
    client: { ...business, name: `R&D; <Иванов> 株式会社 ${'x'.repeat(150)}`, province: 'Milano' },
    order: {
      notes: `Line one\n${'“€” & → '.repeat(100)}`,
      extraLines: [
        { description: 'Waiting → 1½ h at €30 🚘', qty: 1.5, unitPriceCents: 3333 },
        { description: 'Discount', unitPriceCents: -1000 },
      ],
    },
  },
  'credit note': { client: business, credited: true },
  ...Object.fromEntries(
    exemptionCode.options.map((code) => [
      `0% VAT, ${code}`,
      { client: business, order: { vatBasisPoints: 0, exemptionCode: code } },
    ]),
  ),
};

/** Issues one document of every kind through the API, under the longest numbers that the settings allow. */
export async function* issueEachKind(company: TestCompany): AsyncGenerator<{ kind: string; xml: string }> {
  const { owner } = company;
  const numbering = { invoicePrefix: 'BRERA-MI', nextInvoiceNumber: 99_999 };
  await owner.call(updateBillingSettings, {
    body: { ...numbering, defaultVatBasisPoints: 1000, iban: 'IT60X0542811101000000123456' },
  });

  for (const [kind, { client, job, order, credited }] of Object.entries(kinds)) {
    const clientId = (await company.addClient(client)).id;
    const jobIds = [(await company.addClosedJob({ clientId, priceCents: 13_000, ...job })).id];
    const invoice = await owner.call(issueInvoice, { body: { clientId, jobIds, ...order } });
    const { id } = credited
      ? await owner.call(creditInvoice, { params: invoice, body: { reason: 'Errata' } })
      : invoice;
    yield { kind, xml: await (await owner.send(getInvoiceXml, { params: { id } })).text() };
  }
}
