import { anyOf, exactly, matchesOf, pattern } from '../patterns';
import { WEEKDAYS } from '../vocabulary/calendar';
import { COLLECTION_BRAND, CUES } from '../vocabulary/cues';
import { SHORT_TITLE, TITLE } from '../vocabulary/people';
import {
  AT,
  KNOWN_HUB,
  LEGAL_FORM,
  LODGING,
  NAME_LINK,
  PLAIN_WORD,
  PREMISES,
  SITE_AREA,
  STREET,
  TO,
  VENUE,
} from '../vocabulary/places';
import { PORTO_TOWN, TOWN } from '../vocabulary/towns';

export interface Word {
  folded: string;
  end: number;
  isCapitalised: boolean;
  /** A word on no list is a `name` when it has a capital letter, and `unknown` when it hasn't. */
  kind: 'street' | 'venue' | 'hub' | 'name' | 'number' | 'link' | 'plain' | 'unknown';
  /** The text from this word on. */
  rest: string;
}

const REACH = 160;
/** "n. 12", "civico 12", "km 8,5". */
const MARKED_NUMBER = String.raw`(?:(?:nr?[.°]{0,2}|civico) ?\d{1,4}(?:/?[a-z]\b)?|km\.? ?\d{1,3}(?:[.,+]\d{1,3})?)`;
const WORD = new RegExp(anyOf`
  (?:d/o|p/u|c/o|a/r|m&g)\b,
  (?:${LEGAL_FORM}|${PORTO_TOWN}|${STREET}|${VENUE}|${KNOWN_HUB}|f\.lli)(?![a-z']),
  ${MARKED_NUMBER},
  (?<!${SITE_AREA} )(?:st|ss|[a-z])\.(?= ?[a-z]),
  (?:d|l|de|un|[a-z]{1,2}ll)',
  \d{1,5}(?:°|/?[a-z]\b|[-/]\d{1,3}| (?:bis|ter)\b|[a-z]{2,9})?,
  [a-zß-ž][a-zß-ž\d]{0,30}(?:['-][a-z]{1,20}){0,3}'?,
  [^ ]`);
