import { hasGivenName } from '../../mentions/person-name';
import { isAddress, isHub, type PlaceMention } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { after, before, cuesIn, isWithin, sentenceAround } from '../../mentions/surroundings';
import { foldInPlace, pattern, wordIn } from '../../patterns';
import type { Cue } from '../../vocabulary/cues';
import { PARTNER } from '../../vocabulary/people';
import { ARTICLE, AT, FROM, STREET } from '../../vocabulary/places';
import { GEOGRAPHIC_WORD } from '../../vocabulary/towns';

/** A place, with what the words around it say of its part in the trip. */
export interface Clue extends PlaceMention {
  cue: Cue | undefined;
  wordsBefore: string;
  wordsAfter: string;
  isHub: boolean;
  isAddress: boolean;
  /** The words are about a flight or a train, and not about the car. */
  isCarriers: boolean;
  /** The passenger lands or gets off there. */
  isArrival: boolean;
  /** On no list of places, and shaped or followed like a passenger's name. */
  isPersonLike: boolean;
  hasArticle: boolean;
  /** Only a comma separates it from the previous place, whose name it may continue. */
  isAppended: boolean;
  hasTimeInSentence: boolean;
  /** At most a date and a preposition stand between it and a time. */
  isBesideTime: boolean;
  /** Its side of "from A to B", "A > B" or "A - B". */
  side: 'start' | 'end' | undefined;
}

/** Ways of naming one end of a trip, each under an example. They run from the plainest to the loosest. */
export type Wordings = Record<string, (place: Clue) => boolean>;

