import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { html } from '@berlina/domain/core/html';
import { language, languageFrom } from '@berlina/domain/core/language';
import { isProblem, Problem } from '@berlina/domain/core/problem';

import { findLogo } from '../accounts/logo';
import { type Db, sql } from '../core/database';
import type { Parts, Server } from '../core/parts';
import { securityHeaders } from '../core/security-headers';
import { bookingForm, type BookingPage, brandOf, thanks } from '../requests/booking-page/markup';
import { HONEYPOT, readBooking, type TypedBooking, typedBooking } from '../requests/booking-page/read-booking';
import { words } from '../requests/booking-page/words';
import { perVisitorAndCompany } from '../requests/intake-routes';
import { findAddressee, storeRequest } from '../requests/store-request';
import { sendPage } from './layout';

const visit = z.object({
  params: z.object({
    slug: z
      .string()
      .toLowerCase()
      .regex(/^[a-z\d-]+$/)
      .catch(''),
  }),
  query: z.object({ lang: language.optional().catch(undefined) }),
});

async function findPage(db: Db, request: FastifyRequest): Promise<BookingPage> {
  const { params, query } = visit.parse({ params: request.params, query: request.query });
  const company = await db.one<BookingPage['company']>(sql`
    select c.*, a.slug, exists (select from company_logos where company_id = c.id) as has_logo
    from booking_addresses a join companies c on c.id = a.company_id where a.slug = ${params.slug}`);
  return { company, language: query.lang ?? languageFrom(request.headers['accept-language'] ?? company.language) };
}

function sendForm(reply: FastifyReply, page: BookingPage, typed: TypedBooking, problem?: Problem): FastifyReply {
  const { title, lead } = words[page.language];
  const body = bookingForm(page, typed, problem);
  return sendPage(reply.status(problem?.status ?? 200), { ...page, brand: brandOf(page), title, lead, body });
}

function addBookingRoutes(server: Server, { db, settings }: Parts): void {
  // A company shows this page in a frame on its own site.
  const config = { helmet: { ...securityHeaders(settings, '*'), frameguard: false } };

  server.setErrorHandler(async (error: FastifyError, request, reply) => {
    if (isProblem(error, 'not_found')) {
      const language = languageFrom(request.headers['accept-language']);
      const { missingTitle: title, missingLead: lead } = words[language];
      return sendPage(reply.status(404), { language, brand: 'Berlina', title, lead, body: html`` });
    }
    const problem = error.statusCode === 429 ? new Problem('too_many_requests') : error;
    if (!(problem instanceof Problem)) throw error;
    return sendForm(reply, await findPage(db, request), typedBooking.parse(request.body), problem);
  });

  server.get('/book/:slug', { config }, async (request, reply) =>
    sendForm(reply, await findPage(db, request), { passengers: '1' }),
  );

  // Counted once the body is read, so that a refusal can show what was typed.
  const rateLimit = { ...perVisitorAndCompany(10), hook: 'preHandler' } as const;
  server.post('/book/:slug', { config: { ...config, rateLimit } }, async (request, reply) => {
    const { company, language } = await findPage(db, request);
    const typed = typedBooking.parse(request.body);
    if (!typed[HONEYPOT])
      await storeRequest(db, await findAddressee(db, company.id), readBooking(typed, company, language));
    return reply.redirect(`/book/${company.slug}/sent?lang=${language}`, 303);
  });

  server.get('/book/:slug/sent', { config }, async (request, reply) => {
    const page = await findPage(db, request);
    const { sentTitle: title, sentLead: lead } = words[page.language];
    return sendPage(reply, { ...page, brand: brandOf(page), title, lead, body: thanks(page) });
  });

  server.get('/book/:slug/logo', async (request, reply) => {
    const { company } = await findPage(db, request);
    const logo = await findLogo(db, company.id);
    if (!logo) throw new Problem('not_found');
    return reply.type(logo.mediaType).header('cache-control', 'no-cache').send(logo.bytes);
  });
}

export function bookingPages(server: Server, parts: Parts): void {
  // A scope of its own, since its errors are pages.
  server.register(async (scope) => addBookingRoutes(scope, parts));
}
