import { hasGivenName } from '../../mentions/person-name';
import { onFirstLeg, type Scan } from '../../mentions/scan';
import { after, before } from '../../mentions/surroundings';
import { fieldAt, type Found, preferred } from '../../message/passage';
import { anyOf, pattern, type Span, wordIn } from '../../patterns';
import { NUMBER_WORD } from '../../vocabulary/numbers';
import { EQUIPMENT, NOT_TRAVELLING, POSSESSIVE, TITLE } from '../../vocabulary/people';
import { findMembers, type Member } from './members';

const AND = anyOf`and, ed?, plus, piu`;
const WITH = anyOf`(?:together |along )?with, con, col, accompanied by, accompagnat[oa] da(?:l|lla|ll)?, (?:in|as)sieme a(?:d|l|lla|ll)?`;
/** What may follow a member inside a list: a remark in brackets, a phone number. */
const ASIDE = String.raw`(?: \([^()\n]{1,60}\)|,? §{9,22}\)?)?`;
const TRAVELS = String.raw`(?:(?:who|che|is|will|be) ){0,3}(?:travel|viagg|arriv|part|com|fl|atterr|land|leav|v[ie])[a-z]{0,6} `;
const CONJUNCTION = pattern`^${ASIDE},? ?(?:\(?[+&]|${AND}(?: (?:per|for|a|da|con))?|(?:${TRAVELS})?${WITH})[ ']?$`;
const SEPARATOR = pattern`^${ASIDE} ?[,;/] ?$`;
const COMPANION_OF_NAME = /\b(?:his|her|su[oa])\b|^(?:wife|husband|moglie|marito)$/;
const NAME_AFTER_NOUN = /^[,:]? ?$/;

