import { rowsOf } from '../message/layout';
import { stackLegColumns } from '../message/leg-columns';
import type { Line } from '../message/lines';
import { type Found, type Passage, passageOf, preferred } from '../message/passage';
import { anyOf, hide, matchesOf, pattern, type Span, wordIn } from '../patterns';
import { MONTH } from '../vocabulary/calendar';
import { CUES, TICKET } from '../vocabulary/cues';
import { NUMBER_WORD } from '../vocabulary/numbers';
import { LODGING, PLAIN_WORD, STREET } from '../vocabulary/places';
import { withoutAsides } from './asides';
import { type DateMention, datesIn } from './dates';
import { flightsIn } from './flights';
import { type PhoneMention, phonesIn } from './phones';
import { returnStretches } from './return-stretches';
import { excludeSuperseded } from './superseded';
import { before, isWithin } from './surroundings';
import { type TimeMention, timesIn } from './times';

/** A passage with everything in it that can be recognised by its shape. */
export interface Scan extends Passage {
  /** The folded text with all of those hidden. */
  visible: string;
  dates: DateMention[];
  times: TimeMention[];
  flights: Found<string>[];
  phones: PhoneMention[];
  returnStretches: Span[];
  /** It describes a flight or a train, and asks for no car. */
  isTicket: boolean;
}

const A_TICKET = wordIn(TICKET);
const TIMETABLE = /\b(?:partenza|departure): [a-z][^\n]{2,40}\d\d\n(?:arrivo|arrival): [a-z][^\n]{2,40}\d\d\b/;
const ABOUT_A_CAR = wordIn(
  anyOf`${CUES.vehicle}, ${CUES.collect}, ${CUES.carry}, (?:from|to|da|a): (?:${STREET}|${LODGING})`,
);
const LINK = /(?:https?:\/\/|www\.)\S{1,500}|(?<![\w.+-])[\w.+-]{1,64}@[\w.-]{1,100}\w/;
const STREET_NAMED_FOR_A_DATE = pattern`\b${STREET} (?:(?<!corso )del |du )?(?:(?:\d\d?°?|[ivx]{1,6}|primo|venti[a-z]{0,7}|${NUMBER_WORD}) )?${MONTH}\b(?:,? \d{1,4}\b(?![:./]\d))?`;
const AWAITS_HOUSE_NUMBER = pattern`\b${STREET}(?: (?!(?:${PLAIN_WORD}|il|del) )[a-z'.]{1,20}){1,3},? $`;

/** "Via Po 12/3" is an address, unless the passage has no other date. */
function excludeHouseNumbers(folded: string, dates: DateMention[]): DateMention[] {
  const isHouseNumber = (date: Span): boolean =>
    /^[1-9]\d?\/[1-9]\d?$/.test(folded.slice(date.start, date.end)) && AWAITS_HOUSE_NUMBER.test(before(folded, date));
  return preferred(
    dates.filter((date) => !isHouseNumber(date)),
    dates,
  );
}

export function scan(lines: Line[], writtenOn: string, country: string): Scan {
  const passage = passageOf(rowsOf(stackLegColumns(lines)));
  const { folded } = passage;
  let visible = hide(folded, matchesOf(LINK, folded));
  const take = <Mention extends Span>(mentions: Mention[]): Mention[] => {
    visible = hide(visible, mentions);
    return mentions;
  };

  const phones = take(phonesIn(visible, country));
  const allDates = take(
    excludeHouseNumbers(visible, datesIn(hide(visible, matchesOf(STREET_NAMED_FOR_A_DATE, visible)), writtenOn)),
  );
  const flights = take(flightsIn(passage, visible));
  const moments = withoutAsides(passage, { dates: allDates, times: take(timesIn(passage, visible)) }, writtenOn);
  const dates = excludeSuperseded(folded, moments.dates);
  const times = excludeSuperseded(folded, moments.times);
  return {
    ...passage,
    visible,
    dates,
    times,
    flights,
    phones,
    returnStretches: returnStretches(passage, { dates, times }),
    isTicket: (A_TICKET.test(folded) || (flights.length > 0 && TIMETABLE.test(folded))) && !ABOUT_A_CAR.test(folded),
  };
}

export function onReturn<Mention extends Span>(source: Scan, mentions: Mention[]): Mention[] {
  return mentions.filter((mention) => source.returnStretches.some((stretch) => isWithin(stretch, mention)));
}

export function onFirstLeg<Mention extends Span>(source: Scan, mentions: Mention[]): Mention[] {
  const returning = new Set(onReturn(source, mentions));
  return mentions.filter((mention) => !returning.has(mention));
}
