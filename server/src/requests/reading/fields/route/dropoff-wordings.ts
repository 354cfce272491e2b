import { pattern } from '../../patterns';
import { CUES, ENDING } from '../../vocabulary/cues';
import { PEOPLE } from '../../vocabulary/people';
import { ARTICLE, AT } from '../../vocabulary/places';
import {
  type Clue,
  endsJourney,
  follows,
  isForCar,
  isInTripContext,
  isLedBy,
  isLodging,
  isNamedLodging,
  isPassengerName,
  isVenue,
  type Wordings,
} from './clues';

const CARRIES_SOMEONE = pattern`\b(?:take|taking|bring|drive|(?:ri)?(?:port|accompagn)[a-z]{1,5}) (?:${ARTICLE} ?)?$`;
const EVENT_AT = pattern`\b${CUES.event} (?:is |e )?${AT} ?(?:${ARTICLE} ?)?$`;
const EVENT_IS_OVER = pattern`\b(?:${ENDING}|after|dopo|uscita|esc(?:o|e|ono)|usciamo)\b`;
const LIVES_IN = /\b(?:lives?|based|abit[a-z]{1,4}|resid[a-z]{1,4}) [a-z]{1,2} $/;
const PARTY_FOR = pattern`\b${PEOPLE} (?:per|to) $`;
const FLIES_OUT = /\b(?:fly|flies|flying|flight|volo|voliamo)\b(?!.{0,80}\b(?:arriv|land|atterr))/;

export function getDropoffWordings(pickups: Clue[], fliesIn: boolean): Wordings {
  const hasArrived = fliesIn || pickups.some((place) => place.isHub || place.isArrival);
  const leavesHome = !hasArrived && pickups.length > 0;
  const comesAfterPickup = (place: Clue): boolean => pickups.some((pickup) => pickup.end < place.start);
  const isCarriedTo = (place: Clue): boolean =>
    isLedBy(place, 'to', 'at', 'cue') &&
    follows(place, 'carry') &&
    (place.isCertain || !CARRIES_SOMEONE.test(place.wordsBefore));
  return {
    'from Asti to Via Po 2': (place) => place.side === 'end' && place.isCertain,
    'take us to Via Po 2': (place) => isCarriedTo(place) && place.isCertain,
    'to Via Po 2': (place) => isLedBy(place, 'to', 'arrow') && isForCar(place),
    'un trasferimento a Linate': (place) => place.isCertain && endsJourney(place),
    'arrivo in Via Po 2': (place) =>
      pickups.length > 0 && isLedBy(place, 'at', 'cue') && follows(place, 'arrive') && place.isCertain,
    'we are staying at Villa Flora': (place) => hasArrived && isLodging(place) && place.isCertain,
    'from Via Po 2 to Asti': (place) => place.side === 'end',
    'take us to Asti': isCarriedTo,
    'we are staying at the Four Seasons': (place) => hasArrived && isNamedLodging(place),
    'my flight is from Linate': (place) =>
      leavesHome &&
      place.isHub &&
      (isLedBy(place, 'from', 'at', 'cue') || (!place.lead && place.hasTimeInSentence)) &&
      !place.cues.includes('arrive'),
    'we fly from Pisa': (place) =>
      leavesHome && place.isTown && place.isCarriers && isLedBy(place, 'from') && FLIES_OUT.test(place.wordsBefore),
    'a car to Barolo': (place) =>
      isLedBy(place, 'to') &&
      follows(place, 'vehicle', 'collect', 'leave') &&
      !place.isCarriers &&
      !isPassengerName(place) &&
      (place.isTown ||
        !(pickups.length > 0 ? /\bfor (?:our |my )?$/ : /\b(?:for|per) (?:our |my )?$/).test(place.wordsBefore)),
    'the wedding is at Villa Flora': (place) =>
      pickups.length > 0 &&
      place.isAddress &&
      place.wordsBefore !== '' &&
      !follows(place, 'collect', 'stay') &&
      (isLedBy(place, 'at') || ((hasArrived || follows(place, 'carry')) && isLedBy(place, 'dash', undefined))),
    'verso Barolo': (place) => /\b(?:verso|direzione|towards) $/.test(place.wordsBefore) && !place.isCarriers,
    'I have an appointment at Humanitas': (place) =>
      pickups.length > 0 && isLedBy(place, 'at') && EVENT_AT.test(place.wordsBefore),
    'partenza da Via Po 2 e arrivo ad Asti': (place) =>
      comesAfterPickup(place) &&
      leavesHome &&
      follows(place, 'arrive') &&
      isLedBy(place, 'at', 'cue') &&
      !place.isPersonLike &&
      !place.cues.includes('carrier'),
    'take us to the clinic, Via Po 2': (place) => place.isAddress && !place.lead && follows(place, 'carry'),
    'Location: Villa Flora': (place) =>
      pickups.length > 0 &&
      !place.isAppended &&
      (isVenue(place) || (comesAfterPickup(place) && isForCar(place))) &&
      !follows(place, 'collect') &&
      !isLedBy(place, 'from') &&
      isInTripContext(place),
    'we have a table at Villa Flora': (place) =>
      (isVenue(place) || place.value.includes(',')) &&
      isLedBy(place, 'at') &&
      follows(place, 'event') &&
      !EVENT_IS_OVER.test(place.wordsBefore + place.wordsAfter),
    'no bus to Modica': (place) =>
      comesAfterPickup(place) &&
      isLedBy(place, 'to', 'arrow') &&
      (place.isTown || place.hasTimeInSentence || PARTY_FOR.test(place.wordsBefore)) &&
      !place.isCarriers &&
      !place.isPersonLike &&
      !isPassengerName(place),
    'staying in Modica': (place) =>
      comesAfterPickup(place) &&
      hasArrived &&
      isLedBy(place, 'at', 'cue') &&
      !place.isPersonLike &&
      (follows(place, 'stay')
        ? !LIVES_IN.test(place.wordsBefore)
        : place.isTown && !place.cue && place.hasTimeInSentence),
  };
}
