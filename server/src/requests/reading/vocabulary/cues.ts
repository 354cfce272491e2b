import { anyOf } from '../patterns';
import { NUMBER_WORD } from './numbers';

export const VEHICLE = anyOf`
  car, cars, van, minivan, minibus, sedan, saloon, limo, limousine, vehicle, cab, taxi, shuttle, ride, transfers?, transport(?:ation)?, driver, chauffeur, [esv][- ]class,
  auto, macchina, vettura, berlina, pulmino, navetta, ncc, passaggio, corsa, trasferiment[oi], trasporto, transfert, trf, autista, servizio, tratta, classe [esv], autovettura, automobile, monovolume, people carrier, mpv,
  route, percorso, tragitto, lift`;

/** Hotel chains that are called a "Collection". */
export const COLLECTION_BRAND = anyOf`nh, luxury, autograph, curio, radisson`;

export const ENDING = anyOf`ends?, finish(?:es|ing)?, closes?, wraps?(?: up)?, finisc(?:[eo]|ono), finiamo, finir(?:[ao]|emo), termin(?:[aeo]|iamo|era), (?:si )?conclude(?:ra)?, fine, chiud(?:e|ono)`;

/** "After dinner, at 11" gives the car's time, and "dinner at 8" doesn't. */
const NOT_YET_OVER = String.raw`(?<!\b(?:a(?= cena| pranzo| fine)|a fine|dopo(?: l[ao]| il)?|after(?: (?:the|his|her|our|my|their))?) (?!meeting|dinner at|table|lunch|show|concert\b))`;

