import type { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyError, FastifyRequest } from 'fastify';

import { Problem } from '@berlina/domain/core/problem';
import { pasteRequest, postWebsiteForm, uploadEmail } from '@berlina/domain/requests/endpoints';
import { MAX_MESSAGE_BYTES } from '@berlina/domain/requests/schemas';

import { sql } from '../core/database';
import type { Parts, Server } from '../core/parts';
import { formArrival, MAX_FORM_BYTES } from './form-arrival';
import { mailArrival } from './mail-arrival';
import { readText } from './reading/read-text';
import { findAddressee, storeRequest } from './store-request';
import { findRequest } from './views';

const OPEN_TO_ANY_SITE = { 'access-control-allow-origin': '*', 'access-control-allow-headers': 'content-type' };

/** A limit on the posts from one address to one company's form. */
export function perVisitorAndCompany(max: number): RateLimitOptions {
  return {
    max,
    timeWindow: '10 minutes',
    keyGenerator: ({ ip, params }) => `${ip} ${JSON.stringify(params)}`.toLowerCase(),
  };
}

/** Keeps just enough of an upload to tell that it is too large. */
async function readUpToLimit(_request: unknown, upload: Readable): Promise<Buffer> {
  const kept: Buffer[] = [];
  let size = 0;
  for await (const chunk of upload) {
    if (size <= MAX_MESSAGE_BYTES) kept.push(chunk);
    size += chunk.length;
  }
  return Buffer.concat(kept);
}

function handedInRoutes(server: Server, { db }: Parts): void {
  server.addContentTypeParser('message/rfc822', readUpToLimit);

  server.route({
    ...uploadEmail,
    handler: async ({ caller, body }) => {
      if (!Buffer.isBuffer(body)) throw new Problem('not_an_email');
      const addressee = await findAddressee(db, caller.companyId);
      const arrival = await mailArrival(body, addressee, body.length > MAX_MESSAGE_BYTES ? 'too_large' : null);
      if (!arrival.fromEmail && !arrival.subject && !arrival.messageId) throw new Problem('not_an_email');

      const kind = arrival.isOwnMail ? 'other' : arrival.kind;
      return findRequest(db, caller, await storeRequest(db, addressee, { ...arrival, kind }));
    },
  });

  server.route({
    ...pasteRequest,
    handler: async ({ caller, body }) => {
      const addressee = await findAddressee(db, caller.companyId);
      const reading = readText(body.text, addressee);
      // Nobody pastes a newsletter.
      const kind = reading.kind === 'other' ? 'booking' : reading.kind;
      const id = await storeRequest(db, addressee, { ...reading, kind, source: 'pasted', isOpened: true });
      return findRequest(db, caller, id);
    },
  });
}

async function multipartFields(request: FastifyRequest): Promise<object[]> {
  const fields = [];
  try {
    for await (const part of request.parts()) {
      // An attachment is dropped, and the booking kept.
      if (part.type === 'file') part.file.resume();
      else fields.push({ [part.fieldname]: part.value });
    }
  } catch (error) {
    throw new Problem((error as FastifyError).statusCode === 413 ? 'too_large' : 'malformed');
  }
  return fields;
}

function websiteFormRoutes(server: Server, { db }: Parts): void {
  server.register(multipart, { limits: { parts: 100, fieldSize: MAX_FORM_BYTES }, throwFileSizeLimit: false });
  server.addHook('onRequest', async (_request, reply) => void reply.headers(OPEN_TO_ANY_SITE));
  server.options(postWebsiteForm.url, { config: postWebsiteForm.config }, (_request, reply) =>
    reply.status(204).send(),
  );

  server.route({
    ...postWebsiteForm,
    bodyLimit: MAX_FORM_BYTES,
    config: { ...postWebsiteForm.config, rateLimit: perVisitorAndCompany(60) },
    handler: async (request, reply) => {
      const { params, headers } = request;
      const { companyId, slug } = await db.one<{ companyId: string; slug: string }>(
        sql`select company_id, slug from booking_addresses where form_key = ${params.key}`,
      );
      const addressee = await findAddressee(db, companyId);
      const posted = request.isMultipart() ? await multipartFields(request) : request.body;
      await storeRequest(db, addressee, formArrival(posted, addressee));
      const isVisitor = headers.accept?.includes('text/html');
      return isVisitor ? reply.redirect(`/book/${slug}/sent`, 303) : { received: true };
    },
  });
}

/** Each has a scope of its own, since each reads its bodies in its own way. */
export function intakeRoutes(server: Server, parts: Parts): void {
  server.register(async (scope) => handedInRoutes(scope, parts));
  server.register(async (scope) => websiteFormRoutes(scope, parts));
}
