import {
  answerQuote,
  convertQuote,
  createQuote,
  deleteQuote,
  getQuote,
  getQuotePdf,
  listQuotes,
  mailQuote,
  updateQuote,
} from '@berlina/domain/billing/quotes';

import type { Parts, Server } from '../../core/parts';
import { acknowledge, doWork } from '../../core/work';
import { sendPdf } from '../documents/print';
import { quotePaper } from '../documents/quote-paper';
import { addFirstDocument } from '../first-document';
import { addQuote, editQuote, recordAnswer, removeQuote, sendQuote } from './changes';
import { convertToJob } from './convert-to-job';
import { findQuote, searchQuotes } from './sql';

export function quoteRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  server.route({
    ...listQuotes,
    handler: async ({ caller, query }) =>
      addFirstDocument(await searchQuotes(db, caller, query), (id) => findQuote(db, caller, id)),
  });

  server.route({ ...getQuote, handler: ({ caller, params }) => findQuote(db, caller, params.id) });
  server.route({
    ...createQuote,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => addQuote(work, body)),
  });

  server.route({
    ...updateQuote,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => editQuote(work, params.id, body)),
  });

  server.route({
    ...deleteQuote,
    handler: ({ caller, params }) => acknowledge(parts, caller, (work) => removeQuote(work, params.id)),
  });

  server.route({
    ...mailQuote,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => sendQuote(work, params.id, body.to)),
  });

  server.route({
    ...answerQuote,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => recordAnswer(work, params.id, body.answer)),
  });

  server.route({
    ...convertQuote,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => convertToJob(work, params.id, body)),
  });

  server.route({
    ...getQuotePdf,
    handler: async ({ caller, params }, reply) =>
      sendPdf(reply, db, caller, await quotePaper(db, caller, await findQuote(db, caller, params.id))),
  });
}
