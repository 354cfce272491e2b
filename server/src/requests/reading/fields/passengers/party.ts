import { isFullName, personNamed } from '../../mentions/person-name';
import type { Scan } from '../../mentions/scan';
import { after, before } from '../../mentions/surroundings';
import { fieldsLabelled } from '../../message/passage';
import { anyOf, matchesOf, MAX_MENTIONS, pattern, wordIn } from '../../patterns';
import { CUES } from '../../vocabulary/cues';
import { NUMBER_WORD, numberFrom } from '../../vocabulary/numbers';
import {
  CHILDREN,
  COMPANIONS,
  EQUIPMENT,
  ESCORT,
  ONE_PERSON,
  PARTNER,
  TITLE,
  TRAVELLER,
} from '../../vocabulary/people';
import { COUNT, type Count, countsOf } from './counts';

export const A_PARTNER = String.raw`(?:(?:my|his|her|an?|one|il|la|un|una) |un'|l')?(?:(?:mi[oa]|su[oa]) )?${PARTNER}`;
export const CHILD_COUNT = pattern`(?:${COUNT}|\ban?|\bour(?= (?:baby|toddler|child)\b)) ?(?:x |small |young |little )?${CHILDREN}\b(?! ${EQUIPMENT})`;

const WITH = anyOf`and, e per, e, ed, with, con, col, plus, piu, accompanied by, accompagnat[oa] da(?:l|lla)?, insieme a(?:l|lla)?, me,, myself,, io,?`;
const TWO_TITLED_NAMES = String.raw`(?<!\b${TITLE}\b.{3,40})${TITLE}\.?(?: [a-z'-]{2,20}){1,3} (?:and|ed?) (?:il |la |l')?${TITLE}\b(?!.{0,40}\b${TITLE}\b)`;
const COUPLE = wordIn(anyOf`
  ${WITH} ${A_PARTNER}(?! (?:non|can't|cannot|won't|isn't)\b), (?<=\+ )${A_PARTNER}, ${PARTNER} (?:and (?:i|me|myself)|ed? io), ${PARTNER} (?:[a-z]{2,10} ){0,2}(?:with (?:me|him|her)|con (?:me|lui|lei)),
  con (?:me|lui|lei) (?:[a-z']{2,8} ){1,3}${A_PARTNER}, mr\.? (?:and|&) mrs, (?:siamo|sono|ho|abbiamo|per) una coppia(?! di (?:amici|auto)), (?:we are|we're|they are|have|for) a couple(?! of), 
  both of (?:us|them), io e (?:lui|lei), ${TWO_TITLED_NAMES}, (?:us|them|we) both, (?:me|io) ?[+&] ?${A_PARTNER}, (?:accompanied by the|accompagnat[oa] dal(?:la)?) ${TRAVELLER}, (?:devo|dovrei) (?:portare|accompagnare) mi[oa] ${PARTNER}, (?:viene anche|mi accompagna) ${A_PARTNER}, l[oa] accompagno io, coniugi, gli sposi, (?:my|i miei) (?:parents|genitori|in-laws|suoceri) ${CUES.arrive}, (?:mum|mom|mamma),? (?:and |e )?(?:dad|papa), (?:for my|per i miei) (?:parents|genitori|in-laws|suoceri)(?! (?:and|ed?|with|con)\b), bride and groom`);
