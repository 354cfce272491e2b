import { findNames, hasGivenName, isFullName } from '../../mentions/person-name';
import { placesIn } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { after, before, isWithin } from '../../mentions/surroundings';
import { type Answer, fieldAt, type Found } from '../../message/passage';
import { pattern, wordIn } from '../../patterns';
import { GREETING } from '../../vocabulary/mail';
import { NUMBER_WORD } from '../../vocabulary/numbers';
import {
  NAMES_PASSENGER,
  NOT_TRAVELLING,
  PARTNER,
  PEOPLE,
  SOMEONE_ELSE_RIDES,
  THIRD_PARTY,
  TRAVELLER,
  TRAVELS,
} from '../../vocabulary/people';
import { AT, FROM, PREMISES, VENUE } from '../../vocabulary/places';

type Name = Found<string>;

/** What the whole message says, for reading names in one of its passages. */
export interface NameContext {
  /** The pickup and the drop-off. */
  places: string[];
  writers: string[];
  writerTravels: boolean;
}

const NO_TRAVELLER_FOLLOWS = pattern`\b(?:${FROM}|${AT}|${GREETING}|${NOT_TRAVELLING}|to|the|of|di|del|della|by|ship|nave|yacht|cruise|call|chiamate|chiamare),? ?$`;
const TRAVELLING = pattern`^,? (?:\([^)]{1,60}\) )?(?:${TRAVELS}|(?:and|with) (?:his|her|family|${PARTNER})|(?:and|plus) (?:\d|${NUMBER_WORD})|(?:ed?|con|col) (?:il |la )?(?:su[oa]|${PARTNER})|da sol[oa]|leads)\b`;
/** "Ann Lee (director) + 1", "Ann Lee, 2 pax". */
const ROLE_AND_PARTY = pattern`^(?: \([a-z ]{2,30}\))?(?: \+ ?(?:\d\b(?! ?[\d(])|[a-z])|(?:,| -)? \(?\d ${PEOPLE}\b)|^ \(${TRAVELLER}\)`;
/** "Our new goalkeeper, Ann Lee". */
const IN_APPOSITION = pattern`\b(?:our|nostr[oa]) (?!(?:[a-z]{3,15} )?(?:${PREMISES}|${VENUE}|${THIRD_PARTY}|ship|nave|yacht|boat|company|azienda|firm)\b)(?:[a-z]{3,15} )?[a-z]{2,20}(?: of(?: [a-z]{2,15}){1,2})?, $`;
/** "Domani atterra l'arbitro Anna Neri". */
const AFTER_ITS_VERB = /\b(?:arriv|atterr|sbarc)(?:a|h?era) (?:(?:il |la |l')(?:[a-z]{3,15} ){1,3})?$/;
const AFTER_NAMING_PHRASE = pattern`\b${NAMES_PASSENGER}[.:]? (?:(?:(?:the|our|il|la|del|della|nostr[oa]) |l'){0,2}[a-z]{4,16} )?$`;
const LEADS_TO_PHONE = /^(?:,? \(?| [-·|/] |,? \(?(?:cell|mob|mobile|tel)[.:]? )$/;
const SPEAKS_OF_ANOTHER = wordIn(SOMEONE_ELSE_RIDES);
const SPEAKS_OF_ONE = /\b(?:s?he|him|his|her|suo (?:numero|cell|cellulare|telefono))\b/;

/** Every full name in running text that could be a passenger's, though no word introduces it as one. */
export function strangersIn(source: Scan): Name[] {
  const { folded } = source;
  const places = placesIn(source).filter(
    (place) => place.isCertain || place.isTown || place.lead === 'at' || place.lead === 'from',
  );
  return findNames(source)
    .filter((name) => isFullName(name.value) && !fieldAt(source, name))
    .filter((name) => !places.some((place) => isWithin(place, name)))
    .filter(
      (name) => !NO_TRAVELLER_FOLLOWS.test(before(folded, name)) || AFTER_NAMING_PHRASE.test(before(folded, name)),
    );
}

/** "Ann Lee lands at 9", "Ann Lee and her son", or in mid-sentence "Ann Lee (+44 7400 123456)". */
export function isSaidToTravel({ folded, phones }: Scan, name: Name): boolean {
  const hasPhone = phones.some(({ start }) =>
    LEADS_TO_PHONE.test(folded.slice(name.end, folded[start] === '(' ? start + 1 : start)),
  );
  const rest = after(folded, name);
  return (
    TRAVELLING.test(rest) ||
    ROLE_AND_PARTY.test(rest) ||
    [IN_APPOSITION, AFTER_ITS_VERB, AFTER_NAMING_PHRASE].some((lead) => lead.test(before(folded, name))) ||
    (hasPhone && /[a-z](?:[,.:]| -)? \(?$/.test(before(folded, name)))
  );
}

/** In the order written, since "Parco Dora" ends with a given name. */
function startsWithGivenName(text: string, { start, end }: Name): boolean {
  return hasGivenName(text.slice(start, end).split(' ', 1).join(''));
}

/** A name that `strangersIn` passes over for its preposition, though it has a given name: "il libro di Anna Neri". */
export function findMentionedPeople(source: Scan): Name[] {
  return findNames(source).filter(
    (name) =>
      isFullName(name.value) &&
      startsWithGivenName(source.text, name) &&
      !fieldAt(source, name) &&
      /\b(?:di|of|ad?|to) $/.test(before(source.folded, name)),
  );
}

/** The stranger whom the message is about, or null when one casts doubt on the writer being the passenger. */
export function chooseTraveller({ text, folded }: Scan, strangers: Name[], context: NameContext): Answer<string> {
  const [first] = strangers;
  if (!first) return undefined;
  if (strangers.length === 1 && SPEAKS_OF_ONE.test(folded.slice(first.end))) return first;
  const speaksOfAnother = SPEAKS_OF_ANOTHER.test(folded);
  const isForAnother = speaksOfAnother || context.writers.length === 0 || /\bfor $/.test(before(folded, first));
  if (isForAnother && !context.writerTravels && startsWithGivenName(text, first)) return first;

  const isInMidSentence = (name: Name): boolean => /[a-z],? $/.test(before(folded, name));
  const castsDoubt = (name: Name): boolean =>
    startsWithGivenName(text, name) || (!context.writerTravels && (speaksOfAnother || isInMidSentence(name)));
  return strangers.some(castsDoubt) ? null : undefined;
}
