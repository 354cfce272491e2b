import { hasGivenName } from '../../mentions/person-name';
import type { PlaceMention } from '../../mentions/places';
import { onFirstLeg, type Scan } from '../../mentions/scan';
import { isWithin } from '../../mentions/surroundings';
import { type Answer, type Field, fieldsLabelled } from '../../message/passage';
import { anyOf, exactly, pattern, wordIn } from '../../patterns';
import { UNSETTLED } from '../../vocabulary/calendar';
import { type Label, NO_VALUE } from '../../vocabulary/labels';
import { ARTICLE, AT, FROM, PREMISES, REMARK_OPENER, SHIP_PREFIX, STREET, VENUE } from '../../vocabulary/places';

const NAMES_NO_PLACE = exactly(
  anyOf`${NO_VALUE}, (?:${AT} )?(?:${ARTICLE} )?(?:(?:${PREMISES}|${VENUE}) ?){1,2}, [^a-z]{0,20}`,
);
const NOT_SETTLED = wordIn(UNSETTLED);
/** "At the", "presso l'", "our office,". In lower case only, since "The Westin" and "Da Vittorio" are names. */
const LEAD_IN = pattern`^(?:(?:${FROM}|${AT}|to)(?: |(?<=')))?(?:(?:${ARTICLE} ){0,2}${PREMISES}(?: ${ARTICLE})?(?:,| in| at| di) (?=[A-Z].{3,60}\d)|(?:the|il|lo|la) |l')?(?=.{3})`;
/** "(please ring the bell)", ". He waits in the lobby", ", then back". */
const REMARK = pattern`(?<=.{3})(?:(?:[.,;] | \(| - )${REMARK_OPENER}| \(${SHIP_PREFIX}| on arrival)\b`;
/** "(start of the walk)". A code or an address in brackets has a capital letter. */
const BRACKETED_REMARK = pattern` \((?!${STREET} )[a-z][^()]{1,80}\)\.?$`;
const MAX_LENGTH = 160;

function placeIn(source: Scan, field: Field, places: PlaceMention[]): Answer<string> {
  const { start, end } = field;
  const visible = source.visible.slice(start, end);
  if (source.folded.slice(start, end).includes('@') || NAMES_NO_PLACE.test(visible)) return undefined;
  if (NOT_SETTLED.test(visible)) return null;
  // A contact form's "From" is its sender.
  const isSender = /^(?:from|da)$/.test(field.labelText) && fieldsLabelled(source, 'dropoff').length === 0;
  if (isSender && !places.some((place) => isWithin(field, place) && (place.isCertain || place.isTown)))
    return undefined;
  const holdsMore = visible.includes('§') || visible.length > MAX_LENGTH || /[a-z]:/.test(visible);
  if (holdsMore) {
    const inField = places.filter((place) => isWithin(field, place));
    return (
      inField.find((place) => place.isCertain || place.lead) ?? inField.find((place) => !hasGivenName(place.value))
    );
  }
  const written = source.text.slice(start, end);
  const name = {
    start: start + (LEAD_IN.exec(written)?.[0].length ?? 0),
    end: start + (REMARK.exec(visible)?.index ?? BRACKETED_REMARK.exec(written)?.index ?? written.length),
  };
  return { ...name, value: source.text.slice(name.start, name.end).replace(/[.,;]$/, '') };
}

export function labelledPlace(source: Scan, label: Label, places: PlaceMention[]): Answer<string> {
  return onFirstLeg(source, fieldsLabelled(source, label))
    .map((field) => placeIn(source, field, places))
    .find((answer) => answer !== undefined);
}
