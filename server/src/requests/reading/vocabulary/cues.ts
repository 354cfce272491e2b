import { anyOf } from '../patterns';
import { NUMBER_WORD } from './numbers';

export const VEHICLE = anyOf`
  car, cars, van, minivan, minibus, sedan, saloon, limo, limousine, vehicle, cab, taxi, shuttle, ride, transfers?, transport(?:ation)?, driver, chauffeur, [esv][- ]class,
  auto, macchina, vettura, berlina, pulmino, navetta, ncc, passaggio, corsa, trasferiment[oi], trasporto, transfert, trf, autista, servizio, tratta, classe [esv], autovettura, automobile, monovolume, people carrier, mpv`;

/** "After dinner, at 11" gives the car's time, and "dinner at 8" doesn't. */
const NOT_YET_OVER = String.raw`(?<!\b(?:a(?= cena| pranzo| fine)|a fine|dopo(?: l[ao]| il)?|after(?: the)?) (?!meeting|dinner at|table|lunch|show|concert\b))`;

/** Words that say what the next place or time is for. */
export const CUES = {
  collect: anyOf`
    pick(?:ed|ing)?[- ]?(?:[a-z]{2,8} )?up, pick, p/?u, collect(?:ed|ion|ing)?, fetch(?:ed)?, meet, met, meeting (?:point|place), wait(?:ing)?, come (?:for|by|to), call for, (?:so|quindi|percio)(?= (?:about |around |alle |verso le |per le )?$), (?:should|to) leave(?! (?:us|me|him|her|them)), leav(?:e|ing) (?:the |our )?(?:hotel|home|house|villa|office), (?:vorre(?:i|mmo)|conviene) partire, let's say, so say, direi, facciamo, (?:get|grab) (?:us|me|him|her|them),
    ritir[a-z]{1,6}, prelievo, prelev[a-z]{1,7}, (?:ri)?prend[a-z]{1,7}, pres[oaie], pass(?:are|ate|a|i|iate), recuper[a-z]{1,7}, accogli[a-z]{1,6}, ritrovo,
    aspett[a-z]{1,6}, attender[a-z]{1,3}, venire, venite, inizio servizio, mand(?:a|i|ate|are|armi|arci), caric[a-z]{1,5}, (?:search|find|receive|take) (?:for )?(?:us|me)(?= (?:at|in)\b), diciamo, be (?:outside|downstairs), boarding (?:point|place), lobby call, (?:please|driver to|driver should|(?:can|could) you) be(?= (?:at|in)\b), presentarsi, trovarsi, ready, pront[oaie], (?:potete|puoi|puo|potreste|riuscite a) essere, (?:have|send) someone, appuntamento(?= (?:in|presso|davanti)\b), (?:farsi|fatevi|farvi) trovare`,
  carry: anyOf`
    tak(?:e|en|ing)(?! off), bring, brought, (?:run|transfer|transport) (?:us|me|him|her|them), transferred, proceed(?:ing)?, driven?, drop(?:ped|ping)?(?:[- ]?off)?, d/o, go, goes, going, head(?:ing|ed|(?= to)), get(?: out)?(?= to), destination,
    (?:ri)?port(?:i|al[oaie]|er[a-z]{1,5}|ar[a-z]{1,3}|at[a-z]{1,3}|iate), (?:ri)?accompagn[a-z]{1,7}, andare, andr(?:o|a|emo|anno|ei|emmo|ebbe|ebbero), condu(?:r[a-z]{2}|ca|ce|cete), trasferi[rt][a-z]{1,2}, salire(?= al| a ), visitare, (?:to|will) visit, porto(?= (?:${NUMBER_WORD}|i|il|la|mi[oa]|de[il]|alcuni) ), travell?(?:ing)?(?= to), continu(?:e|es|ing)(?= to), prosegu[a-z]{1,6}, andiamo, vado, vanno, va, dirett[oaie], destinazione, dest, raggiungere, (?:dev[oe]|dobbiamo|devono|per) (?:arrivare|essere), (?:needs? to|ha(?:ve|s) to|must) (?:be|arrive)(?= (?:at|in|there)\b), lasc(?:era|erete), lasci(?:ar[a-z]{1,3}|at[a-z]{1,3}|al[oaie])?, recar[a-z]{2}, leave (?:us|me|him|her|them), deliver(?:ed)?, on(?= to), condott[oaie]`,
  arrive: anyOf`land(?:s|ing)?, arriv[a-z]{1,6}, arr, eta, (?:gets?|getting|fly|flying|flies|comes?|coming|due) in(?:to)?, gets to, reaches, cruise ends, (?:i|we)(?: will| are| am)? com(?:e|ing), get(?:ting)? off, touch(?:es|ing)? down, giung[a-z]{1,6}, scend[a-z]{1,6}, dock(?:s|ing)?, disembark[a-z]{0,5}, atterr[a-z]{1,6}, sbarc[a-z]{1,6}, attracc[a-z]{1,6}, provenient[ei]`,
  leave: anyOf`leav(?:e|es|ing), depart(?:s|ure|ing)?, dep, etd, set(?:ting)? off, start(?:ing)?, inizio, part(?:o|e|enza|ire|iamo|ono|ira|iremo|iranno|iremmo|irei|irebbe|irebbero|endo), ripart[a-z]{1,7}, lasciano`,
  carrier: anyOf`flights?, flt, fly, flying, flies, plane, board, takes? off, train, ship, ferry, vol[oi], aereo, decoll[a-z]{1,4}, treno, freccia[a-z]{0,7}, italo, nave, traghetto, aliscafo, imbarco, boarding, the \d\d?[.:]\d\d(?= from| to)`,
  stay: anyOf`stay(?:s|ing)?, live, lives, based, booked(?= (?:into|at)\b), pernott[a-z]{1,5}, address, checking out, (?:hotel|villa|apartment|house|airbnb|accommodation) is, ospit[ei](?= (?:presso|al|all)\b), alloggi[a-z]{1,5}, soggiorn[a-z]{1,5}, abit[a-z]{1,7}, indirizzo, (?:siamo|sono|stiamo|sto|sta|trov[oa]|troviamo|we are|we're|i am|i'm|they are|they're|s?he is|s?he's|will be)(?: sempre| ancora| still| now)?(?= (?:in|at|a|al|all|alla|presso)\b)`,
  event:
    NOT_YET_OVER +
    anyOf`
    meeting, appointment, dinner, lunch, table, ceremony, show, concert, match, kick[- ]?off, starts, begins, ends?, finish(?:es|ing)?, check[- ]?(?:in|out), opens?, closes?,
    dentist, wedding, conference, dentista, matrimonio, convegno, esame, riunione, appuntamento, visita, cena, pranzo, tavolo, cerimonia, spettacolo, concerto, partita, udienza, inizia, comincia, finisce, termina, termine, fine, apert[oia], reperibile, sound ?check, doors, rehearsal, reception(?= (?:is|at)\b), lecture, hearing, interview, tasting, tee[- ]?(?:time|off), apr(?:e|ono), chiud(?:e|ono), appello, prova, gara, funzione, messa, funerale, ricovero, controllo, colloquio, degustazione, ingresso(?= prenotato| fissato| e | alle| ore| h), entry, admission, race, risonanza, ecografia, intervento, terapia, dialisi, rogito, surgery, scan, treatment`,
  vehicle: VEHICLE,
};
export type Cue = keyof typeof CUES;

