import type { Scan } from '../../mentions/scan';
import { after, before, cuesBefore, cuesIn, sentenceAround } from '../../mentions/surroundings';
import type { TimeMention } from '../../mentions/times';
import { fieldAt } from '../../message/passage';
import { anyOf, exactly, pattern, wordIn } from '../../patterns';
import { BEFORE_HOUR, LATE_DAY, MORNING } from '../../vocabulary/calendar';
import { type Cue, CUES, RETURN } from '../../vocabulary/cues';
import { AIRPORT, ARTICLE, FROM, HUB, PLAIN_WORD } from '../../vocabulary/places';
import { TOWN } from '../../vocabulary/towns';

/** What a time is for. `carrier` is a flight's or a train's, with no word on whether it comes or goes. */
export type Purpose = 'pickup' | 'unstated' | 'arrival' | 'carrier' | 'other';

const NAMED_AFTER = pattern`^ (?:o'?clock )?(?:(?:flight|train|ferry|hydrofoil|boat|sailing)(?! ?[:§]| is| no| number)|(?<pickup>pick[- ]?up|shuttle|collection)|meeting|appointment|event|show|reservation|(?<departure>departure))\b`;
const CARRIER_ABOVE = pattern`\b${CUES.carrier}\b[^\n]{0,60}\n[^\n]{0,25}$`;
const ABOUT_A_CARRIER = wordIn(anyOf`${CUES.carrier}, ${HUB}`);
const BY_CARRIER = /^ (?:(?:con il|col|on|with) (?:§|volo|treno|flight)|\(§{4,8}\))/;
const OPENS_ENTRY = /^[-•§ ,]{0,30}(?:(?:ore|h\.?|at) ?)?$/;
const THING_AT = /(?:^ ?|\()(?:(?:the|our|my|il|la|lo|i|le) |l')?(?<thing>[a-z]{4,20}) (?:(?:is|e|at|alle|ore) ){0,3}$/;
const NO_THING = exactly(
  anyOf`${PLAIN_WORD}, ${TOWN}, ${HUB}, ${MORNING}, ${LATE_DAY}, ${RETURN}, hour, timing, orario, dalle, magari, meglio, approx, [a-z]{3,15}(?:ly|mente)`,
);
/** "Our tour is at 10". */
const SUBJECT_IS_AT = pattern`(?:\b(?:the|our|my|his|her|their|il|la|lo) |\bl')(?:[a-z]{3,12} )?(?!time|orario|ideale|${RETURN})[a-z]{4,20} (?:is|e|sara|will be)(?: (?:previst|fissat)[oa]| scheduled| booked)? (?:at|for|alle|alle ore|per le) $`;
/** Words of a cue that say nothing of the time: "the train station", "wedding guests", or any in closed brackets. */
const FALSE_CUE = new RegExp(
  pattern`\([^()]{0,120}\)|\b(?:(?:${CUES.event}|${CUES.carrier}) (?:station|terminal|port|cent(?:re|er)|hall|venue|guests|party|group)|back to the (?:ship|train|ferry)|(?:agli|area|sala|uscita|terminal) arrivi|(?:at|in) arrivals|^starts|(?:i|we)(?:'ll| will) meet (?:them|him|her))\b`,
  'g',
);
/** "Collect the speakers of the conference at 8": one clause, whose verb outranks its nouns. */
const COLLECTS_IN_CLAUSE = pattern`\b(?:pick(?: [a-z]{2,4})? up|collect|prendere|prelevare) (?:(?!\b(?:for|per|to|and|e|as|is|che|who|because|perche|before|prima|${CUES.carry})\b)[^,:(§]){1,80}$`;
const RETURNS_AT = pattern`\b(?<!be )${RETURN}(?::| him| her| them| us)? (?:${BEFORE_HOUR} )?$`;
/** "(AZ1602, 6:30)". */
const BRACKETED_WITH_FLIGHT = /\(§{4,8},? (?:ore |delle |at )?$/;
const ONCE_OVER =
  /\b(?:al termine|alla fine|at the end of|after (?:the|his|her|our|my|their) [a-z]{3,12}(?=,)|when .{3,30} (?:ends|finishes))\b.{0,60}(?<!delle )$/;
/** "A car for the wedding, at 10": the event is only the reason for the trip. */
const AFTER_REASON = pattern`\b${CUES.vehicle}\b.{0,100} (?:for|per|to) (?:${ARTICLE} ?|una? |an? )?${CUES.event}\b[^,(]{0,40}(?:, [^(]{0,50}| ${FROM} [^(]{3,60})$`;
/** "For the 9.05" is a train or a flight. */
const NAMES_A_SERVICE = /\b(?:for|on|off|catch|catching|take|taking|get|getting) the $/;
const THEREFORE = /§(?: [a-z]{4,8})?,? (?:so|quindi|percio|per cui) (?<reasoning>[a-z' ]{0,25})$/;
const WHERE = /\b(?:where|dove|in time for|in tempo per)\b[^,]{0,60}$/;
const DUE_THERE =
  /(?<!\b(?:driver|car|you|autista|auto) )\b(?:(?:needs? to|ha(?:ve|s) to|must|wants? to) be (?=at|in|there)|(?:to be|get|arrive) (?=there)|convocat[oaie] |(?:dev[oe]|dobbiamo|devono|dovr[a-z]{1,5}|per) (?:essere|trovar[mcs]i) (?=a|in|li\b|la\b))(?<rest>[^§]{0,80})$/;
/** "Parto alle 7 e sono a Linate alle 8.50". */
const LEAVES_THEN_IS_AT = pattern`\b${CUES.leave}\b.{0,60}§.{0,40} (?:sono|siamo|saro|saremo) (?:a|in|all|alla)\b[^§,]{3,40}$`;
const BEGINS = /\b(?:inizio|start(?:ing)?) \D{0,15}$/;
const UNTIL = /^ ?(?:-|to(?: around| about)?|alle(?: ore)?|a) ?$/;
const TO_LANDING = pattern`^(?: ?(?:[-/]|-{0,2}>|→) ?(?:[a-z][a-z. ]{2,25})?| ${AIRPORT} |,? arr\.? )$`;
const SHORTEST_HIRE_HOURS = 2;

function isAfterFlight({ folded, flights }: Scan, time: TimeMention): boolean {
  const { start } = sentenceAround(folded, time);
  return flights.some((flight) => flight.start >= start && flight.end <= time.start);
}

/** The 19 of "dalle 7.30 alle 19". In prose, a shorter span is a vague pickup time. */
function endsHire(source: Scan, time: TimeMention): boolean {
  const start = source.times.findLast((other) => other.end <= time.start);
  if (!start || !UNTIL.test(source.folded.slice(start.end, time.start))) return false;
  if (cuesBefore(source.folded, start)[0] === 'carrier' || isAfterFlight(source, start)) return false;
  const isBookedSlot = fieldAt(source, time)?.label === 'when';
  return isBookedSlot || Math.abs(parseInt(time.value) - parseInt(start.value)) >= SHORTEST_HIRE_HOURS;
}

/** The first time of "BA560 08:15 - 11:50", "Dep / Arr: 08:15 / 11:50" or "Italo, Roma 15:25 > Padova 18:52". */
function isTakeOff(source: Scan, time: TimeMention): boolean {
  const next = source.times.find((other) => other.start >= time.end);
  const gap = next ? source.folded.slice(time.end, next.start) : '';
  if (!TO_LANDING.test(gap) || cuesIn(gap).some((cue) => cue !== 'arrive')) return false;
  const [cue, earlierCue] = cuesBefore(source.folded, time);
  if (source.isTicket || cue === 'carrier' || (cue === 'arrive' && earlierCue === 'leave')) return true;
  const flight = source.flights.findLast(({ end }) => end <= time.start);
  return isAfterFlight(source, time) && cuesIn(source.folded.slice(flight?.end, time.start)).length === 0;
}

/** A ticket lists its stops as "10:14 Firenze", "13:13 Napoli". */
function endsTimetable({ isTicket, times, folded }: Scan, time: TimeMention): boolean {
  const stops = isTicket ? times.filter(({ start }) => folded[start - 1] === '\n') : [];
  return stops.length === 2 && stops[1]?.start === time.start;
}

/** "Curtain 8pm": a clause that gives the time of a thing unknown to the vocabulary. */
function isOfSomethingElse({ visible }: Scan, time: TimeMention): boolean {
  if (SUBJECT_IS_AT.test(before(visible, time))) return true;
  const thing = THING_AT.exec(before(visible, time))?.groups?.thing;
  return thing !== undefined && !NO_THING.test(thing) && /^(?:$|\))/.test(after(visible, time));
}

/** "The flight is at 6.30, so I think 4.45 will do." */
function isConclusion({ visible }: Scan, time: TimeMention): boolean {
  const reasoning = THEREFORE.exec(before(visible, time))?.groups?.reasoning;
  return (
    reasoning !== undefined &&
    cuesIn(reasoning).every((cue) => cue === 'leave') &&
    !/\b(?:there|li|la)\b/.test(reasoning)
  );
}

/** "To the theatre, where she speaks at 6", "I must be there at 6". */
function isAtDestination({ visible }: Scan, time: TimeMention): boolean {
  const clause = WHERE.exec(before(visible, time))?.[0];
  if (clause) return !cuesIn(clause).some((cue) => cue === 'vehicle' || cue === 'arrive');
  const due = DUE_THERE.exec(before(visible, time))?.groups?.rest;
  return due !== undefined && cuesIn(due).every((cue) => cue === 'carry');
}

/** In a programme the time comes first and its purpose second: "08:20 Departure from…". */
function purposeOfEntry({ visible }: Scan, time: TimeMention): Purpose | undefined {
  if (!OPENS_ENTRY.test(before(visible, time))) return undefined;
  const [cue] = cuesIn(/^[ :,-]{1,3}[a-z-]{2,20}(?: up)?/.exec(after(visible, time))?.[0] ?? '');
  const purposes: Partial<Record<Cue, Purpose>> = { leave: 'unstated', arrive: 'arrival', event: 'other' };
  return cue && purposes[cue];
}

/** "Leaves at 11" may be said of the car, or of a plane or a train. `earlier` are the cues before the verb. */
function purposeOfDeparture(source: Scan, time: TimeMention, earlier: Cue[]): Purpose {
  const sentence = sentenceAround(source.folded, time);
  const followsCarriersTime = source.times.some(
    (other) =>
      other.start >= sentence.start && other.end < time.start && cuesBefore(source.folded, other).includes('carrier'),
  );
  // The flight has had its time: "il volo è alle 11, partiamo alle 8".
  if (followsCarriersTime && !earlier.includes('arrive')) return 'unstated';

  const subject = earlier.find((cue) => cue !== 'leave');
  const above = source.folded.slice(Math.max(0, time.start - 100), time.start);
  const isCarriers =
    subject === 'carrier' ||
    isAfterFlight(source, time) ||
    BY_CARRIER.test(after(source.visible, time)) ||
    (!subject && !fieldAt(source, time) && CARRIER_ABOVE.test(above));
  const isEvents = subject === 'event' && BEGINS.test(before(source.folded, time));
  return isCarriers || isEvents ? 'other' : 'unstated';
}

export function purposeOf(source: Scan, time: TimeMention): Purpose {
  const previous = source.times.findLast(({ end }) => end <= time.start);
  if (time.isLanding || endsTimetable(source, time) || (previous && isTakeOff(source, previous))) return 'arrival';
  if (endsHire(source, time) || isTakeOff(source, time)) return 'other';
  const ofEntry = purposeOfEntry(source, time);
  if (ofEntry) return ofEntry;
  const named = NAMED_AFTER.exec(after(source.visible, time));
  if (named?.groups?.departure) return ABOUT_A_CARRIER.test(source.folded) ? 'other' : 'unstated';
  if (named) return named.groups?.pickup ? 'pickup' : 'other';
  if (LEAVES_THEN_IS_AT.test(before(source.visible, time))) return 'arrival';
  if (BRACKETED_WITH_FLIGHT.test(before(source.visible, time)) && isAfterFlight(source, time)) return 'carrier';
  if (isConclusion(source, time)) return 'pickup';
  if (NAMES_A_SERVICE.test(before(source.folded, time)) || isAtDestination(source, time)) return 'other';

  const [nearest, ...earlier] = cuesIn(before(source.folded, time).trimStart().replace(FALSE_CUE, ''))
    .reverse()
    .filter((cue) => cue !== 'stay');
  switch (nearest) {
    case 'collect':
      return 'pickup';
    case 'arrive':
      return 'arrival';
    case 'event':
      if ([COLLECTS_IN_CLAUSE, RETURNS_AT].some((phrase) => phrase.test(before(source.visible, time)))) return 'pickup';
      if (![ONCE_OVER, AFTER_REASON].some((phrase) => phrase.test(before(source.folded, time)))) return 'other';
      return earlier.includes('collect') ? 'pickup' : 'unstated';
    case 'carrier':
      return earlier[0] === 'arrive' ? 'arrival' : 'carrier';
    case 'leave':
      return purposeOfDeparture(source, time, earlier);
    case 'vehicle':
      return earlier.length === 0 && isAfterFlight(source, time) ? 'carrier' : 'pickup';
    default:
      if (isAfterFlight(source, time)) return 'carrier';
      return isOfSomethingElse(source, time) ? 'other' : 'unstated';
  }
}
