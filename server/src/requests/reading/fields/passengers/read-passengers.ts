import { onFirstLeg, type Scan } from '../../mentions/scan';
import { after, isWithin } from '../../mentions/surroundings';
import { agreed, type Answer, fieldAt, fieldsLabelled, type Found, preferred } from '../../message/passage';
import { pattern } from '../../patterns';
import { CUES, VEHICLE } from '../../vocabulary/cues';
import type { Label } from '../../vocabulary/labels';
import { NUMBER_WORD, numberFrom } from '../../vocabulary/numbers';
import {
  ADULTS,
  ALONE,
  CHILDREN,
  COMPANIONS,
  EQUIPMENT,
  PEOPLE,
  TITLE,
  TOTAL,
  TRADESPEOPLE,
  WE_ARE,
} from '../../vocabulary/people';
import { wholeParties, withAdditions } from './additions';
import { COUNT, type Count, countsOf, NOTHING_ELSE, sum } from './counts';
import { A_PARTNER, CHILD_COUNT, countEnumeratedParty, couplesIn, listedNames, smallParty } from './party';

const LEADING_COUNT = pattern`^(?:n\.? ?|x ?)?${COUNT}(?![\d.)]|[-/]\d| ?\+)`;
const TOTAL_BEFORE = pattern`\b${TOTAL}[ .:]{1,2}${COUNT}(?: ?${PEOPLE}\b|(?=\)))`;
const TOTAL_AFTER = pattern`${COUNT} (?:${PEOPLE} |of (?:us|them) )?(?:in )?${TOTAL}\b`;
const CONCLUSION = pattern`\b(?:so|quindi|that's|that makes|making) (?:in |that's )?${COUNT}(?: ${PEOPLE}| of (?:us|them))?(?=[.,)](?!\d)|\n|$)`;
const SELF_INCLUDED = pattern`(?:\b(?:so|quindi|in) ${COUNT} (?:with|con) me\b)`;
const ALL_INCLUDED = pattern`${COUNT}(?: ${PEOPLE}| of us)?,? \(?(?:(?:including|counting|compres[oa]|inclus[oa]) (?:me|myself|lui|lei|him|her)|me (?:included|compres[oa]|inclus[oa]))\b`;
const PEOPLE_COUNT = pattern`${COUNT}(?: sol[oa])?[ ']?(?:${PEOPLE}|of (?:us|them|our [a-z]{4,12})|(?:nostr[ie]|ns\.?|miei) ${COMPANIONS})\b(?! ?:| \d\d?\b(?! ?[a-z]))`;
const TRADE_COUNT = pattern`${COUNT} ${TRADESPEOPLE}\b`;
const COUNT_AFTER_WORD = pattern`\b(?:pax|passengers|passeggeri|persone)[ :.nx]{1,4}${COUNT}${NOTHING_ELSE}`;
const VEHICLE_FOR = pattern`\b${VEHICLE} (?:for|per|x) (?!una? )${COUNT}${NOTHING_ELSE}`;
const TIMES_NAME = pattern`\b${TITLE}\.?(?: [a-z'-]{2,20}){0,3} x ?${COUNT}${NOTHING_ELSE}`;
const COUNT_AFTER_NAME = /(?<=[a-z] )(?:x ?|\()(?<count>\d)\)?(?=\n|$)/;
const FOR_COUNT = pattern`\b(?:for|per) (?!una?\b|one\b)(?=[a-z])${COUNT}(?=[.,]|\n)`;
const COUNT_AFTER_TITLE = pattern`\b${TITLE}\.?(?: [a-z'-]{2,20}){1,3} \((?<count>\d)\)`;
const ENDS_PARTY = pattern`^(?:[,)]|\.?$| [-(]| (?:${CUES.arrive}|${CUES.leave}|from|da|need|will)\b)`;
const SEVERAL_COUPLES = /\b(?:couples|coppie)\b/;
const SEAT_COUNT = pattern`(?<!\b(?:${VEHICLE}|da|a|with|con) )${COUNT} (?:seats|posti)\b`;
const COUNT_AS_SENTENCE = pattern`(?<=[a-z)§][.?!] )(?=[a-z])${COUNT}(?=\.| in the car)`;
const ALL_OF_US = pattern`\b(?:tutt[ie] e|all) ${COUNT}${NOTHING_ELSE}`;
const COMPANION_COUNT = pattern`\b(?:for|per) ${COUNT} (?:nostr[ie] )?${COMPANIONS}\b`;
const ADULT_COUNT = pattern`${COUNT} ?(?:x )?${ADULTS}\b`;
const COUPLE_COUNT = pattern`${COUNT} (?:couples|coppie)\b(?! (?:and|e|con|with|plus|piu) \S{1,8} ${COMPANIONS})`;
const GROUP = pattern`\b${WE_ARE} (?!una? )${COUNT}${NOTHING_ELSE}`;
const SELF_AND_OTHERS = pattern`\b(?:me|myself|io|lui|lei|him|her) (?:plus|piu|\+|and|e) ?(?:i |le |altr[ie] |my )?(?:miei? )?(?!una? )${COUNT}${NOTHING_ELSE}`;
const OTHERS_AND_SELF = pattern`${COUNT} (?:${COMPANIONS} (?:and (?:i|me|myself)|ed io)|(?!${EQUIPMENT} )[a-z]{3,12} (?:\+|plus|piu) (?:me|myself))\b(?!(?<!\bmy .{5,35}) (?:need|would|will|have|am))`;
const PLUS_OTHERS = pattern`(?<=[a-z] )\+ ?${COUNT}${NOTHING_ELSE}`;
const WITH_OTHERS = pattern`(?:\b(?:(?:with|con)(?: me| him| her| lui| lei)?|plus|piu|and|e)|\+) (?:his |her |my |altr[ie] |i suoi |le sue |i miei |le mie |i |le |n\. ?)?${COUNT} (?:[a-z]{3,10} |of (?:the|his|her) )?(?!pax|person|people|passe)(?:${COMPANIONS}|${TRADESPEOPLE})\b`;
const WITH_PARENTS =
  /\b(?:(?:travel(?:ling)?|coming) with|me and|io e|(?:viaggio|vengo|parto) con) (?:my parents|i miei genitori)(?! (?:and|ed?)\b|, (?:my|mi[oa])\b)/;
