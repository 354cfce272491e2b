import { placesIn } from '../../mentions/places';
import { onFirstLeg, type Scan } from '../../mentions/scan';
import type { Answer } from '../../message/passage';
import { labelledPlace } from './labelled-places';
import { type Route, toldRoute } from './told-route';

function firstBesides(other: Answer<string>, answers: Answer<string>[]): Answer<string> {
  return answers.find((answer) => answer === null || (answer && answer.value !== other?.value));
}

export function readRoute(source: Scan): Route {
  const places = onFirstLeg(source, placesIn(source));
  const told = toldRoute(source, places);
  if (source.isTicket) return { pickup: told.pickup, dropoff: undefined };

  const [from, to, arrival, hub, origin] = (['pickup', 'dropoff', 'arrival', 'hub', 'origin'] as const).map((label) =>
    labelledPlace(source, label, places),
  );
  // "Airport" and "Arrivo" are whichever end of the trip the other labels leave open.
  const openEnd = hub ?? arrival;
  // "Origin" comes last, since it may be where the flight starts.
  const pickup = firstBesides(to, to ? [from, openEnd, told.pickup, origin] : [from, told.pickup]);
  return { pickup, dropoff: firstBesides(pickup, [to, from ? openEnd : undefined, told.dropoff]) };
}
