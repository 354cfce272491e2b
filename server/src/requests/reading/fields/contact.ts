import { fieldAt, firstAnswer, type Found, preferred } from '../message/passage';
import type { Part } from '../message/thread';
import { isFullName, senderName } from '../mentions/person-name';
import type { Scan } from '../mentions/scan';
import { before } from '../mentions/surroundings';
import { anyOf, pattern, wordIn } from '../patterns';
import { THIRD_PARTY, TRAVELLER } from '../vocabulary/people';
import { readOwnName } from './names/own-name';
import { readTravellerName } from './names/traveller-name';

const THE_TRAVELLERS = wordIn(anyOf`${TRAVELLER}, his, her, their, suo, loro`);
const A_THIRD_PARTYS = pattern`\b${THIRD_PARTY}\b[^\d,]{0,25}$`;
const NOT_IN_TEXT = { start: 0, end: 0 };

function readPhone(source: Scan): Found<string> | undefined {
  const phones = source.phones.filter(
    (phone) => fieldAt(source, phone)?.label !== 'unrelated' && !A_THIRD_PARTYS.test(before(source.folded, phone)),
  );
  const labelled = phones.filter((phone) => fieldAt(source, phone));
  const isTravellers = (phone: Found<string>): boolean => THE_TRAVELLERS.test(before(source.folded, phone));
  const likeliest = preferred(labelled.filter(isTravellers), labelled, phones.filter(isTravellers), phones);
  const samePersons = likeliest.some(isTravellers) ? likeliest : [...likeliest, ...phones];
  return samePersons.find((phone) => phone.isMobile) ?? likeliest[0];
}

function writerName({ origin, author, body, signature }: Part): Found<string> | null {
  const headerName = senderName(author);
  const written = firstAnswer([signature, body], (source) => readOwnName(source, headerName, source === signature));
  return (
    written ??
    (headerName && (isFullName(headerName) || origin === 'latest') ? { ...NOT_IN_TEXT, value: headerName } : null)
  );
}

/** The lead passenger's name and phone, each of them the writer's when the message gives no other. */
export function readContact(
  parts: Part[],
  sources: Scan[],
  places: string[],
): Record<'name' | 'phone', Found<string> | null> {
  // When a person's message is passed on, it is that person who travels.
  const passedOn = parts.filter((part) => part.origin === 'forwarded' && !part.body.isTicket && writerName(part));
  const writers = [...passedOn.reverse(), ...parts];
  const writer = writers.map(writerName).find(Boolean) ?? null;
  const traveller = firstAnswer(sources, (source) => readTravellerName(source, places));
  return {
    name:
      !traveller || (writer && !isFullName(traveller.value) && writer.value.split(' ').includes(traveller.value))
        ? writer
        : traveller,
    phone: firstAnswer([...sources, ...writers.map((part) => part.signature)], readPhone),
  };
}
