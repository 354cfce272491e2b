import { anyOf } from '../patterns';

export const TITLE = anyOf`
  mrs, mr, ms, miss, dr\.ssa, dr, sir, lady, professor(?:e|essa)?, prof\.ssa, prof, sig\.ra, sig\.na, sig\.ri, sigg, sig, signor[aei]?,
  dott\.ssa, dottor(?:e|essa)?, dott, ingegnere?, ing, avvocato, avv, arch, geom, rag, maestro, (?<=l')on, captain, capt, cpt, don, suor, mme, herr, frau, fam, famiglia`;

/** Introduces the person who travels. */
export const TRAVELLER = anyOf`
  guests?, clients?, customers?, passengers?, travell?ers?, pax, colleague, boss, ceo, cfo, director, president, manager, speaker, artist, buyer, mother, father, mum, mom, dad, son, daughter, name of, under, sign(?: saying| for| reading)?, cartello(?: con scritto)?, contact, referente, cognome, surname, nome, name, si chiama, regista, bride, groom, leader, capogruppo, author, autore, autrice, scrittore, scrittrice, giornalista, giocatore, cantante, tecnico, titolare, engineer, chairman, friend, amic[oa], sposa, nominativo, notaio, attrice, attore, onorevole, wife, husband, sister, brother, moglie, marito, sorella, fratello,
  ospit[ei], client[ei], passegger[oaie], collega, direttore, direttrice, presidente, delegato, relatore, relatrice, artista, consulente, madre, padre, mamma, papa, figli[oa], zi[oa], nonn[oa], a nome(?: di)?, a bordo`;

/** Follows the name of the person who travels. */
export const TRAVELS = anyOf`(?:who |che )?(?:will|needs|is (?:visiting|due|in|arriving|landing|flying|coming|travell?ing|staying)|arrives|arriving|landing|in arrivo|lands|flies|arriv(?:a|era)|atterr(?:a|era)|part(?:e|ira)|deve|ha bisogno)`;

export const SELF = anyOf`my name is, name is, name's, i am, i'm, this is, it's, mi chiamo, sono`;

export const SURNAME_LINK = anyOf`van, von, der, den, de, del, della, dal, dalla, degli, di, da, dos, du, la, le, lo, al, el, bin, ter`;

/** A sender's name with one of these is a firm's or a desk's. */
export const ORGANISATION = anyOf`
  hotel, resort, relais, villa, palazzo, concierge, reception, ricevimento, front, desk, office, ufficio, segreteria, amministrazione, direzione, studio, travel, viaggi, tours?, agency, agenzia,
  bookings?, prenotazioni, reservations?, info, team, staff, support, services?, servizi, partners?, group, events?, eventi, weddings?, website, sito, web, wordpress, forms?, noreply, reply, ncc, limo, transfers?,
  advisor, redazione, rental, autoservizi, autonoleggio, noleggio, taxi, apartments?, agriturismo, universita, istituto, clinica, assistenza, operations, ops, produzione, productions?, logistica, congressi, affiliates?, dmc, company, dispatch, manager, assistant, assistente, director, responsabile, srl, spa, snc, sas, ltd, llc, llp, inc, gmbh, fondazione, associazione, club, sent, inviato`;

export const PEOPLE = anyOf`pax, ppl, people, persons?, passengers?, guests, travell?ers, clients, colleagues, friends, ladies, wom[ae]ns?, executives, managers, delegates, crew, students, engineers, visitors, [a-z]{3,10}(?:ists|isti), musicians, partners, buyers?, doctors, directors, teachers,  docenti, medici, dipendenti, atleti, invitati, girls, guys, lads, golfers, tecnici, signor[ei], turisti, studenti, person[ae], pers, passegger[oaie], ospiti, clienti, colleghi, amic(?:i|he), ragazz[ei], dirigenti, relatori, partecipanti`;
export const ADULTS = anyOf`adults?, adult[oia], adt, adl`;
export const CHILDREN = anyOf`child, childrens?, kids?, infants?, bab(?:y|ies), toddlers?, teens?, teenagers?, chd, inf, bambin[oaie], bimb[oaie], neonat[oaie], ragazz[oaie], figli`;
export const EQUIPMENT = anyOf`seats?, car seats?, boosters?, bags?, (?:suit)?cases?, luggages?, pieces?, large, big, small, hours?, minutes?, days?, nights?, years?, valig[a-z]{1,2}, bagagli, trolley, ore, minuti, giorni, anni, posti`;
export const PARTNER = anyOf`wife, husband, partner, girlfriend, boyfriend, colleague, friend, assistant, aide, cousin, aunt, niece, nephew, nuora, genero, nipote, cognat[oa], cugin[oa], zi[oa], mamma, papa, fidanzat[oa], fiancee?, spouse, mum, mom, dad, mother, father, sister, brother, son, daughter, moglie, marito, signora, consorte, compagn[oa], soci[oa], collega, amic[oa], assistente, madre, padre, sorella, fratello, figli[oa], badante, accompagnatore`;
export const COMPANIONS = anyOf`${PEOPLE}, ${CHILDREN}, assistants, others, staff, assistenti, collaboratori, accompagnatori`;
export const WE_ARE = anyOf`(?:siamo|saremo|saremmo|viaggiamo)(?: [a-z]{4,8})?(?: in)?, (?:sono|saranno|viaggiano|andar[a-z]{1,2}|andiamo|partiamo|arriviamo) in, we are, we're, we(?: will|'ll) be, they are, (?:party|group|family) of, (?:gruppo|famiglia) di`;
export const TOTAL = anyOf`total(?: of)?, in all, altogether, totale, in tutto, tot`;
export const ALONE = anyOf`alone, (?:just|only) (?:me|myself|him|her), me only, by (?:my|him|her)self, on (?:my|his|her) own, travell?ing solo, da sol[oa], sol[oa] (?:io|lui|lei|per me), io sol[oa], (?:vengo|viaggio|viaggia|sono|saro) sol[oa], unic[oa] passegger[oa]`;
export const CAPACITY = anyOf`max, maximum, up to, massimo, fino a`;

/** Before digits that are no phone to call. */
export const NOT_A_PHONE = anyOf`fax, f, iva, p\.i, vat, c\.f, cf, iban, rea, ref, reference, rif, order, ordine, po, pratica, booking, prenotazione, invoice, fattura, codice, code, id, ticket, cig, commessa`;
