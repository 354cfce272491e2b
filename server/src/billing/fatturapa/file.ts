import { create } from 'xmlbuilder2';

import type { Invoice } from '@berlina/domain/billing/invoices';
import { exemptionNames, owesStampDuty, usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import { amountOf } from '@berlina/domain/billing/money';
import { xmlSerial } from '@berlina/domain/billing/titles';
import { Problem } from '@berlina/domain/core/problem';

import type { StoredInvoice } from '../invoices/sql';
import { latin, latinPieces } from './latin';
import { formatFor, headerOf } from './parties';

const NAMESPACE = 'http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture/v1.2';
const DOCUMENT_TYPES = { invoice: 'TD01', creditNote: 'TD04' };
const PAYMENT_MODES = { cash: 'MP01', transfer: 'MP05', card: 'MP08' };
const IN_ONE_PAYMENT = 'TP02';
const VAT_DUE_AT_ONCE = 'I';

const decimal = (hundredths: number): string => (hundredths / 100).toFixed(2);

function generalData(invoice: Invoice): object {
  const corrected = invoice.kind === 'creditNote' ? invoice.counterpart : null;
  return {
    DatiGeneraliDocumento: {
      TipoDocumento: DOCUMENT_TYPES[invoice.kind],
      Divisa: invoice.seller.currency,
      Data: invoice.issueDate,
      Numero: invoice.number,
      DatiBollo: owesStampDuty(invoice) ? { BolloVirtuale: 'SI', ImportoBollo: '2.00' } : null,
      ImportoTotaleDocumento: decimal(invoice.totalCents),
      Causale: latinPieces(invoice.notes, 200),
    },
    DatiFattureCollegate: corrected && { IdDocumento: corrected.number, Data: corrected.issueDate },
  };
}

function services({ lines, vatBasisPoints, exemptionCode, netCents, vatCents }: Invoice): object {
  const rate = { AliquotaIVA: decimal(vatBasisPoints), Natura: exemptionCode };
  return {
    DettaglioLinee: lines.map((line, index) => ({
      NumeroLinea: index + 1,
      Descrizione: latin([line.detail, line.description].filter(Boolean).join(' · '), 1000),
      Quantita: line.qty.toFixed(2),
      PrezzoUnitario: decimal(line.unitPriceCents),
      PrezzoTotale: decimal(amountOf(line)),
      ...rate,
    })),
    DatiRiepilogo: {
      ...rate,
      ImponibileImporto: decimal(netCents),
      Imposta: decimal(vatCents),
      EsigibilitaIVA: exemptionCode ? null : VAT_DUE_AT_ONCE,
      RiferimentoNormativo: exemptionCode && latin(exemptionNames.it[exemptionCode], 100),
    },
  };
}

function payment({ paidWith, dueDate, totalCents, seller }: Invoice): object {
  return {
    CondizioniPagamento: IN_ONE_PAYMENT,
    DettaglioPagamento: {
      ModalitaPagamento: PAYMENT_MODES[paidWith ?? 'transfer'],
      DataScadenzaPagamento: dueDate,
      ImportoPagamento: decimal(totalCents),
      IBAN: paidWith ? null : seller.iban,
    },
  };
}

/** The schema fixes the order of elements. One whose value is null or undefined is left out. */
export function fatturaPaOf(invoice: StoredInvoice): string {
  const { forXml, missingDetails: missing } = invoice;
  if (!usesFatturaPa(invoice.seller)) throw new Problem('xml_italy_only');
  if (invoice.status === 'draft') throw new Problem('invoice_not_issued');
  if (missing.length > 0) throw new Problem('xml_details_missing', { details: { missing } });

  const root = {
    '@xmlns:p': NAMESPACE,
    '@versione': formatFor(forXml.buyer),
    FatturaElettronicaHeader: headerOf(forXml, xmlSerial(invoice)),
    FatturaElettronicaBody: {
      DatiGenerali: generalData(invoice),
      DatiBeniServizi: services(invoice),
      DatiPagamento: invoice.kind === 'invoice' ? payment(invoice) : null,
    },
  };
  return create({ encoding: 'UTF-8' }, { 'p:FatturaElettronica': root }).end({ prettyPrint: true });
}
