import { pattern } from '../../patterns';
import { ARTICLE, HUB, PREMISES, TO } from '../../vocabulary/places';
import { type Clue, follows, isForCar, isLedBy, isLodging } from './clues';

/** Ways of naming one end of a trip, each under an example. They run from the plainest to the loosest. */
export type Wordings = Record<string, (place: Clue) => boolean>;

const NAMED_AS_START = pattern`^\)?,? (?:${TO} (?:${ARTICLE} ?)?(?:${HUB}|${PREMISES})|pick[- ]?up)\b`;
const CARRIES_SOMEONE = pattern`\b(?:take|taking|bring|drive|(?:ri)?(?:port|accompagn)[a-z]{1,5}) (?:${ARTICLE} ?)?$`;
const NAMES_HOME = /\b(?:abitazione|indirizzo|address)\b.{0,6}$/;
const DRIVER_WAITS_THERE =
  /^,? (?:where (?:you|(?:the|your) driver) (?:[a-z]{2,6} ){0,2}(?:meet|collect|pick|find)|dove (?:l'autista |il vostro autista )?(?:ci|mi|li) (?:[a-z]{3,10} ){0,2}(?:prend|trov|prelev))(?!.{0,40}\b(?:again|later|after))/;
const AFTER_A_TIME = /§[ ,-]{1,3}$/;
const SOON_AFTER_A_TIME = /§[ ,-]{1,3}(?:[a-z']{1,6} ?){0,2}$/;

function isLanding(place: Clue): boolean {
  return place.isArrival && place.isHub && place.side !== 'end';
}

function isCode(place: Clue): boolean {
  return /^[A-Z]{1,4}\b/.test(place.value);
}

function isFullName(place: Clue): boolean {
  return place.isCertain || place.value.includes(' ');
}

/** `fliesIn`: there is a flight, and its airport isn't named. */
export function pickupWordings(places: Clue[], fliesIn: boolean): Wordings {
  const landsAtHub = places.some(isLanding);
  const isLocal = !fliesIn && !places.some((place) => place.isArrival);
  const givesHome = isLocal && places.some((place) => isLodging(place) && place.isAddress && !place.isTown);
  return {
    'collect us at Via Po 2': (place) =>
      isLedBy(place, 'from', 'at', 'cue') && follows(place, 'collect') && place.isCertain && place.side !== 'end',
    'collect him at his home address, Via Po 2': (place) =>
      isLodging(place) && place.cues[1] === 'collect' && place.isAddress && NAMES_HOME.test(place.wordsBefore),
    'Piazzale Roma, where the driver meets us': (place) => DRIVER_WAITS_THERE.test(place.wordsAfter),
    'from Via Po 2 to Asti': (place) =>
      place.side === 'start' && (place.isCertain ? !(landsAtHub && place.isCarriers) : !landsAtHub && !givesHome),
    'partenza in Via Po 2': (place) =>
      isLedBy(place, 'from', 'at', 'cue') && follows(place, 'leave') && place.isAddress,
    'we land at Linate': isLanding,
    'collect us at 9, Hotel Aurora': (place) =>
      isLedBy(place, undefined, 'dash') &&
      follows(place, 'collect') &&
      place.isAddress &&
      AFTER_A_TIME.test(place.wordsBefore),
    'from Via Po 2': (place) => isLedBy(place, 'from') && isForCar(place),
    'come to Via Po 2': (place) =>
      place.isAddress &&
      /\b(?:come|send (?:an?|the) [a-z-]{3,10})(?:[ §]|\b(?:at|on)\b){1,50}to (?:the )?$/.test(place.wordsBefore),
    'a car at Via Po 2': (place) => isLedBy(place, 'at', 'cue') && follows(place, 'vehicle') && place.isCertain,

    'we are staying at Villa Flora': (place) => isLocal && isLodging(place) && isFullName(place),
    'pickup outside, Via Po 2': (place) =>
      isLedBy(place, undefined, 'dash') && follows(place, 'collect') && place.isCertain && place.side !== 'end',
    'collect us in Asti': (place) => isLedBy(place, 'from', 'at') && follows(place, 'collect') && place.side !== 'end',
    'leaving from Asti': (place) =>
      !fliesIn &&
      !place.isCarriers &&
      isLedBy(place, 'from') &&
      (follows(place, 'leave', 'vehicle', 'carry') || /^ [a-z]{2,4} §/.test(place.wordsAfter)),
    'we dock in Livorno': (place) =>
      place.isArrival && !place.isCertain && (isLedBy(place, 'at') || (place.isTown && !isFullName(place))),
    'start 9:00 Four Seasons': (place) =>
      isLedBy(place, undefined, 'dash') &&
      follows(place, 'collect', 'leave') &&
      AFTER_A_TIME.test(place.wordsBefore) &&
      !place.isCarriers &&
      isFullName(place),
    'ore 9 in Via Po 2': (place) =>
      isLedBy(place, 'at', 'dash', undefined) &&
      !place.cue &&
      SOON_AFTER_A_TIME.test(place.wordsBefore) &&
      isForCar(place),
    'Via Po 2 to the airport': (place) =>
      isLedBy(place, 'at', undefined) && place.isCertain && NAMED_AS_START.test(place.wordsAfter),
  };
}

export function dropoffWordings(pickups: Clue[], fliesIn: boolean): Wordings {
  const hasStart = pickups.length > 0;
  const hasArrived = fliesIn || pickups.some((place) => place.isHub || place.isArrival);
  const isCarriedTo = (place: Clue): boolean =>
    isLedBy(place, 'to', 'at', 'cue') &&
    follows(place, 'carry') &&
    (place.isCertain || !CARRIES_SOMEONE.test(place.wordsBefore));
  const forSomeone = hasStart ? /\bfor $/ : /\b(?:for|per) $/;
  return {
    'from Asti to Via Po 2': (place) => place.side === 'end' && place.isCertain,
    'take us to Via Po 2': (place) => isCarriedTo(place) && place.isCertain,
    'to Via Po 2': (place) => isLedBy(place, 'to', 'arrow') && isForCar(place),
    'arrivo in Via Po 2': (place) => isLedBy(place, 'at', 'cue') && follows(place, 'arrive') && place.isCertain,
    'we are staying at Villa Flora': (place) => hasArrived && isLodging(place) && place.isCertain,
    'from Via Po 2 to Asti': (place) => place.side === 'end',
    'take us to Asti': isCarriedTo,
    'we are staying in Asti': (place) => hasArrived && isLodging(place),
    'my flight is from Linate': (place) =>
      !hasArrived &&
      isLedBy(place, 'from') &&
      place.isCarriers &&
      !place.cues.includes('arrive') &&
      (place.isHub || (hasStart && !/\b(?:flight|volo)\b/.test(place.wordsBefore))),
    'a car to Barolo': (place) =>
      isLedBy(place, 'to') &&
      follows(place, 'vehicle', 'collect', 'leave') &&
      !place.isCarriers &&
      !forSomeone.test(place.wordsBefore),
    'the wedding is at Villa Flora': (place) =>
      hasStart &&
      place.isAddress &&
      !follows(place, 'collect', 'stay') &&
      (isLedBy(place, 'at') || ((hasArrived || follows(place, 'carry')) && isLedBy(place, 'dash', undefined))),
    'per Asti': (place) =>
      !place.isCarriers &&
      (isLedBy(place, 'to')
        ? place.isTown && (hasStart || follows(place, 'vehicle'))
        : hasStart && isLedBy(place, 'dash') && (place.isTown || (follows(place, 'vehicle') && !isCode(place)))),
    'volo AZ123 per Asti, once landed': (place) =>
      pickups.some((start) => start.isHub) && isLedBy(place, 'to') && place.isTown && !place.isArrival,
    'Linate, as usual': (place) =>
      !hasArrived && pickups.some((start) => start.isAddress) && place.isHub && !place.lead && !place.cue,
    'a conference in Asti': (place) => hasArrived && !place.cue && /\b(?:in|a) $/.test(place.wordsBefore),
  };
}
