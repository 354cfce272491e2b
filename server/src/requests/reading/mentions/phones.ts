import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';

import type { Found } from '../message/passage';
import { matchesOf, MAX_MENTIONS, pattern } from '../patterns';
import { NOT_A_PHONE } from '../vocabulary/people';

export interface PhoneMention extends Found<string> {
  isMobile: boolean;
}

const DIGITS =
  /(?:(?=\+)|(?<![\w+/#-]|\d[.:]))(?!\d\d?[./-]\d\d?(?:[./-]\d\d|\. )|[1-9]\d?\. )\(?(?:\+ ?)?\(?\d(?:(?!(?<=[\d .]{9})(?: [-/] \d{3}|\. ))[ ./()-]{0,3}\d){7,17}/;
const OTHER_NUMBER = pattern`\b${NOT_A_PHONE}(?: (?:n|no|nr|number|numero))?[ .:#°]{0,4}(?<![a-z]{5}\. )$`;
const DATE_OR_TIME = /^\d\d?[./]\d\d?[ /-]|^[0-2]\d[0-5]\d[ -][0-2]\d[0-5]\d$/;
/** Airline systems write a contact number with its country code and no plus. */
const AIRLINE_CONTACT = /\bctc[mp]? ?$/;
const MOBILE_LABEL = /\b(?:[cm]|gsm|mob|mobile?|handy|cell|cellulare|whatsapp)[ .:]{1,3}$/;
/** Groupings of digits that identify a country without its code: "(212) 555-0100", "07400 123456". */
const NATIONAL_FORMATS = [
  { country: 'US', format: /^(?:\(\d{3}\) ?|1-\d{3}-|[24-9]\d\d[-.])\d{3}[-.]\d{4}$/ },
  { country: 'GB', format: /^07\d{3} \d{3} ?\d{3}$/ },
] as const;

/** With its country known, a number only needs a possible length, since the library's ranges lag behind new ones. */
function parsePhone(digits: string, companyCountry: string): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(digits, isSupportedCountry(companyCountry) ? companyCountry : undefined);
  if (/^\(?(?:\+|00)/.test(digits)) return phone?.isPossible() ? phone : undefined;

  const formatCountry = NATIONAL_FORMATS.find(({ format }) => format.test(digits))?.country;
  const foreign = formatCountry && parsePhoneNumberFromString(digits, formatCountry);
  if (!foreign?.isPossible()) return phone?.isValid() ? phone : undefined;
  if (phone?.getType() !== 'MOBILE' || phone.number === foreign.number) return foreign;
  // Some web forms give every number the American format, so "(347) 234-5678" has two readings.
  return foreign.isValid() ? undefined : phone;
}

export function phonesIn(folded: string, country: string): PhoneMention[] {
  return matchesOf(DIGITS, folded)
    .slice(0, MAX_MENTIONS)
    .flatMap(({ text, start }) => {
      const lead = folded.slice(Math.max(0, start - 30), start);
      if (OTHER_NUMBER.test(lead) || DATE_OR_TIME.test(text)) return [];
      // The digits may run on into a count: "333 1234567 2 pax".
      const candidates = [text, text.replace(/ [-(/ ]{0,3}\d{1,4}$/, '')].flatMap((digits) => {
        const phone = parsePhone(AIRLINE_CONTACT.test(lead) ? digits.replace(/^\+?/, '+') : digits, country);
        return phone ? [{ phone, end: start + digits.length }] : [];
      });
      const best = candidates.find(({ phone }) => phone.isValid()) ?? candidates.at(-1);
      if (!best) return [];
      const isMobile = best.phone.getType() === 'MOBILE' || MOBILE_LABEL.test(lead);
      return [{ start, end: best.end, value: best.phone.number, isMobile }];
    });
}
