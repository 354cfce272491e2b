import { anyOf } from '../patterns';
import { CUES, VEHICLE } from './cues';
import { NUMBER_WORD } from './numbers';

const BOOKING = anyOf`${VEHICLE}, booking, reservation, order, job, trip, journeys?, run, services?, viaggio, tour, excursion, lift, gita, escursione, pick[- ]?up, prenotazione, ordine, ritiro`;

export const CANCELS = anyOf`
  (?<!\b(?:is|was) )cancel, cancell?ing, call(?:ed)? off, scrap, (?:won't|will not|no longer) be (?:coming|travell?ing), can't make it, (?:trip|visit|meeting|wedding|it) is off, stand (?:the ${VEHICLE} )?down, (?:booking|reservation|order) [^ \n]{1,16} \([^()]{1,80}\) (?:has been|is|was) cancell?ed, non si fa piu, no (?!tour|excursion)${BOOKING} (?:is |will be )?(?:needed|required), no need for (?:the|a) ${BOOKING}, niente ${BOOKING}, lasci(?:ate|a|amo) (?:stare|perdere), rinunci(?:are|o|amo), (?:e|tutto) saltat[oa], stornare, ${BOOKING}(?: [^ \n]{1,16}){0,2} (?<!volo )(?:annullat|cancellat|disdett)[oa], non (?:partiamo|parto|veniamo|vengo|viene|parte|verra) piu, no longer (?:needs?|needed|require[ds]?), (?:won't|will not|don't|do not) (?:be )?(?:need(?:ing)?|requir(?:e|ing)) (?:the|a|our|my|your|either|any|that|[a-z]{5,9}'s) ${BOOKING}, (?:won't|will not|shan't|shall not) be needing (?:it|you|your),
  ${BOOKING}(?: [^ \n]{1,16}){0,2} (?:has been |is |was )cancell?ed, (?:cancell?ed|withdrawn) (?:this|the|their|his|her) ${BOOKING}, (?:will not|won't) (?:take place|go ahead), non avra luogo,
  annull(?:are|ate|iamo|o|a(?! l'iscrizione| iscrizione)|arl[oa]|atel[oa]), cancell(?:are|ate|iamo|arl[oa]|atel[oa]), disdi(?:re|co|ciamo), non (?:mi |ci |gli |le )?(?:serve|servira|occorre) piu, non (?:ho|abbiamo) piu bisogno,
  ${BOOKING}(?: [^ \n]{1,16}){0,5} (?:e|stat[oa]|considerarsi) (?:annullat|cancellat|disdett)[oa], (?:considera|ritene)[rt]e (?:annullat|cancellat|null)[oa], (?:disregard|ignore|withdraw|forget|drop|delete|remove|release|scratch|void) (?:my|our|the|this|that)(?: [^ \n]{1,16}){0,2} (?:request|booking|reservation|order), (?:off|out of) (?:the|your) (?:diary|list|schedule|books|calendar), non (?:tenete|tenga) conto, (?:togliere|togliete|eliminare|eliminate|liberare|liberate)(?: pure)? (?:la|il|l') ?${BOOKING}, revoc(?:a|are|hiamo), non se ne fa (?:piu )?(?:niente|nulla),
  (?:considerarsi|ritenersi|intendersi) (?:annullat|cancellat)[oa], consider (?:[a-z]{2,12} ){1,3}cancell?ed, non (?:venite|passate)(?= piu|[.,!]), (?:don't|do not) come(?=[.,!]),
  (?:passenger|customer|client|guest)s? ha(?:s|ve) cancell?ed, do not attend, resign from, annul, togli(?:ete)?l[oa], non mandate (?:la |l'|il )${VEHICLE}, no longer (?:travell?ing|coming), release the ${VEHICLE}, (?:status|stato):? (?:cancell?ed|(?:annullat|cancellat)[oa]), (?:cliente|passeggero|ospite) ha (?:annullato|disdetto|cancellato)`;
export const CANCELLATION_SUBJECT = anyOf`cxl, withdrawn, cancell?ation, annullamento, cancellazione, disdetta, storno, (?<!${CUES.carrier} )(?:cancell?ed|(?:annullat|cancellat)[oa])(?! ${CUES.carrier})`;

