import { type Answer, fieldAt, fieldsLabelled, type Found, type Passage } from '../message/passage';
import { isFullName, personNameAt, personNamed } from '../mentions/person-name';
import { before } from '../mentions/surroundings';
import { matchesOf, MAX_MENTIONS, pattern, wordsOf } from '../patterns';
import { CUES, VEHICLE } from '../vocabulary/cues';
import type { Label } from '../vocabulary/labels';
import { GREETING } from '../vocabulary/mail';
import { SELF, TITLE, TRAVELLER, TRAVELS } from '../vocabulary/people';
import { STREET } from '../vocabulary/places';

const INTRODUCTION = pattern`\b(?:${TRAVELLER}(?: on the day)?(?: is| e)?[,:]? \(?(?:il |la |l')?|(?=${TITLE}[. ])|(?:our|my) [a-z]{3,12}(?:er|or|ist|ant),? |(?:${VEHICLE}|booking|book|following|below) (?:for|per) |(?:pick up|collect|meet|prendere|prelevare|accogliere|behalf of|per conto di) )`;
const BEFORE_TRAVELLING = pattern`(?:^|[\n.,:] ?)(?=(?:[a-z'-]{2,20} ){1,2}[a-z'-]{2,20},? (?:\([^)]{1,40}\) )?${TRAVELS}\b)`;
const SELF_INTRODUCTION = pattern`\b${SELF} (?:il |la |l')?`;
const NOT_THE_TRAVELLER = pattern`\b(?:${GREETING}|${STREET}|driver|autista|studio)[ .,]{1,2}$`;
const AIRLINE_STYLE = /(?<![A-Z])(?<last>[A-Z'-]{2,30})\/(?<first>[A-Z]{2,30}) (?:MRS?|MS|DR)\b/;
const BEFORE_SURNAME = pattern`\b(?:${TITLE}|cartello|cognome|surname|nome|name)[.: ]`;
const AFTER_COLLECT = pattern`^${CUES.collect} $`;

function labelledName(source: Passage, label: Label): Found<string> | undefined {
  return fieldsLabelled(source, label).flatMap(({ start, end, labelText }) => {
    const name = personNamed(source.text.slice(start, end));
    const value = /cognome.{1,3}nome/.test(labelText) ? name?.replace(/^(.{1,60}) (\S{1,30})$/, '$2 $1') : name;
    return value ? [{ start, end, value }] : [];
  })[0];
}

function namesAfter(introduction: RegExp, source: Passage): Found<string>[] {
  return matchesOf(introduction, source.folded)
    .slice(0, MAX_MENTIONS)
    .flatMap((match) => {
      const label = fieldAt(source, match)?.label;
      if ((label && label !== 'traveller') || NOT_THE_TRAVELLER.test(before(source.folded, match))) return [];
      const name = personNameAt(source.text, match.end);
      if (!name) return [];
      // "Pick up Porta Nuova" names a place, and "pick up Ann Lee from" a person.
      if (
        AFTER_COLLECT.test(match.text) &&
        !/^ (?:from|at|on|ore|in|a|al|all[a']|da|presso|\()/.test(source.folded.slice(name.end, name.end + 8))
      )
        return [];
      return isFullName(name.value) || BEFORE_SURNAME.test(source.folded.slice(match.start, name.start)) ? [name] : [];
    });
}

/** "Mr Reid" may be "Thomas Reid" elsewhere in the message. */
function inFull(name: Found<string>, { text }: Passage): Found<string> {
  if (isFullName(name.value)) return name;
  const given = matchesOf(/(?<=[,\p{Ll}] )\p{Lu}\p{Ll}{2,15} /u, text).find(({ end }) =>
    text.startsWith(name.value, end),
  );
  return (given && personNameAt(text, given.start)) ?? name;
}

/** The lead passenger, where the message names one. */
export function readTravellerName(source: Passage): Answer<string> {
  const given = labelledName(source, 'firstName') ?? labelledName(source, 'name');
  const family = labelledName(source, 'lastName');
  const [ticketed] = matchesOf(AIRLINE_STYLE, source.text).flatMap(({ start, end, text }) => {
    const value = personNamed(text);
    return value ? [{ start, end, value }] : [];
  });
  const told = [...namesAfter(INTRODUCTION, source), ...namesAfter(BEFORE_TRAVELLING, source)];
  return (
    labelledName(source, 'traveller') ??
    (given && family ? { ...given, value: `${given.value} ${family.value}` } : given) ??
    ticketed ??
    told.map((name) => inFull(name, source)).find((name) => isFullName(name.value)) ??
    told[0]
  );
}

/** The writer's name as they give it in the text, where the given name comes first more surely than in a header. */
export function readOwnName(source: Passage, headerName: string | undefined, isSignature: boolean): Answer<string> {
  const lines = matchesOf(/[^\n]+/, source.text);
  const signed = (isSignature ? lines.slice(0, 2) : lines.slice(1).slice(-4)).flatMap((line) => {
    const name = personNameAt(source.text, line.start);
    return name && /^(?:$|,| [-|·–+\d(]| tel| cell)/.test(source.folded.slice(name.end, line.end)) ? [name] : [];
  });
  const known = wordsOf(headerName ?? '');
  return [...namesAfter(SELF_INTRODUCTION, source), ...signed].find(({ value }) => {
    const words = wordsOf(value);
    const isSignedFirst =
      value === signed[0]?.value ||
      !signed.some((name) => name.value === value) ||
      value.startsWith(signed[0]?.value ?? '');
    return isFullName(value) && (known.length > 0 ? known.every((word) => words.includes(word)) : isSignedFirst);
  });
}
