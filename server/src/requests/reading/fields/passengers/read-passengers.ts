import { onFirstLeg, type Scan } from '../../mentions/scan';
import { after, before, isWithin } from '../../mentions/surroundings';
import { agreed, type Answer, fieldAt, fieldsLabelled, type Found, preferred } from '../../message/passage';
import { anyOf, pattern, wordIn } from '../../patterns';
import { CUES, VEHICLE } from '../../vocabulary/cues';
import type { Label } from '../../vocabulary/labels';
import { NUMBER_WORD, numberFrom } from '../../vocabulary/numbers';
import {
  ADULTS,
  ALONE,
  CHILDREN,
  COMPANIONS,
  EQUIPMENT,
  PAIR_NOUN,
  PEOPLE,
  TITLE,
  TOTAL,
  TRADESPEOPLE,
  WE_ARE,
} from '../../vocabulary/people';
import { wholeParties, withAdditions } from './additions';
import { COUNT, type Count, countsOf, NOTHING_ELSE, sum } from './counts';
import { findMembers } from './members';
import { countListedParties } from './party';

const LEADING_COUNT = pattern`^(?:n\.? ?|x ?)?${COUNT}(?![\d.)]|[-/]\d| ?\+)`;
const TOTAL_BEFORE = pattern`\b${TOTAL}[ .:]{1,2}${COUNT}(?: ?${PEOPLE}\b|(?=\)))`;
const TOTAL_AFTER = pattern`${COUNT} (?:${PEOPLE} |of (?:us|them) )?(?:in )?${TOTAL}\b`;
const CONCLUSION = pattern`\b(?:so|quindi|that's|that makes|making) (?:in |that's )?${COUNT}(?: ${PEOPLE}| of (?:us|them))?(?=[.,)](?!\d)|\n|$)`;
const ALL_INCLUDED = pattern`${COUNT}(?: ${PEOPLE}| of us)?,? \(?(?:(?:incl(?:uding|\.)?|(?<=(?:so|quindi|in) \w{1,8} )(?:with|con)|counting|compres[oa]|inclus[oa]) (?:me|myself|lui|lei|him|her)|me (?:included|compres[oa]|inclus[oa]))\b`;
const PEOPLE_COUNT = pattern`${COUNT}(?: sol[oa])?[ ']?(?:${PEOPLE}|of (?:us|them|our [a-z]{4,12})|(?:nostr[ie]|ns\.?|miei) ${COMPANIONS})\b(?! ?:| \d\d?\b(?! ?[a-z]))`;
const COUNT_AFTER_WORD = pattern`\b(?:pax|passengers|passeggeri|persone)[ :.nx]{1,4}${COUNT}${NOTHING_ELSE}`;
const VEHICLE_FOR = pattern`\b(?:${VEHICLE}(?: grande)?|prenot(?:o|are|iamo)) (?:for|per|x) (?!una? )${COUNT}${NOTHING_ELSE}`;
const FOR_COUNT = pattern`\b(?:for|per) (?!una?\b|one\b)(?=[a-z])${COUNT}(?=[.,]|\n)`;
const ENDS_PARTY = pattern`^(?:[,)]|\.?$| [-(]| (?:${CUES.arrive}|${CUES.leave}|from|da|need|will|on|at)\b)`;
const SEAT_COUNT = pattern`(?:(?<!\b(?:${VEHICLE}|da|a|with|con) )|(?=.{7,14}(?:tutti occupati|pien[oi]|al completo)))${COUNT} (?:seats|posti)\b`;
const COUNT_AS_SENTENCE = pattern`(?<=[a-z)§][.?!] )(?=[a-z])${COUNT}(?=\.| in the car)`;
const ADULT_COUNT = pattern`${COUNT} ?(?:x )?${ADULTS}\b(?! ${CHILDREN}\b)`;
const MENTIONS_CHILDREN = pattern`\b(?<!(?:no|senza|niente|0) )${CHILDREN}\b(?! ${EQUIPMENT}|:? 0)`;
const COUPLE_COUNT = pattern`${COUNT} (?:couples|coppie)\b(?! (?:and|e|con|with|plus|piu) \S{1,8} ${COMPANIONS})`;
const GROUP = pattern`\b${WE_ARE} (?!una? )${COUNT}${NOTHING_ELSE}`;
const SELF_AND_OTHERS = pattern`\b(?:me|myself|io|lui|lei|him|her) (?:plus|piu|\+|and|e) ?(?:i |le |altr[ie] |my )?(?:miei? )?(?!una? )${COUNT}${NOTHING_ELSE}`;
const PLUS_OTHERS = pattern`(?<=[a-z] \(?)(?:\+ ?|plus )${COUNT}${NOTHING_ELSE}`;
/** "4 people, possibly 5", "we are 12, but only 4 need the car". */
const TAKEN_BACK = pattern`\b(?:possibly|maybe|perhaps|forse|magari|(?:but|ma) (?:only|solo)) (?:in )?(?!una? )(?:\d\d?|${NUMBER_WORD})${NOTHING_ELSE}`;
const ONE = wordIn(ALONE);
const COUPLE = wordIn(anyOf`
  mr\.? (?:and|&) mrs, coniugi, gli sposi, (?:both|the pair) of (?:us|them), (?:us|them|we) both, l[oa] accompagno io,
  (?:siamo|sono|ho|abbiamo|per|a|are|we're|have|for) (?:una|a|my|i miei) ${PAIR_NOUN}, (?:my|i miei) ${PAIR_NOUN} ${CUES.arrive}`);