export const CHANGES = anyOf`
  amend(?:ed)?, reschedul(?:e|ed), postpone, modify, (?:changed?|moved?|(?<!ll )updated?|push|bring forward|adjust|shift|correct)(?: [^ \n]{1,16}){0,3} (?:${BOOKING}|time|date|address|destination|drop[- ]?off|it),
  ${BOOKING}(?: [^ \n]{1,16}){0,2} (?:has|have|was)(?: been)? (?:changed|modified|updated|moved), new (?:pick[- ]?up )?time, (?:small|slight|one) change, (?:one more|an extra|add (?:an?|one|another)) (?:passenger|person|colleague|stop), si aggiung(?:e|ono), aggiungere, change of plans?, (?:changed|switched) (?:our |my )?(?:hotels?|flights?|plans), (?:ho|abbiamo|ha|hanno) (?:cambiato(?! (?:casa|numero|telefono|cellulare|lavoro|e?-?mail))|anticipato|posticipato|spostato), running late, (?:is|been) delayed, now (?:land|arriv|leav)[a-z]{1,3}, (?:e|siamo|sono|viaggia) in ritardo, di ritardo, cambio di programma, correction,
  (?:we|they) are now (?:\d|${NUMBER_WORD}), modific(?:are|ate|at[oa]|a), spost(?:are(?! (?:anche )?(?:gli |i )?(?:\d\d?|${NUMBER_WORD}|ospiti) )|ate|iamo|arl[oa]), anticip(?:are|iamo|ate|arl[oa]), posticip(?:are|iamo|ate|arl[oa]), (?:va|andrebbe) (?:spost|anticip|posticip)at[oa], rinviare, cambiare, corregge[rt]e, correzione, (?:moved|put|switched) (?:us|me|him|her|them) (?:on|onto|to), aggiornare, variazione, rettific[ao], nuovo orario, make that, (?:will|we|i|they) now (?:need|be|have), (?:pushed|put) back, brought forward, (?:flight|train|meeting) (?:has|was)(?: been)? (?:changed|moved|retimed),
  rebooked, re-?routed, riprotett[oaie], now (?:gets?|getting|comes?|coming) in, si puo (?:spostare|anticipare|posticipare), ritardare, slitt(?:a|are|at[oa]), delay (?:the|our|my),
  ho sbagliato, errata corrige, my mistake, (?:gave|sent) you the wrong`;
export const MOVES_BOOKING = anyOf`moved?, push(?:ed)?, changed?, reschedul(?:e|ed), postponed?, forward, (?:spost|anticip|posticip|rinvi|slitt)(?:a|are|ate|iamo|at[oa]|arl[oa])`;
export const ALTERS = anyOf`
  (?:cancel|annull|disd|amend|modif|reschedul|postpon|spost|posticip|anticipa|rettific|variazion|chang|cambi|corre[cgz]|updat|aggiorn|revoc|rinunc|storn|withdraw)[a-z]{0,7},
  moved?, no longer, non .{0,20}piu, won't, (?:call(?:ed)?|is) off, disregard, delayed, ritardo`;
/** Plain enough to outweigh a whole trip, written out as a new booking would be. "We change trains" is not. */
export const ALTERS_BOOKING = anyOf`
  ${ALTERS}(?: [^ \n]{1,16}){0,3} (?:l')?(?:${BOOKING}|request|richiesta|time|date|orario|data|following|below), ${BOOKING}\b[^\n]{0,120} ${ALTERS},
  (?:please|kindly|pls|must|need to|have to|prego di|preghiamo di|dev[oe]|dobbiamo) ${ALTERS}(?! (?:\d|tren|train)), (?:annull|cancell)(?:ate|iamo), ${ALTERS}(?=:), now (?:land|arriv|leav|get|need|be|at|on)[a-z]{0,3}, is now, off your`;
export const OFFERS_A_JOB = anyOf`(?:can|could) you (?:do|(?:pick|collect|take|drive) (?:me|us)), are you (?:free|available), (?:mi|ci) (?:prendete|venite a prendere), siete (?:liberi|disponibili)`;
/** A change only when the message also points to something already booked. */
export const CONTRASTS = anyOf`instead, as booked, everything else, now on, al posto, stesso orario, (?:hours?|minutes|mins?|days?|bit|little|an?|come|it|up) (?:earlier|later), (?:ora|minuti) (?:prima|dopo|piu tardi), (?:are|is) (?:the )?same, rather than, anziche, invece (?:di|che|d[ae]l[a-z]{0,2}), e non (?:piu|alle|in), non piu, (?:stays?|remains?) the same, (?:ora|orario?) ugual[ei], stessa ora, unchanged, invariat[oai]`;
export const HAS_A_BOOKING = anyOf`(?:my|our|the) (?:booking|reservation), [a-z]{3,15}'s (?:transfer|pick[- ]?up), (?:la|mia|nostra|alla) prenotazione`;
export const ALREADY_BOOKED = anyOf`${HAS_A_BOOKING}, booked, confirmed, everything else, prenotat[oa], confermat[oa], il resto`;
export const REST_UNCHANGED = anyOf`same (?:flight|time|day|date|pick[- ]?up|train), everything else, the rest (?:is|stays), unchanged, stess[oa] (?:volo|ora|orario|treno), (?:tutto|per) il resto, (?:orario|ora|destinazione) (?:resta|rimane), time (?:stays|remains), invariat[oaie]`;
export const REPLACES = anyOf`instead, rather than, al posto d[a-z]{1,4}, anziche, invece (?:di|che|d[ae]l[a-z]{0,2}), non piu`;
export const CONFIRMATION = anyOf`confirm(?:ed|ation), conferma(?:t[oa])?`;
export const CHANGE_SUBJECT = anyOf`delay(?:ed)?, ritardo, (?<!(?:crew|climate|shift) )changed?, amendment, amended, modification, modified, updated, revised, (?:cambio|spostamento)(?= (?:di )?(?:or(?:a|ario)|data|giorno|volo|treno|programma|indirizzo|hotel|destinazione|luogo|${BOOKING})\b|$), update, aggiornamento, wrong, sbagliat[oa], errore`;

