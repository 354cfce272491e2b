import { findNames, hasGivenName, isFullName } from '../../mentions/person-name';
import type { Scan } from '../../mentions/scan';
import { after, before } from '../../mentions/surroundings';
import type { Found } from '../../message/passage';
import { anyOf, hide, matchesOf, MAX_MENTIONS, pattern } from '../../patterns';
import { GREETING } from '../../vocabulary/mail';
import { numberFrom } from '../../vocabulary/numbers';
import {
  ADULTS,
  COMPANIONS,
  EQUIPMENT,
  ESCORT,
  GROUP_NOUN,
  ONE_PERSON,
  PAIR_NOUN,
  PARTNER,
  POSSESSIVE,
  SELF,
  TITLE,
  TRADESPEOPLE,
} from '../../vocabulary/people';
import { AT, FROM } from '../../vocabulary/places';
import { COUNT } from './counts';

/** One entry in a list of people. `value` is its head count, or null for an uncounted plural. */
export interface Member extends Found<number | null> {
  kind: 'pronoun' | 'noun' | 'name';
}

const ITALIAN_ARTICLE = String.raw`(?:(?:il|l[aoe]|i|gli|un[ao]?) |(?:l|un)')`;
const DETERMINER = String.raw`(?:(?:the|(?<!sieme )an?|another) |${ITALIAN_ARTICLE}?(?:${POSSESSIVE}|altr[oaie]) |${ITALIAN_ARTICLE})`;
const ADJECTIVE = String.raw`(?:(?!${DETERMINER}|(?:and|with|con|col|plus|piu|for|per|del|della|${EQUIPMENT}) )[a-z\d-]{3,14} )??`;
const NOUN_START = String.raw`\b(?:${DETERMINER}${ADJECTIVE}|(?!(?<=^|\n)[a-z]{2,15} ?:))`;
const NOUN_END = String.raw`\b(?!'| ${EQUIPMENT}\b)`;
/** In "Ann and her caddie need a car", the verb shows that the unknown noun is a person. */
const PLURAL_VERB = anyOf`need, land, arrive, vanno, devono, dobbiamo, arrivano, arriviamo, atterrano, atterriamo`;
const OF_THEIRS = String.raw`(?:(?:of )?(?:${POSSESSIVE}|the) )?`;

/** `size` is multiplied by the `count` group, if any. Where two forms overlap, the earlier one wins. */
const MEMBER_FORMS: { regex: RegExp; kind: Member['kind']; size: number | null }[] = [
  { regex: pattern`\bmr\.? (?:and|&) mrs\b\.?`, kind: 'noun', size: 2 },
  { regex: pattern`${COUNT} (?:other )?(?:couples|coppie)\b`, kind: 'noun', size: 2 },
  {
    regex: pattern`(?:\b${DETERMINER}|\bn\. ?)?${COUNT} ?${OF_THEIRS}${ADJECTIVE}(?:${COMPANIONS}|${ADULTS}|${PAIR_NOUN}|${TRADESPEOPLE}|(?:${PARTNER}|${ESCORT}|${ONE_PERSON})s?)${NOUN_END}(?<!coppia|couple)`,
    kind: 'noun',
    size: 1,
  },
  { regex: pattern`${NOUN_START}${PAIR_NOUN}${NOUN_END}`, kind: 'noun', size: 2 },
  { regex: pattern`${NOUN_START}(?:${PARTNER}|${ESCORT}|${ONE_PERSON})${NOUN_END}`, kind: 'noun', size: 1 },
  { regex: pattern`${NOUN_START}(?:${COMPANIONS}|${GROUP_NOUN})${NOUN_END}`, kind: 'noun', size: null },
  {
    regex: pattern`(?<=\b(?:and|ed?) )${DETERMINER}(?!${EQUIPMENT} )[a-z]{3,15}(?<![si]|\ble [a-z ]{3,22})(?= ${PLURAL_VERB}\b)`,
    kind: 'noun',
    size: 1,
  },
  {
    regex: /\b(?:i|me|myself|io|s?he|him|her(?! [a-z]{4})|lui|lei|(?:il|la) sottoscritt[oa])\b(?!')/,
    kind: 'pronoun',
    size: 1,
  },
];
const TITLE_BEFORE = pattern`(?:\b(?:il |la |l'))?(?:\b${TITLE}\.? ?){1,2}$`;
const NO_MEMBER_FOLLOWS = pattern`\b(?:${FROM}|${AT}|${SELF}|to|the|of|di)[ ,]{1,2}$`;
const AND_WRITER = /^ (?:and i|ed io)\b/;
const AFTER_GREETING = pattern`\b${GREETING} $`;

function findNamedMembers(source: Scan): Member[] {
  const { folded } = source;
  return findNames(source).flatMap((name) => {
    const title = TITLE_BEFORE.exec(before(folded, name))?.[0] ?? '';
    const member: Member = { start: name.start - title.length, end: name.end, kind: 'name', value: 1 };
    const lead = before(folded, member);
    const hasNameShape = (hasGivenName(name.value) || isFullName(name.value)) && !NO_MEMBER_FOLLOWS.test(lead);
    const isJointSubject = lead.trim() === '' && AND_WRITER.test(after(folded, name));
    return title !== '' || hasNameShape || isJointSubject ? [member] : [];
  });
}

/** Every word or phrase that stands for people, in the text's order. */
export function findMembers(source: Scan): Member[] {
  const members: Member[] = [];
  for (const { regex, kind, size } of MEMBER_FORMS) {
    for (const { start, end, groups } of matchesOf(regex, hide(source.visible, members)).slice(0, MAX_MENTIONS))
      members.push({ start, end, kind, value: size && size * numberFrom(groups.count ?? '1') });
  }
  return [...members, ...findNamedMembers(source)]
    .filter((member) => member.kind === 'pronoun' || !AFTER_GREETING.test(before(source.folded, member)))
    .sort((a, b) => a.start - b.start);
}
