import { agreed, type Answer, fieldAt, fieldsLabelled, type Found, preferred } from '../message/passage';
import { onFirstLeg, type Scan } from '../mentions/scan';
import { after, before } from '../mentions/surroundings';
import { matchesOf, pattern } from '../patterns';
import { VEHICLE } from '../vocabulary/cues';
import type { Label } from '../vocabulary/labels';
import { NUMBER_WORD, numberFrom } from '../vocabulary/numbers';
import {
  ADULTS,
  ALONE,
  CAPACITY,
  CHILDREN,
  COMPANIONS,
  EQUIPMENT,
  PARTNER,
  PEOPLE,
  TITLE,
  TOTAL,
  WE_ARE,
} from '../vocabulary/people';

const COUNT = String.raw`(?<![a-wyz\d]|\d[-/.,:+]|\d (?:or|o|to) |${CAPACITY}\.? )(?<count>\d\d?|${NUMBER_WORD}(?![a-z]))`;
const NOTHING_ELSE = String.raw`(?![a-z\d']|[-/.,:]\d| (?:or|o) | ${EQUIPMENT}\b)`;
const OWN = "(?:(?:my|his|her|an?|one|il|la|un|una) |un'|l')?(?:(?:mi[oa]|su[oa]) )?";

const LEADING_COUNT = pattern`^(?:n\.? ?|x ?)?${COUNT}(?![\d.)]|[-/]\d| ?\+)`;
const STATED_TOTAL = pattern`\b${TOTAL}[ .:]{1,2}${COUNT} ?${PEOPLE}\b`;
const TOTAL_AFTER = pattern`${COUNT} (?:${PEOPLE} |of us )?(?:in )?${TOTAL}\b`;
const PEOPLE_COUNT = pattern`${COUNT} ?(?:${PEOPLE}|of (?:us|them|our [a-z]{4,12})|(?:nostri|ns) ${PEOPLE})\b(?! ?:| \d\d?\b(?! ?[a-z]))`;
const COUNT_AFTER_WORD = pattern`\b(?:pax|passengers|passeggeri|persone)[ :.nx]{1,4}${COUNT}${NOTHING_ELSE}`;
const VEHICLE_FOR = pattern`\b${VEHICLE} (?:for|per|x) (?!una? )${COUNT}${NOTHING_ELSE}`;
const TIMES_NAME = pattern`\b${TITLE}\.?(?: [a-z'-]{2,20}){1,3} x ?${COUNT}${NOTHING_ELSE}`;
const ADULT_COUNT = pattern`${COUNT} ?${ADULTS}\b`;
const CHILD_COUNT = pattern`(?:${COUNT}|\ban?) ?(?:small |young |little )?${CHILDREN}\b(?! ${EQUIPMENT})`;
const GROUP = pattern`\b${WE_ARE} (?!una? )${COUNT}${NOTHING_ELSE}`;
const SELF_AND_OTHERS = pattern`\b(?:me|myself|io|lui|lei|him|her) (?:plus|piu|\+|and|e) ?(?:i |le |altr[ie] |my )?(?!una? )${COUNT}${NOTHING_ELSE}`;
const OTHERS_AND_SELF = pattern`${COUNT} ${COMPANIONS} (?:and (?:i|me|myself)|ed io|piu me)\b(?! (?:need|would|will|have|am))`;
const PLUS_OTHERS = pattern`(?<=[a-z] )\+ ?${COUNT}${NOTHING_ELSE}`;
const WITH_OTHERS = pattern`(?:\b(?:with|con|plus|piu|and|e)|\+) (?:his |her |my |altr[ie] |i suoi )?${COUNT} (?:[a-z]{3,10} )?(?!pax|person|people|passe)${COMPANIONS}\b`;
const COUPLE = pattern`\b(?:(?:and|e|ed|with|con|accompanied by|accompagnat[oa] da(?:l|lla)?|insieme a(?:l|lla)?|me,|myself,|io,) ${OWN}${PARTNER}|${PARTNER} (?:and (?:i|me|myself)|ed? io)|mr\.? (?:and|&) mrs|siamo una coppia|we are a couple|both of us|coniugi)\b`;
const MORE_PEOPLE = pattern`\b(?:${COMPANIONS}|family|famiglia|parents|genitori)\b`;
const ONE = pattern`\b${ALONE}\b(?! (?:and|e|ed|plus) (?:${OWN}${PARTNER}|\S{1,8} ${COMPANIONS}))`;
const LISTED_PERSON = pattern`(?<=\n|: )(?<count>\d)[.)] ${TITLE}\b`;
const ADDED_CHILDREN = pattern`^ ?(?:\+|plus|piu|and|e) (?:\d|an?|${NUMBER_WORD}) ?${CHILDREN}\b(?! ${EQUIPMENT})`;

