import { anyOf } from '../patterns';
import { VEHICLE } from './cues';
import { TRAIN } from './flights';
import { GIVEN_NAME } from './given-names';
import { TOWN } from './towns';

export const STREET = anyOf`
  via, viale, v\.le, corso, c\.so, piazza, p\.z?za, piazzale, p\.le, piazzetta, largo, vicolo, vico, strada, ripa, riva, alzaia, lungo(?:mare|tevere|lago|dora), lungarno,
  borgo, contrada, borgata, localita, loc\., salita, calata, calle, fondamenta, galleria, bastioni, foro, circonvallazione, riviera, rue, campo san(?:t[ao])?, campiello, rampa, rampe, traversa, passeggiata, spianata, discesa, stradone, stradella, contra'?, lungadige, lungolario, lungopo, lungofiume, frazione, fraz\., c\.da, p\.tta, l\.go, str\., rotonda, sestiere, salizada, s\.?[sp]\.?(?= ?\d|$), lungo (?:lario|lago|mare|po|tevere|adige|dora),
  stradale`;

export const STREET_SUFFIX = anyOf`street, st, road, rd, avenue, ave, square, lane, place, gardens, crescent`;

const HUB_WORD = anyOf`airport, aeroporto, aereoporto, apt, terminal, station, stazione, autostazione, staz\., port, porto, molo, pier, aviation, fs, ffss, varco, (?:ferry|cruise) dock, quay, jetty, wharf, (?:haupt)?bahnhof, flughafen, aeroport, aeropuerto, areoporto`;

/** No station or airport, even when named for one. */
export const LODGING = anyOf`hotel, htl, albergo, resort, residence, relais, b&b, agriturismo, locanda, masseria, podere, fattoria, casale, tenuta, villa, dimora, residenza, palace, inn, suites, lodge, hostel, guest ?house, motel, maison, chateau`;

export const HOTEL_BRAND = anyOf`
  hilton, sheraton, marriott, westin, hyatt, nh, novotel, ibis, mercure, sofitel, radisson, melia, belmond, best western, four seasons, mandarin oriental, st\.? regis, crowne plaza, doubletree, starhotels?, unahotels?, excelsior, kempinski`;

/** Stands before or after a name, and names no place alone. */
export const VENUE = anyOf`
  casa (?:per ferie|vacanze|di (?:cura|riposo|reclusione)), (?:golf|yacht|beach|country|tennis) (?:club|course), car park, town hall,   ${HUB_WORD}, ${LODGING}, camping, campeggio, villaggio, osteria, grand hotel, basilica, duomo, arena, marina, abbazia, istituto, cantina, fortezza, palazzo, castello, ristorante, restaurant, trattoria,
  ospedale, hospital, clinica, policlinico, teatro, stadio, museo, fiera, outlet, tribunale, universita, chiesa, campus, centro(?! storico), centre, center, cruise, crociere, railway, ferroviaria, marittima, central, winery, factory, plant, stadium, museum, university, clinic, castle, mall, palazzetto, palasport, cattedrale, santuario, cascina, trullo, baglio, chalet, rifugio, ostello, pensione, auditorium, autodromo, ippodromo, terme, scavi, municipio, politecnico, liceo, convento, cimitero, poliambulatorio, rsa, discoteca, pizzeria, circolo, imbarcadero, musei, prefettura, questura, ambasciata, consolato, ministero, collegio, conservatorio, accademia, caserma, scuola(?: media| elementare| primaria)?,
  parrocchia, oratorio, monastero, seminario, parcheggio, casello, parco, lido, spiaggia, cantiere, cantine, frantoio, caseificio, azienda agricola, enoteca, palestra, piscina, campo sportivo, studi, dipartimento, facolta, biblioteca, eliporto, interporto, darsena, funivia,
  church, cathedral, abbey, monastery, cemetery, theatre, theater, circuit, ruins, vineyard, estate, shipyard, refinery, heliport, harbou?r, fairgrounds?, studios, fiere,
  bed (?:and|&) breakfast, zona (?:industriale|artigianale), tempio, cappella, chiostro, cloisters, chapel, temple, anfiteatro, acquario, aquarium, pinacoteca, gallery, necropoli, catacombe, catacombs, osservatorio, fondazione, institute, academy, college, embassy, consulate, courthouse, complesso, mercato, distilleria, acetaia, birrificio, taverna, baita, malga, hospice, velodromo, pala(?:congressi|crociere|fiere|ghiaccio), palazzina, club house, gare, garage, tower, market, synagogue, sinagoga, carcere, stabilimento(?= (?!di |in |a )[a-z]),
  badia, certosa, pieve, eremo, rocca, quarry, reggia, giardini, traghetti, aliscafi, old town, centro storico`;

