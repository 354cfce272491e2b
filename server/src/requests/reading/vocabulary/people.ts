import { anyOf } from '../patterns';

export const SHORT_TITLE = anyOf`
  mrs, mr, ms, com\.te, dr\.ssa, dr, prof\.ssa, prof, sig\.ra, sig\.na, sig\.ri, sigg, sig, dott\.ssa, dott, ing, avv, arch, geom, rag, cav, comm, mons, m°, (?<=l')on, capt, cpt, rev, mme, fam, fr, sr, hon, h\.e, s\.e, mag, dipl, mlle, sra, mx,
  sen, amb, cons, pres, dottssa, cllr, lt, cdr, sgt, maj, (?:amm|magg)(?=\.), cap(?=\.)`;
/** A full stop after one of these ends the sentence. */
export const SPELLED_TITLE = anyOf`
  miss, sir, lady, lord, dame, professor(?:e|essa)?, signor[aei]?, signorina, dottor(?:e|essa)?, ingegnere?, avvocato, architetto, notaio, maestro, monsignor, captain, don, suor, madame?, monsieur, herr, frau, famiglia,
  commissioner, senator, ambassador, minister, judge, justice, councillor, rabbi, reverend, cardinale?, colonel, admiral, baroness, countess, sheikha?, chef, senat(?:ore|rice), onorevole, contessa, cavaliere?, commendatore?`;
/** Titles only directly before a name, since most are also words for relatives. */
export const RELIGIOUS_TITLE = anyOf`father, sister, brother, mother, padre, madre, fra, pastor, bishop, imam, pandit, swami`;
export const TITLE = anyOf`${SPELLED_TITLE}, ${SHORT_TITLE}`;

/** Any trade, known by its ending: "our senior photographer", "il nostro importatore". */
export const OCCUPATION = anyOf`
  (?:our|my|(?<=for )the) (?:[a-z]{3,12} )??[a-z]{3,12}(?:er|or|ist|ant|ian|ess),
  (?:nostr[oa]|(?<=per )(?:il|la|lo)) [a-z]{2,12}(?:ista|ore|rice|ante|ente)`;

/** Introduces the person who travels. */
export const TRAVELLER = anyOf`
  guests?, clients?, customers?, passengers?, travell?ers?, pax, colleague, boss, director, president, manager, speaker, artist, buyer, mother, father, mum, mom, dad, son, daughter, name of, under, sign(?: saying| for| reading)?, cartello(?: con scritto)?, contact, referente, cognome, surname, nome, name, si chiama, regista, bride, groom, leader, capogruppo, author, autore, autrice, scrittore, scrittrice, giornalista, giocatore, cantante, tecnico, titolare, engineer, chairman, friend, amic[oa], sposa, nominativo, member, vp, c[efimot]o, attrice, attore, onorevole, wife, husband, sister, brother, moglie, marito, sorella, fratello,
  ospit[ei], client[ei], passegger[oaie], collega, direttore, direttrice, presidente, delegato, relatore, relatrice, artista, consulente, madre, padre, mamma, papa, figli[oa], zi[oa], nonn[oa], a nome(?: di)?, a bordo, lead, patient, paziente, sposo, suocer[oa], nipote, aunt, uncle, niece, nephew, grand(?:mother|father|son|daughter), (?:famiglia|gruppo) di, family of, (?:headed|led) by, guidat[oaie] da, ministro, sottosegretario, senatore, sindaco, assessore, rettore, vescovo, ambasciatore, amministratore, minister, ambassador, senator, mayor, bishop, judge, capo ?squadra,
  skipper, capo ?(?:fila|gita|team|delegazione), group, chiedere di, ask for, pupil, student, (?:placard|board|sign) should (?:read|say)`;

/** Comes before the passenger's name, with at most a noun for their role between. */
export const NAMES_PASSENGER = anyOf`
  (?:it's|is) for, travell?ing(?: is|(?=:)), be driving, (?:name )?board, placard, look for, is called, in the car, vip,
  (?<=^ ?|servizio |corsa |auto |prenotazione )e per, viagg(?:ia|era), viaggiare sara, sale, cartello scrivete, cercate, trasportare e, in auto ci sara, trasportate, (?:lui|lei) e, per conto, si tratta, a favore di, riferimento a`;

