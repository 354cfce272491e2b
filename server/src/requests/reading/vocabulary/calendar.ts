import { anyOf } from '../patterns';

export const MONTH = anyOf`
  january, february, march, april, may, june, july, august, september, october, november, december,
  gennaio, febbraio, marzo, aprile, maggio, giugno, luglio, agosto, settembre, ottobre, novembre, dicembre,
  jan, feb, mar, apr, jun, jul, aug, sept, sep, oct, nov, dec, gen, mag, giu, lug, ago, set, ott, dic`;

/** From Sunday, as `Date` counts them. */
export const WEEKDAYS = [
  anyOf`sunday, domenica`,
  anyOf`monday, lunedi'?`,
  anyOf`tuesday, martedi'?`,
  anyOf`wednesday, mercoledi'?`,
  anyOf`thursday, giovedi'?`,
  anyOf`friday, venerdi'?`,
  anyOf`saturday, sabato`,
];
export const SHORT_WEEKDAYS = [
  anyOf`sun, dom`,
  anyOf`mon, lun`,
  anyOf`tues?, mart?`,
  anyOf`weds?, merc?`,
  anyOf`thu(?:rs?)?, giov?`,
  anyOf`fri, ven`,
  anyOf`sat, sab`,
];

/** By the number of days from today. */
export const NEAR_DAYS = [
  anyOf`today, tonight, this (?:morning|afternoon|evening), oggi, stasera, stamattina, stamani, quest[ao] (?:sera|mattina|pomeriggio)`,
  anyOf`tomm?orr?ow, tmrw?, tmw, 2moro, dmn, domani(?! l'altro), domattina`,
  anyOf`day after tomorrow, dopo ?domani, domani l'altro`,
];

/** By month and day. */
export const HOLIDAYS: Record<string, string> = {
  '01-01': anyOf`new year'?s day, primo dell'anno`,
  '02-14': anyOf`valentine'?s (?:day|night), (?:giorno|sera|cena) di san valentino`,
  '08-15': anyOf`(?:a|per|on|(?:giorno|mattina|sera|pranzo) di) ferragosto`,
  '12-24': anyOf`christmas eve, vigilia di natale`,
  '12-25': anyOf`christmas (?:day|morning), (?:a|per|(?:giorno|mattina|pranzo) di) natale`,
  '12-26': anyOf`boxing day, (?:giorno|mattina) di santo stefano`,
  '12-31': anyOf`new year'?s eve, ultimo dell'anno, (?:sera|cenone) di (?:san silvestro|capodanno)`,
};

export const FIRST_DAY = anyOf`(?:first|arrival|check-in) (?:day|morning), primo giorno, giorno (?:di |dell')arrivo`;
export const LAST_DAY = anyOf`(?:last|final|check-out) (?:day|morning), ultimo giorno`;
export const NEXT_MONTH = anyOf`(?:of )?next month, del (?:mese prossimo|prossimo mese)`;
export const NEXT_DAY = anyOf`(?:next|following) (?:day|morning|evening), day after, (?:giorno|mattina|mattino|sera) (?:dopo|seguente|successiv[oa]), indomani`;
export const PREVIOUS_DAY = anyOf`(?:day|evening|night) before, previous (?:day|evening), (?:giorno|sera) (?:prima|precedente), vigilia`;
export const LATER_DAY = anyOf`days, weeks?, nights, giorni, settiman[ae], notti, date, data`;
export const NEXT_WEEK = anyOf`next week, prossima settimana, settimana prossima`;
export const PAST = anyOf`last, scors[oa], passat[oa], buona?, happy, nice, good, great, ogni, every`;

export const MORNING = anyOf`morning, mattina, mattino, domattina, stamattina, stamani, (?<=l')alba`;
export const LATE_DAY = anyOf`afternoon, evening, tonight, dinner, pomeriggio, sera, serata, stasera, cena`;
export const NIGHT = anyOf`night, notte, stanotte`;
export const NIGHT_OUT = anyOf`${NIGHT}, tonight, evening, (?<!\ba )late, early, party(?! of), wedding, (?:night)?club, disco(?:teca)?, concerto?, sera(?:ta)?, stasera, festa, matrimonio, notturn[oa], presto, tardi, sunrise, (?<=l')alba`;
export const EVENING_OUTING = anyOf`dinner, cena, restaurant, ristorante, trattoria, osteria, pizzeria, concerto?, the opera, aperitivo, gala`;
export const NOON = anyOf`(?:12 )?noon, midday, mezzogiorno`;
export const MIDNIGHT = anyOf`(?:12 )?midnight, mezzanotte`;
export const BEFORE_HOUR = anyOf`alle ore, dalle ore, ore, alle, dalle, delle, (?:per|x|verso|entro|tra|fra) le, h, at, around, about, between, say, (?:diciamo|facciamo|direi) le, intorno le, klo?, um, tipo, sulle`;

