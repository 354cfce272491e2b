import { hasGivenName, isFullName, personNamed } from '../../mentions/person-name';
import type { Scan } from '../../mentions/scan';
import { after, before } from '../../mentions/surroundings';
import { type Answer, fieldsLabelled, type Found, type Passage } from '../../message/passage';
import { anyOf, matchesOf, pattern, wordIn } from '../../patterns';
import { VEHICLE } from '../../vocabulary/cues';
import type { Label } from '../../vocabulary/labels';
import { OCCUPATION, REFERRAL, TITLE, TRAVELLER } from '../../vocabulary/people';
import { AT, FROM } from '../../vocabulary/places';
import { namesAfter } from './introduced-names';
import { chooseTraveller, findMentionedPeople, isSaidToTravel, type NameContext, strangersIn } from './strangers';

const NAMELY = String.raw`(?: on the day)?(?:'s| is| e| will be| sara| is called)?[,:]? \(?(?:il |la |l'|on\. |sen\. )?`;
const BY_OCCUPATION = pattern`\b${OCCUPATION}${NAMELY}`;
const INTRODUCTION = pattern`\b${anyOf`
  ${TRAVELLER}${NAMELY},
  (?=${TITLE}[. ]),
  (?:${VEHICLE}|pick[- ]?up|collection|reservation|booking|book|following|below) for[ ],
  (?:behalf of|per conto di|s?he(?:'s| is)|they(?:'re| are)|si tratta d(?:i|el|ella))[ ]`}`;
/** "Auto per Punta Ala" names a place, and "auto per Anna Neri" a person. */
const VEHICLE_FOR = pattern`\b${VEHICLE} per `;
/** "Pick up Porta Nuova" names a place, and "pick up Ann Lee from" a person. */
const COLLECT = pattern`\b(?:pick up|collect|meet|fetch|prendere|prelevare|accogliere|recuperare) `;
const CARRY = pattern`\b(?:take|drive|bring|portare|accompagnare) `;
const WHERE_FROM = pattern`^,? (?:${FROM}\b|\()`;
const WHERE_OR_WHEN = pattern`^ (?:(?:${FROM}|${AT}|to|ore)\b|\()`;
const AS_COMPANION = pattern`\b(?:with|con|anche|io ed?|(?:me|myself) and) (?:(?:il |la )?(?:my|mi[oa]) [a-z]{3,12},? |il |la |l')?(?:${TITLE}\.? )?$`;
const REFERS = wordIn(REFERRAL);
const AIRLINE_STYLE = /(?<![A-Z])(?<last>[A-Z'-]{2,30})\/(?<first>[A-Z]{2,30}) (?:MRS?|MS|DR)\b/;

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

function toldNames(source: Scan): Found<string>[] {
  const goesOnToTrip = ({ end }: Found<string>): boolean => WHERE_OR_WHEN.test(source.folded.slice(end, end + 14));
  return [
    ...[INTRODUCTION, BY_OCCUPATION].flatMap((words) => namesAfter(words, source)),
    ...namesAfter(VEHICLE_FOR, source).filter(
      (name) => hasGivenName(name.value) || WHERE_FROM.test(after(source.folded, name)),
    ),
    ...[COLLECT, CARRY].flatMap((verb) => namesAfter(verb, source)).filter(goesOnToTrip),
  ].sort((a, b) => a.start - b.start);
}

/** "Mr Reid" may be "Thomas Reid" elsewhere in the message. */
function inFull(name: Found<string>, others: Found<string>[]): Found<string> {
  return others.find(({ value }) => value.endsWith(` ${name.value}`)) ?? name;
}

/** When a known writer is in the car, only a full name that is plainly a person's can be the lead passenger's. */
function isOutweighedByWriter({ text }: Passage, name: Found<string>, context: NameContext): boolean {
  const isCapitalised = /\p{Lu}/u.test(text.slice(name.start, name.end));
  const isPlainName = isFullName(name.value) && (isCapitalised || hasGivenName(name.value));
  return context.writerTravels && context.writers.length > 0 && !isPlainName;
}

/** The lead passenger, where the message names one, and null where it names someone who may or may not be. */
export function readTravellerName(source: Scan, context: NameContext): Answer<string> {
  const isNoneOf = (names: string[]) => (name: Found<string>) => !names.some((other) => other.includes(name.value));
  const isNoReferrer = (name: Found<string>): boolean =>
    !REFERS.test(before(source.folded, name).slice(-30) + after(source.folded, name).slice(0, 40));
  const given = labelledName(source, 'firstName') ?? labelledName(source, 'name');
  const family = labelledName(source, 'lastName');
  const isOtherPerson = (name: Found<string>): boolean =>
    isNoReferrer(name) && isNoneOf([...context.places, ...context.writers])(name);
  const strangers = strangersIn(source).filter(isOtherPerson);
  const travelling = strangers
    .filter((name) => isSaidToTravel(source, name))
    .filter((name) => !context.writerTravels || hasGivenName(name.value));
  const told = [...toldNames(source), ...travelling]
    .filter(isNoReferrer)
    .filter(isNoneOf(context.places))
    .filter((name) => !(context.writerTravels && AS_COMPANION.test(before(source.folded, name))))
    .map((name) => inFull(name, strangers));
  const traveller =
    labelledName(source, 'traveller') ??
    (given && family ? { ...given, value: `${given.value} ${family.value}` } : given) ??
    ticketedName(source) ??
    told.find((name) => isFullName(name.value)) ??
    told.find((name) => !hasGivenName(name.value)) ??
    chooseTraveller(source, strangers, context);
  if (traveller && isOutweighedByWriter(source, traveller, context)) return undefined;
  if (traveller !== undefined || context.writerTravels) return traveller;
  return findMentionedPeople(source).some(isOtherPerson) ? null : undefined;
}
