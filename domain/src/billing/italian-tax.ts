import { z } from 'zod';

import { inBothLanguages, type Language } from '../core/language';

/** FatturaPA's reasons for a 0% rate that a car-hire company can meet. */
export const exemptionCode = z.enum(['N1', 'N2.1', 'N2.2', 'N3.1', 'N3.4', 'N3.5', 'N4', 'N6.9', 'N7']);
type ExemptionCode = z.infer<typeof exemptionCode>;

export const exemptionNames = inBothLanguages<Record<ExemptionCode, string>>({
  en: {
    N1: 'Excluded under art. 15, DPR 633/72',
    'N2.1': 'Outside Italian VAT, art. 7 to 7-septies, DPR 633/72',
    'N2.2': 'Not subject to VAT: flat-rate scheme and other cases',
    'N3.1': 'Not taxable: exports',
    'N3.4': 'Not taxable: treated as exports',
    'N3.5': 'Not taxable: declaration of intent',
    N4: 'Exempt under art. 10, DPR 633/72',
    'N6.9': 'Reverse charge: other cases',
    N7: 'VAT paid in another EU country',
  },
  it: {
    N1: 'Escluse ex art. 15, DPR 633/72',
    'N2.1': 'Non soggette, artt. da 7 a 7-septies, DPR 633/72',
    'N2.2': 'Non soggette: regime forfettario e altri casi',
    'N3.1': 'Non imponibili: esportazioni',
    'N3.4': 'Non imponibili: assimilate alle esportazioni',
    'N3.5': 'Non imponibili: dichiarazione d’intento',
    N4: 'Esenti ex art. 10, DPR 633/72',
    'N6.9': 'Inversione contabile: altri casi',
    N7: 'IVA assolta in altro Stato UE',
  },
});

/** Ordinary, minimum taxpayers and flat-rate. */
export const taxRegime = z.enum(['RF01', 'RF02', 'RF19']);

export function usesFatturaPa(company: { country: string }): boolean {
  return company.country === 'IT';
}

export function needsExemptionCode(company: { country: string }, vatBasisPoints: unknown): boolean {
  return usesFatturaPa(company) && vatBasisPoints === 0;
}

const STAMP_DUTY_ABOVE_CENTS = 7747;
const STAMPED_EXEMPTIONS: (ExemptionCode | null)[] = ['N1', 'N2.1', 'N2.2', 'N3.5', 'N4'];

export function owesStampDuty(invoice: { exemptionCode: ExemptionCode | null; totalCents: number }): boolean {
  return STAMPED_EXEMPTIONS.includes(invoice.exemptionCode) && invoice.totalCents > STAMP_DUTY_ABOVE_CENTS;
}

export const missingDetail = z.enum([
  'sellerVatNumber',
  'sellerAddress',
  'buyerVatNumber',
  'buyerTaxCode',
  'buyerStreet',
  'buyerPostcode',
  'buyerTown',
]);
export type MissingDetail = z.infer<typeof missingDetail>;

const detailNames = inBothLanguages<Record<MissingDetail, string>>({
  en: {
    sellerVatNumber: 'your company’s 11-digit VAT number',
    sellerAddress: 'your company’s street, postcode and town',
    buyerVatNumber: 'the client’s VAT number',
    buyerTaxCode: 'the client’s tax code',
    buyerStreet: 'the client’s street',
    buyerPostcode: 'the client’s 5-digit postcode',
    buyerTown: 'the client’s town',
  },
  it: {
    sellerVatNumber: 'la partita IVA della tua azienda (11 cifre)',
    sellerAddress: 'via, CAP e comune della tua azienda',
    buyerVatNumber: 'la partita IVA del cliente',
    buyerTaxCode: 'il codice fiscale del cliente',
    buyerStreet: 'la via del cliente',
    buyerPostcode: 'il CAP del cliente (5 cifre)',
    buyerTown: 'il comune del cliente',
  },
});

export function nameMissingDetails(missing: MissingDetail[], language: Language): string {
  return missing.map((detail) => detailNames[language][detail]).join(', ');
}
