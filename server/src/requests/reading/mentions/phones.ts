import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';

import type { Found } from '../message/passage';
import { matchesOf, MAX_MENTIONS, pattern } from '../patterns';
import { NOT_A_PHONE } from '../vocabulary/people';

export interface PhoneMention extends Found<string> {
  isMobile: boolean;
}

const DIGITS =
  /(?:(?=\+)|(?<![\w+/#-]|\d[.:]))(?!\d\d?[./-]\d\d?[./-]\d\d)\(?(?:\+ ?)?\(?\d(?:(?!(?<=[\d .]{9}) [-/] \d{3})[ ./()-]{0,3}\d){7,17}/;
const OTHER_NUMBER = pattern`\b${NOT_A_PHONE}(?: (?:n|no|nr|number|numero))?[ .:#°]{0,4}$`;
const DATE_OR_TIME = /^\d\d?[./]\d\d?[ /-]/;
/** Airline systems write a contact number with its country code and no plus. */
const AIRLINE_CONTACT = /\bctc[mp]? ?$/;

function phoneFrom(digits: string, country: string): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(digits, isSupportedCountry(country) ? country : undefined);
  return phone?.isValid() ? phone : undefined;
}

export function phonesIn(folded: string, country: string): PhoneMention[] {
  return matchesOf(DIGITS, folded)
    .slice(0, MAX_MENTIONS)
    .flatMap(({ text, start }) => {
      const lead = folded.slice(Math.max(0, start - 30), start);
      if (OTHER_NUMBER.test(lead) || DATE_OR_TIME.test(text)) return [];
      // The digits may run on into a count: "333 1234567 2 pax".
      for (const digits of [text, text.replace(/ [-(/ ]{0,3}\d{1,4}$/, '')]) {
        const phone = phoneFrom(AIRLINE_CONTACT.test(lead) ? digits.replace(/^\+?/, '+') : digits, country);
        if (!phone) continue;
        const isMobile = phone.getType()?.includes('MOBILE') ?? false;
        return [{ start, end: start + digits.length, value: phone.number, isMobile }];
      }
      return [];
    });
}
