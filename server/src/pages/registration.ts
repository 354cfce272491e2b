import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { mailedCode } from '@berlina/domain/accounts/schemas';
import { language, languageFrom } from '@berlina/domain/core/language';
import { Problem } from '@berlina/domain/core/problem';

import { usualIn } from '../accounts/regions';
import {
  beginRegistration,
  confirmRegistration,
  findRegistration,
  mailAnotherCode,
  type Registration,
  registrationForm,
} from '../accounts/register';
import type { Parts, Server } from '../core/parts';
import { registrationScript } from './registration-script';
import { sendClosed, sendCodeForm, sendDone, sendForm, type Visit } from './registration-views';
import { registrationWords } from './registration-words';

const typedValues = z.record(z.string(), z.string()).catch({});

function visitOf({ query, headers }: FastifyRequest, reply: FastifyReply): Visit {
  const chosen = z.object({ lang: language }).safeParse(query).data?.lang;
  return { reply, language: chosen ?? languageFrom(headers['accept-language']) };
}

function sendFreshForm(visit: Visit, news?: string): FastifyReply {
  const [, country = 'IT'] = /^[a-z]+-([A-Z]{2})\b/.exec(visit.reply.request.headers['accept-language'] ?? '') ?? [];
  return sendForm(visit, { ...usualIn(country), language: visit.language }, news);
}

function check<Form>(schema: z.ZodType<Form>, values: unknown): Form {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const fields = error.issues.map(({ path, message }) => [path.join('.'), message]);
  throw new Problem('invalid_fields', { fields: Object.fromEntries(fields.reverse()) });
}

/** A refusal shows the same page again, with its reason. */
function refused(visit: Visit, error: unknown): Visit {
  if (error instanceof Problem) return { ...visit, problem: error };
  throw error;
}

export function registrationPages(server: Server, parts: Parts): void {
  if (!parts.settings.registrationOpen) {
    server.all('/register*', (request, reply) => sendClosed(visitOf(request, reply)));
    return;
  }

  function codeStep(path: string, step: (visit: Visit, registration: Registration) => Promise<FastifyReply>): void {
    server.post(path, async (request, reply) => {
      const visit = visitOf(request, reply);
      const registration = await findRegistration(parts.db, typedValues.parse(request.body).token ?? '');
      if (!registration)
        return sendFreshForm({ ...visit, reply: reply.status(410) }, registrationWords[visit.language].lapsed);
      return step(visit, registration).catch((error) => sendCodeForm(refused(visit, error), registration));
    });
  }

  const script = registrationScript();
  server.get('/pages/register.js', (_request, reply) => reply.type('text/javascript').send(script));

  server.get('/register', (request, reply) => sendFreshForm(visitOf(request, reply)));

  server.post('/register', async (request, reply) => {
    const visit = visitOf(request, reply);
    const values = typedValues.parse(request.body);
    try {
      return sendCodeForm(visit, await beginRegistration(parts, check(registrationForm, values), request.ip));
    } catch (error) {
      return sendForm(refused(visit, error), values);
    }
  });

  codeStep('/register/resend', async (visit, registration) => {
    await mailAnotherCode(parts, registration, visit.reply.request.ip);
    return sendCodeForm(visit, registration, 'newCodeSent');
  });

  codeStep('/register/confirm', async ({ reply, language }, registration) => {
    await confirmRegistration(parts, registration, check(z.object({ code: mailedCode }), reply.request.body).code);
    return reply.redirect(`/register/done?lang=${language}`, 303);
  });

  server.get('/register/done', (request, reply) => sendDone(visitOf(request, reply)));
}