function sum(counts: Found<number>[]): Found<number>[] {
  const [first] = counts;
  return first ? [{ ...first, value: counts.reduce((total, count) => total + count.value, 0) }] : [];
}

function labelledCounts(source: Scan, label: Label): Found<number>[] {
  return onFirstLeg(source, fieldsLabelled(source, label)).flatMap(({ start, end }) => {
    const value = source.visible.slice(start, end);
    const count = LEADING_COUNT.exec(value)?.groups?.count;
    const countsAdultsOnly = label === 'traveller' && ADULT_COUNT.exec(value)?.index === 0;
    return count && !countsAdultsOnly ? [{ start, end, value: numberFrom(count) }] : [];
  });
}

export function readPassengers(source: Scan): Answer<number> {
  const counts = (regex: RegExp, extra = 0): Found<number>[] => {
    const found = matchesOf(regex, source.visible)
      .filter((match) => fieldAt(source, match)?.label !== 'unrelated')
      .map(({ start, end, groups }) => ({ start, end, value: numberFrom(groups.count ?? '1') + extra }));
    return preferred(onFirstLeg(source, found), found);
  };
  const labelledAdults = labelledCounts(source, 'adults');
  const people = counts(PEOPLE_COUNT);
  const adults = preferred(
    counts(ADULT_COUNT),
    [...people, ...counts(GROUP)].filter((count) => ADDED_CHILDREN.test(after(source.visible, count))),
  );
  const couple = counts(COUPLE, 1);

  const answer = agreed(
    preferred(
      labelledCounts(source, 'traveller'),
      labelledAdults.length === 1 ? sum([...labelledAdults, ...labelledCounts(source, 'children')]) : [],
      [...counts(STATED_TOTAL), ...counts(TOTAL_AFTER)],
      adults.length === 1 ? sum([...adults, ...counts(CHILD_COUNT)]) : [],
      counts(GROUP),
      people.length === 2 && /^ (?:e|and|\+) $/.test(source.visible.slice(people[0]?.end, people[1]?.start))
        ? sum(people)
        : [],
      counts(PLUS_OTHERS, 1).filter(
        (count) =>
          /^(?:,|$)/.test(after(source.visible, count)) ||
          ['traveller', 'name'].includes(fieldAt(source, count)?.label ?? ''),
      ),
      couple.length === 1 && people.length === 0 && counts(CHILD_COUNT).length > 0
        ? sum([...couple, ...counts(CHILD_COUNT)])
        : [],
      couple.length === 0
        ? preferred(
            counts(SELF_AND_OTHERS, 1),
            counts(OTHERS_AND_SELF, 1),
            people.length > 1 ? [] : counts(WITH_OTHERS, 1),
          )
        : [],
      people,
      counts(COUNT_AFTER_WORD),
      counts(VEHICLE_FOR),
      counts(TIMES_NAME),
      counts(LISTED_PERSON).slice(-1),
      counts(ONE),
      couple.length === 1
        ? couple.filter((two) => !MORE_PEOPLE.test(`${before(source.visible, two)} ${after(source.visible, two)}`))
        : [],
    ),
  );
  return answer?.value === 0 ? null : answer;
}