export const MINUTE_WORDS: Record<string, number> = {
  'un quarto': 15,
  quarter: 15,
  mezza: 30,
  mezzo: 30,
  half: 30,
  'tre quarti': 45,
  cinque: 5,
  dieci: 10,
  quindici: 15,
  venti: 20,
  trenta: 30,
  quaranta: 40,
  quarantacinque: 45,
  cinquanta: 50,
  venticinque: 25,
  trentacinque: 35,
  five: 5,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  'twenty five': 25,
  thirty: 30,
  forty: 40,
  'forty five': 45,
  fifty: 50,
};

/** Directly before a date or time that is not the trip's. */
export const DEADLINE = anyOf`
  (?<!ready |road |ship |outside |reaches |leave |away |off |depart |out )by, until, till, through, before, after, since, (?<!leav(?:e|ing) no later )than, entro, fino, (?<!giorno |mattina |sera )dopo, thank(?:s| you) for, grazie (?:ancora )?per, (?<!la )prima d[a-z]{1,4}, scade, expires?, born, nat[oa], (?:sono|siamo|e) stat[oaie] [a-z' ]{3,25} il, (?:i|we) (?:was|were) [a-z' ]{3,25} on, dated,
  (?:booked|sent|submitted|issued|created|received|placed|paid)(?: on| at)?, (?:inviat|ricevut|compilat|emess|creat)[oa](?: il)?, (?:fatt|effettuat|pagat)[oa](?!:),
  (?:telefonata|mail|preventivo|ordine|accordi) (?:di|del), (?:(?<!lobby |crew )call|spoke|earlier|confirm|reply|know), (?:fattura|ordine|ordine di servizio|determina|delibera|contratto|offerta|preventivo|prot\.?|ricevuta|lettera|circolare) (?:(?:n|nr|num)[.°]? ?)?(?:[a-z]{0,4}[\d/-]{1,12} )?del, (?:e-?mail|message|letter|quote|quotation|invoice|call) of, last (?:year|time|month),?(?: on)?, (?:anno|mese) scorso,?, scorso (?:anno|mese),?, (?:ultima|altra|scorsa) volta,?,
  instead of(?: at| on)?, rather than(?: at| on)?, invece (?:che|di|del|delle), anziche, (?:and )?not(?: at| on)?, non(?: piu)?, (?<=\()(?:was|era), previously, originally, precedente`;
export const UNSETTLED = anyOf`
  tbc, tbd, tba, to be (?:confirmed|advised|decided), da (?:definire|confermare|stabilire|comunicare), week of, settimana del, sometime, probably, maybe, perhaps, forse, probabilmente,
  not sure, (?:don't|do not) know, non (?:lo )?(?:so|sappiamo)`;
export const OPEN_DAY = anyOf`
  non (?:[a-z]{2,8} ){1,2}ancora (?:[a-z]{4,10} )?(?:il giorno|la data|quale giorno|che giorno), (?:giorno|data) (?:e )?(?:ancora )?da (?:fissare|definire|decidere|stabilire),
  (?:haven't|have not|hasn't|not yet|don't|do not) (?:yet )?(?:decided|chosen|fixed|picked|settled|know) (?:on |yet )?(?:the|which|a|what) (?:exact )?(?:day|date)(?! (?:of|for) (?:the |our )?return)`;
export const OPEN_TIME = anyOf`(?:orario|ora|time) (?:e |is )?(?:ancora |still )?${UNSETTLED}, what time(?! ?:), (?:suggest|advise|recommend|propose) (?:a|the)(?: [a-z-]{3,8})? time, (?:che|quale) or(?:a|ario)(?! ?:), (?:ditemi|diteci|decidete|(?<!l[oa] )fate) voi, when (?:must|should|do) (?:we|i), (?:regolatevi|calcolate|valutate|vedete|stabilite|scegliete) voi, consigliate(?:mi|ci)?, you tell (?:me|us), up to you, leave (?:it|that|the [a-z -]{4,15}) to you`;
export const LAST_TIME = anyOf`last (?:time|year|month|week), l'(?:ultima|altra) volta, la (?:scorsa volta|volta scorsa), l'anno scorso, di solito, (?:you|we|i) (?:usually|normally)`;
export const THIS_TIME = anyOf`this (?:time|year), now, but, so, again, need, like, stavolta, questa volta, quest'anno, ora, ma, quindi, di nuovo, serve, vorre(?:i|mmo)`;
export const WILL_TELL = anyOf`(?:will|ll) (?:tell|confirm|send|know|let you know|advise|call|pay), (?:faro|faremo|faccio|fara) sapere, (?:comunicher|confermer|sapr|dir|mander|chiamer|pagher)(?:o|a|emo)`;
export const SECOND_THOUGHT = anyOf`or, otherwise, alternatively, actually, sorry, make (?:it|that), o, oppure, altrimenti, anzi, in alternativa, scusa(?:te)?, meglio`;