/** Words that say what the next place or time is for. */
export const CUES = {
  collect: anyOf`
    pick(?:ed|ing)?[- ]?(?:[a-z]{2,8} )?up, pick, p/?u, collect(?:ed|ing)?, (?<!\b${COLLECTION_BRAND} )collection, fetch(?:ed)?, meet, met, meeting (?:point|place|you|us|me|him|her|them), wait(?:ing)?, come (?:for|by|to), call for, (?:so|quindi|percio)(?= (?:about |around |alle |verso le |per le )?$), (?:should|to) leave(?! (?:us|me|him|her|them)), leav(?:e|ing) (?:the |our )?(?:hotel|home|house|villa|office), (?:vorre(?:i|mmo)|conviene) partire, let's say, so say, direi, facciamo, (?:get|grab) (?:us|me|him|her|them)(?! to),
    ritir[a-z]{1,6}, prelievo, prelev[a-z]{1,7}, (?:ri)?prend[a-z]{1,7}, pres[oaie], pass(?:are|ate|a|i|iate), recuper[a-z]{1,7}, accogli[a-z]{1,6}, accolt[oaie], m&g, ritrovo,
    (?<!(?:mi|ci|l[oa]) (?=aspettano))aspett[a-z]{1,6}, attender[a-z]{1,3}, venire, venite, inizio servizio, mand(?:a|i|ate|are|armi|arci), caric[a-z]{1,5}, (?:search|find|receive|take) (?:for )?(?:us|me)(?= (?:at|in)\b), diciamo, be (?:outside|downstairs), boarding (?:point|place), lobby call, (?:please|driver to|driver should|(?:can|could) you) be(?= (?:at|in)\b), presentarsi, trovarsi, ready, pront[oaie], (?:potete|puoi|puo|potreste|riuscite a) essere, (?:have|send) someone, appuntamento(?= (?:in|presso|davanti)\b), (?:farsi|fatevi|farvi|fatti) trovare,
    incontro(?= (?:sottobordo|con (?:l'|il vostro )autista|in hall|agli arrivi)), rendez-?vous,
    meeting time, (?:ci|mi|l[oaie]) trov(?:ate|erete|a|i|era), venis(?:te|se), veniate, vieni, passas(?:te|se), (?:please|you) come, (?:will|ll) find (?:us|me|him|her|them), dimess[oa], discharged,
    p\.u\.?, (?:car|driver|van|vehicle) (?:should|must|to|needs to|has to) be(?= (?:at|in|outside|there)\b),
    (?:inviare|inviate) (?:una? |un'|l')${VEHICLE}, sotto(?= casa), (?<=^|\n|[.!?] )appuntamento(?! (?:con|dal|medico)\b), (?:vi|la|ti) attend(?:o|iamo), pass (?:by )?for (?:me|us),
    (?:swing|stop|drop|call) by, turn up, (?:see|find) (?:you|us)(?= (?:at|in|outside)\b), be with (?:us|me), (?:driver|car|please)(?: to| should| must)? (?:arrive|get to), punto d(?:'|i )incontro, ci vediamo, siate,
    (?:dovreste|dovete|(?:auto|autista|vettura|macchina) (?:deve|dovra|dovrebbe)) (?:arrivare|essere), raccog[a-z]{2,8}, raccolt[oaie]`,
  carry: anyOf`
    tak(?:e|en|ing)(?! off), bring, brought, (?:run|transfer|transport) (?:us|me|him|her|them), transferred, proceed(?:ing)?, driv(?:en?|ing), drop(?:ped|ping)?(?:[- ]?off)?, d/o, go, (?<!(?:plane|flight|train)\b.{1,20})goes, going, head(?:ing|ed|(?= to)), get(?: out)?(?= to), destination,
    (?:ri)?port(?:i|al[oaie]|er[a-z]{1,5}|ar[a-z]{1,3}|at[a-z]{1,3}|iate), (?:ri)?accompagn(?!ator|atric)[a-z]{1,7}, rilascio, andare, andr(?:o|a|emo|anno|ei|emmo|ebbe|ebbero), condu(?:r[a-z]{2}|ca|ce|cete), trasferi[rt][a-z]{1,2}, salire(?= al| a ), visitare, (?:to|will) visit, porto(?= (?:${NUMBER_WORD}|i|il|la|mi[oa]|de[il]|alcuni) ), travell?(?:ing)?(?= to), continu(?:e|es|ing)(?= to), prosegu[a-z]{1,6}, andiamo, vado, vanno, va, dirett[oaie], destinazione, dest, target, raggiungere, (?:dev[oe]|dobbiamo|devono|per) (?:arrivare|essere), (?:(?:need|want)s? to|ha(?:ve|s) to|must|(?<!\b(?:i|we) )shall|should) (?:be|arrive)(?= (?:at|in|there)\b), lasc(?:era|erete), lasci(?:ar[a-z]{1,3}|at[a-z]{1,3}|al[oaie])?, recar[a-z]{2}, leave (?:us|me|him|her|them), deliver(?:ed)?, on(?= to), condott[oaie],
    portast[ei], (?:torn|rientr)(?:are|o|a|iamo|ano)(?= (?:a|ad|al|all|alla|in|presso)\b), (?:return(?:ing|ed)?|back|off)(?= to\b),
    meta(?! (?:mattina|pomeriggio|strada|di)), (?:ci trasferiamo|mi trasferisco), si rec(?:a|ano|hera), mov(?:e|ing)(?= to), bound(?= for), (?:final|last) stop, onwards?, touring,
    saliamo(?= a), get (?:us|me|him|her|them)(?= to), end point, (?:to|must) reach, convey, raggiung(?:o|iamo|er[a-z]{1,4}), destino`,
  arrive: anyOf`land(?:s|ing)?, arriv[a-z]{1,6}, arr, eta, (?:gets?|getting|fly|flying|flies|comes?|coming|due) in(?:to)?, gets to, reaches, will reach, reaching, pull(?:s|ing)? in(?:to)?, berth(?:s|ing), approd[a-z]{1,4}, cruise ends, (?:i|we)(?: will| are| am)? com(?:e|ing), get(?:ting)? off, touch(?:es|ing)? down, giung[a-z]{1,6}, scend[a-z]{1,6}, dock(?:s|ing)?, disembark[a-z]{0,5}, atterr[a-z]{1,6}, sbarc[a-z]{1,6}, attracc[a-z]{1,6}, provenient[ei], (?:station|airport) is, (?:i|we|they) get to`,
  leave: anyOf`leav(?:e|es|ing), depart(?:s|ure|ing)?, dep, etd, set(?:ting)? off, start(?:ing)?, inizio, part(?:o|e|enza|ire|iamo|ono|ira|iremo|iranno|iremmo|irei|irebbe|irebbero|endo), ripart[a-z]{1,7}, lasciano, lasciamo, uscire(?= alle)`,
  carrier: anyOf`flights?, flt, fly, flying, flies, plane, board, takes? off, sails?, train, ship, ferry, vol[oi], aereo, decoll[a-z]{1,4}, treno, freccia[a-z]{0,7}, italo, nave, traghetto, aliscafo, imbarco, boarding, the \d\d?[.:]\d\d(?= from| to), (?<=(?:plane|flight|train)\b.{1,20})starts, hydrofoil, intercity, regionale, voliamo`,
  stay: anyOf`stay(?:s|ing)?, live, lives, based, booked(?= (?:into|at)\b), pernott[a-z]{1,5}, address, checking out, (?:hotel|villa|apartment|house|airbnb|accommodation) is, ospit[ei](?= (?:presso|al|all)\b), alloggi[a-z]{1,5}, soggiorn[a-z]{1,5}, abit[a-z]{1,7}, indirizzo, (?:siamo|sono|stiamo|sto|sta|stanno|trov[oa]|trovano|troviamo|we are|we're|i am|i'm|they are|they're|s?he is|s?he's|will be|shall be|ll be|saremo|saro)(?: sempre| ancora| still| now)?(?= (?:in|at|a|al|all|alla|presso)\b), sleep(?:ing)?, dorm(?:o|e|iamo|ono), resid(?:e|es|ing|ente|enti), risied[a-z]{1,4}, lodg(?:ed|ing), rent(?:ed|ing), affittato`,
  event:
    NOT_YET_OVER +
    anyOf`
    meeting, appointment, dinner, lunch, table, ceremony, show, concert, match, kick[- ]?off, starts, begins?, ${ENDING}, check[- ]?(?:in|out), opens?,
    dentist, wedding, marry, married, conference, dentista, matrimonio, convegno, esame, riunione, appuntamento, visita, cena, pranzo, tavolo, cerimonia, spettacolo, concerto, partita, udienza, inizia, comincia, apert[oia], reperibile, sound ?check, doors, rehearsals?, reception(?= (?:is|at)\b), lecture, hearing, interview, tasting, tee[- ]?(?:time|off), apr(?:e|ono), appello, prova, gara, funzione, messa, funerale, ricovero, controllo, colloquio, degustazione, ingresso(?= prenotato| fissato| e | alle| ore| h), entry, admission, race, risonanza, ecografia, intervento, terapia, dialisi, rogito, surgery, scan, treatment,
    inaugurazione, laurea, sopralluogo, congresso, battesimo, festa, funeral, graduation,
    (?:mi|ci|l[oa]) aspettano, expected(?= at (?!§|\d)), ricoverar[a-z]{1,2}, panel, keynote, speech, tickets? (?:is |are )?for, call time, seminario, lezione, workshop, seminar, assemblea, conferenza,
    recita, performance, opera(?= (?:is|at|alle)), lunching, dining, pranzer(?:a|emo), cener(?:a|emo)`,
  vehicle: anyOf`${VEHICLE}, need(?= (?:on|at)\b)`,
};
export type Cue = keyof typeof CUES;