const AND_ANOTHER = pattern`^ (?:and|ed?) (?:(?:a|con|da) )?${A_PARTNER}\b`;
const LIST_GOES_ON = pattern`^(?:(?:,|,? (?:and|ed?|plus)) (?:my|our|his|her|mi[oa]|su[oa]|i miei|i suoi|nostr[oaie])| (?:and|ed?) (?:the|il|la)) (?!(?:[a-z]{3,10} )?${EQUIPMENT}\b|flight|train|number|mobile|phone|cell|name)`;
/** "Con papà e damigella": without articles, the next word may be another person. */
const BARE_LIST = pattern`^(?:con|with) ${PARTNER} (?:ed?|and) (?!${PARTNER}\b|${EQUIPMENT}\b)[a-z]{4}`;
const OTHERS = anyOf`${COMPANIONS}, family, famiglia, parents, genitori, team, group, gruppo`;
const MORE_PEOPLE = pattern`(?:(?:\b${WITH}|[+§],?) (?:\S{1,10} ){0,3}${OTHERS}\b|\b${OTHERS},? (?:${WITH} |§)|\b(?:my|our|mi[oa]) ${PARTNER}, (?:[a-z]{2,6} )?§)`;
/** In "our guests, Mr and Mrs Lee" the guests are the pair. */
const INTRODUCES_PAIR = /\b(?:our|nostri|ns\.?) (?:guests|clients|ospiti|clienti),? $/;
const NAME = String.raw`\p{Lu}\p{Ll}{2,20}`;
const WRITER_AND_ONE_NAME = new RegExp(
  String.raw`\b(?:[Ii]o ed?|[Mm]e and|[Mm]yself and) ${NAME}(?: ${NAME})?(?![\p{L}]|,? (?:and |e |con |with )?\p{Lu})|(?<=^|\n|[.!?] )${NAME} (?:and I|ed io)\b|(?<=\b(?:take|collect|drive|for) )${NAME} and (?:me|myself)\b`,
  'u',
);
const DETERMINER = String.raw`(?:(?:my|our|the|an?|il|la|lo|i|le|mi[oae]|miei|nostr[oaie]) |l'){0,2}`;
const MEMBER = String.raw`${DETERMINER}(?:(?:\d\d?|${NUMBER_WORD}) ${COMPANIONS}|(?:una? |un'|(?<=(?:my|our) )[a-z]{3,12} )?(?:${PARTNER}|${ESCORT}|${ONE_PERSON}))\b(?! ${EQUIPMENT}\b|')`;
const LAST_LINK = String.raw`,? ?(?:[+&]|\b(?:and|ed?|plus|piu)\b) ?`;
const ENUMERATION = pattern`\b(?:me|myself|io)(?:(?:, |${LAST_LINK})${MEMBER}){0,4}${LAST_LINK}${MEMBER}`;
const ENUMERATION_BEGAN = pattern`\b(?:${OTHERS}|${PARTNER}), $`;
const ENUMERATION_GOES_ON = pattern`^.{0,40}\b(?:${OTHERS}|${PARTNER}|${ESCORT})\b`;
const LISTED_MEMBER = pattern`\b${MEMBER}`;
const LISTED_COUNT = pattern`\b(?:\d\d?|${NUMBER_WORD})\b`;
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
  if (!pair) return [];
  const lead = before(source.folded, pair).replace(INTRODUCES_PAIR, '');
  if (MORE_PEOPLE.test(`${lead}§${after(source.folded, pair)}`)) return [];
  const third = AND_ANOTHER.exec(after(source.visible, pair))?.[0];
  const party = third ? { ...pair, end: pair.end + third.length, value: 3 } : pair;
  const isWhole =
    pairs.every(({ end }) => end <= party.end) &&
    !LIST_GOES_ON.test(after(source.visible, party)) &&
    !BARE_LIST.test(source.visible.slice(party.start, party.end + 20));
  return isWhole ? [party] : [];
}

/** "Me, my wife, 3 kids and the nanny": the writer, and a list that ends with its last person. */
export function countEnumeratedParty({ visible }: Scan): Count[] {
  return matchesOf(ENUMERATION, visible)
    .slice(0, MAX_MENTIONS)
    .filter((list) => !ENUMERATION_GOES_ON.test(after(visible, list)) && !ENUMERATION_BEGAN.test(before(visible, list)))
    .map(({ start, end, text }) => {
      const counts = matchesOf(LISTED_MEMBER, text).map((member) => LISTED_COUNT.exec(member.text)?.[0] ?? '1');
      return { start, end, value: counts.reduce((total, count) => total + numberFrom(count), 1) };
    });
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
