import { anyOf } from '../patterns';
import { VEHICLE } from './cues';
import { GIVEN_NAME } from './given-names';
import { TOWN } from './towns';

export const STREET = anyOf`
  via, viale, v\.le, corso, c\.so, piazza, p\.z?za, piazzale, p\.le, piazzetta, largo, vicolo, vico, strada, ripa, riva, alzaia, lungo(?:mare|tevere|lago|dora), lungarno,
  borgo, contrada, localita, loc\., salita, calata, calle, fondamenta, galleria, bastioni, foro, circonvallazione, riviera, rue, campo san(?:t[ao])?, campiello, rampa, rampe, traversa, passeggiata, spianata, discesa, stradone, stradella, contra'?, lungadige, lungolario, lungopo, lungofiume, frazione, fraz\., c\.da, p\.tta, l\.go, str\., rotonda, sestiere, salizada, lungo (?:lario|lago|mare|po|tevere|adige|dora)`;

export const STREET_SUFFIX = anyOf`street, st, road, rd, avenue, ave, square, lane, place, gardens, crescent`;

const HUB_WORD = anyOf`airport, aeroporto, aereoporto, apt, terminal, station, stazione, autostazione, staz\., port, porto, molo, pier, aviation`;

/** No station or airport, even when named for one. */
export const LODGING = anyOf`hotel, htl, albergo, resort, residence, relais, b&b, agriturismo, locanda, masseria, podere, fattoria, casale, tenuta, villa, dimora, residenza`;

/** Stands before or after a name, and names no place alone. */
export const VENUE = anyOf`
  ${HUB_WORD}, ${LODGING}, camping, campeggio, villaggio, osteria, grand hotel, basilica, duomo, arena, marina, abbazia, istituto, cantina, fortezza, palazzo, castello, ristorante, restaurant, trattoria,
  ospedale, hospital, clinica, policlinico, teatro, stadio, museo, fiera, outlet, tribunale, universita, chiesa, campus, centro, centre, center, cruise, crociere, railway, ferroviaria, marittima, central, winery, factory, plant, stadium, museum, university, clinic, castle, mall, palazzetto, palasport, cattedrale, santuario, cascina, trullo, baglio, chalet, rifugio, ostello, pensione, auditorium, autodromo, ippodromo, terme, scavi, municipio, politecnico, liceo, convento, cimitero, poliambulatorio, rsa, discoteca, pizzeria, circolo, imbarcadero, musei, prefettura, questura, ambasciata, consolato, ministero, collegio, conservatorio, accademia, caserma, scuola(?: media| elementare| primaria)?`;

export const TRAILING_VENUE = anyOf`airport, terminal, station, port, pier, resort, restaurant, hospital, outlet, centre, center, cruise, railway, central, winery, campus, factory, plant, stadium, museum, clinic, castle, mall`;

export const AIRPORT = anyOf`
  malpensa, linate, orio al serio, orio, fiumicino, ciampino, capodichino, caselle, peretola, tessera, marco polo, fontanarossa, punta raisi, birgi, fertilia, elmas, palese, catullo,
  heathrow, gatwick, stansted, luton, mxp, lin, bgy, fco, cia, nap, trn, flr, psa, vce, tsf, vrn, blq, goa, cta, pmo, cag, olb, aho, bri, bds, suf, trs, lhr, lgw`;

const STATION = anyOf`centrale, termini, tiburtina, porta (?:nuova|susa|garibaldi), santa maria novella, smn, santa lucia, brignole, mediopadana, afragola, rogoredo, cadorna, ostiense, beverello, venezia mestre, piazza principe, campo di marte`;

export const KNOWN_HUB = anyOf`${AIRPORT}, ${STATION}`;
export const HUB = anyOf`${HUB_WORD}, ${KNOWN_HUB}`;

export const PLACE_WORD = anyOf`${STREET}, ${VENUE}, ${KNOWN_HUB}, ${TOWN}`;

/** Before a place that the trip only passes, or avoids. */
export const ON_THE_WAY_PAST = anyOf`stop(?:s|ping)?(?: off)?, passing, passando, sosta, tappa, fermata intermedia, not, non, instead of, rather than, anziche, invece che`;

