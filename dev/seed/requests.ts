import { createFormats } from '@berlina/domain/core/format';
import type { Language } from '@berlina/domain/core/language';
import { shiftDay } from '@berlina/domain/core/time';
import { confirmRequest, postWebsiteForm, rejectRequest, uploadEmail } from '@berlina/domain/requests/endpoints';
import { sql } from '@berlina/server/core/database';

import { emailFile } from './raw-email';
import { DEMO_ZONE, type DemoTeam } from './team';

export async function seedRequests({ db, companyId, owner, today }: DemoTeam): Promise<void> {
  const inDays = (days: number, language: Language): string =>
    createFormats(language, { timeZone: DEMO_ZONE, currency: 'EUR' }).day(shiftDay(today, days), 'full');
  const receive = async (email: Parameters<typeof emailFile>[0]): Promise<{ id: string }> => ({
    id: (await owner.call(uploadEmail, { raw: emailFile(email) })).id,
  });
  const letMinutesPass = (minutes: number): Promise<number> => {
    const ago = sql`make_interval(mins => ${minutes})`;
    return db.run(sql`
      update booking_requests set received_at = received_at - ${ago}, filed_at = filed_at - ${ago}
      where company_id = ${companyId}`);
  };

  const moretti = { from: 'Chiara Rota <chiara.rota@moretti.test>', subject: 'Transfer per Olivia Grant' };
  const booked = await receive({
    ...moretti,
    headers: { 'Message-ID': '<grant@moretti.test>' },
    text: `Buongiorno,\n\nvorrei prenotare un’auto per ${inDays(4, 'it').toLowerCase()} alle 14:30 da Via Tortona 27, Milano a Linate per la signora Olivia Grant, 1 persona.\n\nGrazie,\nChiara Rota`,
  });
  await owner.call(confirmRequest, { params: booked, body: {} });

  const coach = await receive({
    from: 'Tom Becker <tom@becker.test>',
    subject: 'Coach to Lake Garda',
    text: `Hello,\n\nCould you take 34 passengers from Milano Centrale to Sirmione on ${inDays(6, 'en')} at 08:00?\n\nTom Becker`,
  });
  await owner.call(rejectRequest, { params: coach, body: { reason: 'Our largest vehicle has seven seats.' } });
  await receive({
    from: 'Fiere Lombarde <news@fierelombarde.test>',
    subject: 'Le fiere della prossima stagione',
    headers: { 'List-Unsubscribe': '<mailto:stop@fierelombarde.test>' },
    text: 'Scopri il calendario completo, le novità per gli espositori e le tariffe riservate agli iscritti.',
  });
  await letMinutesPass(150);

  await receive({
    ...moretti,
    subject: `R: ${moretti.subject}`,
    headers: { References: '<grant@moretti.test>' },
    text: 'Buongiorno,\n\nla riunione finisce più tardi: possiamo spostare il transfer alle 16:15?\n\nGrazie,\nChiara Rota',
  });
  await letMinutesPass(55);

  await receive({
    from: 'Elena Ferretti <elena@ferretti.test>',
    subject: 'Auto per Torino, andata e ritorno',
    text: `Buongiorno,\n\nci serve un’auto per ${inDays(5, 'it').toLowerCase()} alle 7:45 da Via Manzoni 29, Milano a Piazza Castello 12, Torino per 2 persone.\nRitorno lo stesso giorno alle 17:30.\n\nCordiali saluti,\nElena Ferretti\nCell. 335 555 0190`,
  });
  await letMinutesPass(40);

  await receive({
    from: 'Hotel Aurora concierge <concierge@hotelaurora.test>',
    subject: 'Departure transfer for our guest',
    text: `Good morning,\n\nPlease book a car for our guest Mr Hiro Tanaka on ${inDays(4, 'en')}, from Hotel Aurora, Corso Venezia 18 to Malpensa Airport, 2 passengers.\n\nHe will give us the time this afternoon.\n\nKind regards,\nThe concierge desk`,
  });
  await letMinutesPass(35);

  await owner.call(postWebsiteForm, {
    params: await db.one(sql`select form_key as key from booking_addresses where company_id = ${companyId}`),
    raw: new Blob(
      [
        JSON.stringify({
          name: 'Claire Dumont',
          email: 'claire@dumont.test',
          phone: '+33 6 39 98 01 12',
          date: shiftDay(today, 2),
          time: '09:30',
          pickup: 'Bergamo Airport',
          dropoff: 'Via Senato 5, Milano',
          passengers: 3,
          flight: 'FR4845',
        }),
      ],
      { type: 'application/json' },
    ),
  });
  await letMinutesPass(6);
}
