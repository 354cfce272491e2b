import { fieldAt, type Found } from '../message/passage';
import { foldInPlace, matchesOf, pattern, wordIn } from '../patterns';
import { type Cue, CUES } from '../vocabulary/cues';
import { ARROW, ARTICLE, AT, FROM, HUB, KNOWN_HUB, PREMISES, STREET, TO, VENUE } from '../vocabulary/places';
import { placeNameAt } from './place-name';
import type { Scan } from './scan';
import { before, cuesBefore } from './surroundings';

export interface PlaceMention extends Found<string> {
  /** The word that leads to it. `cue` is a verb or noun with no preposition: "destinazione Erbusco". */
  lead: 'from' | 'to' | 'at' | 'arrow' | 'dash' | 'cue' | undefined;
  cues: Cue[];
  isCertain: boolean;
}

const LEADS = ['from', 'to', 'at', 'arrow', 'dash', 'cue'] as const;
const ON_THE_WAY = String.raw`(?:${ARTICLE} ?){0,2}(?:${PREMISES}(?: ${ARTICLE})?(?:,| in| at| on| di| a| of|:| \(|, in)? ?(?:the )?)?`;
const LEAD = pattern`(?:\b(?:(?<from>${FROM})|(?<to>${TO})|(?<at>${AT})|(?<cue>${CUES.collect}|${CUES.carry}|${CUES.leave}|${CUES.arrive}|${CUES.stay})(?: is| e)?)(?::? |(?<='))|(?<arrow>${ARROW}) ?|(?<dash>[-/]) ?)${ON_THE_WAY}$`;
const LISTED_START = pattern`^(?:\d|(?:${STREET}|${VENUE}|${KNOWN_HUB})(?![a-z]))`;
const A_HUB = wordIn(HUB);
const AN_ADDRESS = pattern`^(?:${STREET}|porto (?:cervo|rotondo|ercole|venere)) |\bhotel\b`;
const MAX_PLACES = 120;

/** An airport, station or port: somewhere that a passenger arrives at a known time. */
export function isHub(place: string): boolean {
  const folded = foldInPlace(place);
  return A_HUB.test(folded) && !AN_ADDRESS.test(folded);
}

export function placesIn(source: Scan): PlaceMention[] {
  const { text, visible, folded } = source;
  const places: PlaceMention[] = [];
  for (const word of matchesOf(/[a-z\d]+/, visible)) {
    const { start } = word;
    if (places.length === MAX_PLACES) break;
    if (start < (places.at(-1)?.end ?? 0)) continue;
    if (!/\p{Lu}/u.test(text.charAt(start)) && !LISTED_START.test(visible.slice(start, start + 30))) continue;

    const leads = LEAD.exec(before(visible, word).slice(-60))?.groups;
    const lead = LEADS.find((name) => leads?.[name]);
    const name = placeNameAt(text, visible, start, lead === 'from');
    if (!name || fieldAt(source, word)?.label === 'unrelated') continue;
    places.push({ ...name, start, value: text.slice(start, name.end), lead, cues: cuesBefore(folded, word) });
  }
  return places;
}