/** Before or after a list, these add one person whom it leaves out: "with my wife", "my son comes with me". */
const ACCOMPANIED_BEFORE = pattern`\b${anyOf`
  ${WITH}, (?<=, )plus, (?:con|with) (?:me|lui|lei|him|her)(?: [a-z']{2,10}){0,3}, (?:viene|vengono|verra) anche, (?:mi|l[oa]) accompagna(?:no)?,
  (?:devo|dovrei|vorrei) (?:portare|accompagnare), accompagno`}[ ']$`;
const ACCOMPANIED_AFTER = /^ (?:[a-z]{2,10} ){1,3}(?:with (?:me|him|her)|con (?:me|lui|lei))\b(?! [a-z]{4})/;
const PLURAL_SUBJECT = /\b(?:we|us|they|them|noi|[a-z]{1,12}(?:iamo|remo|remmo|ranno)|arrivano|viaggiano|partono)\b/;
const NOT_A_PARTY = pattern`\b${NOT_TRAVELLING}(?<=with|con) $`;
/** "A car for my mother and I will pay": the list is an object, so a verb after it belongs to a new clause. */
const OBJECT_LEAD = /\b(?:for|per|is|am|of|to|collect|pick up|take|with|con) $/;
const FINITE_VERB = /^ (?:will|would|am|is|was|ha(?:ve|s)|needs?|wants?|can|shall)\b/;
const STAYS_BEHIND = /^ (?:non|can't|cannot|won't|isn't)\b/;
const UNKNOWN_ENTRY = pattern`^(?:,? (?:${AND}|\+) (?:(?:il |la |i |le )?${POSSESSIVE}|\d\d?|(?!una?\b)${NUMBER_WORD})|, ${POSSESSIVE}| ${AND} (?:the|il|la)) (?!(?:[a-z]{3,10} )?${EQUIPMENT}\b|flight|train|volo|treno|num|mobile|phone|cell|name|§)`;
/** "Con papà e damigella": without articles, the next word may be another person. */
const UNKNOWN_BARE_ENTRY = pattern`^ (?:${AND}|\+) (?!${EQUIPMENT}\b)[a-z]{4}`;
const MAY_INCLUDE_WRITER = pattern`^(?:\d|${NUMBER_WORD}\b).{1,30} (?:with|con) me$`;
const HEAD_COUNT = /^\w{1,10} (?:pax|person|people|passe)/;
const WRITERS_OWN = /\b(?:my|mi[oa])\b/;
const A_TITLE = wordIn(TITLE);

/** A run of members, with the rest of its sentence on either side. */
interface MemberList extends Span {
  members: Member[];
  words: string;
  lead: string;
  rest: string;
  hasConjunction: boolean;
}

/** In "three people, me and…" and "Ann Lee, our director, and…", what precedes the comma is restated after it. */
function isRestatement([first, second]: Member[], next: Member, nextWords: string): boolean {
  if (!first || second) return false;
  return first.value !== 1 || (first.kind === 'name' && next.kind !== 'name' && !COMPANION_OF_NAME.test(nextWords));
}

/** Runs of members with only a comma or a conjunction between them. A noun and the name after it are one member. */
function groupMembers({ visible }: Scan, members: Member[]): Member[][] {
  const groups: Member[][] = [];
  for (const member of members) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (!group || !previous) {
      groups.push([member]);
      continue;
    }
    const previousWords = visible.slice(previous.start, previous.end);
    const gap = visible.slice(previous.end, member.start);
    const isSeparated = SEPARATOR.test(gap) || (previousWords === 'io' && gap === ' ');
    if (previous.kind === 'noun' && member.kind === 'name' && NAME_AFTER_NOUN.test(gap)) {
      // In "our guests, Ann and Tom Lee" the names are counted in place of the plural.
      const counted = previous.value === 1 || previousWords.includes('mrs') ? previous : member;
      group.splice(-1, 1, { ...counted, start: previous.start, end: member.end });
    } else if (CONJUNCTION.test(gap)) group.push(member);
    else if (isSeparated && !isRestatement(group, member, visible.slice(member.start, member.end))) group.push(member);
    else groups.push([member]);
  }
  return groups;
}

/** A list ends with the member after its last conjunction. */
function buildList({ visible }: Scan, group: Member[]): MemberList {
  const lastIndex = group.findLastIndex(
    (member, index) => index > 0 && CONJUNCTION.test(visible.slice(group[index - 1]?.end, member.start)),
  );
  const hasConjunction = lastIndex > 0;
  const members = hasConjunction ? group.slice(0, lastIndex + 1) : group;
  const span = { start: members[0]?.start ?? 0, end: members.at(-1)?.end ?? 0 };
  const words = visible.slice(span.start, span.end);
  return { ...span, members, words, lead: before(visible, span), rest: after(visible, span), hasConjunction };
}

function hasImpliedMember({ members, words, lead, rest }: MemberList): boolean {
  if (members.some(({ kind }) => kind === 'pronoun') || HEAD_COUNT.test(words)) return false;
  return ACCOMPANIED_BEFORE.test(lead) || ACCOMPANIED_AFTER.test(rest);
}

/** Outside a labelled field, capitalised words may be places, and "con Italo" is a train. */
function isListOfNames(source: Scan, list: MemberList): boolean {
  const label = fieldAt(source, list)?.label;
  if (label === 'traveller' || label === 'name') return list.members.length > 1;
  const names = list.members.map(({ start, end }) => source.visible.slice(start, end));
  const arePeople = list.words.includes(' ') && names.every((name) => hasGivenName(name) || A_TITLE.test(name));
  return arePeople && (list.hasConjunction || hasImpliedMember(list));
}

function isParty(source: Scan, list: MemberList): boolean {
  const { members, lead, rest, hasConjunction } = list;
  if (fieldAt(source, list)?.label === 'unrelated' || NOT_A_PARTY.test(lead) || STAYS_BEHIND.test(rest)) return false;
  if (hasConjunction && OBJECT_LEAD.test(lead) && FINITE_VERB.test(rest)) return false;
  if (members.every(({ kind }) => kind === 'name')) return isListOfNames(source, list);
  // "Ladies and gentlemen" counts nobody.
  return hasImpliedMember(list) || (hasConjunction && members.some(({ value }) => value !== null));
}

/** Null when the list has an uncounted member, may go on, or may overlap with the person whom it implies. */
function countParty(list: MemberList): number | null {
  const { members, words, lead, rest } = list;
  const impliedCount = hasImpliedMember(list) ? 1 : 0;
  const last = members.at(-1);
  const endsWithBareNoun = last?.kind === 'noun' && !words.slice(last.start - list.start).includes(' ');
  const mayContinue = UNKNOWN_ENTRY.test(rest) || (endsWithBareNoun && UNKNOWN_BARE_ENTRY.test(rest));
  const impliesSeveral = impliedCount > 0 && PLURAL_SUBJECT.test(lead) && !WRITERS_OWN.test(words);
  if (mayContinue || impliesSeveral || MAY_INCLUDE_WRITER.test(words)) return null;
  if (members.some(({ value }) => value === null)) return null;
  return members.reduce((total, { value }) => total + (value ?? 0), impliedCount);
}

/** The size of each party that is listed person by person: "me, my wife and 2 kids", "Mr Lee with an assistant". */
export function countListedParties(source: Scan): Found<number | null>[] {
  const parties = groupMembers(source, findMembers(source))
    .map((group) => buildList(source, group))
    .filter((list) => isParty(source, list))
    .map((list) => ({ start: list.start, end: list.end, value: countParty(list) }));
  return preferred(onFirstLeg(source, parties), parties);
}