/** A town has only one, so with a capital letter it needs no name. */
export const LANDMARK = anyOf`politecnico, policlinico, duomo, arena, tribunale, acquario, aquarium, autodromo, prefettura, questura, conservatorio`;

export const TRAILING_VENUE = anyOf`airport, terminal, station, port, pier, resort, restaurant, hospital, outlet, centre, center, cruise, railway, central, winery, campus, factory, plant, stadium, museum, clinic, castle, mall, [a-z]{4,7} (?:club|course), car park, town hall, church, cathedral, abbey, monastery, cemetery, theatre, theater, circuit, ruins, vineyard, estate, shipyard, refinery, heliport, harbou?r, fairgrounds?, studios, fs, ffss, palace, inn, suites, lodge, hostel, guest ?house, quarry, [a-z]{5,6} dock, quay, jetty, wharf, (?:haupt)?bahnhof, aeroport, garage, tower, market, synagogue, old town, centro storico`;

export const AIRPORT = anyOf`
  malpensa, linate, orio al serio, orio, fiumicino, ciampino, capodichino, caselle, peretola, tessera, marco polo, fontanarossa, punta raisi, birgi, fertilia, elmas, palese, catullo,
  heathrow, gatwick, stansted, luton, mxp, lin, bgy, fco, cia, nap, trn, flr, psa, vce, tsf, vrn, blq, goa, cta, pmo, cag, olb, aho, bri, bds, suf, trs, lhr, lgw,
  levaldigi, falconara, ronchi dei legionari, gva, zrh, nce, muc, inn, lju, aoi, psr, peg, rmi, tps, ciy, cuf, pmf, bzo, qsr`;

export const STATION = anyOf`centrale, termini, tiburtina, porta (?:nuova|susa|garibaldi), santa maria novella, smn, santa lucia, brignole, mediopadana, afragola, rogoredo, cadorna, ostiense, beverello, venezia mestre, piazza principe, campo di marte`;

export const KNOWN_HUB = anyOf`${AIRPORT}, ${STATION}`;
export const HUB = anyOf`${HUB_WORD}, ${KNOWN_HUB}`;

export const PLACE_WORD = anyOf`${STREET}, ${VENUE}, ${KNOWN_HUB}, ${TOWN}`;

/** Before a place that the trip only passes or avoids. */
export const ON_THE_WAY_PAST = anyOf`stop(?:s|ping)?(?: off)?, passing, passando, sosta, tappa, fermata intermedia, not, non, instead of, rather than, anziche, invece che, fermata`;

/** Before an address that is for the invoice. */
export const BILLING = anyOf`invoice, bill(?:ed|ing)?, registered office, fattura(?:re|zione)?(?: intestata)?, intestare, sede legale`;

/** Lower-case words inside a name: Piazza della Vittoria. */
export const NAME_LINK = anyOf`di, del, dello, della, dei, degli, delle, dell', d', de', de, sul, sull', sulla, of, du, des, la, &, sui, sugli, sulle, sur, les`;
/** Inside a name only straight after these: Teatro alla Scala, Ponte a Ema, Greve in Chianti. */
export const LINKED_NAME = anyOf`(?:teatro|hotel|ristorante|trattoria|osteria|locanda|fortezza|ponte|bagno|poggio|via|porta) (?:a|al|alla|alle|ai|da), ${GIVEN_NAME} da, [a-z]{3,12} (?:in|nel) chianti, [a-z]{2,12} by (?=hilton|marriott|wyndham|sheraton|radisson|hyatt|melia), [a-z]{3,15} (?:al|a|alla|ai) (?:lago|mare|monte|parco|colle|ponte|borgo|lambro|cremano|piano)(?! d[ie]| [a-z]{4}), (?:via|strada) per, [a-z]{3,15} da(?= [a-z]{3,15},? \d{1,3}\b)`;

