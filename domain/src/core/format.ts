import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';

import { type Language, localeOf } from './language';
import { clockOf, dayIn, type Instant, toWallTime } from './time';

const dayPatterns = {
  full: 'EEEE d MMMM',
  short: 'EEE d MMM',
  dated: 'd MMM yyyy',
  weekday: 'EEE',
  month: 'MMMM yyyy',
  shortMonth: 'MMM',
};
type DayStyle = keyof typeof dayPatterns;

export interface Formats {
  /** `currency` defaults to the company's. */
  money: (cents: number, currency?: string) => string;
  number: (value: number) => string;
  km: (value: number) => string;
  /** A calendar day such as 2027-01-14. */
  day: (day: string, style?: DayStyle) => string;
  time: (instant: Instant) => string;
  dayAndTime: (instant: Instant, style?: DayStyle) => string;
  /** The time alone if it falls on `knownDay`, and otherwise with its own day. */
  timeSeenFrom: (knownDay: string, instant: Instant) => string;
}

/** How screens, mails and documents write values: in the reader's language and the company's zone and currency. */
export function createFormats(language: Language, company: { timeZone: string; currency: string }): Formats {
  const createMoneyFormat = (currency: string): Intl.NumberFormat =>
    new Intl.NumberFormat(localeOf[language], { style: 'currency', currency, useGrouping: true });
  const companyMoneyFormat = createMoneyFormat(company.currency);
  const money: Formats['money'] = (cents, currency = company.currency) => {
    const moneyFormat = currency === company.currency ? companyMoneyFormat : createMoneyFormat(currency);
    return moneyFormat.format(cents / 100);
  };
  const number = new Intl.NumberFormat(localeOf[language], { useGrouping: true });

  const time: Formats['time'] = (instant) => clockOf(toWallTime(instant, company.timeZone));
  const day: Formats['day'] = (value, style = 'dated') => {
    const written = format(new Date(`${value}T12:00:00`), dayPatterns[style], {
      locale: language === 'it' ? it : enGB,
    });
    return written.charAt(0).toUpperCase() + written.slice(1);
  };
  const dayAndTime: Formats['dayAndTime'] = (instant, style) =>
    `${day(dayIn(company.timeZone, instant), style)}, ${time(instant)}`;

  return {
    money,
    number: (value) => number.format(value),
    km: (value) => `${number.format(value)} km`,
    day,
    time,
    dayAndTime,
    timeSeenFrom: (knownDay, instant) =>
      dayIn(company.timeZone, instant) === knownDay ? time(instant) : dayAndTime(instant, 'short'),
  };
}
