import { hasGivenName, isFullName, personNameAt } from '../../mentions/person-name';
import { placesIn } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { after, before, isWithin } from '../../mentions/surroundings';
import { type Answer, fieldAt, type Found } from '../../message/passage';
import { anyOf, matchesOf, pattern, wordIn } from '../../patterns';
import { CUES } from '../../vocabulary/cues';
import { GREETING } from '../../vocabulary/mail';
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

const CAPITALISED_WORD = /(?<![\p{L}'’-])\p{Lu}\p{Ll}{1,20}/u;
const PRECEDES_NAME = pattern`^${anyOf`${GREETING}, ${TRAVELLER}, ${CUES.collect}, ${CUES.carry}`}(?![a-z])`;
const NO_TRAVELLER_FOLLOWS = pattern`\b(?:${FROM}|${AT}|${GREETING}|${NOT_TRAVELLING}|to|the|of|di|del|della|by|ship|nave|yacht|cruise|call|chiamate|chiamare),? ?$`;
const TRAVELLING = pattern`^,? (?:\([^)]{1,60}\) )?(?:${TRAVELS}|(?:and|with) (?:his|her|family|${PARTNER})|(?:ed?|con|col) (?:il |la |su[oa] )?${PARTNER})\b`;
/** "Ann Lee (director) + 1", "Ann Lee, 2 pax". */
const ROLE_AND_PARTY = pattern`^(?: \([a-z ]{2,30}\))?(?: \+ ?(?:\d\b(?! ?[\d(])|[a-z])|(?:,| -)? \(?\d ${PEOPLE}\b)|^ \(${TRAVELLER}\)`;
/** "Our new goalkeeper, Ann Lee". */
const IN_APPOSITION = pattern`\b(?:our|nostr[oa]) (?!(?:[a-z]{3,15} )?(?:${PREMISES}|${VENUE}|${THIRD_PARTY}|ship|nave|yacht|boat|company|azienda|firm)\b)(?:[a-z]{3,15} )?[a-z]{2,20}(?: of(?: [a-z]{2,15}){1,2})?, $`;
/** "Domani atterra l'arbitro Anna Neri". */
const AFTER_ITS_VERB = /\b(?:arriv|atterr|sbarc)(?:a|h?era) (?:(?:il |la |l')(?:[a-z]{3,15} ){1,2})?$/;
const AFTER_NAMING_PHRASE = pattern`\b${NAMES_PASSENGER}[.:]? (?:(?:(?:the|our|il|la|del|della|nostr[oa]) |l'){0,2}[a-z]{4,16} )?$`;
const LEADS_TO_PHONE = /^(?:,? \(?| [-·|/] |,? \(?(?:cell|mob|mobile|tel)[.:]? )$/;
const SPEAKS_OF_ANOTHER = wordIn(SOMEONE_ELSE_RIDES);
const SPEAKS_OF_ONE = /\b(?:s?he|him|his|her|suo (?:numero|cell|cellulare|telefono))\b/;
const MAX_WORDS = 100;

/** Every full name in running text that could be a passenger's, though no word introduces it as one. */
export function strangersIn(source: Scan): Name[] {
  const { text, folded } = source;
  const places = placesIn(source).filter(
    (place) => place.isCertain || place.isTown || place.lead === 'at' || place.lead === 'from',
  );
  return matchesOf(CAPITALISED_WORD, text)
    .slice(0, MAX_WORDS)
    .filter(({ start }) => !PRECEDES_NAME.test(folded.slice(start, start + 30)))
    .flatMap(({ start }) => personNameAt(text, start) ?? [])
    .filter((name, index, names) => name.start >= (names[index - 1]?.end ?? 0))
    .filter((name) => isFullName(name.value) && !fieldAt(source, name))
    .filter((name) => !places.some((place) => isWithin(place, name)))
    .filter((name) => !NO_TRAVELLER_FOLLOWS.test(before(folded, name)));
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

/** The only one that a later "she" can mean. Otherwise a stranger only casts doubt on the writer being the passenger. */
export function travellerAmong({ folded }: Scan, strangers: Name[]): Answer<string> {
  if (strangers.length === 1 && SPEAKS_OF_ONE.test(folded.slice(strangers[0]?.end))) return strangers[0];
  const isInMidSentence = (name: Name): boolean => /[a-z]/.test(before(folded, name));
  const castsDoubt = (name: Name): boolean =>
    hasGivenName(name.value) || isInMidSentence(name) || SPEAKS_OF_ANOTHER.test(folded);
  return strangers.some(castsDoubt) ? null : undefined;
}
