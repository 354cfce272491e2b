import { describe, expect, test } from 'vitest';

import type { ParsedRequest } from '@berlina/domain/requests/reading';

import { readingContext } from '../../../test/reading-context';
import { readText } from './read-text';

const read = (text: string) => readText(text, readingContext);

function reads(cases: [string, Partial<ParsedRequest>][]) {
  test.each(cases)('%j', (text, expected) => {
    expect(read(text).parsed).toMatchObject(expected);
  });
}

describe('dates, in a message of Wednesday 13 January 2027', () => {
  reads([
    ['Auto per dopodomani', { date: '2027-01-15' }],
    ['A car on Monday please', { date: '2027-01-18' }],
    ['Una macchina martedì 2', { date: '2027-02-02' }],
    ['Pickup on 04/03', { date: '2027-03-04' }],
    ['Pickup on 03/24/2027', { date: '2027-03-24' }],
    ['Servizio del 5 ago', { date: '2027-08-05' }],
    ['ARR FCO 09APR 0715', { date: '2027-04-09', time: '07:15', pickup: 'FCO' }],
    ['Da Piazza 20 Settembre 3 a Ciampino', { date: null, pickup: 'Piazza 20 Settembre 3' }],
    ['A car from Via Maggio 15', { date: null, pickup: 'Via Maggio 15' }],
    ['Please answer by 20 January. We need a car on 2 February.', { date: '2027-02-02' }],
    ['We come in March, and need a car on the 9th', { date: '2027-03-09' }],
    ['Friday 07.10 from Via Po 2', { date: '2027-01-15', time: '07:10' }],
    ['We leave on 3 March and land at Linate at 00:25 on 4 March', { date: '2027-03-04' }],
    ['Message: a car on 4 May at 9am\n\nDate: 13/01/2027\nTime: 09:58', { date: '2027-05-04', time: '09:00' }],
    ['Date: 13/01/2027\nTime: 18:00\nPickup: Via Po 2\nNotes: I reach Tokyo on 14 January', { date: '2027-01-13' }],
    ['Ordine n. 41 del 13/01/27\n\nAuto per sab 6 feb', { date: '2027-02-06' }],
    ['We fly on 3 March and land at Linate the next morning at 7:05', { date: '2027-03-04', time: '07:05' }],
    ['Auto per il ventisei marzo', { date: '2027-03-26' }],
    ['A car on the fourth of May', { date: '2027-05-04' }],
    ['A car a week from today', { date: '2027-01-20' }],
    ['We land 21.6 at 14:05', { date: '2027-06-21' }],
    ['05.07 - 16:00 - Hotel Eden to Siena', { date: '2027-07-05', time: '16:00' }],
    ['A car early 14.03, say 6:30', { date: '2027-03-14' }],
    ['Atterro a Linate nella notte tra il 5 e il 6 marzo, alle 00:50', { date: '2027-03-06' }],
    ['The course runs 7 March - 13 March, and I need a car this Saturday', { date: '2027-01-16' }],
    ['We arrive on 3 March and leave on 8 March. Please meet us at Linate.', { date: '2027-03-03' }],
    ['A car on 4 May. We will confirm the time tomorrow.', { date: '2027-05-04' }],
  ]);
});

