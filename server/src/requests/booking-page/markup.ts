import type { Company } from '@berlina/domain/accounts/schemas';
import { type Html, html } from '@berlina/domain/core/html';
import type { Language } from '@berlina/domain/core/language';
import { formatPhone } from '@berlina/domain/core/phone';
import type { Problem } from '@berlina/domain/core/problem';
import { type RequestField, requestLabels } from '@berlina/domain/requests/labels';

import { fieldError, type PageField, pageField, refusalNotice } from '../../pages/forms';
import { HONEYPOT, inputOf, REQUIRED_FIELDS, type TypedBooking } from './read-booking';
import { words } from './words';

/** One company's page, in one language. */
export interface BookingPage {
  company: Company & { slug: string; hasLogo: boolean };
  language: Language;
}

export function brandOf({ company: { name, slug, hasLogo } }: BookingPage): Html {
  return html`${hasLogo && html`<img class="logo" src="/book/${slug}/logo" alt="" />`}${name}`;
}

function footer({ company: { phone, address }, language }: BookingPage): Html {
  const { call, otherLanguage } = words[language];
  return html`<footer>
    ${phone && html`<p>${call} <a href="tel:${phone}">${formatPhone(phone)}</a></p>`}
    <p>${address}</p>
    <p><a href="?lang=${otherLanguage.code}" lang="${otherLanguage.code}">${otherLanguage.name}</a></p>
  </footer>`;
}

export function bookingForm(page: BookingPage, typed: TypedBooking, problem?: Problem): Html {
  const { company, language } = page;
  const say = words[language];
  const labels = requestLabels[language];

  const field = (name: RequestField, more?: Partial<PageField>): Html =>
    pageField({
      name: inputOf(name),
      label: labels[name],
      value: typed[inputOf(name)],
      required: REQUIRED_FIELDS.includes(name),
      error: fieldError(problem, name, language),
      ...more,
    });
  const optionalField: typeof field = (name, more) =>
    field(name, { label: `${labels[name]} (${say.optional})`, ...more });

  return html`<form method="post" action="/book/${company.slug}?lang=${language}">
      ${problem && refusalNotice(problem, language)}
      <section>
        <h2>${say.trip}</h2>
        ${field('pickup')} ${field('dropoff')}
        <div class="pair">${field('date', { type: 'date' })} ${field('time', { type: 'time' })}</div>
        <div class="pair">${field('passengers', { type: 'number' })} ${optionalField('flight')}</div>
        <details class="fold" ${typed.returnDate || typed.returnTime ? 'open' : ''}>
          <summary>${say.addReturn}</summary>
          <div class="pair">${field('returnDate', { type: 'date' })} ${field('returnTime', { type: 'time' })}</div>
        </details>
      </section>
      <section>
        <h2>${say.contact}</h2>
        ${field('name', { autocomplete: 'name' })} ${field('fromEmail', { type: 'email', autocomplete: 'email' })}
        ${optionalField('phone', { type: 'tel', autocomplete: 'tel' })} ${optionalField('notes', { type: 'textarea' })}
      </section>
      <input class="offstage" name="${HONEYPOT}" tabindex="-1" autocomplete="off" aria-hidden="true" />
      <button>${say.send}</button>
      <p class="hint small-print">${say.privacy(company.name)}</p>
    </form>
    ${footer(page)}`;
}

export function thanks(page: BookingPage): Html {
  const say = words[page.language];
  return html`<section>
      <h2>${say.next}</h2>
      <p>${say.nextSteps}</p>
    </section>
    <a class="button" href="/book/${page.company.slug}?lang=${page.language}">${say.again}</a>
    ${footer(page)}`;
}
