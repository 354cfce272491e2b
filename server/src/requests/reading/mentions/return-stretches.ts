import { fieldAt, type Passage } from '../message/passage';
import { matchesOf, pattern, type Span, wordIn } from '../patterns';
import { RETURN, SECOND_LEG } from '../vocabulary/cues';
import { PLACE_WORD } from '../vocabulary/places';
import type { Moments } from './asides';
import { after, before, cuesBefore, cuesIn, isWithin, paragraphAround, sentenceAround } from './surroundings';

const RETURN_WORD = wordIn(RETURN);
const OPENER = pattern`\b${RETURN}(?![a-z])|(?<=\n[^a-z\n]{0,4})(?<secondLeg>${SECOND_LEG})(?=[^a-z\n]{0,4}(?:\n|\d|[a-z]{3,9} \d))`;
const STARTS_LINE = /\n(?:[-•]|\d[.)])? ?$/;
const CLAUSE_END = /,| - | e | and | con | with | poi | then /;
/** Also said of a single trip that ends at home. */
const TAKES_HOME = /^(?:riport|riaccompagn|(?:us|me|them) home|back|torn|rientrare)/;
const A_PLACE = wordIn(PLACE_WORD);
const SHARED_LABELS = ['flight', 'traveller', 'adults'];
const MAX_OPENERS = 12;
const MAX_HEADING = 30;

function paragraphEnd(folded: string, from: number): number {
  return paragraphAround(folded, { start: from, end: from }).end;
}

function isHeading(folded: string, { start, end }: Span): boolean {
  return (
    end - start <= MAX_HEADING &&
    folded[start - 1] === '\n' &&
    folded[end] === '\n' &&
    !/: ./.test(folded.slice(start, end))
  );
}

/** "Return date:" speaks for its own line alone, and "Return:" for the lines below it too. */
function isReturnField({ fields }: Passage, line: Span): boolean {
  return fields.some(
    ({ label, labelText, start }) =>
      label !== 'return' && RETURN_WORD.test(labelText) && line.start <= start && start <= line.end,
  );
}

/** "To Pompeii and back" and "andata e ritorno" announce a return without describing it. */
function onlyAnnounces(folded: string, opener: Span): boolean {
  return (
    /\b(?:and|andata e) $/.test(before(folded, opener)) &&
    !/^ (?:\d\d?(?:[:.]\d\d)? ?[ap]m|\d\d?:\d\d|again|after|afterwards|later|home|from|to|around|about|at|on|alle|ore|verso|il|dopo|previsto|per le|intorno|a (?:fine|mezzanotte))\b/.test(
      after(folded, opener),
    )
  );
}

/** The opener's sentence, or only its clause when the sentence also tells of the first leg. */
function startOfReturn(folded: string, opener: Span, { dates, times }: Moments): number {
  const { start, end } = sentenceAround(folded, opener);
  const clauseStart = opener.start - (before(folded, opener).split(CLAUSE_END).at(-1)?.length ?? 0);
  const tellsFirstLeg =
    [dates[0], times[0]].some((first) => first && first.end > start && first.start <= opener.start) ||
    cuesIn(folded.slice(start, clauseStart)).includes('carry') ||
    [
      { start, end: clauseStart },
      { start: opener.end, end },
    ].every((part) => times.some((time) => isWithin(part, time) && cuesBefore(folded, time)[0] !== 'event'));
  if (!tellsFirstLeg) return start;
  const hasTime = (part: Span): boolean => times.some((time) => isWithin(part, time));
  const opensClause = hasTime({ start: opener.end, end }) || before(folded, opener).endsWith('. ');
  if (opensClause && hasTime({ start: clauseStart, end: opener.start })) return opener.start;
  return [...dates, ...times].some((moment) => moment.end <= clauseStart) ? clauseStart : opener.start;
}

