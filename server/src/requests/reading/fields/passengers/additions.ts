import type { Scan } from '../../mentions/scan';
import { after } from '../../mentions/surroundings';
import type { Found } from '../../message/passage';
import { pattern } from '../../patterns';
import { NUMBER_WORD, numberFrom } from '../../vocabulary/numbers';
import { ADULTS, COMPANIONS, EQUIPMENT, ESCORT, PARTNER } from '../../vocabulary/people';
import type { Count } from './counts';

const AND = String.raw`^,? ?(?:\+|&|(?:plus|piu|and|ed?)\b) ?`;
const HOW_MANY = String.raw`(?:(?:our |my |their )?(?<count>\d\d?(?!\d)|${NUMBER_WORD}\b)'?|(?:an?|the|my|our|their|il|la|lo|mi[oa])\b|l')`;
const MORE_PEOPLE = pattern`${AND}(?:${HOW_MANY} ?(?:[a-z]{3,10} )??(?:${COMPANIONS}|${ADULTS}|${PARTNER}|${ESCORT})\b(?! ${EQUIPMENT}\b)|(?:me|myself|${ESCORT}|accompagnatore|baby|infant|child|toddler|neonat[oa]|bambin[oa]|bimb[oa])\b(?! ${EQUIPMENT}\b))`;
const UNCOUNTED_PEOPLE = pattern`${AND}(?:the|my|our|their|i|le|gli) (?:(?:loro|nostri) )?(?:${COMPANIONS}(?<=[sie]|children)|wives|mogli|parents|genitori)\b`;
const MORE_OF_SOMETHING = pattern`${AND}(?:(?:n\. ?)?\d\d?(?!\d)|(?!una?\b)${NUMBER_WORD}\b)(?! ?(?:[a-z]{3,10} )?${EQUIPMENT}\b)`;
const WRITER_ADDED_LATER = /(?:\+|\bplus|\bpiu|\boltre a) (?:me|myself|io)\b/;
const MAX_ADDITIONS = 4;

/** "6 athletes and their coach" is 7. With "and 4" of something unknown, which may be people, the total is in doubt. */
export function withAdditions({ visible }: Scan, count: Count): Found<number | null> {
  const party = { ...count };
  // "We are 2 mothers and…": the count's own noun.
  party.end +=
    /^ (?!and|plus|piu)[a-z]{3,15}(?= (?:\+|&|plus|piu|and|ed?) )/.exec(after(visible, party))?.[0].length ?? 0;
  for (let added = 0; added < MAX_ADDITIONS; added++) {
    const rest = after(visible, party);
    if (UNCOUNTED_PEOPLE.test(rest)) return { ...party, value: null };
    const more = MORE_PEOPLE.exec(rest);
    if (!more) return MORE_OF_SOMETHING.test(rest) || WRITER_ADDED_LATER.test(rest) ? { ...party, value: null } : party;
    party.value += numberFrom(more.groups?.count ?? '1');
    party.end += more[0].length;
  }
  return party;
}

/** Each count with its additions, leaving out the counts that are themselves an addition. */
export function wholeParties(source: Scan, counts: Count[]): Found<number | null>[] {
  const parties = counts.map((count) => withAdditions(source, count));
  return parties.filter(({ start }, index) => start >= (parties[index - 1]?.end ?? 0));
}