const TRIP_WORD = anyOf`${CUES.collect}, ${CUES.carry}, ${CUES.arrive}, ${CUES.leave}, ${CUES.carrier}, ${CUES.stay}`;
const PLAIN = anyOf`${PLAIN_WORD}, ${TITLE}, ${WEEKDAYS.join('|')}, ${TRIP_WORD}, (?!casa|studio)${PREMISES}, [^a-zß-ž].{0,15}`;
const KINDS = [
  ['street', exactly(STREET)],
  ['venue', exactly(VENUE)],
  ['hub', exactly(anyOf`${KNOWN_HUB}, t[1-5]`)],
  ['name', exactly(anyOf`${TOWN}, ${LEGAL_FORM}, \d{1,3}°`)],
  ['link', exactly(NAME_LINK)],
  ['number', exactly(anyOf`\d{1,5}(?:/?[a-z]|[-/]\d{1,3}| ?(?:bis|ter))?, ${MARKED_NUMBER}`)],
  ['plain', exactly(PLAIN)],
] as const;
const AFTER_STREET = pattern`^${STREET} (?:${NAME_LINK} ?)?$`;
const AFTER_ARTICLE_LINK = /. (?:della|delle|dei|degli) $/;
const AFTER_LINK = pattern`^(?:${STREET}|${VENUE}|${TOWN}\b).{0,40} (?:di|del) $`;
const AFTER_LODGING = pattern`^(?:(?:${LODGING}|ristorante|trattoria|osteria) ){1,2}$`;
/** "Officina Dal Pont", "Country House". */
const MAY_CONTINUE_NAME = exactly(anyOf`dal, dalla, house, headquarters, showroom, store`);
const NEVER_IN_NAME = exactly(anyOf`${WEEKDAYS.join('|')}, ${SHORT_TITLE}, signor[aei]?`);
const WRITTEN_AS_NAME = /^\p{Lu}(?:\p{Ll}{3}|\p{Ll}{1,2} \p{Lu})/u;
/** The ordinal of "Corso Umberto I 24", the letters of "Molo A" and "Via X Giornate", a hotel chain and the district of Rome. */
const NAME_IN_CAPITALS =
  /^(?:I,? (?:\d|d['’e]\b|Maggio)|I[,.]|[A-E](?:[,.)](?: |$)| (?:to|per|a|at|alle|and) |\.?\n|$)|X (?=\p{Lu}\p{Ll})|UNA(?= Hotel)|EUR\b(?! ?\d))/u;
/** Ends in a word that is a title or a cue anywhere else: "via don Minzoni", "NH Collection". */
const PART_OF_NAME = pattern`\b(?:${STREET} (?:don|suor|monsignor)|${COLLECTION_BRAND} collection)$`;
const AN_AIRPORT = /^(?:airport|aeroporto)$/;
const PREPOSITION = exactly(anyOf`${TO}, ${AT}`);
const ABOUT_LODGING = exactly(
  anyOf`${CUES.collect}, ${CUES.vehicle}, drop(?:-?off)?, address, booking, reservation, lobby`,
);
const AFTER_PREPOSITION = /\b(?:from|to|at|da|di|ad?|per) $/;
const MAY_OPEN_NAME = exactly(anyOf`${CUES.carry}, ${CUES.arrive}, one, just, room, da, al, ai`);

/** "Via Natale Battaglia", "Resort Is Morus" and "Porta delle Grazie" have words that are plain anywhere else. */
function opensName(wordsBefore: string, folded: string, written: string): boolean {
  if (!WRITTEN_AS_NAME.test(written)) return false;
  if (AFTER_LINK.test(wordsBefore) && !NEVER_IN_NAME.test(folded)) return true;
  if (wordsBefore !== '' && MAY_CONTINUE_NAME.test(folded)) return true;
  if (PREPOSITION.test(folded)) return false;
  return (
    AFTER_STREET.test(wordsBefore) ||
    AFTER_ARTICLE_LINK.test(wordsBefore) ||
    (AFTER_LODGING.test(wordsBefore) && !ABOUT_LODGING.test(folded))
  );
}

/** "To Vado Ligure": after a preposition in lower case, a verb with a capital letter opens a name. */
function isVerbInName(text: string, index: number, folded: string): boolean {
  const isFollowedByName = /^ \p{Lu}/u.test(text.slice(index + folded.length, index + folded.length + 2));
  return (
    isFollowedByName && AFTER_PREPOSITION.test(text.slice(Math.max(0, index - 6), index)) && MAY_OPEN_NAME.test(folded)
  );
}

/** The words from `from` on, as far as a place's name could reach. */
export function wordsFrom(text: string, visible: string, from: number): Word[] {
  const stretch = visible.slice(from, from + REACH);
  return matchesOf(WORD, stretch).map(({ text: folded, start, end }) => {
    const written = text.slice(from + start, from + end + 2);
    const isCapitalised = /^\p{Lu}/u.test(written);
    const isPartOfName = PART_OF_NAME.test(stretch.slice(0, end));
    const listed = isPartOfName ? undefined : KINDS.find(([, words]) => words.test(folded))?.[0];
    const isName =
      !listed ||
      NAME_IN_CAPITALS.test(text.slice(from + start, from + end + 12)) ||
      ((listed === 'street' || listed === 'venue') &&
        /\b(?:hotel|albergo|camping) $/.test(stretch.slice(0, start)) &&
        !AN_AIRPORT.test(folded)) ||
      (listed === 'plain' &&
        (opensName(stretch.slice(0, start), folded, written) || isVerbInName(text, from + start, folded)));
    const kind = isCapitalised && isName ? 'name' : (listed ?? 'unknown');
    return { folded, end: from + end, isCapitalised, kind, rest: stretch.slice(start) };
  });
}

export function isAmong(word: Word | undefined, ...kinds: Word['kind'][]): boolean {
  return word !== undefined && kinds.includes(word.kind);
}