/** Lower-case words inside a name: Piazza della Vittoria. */
export const NAME_LINK = anyOf`di, del, dello, della, dei, degli, delle, dell', d', de', de, sul, sull', sulla, of, du, des, la, &`;
/** Inside a name only straight after these: Teatro alla Scala, Ponte a Ema, Greve in Chianti. */
export const LINKED_NAME = anyOf`(?:teatro|hotel|ristorante|trattoria|osteria|locanda|fortezza|ponte|bagno|poggio|via|porta) (?:a|al|alla|alle|ai|da), ${GIVEN_NAME} da, [a-z]{3,12} in chianti, [a-z]{3,15} (?:al|a|alla|ai) (?:lago|mare|monte|parco|colle|ponte|lambro|cremano|piano)(?! d[ie]| [a-z]{4})`;

export const FROM = anyOf`from, out of, da, dal, dallo, dalla, dall'?, dalle, ex, between`;
export const TO = anyOf`to, for, per, x, verso, until, towards, fino a(?:l|lla|ll')?, direzione`;
export const AT = anyOf`at, in, into, on, outside, in front of, presso, c/o, a, ad, al, allo, alla, all'?, agli, ai, alle, nel, nella`;
export const ARROW = anyOf`[-=]{0,2}>, →, ➔, ➡`;

/** May stand between a preposition and the place: "from our office in", "presso la sua abitazione in". */
export const ARTICLE = anyOf`the, our, my, his, her, their, il, lo, la, l', le, mia, mio, sua, suo, loro, nostr[oa], ns\.?`;
export const DOOR = anyOf`gate, door, exit, platform, arrivals(?: hall)?, uscita, varco, binario, arrivi, atrio`;
export const PREMISES = anyOf`
  home, house, flat, apartment, airbnb, offices?, hq, headquarters, plant, factory, showroom, hotel, villa, accommodation, lobby, entrance,
  casa, abitazione, domicilio, appartamento, uffici?o?, sede, studio?, stabilimento, albergo, struttura, hall, ingresso`;

/** Never part of a name of a place or a person, even with a capital letter. */
export const PLAIN_WORD = anyOf`
  i, i'm, i'll, i'd, we, we're, we'll, he, she, they, you, it, me, us, him, them, my, our, your, his, her, the, an, and, or, but, with, is, are, be, will, not, no, yes, this, that, next, there, then, by, if, so, as, can, could, would,
  please, pls, thanks?, thx, regards, hi, hello, dear, flight, train, pax, passengers?, people, persons?, adults?, time, date, pick, pickup, pick-up, drop, drop-off, return, one, just, only, around, about, need,
  car, van, transfer, driver, booking, request, quote, arrival, departure, arriving, leaving, going, tel, phone, mobile, cell, whatsapp, email, room, eur, euro, mercedes, iphone, ipad, easter, christmas,
  io, noi, mi, ci, vi, si, e, ed, o, ma, con, che, non, un, una, un', ore, h, ora, data, siamo, sono, ho, ha, abbiamo, solo, poi, circa, quanto, come, dove, perche, se, serve, grazie, saluti, buongiorno, buonasera, salve, ciao,
  volo, treno, person[ae], passegger[oia], adulti, auto, servizio, richiesta, prenotazione, preventivo, arrivo, partenza, destinazione, ritiro, andata, ritorno, rientro, giorno, camera, urgente, entro, pasqua, natale,
  when, where, which, who, because, after, before, until, have, has, was, do, does, also, both, all, its, im, going, now, lt, hrs, eta, asap, ok, cheers, urgent, enquiry, inquiry, price, reservation, private, trip, tour, lift, way,
  quindi, quando, dopo, prima, anche, pero, devo, deve, devono, vorrei, volevo, direi, va, ecco, oppure, senza, mio, mia, nostro, mattina, pomeriggio, sera, prezzo, costo, info, [a-z]{2,12}(?:iamo|ebbe|remo|emmo),
  ${VEHICLE}, ${FROM}, ${TO}, ${AT}, a/r, (?:s?he|it|they|we|you|i|that|there|who)'(?:s|ll|re|d|ve), their, cig, cup, iva`;