describe('times', () => {
  reads([
    ['Ritiro ore 16,45', { time: '16:45' }],
    ['Passate alle nove meno un quarto di sera', { time: '20:45' }],
    ['Collect us at half past six in the evening', { time: '18:30' }],
    ['Pick up at 12:15am', { time: '00:15' }],
    ['Da via Dante 4 a Fiumicino, il volo parte alle 11.20', { time: null }],
    ['We land at Pisa airport at 13:05 on BA602', { time: '13:05', flight: 'BA602' }],
    ['We land at Pisa airport at 13:05, so meet us at 13:45', { time: '13:45' }],
    ['Collect us at ten to eight. We have a table at 8.30pm.', { time: '19:50' }],
    ['Un van dalle 8.30 alle 18', { time: '08:30' }],
    ['08:10 Departure from Via Po 2\n09:00 Meeting', { time: '08:10' }],
    ['A car from FCO\n2 AZ 205 Y 09APR 5 LHRFCO HK1 0650 1025', { time: '10:25', phone: null }],
    ['A car on 4 May. Please reply by 2 May 12:00.', { time: null }],
    ['The driver must be at Via Po 2 by 7:40', { time: '07:40' }],
    ['Tomorrow 8ish from Via Po 2', { time: '08:00' }],
    ['Partenza 5.15 da Via Po 2 per Asti', { time: '05:15' }],
    ['Collect us at 2 from Hotel Eden', { time: '14:00' }],
    ['A car at 8 from Hotel Eden please. We have dinner in Fiesole.', { time: '20:00' }],
    ['Ritiro ore 8.00 in Via Po 2, restiamo anche a cena', { time: '08:00' }],
    ['Ritiro ore 8.00 in Via Po 2. Ci sarà anche una cena.', { time: '08:00' }],
    ['From Amalfi to Paestum, with a 10 am departure', { time: '10:00' }],
    ['Meet us at Linate, BA560 08:15 - 11:50', { time: '11:50' }],
    ['Un van per il matrimonio di mia sorella, alle 11', { time: '11:00' }],
    ['Ritiro alle 8 invece che alle 7', { time: '08:00' }],
    ['Partenza 7.10, riscaldamento in pista alle 9.30', { time: '07:10' }],
  ]);
});

describe('what is in doubt stays blank', () => {
  reads([
    ['A car on 3 or 4 March', { date: null }],
    ['A car on Monday 2 March', { date: null }],
    ['A car on 31/02/2027', { date: null }],
    ['A car next Friday', { date: null }],
    ['A car at 5 from Via Roma 1 to Hotel Aurora', { time: null }],
    ['Ritiro tra le 9 e le 10', { time: null }],
    ['Siamo a Roma dal 10 al 15 marzo e ci servirà un van', { date: null }],
    ['We are 2 adults and 3 littluns', { passengers: null }],
    ['A car for me, my wife, and my cousins', { passengers: null }],
    ['Saremo 3 o 4 persone', { passengers: null }],
    ['Collect us from our hotel in Rome', { pickup: null }],
    ['Pickup: to be confirmed', { pickup: null }],
    ['Un van una domenica di novembre', { date: null }],
    ['The wedding is on 12 June. We need a car the day before at 3pm.', { date: null, time: '15:00' }],
    ['Sabato notte alle 2.30 da Via Po 2', { date: null, time: '02:30' }],
    ['Da Via Po 2 a Linate, devo essere in aeroporto alle 9.30', { time: null }],
    ['From Via Po 2 to Teatro Regio, where I speak at 18:00', { time: null }],
    ['We land at Linate at 10:00; please come 45 minutes after landing', { time: null }],
    ['A van from Rome to Siena', { pickup: null, dropoff: 'Siena' }],
    ['From Via Po 2 to Linate or Malpensa', { pickup: 'Via Po 2', dropoff: null }],
    ['We fly BA178 to London and connect to BA562', { flight: null }],
    ['From Amalfi to Capodichino at 9am. I will send the address.', { pickup: null }],
    ['Collect us from Villa Flora at 2 after the party', { time: null }],
    ['Auto alle 9 per Caselle. Fattura a Neri Srl, Via Po 2.', { pickup: null }],
    ['From Via Po 2 to Monza Circuit grandstand', { dropoff: null }],
    ['La sposa parte con mamma e testimone', { passengers: null }],
    ['Phone: (347) 234-5678', { phone: null }],
    ['A car for 4 people, possibly 5', { passengers: null }],
    ['Domani serve una macchina. Ci sarà anche Paolo Gatti.\n\nSaluti\nAnna Neri', { name: null }],
  ]);
});

