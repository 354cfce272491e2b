import type { Buyer, Seller } from '@berlina/domain/billing/documents';
import type { MissingDetail } from '@berlina/domain/billing/italian-tax';
import { tidyTaxCode, tidyVatNumber } from '@berlina/domain/registries/tax-ids';

import { latin } from './latin';

export interface Parties {
  seller: Seller;
  buyer: Buyer;
}

// What the tax agency asks for where a client has no code of their own.
const NO_RECIPIENT_CODE = '0000000';
const FOREIGN_RECIPIENT_CODE = 'XXXXXXX';
const FOREIGN_POSTCODE = '00000';
const FOREIGN_PERSON_ID = '0000000';

const matching = (pattern: RegExp, value: string | null): string | undefined => pattern.exec(value ?? '')?.[0];
const italianVatNumber = (party: Seller | Buyer): string | undefined =>
  matching(/^\d{11}$/, tidyVatNumber(party.vatNumber ?? ''));
const italianTaxCode = (party: Seller | Buyer): string | undefined =>
  matching(/^[A-Z\d]{11,16}$/, tidyTaxCode(party.taxCode ?? ''));
const italianPostcode = (party: Seller | Buyer): string | undefined => matching(/^\d{5}$/, party.postcode);

function countryOf({ country, vatNumber }: Buyer): string {
  // Greek VAT numbers start with EL, which is not the country's code.
  return country ?? matching(/^[A-Z]{2}/, vatNumber)?.replace('EL', 'GR') ?? 'IT';
}

export function findMissingDetails({ seller, buyer }: Parties): MissingDetail[] {
  const isItalian = countryOf(buyer) === 'IT';
  const isBusiness = buyer.kind === 'business';
  const isIdentified = isItalian
    ? (italianVatNumber(buyer) ?? italianTaxCode(buyer))
    : (buyer.vatNumber ?? buyer.taxCode);
  const present: [MissingDetail, unknown][] = [
    ['sellerVatNumber', italianVatNumber(seller)],
    ['sellerAddress', seller.street && seller.town && italianPostcode(seller)],
    ['buyerVatNumber', isIdentified || !isBusiness],
    ['buyerTaxCode', isIdentified || isBusiness || !isItalian],
    ['buyerStreet', buyer.street],
    ['buyerPostcode', italianPostcode(buyer) || !isItalian],
    ['buyerTown', buyer.town],
  ];
  return present.flatMap(([detail, value]) => (value ? [] : detail));
}

function addressOf(party: Seller | Buyer, country: string): object {
  const isItalian = country === 'IT';
  const town = isItalian ? party.town : `${party.postcode ?? ''} ${party.town}`;
  return {
    Indirizzo: latin(party.street, 60),
    CAP: isItalian ? party.postcode : FOREIGN_POSTCODE,
    Comune: latin(town, 60),
    Provincia: isItalian ? matching(/^[A-Z]{2}$/i, party.province)?.toUpperCase() : undefined,
    Nazione: country,
  };
}

function taxIdsOf(party: Seller | Buyer, country: string): object {
  if (country === 'IT') {
    const vatNumber = italianVatNumber(party);
    return { IdFiscaleIVA: vatNumber && { IdPaese: 'IT', IdCodice: vatNumber }, CodiceFiscale: italianTaxCode(party) };
  }
  const code = party.vatNumber?.replace(new RegExp(`^(${country}|EL)`), '') ?? party.taxCode ?? FOREIGN_PERSON_ID;
  return { IdFiscaleIVA: { IdPaese: country, IdCodice: latin(code, 28) } };
}

/** A public body's recipient code has six characters, and its invoices take another format. */
export function formatFor(buyer: Buyer): string {
  return countryOf(buyer) === 'IT' && buyer.recipientCode?.length === 6 ? 'FPA12' : 'FPR12';
}

export function headerOf({ seller, buyer }: Parties, serial: string): object {
  const country = countryOf(buyer);
  const recipientCode = country === 'IT' ? (buyer.recipientCode ?? NO_RECIPIENT_CODE) : FOREIGN_RECIPIENT_CODE;
  return {
    DatiTrasmissione: {
      IdTrasmittente: { IdPaese: 'IT', IdCodice: italianTaxCode(seller) ?? italianVatNumber(seller) },
      ProgressivoInvio: serial,
      FormatoTrasmissione: formatFor(buyer),
      CodiceDestinatario: recipientCode,
      PECDestinatario: recipientCode === NO_RECIPIENT_CODE ? buyer.pec : undefined,
    },
    CedentePrestatore: {
      DatiAnagrafici: {
        ...taxIdsOf(seller, 'IT'),
        Anagrafica: { Denominazione: latin(seller.name, 80) },
        RegimeFiscale: seller.taxRegime,
      },
      Sede: addressOf(seller, 'IT'),
    },
    CessionarioCommittente: {
      // A name is kept whole, so there is no telling a person's first name from their surname.
      DatiAnagrafici: { ...taxIdsOf(buyer, country), Anagrafica: { Denominazione: latin(buyer.name, 80) } },
      Sede: addressOf(buyer, country),
    },
  };
}
