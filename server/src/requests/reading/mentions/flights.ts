import { fieldAt, type Found, type Passage } from '../message/passage';
import { anyOf, exactly, matchesOfAny, pattern, wordIn } from '../patterns';
import { AIRLINE_BY_NAME, AIRLINE_CODE, FLYING, NOT_AN_AIRLINE, TRAIN } from '../vocabulary/flights';
import { NOT_A_PHONE } from '../vocabulary/people';
import { AIRPORT, STATION } from '../vocabulary/places';
import { after, before } from './surroundings';

const CODE =
  /(?:(?<![\w/#@.+-])|(?<=\b(?:flight|flt|volo) ?(?:#|n[or]?\.)))(?<airline>[a-z]{2}|[a-z]\d|\d[a-z]|ezy|eju|ezs|ryr|wzz|tom|exs)[ -]?(?<number>\d{1,4})(?![\w@]|[-/:.]\d(?!\d[a-z]{3}))/;
const NAMED = pattern`\b(?<airline>${Object.keys(AIRLINE_BY_NAME).join('|')})(?: airlines| airways)?(?: flight)? #?(?<number>\d{2,4})\b(?![-/:.]\d)`;
const KNOWN_AIRLINE = exactly(AIRLINE_CODE);
const ORDINARY_WORD = exactly(NOT_AN_AIRLINE);
const ANNOUNCED = pattern`\b(?:flight|flt|volo)\b[^\d]{0,25}$`;
const DIRECTLY_ANNOUNCED = /\b(?:flight|flt|volo):? $/;
const SOMETHING_ELSE = pattern`\b(?:${TRAIN}\b[^,]{0,16}|(?:${NOT_A_PHONE}|request|richiesta|reservation|job|voucher|confirmed|targa|plate)[ .:#n]{0,5})$`;
const AFTER_TRAIN = pattern`\b(?<!(?:/| or| o) ?)${TRAIN} $`;
const BEFORE_TRAIN = pattern`^ \(${TRAIN}\)`;
const AT_A_TIME = /^at [0-2]\d[0-5]\d$/;
const AIR_TRAVEL = wordIn(anyOf`${FLYING}, ${AIRPORT}`);
const RAIL_TRAVEL = wordIn(anyOf`${TRAIN}, ${STATION}, station, stazione`);
/** Also Ryanair's. */
const FRECCIAROSSA_CODE = 'fr';

export function flightsIn(passage: Passage, visible: string): Found<string>[] {
  const isAboutFlying = AIR_TRAVEL.test(passage.folded);
  const isAboutRailOnly = !isAboutFlying && RAIL_TRAVEL.test(passage.folded);
  return matchesOfAny([CODE, NAMED], visible).flatMap((match) => {
    const {
      start,
      end,
      groups: { airline = '', number = '' },
    } = match;
    const code = AIRLINE_BY_NAME[airline];
    if (code) return [{ start, end, value: (code + number).toUpperCase() }];

    const lead = before(passage.folded, match);
    const isAnnounced = ANNOUNCED.test(lead);
    const isKnown = KNOWN_AIRLINE.test(airline) && !(airline === FRECCIAROSSA_CODE && isAboutRailOnly);
    const looksLikeCode = passage.text.startsWith(airline.toUpperCase(), start) || !match.text.includes(' ');
    if (
      ORDINARY_WORD.test(airline) &&
      !(
        (isKnown || (isAnnounced && (!match.text.includes(' ') || DIRECTLY_ANNOUNCED.test(lead)))) &&
        looksLikeCode &&
        number.length > 2
      )
    )
      return [];
    if (
      AFTER_TRAIN.test(lead) ||
      BEFORE_TRAIN.test(after(passage.folded, match)) ||
      (!isAnnounced && AT_A_TIME.test(match.text))
    )
      return [];
    if (!isAnnounced && (SOMETHING_ELSE.test(lead) || fieldAt(passage, match)?.label === 'unrelated')) return [];
    const isFlight = isAnnounced
      ? isKnown || looksLikeCode
      : isKnown &&
        (isAboutFlying || !match.text.includes('-')) &&
        [looksLikeCode, isAboutFlying, number.length > 2].filter(Boolean).length >= 2;
    return isFlight ? [{ start, end, value: (airline + number).toUpperCase() }] : [];
  });
}
