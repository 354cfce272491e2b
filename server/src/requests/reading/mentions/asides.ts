import { fieldAt, fieldsLabelled, type Passage } from '../message/passage';
import { pattern, type Span, wordIn } from '../patterns';
import { DEADLINE, LAST_TIME, THIS_TIME, WILL_TELL } from '../vocabulary/calendar';
import { CUES, RETURN } from '../vocabulary/cues';
import { PLACE_WORD } from '../vocabulary/places';
import type { DateMention } from './dates';
import { after, before, paragraphAround } from './surroundings';
import type { TimeMention } from './times';

export interface Moments {
  dates: DateMention[];
  times: TimeMention[];
}

const AFTER_DEADLINE = pattern`\b${DEADLINE}:? (?:(?:the|il|le|al|alle|a|ore|le ore|alle ore) |l')?$`;
/** "Collect us by 7" gives the pickup time. */
const CAR_DUE_BY = pattern`\b${CUES.collect}\b(?:(?!\b(?:${CUES.carry}|${CUES.arrive}|to|per|confirm|conferm[a-z]{1,6}|reply|know)\b).){0,50} (?:by|no later than|entro le) $`;
/** "He will tell us the time tonight". */
const PROMISE_TO_TELL = pattern`\b${WILL_TELL}\b(?:(?!\b(?:${CUES.vehicle}|${CUES.collect}|for|per|of|di|del|but|ma|that|che)\b)[^,:(]){0,35}$`;
const RECOLLECTION = pattern`^ ?${LAST_TIME}\b(?!.{0,200}\b${THIS_TIME}\b)`;
const DATE_TO_TIME = /^(?:,? (?:(?:at|alle|ore|h|-) ){0,2}|\n(?:time|ora): )$/;
const RETURNING = wordIn(RETURN);
const A_PLACE = wordIn(PLACE_WORD);

/** A deadline, a memory or a promise of details. "Until Sunday, when we leave" is neither. */
function isAside(passage: Passage, moment: Span): boolean {
  const lead = before(passage.folded, moment);
  const isDeadline =
    AFTER_DEADLINE.test(lead) && !CAR_DUE_BY.test(lead) && !/^, (?:when|quando) /.test(after(passage.folded, moment));
  return (
    isDeadline ||
    RECOLLECTION.test(lead) ||
    PROMISE_TO_TELL.test(lead) ||
    fieldAt(passage, moment)?.label === 'unrelated'
  );
}

/** The day on which a form was filled in, standing apart from a message that speaks of another day. */
function stampsAmong(passage: Passage, dates: DateMention[], writtenOn: string): DateMention[] {
  const { folded } = passage;
  if (dates.every((date) => date.value === writtenOn || RETURNING.test(before(folded, date)))) return [];
  return dates.filter((date) => {
    if (date.form !== 'full' || date.value !== writtenOn) return false;
    const { start, end } = paragraphAround(folded, date);
    const isOutsideForm = !fieldAt(passage, date) && dates.some((other) => fieldAt(passage, other)?.label === 'when');
    const headsTrip = fieldsLabelled(passage, 'pickup').some((field) => field.start > date.start);
    return isOutsideForm || (!headsTrip && !A_PLACE.test(folded.slice(start, end)));
  });
}

/** The dates and times that may be a trip's. */
export function withoutAsides(passage: Passage, all: Moments, writtenOn: string): Moments {
  const coming = all.dates.filter((date) => !isAside(passage, date) && (date.value ?? writtenOn) >= writtenOn);
  const asides = [...all.dates.filter((date) => isAside(passage, date)), ...stampsAmong(passage, coming, writtenOn)];
  const endsAside = (time: Span): boolean =>
    asides.some(({ end }) => end < time.start && DATE_TO_TIME.test(passage.folded.slice(end, time.start)));
  return {
    dates: coming.filter((date) => !asides.includes(date)),
    times: all.times.filter((time) => !isAside(passage, time) && !endsAside(time)),
  };
}
