import { isAddress, isHub, type PlaceMention } from '../../mentions/places';
import { after, before } from '../../mentions/surroundings';
import type { Cue } from '../../vocabulary/cues';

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
  /** Its side of "from A to B", "A > B" or "A - B". */
  side: 'start' | 'end' | undefined;
}

/** Nothing but a date, a time or a flight stands between two places and the word that links them. */
const ONLY_A_LINK = /^(?:[ ,()§]|\b(?:ore|h|at|alle)\b){0,40}[^ ]{0,10} ?(?:the )?$/;

function isPair(from: Clue, to: Clue, visible: string): boolean {
  const between = visible.slice(from.end, to.start);
  if (from.wordsBefore.endsWith('between ')) return /^ and (?:the )?$/.test(between);
  const isStacked = between === '\n' && !from.wordsBefore && !to.wordsAfter;
  if (isStacked) return from.isCertain && to.isCertain && (from.isHub || to.isHub);
  if (!to.lead || to.lead === 'from' || from.wordsAfter.length < between.length) return false;
  if (to.cue === 'arrive' && to.isHub && !from.isAddress) return false;
  if (from.isCarriers && !from.isAddress && !(from.isCertain && to.isAddress && to.isCarriers)) return false;
  if (between.endsWith('for ') && !to.isCertain && !to.isTown) return false;

  const isAdjacent = ONLY_A_LINK.test(between);
  // "From Via Po 2, in time for the Mass" gives the reason, and not the place.
  if (!isAdjacent && !to.isCertain && /\b(?:the|il|la) $/.test(between)) return false;
  if (from.lead === 'from') return to.lead !== 'dash' && (to.isCertain || isAdjacent || to.lead !== 'at');
  const isDestination = from.lead === 'to' && !/\bfor $/.test(from.wordsBefore);
  if (!isAdjacent || isDestination || to.lead === 'at' || (to.lead === 'cue' && to.cue !== 'carry')) return false;
  if (to.lead === 'arrow' || from.isCertain || from.isTown) return true;
  return (to.lead === 'to' && (to.isCertain || from.cue === 'vehicle')) || (!from.lead && to.isHub);
}

export function cluesFrom(places: PlaceMention[], visible: string): Clue[] {
  const clues = places.map((place): Clue => {
    const subject = place.cues.find((cue) => cue !== 'leave');
    const isCarriers = subject === 'arrive' || subject === 'carrier';
    return {
      ...place,
      side: undefined,
      cue: place.cues[0],
      wordsBefore: before(visible, place),
      wordsAfter: after(visible, place),
      isHub: isHub(place.value),
      isAddress: isAddress(place.value),
      isCarriers,
      isArrival: isCarriers && place.cues.includes('arrive') && isLedBy(place, 'at', 'to', 'cue', undefined),
    };
  });
  for (const [index, from] of clues.entries()) {
    const to = clues[index + 1];
    if (!to || from.side || !isPair(from, to, visible)) continue;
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

export function isLodging(place: Clue): boolean {
  return isLedBy(place, 'at', 'cue') && follows(place, 'stay');
}
