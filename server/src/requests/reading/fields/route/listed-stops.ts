import type { PlaceMention } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { matchesOf } from '../../patterns';
import type { Route } from './told-route';

/** A line marked "1", "2.", "A" or "B:" that has no date, time or label. */
const MARKED_LINE = /(?<=^(?<marker>[1-3a-c])[.):]? )[^\n§:?]{3,160}$/m;
const TWO_STOPS = ['12', 'ab'];

/** The route of a booking plug-in that lists two map addresses as "1" and "2", or "A" and "B". */
export function findListedStops({ text, visible }: Scan, places: PlaceMention[]): Route | undefined {
  const stops = matchesOf(MARKED_LINE, visible).flatMap(({ start, end, groups }) => {
    const place = places.find((each) => each.start <= start && start < each.end);
    return place ? [{ start, end, value: text.slice(start, end), marker: groups.marker, place }] : [];
  });
  const [pickup, dropoff] = stops;
  const isRoute = TWO_STOPS.includes(stops.map((stop) => stop.marker).join(''));
  // A map address has a comma, which a numbered list of sights hasn't.
  const hasMapAddress = stops.some((stop) => stop.value.includes(',')) && stops.some((stop) => stop.place.isCertain);
  return isRoute && hasMapAddress ? { pickup, dropoff } : undefined;
}
