import { onFirstLeg, type Scan } from '../mentions/scan';
import { after, cuesBefore, isWithin, sentenceAround } from '../mentions/surroundings';
import type { TimeMention } from '../mentions/times';
import { pattern, type Span } from '../patterns';
import { CUES } from '../vocabulary/cues';
import { FROM } from '../vocabulary/places';
import { countMinutesBetween, END_OF_NIGHT, firstAfter } from './time/half-day';
import { type Purpose, purposeOf } from './time/purpose';
import { type Ends, MAX_WAIT_MINUTES, startsWithArrival } from './time/read-time';

const STARTS_TRIP = pattern`^ (?:${FROM}|(?:mi|ci) ${CUES.collect})\b`;
const CLAUSE_BREAK = /[,;.!?] |\n| (?:and|e|then|poi) /;

/** Later that day or in the night after it, and by more than a wait. */
function isHoursLater(first: TimeMention, time: TimeMention): boolean {
  const { value } = firstAfter(first.value, time);
  const isJustBefore = time.isBare && countMinutesBetween(time.value, first.value) <= MAX_WAIT_MINUTES;
  const isSameOuting = value > first.value || value < END_OF_NIGHT;
  return isSameOuting && !isJustBefore && countMinutesBetween(first.value, value) > MAX_WAIT_MINUTES;
}

/** "Collect us at 5", "leaving at 5", "at 5 from the fair". */
function isForCar(source: Scan, time: TimeMention): boolean {
  const purpose = purposeOf(source, time);
  const cues = cuesBefore(source.folded, time);
  if (purpose === 'arrival') return cues[1] === 'collect';
  const leaves = cues[0] === 'leave' || STARTS_TRIP.test(after(source.folded, time));
  return purpose === 'pickup' || (purpose === 'unstated' && leaves);
}

/**
 * Legs that no word such as "return" announces. Once the first leg has its places and a time, a time for the car
 * that is hours later, or on another day, belongs to another leg.
 */
export function findLaterLegs(source: Scan, { from, to }: Ends): Span[] {
  const { text, folded, dates } = source;
  const places = [from, to].flatMap((place) => (place && text.includes(place) ? [place] : []));
  if (places[0] !== from || !from) return [];
  const purposes: Purpose[] = ['pickup', 'unstated'];
  if (startsWithArrival(source, { from, to })) purposes.push('arrival', 'carrier');
  const times = onFirstLeg(source, source.times);
  const first = times.find((time) => purposes.includes(purposeOf(source, time)));
  if (!first) return [];

  const firstLegEnd = Math.max(first.end, ...places.map((place) => text.indexOf(place) + place.length));
  const firstLegDates = dates.filter((date) => date.start < firstLegEnd);
  const otherDates = dates.filter(
    (date) =>
      date.form !== 'weekday' && firstLegDates.length > 0 && firstLegDates.every(({ value }) => value !== date.value),
  );
  return times
    .filter((time) => time.start > firstLegEnd && isForCar(source, time))
    .flatMap((time) => {
      const sentence = sentenceAround(folded, time);
      const clauseOffset = folded.slice(firstLegEnd, time.start).search(CLAUSE_BREAK);
      if (clauseOffset < 0) return [];
      const leg = { start: Math.max(sentence.start, firstLegEnd + clauseOffset), end: sentence.end };
      return isHoursLater(first, time) || otherDates.some((date) => isWithin(leg, date)) ? [leg] : [];
    });
}
