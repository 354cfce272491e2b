import { pattern } from '../../patterns';
import { ARTICLE } from '../../vocabulary/places';
import { type Clue, follows, isForCar, isLedBy, isLodging } from './clues';

/** Ways of naming one end of a trip, each under an example. They run from the plainest to the loosest. */
export type Wordings = Record<string, (place: Clue) => boolean>;

const CARRIES_SOMEONE = pattern`\b(?:take|taking|bring|drive|(?:ri)?(?:port|accompagn)[a-z]{1,5}) (?:${ARTICLE} ?)?$`;
const NAMES_HOME = /\b(?:abitazione|indirizzo|address)\b.{0,6}$/;
const SOON_AFTER_A_TIME = /§[ ,-]{1,3}(?:[a-z']{1,6} ?){0,2}$/;

function isLanding(place: Clue): boolean {
  return place.isArrival && place.isHub && place.side !== 'end';
}

/** `fliesIn`: there is a flight, and its airport isn't named. */
export function pickupWordings(places: Clue[], fliesIn: boolean): Wordings {
  const landsAtHub = places.some(isLanding);
  const isLocal = !fliesIn && !places.some((place) => place.isArrival);
  const hasAddress = places.some(
    (place) => place.isAddress && !place.side && (follows(place, 'leave') || (isLocal && isLodging(place))),
  );
  const isCollectedAt = (place: Clue): boolean =>
    isLedBy(place, 'from', 'at', 'cue') && follows(place, 'collect') && place.side !== 'end';
  return {
    'collect us at Via Po 2': (place) => isCollectedAt(place) && place.isCertain,
    'collect him at his home address, Via Po 2': (place) =>
      isLodging(place) && place.cues[1] === 'collect' && place.isAddress && NAMES_HOME.test(place.wordsBefore),
    'from Via Po 2 to Asti': (place) =>
      place.side === 'start' &&
      (place.isCertain ? !(landsAtHub && place.isCarriers) : isLedBy(place, 'from') && !landsAtHub && !hasAddress),
    'partenza in Via Po 2': (place) =>
      isLedBy(place, 'from', 'at', 'cue') && follows(place, 'leave') && place.isAddress,
    'we land at Linate': isLanding,
    'from Via Po 2': (place) =>
      (isLedBy(place, 'from') || (isLedBy(place, 'cue') && follows(place, 'leave'))) && isForCar(place),
    'a car at Via Po 2': (place) => isLedBy(place, 'at', 'cue') && follows(place, 'vehicle') && place.isCertain,
    'we are staying at Villa Flora': (place) => isLocal && isLodging(place) && place.isCertain,
    'pickup outside, Via Po 2': (place) =>
      isLedBy(place, undefined, 'dash') && follows(place, 'collect') && place.isCertain && place.side !== 'end',
    'collect us at the Four Seasons': isCollectedAt,
    'we land at Ancona Falconara': (place) => place.isArrival && place.isTown && !place.isCertain,
    'ore 9 in Via Po 2': (place) =>
      isLedBy(place, 'at', 'dash', undefined) &&
      !place.cue &&
      SOON_AFTER_A_TIME.test(place.wordsBefore) &&
      isForCar(place),
  };
}

export function dropoffWordings(pickups: Clue[], fliesIn: boolean): Wordings {
  const hasArrived = fliesIn || pickups.some((place) => place.isHub || place.isArrival);
  const leavesHome = !hasArrived && pickups.some((start) => start.isAddress);
  const isCarriedTo = (place: Clue): boolean =>
    isLedBy(place, 'to', 'at', 'cue') &&
    follows(place, 'carry') &&
    (place.isCertain || !CARRIES_SOMEONE.test(place.wordsBefore));
  return {
    'from Asti to Via Po 2': (place) => place.side === 'end' && place.isCertain,
    'take us to Via Po 2': (place) => isCarriedTo(place) && place.isCertain,
    'to Via Po 2': (place) => isLedBy(place, 'to', 'arrow') && isForCar(place),
    'arrivo in Via Po 2': (place) => isLedBy(place, 'at', 'cue') && follows(place, 'arrive') && place.isCertain,
    'we are staying at Villa Flora': (place) => hasArrived && isLodging(place) && place.isCertain,
    'from Via Po 2 to Asti': (place) => place.side === 'end',
    'take us to Asti': isCarriedTo,
    'my flight is from Linate': (place) =>
      leavesHome && place.isHub && isLedBy(place, 'from', undefined) && !place.cues.includes('arrive'),
    'a car to Barolo': (place) =>
      isLedBy(place, 'to') &&
      follows(place, 'vehicle', 'collect', 'leave') &&
      !place.isCarriers &&
      (place.isTown || !(pickups.length > 0 ? /\bfor $/ : /\b(?:for|per) $/).test(place.wordsBefore)),
    'the wedding is at Villa Flora': (place) =>
      pickups.length > 0 &&
      place.isAddress &&
      place.wordsBefore !== '' &&
      !follows(place, 'collect', 'stay') &&
      (isLedBy(place, 'at') || ((hasArrived || follows(place, 'carry')) && isLedBy(place, 'dash', undefined))),
  };
}