/** Nothing but a date, a time or a flight stands between two places and the word that links them. */
const ONLY_A_LINK = /^(?:[ ,()§]|\b(?:ore|h|at|alle|up|down|over|across|straight)\b){0,40}[^ ]{0,10} ?(?:the )?$/;
const NEXT_LINE = /^\n[^a-z§]{0,5}$/;
const OPENS_WITH_STREET = pattern`^${STREET} `;
const MAX_ARROW_GAP = 30;
const GEOGRAPHIC = wordIn(GEOGRAPHIC_WORD);
const ENDS_IN_ARTICLE = /\b(?:the |al |ai |agli |allo |alla |all'|presso (?:il |l[oa] |l'))$/;
const PLACE_TO_TIME = pattern`^(?:[-/ ,(§]|\b(?:${AT}|${FROM}|the|il|ore|h|for|per le|verso le)(?![a-z])){1,50}$`;
const FOLLOWS_PERSON = pattern`^(?: \+| x ?\d| (?:and|ed?|with|con) (?:his|her|me|su[oa]|il suo|la sua|${PARTNER})\b|,? \(?(?:cell|tel|mob)|'s\b)`;
const INTRODUCES_PLACE = pattern`(?:^[^a-z]{0,5}|: |\b(?:is|e) (?:${ARTICLE} ?)?)$`;
const WE_LEAVE = /, (?:(?:quindi |noi )?partiamo da|(?:so )?we leave from) $/;
const JOURNEY_TO = /\b(?:trasferimento|trasporto|passaggio)(?: (?:di|per) [^,§]{3,25})? (?:ad? |al |all[oa] |all')$/;

function isPersonLike({ folded, phones }: Scan, place: PlaceMention): boolean {
  if (place.isCertain || place.isTown || GEOGRAPHIC.test(foldInPlace(place.value))) return false;
  const precedesPhone = phones.some(
    ({ start }) => start > place.end && /^[-, (]{1,3}$/.test(folded.slice(place.end, start)),
  );
  return precedesPhone || hasGivenName(place.value.split(' ', 1).join('')) || FOLLOWS_PERSON.test(after(folded, place));
}

function isBesideTime({ visible, times }: Scan, place: PlaceMention): boolean {
  return times.some((time) =>
    PLACE_TO_TIME.test(visible.slice(Math.min(time.end, place.end), Math.max(time.start, place.start))),
  );
}

/** "A car for Ann Lee and her assistant". */
export function isPassengerName({ value, isCertain, isTown, wordsBefore }: Clue): boolean {
  return (
    !isCertain &&
    !isTown &&
    /\b(?:for|per) $/.test(wordsBefore) &&
    value.includes(' ') &&
    !GEOGRAPHIC.test(foldInPlace(value))
  );
}

function isPair(from: Clue, to: Clue, { visible, flights }: Scan): boolean {
  const between = visible.slice(from.end, to.start);
  if (from.wordsBefore.endsWith('between ')) return /^ and (?:the )?$/.test(between);
  const isStacked = NEXT_LINE.test(between) && !/[a-z]{2}/.test(from.wordsBefore) && /^(?: \(|$)/.test(to.wordsAfter);
  // A street or a postcode under a venue is the venue's own address.
  if (isStacked)
    return (
      from.isCertain &&
      to.isCertain &&
      (from.isHub || /\d/.test(from.value) || !OPENS_WITH_STREET.test(foldInPlace(to.value)))
    );
  if (!to.lead || to.lead === 'from' || from.wordsAfter.length < between.length) return false;
  if (to.lead === 'at' && cuesIn(between).at(-1) === 'collect') return false;
  if (to.cue === 'arrive' && to.isHub && !from.isAddress) return false;
  if (
    from.isCarriers &&
    !from.isAddress &&
    !(from.isCertain && (to.isAddress || (to.hasArticle && !to.isHub)) && to.isCarriers)
  )
    return false;
  // "From Munich, LH9452, to Peretola" is the flight's route.
  const spansFlight = flights.some((flight) => isWithin({ start: from.end, end: to.start }, flight));
  if (spansFlight && !from.isCertain && follows(from, 'leave', undefined) && to.isHub) return false;
  if (between.endsWith('for ') && !to.isCertain && !to.isTown && !GEOGRAPHIC.test(foldInPlace(to.value))) return false;

  if (from.lead !== 'from' && isPassengerName(to)) return false;

  const isAdjacent =
    ONLY_A_LINK.test(between.replace(/\([^()]{0,60}\)/, '')) ||
    (to.lead === 'arrow' && between.length <= MAX_ARROW_GAP);
  // "From Via Po 2, in time for the Mass" gives the reason, and not the place.
  if (!isAdjacent && !to.isCertain && /\b(?:the|il|la) $/.test(between)) return false;
  if (from.lead === 'from') return to.lead !== 'dash' && (to.isCertain || isAdjacent || to.lead !== 'at');
  const isDestination = from.lead === 'to' && !/\bfor $/.test(from.wordsBefore);
  if (!isAdjacent || isDestination || to.lead === 'at' || (to.lead === 'cue' && to.cue !== 'carry')) return false;
  if (to.lead === 'arrow' || from.isCertain || from.isTown) return true;
  if (from.isPersonLike || to.isPersonLike) return false;
  // A sentence's first word has a capital letter without being a name: "Onward to Linate".
  if (!from.wordsBefore.trim() && !from.value.includes(' ')) return to.lead === 'dash' && to.isHub;
  const isAnnounced = from.cue === 'vehicle' || (from.isBesideTime && from.wordsBefore.includes('§'));
  return isAnnounced || (to.lead === 'to' && (to.isCertain || to.isTown)) || (!from.lead && to.isHub);
}

/** In "we land at Linate and on to Como", the first place has used up the cue "land". */
function isAfterLanding(place: PlaceMention, previous: PlaceMention | undefined, { visible }: Scan): boolean {
  if (previous?.cues[0] !== 'arrive' || !isLedBy(previous, 'at', 'to', 'cue')) return false;
  const sharesCues =
    place.cues.length === previous.cues.length && after(visible, previous).length > place.start - previous.end;
  const isOnward = isLedBy(place, 'to', 'arrow') || (isLedBy(place, 'at') && !isHub(place.value));
  return sharesCues && isOnward && (previous.isTown || isHub(previous.value));
}

export function cluesFrom(places: PlaceMention[], source: Scan): Clue[] {
  const { visible } = source;
  const clues = places.map((mention, index): Clue => {
    const place = isAfterLanding(mention, places[index - 1], source) ? { ...mention, cues: [] } : mention;
    const sentence = sentenceAround(source.folded, place);
    const subject = place.cues.find((cue) => cue !== 'leave');
    // "The flight is at 7, we leave from Clusone" has moved on to the car.
    const isCarriers = (subject === 'arrive' || subject === 'carrier') && !WE_LEAVE.test(before(visible, place));
    return {
      ...place,
      side: undefined,
      cue: place.cues[0],
      wordsBefore: before(visible, place),
      wordsAfter: after(visible, place),
      isHub: isHub(place.value),
      isAddress: isAddress(place.value),
      isPersonLike: isPersonLike(source, place),
      hasArticle: ENDS_IN_ARTICLE.test(before(visible, place)),
      isAppended: visible.slice(places[index - 1]?.end, place.start) === ', ',
      hasTimeInSentence: source.times.some((time) => isWithin(sentence, time)),
      isBesideTime: isBesideTime(source, place),
      isCarriers,
      isArrival: isCarriers && place.cues.includes('arrive') && isLedBy(place, 'at', 'to', 'cue', undefined),
    };
  });
  for (const [index, from] of clues.entries()) {
    const to = clues[index + 1];
    if (!to || from.side || !isPair(from, to, source)) continue;
    // In "Palermo - Villa Igiea to Cefalù" the dash joins a town and its venue.
    const third = clues[index + 2];
    if (
      to.lead === 'dash' &&
      !from.isCertain &&
      third &&
      isPair(to, third, source) &&
      (third.lead !== 'dash' || (to.isCertain && third.isCertain))
    )
      continue;
    from.side = 'start';
    to.side = 'end';
  }
  return clues;
}

export function isLedBy(place: PlaceMention, ...leads: PlaceMention['lead'][]): boolean {
  return leads.includes(place.lead);
}

export function follows(place: Clue, ...cues: Clue['cue'][]): boolean {
  return cues.includes(place.cue);
}

export function isForCar(place: Clue): boolean {
  return place.isAddress || (place.isCertain && !place.isCarriers);
}

/** An address, or an unlisted name that an article marks as no person's or town's: "al Foro di Cesare". */
export function isVenue(place: Clue): boolean {
  const isUnlistedVenue =
    !place.isCertain && place.hasArticle && isLedBy(place, 'at') && /[ a-z][A-Z]/.test(place.value);
  return place.isAddress || (isUnlistedVenue && !place.isPersonLike && !place.isCarriers);
}

/** Its sentence is about the trip, or gives nothing but the place. "Hotel Eden recommended you" does neither. */
export function isInTripContext({ lead, hasTimeInSentence, wordsBefore, wordsAfter }: Clue): boolean {
  const standsAlone = INTRODUCES_PLACE.test(wordsBefore) && wordsAfter === '';
  return Boolean(lead) || hasTimeInSentence || standsAlone || cuesIn(`${wordsBefore} ${wordsAfter}`).length > 0;
}

export function isLodging(place: Clue): boolean {
  return (isLedBy(place, 'at', 'cue') || (!place.lead && place.isAddress)) && follows(place, 'stay');
}

/** "Staying at the Gritti" names a hotel, where "staying in Atrani" names only its town. */
export function isNamedLodging(place: Clue): boolean {
  return isLodging(place) && (place.hasArticle || place.wordsBefore.endsWith(' at '));
}

/** "Un'auto a Linate" is where the car waits, and "un passaggio a Linate" where it goes. */
export function endsJourney(place: Clue): boolean {
  return JOURNEY_TO.test(place.wordsBefore);
}
