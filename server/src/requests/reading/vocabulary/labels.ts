import { anyOf } from '../patterns';

/** What a label such as "Indirizzo di partenza" names. The first entry that has one of its words wins. */
export const LABELS = {
  unrelated: anyOf`
    booked, accept, created, submitted, sent, received, issued, deadline, birth, billing, invoice, (?:order|booking|request|submission) date, duration, distance, price, rate, fare, amount, payment, status,
    reference, ref, id, company, agency, vehicle, sign, (?<!^(?:pax|passengers|passeggeri|persone) (?:and |e )?)(?:luggage|bags?|suitcases|bagagli|valigie), cost, costo, payout, compenso, consenso, (?<=[a-z] )seats?, e ?mail, fax, privacy, subject, waiting, cancellation, driver(?! (?:at|on site|arriv|meet|report|ready)), airline, flight origin, (?:arriving|flying|coming) from, ship, type, ip, url,
    inviat[oa], invio, ricevut[oa], scadenza, nascita, fatturazione, data (?:della |di )?(?:richiesta|ordine), durata, prezzo, tariffa, importo, pagamento, rif, pratica, azienda, societa, agenzia,
    veicolo, mezzo, cartello, seggiolin[oi], oggetto, orari, (?<!(?:ora|orario|arrivo|presentazione) )autista(?! sul), provenienza, nave, tipo, hours`,
  phone: anyOf`phone, telephone, tel, mobile, mob, cell, whatsapp, contact (?:number|no), telefono, telefonico, cellulare, recapito`,
  when: anyOf`date, day, time, when, eta, data, giorno, ora, ore, orario, quando, hour`,
  flight: anyOf`flight, flt, volo`,
  adults: anyOf`adults?, adulti`,
  children: anyOf`children, child, kids, infants?, bambini, neonati`,
  booker: anyOf`booker, agent, requester, requested by, richiedente, prenotato, arranger`,
  firstName: anyOf`first name, given name`,
  lastName: anyOf`^(?:last name|surname|family name|cognome)$`,
  traveller: anyOf`passengers?, pax, guests?, travell?ers?, people, persons, party, lead, how many, of pass, speaker, relator[ei], partecipanti, trasportati, da trasportare, beneficiari[oa], assistit[oa], paziente, patient, rider, passegger[oia], ospit[ei], persone, viaggiator[ei], quant[ie], crew, equipaggio, group size, headcount, number travell?ing, ^(?:posti|seats), occupanti, dipendente, employee, attendee, delegate, participants?, leader, capogruppo`,
  name: anyOf`(?<!hotel )names?, clients?, customers?, contact, who, nome, nominativ[oi], client[ei], referente, come (?:ti chiami|si chiama), intestatari[oa], sender`,
  dropoff: anyOf`drop ?off, drop, d ?o$, destination, target, going, take you, to, delivery, consegna, end(?:ing)? (?:address|location|point), destinazione, ^a$, a dove, andare, portiamo, (?:luogo|indirizzo|punto|localita) (?:di )?arrivo, rilascio, ^end$, ^finish$, ^do(?= (?:address|location|point)), set ?down, dove (?:vai|andate|va), dirett[oi], discesa, scarico, (?:per|verso) dove, meta, headed, heading, (?:luogo|indirizzo|localita) (?:di )?fine, ^(?:resort)$, point b, final stop, arrivare, portare, fino a`,
  pickup: anyOf`pick(?:ed)? ?(?:you )?up, p ?u, from, collection, collect, reporting, meeting (?:place|point), start(?:ing)?, departure, partenza, ritiro, prelievo, presa, ritrovo, presentazione, incontro, origine, ^da$, da dove, prendert?[ei], boarding (?:point|place), salita, ^carico$, departs?, tak(?:e|ing) in charge, meet(?: at)?$, (?:luogo|indirizzo|localita) (?:di )?inizio, ^ex$, meeting (?:location|address), point a, prelev[a-z]{3,7}, raccolta, prendervi, (?:luogo|punto) (?:di |dell )?(?:appuntamento|carico), parto da, pick me up`,
  hub: anyOf`^(?:arrival )?(?:airport|station|port|aeroporto|stazione|porto)\b`,
  address: anyOf`^(?:where|dove|(?:home )?address|indirizzo(?: di casa)?|luogo|hotel(?: address| name)?|accommodation|alloggio|struttura)$`,
  origin: anyOf`origin`,
  arrival: anyOf`arrival, arrivo, arrive, arriving`,
  return: anyOf`return, ritorno, rientro`,
  note: anyOf`notes?, message, comments?, messaggio, richieste`,
};
export type Label = keyof typeof LABELS;

/** The other words of a label. One without a colon is made of nothing else. */
export const LABEL_FILLER = anyOf`
  of, and, the, your, full, number, no, nr, num, n, count, total, how many, location, address, place, point, airport, hotel, service, transfer, travel, trip, order, booking, where, what, which, should, shall, can, do, would, like, we, you, are, is, be, picked, preferred, reporting, final, s, need, us, requested, scheduled, estimated, local, journey, ride, size, details, dove, ti, vuoi, devi, veniamo, che, siete, previst[oa],
  di, del, della, dei, e, il, tuo, numero, luogo, indirizzo, punto, servizio, viaggio, corsa, totale, cognome, aeroporto, in, carico, luggage, bags, bagagli, valigie,
  principale, main, primary, optional, required, exact, desired, desiderat[oa], richiest[oa], esatt[oa], complet[oa], per, at, will, localita,
  da, a, qual, quale, la, tua, serve, dobbiamo, vi, want, go, there, group, inizio, fine, prenotazione, casa, home, spot, departing, leaving, travell?ing, me, sede, citta, comune, via`;

export const NO_VALUE = anyOf`n/?a, n\.?d\.?, none, no, yes, si, nessun[oa], (?:as|see|same|come|vedi|stess[oa]|a disposizione)\b.{0,60}`;
