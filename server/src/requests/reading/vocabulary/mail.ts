import { anyOf } from '../patterns';

export const FORWARD_PREFIX = anyOf`fwd?, i, inoltro, wg, tr, rv`;
export const REPLY_PREFIX = anyOf`re, r, rif, aw`;
export const FORWARD_MARK = anyOf`forwarded message, messaggio inoltrato`;
export const ORIGINAL_MARK = anyOf`original message, messaggio originale`;
export const WROTE = anyOf`wrote, ha scritto, a ecrit, schrieb`;

export const FROM_HEADER = anyOf`from, da, von, de, mittente`;
export const DATE_HEADER = anyOf`date, sent, data, inviato, gesendet, datum, envoye, enviado, fecha`;
export const SUBJECT_HEADER = anyOf`subject, oggetto, ogg, betreff, objet, asunto`;
export const OTHER_HEADER = anyOf`to, a, an, cc, reply-to, rispondi a, importance, priorita, destinatario, ccn, bcc, rispondi-a, organization, organizzazione, para, pour`;

export const GREETING = anyOf`dear, hi, hello, attn, gentile, gent\.m[oa], egregio, egr, car[oa], ciao, buongiorno, buonasera, salve`;
export const FAREWELL = anyOf`
  (?:(?:kind|best|warm|warmest|with) ){0,2}regards, best(?: wishes)?, (?:yours )?(?:sincerely|faithfully), cheers, (?:[a-z]{4,8} )?greetings(?: from [a-z ]{3,25})?, warmly, br, rgds,
  (?:(?:cordiali|distinti|cari|con i migliori) )?saluti, cordialmente, cordialita, un (?:caro |cordiale )?saluto, buon lavoro, buona (?:giornata|serata), a presto, baci, brgds, con osservanza, ossequi, all the best, yours(?: truly)?, un abbraccio,
  cordially, mvh, mfg, lg, ta, cordialement, saludos, atentamente, (?:viele|beste|freundliche) gru(?:ss|ß)e, groet(?:en|jes)?`;
export const THANKS = anyOf`(?:many |with )?thanks(?: a lot| a mil| so much| again| in advance)?, thank you(?: so much| very much| in advance)?, grazie(?: mille| in anticipo)?, ringrazio`;
export const FOOTER = anyOf`
  sent from (?:my|outlook|mail|yahoo), get outlook, inviato da(?:l mio)? (?:iphone|ipad|outlook|smartphone|galaxy|libero|yahoo|posta), this (?:e-?mail|message) (?:and any|is confidential|is intended|may contain|was sent from),
  confidentiality, disclaimer, registered (?:office|in), sede legale, ai sensi d[a-z]{1,4}, le informazioni contenute, questo messaggio (?:e riservato|e i suoi|e confidenziale|contiene),
  (?:avviso|nota|clausola) di (?:riservatezza|confidenzialita), informativa (?:sulla )?privacy, il presente messaggio, (?:la presente|questa) (?:comunicazione|e-?mail) (?:e (?:riservata|confidenziale|i suoi)|ed? (?:gli|ogni)|puo|contiene), rispetta l'ambiente, prima di stampare,
  the (?:contents?|information) (?:of|in|contained in) this, please consider the environment, (?:legal|privacy|important) notice, if you (?:are not the intended|have received this), se (?:avete|ha) ricevuto (?:questo|questa)`;

/** Found only in a legal notice, wherever in its paragraph. */
export const LEGAL_TERM = anyOf`
  gdpr, 2016/679, 679/2016, 196/2003, intended recipients?, addressees?, liability, privileged, dati personali, trattamento dei dati, (?:dal|il|al|del) destinatario, cancellation policy, terms and conditions, condizioni generali`;

/** A full stop after one of these doesn't end the sentence. */
export const ABBREVIATION = anyOf`
  [a-z], arr, dep, part(?=\. \d|\. $), tel, cell, mob, ph, st, no, nr, ns, vs, rif, ref, ca, approx, incl, kl, loc, fraz, staz, apt, flt,
  jan, feb, apr, jun, jul, aug, sept?, oct, nov, dec, gen, mag, lug, sett, ott, dic`;

export const MACHINE_SENDER = anyOf`no[-_.]?reply, do[-_.]?not[-_.]?reply, wordpress, mailer, notifications?, forms?, form-submission, submissions?, www-data, automated`;
export const BOUNCE_SENDER = anyOf`mailer-daemon, postmaster`;

export const ITALIAN = anyOf`il, di, da, per, che, con, un, una, alle, ore, sono, siamo, non, mi, ci, vi, e, grazie, buongiorno, buonasera, ciao, salve, saluti, domani, nome, telefono, data, volo, passeggeri, persone, partenza, richiesta`;
export const ENGLISH = anyOf`the, to, from, for, and, at, on, we, you, is, are, my, of, please, thanks, hello, hi, dear, regards, tomorrow, name, phone, date, time, flight, passengers, car`;
