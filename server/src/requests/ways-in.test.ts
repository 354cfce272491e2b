import { describe, expect, test } from 'vitest';

import { emailFile } from '@berlina/dev/seed/raw-email';
import { shiftDay } from '@berlina/domain/core/time';
import {
  getRequestSources,
  listRequests,
  pasteRequest,
  renewFormKey,
  uploadEmail,
} from '@berlina/domain/requests/endpoints';
import { MAX_MESSAGE_BYTES } from '@berlina/domain/requests/schemas';

import { aBooking, receiveBooking } from '../../test/requests';
import { startTestServer } from '../../test/test-server';

const berlina = await startTestServer();
const here = (publicUrl: string) => berlina.url + new URL(publicUrl).pathname;

async function aWebsite(details = {}) {
  const company = await berlina.newCompany(details);
  const { bookingUrl, formUrl } = await company.owner.call(getRequestSources);
  const trip = { date: shiftDay(company.today, 3), time: '09:30', pickup: 'Bergamo Airport', name: 'Claire Dumont' };
  return {
    company,
    trip,
    page: here(bookingUrl),
    form: here(formUrl),
    book: (fields = {}, lang = 'en') =>
      fetch(`${here(bookingUrl)}?lang=${lang}`, {
        method: 'POST',
        body: new URLSearchParams({ ...trip, email: 'claire@customer.test', ...fields }),
      }),
    requests: async () => (await company.owner.call(listRequests)).items,
  };
}

describe('the booking page', () => {
  test('is named after the company, speaks the visitor’s language, and alone may be framed', async () => {
    const [first, namesake] = [
      await aWebsite({ name: 'Città & <Laghi>' }),
      await aWebsite({ name: 'Città & <Laghi>' }),
    ];
    expect(first.page).toBe(`${berlina.url}/book/citta-laghi`);
    expect(namesake.page).toMatch(/citta-laghi-\d+$/);

    const response = await fetch(first.page, { headers: { 'accept-language': 'it-IT' } });
    expect(await response.text()).toMatch(/Città &amp; &lt;Laghi&gt;[^]*Prenota un autista/);
    expect(response.headers.get('x-frame-options')).toBeNull();
    expect(response.headers.get('content-security-policy')).toContain('frame-ancestors *');
    expect((await fetch(`${berlina.url}/register`)).headers.get('x-frame-options')).toBe('SAMEORIGIN');
    expect((await fetch(`${berlina.url}/book/no%00body`)).status).toBe(404);
  });

  test('lists a booking exactly as it was typed', async () => {
    const site = await aWebsite();
    const response = await site.book(
      { phone: '335 555 0190', flight: 'fr 4845', passengers: '3', notes: 'Seggiolino' },
      'it',
    );
    expect(await response.text()).toContain('Richiesta inviata');
    const parsed = { ...site.trip, phone: '+393355550190', flight: 'FR4845', passengers: 3 };
    expect(await site.requests()).toMatchObject([{ source: 'website', language: 'it', notes: 'Seggiolino', parsed }]);
  });

  test.each([
    [{ email: 'claire' }, 'Enter an address like'],
    [{ time: '' }, 'Fill this in.'],
    [{ date: '2020-01-01' }, 'This is in the past.'],
    [{ phone: '12' }, 'This is not a phone number.'],
    [{ passengers: 'many', notes: '\0' }, 'This is not valid.'],
  ])('points out %o and keeps the rest', async (fault, words) => {
    const site = await aWebsite();
    const response = await site.book({ ...fault, pickup: '"><b>Linate' });
    const page = await response.text();
    expect(response.status).toBe(422);
    expect(page).toContain(words);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;Linate"');
    expect(await site.requests()).toEqual([]);
  });

  test('thanks a robot but lists nothing, and slows a flood', async () => {
    const site = await aWebsite();
    for (let post = 0; post < 10; post++) expect((await site.book({ website: 'spam.test' })).status).toBe(200);
    const flooded = await site.book();
    expect(flooded.status).toBe(429);
    expect(await flooded.text()).toMatch(/Too many attempts[^]*value="Bergamo Airport"/);
    expect(await site.requests()).toEqual([]);
  });
});

describe('a company’s own form', () => {
  test('posts JSON, form fields or multipart', async () => {
    const site = await aWebsite();
    const fields = { ...site.trip, email: 'claire@customer.test' };
    const multipart = new FormData();
    for (const [name, value] of Object.entries({ ticket: new Blob(['%PDF']), ...fields })) multipart.set(name, value);

    for (const body of [
      new Blob([JSON.stringify(fields)], { type: 'application/json' }),
      new URLSearchParams(fields),
      multipart,
    ]) {
      const response = await fetch(site.form, { method: 'POST', body });
      expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([200, '*']);
    }
    const listed = { source: 'website', kind: 'booking', fromEmail: fields.email, parsed: site.trip };
    expect(await site.requests()).toMatchObject([listed, listed, listed]);
  });

  test('may keep its own field names, and sends a visitor on to a thank-you page', async () => {
    const site = await aWebsite();
    const body = new URLSearchParams({
      'your-email': 'paolo@customer.test',
      data: site.trip.date.split('-').reverse().join('/'),
      orario: '9.30',
      luogo_di_partenza: 'Via Dante 4, Milano',
    });
    const response = await fetch(site.form, { method: 'POST', body, headers: { accept: 'text/html' } });
    expect(response.url).toBe(`${site.page}/sent`);
    const parsed = { date: site.trip.date, time: '09:30', pickup: 'Via Dante 4, Milano' };
    expect(await site.requests()).toMatchObject([{ fromEmail: 'paolo@customer.test', parsed }]);
  });

  test('is refused with nothing in it, or with a key that has been renewed', async () => {
    const site = await aWebsite();
    const post = async (url: string, fields = {}) =>
      (await fetch(url, { method: 'POST', body: new URLSearchParams(fields) })).status;
    const renewed = here((await site.company.owner.call(renewFormKey)).formUrl);
    expect([await post(renewed), await post(site.form, site.trip), await post(renewed, site.trip)]).toEqual([
      400, 404, 200,
    ]);
  });
});

describe('what the office hands in', () => {
  test('pasted text is read, with the words that were used marked', async () => {
    const company = await berlina.newCompany();
    const { rawText, highlights, ...request } = await company.owner.call(pasteRequest, { body: aBooking(company) });
    expect(request).toMatchObject({ source: 'pasted', opened: true, parsed: { time: '09:30' } });
    const { start, end } = highlights.find(({ field }) => field === 'pickup');
    expect(rawText.slice(start, end)).toBe('Bergamo Airport');
  });

  test('the same file twice is one request, and a file that is no email is refused', async () => {
    const company = await berlina.newCompany();
    const raw = emailFile(aBooking(company));
    const [first, again] = await Promise.all([1, 2].map(() => company.owner.call(uploadEmail, { raw })));
    expect(again.id).toBe(first.id);
    for (const content of ['', '%PDF-1.7\0\xff']) {
      const refusal = await company.owner.refusal(uploadEmail, { raw: new Blob([content], { type: raw.type }) });
      expect(refusal).toMatchObject({ status: 422, code: 'not_an_email' });
    }
  });

  test('a message over 25 MB is listed by sender and subject', async () => {
    const request = await receiveBooking(await berlina.newCompany(), { text: 'x'.repeat(MAX_MESSAGE_BYTES) });
    expect(request).toMatchObject({
      unreadable: 'too_large',
      fromEmail: 'claire@customer.test',
      subject: 'Transfer request',
    });
  });
});
