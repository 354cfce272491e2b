import type { PlaceMention } from '../../mentions/places';
import { onFirstLeg, type Scan } from '../../mentions/scan';
import { isWithin } from '../../mentions/surroundings';
import { type Answer, type Field, fieldsLabelled } from '../../message/passage';
import { anyOf, exactly, wordIn } from '../../patterns';
import { UNSETTLED } from '../../vocabulary/calendar';
import { type Label, NO_VALUE } from '../../vocabulary/labels';
import { ARTICLE, AT, PREMISES, VENUE } from '../../vocabulary/places';

const NAMES_NO_PLACE = exactly(
  anyOf`${NO_VALUE}, (?:${AT} )?(?:${ARTICLE} )?(?:(?:${PREMISES}|${VENUE}) ?){1,2}, [^a-z]{0,20}`,
);
const NOT_SETTLED = wordIn(UNSETTLED);
const MAX_LENGTH = 160;

function placeIn(source: Scan, field: Field, places: PlaceMention[]): Answer<string> {
  const { start, end } = field;
  const visible = source.visible.slice(start, end);
  if (source.folded.slice(start, end).includes('@') || NAMES_NO_PLACE.test(visible)) return undefined;
  if (NOT_SETTLED.test(visible)) return null;
  const holdsMore = visible.includes('§') || visible.length > MAX_LENGTH || /[a-z]:/.test(visible);
  if (holdsMore) return places.find((place) => isWithin(field, place) && (place.isCertain || place.lead));
  return {
    start,
    end,
    value: source.text
      .slice(start, end)
      .replace(/[.,;]$/, '')
      .replace(/^(?:presso|da|in|at|from|to) /, ''),
  };
}

export function labelledPlace(source: Scan, label: Label, places: PlaceMention[]): Answer<string> {
  return onFirstLeg(source, fieldsLabelled(source, label))
    .map((field) => placeIn(source, field, places))
    .find((answer) => answer !== undefined);
}
