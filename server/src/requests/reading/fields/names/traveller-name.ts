import { hasGivenName, isFullName, personNameAt, personNamed } from '../../mentions/person-name';
import type { Scan } from '../../mentions/scan';
import { after, before } from '../../mentions/surroundings';
import { type Answer, fieldAt, fieldsLabelled, type Found, type Passage } from '../../message/passage';
import { anyOf, matchesOf, MAX_MENTIONS, pattern, wordIn } from '../../patterns';
import { VEHICLE } from '../../vocabulary/cues';
import type { Label } from '../../vocabulary/labels';
import { OCCUPATION, TITLE, TRAVELLER, TRAVELS } from '../../vocabulary/people';
import { AT, FROM, VENUE } from '../../vocabulary/places';
import { namesAfter } from './introduced-names';

const NAMELY = String.raw`(?: on the day)?(?:'s| is| e| will be| sara| is called)?[,:]? \(?(?:il |la |l'|on\. |sen\. )?`;
const BY_OCCUPATION = pattern`\b${OCCUPATION}${NAMELY}`;
const INTRODUCTION = pattern`\b${anyOf`
  ${TRAVELLER}${NAMELY},
  (?=${TITLE}[. ]),
  (?:${VEHICLE}|pick[- ]?up|collection|reservation|booking|book|following|below) for[ ],
  (?:behalf of|per conto di)[ ]`}`;
/** "Auto per Punta Ala" names a place, and "auto per Anna Neri" a person. */
const VEHICLE_FOR = pattern`\b${VEHICLE} per `;
/** "Pick up Porta Nuova" names a place, and "pick up Ann Lee from" a person. */
const COLLECT = pattern`\b(?:pick up|collect|meet|fetch|prendere|prelevare|accogliere|recuperare) `;
const CARRY = pattern`\b(?:take|drive|bring|portare|accompagnare) `;
const WHERE_FROM = pattern`^,? (?:${FROM}\b|\()`;
const WHERE_OR_WHEN = pattern`^ (?:(?:${FROM}|${AT}|to|ore)\b|\()`;
const AIRLINE_STYLE = /(?<![A-Z])(?<last>[A-Z'-]{2,30})\/(?<first>[A-Z]{2,30}) (?:MRS?|MS|DR)\b/;
const CAPITALISED_RUN = /(?<![\p{L}'’-]|\p{Lu}\p{L}{1,20} )\p{Lu}\p{Ll}/u;
const TRAVELLING = pattern`^,? (?:\([^)]{1,60}\) )?${TRAVELS}\b`;
const LEADS_TO_PHONE = /^(?: \(|,? \(?(?:cell|mob|mobile|tel)[.:]? )$/;
const NO_PERSON_FOLLOWS = pattern`\b(?:${FROM}|${AT}|to|the|of|di|del|della|by|with|con|ship|nave|yacht|cruise|call|chiamate|chiamare|driver|autista),? ?$`;
const A_VENUE = wordIn(VENUE);

function labelledName(source: Passage, label: Label): Found<string> | undefined {
  return fieldsLabelled(source, label).flatMap(({ start, end, labelText }) => {
    const name = personNamed(source.text.slice(start, end));
    const value = /cognome.{1,3}nome/.test(labelText) && name ? surnameLast(name) : name;
    return value ? [{ start, end, value }] : [];
  })[0];
}

/** A known given name has been put first already. */
function surnameLast(name: string): string {
  return hasGivenName(name.split(' ', 1).join('')) ? name : name.replace(/^(.{1,60}) (\S{1,30})$/, '$2 $1');
}

function ticketedName({ text }: Passage): Found<string> | undefined {
  return matchesOf(AIRLINE_STYLE, text).flatMap(({ start, end, text: written }) => {
    const value = personNamed(written);
    return value ? [{ start, end, value }] : [];
  })[0];
}

/** With nothing to introduce them: "Ann Lee lands at 9", or in mid-sentence "Ann Lee (+44 7400 123456)". */
function unintroducedNames(source: Scan): Found<string>[] {
  const { text, folded, phones } = source;
  const names = matchesOf(CAPITALISED_RUN, text)
    .slice(0, MAX_MENTIONS)
    .flatMap(({ start }) => personNameAt(text, start) ?? [])
    .filter((name) => isFullName(name.value) && !fieldAt(source, name))
    .filter(
      (name) => !A_VENUE.test(folded.slice(name.start, name.end)) && !NO_PERSON_FOLLOWS.test(before(folded, name)),
    );
  const hasPhone = (name: Found<string>): boolean =>
    /[a-z] $/.test(before(folded, name)) &&
    phones.some(({ start }) => LEADS_TO_PHONE.test(folded.slice(name.end, folded[start] === '(' ? start + 1 : start)));
  return [...names.filter(({ end }) => TRAVELLING.test(folded.slice(end, end + 90))), ...names.filter(hasPhone)];
}

function toldNames(source: Scan): Found<string>[] {
  const goesOnToTrip = ({ end }: Found<string>): boolean => WHERE_OR_WHEN.test(source.folded.slice(end, end + 14));
  return [
    ...[INTRODUCTION, BY_OCCUPATION].flatMap((words) => namesAfter(words, source)),
    ...namesAfter(VEHICLE_FOR, source).filter(
      (name) => hasGivenName(name.value) || WHERE_FROM.test(after(source.folded, name)),
    ),
    ...[COLLECT, CARRY].flatMap((verb) => namesAfter(verb, source)).filter(goesOnToTrip),
  ]
    .sort((a, b) => a.start - b.start)
    .concat(unintroducedNames(source));
}

/** "Mr Reid" may be "Thomas Reid" elsewhere in the message. */
function inFull(name: Found<string>, { text }: Passage): Found<string> {
  if (isFullName(name.value)) return name;
  const given = matchesOf(/(?<=[,\p{Ll}] )\p{Lu}\p{Ll}{2,15} /u, text).find(({ end }) =>
    text.startsWith(name.value, end),
  );
  return (given && personNameAt(text, given.start)) ?? name;
}

/** The lead passenger, where the message names one. `places` are the trip's ends, which are nobody's name. */
export function readTravellerName(source: Scan, places: string[]): Answer<string> {
  const given = labelledName(source, 'firstName') ?? labelledName(source, 'name');
  const family = labelledName(source, 'lastName');
  const told = toldNames(source).filter(({ value }) => !places.some((place) => place.includes(value)));
  return (
    labelledName(source, 'traveller') ??
    (given && family ? { ...given, value: `${given.value} ${family.value}` } : given) ??
    ticketedName(source) ??
    told.map((name) => inFull(name, source)).find((name) => isFullName(name.value)) ??
    told[0]
  );
}