const CHILD_COUNT = pattern`(?:${COUNT}|\ban?|\bour(?= (?:baby|toddler|child)\b)) ?(?:x |small |young |little )?${CHILDREN}\b(?! ${EQUIPMENT})`;
const ALL_OF_US = pattern`\b(?:tutt[ie] e|all|noi|loro|us|the same) (?!una?\b|one\b|\d\d)${COUNT}${NOTHING_ELSE}`;
const COMPANION_COUNT = pattern`(?<!\+ ?|\b(?:and|ed?|plus|piu|with|con|porto|taking|bringing) (?:[a-z]{1,6} ){0,2})(?!una?\b)${COUNT} (?:nostr[ie] )?(?!(?:${PEOPLE}|${CHILDREN})\b)(?:${COMPANIONS}|${TRADESPEOPLE})\b`;
const TIMES_NAME = pattern`(?<=[a-z] )(?<!\b(?:${EQUIPMENT}|${VEHICLE}|${CHILDREN}) )(?:x ?|\((?=\d\)))${COUNT}${NOTHING_ELSE}`;
const ENDS_WITH_TITLED_NAME = pattern`\b${TITLE}\.?(?: [a-z'-]{2,20}){0,3} $`;
const COMPANIONS_FIELD = pattern`\b(?:accompagnator[ei]|escorts?|companions?|additional (?:passengers|guests)): ${COUNT}${NOTHING_ELSE}`;
const LISTED_PERSON = pattern`(?<=\n|: )(?<count>\d)[.)] (?:${TITLE}|${CHILDREN}|mstr|master)\b`;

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
  if (party.value !== adults.value) return [party];
  const children = countsOf(source, CHILD_COUNT);
  const hasUncountedChildren = children.length === 0 && MENTIONS_CHILDREN.test(after(source.visible, adults));
  return hasUncountedChildren ? [{ ...party, value: null }] : sum([adults, ...children]);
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
function listWordings(source: Scan): Record<string, Found<number | null>[]> {
  const counts = (regex: RegExp, implied = 0): Count[] => countsOf(source, regex, implied);
  const people = counts(PEOPLE_COUNT);
  const groups = wholeParties(source, people);
  const lists = countListedParties(source);
  const isListed = (count: Count): boolean => lists.some((list) => count.start < list.end && list.start < count.end);
  const followsName = (count: Count): boolean =>
    isInNameField(source, count) || ENDS_WITH_TITLED_NAME.test(before(source.folded, count));
  const hasUnlistedChildren = !counts(CHILD_COUNT).every(isListed);
  const implied = [...counts(ONE), ...counts(COUPLE, 1)].filter((count) => !isListed(count));
  return {
    'Passengers: 3': labelledCounts(source, 'traveller'),
    'Accompagnatori: 1': counts(COMPANIONS_FIELD, 1),
    'Adults: 2, Children: 1': labelledFamily(source),
    '3 in all': [...counts(TOTAL_BEFORE), ...counts(TOTAL_AFTER)],
    'so 3 of us': counts(CONCLUSION),
    '3 counting me': counts(ALL_INCLUDED),
    '2 adults and a child': adultsAndChildren(source),
    'we are 3': wholeParties(source, counts(GROUP)),
    'Mr Lee + 2': nameAndOthers(source),
    'Mr Lee and 2 guests': people.length > 0 && people.every(isListed) ? lists : [],
    '3 people': groups,
    'pax 3': counts(COUNT_AFTER_WORD),
    'a van for 6': counts(VEHICLE_FOR),
    'Mr Lee x 2': counts(TIMES_NAME).filter(followsName),
    '1. Mr Lee 2. Mrs Lee': counts(LISTED_PERSON).slice(-1),
    'my wife and I, a couple, just me': hasUnlistedChildren ? [] : [...lists, ...implied],
    'me plus 2': counts(SELF_AND_OTHERS, 1),
    'two couples': counts(COUPLE_COUNT).map((count) => ({ ...count, value: count.value * 2 })),
    'tutti e tre': wholeParties(source, counts(ALL_OF_US)),
    'otto soci': wholeParties(source, counts(COMPANION_COUNT)),
    'at 9:00 for two': source.times.length > 0 ? counts(FOR_COUNT) : [],
    'tre posti': counts(SEAT_COUNT),
    'To Asti. Four.': counts(COUNT_AS_SENTENCE),
  };
}

/** "We are 2 parents with 4 kids": a part of the party can't be larger than the whole. */
function isExceededInSentence(source: Scan, count: Count): boolean {
  const end = count.end + after(source.visible, count).length;
  return findMembers(source).some(
    (member) => isWithin({ start: count.end, end }, member) && (member.value ?? 0) > count.value,
  );
}

export function readPassengers(source: Scan): Answer<number> {
  const answer = agreed(preferred(...Object.values(listWordings(source))));
  if (!answer) return answer;
  const isDoubtful =
    answer.value === 0 || TAKEN_BACK.test(after(source.visible, answer)) || isExceededInSentence(source, answer);
  return isDoubtful ? null : answer;
}