/** Before a cancellation or change that is only possible, or refused. */
export const SUPPOSING = anyOf`
  if (?:i|we|you|they|the) (?!could|can|would)[a-z]{2,9}, in case, may, might, free, not(?= $), don't(?= $), should (?:i|we|you), ^ ?(?:need |want )?to(?= ), you can(?= ), able to,
  se (?:dovess[a-z]{1,3}|devo|dobbiamo), in caso, nel caso, eventual[a-z]{1,6}, non(?= $), ^ ?per(?= $), puo(?= $), senza, forse, maybe, perhaps`;

export const AUTOMATIC_SUBJECT = anyOf`automatic reply, auto[- ]?reply, ^out of (?:the )?office, undeliver(?:able|ed), delivery status, risposta automatica, ^fuori (?:ufficio|sede), mancato recapito, ^(?:read|letto)(?=:)`;
/** Office matters that a booking also mentions in passing. */
export const SAID_IN_BOOKINGS = anyOf`
  invoices?, receipt, payment, was (?:fantastic|wonderful|great|excellent|perfect), your (?:web)?site, fattur[ae], ricevuta, pagamento, bonifico, complimenti, offerta, dimenticat[oai]`;
export const OFFICE_MATTER = anyOf`
  ${SAID_IN_BOOKINGS}, statement, remittance, newsletter, webinar, application, cv, password, verification, review, feedback, complaint, lost, partnership, (?:left|forgot(?:ten)?) (?:my|a|an|his|her|our), seo, software, marketing, demo, (?:aver|ho|ha) lasciato(?! (?:quest|i seguenti|i suoi dati|un messaggio|il seguente)), promozione,
  estratto conto, sollecito, candidatura, curriculum, recensione, reclamo, smarrit[oai], collaborazione, leasing, proponiamo, offriamo, we offer, si comunica, ordinanza, gentile cliente, dear customer, f24, buste paga, multa, verbale, gomme, pneumatici, assicurazione, insurance, polizza, tagliando, revisione, scadenza, ringraziament[oi],
  followers, sponsored, media kit, collab(?:oration)?, refund, an explanation, rimborso, disservizio, spiegazioni, your (?:domain|subscription), renews?, abbonamento, rinnovo,
  survey, questionnaire, thesis, sondaggio, questionario, sponsorizzazione, code of conduct, this alert, your mailbox, unsubscribe, disiscriviti, (?:vi|le) ricordiamo, cari associati, si informa, opt out, verify your`;
/** Notices from suppliers and the town hall, which also have dates and places. */
export const SUPPLIERS_MATTER = anyOf`sara addebitat[oa], direct debit, road closures?, ordinanza, chiusura (?:al traffico|(?:delle )?strade), divieto di (?:transito|sosta), ritirare il (?:mezzo|veicolo), sinistro, perizia`;
export const ASKS = anyOf`
  book, reserve, arrange, organi[sz]e, needs?, requires?, would like, quote, price, rates?, cost, (?:do|can|could|would) you, looking for, prezz[oi], cost[oi], tariff[ae], volevo, avete, potete, fate, availab[a-z]{2,5}, how much, pick (?:me|us|him|her|them) up, collect,
  prenot(?:are|o|i|ate), riservare, gradire(?:i|mmo), bisogno, serv(?:e|irebbe|ono), vorre(?:i|mmo), (?:ri)?chied(?:o|iamo), preventivo, disponibilita, quanto (?:costa|viene), prender[a-z]{1,2}, (?:can|could|may) (?:i|we) (?:have|get|order|ask for), (?:i|we)(?:'d| should) like, (?:i|we) want, please (?:send|meet|take), si (?:ri)?chiede, necessit(?:a|o|iamo), occorre, desider(?:o|erei|iamo),
  requesting, (?:prego|pregasi|vogliate) [a-z]{4,10}re`;
export const ACCEPTS = anyOf`go ahead, (?:i|we)(?:'ll| will) (?:take|go (?:with|for)), lock it in, (?:prendiamo|scegliamo) (?:il|la), that works, let's do it, (?:please|i|we|to) (?:confirm|accept|book|proceed), book it, (?:is|that's|sounds) (?:fine|good|ok), conferm(?:o|iamo), accett(?:o|iamo), proced[a-z]{1,4}, va bene, prenot(?:o|ate|iamo)`;
export const ABOUT_A_TRIP = BOOKING;
export const ASKS_FOR_A_CAR = anyOf`
  ${ASKS} (?:di )?(?:an?|another|una?|un'altra)[ '](?:(?:private|large|big|small|luxury|executive) )?${VEHICLE}, (?:like|want|wish) to (?:book|reserve), (?:vorre(?:i|mmo)|desider[a-z]{1,4}) prenotare, si richiede ${VEHICLE},
  new (?:booking|reservation|request), nuova (?:prenotazione|richiesta)`;