export const ENDING = anyOf`ends?, finish(?:es|ing)?, closes?, finisce, termina, termine, fine, chiud(?:e|ono)`;
export const RETURN = anyOf`
  return(?:ing|s)?, (?<!(?:get|write|call|hear|hearing|me|the) )back(?! seat| by), (?:way|going|go|fly|flying|heading|flight) home, (?:us|me|them) home, (?:up|us|me|them) again, (?:trf|transfer) out,
  ritorn[a-z]{1,7}, rientr[a-z]{1,7}, torn(?:o|a|are|iamo|ano), riport[a-z]{1,6}, riprend[a-z]{1,6}, riaccompagn[a-z]{2,6}, ripart[a-z]{1,7}, home again, (?:percorso|tragitto|tratta) invers[oa], viceversa, torner[a-z]{1,5}, ripres[oaie]`;
/** In a forwarded ticket, "From" and "Departure" are the train's or the plane's. */
export const TICKET = anyOf`pnr, e-?ticket, boarding pass, check-in, economy, biglietto, carrozza, carta d'imbarco, coach \d\d?, (?:seats?|post[oi]) \d\d?[a-f]`;
/** Heads a second trip when a dated one stands above it. */
export const SECOND_LEG = anyOf`departure, partenza, out, inbound, outbound, (?:leg|journey|transfer|tratta|servizio) 2`;