/** "Our train from Milan arrives". */
export const CARRIER_ARRIVES = String.raw`${CUES.carrier} [^.\n]{0,30}\b${CUES.arrive}`;
export const RETURN = anyOf`
  return(?:ing|s)?, (?<!\b(?:get|write|call|hear|hearing|the|(?:call|ring|text|e?mail|write) (?:me|us)) )back(?! seat| by| to (?:me|us|you)\b), (?:way|going|go|fly|flying|heading|flight) home, (?:us|me|them) home, (?:up|us|me|him|her|them|collected|fetched) again, (?:trf|transfer) out,
  ritorn[a-z]{1,7}, rientr[a-z]{1,7}, torn(?:o|a|are|iamo|ano), riport[a-z]{1,6}, riprend[a-z]{1,6}, riaccompagn[a-z]{1,6}, (?<=, |and )home(?= at \d), uscita(?= alle), di nuovo(?= (?:a|al|in) ), ripart[a-z]{1,7}, home again, (?:percorso|tragitto|tratta) (?:invers|contrari|oppost)[oa], homeward, (?:the |in )reverse, reverse (?:trip|journey|route), viceversa, torner[a-z]{1,5}, (?<!\b(?:le|delle|di|la) )ripres[oaie],
  (?:ride|lift|car|trip|journey) home, retour`;
export const ONE_WAY = anyOf`one[- ]way only, (?:return(?: trip)?|ritorno): no(?=\n|$)`;
/** Said of a return for which no car is wanted. */
export const OTHER_WAY_BACK = anyOf`
  no (?:car|need), not needed, by (?:train|bus|ourselves), our own way, in the office, non (?:ci |mi )?(?:serve|occorre), ci pensa(?:no)?, (?:ci arrangiamo|mi arrangio), (?:in|col|con il) treno, autonomamente`;
/** In a forwarded ticket, "From" and "Departure" are the train's or the plane's. */
export const TICKET = anyOf`pnr, e-?ticket, boarding pass, (?:online|web) check-in, check-in online, economy, biglietto, carrozza, carta d'imbarco, coach \d\d?, (?:seats?|post[oi]) \d\d?[a-f]`;
/** Heads a second trip when a dated one stands above it. */
export const SECOND_LEG = anyOf`departure, partenza, out, inbound, outbound, (?:leg|journey|transfer|tratta|servizio) 2`;
