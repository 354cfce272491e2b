import type { Found, Passage } from '../message/passage';
import type { Author } from '../message/sections';
import { anyOf, exactly, foldInPlace, matchesOf, pattern, wordIn, wordsOf } from '../patterns';
import { WEEKDAYS } from '../vocabulary/calendar';
import { CUES } from '../vocabulary/cues';
import { FOREIGN_GIVEN_NAME, GIVEN_NAME, SURNAME_TOO } from '../vocabulary/given-names';
import { FAREWELL, GREETING } from '../vocabulary/mail';
import { NUMBER_WORD } from '../vocabulary/numbers';
import {
  ADULTS,
  ESCORT,
  GROUP_NOUN,
  ONE_PERSON,
  ORGANISATION,
  PEOPLE,
  RELIGIOUS_TITLE,
  SHORT_TITLE,
  SURNAME_LINK,
  TITLE,
  TRAVELLER,
} from '../vocabulary/people';
import { AIRPORT, LODGING, PLAIN_WORD, STREET } from '../vocabulary/places';

const REACH = 80;
const MAX_WORDS = 5;
const MAX_CAPITALISED_WORDS = 100;
const CAPITALISED_WORD = /(?<![\p{L}'’-])\p{Lu}\p{Ll}{1,20}/u;
const PRECEDES_NAME = pattern`^${anyOf`${GREETING}, ${TRAVELLER}, ${CUES.collect}, ${CUES.carry}`}(?![a-z])`;
const STARTS_PLACE_NAME = pattern`\b(?:${STREET}|${LODGING}|san|sant[ao]) $`;
const SHARED_SURNAME = /^ (?:and|&|e) \p{Lu}\p{Ll}{2,20}(?<surname> \p{Lu}[\p{L}'’-]{2,30})/u;
const CAPITALISED_NEXT = /^ \p{Lu}\p{Ll}/u;
/** A role is dropped like a title: a listed one, or before a given name any word with a role's ending. */
const ROLE = anyOf`
  ${ESCORT}, ${ONE_PERSON}, ${GROUP_NOUN},
  [a-z]{3,12}(?:[ae]nte|ari[oa]|tore|trice|ista?|[hkt]er|tor|ant)(?<!\b(?:${GIVEN_NAME}|${FOREIGN_GIVEN_NAME}))(?= (?:${GIVEN_NAME}|${FOREIGN_GIVEN_NAME}) (?!${GIVEN_NAME}\b|${PLAIN_WORD}\b)[a-z])`;
const TITLES = pattern`^(?:i\. ?a\. |[c2-4]/[oe] )?(?:(?:(?:${TITLE}|${RELIGIOUS_TITLE}|${ROLE}) |(?:${SHORT_TITLE}|on|m(?=\. [a-z]{2,20} [a-z]))\. ?)(?:(?:and|&|e) )?){0,3}`;
const A_GIVEN_NAME = exactly(GIVEN_NAME);
const ANY_GIVEN_NAME = exactly(anyOf`${GIVEN_NAME}, ${FOREIGN_GIVEN_NAME}`);
const A_SURNAME_TOO = exactly(SURNAME_TOO);
const LINK = exactly(SURNAME_LINK);
const NO_NAME = exactly(anyOf`(?!price$)${PLAIN_WORD}, ${TITLE}, ${WEEKDAYS.join('|')}`);
/** Where a name is known to stand, "Will Price" is one. */
const NEVER_A_NAME = exactly(
  anyOf`${TITLE}, ${PEOPLE}, ${ADULTS}, ${NUMBER_WORD}, and, with, con, the, tel, cell, mob, via, tbc, tba, just, only, solo, same, yes`,
);
const NO_PERSON = wordIn(
  anyOf`(?!villa$)${ORGANISATION}, ^${STREET}, ^(?:il|the|st|saint|new|casa|porto|castello|parco|lake), san, santa, santo stefano, ^${FAREWELL}, (?=[a-z]{4})${AIRPORT}, freccia[a-z]{0,7}, trenitalia, airways, airlines, ryanair, easyjet, airport, aeroporto, station, stazione`,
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
  // One word before another capitalised one is an unknown title or half of a name.
  if (!name.includes(' ') && CAPITALISED_NEXT.test(text.slice(end, end + REACH))) return undefined;
  // "Tom and Ann Lee" begins with Tom Lee.
  const surname =
    !name.includes(' ') &&
    (isKnownName || hasGivenName(name)) &&
    SHARED_SURNAME.exec(text.slice(end, end + REACH))?.groups?.surname;
  if (surname) return { start, end, value: `${name}${surname}` };
  return { start, end, value: givenNameFirst(name.replace(WITH_LETTERS, '$1').replace(/\p{Lu}{2,30}/gu, capitalised)) };
}

/** Every run of capitalised words that has the shape of a name. */
export function findNames({ text, folded }: Passage): Found<string>[] {
  return matchesOf(CAPITALISED_WORD, text)
    .slice(0, MAX_CAPITALISED_WORDS)
    .filter(({ start }) => !PRECEDES_NAME.test(folded.slice(start, start + 30)))
    .filter(({ start }) => !STARTS_PLACE_NAME.test(folded.slice(Math.max(0, start - 30), start)))
    .flatMap(({ start }) => personNameAt(text, start) ?? [])
    .filter((name, index, names) => name.start >= (names[index - 1]?.end ?? 0));
}

/** A name that fills the text, however it is typed: "ROSSI, MARIO", "mario rossi", "Mario Rossi | Acme". */
export function personNamed(text: string): string | undefined {
  const ordered = text
    .slice(0, REACH)
    .replace(
      /^((?:(?:D[AEI]|DEL|DELLA|L[AO]|V[AO]N) )?[\p{L}'’-]{2,30})(?:, |\/)(\p{L}{2,30}(?:[ -]\p{L}{2,30})??)(?: (?:MRS?|MS))?(?=$| [(+/-])/u,
      '$2 $1',
    )
    .replace(/^([A-Z'-]{2,30}) ([A-Z]{2,30}) (?:MRS?|MS)\b/, '$2 $1');
  return personNameAt(ordered === ordered.toLowerCase() ? capitalised(ordered) : ordered, 0, true)?.value;
}

/** "Cantine Ruffo" at cantineruffo.it is the firm's name. */
export function senderName({ name, email }: Author): string | undefined {
  const words = wordsOf(name?.slice(0, REACH) ?? '');
  const [mailbox = '', domain = ''] = email?.split('@') ?? [];
  const isFirm =
    words.some((word) => word.length > 3 && domain.includes(word)) &&
    !words.some((word) => mailbox.includes(word) || ANY_GIVEN_NAME.test(word));
  return isFirm ? undefined : personNamed(name ?? '');
}

export function isFullName(name: string | undefined): name is string {
  return name?.includes(' ') ?? false;
}

export function hasGivenName(name: string): boolean {
  return wordsOf(name).some((word) => ANY_GIVEN_NAME.test(word));
}
