import type { Scan } from '../../mentions/scan';
import type { Found } from '../../message/passage';
import { anyOf, pattern, wordIn, wordsOf } from '../../patterns';
import { NUMBER_WORD } from '../../vocabulary/numbers';
import { EQUIPMENT, POSSESSIVE, TITLE, TRAVELS, WRITER_TRAVELS } from '../../vocabulary/people';
import type { Contact } from '../contact';
import { findMembers } from './members';
import { readPassengers } from './read-passengers';

const SINGULAR_REFERENCE = wordIn(anyOf`
  s?he, him, his, her, suo, si chiama, (?:prender|portar|portate|accompagnar|condur|prelevar|attender|aspettar|recuperar|accoglier)l[oa],
  (?:accompagnat|prelevat|portat|pres)[oa], (?!will\b)${TRAVELS}`);
const PLURAL_REFERENCE = wordIn(anyOf`
  they, them, their, both, loro, li, entramb[ie], sigg, sig\.ri, fam, lead, capo[a-z ]{3,11}, x ?\d,
  together, insieme, also, anche, too, joins?, joined, accompanied, accompagnat[oa] da[a-z]{0,3}, escorts?, accompagnator[ei],
  [a-z]{3,12}(?:[aei]r|[aei]te)l[ie], [a-z]{3,12}ranno, (?:arriv|atterr|viaggi|sbarc)ano, (?:part|dev|scend|esc)ono, vanno, hanno,
  van, minivan, minibus, pulmino, v[- ]class, classe v, sprinter, pax(?! mob| name), ${WRITER_TRAVELS}`);
const NUMBER = String.raw`(?:\d|(?!una?\b)${NUMBER_WORD})\b`;
const UNEXPLAINED_COUNT = pattern`\+|\b(?:plus|piu)\b|(?:\(|\b(?:for|per) )${NUMBER}|: ${NUMBER}(?:\n|$)`;
/** A conjunction before a noun that is not luggage, which may stand for a companion. */
const POSSIBLE_COMPANION = pattern`\b(?:and|ed?|with|con) (?:(?:an?|il|la|i|le|un[ao]?|${POSSESSIVE}|${NUMBER}|${TITLE}\.?) |(?:al|un)?l?')(?!(?:[a-z]{3,10} )?${EQUIPMENT}\b|volo|treno|freccia|flight|train|sign|cartello|§)|\b(?:with|con) [a-z]{3,15} (?:and|ed?) `;
const A_TITLE = wordIn(TITLE);

function suggestsSeveral(source: Scan): boolean {
  return (
    [PLURAL_REFERENCE, UNEXPLAINED_COUNT, POSSIBLE_COMPANION].some((regex) => regex.test(source.visible)) ||
    findMembers(source).some(({ value }) => value !== 1) ||
    readPassengers(source) !== undefined
  );
}

function findTitledNames(source: Scan): string[] {
  return findMembers(source)
    .filter(({ kind }) => kind === 'name')
    .map(({ start, end }) => source.folded.slice(start, end))
    .filter((words) => A_TITLE.test(words));
}

/** One passenger, when a message books for a named person in the singular and gives no sign of anyone else. */
export function inferSoleTraveller(sources: Scan[], { name, isForAnother }: Contact): Found<number> | null {
  if (!name || !isForAnother || sources.some(suggestsSeveral)) return null;
  const surname = wordsOf(name.value).at(-1) ?? '';
  const titledNames = sources.flatMap(findTitledNames);
  const isSingular = titledNames.length > 0 || sources.some(({ visible }) => SINGULAR_REFERENCE.test(visible));
  // No words state the count, so the span is empty and nothing is highlighted.
  return isSingular && titledNames.every((words) => words.includes(surname)) ? { start: 0, end: 0, value: 1 } : null;
}
