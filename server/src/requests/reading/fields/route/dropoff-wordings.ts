import { pattern } from '../../patterns';
import { CUES } from '../../vocabulary/cues';
import { ARTICLE, AT } from '../../vocabulary/places';
import {
  type Clue,
  endsJourney,
  follows,
  isForCar,
  isLedBy,
  isLodging,
  isNamedLodging,
  isPassengerName,
  type Wordings,
} from './clues';

const CARRIES_SOMEONE = pattern`\b(?:take|taking|bring|drive|(?:ri)?(?:port|accompagn)[a-z]{1,5}) (?:${ARTICLE} ?)?$`;
const EVENT_AT = pattern`\b${CUES.event} (?:is |e )?${AT} ?(?:${ARTICLE} ?)?$`;
const FLIES_OUT = /\b(?:fly|flies|flying|flight|volo|voliamo)\b(?!.{0,80}\b(?:arriv|land|atterr))/;

export function getDropoffWordings(pickups: Clue[], fliesIn: boolean): Wordings {
  const hasArrived = fliesIn || pickups.some((place) => place.isHub || place.isArrival);
  const leavesHome = !hasArrived && pickups.length > 0;
  const isCarriedTo = (place: Clue): boolean =>
    isLedBy(place, 'to', 'at', 'cue') &&
    follows(place, 'carry') &&
    (place.isCertain || !CARRIES_SOMEONE.test(place.wordsBefore));
  return {
    'from Asti to Via Po 2': (place) => place.side === 'end' && place.isCertain,
    'take us to Via Po 2': (place) => isCarriedTo(place) && place.isCertain,
    'to Via Po 2': (place) => isLedBy(place, 'to', 'arrow') && isForCar(place),
    'un trasferimento a Linate': (place) => place.isCertain && endsJourney(place),
    'arrivo in Via Po 2': (place) => isLedBy(place, 'at', 'cue') && follows(place, 'arrive') && place.isCertain,
    'we are staying at Villa Flora': (place) => hasArrived && isLodging(place) && place.isCertain,
    'from Via Po 2 to Asti': (place) => place.side === 'end',
    'take us to Asti': isCarriedTo,
    'we are staying at the Four Seasons': (place) => hasArrived && isNamedLodging(place),
    'my flight is from Linate': (place) =>
      leavesHome && place.isHub && isLedBy(place, 'from', 'at', 'cue', undefined) && !place.cues.includes('arrive'),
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
    'To Barolo': (place) =>
      pickups.length > 0 && /(?:^|[,§] )to (?:the )?$/.test(place.wordsBefore) && !place.isCarriers,
    'I have an appointment at Humanitas': (place) =>
      pickups.length > 0 && isLedBy(place, 'at') && EVENT_AT.test(place.wordsBefore),
  };
}