describe('places', () => {
  reads([
    ['da via verdi 8 x capodichino', { pickup: 'via verdi 8', dropoff: 'capodichino' }],
    ['Hotel Aurora -> Aeroporto di Bari', { pickup: 'Hotel Aurora', dropoff: 'Aeroporto di Bari' }],
    [
      'We arrive at Ciampino on FR3072 from Stansted and are staying at Villa Flora in Tivoli.',
      { pickup: 'Ciampino', dropoff: 'Villa Flora in Tivoli' },
    ],
    ['Da Via Natale Battaglia 6 a Via del Corso 12', { pickup: 'Via Natale Battaglia 6', dropoff: 'Via del Corso 12' }],
    ['Collect me at Piazza Leonardo da Vinci 32, La Spezia', { pickup: 'Piazza Leonardo da Vinci 32, La Spezia' }],
    ['Da Via Po 2, passando da Via Roma 5, fino a Malpensa', { pickup: 'Via Po 2', dropoff: 'Malpensa' }],
    [
      'Da Corso Umberto I 24 a Marina di Loano, pontile 3',
      { pickup: 'Corso Umberto I 24', dropoff: 'Marina di Loano, pontile 3' },
    ],
    ['Biglietto\nPartenza: Roma Termini 13:27\nArrivo: Salerno 15:42', { pickup: 'Salerno', time: '15:42' }],
    ['From\tTo\nHotel Aurora\tLinate', { pickup: 'Hotel Aurora', dropoff: 'Linate' }],
    ['Partenza: Corso Italia 9, Lecce\nArrivo: Otranto', { pickup: 'Corso Italia 9, Lecce', dropoff: 'Otranto' }],
    ['Da Via F.lli Bandiera n. 3 a Rossi S.p.A.', { pickup: 'Via F.lli Bandiera n. 3', dropoff: 'Rossi S.p.A.' }],
    ['Domani da Via Po 12/3 a Via per Cantù 4 bis', { pickup: 'Via Po 12/3', dropoff: 'Via per Cantù 4 bis' }],
    ['See you at Hotel Eden at 9. Our flight leaves Linate at 12.', { pickup: 'Hotel Eden', dropoff: 'Linate' }],
    ['Our flight to Linate arrives at 9:15', { pickup: 'Linate', time: '09:15' }],
    ['From Hotel Duomo to Vado Ligure', { pickup: 'Hotel Duomo', dropoff: 'Vado Ligure' }],
    ['Collect us at the Teatro Regio stage door', { pickup: 'Teatro Regio stage door' }],
    ['Da Via Po 2 alla cava di Pietrarossa', { dropoff: 'cava di Pietrarossa' }],
    ['Prendere Anna Neri in Via Po 2', { pickup: 'Via Po 2' }],
    ['Prelevare la dott.ssa Anna Dal Lago domani a Linate', { pickup: 'Linate' }],
    ['Please send a car to Hotel Eden at 9am', { pickup: 'Hotel Eden', dropoff: null }],
    ['Collect Ann at Via Po 2 at 8:00, then collect me at Via Roma 5', { pickup: 'Via Po 2' }],
    ['Pickup: our office, Via Po 2 (please ring twice)', { pickup: 'Via Po 2' }],
    ['domani alle 9 ci portate da via po 2 a pecetto?', { dropoff: 'pecetto' }],
  ]);
});

describe('places that are on no list', () => {
  reads([
    ['Partenza da Schio alle 9 per Tessera', { pickup: 'Schio' }],
    ['I land at Comiso at 12:40 on FR6542', { pickup: 'Comiso', time: '12:40' }],
    ['We leave Corte Bianca at 9am for Scicli', { pickup: 'Corte Bianca' }],
    ['4 May - 19:00 - Corte Bianca / Scicli', { pickup: 'Corte Bianca', dropoff: 'Scicli' }],
    ['Domani 7.20 Corte Bianca, andiamo a Scicli', { pickup: 'Corte Bianca' }],
    ['Partenza ore 9 da Corte Bianca, arrivo a Scicli', { pickup: 'Corte Bianca' }],
    ['We are staying at the Gritti, and need a car to Marco Polo airport', { pickup: 'Gritti' }],
    ['Domani alle 9 atterra Anna Neri', { pickup: null }],
    ['Mio zio torna dal Brasile, va preso a Linate e portato a Lodi', { pickup: 'Linate', dropoff: 'Lodi' }],
  ]);
});