/** Follows the name of the person who travels. */
export const TRAVELS = anyOf`(?:who |che )?(?:will|needs|is (?:the passenger|visiting|due|in|arriving|landing|flying|coming|travell?ing|staying)|arrives|arriving|landing|in arrivo|lands|flies|arriv(?:a|era)|atterr(?:a|era)|part(?:e|ira)|gets in|would like|has to|leaves|departs|sbarca|scende|viaggia|vorrebbe|giunge|dovra|necessita|deve|ha bisogno)`;

/** The writer asks for a car for somebody else. */
export const SOMEONE_ELSE_RIDES = anyOf`
  he, she, him, his, her, them, they, their, our (?:guest|client|member)s?, behalf, lui, loro, su[oa], ospit[ei],
  (?:prender|portar|accompagnar|condur|prelevar|attender|aspettar|recuperar|chiama(?:r|te)?)l[oaie], (?:va|vanno|andrebbe(?:ro)?) [a-z]{3,12}[ts][oaie]`;

/** The writer is in the car. */
export const WRITER_TRAVELS = anyOf`
  (?:pick|collect|take|bring|drive|drop|meet|fetch|carry|get|of|just) (?:us|me), myself, (?:we|i)(?:'ll| will)? (?:arrive|land|fly|travel|come|dock|stay), we(?: are|'re) (?:a family|\d|[a-z]{3,5} friends|staying|arriving|flying|travell?ing), (?:my|our) (?:flight|train|ship),
  (?:portar|prender|accompagnar|venir)[cm]i, [cm]i (?:port|prend|venit)[a-z]{1,6}, (?:atterr|arriv|part|and|viagg|allogg)iamo, atterro, parto, partirei, vado, dovremmo, (?:siamo|saremo) in, io ed?, con me`;

/** Introduces someone who drives, is visited, pays or gave advice. */
export const NOT_TRAVELLING = anyOf`
  driver, autista, studio(?: del(?:la|l)?)?, (?<!(?:guidat|compost)[oaie] )da(?:l|lla|ll)?, (?:meeting|appointment|spoke|spoken|agreed) with, (?:appuntamento|visita|incontro|parlato|accordi) con,
  to see, attention of, attenzione d(?:i|el|ella), (?:recommended|requested|approved|authori[sz]ed) by, (?:invoice|bill) to`;

/** In a sentence about the person who passed on the company's name. */
export const REFERRAL = anyOf`recommended, referred, (?:gave|given to) (?:me|us), your (?:name|details|number) from, consigliat[oi], su (?:consiglio|indicazione|suggerimento), vostro (?:nome|numero|contatto|indirizzo|nominativo), suggested you`;

export const SELF = anyOf`my name is, name is, name's, i am, i'm, this is, it's, mi chiamo, sono`;

export const SURNAME_LINK = anyOf`van, von, der, den, de, del, della, dal, dalla, degli, di, da, dos, du, la, le, lo, al, el, bin, ter`;

/** A sender's name with one of these is a firm's or a desk's. */
export const ORGANISATION = anyOf`
  hotel, resort, relais, villa, palazzo, concierge, reception, ricevimento, front, desk, office, ufficio, segreteria, amministrazione, direzione, studio, travel, viaggi, tours?, agency, agenzia,
  bookings?, prenotazioni, reservations?, info, team, staff, support, services?, servizi, partners?, group, events?, eventi, weddings?, website, sito, web, wordpress, forms?, noreply, reply, ncc, limo, transfers?,
  advisor, redazione, rental, autoservizi, autonoleggio, noleggio, taxi, apartments?, agriturismo, universita, istituto, clinica, assistenza, operations, ops, produzione, productions?, logistica, congressi, affiliates?, dmc, company, dispatch, manager, assistant, assistente, director, responsabile, srl, spa, snc, sas, ltd, llc, llp, inc, gmbh, fondazione, associazione, club, sent, inviato,
  camping, campeggio, b&b, albergo, residence, locanda, masseria, tenuta, ristorante, cantina, teatro, museo, parrocchia, comune, scuola, poliambulatorio, ospedale, cooperativa, consorzio, festival, desk,
  care, unit, dept, department, centre, center, admin, logistics, hospitality, ospitalita, operativo, centrale, trasferte, acquisti, accettazione, committee, organizzazione`;

