import type { FastifyReply } from 'fastify';

import { type Html, html } from '@berlina/domain/core/html';
import { type Language, languageChoices } from '@berlina/domain/core/language';
import { describeProblem, type Problem } from '@berlina/domain/core/problem';

import { regionsIn } from '../accounts/regions';
import type { Registration } from '../accounts/register';
import { fieldError, notice, type PageField, pageField, refusalNotice } from './forms';
import { sendPage } from './layout';
import { registrationWords } from './registration-words';

type FieldName = keyof typeof registrationWords.en.labels;

export interface Visit {
  reply: FastifyReply;
  language: Language;
  problem?: Problem;
}

function send({ reply, language, problem }: Visit, title: string, lead: string, body: Html): FastifyReply {
  if (problem) reply.status(problem.status);
  return sendPage(reply, { language, brand: 'Berlina', title, lead, body });
}

const signInButton = (language: Language): Html =>
  html`<a class="button" href="/sign-in">${registrationWords[language].signIn}</a>`;

export function sendForm(visit: Visit, values: Partial<Record<FieldName, string>>, news?: string): FastifyReply {
  const { language, problem } = visit;
  const say = registrationWords[language];
  const { countries, timeZones, currencies } = regionsIn(language);
  const otherLanguage = languageChoices.find(({ value }) => value !== language);

  const field = (name: FieldName, settings?: Partial<PageField>): Html =>
    pageField({
      name,
      label: say.labels[name],
      value: values[name],
      error: fieldError(problem, name, language),
      required: true,
      ...settings,
    });
  const choice = (name: FieldName, choices: readonly { value: string; label: string }[]): Html =>
    field(name, {
      options: [['', say.choose], ...choices.map(({ value, label }): [string, string] => [value, label])],
    });

  const body = html`<form method="post" action="/register?lang=${language}">
      ${problem ? refusalNotice(problem, language) : notice(news)}
      <section>
        <h2>${say.company}</h2>
        ${field('name', { autocomplete: 'organization' })} ${field('address', { autocomplete: 'street-address' })}
        <div class="pair">
          ${field('vatNumber')} ${field('phone', { type: 'tel', autocomplete: 'tel', required: false })}
        </div>
        <div class="pair">${choice('country', countries)} ${choice('language', languageChoices)}</div>
        ${choice('timeZone', timeZones)} ${choice('currency', currencies)}
      </section>
      <section>
        <h2>${say.owner}</h2>
        ${field('ownerName', { autocomplete: 'name' })} ${field('email', { type: 'email', autocomplete: 'username' })}
        ${field('password', { type: 'password', value: '', autocomplete: 'new-password' })}
        <p class="hint">${say.ownerHint}</p>
      </section>
      <button>${say.register}</button>
    </form>
    <footer>
      ${say.alreadyRegistered} <a href="/sign-in">${say.signIn}</a> ·
      <a href="/register?lang=${otherLanguage?.value}" lang="${otherLanguage?.value}">${otherLanguage?.label}</a>
    </footer>
    <script src="/pages/register.js" ${!problem && 'data-fresh'}></script>`;
  return send(visit, say.title, say.lead, body);
}

export function sendCodeForm(
  visit: Visit,
  { token, details }: Registration,
  lead: 'codeSent' | 'newCodeSent' = 'codeSent',
): FastifyReply {
  const { language, problem } = visit;
  const say = registrationWords[language];
  const error = fieldError(problem, 'code', language);

  const body = html`<form method="post" action="/register/confirm?lang=${language}">
      ${problem && !error && notice(describeProblem(problem.code, language))}
      <input type="hidden" name="token" value="${token}" />
      <section>
        ${pageField({ name: 'code', label: say.code, type: 'tel', autocomplete: 'one-time-code', required: true, error })}
      </section>
      <button>${say.confirm}</button>
      <button class="plain" formaction="/register/resend?lang=${language}" formnovalidate>${say.sendAgain}</button>
    </form>
    <footer>${say.wrongAddress} <a href="/register?lang=${language}">${say.startAgain}</a></footer>`;
  return send(visit, say.codeTitle, say[lead](details.email), body);
}

export function sendDone(visit: Visit): FastifyReply {
  const { doneTitle, doneLead } = registrationWords[visit.language];
  return send(visit, doneTitle, doneLead, signInButton(visit.language));
}

export function sendClosed(visit: Visit): FastifyReply {
  const { closedTitle, closedLead } = registrationWords[visit.language];
  visit.reply.status(403);
  return send(visit, closedTitle, closedLead, signInButton(visit.language));
}