describe('flights and phones', () => {
  reads([
    ['Meet us at Linate. We fly BA178 to London and connect to BA562.', { flight: 'BA562' }],
    ['Ritiro a Roma Termini, FR 9520', { flight: null }],
    ['My cell is (617) 555-0142', { phone: '+16175550142' }],
    ['Mobile 07400 123456', { phone: '+447400123456' }],
    ['Call +44 7700 900123', { phone: '+447700900123' }],
    ['o +1 617 555 0100, c +1 617 555 0142', { phone: '+16175550142' }],
  ]);
});

describe('forms', () => {
  reads([
    ['Partenza → Schio\nDestinazione → Tessera', { pickup: 'Schio', dropoff: 'Tessera' }],
    ['Data\t04/05/2027\nOra\t09:00\nPax\t2\nComune di partenza\tSchio', { pickup: 'Schio' }],
    ['Service: departure\nAirport: Linate\nHotel: Aurora', { pickup: 'Aurora', dropoff: 'Linate' }],
    ['Service: arrival\nAirport: Linate\nHotel: Aurora', { pickup: 'Linate', dropoff: 'Aurora' }],
    ['Ora: 09\nMinuti: 30', { time: '09:30' }],
    ['Pickup: Tue, May 4, 6:20 AM\nCorte Bianca', { time: '06:20', pickup: 'Corte Bianca' }],
    [
      'Outbound\tReturn\nDate\t4 May\t7 May\nTime\t10:00\t18:30\nFrom\tLinate\tComo\nTo\tComo\tLinate',
      { pickup: 'Linate', returnDate: '2027-05-07', returnTime: '18:30' },
    ],
    ['And where are you headed?\nScicli', { dropoff: 'Scicli' }],
    ['📍 Da: Schio\n🏁 A: Scicli', { pickup: 'Schio', dropoff: 'Scicli' }],
    ['[09:12] Visitor: a car on 4 May\n[09:13] Visitor: at 3pm', { time: '15:00' }],
  ]);
});

describe('people', () => {
  reads([
    ['2 adults, 2 children and a baby, with 1 child seat', { passengers: 5 }],
    ['Adults: 2 Children: 1', { passengers: 3 }],
    ['Siamo io e mia moglie', { passengers: 2 }],
    ['8 pax + guida', { passengers: 9 }],
    ['3 people and 2 kids', { passengers: 5 }],
    ['2 persone + 2 valigie', { passengers: 2 }],
    ['My three brothers and I need a van', { passengers: 4 }],
    ['A van for me, my husband, 2 kids and the nanny', { passengers: 5 }],
    ['Participants: 3 x Adult, 1 x Child', { passengers: 4 }],
    ['Client: Ann Lee x 3', { passengers: 3 }],
    ['Domani andiamo a Lodi. In quattro, senza bagagli.', { passengers: 4 }],
    ['Devo accompagnare mia madre a Lodi', { passengers: 2 }],
    ['Auto domani. Sul cartello scrivete Piet Visser.\n\nSaluti\nAnna Neri', { name: 'Piet Visser' }],
    ['Traveller: Tan, Li Wei', { name: 'Li Wei Tan' }],
    ['A car for Ambassador Ruth Kaye', { name: 'Ruth Kaye' }],
    ['Buongiorno, la signora Anna Neri ha una visita domani', { name: 'Anna Neri' }],
    ['Passengers: Ann Lee, Tom Lee', { passengers: 2, name: 'Ann Lee' }],
    ['Il tenore Pavel Novak atterra domani.\n\nSaluti\nAnna Neri', { name: 'Pavel Novak' }],
    ['Our dean, Ruth Kaye, is here. She needs a car.\n\nRegards,\nAnn Lee', { name: 'Ruth Kaye' }],
    ['My friend Susan Clark recommended you. I need a car.\n\nRegards,\nAnn Lee', { name: 'Ann Lee' }],
    ['A car for Ms Ann Lee KC', { name: 'Ann Lee' }],
    ['Transfer per Baia Verde alle 9', { name: null }],
    ['Our host is on 347 1234567, we are on +44 7400 123456', { phone: '+447400123456' }],
    ['Auto per il dott. Ferri Giorgio, cell. 347 1234567', { name: 'Giorgio Ferri', phone: '+393471234567' }],
    ['Dear Mr Bruno, a car please.\n\nRegards,\nAnn Lee\nFax +39 06 4549 2210', { name: 'Ann Lee', phone: null }],
  ]);
});

