import type { Found } from '../message/passage';
import type { Author } from '../message/sections';
import { anyOf, exactly, foldInPlace, matchesOf, pattern, wordIn, wordsOf } from '../patterns';
import { WEEKDAYS } from '../vocabulary/calendar';
import { GIVEN_NAME, SURNAME_TOO } from '../vocabulary/given-names';
import { FAREWELL } from '../vocabulary/mail';
import { NUMBER_WORD } from '../vocabulary/numbers';
import { ADULTS, ORGANISATION, PEOPLE, RELIGIOUS_TITLE, SHORT_TITLE, SURNAME_LINK, TITLE } from '../vocabulary/people';
import { AIRPORT, PLAIN_WORD, STREET } from '../vocabulary/places';

const REACH = 80;
const MAX_WORDS = 5;
const TITLES = pattern`^(?:i\. ?a\. |[c2-4]/[oe] )?(?:(?:(?:${TITLE}|${RELIGIOUS_TITLE}) |(?:${SHORT_TITLE}|on|m(?=\. [a-z]{2,20} [a-z]))\. ?)(?:(?:and|&|e) )?){0,3}`;
const A_GIVEN_NAME = exactly(GIVEN_NAME);
const A_SURNAME_TOO = exactly(SURNAME_TOO);
const LINK = exactly(SURNAME_LINK);
const NO_NAME = exactly(anyOf`${PLAIN_WORD}, ${TITLE}, ${WEEKDAYS.join('|')}`);
/** Where a name is known to stand, "Will Price" is one. */
const NEVER_A_NAME = exactly(
  anyOf`${TITLE}, ${PEOPLE}, ${ADULTS}, ${NUMBER_WORD}, and, with, con, the, tel, cell, mob, via, tbc, tba, just, only, solo, same, yes`,
);
const NO_PERSON = wordIn(
  anyOf`(?!villa$)${ORGANISATION}, ^${STREET}, ^(?:il|the|san|santa), ^${FAREWELL}, (?=[a-z]{4})${AIRPORT}, freccia[a-z]{0,7}, trenitalia, airways, airlines, ryanair, easyjet, airport, aeroporto, station, stazione`,
);

/** The letters of a rank or a degree: "DI Hans Gruber", "Ann Lee KC". */
const WITH_LETTERS =
  /^(?:[A-Z]{2,3} )?((?:\p{Lu}\p{Ll}[\p{L}'’-]{0,30} ){1,3}\p{Lu}\p{Ll}[\p{L}'’-]{0,30})(?: [A-Z]{2,3})?$/u;

function capitalised(name: string): string {
  return name.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (initial) => initial.toUpperCase());
}

function givenNameFirst(name: string): string {
  const words = name.split(' ');
  const folded = words.map(foldInPlace);
  const isLast = folded.findIndex((word) => A_GIVEN_NAME.test(word)) === words.length - 1;
  const followsLink = LINK.test(folded.at(-2) ?? '');
  return isLast && !followsLink && !A_SURNAME_TOO.test(folded.at(-1) ?? '')
    ? [...words.slice(-1), ...words.slice(0, -1)].join(' ')
    : name;
}

/** The name that starts at `from`, without its title. */
export function personNameAt(text: string, from: number, isKnownName = false): Found<string> | undefined {
  const start = from + (TITLES.exec(foldInPlace(text.slice(from, from + REACH)))?.[0].length ?? 0);
  let end = start;
  for (const word of matchesOf(/[A-Za-zÀ-ž][\wÀ-ž'’-]{0,30}|[^ ]/, text.slice(start, start + REACH)).slice(
    0,
    MAX_WORDS,
  )) {
    const folded = foldInPlace(word.text);
    if (
      LINK.test(folded) &&
      (!/^(?:da|dal|dalla|al|di|del|della|la|le|lo)$/.test(word.text) || !text.slice(start, end).includes(' '))
    )
      continue;
    if (
      !/^\p{Lu}\D+$/u.test(word.text) ||
      (isKnownName && (folded.length > 2 || end === start) ? NEVER_A_NAME : NO_NAME).test(folded)
    )
      break;
    const isPossessive = folded.endsWith("'s");
    end = start + word.end - (isPossessive ? "'s".length : 0);
    if (isPossessive) break;
  }
  const name = text.slice(start, end);
  if (!/^\p{Lu}|^v[ao]n /u.test(name) || NO_PERSON.test(foldInPlace(name))) return undefined;
  return { start, end, value: givenNameFirst(name.replace(WITH_LETTERS, '$1').replace(/\p{Lu}{2,30}/gu, capitalised)) };
}

/** A name that fills the text, however it is typed: "ROSSI, MARIO", "mario rossi", "Mario Rossi | Acme". */
export function personNamed(text: string): string | undefined {
  const ordered = text
    .slice(0, REACH)
    .replace(/^([\p{L}'’-]{2,30})(?:, |\/)(\p{L}{2,30}(?:[ -]\p{L}{2,30})??)(?: (?:MRS?|MS))?$/u, '$2 $1')
    .replace(/^(\p{L}{3,30}) (?:and|&|e) \p{Lu}\p{L}{2,30} (\p{L}{2,30})$/u, '$1 $2');
  return personNameAt(ordered === ordered.toLowerCase() ? capitalised(ordered) : ordered, 0, true)?.value;
}

/** "Cantine Ruffo" at cantineruffo.it is the firm's name. */
export function senderName({ name, email }: Author): string | undefined {
  const words = wordsOf(name?.slice(0, REACH) ?? '');
  const [mailbox = '', domain = ''] = email?.split('@') ?? [];
  const isFirm =
    words.some((word) => word.length > 3 && domain.includes(word)) &&
    !words.some((word) => mailbox.includes(word) || A_GIVEN_NAME.test(word));
  return isFirm ? undefined : personNamed(name ?? '');
}

export function isFullName(name: string | undefined): name is string {
  return name?.includes(' ') ?? false;
}

export function hasGivenName(name: string): boolean {
  return wordsOf(name).some((word) => A_GIVEN_NAME.test(word));
}