/** The end of the paragraph, or the first field below the return that the first leg lacks, such as "Passengers:". */
function findEndOfReturn({ folded, fields }: Passage, sentence: Span): number {
  const earlierLabels = fields.filter(({ start }) => start < sentence.start).map(({ label }) => label);
  const sharedField = fields.find(
    ({ start, label }) => start > sentence.end && SHARED_LABELS.includes(label) && !earlierLabels.includes(label),
  );
  return Math.min(paragraphEnd(folded, sentence.end), sharedField?.start ?? Infinity);
}

/** From a word such as "return" or "rientro" to the end of its paragraph. */
function announced(passage: Passage, { dates, times }: Moments): Span[] {
  const { folded } = passage;
  const moments = [...dates, ...times];
  const hasMoment = (span: Span): boolean => moments.some((moment) => isWithin(span, moment));
  return matchesOf(OPENER, folded)
    .slice(0, MAX_OPENERS)
    .filter((opener) => moments.some((moment) => moment.end <= opener.start) && !onlyAnnounces(folded, opener))
    .flatMap((opener) => {
      const sentence = sentenceAround(folded, opener);
      if (isReturnField(passage, sentence) || !(hasMoment(sentence) || isHeading(folded, sentence))) return [];

      const stretch = {
        start: startOfReturn(folded, opener, { dates, times }),
        end: hasMoment(sentence)
          ? findEndOfReturn(passage, sentence)
          : paragraphEnd(folded, sentence.end + '\n\n'.length),
      };
      if (TAKES_HOME.test(opener.text) && !hasMoment(stretch)) return [];
      const hasOwnDay =
        dates.some((date) => isWithin(stretch, date)) && dates.some((date) => date.end <= stretch.start);
      return opener.groups.secondLeg && !hasOwnDay ? [] : [stretch];
    });
}

/** The second and later entries of a list in which each trip starts with its date. */
function listed({ folded }: Passage, { dates, times }: Moments): Span[] {
  const entries = dates.filter((date) =>
    STARTS_LINE.test(`\n${folded.slice(Math.max(0, date.start - 6), date.start)}`),
  );
  const [, second] = entries.filter((date, index) =>
    times.some((time) => isWithin({ start: date.end, end: entries[index + 1]?.start ?? Infinity }, time)),
  );
  return second ? [{ start: second.start, end: paragraphEnd(folded, entries.at(-1)?.end ?? 0) }] : [];
}

/** A table's second row, in which the label of the first date comes again. */
function findRepeatedFields(passage: Passage, { dates }: Moments): Span[] {
  const [first, ...later] = dates.flatMap((date) => fieldAt(passage, date) ?? []);
  const repeated = later.find((field) => field !== first && field.labelText === first?.labelText);
  return repeated ? [{ start: repeated.start, end: paragraphEnd(passage.folded, repeated.end) }] : [];
}

/** A sentence about a later day, once the first trip has its day, its time and a place. */
function toldLater({ folded }: Passage, { dates, times }: Moments): Span[] {
  const firstTime = times.find((time) => {
    const cues = cuesBefore(folded, time);
    return (
      cues[0] !== 'event' && (cues.includes('arrive') || !cues.some((cue) => cue === 'carrier' || cue === 'leave'))
    );
  });
  if (!firstTime) return [];
  const { end } = sentenceAround(folded, firstTime);
  const firstDay = dates.findLast((date) => date.end <= end)?.value;
  const later = firstDay && dates.find((date) => date.start > end && date.value && date.value > firstDay);
  return later && A_PLACE.test(folded.slice(0, later.start)) ? [sentenceAround(folded, later)] : [];
}

/** The parts of a passage that speak of the way back, or of a later trip. */
export function returnStretches(passage: Passage, moments: Moments): Span[] {
  const labelled = passage.fields.filter((field) => RETURN_WORD.test(field.labelText) && field.start < field.end);
  return [
    ...labelled.slice(0, MAX_OPENERS),
    ...[announced, listed, findRepeatedFields, toldLater].flatMap((find) => find(passage, moments)),
  ];
}
