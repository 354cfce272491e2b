import { pattern, type Span, wordIn } from '../patterns';
import { MOVES_BOOKING } from '../vocabulary/intents';
import { before, isWithin, sentenceAround } from './surroundings';

const MOVES = wordIn(MOVES_BOOKING);
const OLD_TO_NEW = pattern`^(?:.{0,40}\b${MOVES_BOOKING}\b.{0,30})? (?:to|a|al|alle|alle ore)(?: the)? $`;
const SELF_CORRECTION = /^.{0,15}\b(?:anzi|make (?:it|that)|i mean|volevo dire)\b[a-z, ]{1,20}$/;

/** Drops the old date or time of "move it from 8 to 9" and "at 8, or make it 9". */
export function excludeSuperseded<Mention extends Span>(folded: string, mentions: Mention[]): Mention[] {
  return mentions.filter((mention, index) => {
    const next = mentions[index + 1];
    if (!next || !isWithin(sentenceAround(folded, mention), next)) return true;
    const gap = folded.slice(mention.end, next.start);
    const isMoved = MOVES.test(before(folded, next)) && OLD_TO_NEW.test(gap);
    return !isMoved && !SELF_CORRECTION.test(gap);
  });
}
