import {
  createDraft,
  creditInvoice,
  deleteDraft,
  getInvoice,
  getInvoicePdf,
  getInvoiceXml,
  issueInvoice,
  listInvoices,
  mailInvoice,
  markInvoicePaid,
  previewInvoice,
  updateDraft,
} from '@berlina/domain/billing/invoice-endpoints';
import { xmlFileName } from '@berlina/domain/billing/titles';

import { sendDownload } from '../../core/downloads';
import type { Parts, Server } from '../../core/parts';
import { acknowledge, doWork } from '../../core/work';
import { invoicePaper } from '../documents/invoice-paper';
import { sendPdf } from '../documents/print';
import { fatturaPaOf } from '../fatturapa/file';
import { addFirstDocument } from '../first-document';
import { credit, recordPayment, sendInvoice } from './after-issue';
import { discardDraft, saveDraft, tryDraft } from './drafts';
import { issue } from './issue';
import { findInvoice, searchInvoices } from './sql';

export function invoiceRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  server.route({
    ...listInvoices,
    handler: async ({ caller, query }) =>
      addFirstDocument(await searchInvoices(db, caller, query), (id) => findInvoice(db, caller, id)),
  });

  server.route({ ...getInvoice, handler: ({ caller, params }) => findInvoice(db, caller, params.id) });
  server.route({ ...issueInvoice, handler: ({ caller, body }) => doWork(parts, caller, (work) => issue(work, body)) });

  server.route({
    ...createDraft,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => saveDraft(work, body)),
  });

  server.route({
    ...updateDraft,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => saveDraft(work, body, params.id)),
  });

  server.route({
    ...deleteDraft,
    handler: ({ caller, params }) => acknowledge(parts, caller, (work) => discardDraft(work, params.id)),
  });

  server.route({
    ...markInvoicePaid,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => recordPayment(work, params.id, body.paidOn)),
  });

  server.route({
    ...creditInvoice,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => credit(work, params.id, body.reason)),
  });

  server.route({
    ...mailInvoice,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => sendInvoice(work, params.id, body.to)),
  });

  server.route({
    ...previewInvoice,
    handler: async ({ caller, body }, reply) => {
      const draft = await doWork(parts, caller, (work) => tryDraft(work, body, body.id));
      return sendPdf(reply, db, caller, invoicePaper(draft, caller));
    },
  });

  server.route({
    ...getInvoicePdf,
    handler: async ({ caller, params }, reply) =>
      sendPdf(reply, db, caller, invoicePaper(await findInvoice(db, caller, params.id), caller)),
  });

  server.route({
    ...getInvoiceXml,
    handler: async ({ caller, params }, reply) => {
      const invoice = await findInvoice(db, caller, params.id);
      return sendDownload(reply, xmlFileName(invoice), 'application/xml', fatturaPaOf(invoice));
    },
  });
}
