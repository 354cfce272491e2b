import { foldInPlace, pattern, wordIn } from '../../patterns';
import { CUES, ENDING, VEHICLE } from '../../vocabulary/cues';
import { ARTICLE, LODGING } from '../../vocabulary/places';
import {
  type Clue,
  endsJourney,
  follows,
  isForCar,
  isInTripContext,
  isLedBy,
  isLodging,
  isNamedLodging,
  type Wordings,
} from './clues';

const NAMES_HOME = /\b(?:abitazione|indirizzo|address)\b.{0,6}$/;
const ENDS_AT = pattern`\b(?<!and )(?!fine )${ENDING} [^,]{1,60}$`;
const SENT_TO = pattern`\b(?:send(?:ing)?(?: [a-z]{1,10}){0,3} (?:${VEHICLE}|someone)|report|come)(?: round| over)?(?: (?:at|on|for) §{1,30}){0,2} to (?:${ARTICLE} )?$`;
const COLLECTED_THERE = pattern`\b${CUES.collect}(?: (?:us|me|him|her|them))?(?: up)?(?: from| da)? (?:there|li)\b`;
const COMES_TO = /\b(?:comes?|coming) to (?:the )?$/;
const ENDS_IN_OUTSIDE = pattern`\b(?:outside|in front of|sotto|(?:davanti|fuori) d?a[a-z']{0,3}) ?(?:${ARTICLE} ?)?$`;
const A_LODGING = wordIn(LODGING);
const HAS_CAPITAL_OR_DIGIT = /[\p{Lu}\d]/u;
const STARTS_AT = /\bstart(?:ing)? at $/;
const LANDS = wordIn(CUES.arrive);
/** In "atterra Anna Neri" the name is the verb's subject. */
const AWAITS_SUBJECT = /\b(?:arriv|atterr|sbarc)(?:a|ano|h?era) $/;
const SOON_AFTER_A_TIME = /§[ ,-]{1,3}(?:[a-z']{1,6} ?){0,2}$/;
const STANDS_APART = /(?:(?:^|[-§,:/(]) ?|\bdi )$/;

function isLanding(place: Clue): boolean {
  return place.isArrival && place.isHub && place.side !== 'end';
}

function isCollectedAt(place: Clue): boolean {
  return isLedBy(place, 'from', 'at', 'cue') && follows(place, 'collect') && place.side !== 'end';
}

/** "We are at Hotel Eden and have a boat from Molo Beverello", "the 8:40 out of Linate". */
function isOnwardDeparture(place: Clue): boolean {
  return (
    (follows(place, 'stay') && /\b(?:and|e) /.test(place.wordsBefore)) ||
    (place.isHub && place.wordsBefore.endsWith('out of '))
  );
}

/** It is the last of `places` before a "collect us there" in its sentence. */
function isCollectedThere(place: Clue, places: Clue[]): boolean {
  const offset = COLLECTED_THERE.exec(place.wordsAfter)?.index;
  return offset !== undefined && places.findLast(({ start }) => start < place.end + offset) === place;
}

function isCarAt(place: Clue): boolean {
  return isLedBy(place, 'at', 'cue') && follows(place, 'vehicle') && !endsJourney(place);
}

/**
 * The words around the place say that the trip starts there.
 * `fliesIn`: there is a flight or an arriving train, and no airport or station is named.
 */
export function getPickupWordings(places: Clue[], fliesIn: boolean): Wordings {
  const landsAtHub = places.some(isLanding);
  const isLocal = !fliesIn && !places.some((place) => place.isArrival);
  const hasAddress = places.some(
    (place) => place.isAddress && !place.side && (follows(place, 'leave') || (isLocal && isLodging(place))),
  );
  const startsByCar =
    !fliesIn &&
    places.some(
      (place) =>
        !place.isPersonLike &&
        !place.isCarriers &&
        (isCollectedAt(place) || (place.isBesideTime && follows(place, 'leave', 'collect'))),
    );
  return {
    'collect us at Via Po 2': (place) => isCollectedAt(place) && place.isCertain,
    'collect him at his home address, Via Po 2': (place) =>
      isLodging(place) && place.cues[1] === 'collect' && place.isAddress && NAMES_HOME.test(place.wordsBefore),
    'from Via Po 2 to Asti': (place) =>
      place.side === 'start' &&
      (place.isCertain ? !(landsAtHub && place.isCarriers) : isLedBy(place, 'from') && !landsAtHub && !hasAddress),
    'partenza in Via Po 2': (place) =>
      !isLedBy(place, 'to', 'arrow') &&
      place.side !== 'end' &&
      follows(place, 'leave') &&
      (place.isAddress || (!place.isCarriers && STARTS_AT.test(place.wordsBefore))),
    'we land at Linate': isLanding,
    'from Via Po 2': (place) =>
      (isLedBy(place, 'from') || (isLedBy(place, 'cue') && follows(place, 'leave'))) &&
      isForCar(place) &&
      !isOnwardDeparture(place),
    'we dine at Villa Flora, collect us there': (place) => place.isCertain && isCollectedThere(place, places),
    'send a car to the Gritti': (place) =>
      SENT_TO.test(place.wordsBefore) &&
      place.side !== 'end' &&
      (place.isCertain || place.wordsBefore.endsWith('the ')),
    'we are coming to Linate': (place) => place.isHub && COMES_TO.test(place.wordsBefore),
    'a car at Via Po 2': (place) => isCarAt(place) && place.isCertain,
    'at 9 outside Hotel Eden': (place) =>
      place.isCertain && place.hasTimeInSentence && !follows(place, 'carry') && ENDS_IN_OUTSIDE.test(place.wordsBefore),
    'we are staying at Villa Flora': (place) => isLocal && isLodging(place) && place.isCertain,
    'pickup outside, Via Po 2': (place) =>
      isLedBy(place, undefined, 'dash') && follows(place, 'collect') && place.isCertain && place.side !== 'end',
    'collect us at the Gritti': (place) => isCollectedAt(place) && !isLedBy(place, 'cue'),
    'we land at Comiso': (place) =>
      place.isArrival &&
      !startsByCar &&
      place.side !== 'end' &&
      !place.isPersonLike &&
      !AWAITS_SUBJECT.test(place.wordsBefore) &&
      (place.isCertain
        ? (place.isBesideTime || isLedBy(place, 'to')) &&
          places.some((later) => later.start > place.end && follows(later, 'carry'))
        : place.isTown || isLedBy(place, 'at', 'cue') || / to $/.test(place.wordsBefore)),
    'pickup Le Calette': (place) => isCollectedAt(place) && !place.isPersonLike,
    'a car at the Gritti': (place) =>
      isCarAt(place) && isLedBy(place, 'at') && place.side !== 'end' && (place.isBesideTime || place.hasArticle),
    'leaving from Asti': (place) =>
      isLedBy(place, 'from') && follows(place, 'leave', 'vehicle', 'carry') && !place.isCarriers && !fliesIn,
    'we are staying at the Gritti': (place) => isLocal && isNamedLodging(place),
    'ore 9 in Via Po 2': (place) =>
      isLedBy(place, 'at', 'dash', undefined) &&
      !place.cue &&
      SOON_AFTER_A_TIME.test(place.wordsBefore) &&
      isForCar(place) &&
      place.side !== 'end',
    'Le Calette - Linate': (place) => place.side === 'start' && !place.isCarriers && !place.isPersonLike,
  };
}

/**
 * No word says where the trip starts, so it is inferred from the position of a place that isn't the destination.
 * `places` still include the destination.
 */
export function getImpliedPickupWordings(places: Clue[], fliesIn: boolean, hasDropoff: boolean): Wordings {
  const isLocal = !fliesIn && !places.some((place) => place.isArrival);
  const isUnassigned = (place: Clue): boolean =>
    follows(place, 'leave', 'vehicle', 'collect', undefined) && !place.isPersonLike;
  const hasDestination = hasDropoff || places.some((place) => place.isHub && place.isCarriers && !place.isArrival);
  const isLeftOver = (place: Clue): boolean => hasDestination && !follows(place, 'carry', 'event');
  return {
    'our flight to Linate lands at 9': (place) =>
      place.isHub &&
      place.isCarriers &&
      !isLedBy(place, 'from') &&
      !follows(place, 'leave') &&
      LANDS.test(place.wordsAfter),
    'he is at Linate, take him to Asti': (place) =>
      hasDropoff &&
      isLeftOver(place) &&
      place.isHub &&
      (isLedBy(place, 'at') || (isLedBy(place, 'from') && place.cues.includes('collect'))),
    'Via Po 2, going to Asti': (place) =>
      isLeftOver(place) &&
      place.isAddress &&
      (isLedBy(place, 'at') || (/\d/.test(place.value) && isLedBy(place, 'dash', undefined))),
    'Hotel Eden, 7:45pm': (place) =>
      isUnassigned(place) &&
      STANDS_APART.test(place.wordsBefore) &&
      !places.some((previous) => place.lead === 'dash' && previous.end + ' - '.length === place.start) &&
      isForCar(place) &&
      place.hasTimeInSentence &&
      (!place.isHub || follows(place, 'leave') || LANDS.test(place.wordsAfter)),
    'we leave Le Calette at 9': (place) =>
      isUnassigned(place) &&
      !place.isCarriers &&
      place.isBesideTime &&
      (isLedBy(place, 'from') ? isLocal : isLedBy(place, 'cue') && follows(place, 'leave')),
    'FR168 into Brindisi': (place) => fliesIn && place.isTown && place.wordsBefore.endsWith(' into '),
    'she finishes at Villa Flora': (place) => isLocal && isLedBy(place, 'at') && ENDS_AT.test(place.wordsBefore),
    '7:20 Le Calette, going to Asti': (place) =>
      isUnassigned(place) &&
      !place.isCarriers &&
      place.isBesideTime &&
      isLedBy(place, 'at', 'dash', undefined) &&
      place.wordsBefore.includes('§') &&
      (hasDropoff || follows(place, 'collect', 'leave')),
    'the guests of Hotel Eden go to Asti': (place) =>
      hasDropoff &&
      !place.isAppended &&
      (place.isAddress || (isForCar(place) && place.hasTimeInSentence)) &&
      HAS_CAPITAL_OR_DIGIT.test(place.value) &&
      !follows(place, 'carry') &&
      !isLedBy(place, 'to', 'arrow') &&
      isInTripContext(place),
    'four of us at Hotel Eden': (place) =>
      isLocal &&
      place === places.find((each) => each.isCertain) &&
      !place.cue &&
      isLedBy(place, 'at') &&
      A_LODGING.test(foldInPlace(place.value)),
  };
}