/** Ends the name of a firm. */
export const LEGAL_FORM = anyOf`s\.p\.a\.?, s\.r\.l\.?, s\.n\.c\.?, s\.a\.s\.?, srl, snc`;

export const FROM = anyOf`from, out of, da, dal, dallo, dalla, dall'?, dalle, ex, between`;
export const TO = anyOf`to, for, per, x, verso, until, towards, fino a(?:l|lla|ll')?, direzione, alla volta di`;
export const AT = anyOf`at, in, into, on, outside, in front of, (?<=\b(?:us|me|him|her|them|up|wait|waiting) )by, (?:davanti|di fronte|fuori) (?:a|da)(?:l|llo|lla|ll')?, presso, sotto, c/o, @, a, ad, al, allo, alla, all'?, agli, ai, alle, nel, nella`;
export const ARROW = anyOf`[-=]{0,2}>, →, ➔, ➡`;

/** May stand between a preposition and the place: "from our office in", "presso la sua abitazione in". */
export const ARTICLE = anyOf`the, our, my, his, her, their, il, lo, la, l', le, mia, mio, sua, suo, loro, nostr[oa], ns\.?`;
export const DOOR = anyOf`gate, door, exit, platform, arrivals(?: hall)?, uscita, binario, arrivi, atrio, portone, cancello`;
/** A part of a large site, followed by its name or number: "berth 14", "ingresso Nord". */
export const SITE_AREA = anyOf`
  ${DOOR}, entrance, berth, pavilion, hall, varco, ingresso, imbarco, portineria, banchina, pontile, padiglione, reparto, settore, blocco, isola, lotto, porta(?= \d)`;
/** A part of a site or a town, preceded by its description: "stage door", "main square". */
export const TRAILING_AREA = anyOf`
  entrance, exit, gate, door, bay, dock, ward, yard, paddock, arrivals(?: hall)?, departures, reception(?! (?:is|at|will)), ticket office, taxi rank, bus stop, cable car, funicular, lighthouse,
  beach, square, (?:lake|sea|water)front, promenade, summit, village, aviazione generale, vecchia, paese`;
export const NEAR = anyOf`near, vicino ad?, nei pressi di`;
export const PREMISES = anyOf`
  home, house, flat, apartment, airbnb, offices?, hq, headquarters, plant, factory, showroom, hotel, villa, accommodation, lobby, entrance,
  casa, abitazione, domicilio, appartamento, uffici?o?, sede, studio?, stabilimento, albergo, struttura, hall, ingresso,
  residenza, negozio, laboratorio, magazzino, azienda, ditta, filiale, shop, store, warehouse, premises`;

/** Follows "to", "a" or "da" as a town's name does. */
export const COMMON_DESTINATION = anyOf`
  lavoro, piedi, testa, bordo, destinazione, disposizione, nome, tratta, carico, mezzanotte, mezzogiorno, sol[oaie], parte, breve, posto, presto, fine,
  make, arrange, reserve, change, share, include, choose, provide, advise, decide, somewhere, anywhere, here, venue, lake, dine`;

export const OPEN_ADDRESS = anyOf`
  (?:address|hotel) (?:to follow|tbc|tbd|to be (?:confirmed|advised)), (?:will|ll) (?:send|confirm|give)(?: you)? the (?:exact )?address, (?:haven't|not) (?:yet )?(?:booked|chosen|got) (?:the|our|an?) (?:hotel|address|apartment),
  (?:indirizzo|hotel|albergo|(?:punto|luogo) di)(?: [a-z]{4,8})? (?:da (?:definire|confermare|comunicare)|ve lo [a-z]{4,12}), (?:comunic|mand|conferm|dar|dir)[a-z]{1,6} l'indirizzo`;