export const PEOPLE = anyOf`pax, ppl, people, persons?, passengers?, guests, travell?ers, clients, colleagues, friends, ladies, wom[ae]ns?, executives, managers, delegates, crew, students, engineers, visitors, [a-z]{3,10}(?:ists|isti), musicians, partners, buyers?, doctors, directors, teachers,  docenti, medici, dipendenti, atleti, invitati, girls, guys, lads, golfers, tecnici, signor[ei], turisti, studenti, person[ae], pers, passegger[oaie], ospiti, clienti, collegh[ie], pp, amic(?:i|he), ragazz[ei], dirigenti, relatori, partecipanti, speakers, lawyers, professors, nurses, players, pilots, members, gentlemen, men, seniors, pilgrims, attendees, participants, viaggiatori, avvocati, ingegneri, professori, consiglieri, suore, anziani, operai, marittimi, testimoni, agenti, pensionati, giocatori, delegati, americans, germans, american[ie], tedesch[ie], inglesi, francesi, giapponesi, cinesi, stranieri, svizzeri, px, (?:oland|sved|norveg|dan|canad|irland|portogh)esi, spagnol[ie], russ[ie], turchi, australian[ie], brasilian[ie]`;
export const ADULTS = anyOf`adults?, adult[oia], adt, adl, (?<=\d ?)ad(?= ?[+,]| e ), grown-?ups?`;
export const CHILDREN = anyOf`child, childrens?, kids?, infants?, bab(?:y|ies), toddlers?, teens?, teenagers?, youths?, juniors?, gemell[ie], twins, chd, inf, bambin[oaie], bimb[oaie], neonat[oaie], ragazz[oaie], figli, childs, grand(?:child|children|kids?|sons?|daughters?), sons, daughters, boys?, little ones?, minors?, newborns?, chld, figlie, nipot(?:i|in[oaie]), ragazzin[oaie], minor[ei], lattant[ei]`;
export const EQUIPMENT = anyOf`seats?, car seats?, boosters?, bags?, (?:suit)?cases?, luggages?, pieces?, large, big, small, hours?, minutes?, days?, nights?, years?, valig[a-z]{1,2}, bagagli, trolley, ore, minuti, giorni, anni, posti, valises?, baggages?, backpacks?, carry-ons?, strollers?, prams?, pushchairs?, bugg(?:y|ies), wheelchairs?, dogs?, cats?, bikes?, skis, lot, bagaglio, bors(?:[ae]|on[ei]), zain[oi], passeggin[oi], seggiolin[oi], carrozzin[ae], can[ei], cagnolin[oi], gatt[oi], bici, biciclett[ae], bicycles?, sci, sacch[ei], sacca, scatol[a-z]{1,3}, pacchi, colli, boxes, sets?, golf, cellos?, guitars?, instruments?, strumenti, stops?, soste, tappe, cars, vans, transfers, drivers, scooters?, e-bikes?, [a-z]{3,5}boards?, trunks?, holdalls?, rucksacks?, crates?, valig[a-z]{3,5}, tavole, casse, kg, mesi, months?, weeks?, settimane`;
export const PARTNER = anyOf`wife, husband, partner, girlfriend, boyfriend, colleague, friend, assistant, aide, cousin, aunt, niece, nephew, nuora, genero, nipote, cognat[oa], cugin[oa], zi[oa], mamma, papa, fidanzat[oa], fiancee?, spouse, mam, mum, mom, dad, mother, father, sister, brother, son, daughter, moglie, marito, signora, consorte, compagn[oa], soci[oa], collega, amic[oa], assistente, madre, padre, sorella, fratello, figli[oa], badante, accompagnatore, editor, agent, publicist, interpreter, secretary, pa, carer, nurse, companion, bodyguard, engineer, advis[eo]r, (?<=(?:mi|su)[oa] )ragazz[oa], associate, co-?worker, boss, uncle, grand(?:mother|father|son|daughter), interprete, segretari[oa], collaborat(?:ore|rice), accompagnatrice, infermier[ae], suocer[oa], nonn[oa], addett[oa] stampa, (?<=(?:his|her|my|su[oa]|mi[oa]) )[a-z]{3,10}(?:ista?|atore|atrice), familiare, parente, operat(?:ore|rice), photographer, consultant, co-[a-z]{3,10}, cofounder, (?:room|flat)mate, docente, sig\.ra(?=[,.]), praticante, physio, helper, caregiver, analyst, (?<=(?:his|her|su[oa]) )(?:manager|coach)`;
export const ESCORT = anyOf`guide, escort, leader, coach, teacher, nanny, manager, guida, maestr[oa], allenatore, insegnante, capogruppo, tata, autore`;
export const ONE_PERSON = anyOf`baby, toddler, child, client, guest, director, architect, lawyer, photographer, bambin[oa], bimb[oa], cliente, committente, ospite, dirett(?:ore|rice), presidente, titolare, architetto, avvocato, ingegnere, fotograf[oa], tecnico, infant, neonat[oa], c[efot]o, chairman, president, bride, groom, spos[oa], agente, artist, student, pupil, patient, participant`;
export const PAIR_NOUN = anyOf`(?:grand)?parents, in-laws, twins, couple(?! of), genitori, suoceri, nonni, coniugi, sposi, coppia(?! di auto)`;
export const GROUP_NOUN = anyOf`family, famiglia, team, group, gruppo, party, delegation, delegazione, entourage, seguito, wives, husbands, mogli, mariti`;
export const POSSESSIVE = anyOf`my, our, his, her, their, mi[oae], miei, su[oae], suoi, nostr[oaie], loro`;
/** Any trade in the plural, known by its ending. */
export const TRADESPEOPLE = String.raw`(?!${EQUIPMENT}\b)[a-z]{2,12}(?:(?<=[a-z]{3})andi|[at]tori|itori|trici|ieri|anti|ulenti|ians|ants|tors|[hknrg]ers)`;
export const COMPANIONS = anyOf`${PEOPLE}, ${CHILDREN}, assistants, others, staff, assistenti, collaboratori, accompagnatori, sisters, brothers, cousins, nieces, nephews, aunts, mates, co-?workers, associates, relatives, sorelle, fratelli, cugin[ie], soci, parenti, familiari, troupe, mums, moms, mothers, dads, grandparents, mamme, nonni, insegnanti, companions, advis[eo]rs, aides, bodyguards, consorelle, confratelli, funzionari, (?:on|off)-signers, skiers, senior citizens, ufficiali, arbitri, committenti, staffs, officials, employees`;
export const WE_ARE = anyOf`(?<=[.,] )still, (?:siamo|saremo|saremmo|viaggiamo)(?: [a-z]{4,12})?(?: in)?, (?:sono|saranno|viaggiano|andar[a-z]{1,2}|andiamo|partiamo|arriviamo|si e|a bordo) in, (?:andiamo|andare|veniamo|partiamo|saliamo)(?: [a-z]{1,12}){0,3} in, in(?= (?:[2-8]|due|tre|quattro|cinque|sei|sette|otto)(?:[,.?!]|\n| (?:da|dal|dall|a|alle|con|per|[a-z]{2,10}mo)\b)), we are, we're, we(?: will|'ll) be, they are, (?:party|group|family|delegation|team|crew) of, (?:gruppo|famiglia|delegazione|comitiva|squadra|equipaggio) di, tavolo da`;
export const TOTAL = anyOf`total(?: of)?, in all, altogether, totale, in tutto, tot`;
export const ALONE = anyOf`alone, (?:just|only) (?:me|myself|him(?:self)?|her(?:self)?), no other passengers, nobody else, accompagnator[ei]: (?:no|nessuno), me only, by (?:my|him|her)self, on (?:my|his|her) own, travell?ing solo, da sol[oa], sol[oa] (?:io|lui|lei|per me), io sol[oa], (?:vengo|vado|parto|arrivo|viaggio|viaggia|viaggera|sono?|saro|sara|sempre|arriva|giunge|parte|viene) sol[oa], e sola(?! andata), non e accompagnat[oa], (?:senza|nessun|non h[ao]) accompagnator[ei], for (?:my|him|her)self(?!,| (?:and|with|plus)\b), (?:solo un'? ?ospite|(?:only|just) one guest), unic[oa] passegger[oa], passegger[oa] unic[oa], (?:sole|only|single) (?:passenger|pax), unaccompanied, (?:single|solo|lone) travell?er, e solo(?=[,.]), e uno solo, (?<=[.?!,] |\()sol[oa](?=[.,)]), (?<!(?:and|with|plus) )one (?:gentleman|lady|guest|client|pupil|patient), va sol[oa]`;
export const CAPACITY = anyOf`max, maximum, up to, (?<!teatro |circo )massimo, fino a`;

/** Before digits that are no phone to call. */
export const NOT_A_PHONE = anyOf`fax, f, iva, p\.i, vat, be, c\.f, cf, iban, rea, ref, reference, rif, order, ordine, po, pratica, booking, prenotazione, invoice, fattura, codice, code, id, ticket, cig, commessa, (?:hk|dk|ss|kk|tk) ?\d`;
/** Whose number reaches neither the passenger nor the writer. */
export const THIRD_PARTY = anyOf`host, landlord, landlady, caretaker, support, help(?:line| desk|(?=:)), customer (?:service|care), call cent(?:er|re), assistenza, servizio clienti, custode, numero verde, (?:our|the) guide, la guida`;
