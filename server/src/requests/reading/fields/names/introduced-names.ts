import { hasGivenName, isFullName, personNameAt } from '../../mentions/person-name';
import { before, sentenceAround } from '../../mentions/surroundings';
import { fieldAt, type Found, type Passage } from '../../message/passage';
import { matchesOf, MAX_MENTIONS, pattern } from '../../patterns';
import { GREETING } from '../../vocabulary/mail';
import { NOT_TRAVELLING, PARTNER, SPELLED_TITLE, TITLE } from '../../vocabulary/people';
import { LODGING, STREET } from '../../vocabulary/places';

const SOMEONE_ELSE = pattern`\b(?:${GREETING}[ .]{1,2}|${LODGING} |(?:${STREET}|${NOT_TRAVELLING}|(?<=\bfrom .{3,60})to)[ .,']{1,2}(?:il |la |l')?)$`;
const BEFORE_SURNAME = pattern`\b(?:${TITLE}|cartello|cognome|surname|nome|name)[.: ]`;
const MAY_STAND_ALONE = pattern`\b(?!signor)(?:${SPELLED_TITLE}|${PARTNER}) $`;

/** In text that is all capitals, the word after "IL DOTTORE" is no likelier to be a name than any other. */
function isOnlyInCapitals({ text, folded }: Passage, name: Found<string>): boolean {
  const { start, end } = sentenceAround(folded, name);
  const isAllCapitals = !/\p{Ll}/u.test(text.slice(start, end));
  return isAllCapitals && MAY_STAND_ALONE.test(before(folded, name)) && !hasGivenName(name.value);
}

/** The names that follow the given words. A surname alone needs a title or the like. */
export function namesAfter(introduction: RegExp, source: Passage): Found<string>[] {
  return matchesOf(introduction, source.folded)
    .slice(0, MAX_MENTIONS)
    .flatMap((match) => {
      const label = fieldAt(source, match)?.label;
      if ((label && label !== 'traveller') || SOMEONE_ELSE.test(before(source.folded, match))) return [];
      const name = personNameAt(source.text, match.end);
      if (!name || isOnlyInCapitals(source, name)) return [];
      return isFullName(name.value) || BEFORE_SURNAME.test(source.folded.slice(match.start, name.start)) ? [name] : [];
    });
}