/** A cruise line's or a vessel's prefix, before the name of a ship. */
export const SHIP_PREFIX = anyOf`msc, norwegian, celebrity, viking, carnival, seabourn, azamara, aida, queen, m/?[vnyt], s/?y, ship, nave, vessel, yacht(?! club)`;

/** Starts an instruction that follows an address in a form's field. */
export const REMARK_OPENER = anyOf`
  please, pls, then, (?:s?he|we|they|i) (?:will|is|are|am), (?:s?he|we|they|i)'(?:ll|s|re|m), (?:the )?driver, call, ring, wait, waiting, meet, with, and back,
  poi, citofon[a-z]{1,3}, suonare, chiamare, attendere, attesa, con (?:cartello|attesa|sosta), (?:l')?autista, si prega, e ritorno, ${TRAIN}(?! station), (?:fr|ec|ic|av|rj) ?\d{2,4}, (?:[a-z]{3,10} )?flight, volo,
  ship, nave, \d\d? (?:pax|person[es]|people|passengers|passeggeri)`;

/** In lower case after a place, these belong to the sentence and not to the name. */
export const SENTENCE_WORD = anyOf`
  up, down, over, across, out, back, off, should, must, may, might, shall, during, since, till, through, sometime, [a-z]{2,12}(?:ly|ing|ed),
  il, lo, le, gli, su, tra, fra, sta(?:mattina|sera|notte), oggi, domani, quest[oa], prossim[oa], c'e, presto, subito, [a-z]{2,12}(?:mente|ndo|[aei]te|[aei]re|no)`;

/** Never part of a name of a place or a person, even with a capital letter. */
export const PLAIN_WORD = anyOf`
  i, i'm, i'll, i'd, we, we're, we'll, he, she, they, you, it, me, us, him, them, my, our, your, his, her, the, an, and, or, but, with, is, are, be, will, not, no, yes, this, that, next, there, then, by, if, so, as, can, could, would,
  please, pls, thanks?, thx, regards, hi, hello, dear, flight, train, pax, passengers?, people, persons?, adults?, time, date, pick, pickup, pick-up, drop, drop-off, return, one, just, only, around, about, need,
  car, van, transfer, driver, booking, request, quote, arrival, departure, arriving, leaving, going, tel, phone, mobile, cell, whatsapp, email, room, eur, euro, mercedes, iphone, ipad, easter, christmas,
  io, noi, mi, ci, vi, si, e, ed, o, ma, con, che, non, un, una, un', ore, h, ora, data, siamo, sono, ho, ha, abbiamo, solo, poi, circa, quanto, come, dove, perche, se, serve, grazie, saluti, buongiorno, buonasera, salve, ciao,
  volo, treno, person[ae], passegger[oia], adulti, auto, servizio, richiesta, prenotazione, preventivo, arrivo, partenza, destinazione, ritiro, andata, ritorno, rientro, giorno, camera, urgente, entro, pasqua, natale,
  when, where, which, who, because, after, before, until, have, has, was, do, does, also, both, all, its, im, going, now, lt, hrs, eta, asap, ok, cheers, urgent, enquiry, inquiry, price, reservation, private, trip, tour, lift, way,
  quindi, quando, dopo, prima, anche, pero, devo, deve, devono, vorrei, volevo, direi, va, ecco, oppure, senza, mio, mia, nostro, mattina, pomeriggio, sera, prezzo, costo, info, [a-z]{2,12}(?:iamo|ebbe|remo|emmo),
  ${VEHICLE}, ${FROM}, ${TO}, ${AT}, a/r, (?:s?he|it|they|we|you|i|that|there|who)'(?:s|ll|re|d|ve), their, cig, cup, iva, ec, ic,
  davanti, vicino, accanto, fuori, dietro, near, opposite, behind, sharp, again, early, puntual[ei]`;
