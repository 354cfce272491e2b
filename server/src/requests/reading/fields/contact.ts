import { hasGivenName, isFullName, senderName } from '../mentions/person-name';
import type { Scan } from '../mentions/scan';
import { before } from '../mentions/surroundings';
import { isMachine } from '../message/customer';
import { fieldAt, firstAnswer, type Found, preferred } from '../message/passage';
import type { Part } from '../message/thread';
import { anyOf, pattern, wordIn, wordsOf } from '../patterns';
import { THIRD_PARTY, TRAVELLER, WRITER_TRAVELS } from '../vocabulary/people';
import { findMailboxName, readOwnName } from './names/own-name';
import { strangersIn } from './names/strangers';
import { readTravellerName } from './names/traveller-name';

export interface Contact {
  name: Found<string> | null;
  phone: Found<string> | null;
  /** The message names a lead passenger other than its writer. */
  isForAnother: boolean;
}

const THE_TRAVELLERS = wordIn(anyOf`${TRAVELLER}, his, her, their, suo, loro, (?<!\b(?:it|that))'s on`);
const A_THIRD_PARTYS = pattern`\b${THIRD_PARTY}\b[^\d,]{0,25}$`;
const FIRST_PERSON_TRIP = wordIn(WRITER_TRAVELS);
const NOT_IN_TEXT = { start: 0, end: 0 };

function isTravellers({ folded }: Scan, phone: Found<string>): boolean {
  return THE_TRAVELLERS.test(before(folded, phone));
}

function readPhone(source: Scan): Found<string> | undefined {
  const phones = source.phones.filter(
    (phone) => fieldAt(source, phone)?.label !== 'unrelated' && !A_THIRD_PARTYS.test(before(source.folded, phone)),
  );
  const labelled = phones.filter((phone) => fieldAt(source, phone));
  const travellers = phones.filter((phone) => isTravellers(source, phone));
  const likeliest = preferred(
    labelled.filter((phone) => travellers.includes(phone)),
    labelled,
    travellers,
    phones,
  );
  const samePersons = likeliest.some((phone) => travellers.includes(phone)) ? likeliest : [...likeliest, ...phones];
  // A North American number may be a mobile too, so only one labelled as such from there comes before it.
  const prefix = likeliest[0]?.value.startsWith('+1') ? '+1' : '+';
  return samePersons.find((phone) => phone.isMobile && phone.value.startsWith(prefix)) ?? likeliest[0];
}

/** The signature reverses the header's name, whose order a known given name or the mailbox confirms. */
function isSurnameFirst(signedName: string, headerName: string, email: string | null): boolean {
  const headerWords = wordsOf(headerName);
  const isReversed = wordsOf(signedName).reverse().join() === headerWords.join();
  const [givenName = '', surname = ''] = headerWords;
  const isHeaderInOrder = hasGivenName(givenName) || (email?.startsWith(`${givenName}.${surname}`) ?? false);
  return isReversed && isHeaderInOrder && !hasGivenName(surname);
}

function readWriterName({ author, body, signature }: Part): Found<string> | null {
  const headerName = senderName(author);
  const findWrittenName = (known?: string): Found<string> | null =>
    firstAnswer([signature, body], (source) => readOwnName(source, known, source === signature));
  const written = findWrittenName(headerName);
  if (written && headerName && isSurnameFirst(written.value, headerName, author.email))
    return { ...written, value: headerName };
  if (written) return written;
  // A header with no known given name may be a desk's, and one of a single word is a desk's or a nickname.
  const signed = headerName && !hasGivenName(headerName) ? findWrittenName() : null;
  if (signed && hasGivenName(signed.value)) return signed;
  if (isFullName(headerName)) return { ...NOT_IN_TEXT, value: headerName };
  return firstAnswer([signature, body], (source) => findMailboxName(source, author));
}

/** A subject's "Ms Okada" may be "Naomi Okada" in the body. */
function completeName(name: Found<string>, sources: Scan[]): Found<string> {
  if (isFullName(name.value)) return name;
  return (
    firstAnswer(sources, (source) => strangersIn(source).find(({ value }) => value.endsWith(` ${name.value}`))) ?? name
  );
}

/** The lead passenger's name and phone, each of them the writer's when the message gives no other. */
export function readContact(parts: Part[], sources: Scan[], places: string[]): Contact {
  // When a person's message is passed on, it is that person who travels.
  const passedOn = parts.filter(
    (part) => part.origin === 'forwarded' && !part.body.isTicket && !isMachine(part.author) && readWriterName(part),
  );
  const writers = [...passedOn.reverse(), ...parts];
  const names = writers.flatMap((part) => readWriterName(part) ?? []);
  const writerTravels = sources.some(({ folded }) => FIRST_PERSON_TRIP.test(folded));
  const context = { places, writers: names.map(({ value }) => value), writerTravels };
  const told = sources.map((source) => ({ ...source, traveller: readTravellerName(source, context) }));
  const traveller = firstAnswer(told, (source) => source.traveller);
  const [writer = null] = names;
  const isWriter = traveller
    ? writer?.value.split(' ').includes(traveller.value)
    : told.every((source) => source.traveller === undefined);

  const givesTravellers = sources.filter((source) => source.phones.some((phone) => isTravellers(source, phone)));
  const ownWords = isWriter ? passedOn.slice(0, 1).flatMap((part) => [part.body, part.signature]) : [];
  return {
    isForAnother: traveller !== null && !isWriter && traveller.value !== writer?.value,
    name: isWriter ? writer : traveller && completeName(traveller, sources),
    phone: firstAnswer(
      [...givesTravellers, ...ownWords, ...sources, ...writers.map((part) => part.signature)],
      readPhone,
    ),
  };
}
