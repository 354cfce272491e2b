import { fieldAt, type Found } from '../message/passage';
import { foldInPlace, matchesOf, pattern, wordIn } from '../patterns';
import { type Cue, CUES } from '../vocabulary/cues';
import { TRAVELLER } from '../vocabulary/people';
import {
  ARROW,
  ARTICLE,
  AT,
  DOOR,
  FROM,
  HUB,
  LODGING,
  PLACE_WORD,
  PREMISES,
  STREET,
  STREET_SUFFIX,
  TO,
  VENUE,
} from '../vocabulary/places';
import { TOWN } from '../vocabulary/towns';
import { type PlaceName, placeNameAt } from './place-name';
import type { Scan } from './scan';
import { before, cuesBefore } from './surroundings';

export interface PlaceMention extends Found<string>, PlaceName {
  /** The word that leads to it. `cue` is a verb or noun with no preposition: "destinazione Erbusco". */
  lead: 'from' | 'to' | 'at' | 'arrow' | 'dash' | 'cue' | undefined;
  cues: Cue[];
  /** "Our hotel in Rome": enough for where to go, and no address to collect anyone from. */
  isVague: boolean;
}

const LEADS = ['from', 'to', 'at', 'arrow', 'dash', 'cue'] as const;
const AT_ITS_DOOR = String.raw`(?:(?:the )?(?:main )?${DOOR}(?: \d\d?,| of| at| di| del| della| dell') ?)?`;
const ON_THE_WAY = String.raw`${AT_ITS_DOOR}(?:${ARTICLE} ?){0,2}(?:(?:(?:${TOWN}|main|head|front|new) )?(?<premises>${PREMISES})(?: ${ARTICLE})?(?: (?:in|a|di) [a-z]{3,15}(?:,| \()|,| is| in| at| on| di| a| of|:| \(|, in)? ?(?:the )?)?`;
const LEAD = pattern`(?:\b(?:(?<from>${FROM})|(?<to>${TO})|(?<at>${AT})|(?<cue>${CUES.collect}|${CUES.carry}|${CUES.leave}|${CUES.arrive}|${CUES.stay})(?: (?:point|address|location))?(?: is| would be| will be| e| sara| sarebbe)?)(?::? |(?<='))|(?<arrow>${ARROW}) ?|(?<dash>[-/]) ?)${ON_THE_WAY}$`;
const LISTED_START = pattern`^(?:\d|${PLACE_WORD}(?![a-z]))`;
/** A sentence's first word has a capital letter without being a name. */
const WORD_BEFORE_ADDRESS = pattern`^(?!(?:${TOWN}|${STREET}|${VENUE}) )[a-z]{2,20}(?:,| in| at)? ${STREET} `;
const UNLISTED_TOWN = pattern`(?<=\bda )(?!${PREMISES} )[a-z]{4,20} ${STREET} `;
/** A person's role, a door of some place, "the plant at" an address, or "porto" as a verb. */
const NO_PLACE = pattern`^(?:${TRAVELLER}|${DOOR}|${PREMISES} (?:at|in|on|di) ${STREET}|(?=porto )${CUES.carry})\b`;
/** "Our Milan office in Via Dante". */
const DESCRIBES_ADDRESS = pattern`^ ${PREMISES}(?:,| in| at| on)? \(?${STREET} `;
const A_HUB = wordIn(HUB);
const AN_ADDRESS = pattern`^(?:${STREET}|${LODGING}|porto (?:cervo|rotondo|ercole|venere)) |\bhotel\b`;
const A_STREET_OR_VENUE = wordIn(`(?:${STREET}|${VENUE}|(?<=\\d.{3,50})${STREET_SUFFIX})`);
const MAX_STARTS = 250;

/** An airport, station or port: somewhere that a passenger arrives at a known time. */
export function isHub(place: string): boolean {
  const folded = foldInPlace(place);
  return A_HUB.test(folded) && !AN_ADDRESS.test(folded);
}

export function isAddress(place: string): boolean {
  return A_STREET_OR_VENUE.test(foldInPlace(place)) && !isHub(place);
}

export function placesIn(source: Scan): PlaceMention[] {
  const { text, visible, folded } = source;
  const places: PlaceMention[] = [];
  const unlistedTowns = matchesOf(UNLISTED_TOWN, visible).map(({ start }) => start);
  const starts = matchesOf(/[a-z\d]+/, visible).filter(
    ({ start }) =>
      unlistedTowns.includes(start) ||
      /\p{Lu}/u.test(text.charAt(start)) ||
      LISTED_START.test(visible.slice(start, start + 30)),
  );
  for (const word of starts.slice(0, MAX_STARTS)) {
    const { start } = word;

    if (start < (places.at(-1)?.end ?? 0) || NO_PLACE.test(visible.slice(start, start + 30))) continue;

    const leads = LEAD.exec(before(visible, word).slice(-60))?.groups;
    const lead = LEADS.find((name) => leads?.[name]);
    if (!lead && WORD_BEFORE_ADDRESS.test(visible.slice(start, start + 50)) && !before(visible, word).trim()) continue;
    const name = placeNameAt(text, visible, start, lead !== 'to' && lead !== 'at' && lead !== 'arrow');
    if (!name || fieldAt(source, word)?.label === 'unrelated') continue;
    if (!name.isCertain && DESCRIBES_ADDRESS.test(visible.slice(name.end, name.end + 40))) continue;
    // "On Ryanair", "on Thanksgiving".
    if (!name.isCertain && visible.endsWith(' on ', start)) continue;
    const isVague = Boolean(leads?.premises) && !name.isCertain && /\b(?:in|a|di) $/.test(before(visible, word));
    places.push({ ...name, isVague, start, value: text.slice(start, name.end), lead, cues: cuesBefore(folded, word) });
  }
  return places;
}