/** "4 people, possibly 5", "we are 12, but only 4 need the car". */
const TAKEN_BACK = pattern`\b(?:possibly|maybe|perhaps|forse|magari|(?:but|ma) (?:only|solo)) (?:in )?(?!una? )(?:\d\d?|${NUMBER_WORD})${NOTHING_ELSE}`;
const ONE = pattern`\b${ALONE}\b(?! (?:and|e|ed|plus) (?:${A_PARTNER}|\S{1,8} ${COMPANIONS}))`;
const LISTED_PERSON = pattern`(?<=\n|: )(?<count>\d)[.)] (?:${TITLE}|${CHILDREN}|mstr|master)\b`;
const BOTH_OF_US = pattern`\b(?:noi|us) ${COUNT}${NOTHING_ELSE}(?=[.,]| e | and |$)`;

function labelledCounts(source: Scan, label: Label): Count[] {
  return onFirstLeg(source, fieldsLabelled(source, label)).flatMap(({ start, end }) => {
    const value = source.visible.slice(start, end);
    const count = LEADING_COUNT.exec(value)?.groups?.count;
    const countsAdultsOnly = label === 'traveller' && ADULT_COUNT.exec(value)?.index === 0;
    return count && !countsAdultsOnly ? [{ start, end, value: numberFrom(count) }] : [];
  });
}

function labelledFamily(source: Scan): Count[] {
  const adults = labelledCounts(source, 'adults');
  return adults.length === 1 ? sum([...adults, ...labelledCounts(source, 'children')]) : [];
}

