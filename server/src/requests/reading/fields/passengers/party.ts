import { isFullName, personNamed } from '../../mentions/person-name';
import type { Scan } from '../../mentions/scan';
import { after, before } from '../../mentions/surroundings';
import { fieldsLabelled } from '../../message/passage';
import { anyOf, matchesOf, pattern, wordIn } from '../../patterns';
import { CHILDREN, COMPANIONS, EQUIPMENT, PARTNER, TITLE, TRAVELLER } from '../../vocabulary/people';
import { COUNT, type Count, countsOf } from './counts';

export const A_PARTNER = String.raw`(?:(?:my|his|her|an?|one|il|la|un|una) |un'|l')?(?:(?:mi[oa]|su[oa]) )?${PARTNER}`;
export const CHILD_COUNT = pattern`(?:${COUNT}|\ban?|\bour(?= (?:baby|toddler|child)\b)) ?(?:small |young |little )?${CHILDREN}\b(?! ${EQUIPMENT})`;

const WITH = anyOf`and, e per, e, ed, with, con, col, plus, piu, accompanied by, accompagnat[oa] da(?:l|lla)?, insieme a(?:l|lla)?, me,, myself,, io,?`;
const TWO_TITLED_NAMES = String.raw`(?<!\b${TITLE}\b.{3,40})${TITLE}\.?(?: [a-z'-]{2,20}){1,3} (?:and|ed?) (?:il |la |l')?${TITLE}\b(?!.{0,40}\b${TITLE}\b)`;
const COUPLE = wordIn(anyOf`
  ${WITH} ${A_PARTNER}, ${PARTNER} (?:and (?:i|me|myself)|ed? io), ${PARTNER} (?:[a-z]{2,10} ){0,2}(?:with (?:me|him|her)|con (?:me|lui|lei)),
  con (?:me|lui|lei) (?:[a-z']{2,8} ){1,3}${A_PARTNER}, mr\.? (?:and|&) mrs, siamo una coppia, (?:we are|we're|for) a couple(?! of), 
  both of (?:us|them), io e (?:lui|lei), ${TWO_TITLED_NAMES}, (?:us|them|we) both, (?:me|io) ?[+&] ?${A_PARTNER}, (?:accompanied by the|accompagnat[oa] dal(?:la)?) ${TRAVELLER}, coniugi, gli sposi, (?:for my|per i miei) (?:parents|genitori)(?! (?:and|ed?|with|con)\b), bride and groom`);
const AND_ANOTHER = pattern`^ (?:and|ed?) (?:(?:a|con|da) )?${A_PARTNER}\b`;
const LIST_GOES_ON = pattern`^(?:,|,? (?:and|ed?|plus)) (?:my|our|his|her|mi[oa]|su[oa]|i miei|i suoi|nostr[oaie]) (?!(?:[a-z]{3,10} )?${EQUIPMENT}\b|flight|train|number|mobile|phone|cell|name)`;
const OTHERS = anyOf`${COMPANIONS}, family, famiglia, parents, genitori, team, group, gruppo`;
const MORE_PEOPLE = pattern`(?:(?:\b${WITH}|[+§],?) (?:\S{1,10} ){0,3}${OTHERS}\b|\b${OTHERS},? (?:${WITH} |§)|\b(?:my|our|mi[oa]) ${PARTNER}, (?:[a-z]{2,6} )?§)`;
const NAME = String.raw`\p{Lu}\p{Ll}{2,20}`;
const WRITER_AND_ONE_NAME = new RegExp(
  String.raw`\b(?:[Ii]o ed?|[Mm]e and|[Mm]yself and) ${NAME}(?: ${NAME})?(?![\p{L}]|,? (?:and |e |con |with )?\p{Lu})|(?<=^|\n|[.!?] )${NAME} (?:and I|ed io)\b|(?<=\b(?:take|collect|drive|for) )${NAME} and (?:me|myself)\b`,
  'u',
);
const BETWEEN_NAMES = / ?[,;/&+] ?| (?:and|ed?) /;
const PLURAL_LABEL = /(?:[si]|pax|who)\b/;
const MAX_LIST = 300;

/** "With my wife", "Mr and Mrs Lee". */
export function couplesIn(source: Scan): Count[] {
  return countsOf(source, COUPLE, 1);
}

/** Two or three people told one by one, in a sentence that speaks of nobody else. */
export function smallParty(source: Scan): Count[] {
  const named = matchesOf(WRITER_AND_ONE_NAME, source.text).map(({ start, end }) => ({ start, end, value: 2 }));
  const pairs = [...couplesIn(source), ...named];
  const [pair] = pairs;
  if (!pair || MORE_PEOPLE.test(`${before(source.folded, pair)}§${after(source.folded, pair)}`)) return [];
  const third = AND_ANOTHER.exec(after(source.visible, pair))?.[0];
  const party = third ? { ...pair, end: pair.end + third.length, value: 3 } : pair;
  const isWhole = pairs.every(({ end }) => end <= party.end) && !LIST_GOES_ON.test(after(source.visible, party));
  return isWhole ? [party] : [];
}

/** "Passengers: Ann Lee, Tom Lee". A single name may be only the leader's. */
export function listedNames(source: Scan): Count[] {
  const fields = [...fieldsLabelled(source, 'traveller'), ...fieldsLabelled(source, 'name')];
  return fields
    .filter(({ labelText }) => PLURAL_LABEL.test(labelText))
    .flatMap(({ start, end }) => {
      const names = source.text
        .slice(start, end)
        .replace(/ ?\([^)]{0,60}\)/g, '')
        .split(BETWEEN_NAMES);
      const isList =
        end - start <= MAX_LIST && names.length > 1 && names.every((name) => isFullName(personNamed(name)));
      return isList ? [{ start, end, value: names.length }] : [];
    });
}