describe('return trips', () => {
  reads([
    [
      'Sabato ore 19 da via Po 2 al Teatro Regio, ritorno a mezzanotte',
      { returnDate: '2027-01-17', returnTime: '00:00' },
    ],
    ['Friday at 8pm from Via Po 2 to Teatro Regio, and back around 11.15', { time: '20:00', returnTime: '23:15' }],
    ['Ritiro alle 12 in Via Po 2 e rientro in Via Roma 5', { dropoff: 'Via Roma 5', returnTime: null }],
    ['4 May at 9am from Via Po 2 to Caselle. We come back on the 9th at 18:45.', { returnDate: '2027-05-09' }],
    [
      'Date\tTime\tFrom\tTo\n4 May\t10:00\tLinate\tHotel Eden\n7 May\t09:30\tHotel Eden\tLinate',
      { returnDate: '2027-05-07', returnTime: '09:30' },
    ],
    ['Il 4 marzo alle 9 da Via Po 2. Il ritorno è il 9, in treno.', { returnDate: null }],
    ['Il 4 marzo alle 10 da Via Po 2; ritorno il 9 alla stessa ora', { returnTime: '10:00' }],
    ['Domani vogliono rientrare: ritiro alle 23 in Via Po 2', { time: '23:00', returnTime: null }],
    [
      'A car on 5 March at 9am from Via Po 2. Back on Sunday at 6pm.',
      { returnDate: '2027-03-07', returnTime: '18:00' },
    ],
    [
      '4 May 10:00 Hotel Eden to Siena\n7 May 09:30 Siena to Verona',
      { date: '2027-05-04', time: '10:00', returnDate: null },
    ],
  ]);
});

test.each([
  ['Devo disdire la macchina di domani', 'cancellation'],
  ['Could you move the pickup to 10:30?', 'change'],
  ['My flight was cancelled, so I need a car today at 3pm from Via Po 2', 'booking'],
  ['A car tomorrow from Via Po 2, please. If we have to cancel, is there a fee?', 'booking'],
  ['Please disregard my request for the 20th', 'cancellation'],
  ['On Friday we go to Hotel Aurora rather than Asti. Same flight.', 'change'],
  ['Ho cambiato numero. Mi serve una macchina venerdì alle 9 da Via Po 2 a Caselle.', 'booking'],
  ['Same as last time, please', 'booking'],
  ['Date: 4 May\nTime: 09:00\nPickup: Via Po 2\n\nReschedule or cancel', 'booking'],
  ['Salve,\n\nauto domani alle 9.\n\nPuò chiedere la rettifica dei dati personali.', 'booking'],
  ['Si può anticipare la corsa di venerdì?', 'change'],
  ['The airline rebooked us, and we land at 9', 'change'],
  ['Il transfer di domani alle 9 da Via Po 2 è da ritenersi annullato', 'cancellation'],
  ['In allegato la fattura di dicembre', 'other'],
])('%j is of the kind %s', (text, kind) => {
  expect(read(text).kind).toBe(kind);
});

test('ignores the stamps of a copied chat, and highlights the words that it used', () => {
  const { text, highlights, language } = read('[13/01/27, 09:12:44] Pina: Ciao,  domani alle 7.30 da Via Chiaia 5');

  expect(highlights.map(({ field, start, end }) => [field, text.slice(start, end)])).toEqual([
    ['date', 'domani'],
    ['time', '7.30'],
    ['pickup', 'Via Chiaia 5'],
  ]);
  expect(language).toBe('it');
});