function adultsAndChildren(source: Scan): Found<number | null>[] {
  const [adults, ...others] = countsOf(source, ADULT_COUNT);
  if (!adults || others.length > 0) return [];
  const party = withAdditions(source, adults);
  return party.value === adults.value ? sum([adults, ...countsOf(source, CHILD_COUNT)]) : [party];
}

function isInNameField(source: Scan, count: Count): boolean {
  return ['traveller', 'name'].includes(fieldAt(source, count)?.label ?? '');
}

function nameAndOthers(source: Scan): Count[] {
  return countsOf(source, PLUS_OTHERS, 1).filter(
    (count) => ENDS_PARTY.test(after(source.visible, count)) || isInNameField(source, count),
  );
}

/** Ways of giving the party's size, each under an example. They run from the plainest to the loosest. */
function wordings(source: Scan): Record<string, Found<number | null>[]> {
  const counts = (regex: RegExp, implied = 0): Count[] => countsOf(source, regex, implied);
  const people = counts(PEOPLE_COUNT);
  const children = counts(CHILD_COUNT);
  const couples = couplesIn(source);
  const groups = wholeParties(source, people);
  const isFamily = couples.length === 1 && people.length === 0 && children.length > 0;
  const onePlus = (others: RegExp): Count[] =>
    couples.length === 0 && !SEVERAL_COUPLES.test(source.visible) ? counts(others, 1) : [];
  return {
    'Passengers: 3': labelledCounts(source, 'traveller'),
    'Adults: 2, Children: 1': labelledFamily(source),
    '3 in all': [...counts(TOTAL_BEFORE), ...counts(TOTAL_AFTER)],
    'so 3 of us': counts(CONCLUSION),
    '3 counting me': [...counts(SELF_INCLUDED), ...counts(ALL_INCLUDED)],
    '2 adults and a child': adultsAndChildren(source),
    'we are 3': wholeParties(source, counts(GROUP)),
    '2 managers and 3 guests': people.length > 1 && groups.length === 1 ? groups : [],
    'Mr Lee + 2': nameAndOthers(source),
    'Passenger: Ann Lee x 2': counts(COUNT_AFTER_NAME).filter((count) => isInNameField(source, count)),
    'me, my wife and the nanny': people.length === 0 ? countEnumeratedParty(source) : [],
    'with my wife and 2 kids': isFamily ? sum([...couples, ...children]) : [],
    'me plus 2': onePlus(SELF_AND_OTHERS),
    'my 2 sisters and I': onePlus(OTHERS_AND_SELF),
    'with 2 colleagues': onePlus(WITH_OTHERS).filter((others) => people.every((count) => isWithin(others, count))),
    '3 people': groups,
    'noi due': wholeParties(source, counts(BOTH_OF_US)),
    'pax 3': counts(COUNT_AFTER_WORD),
    'two couples': counts(COUPLE_COUNT).map((count) => ({ ...count, value: count.value * 2 })),
    'a van for 6': counts(VEHICLE_FOR),
    'Mr Lee x 2': counts(TIMES_NAME),
    '1. Mr Lee 2. Mrs Lee': counts(LISTED_PERSON).slice(-1),
    'Passengers: Ann Lee, Tom Lee': listedNames(source),
    'just me, or my wife and I': [...counts(ONE), ...smallParty(source)],
    'me and my parents': counts(WITH_PARENTS, 2),
    'tutti e tre': counts(ALL_OF_US),
    'per otto soci': wholeParties(source, counts(COMPANION_COUNT)),
    '5 importatori': wholeParties(source, counts(TRADE_COUNT)),
    'at 9:00 for two': source.times.length > 0 ? counts(FOR_COUNT) : [],
    'tre posti': counts(SEAT_COUNT),
    'To Asti. Four.': counts(COUNT_AS_SENTENCE),
    'i signori Neri (2)': counts(COUNT_AFTER_TITLE),
  };
}

export function readPassengers(source: Scan): Answer<number> {
  const answer = agreed(preferred(...Object.values(wordings(source))));
  return answer && (answer.value === 0 || TAKEN_BACK.test(after(source.visible, answer))) ? null : answer;
}
