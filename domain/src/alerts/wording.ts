import type { Formats } from '../core/format';
import { inBothLanguages, type Language } from '../core/language';
import { dayOf } from '../core/time';
import type { Alert, Trip } from './schemas';

const texts = inBothLanguages({
  en: {
    assigned: 'Job assigned',
    moved: 'Job moved',
    cancelled: 'Job cancelled',
    takenAway: 'Job no longer yours',
    pickupAddress: 'Pickup',
    stops: 'Stops',
    dropoffAddress: 'Drop-off',
    asDirected: 'as directed',
    noStops: 'none',
    route: (from: string, to: string) => `${from} to ${to}`,
    change: (now: string, before: string) => `${now}, was ${before}`,
  },
  it: {
    assigned: 'Servizio assegnato',
    moved: 'Servizio spostato',
    cancelled: 'Servizio annullato',
    takenAway: 'Servizio non più tuo',
    pickupAddress: 'Partenza',
    stops: 'Fermate',
    dropoffAddress: 'Destinazione',
    asDirected: 'a disposizione',
    noStops: 'nessuna',
    route: (from, to) => `Da ${from} a ${to}`,
    change: (now, before) => `${now}, anziché ${before}`,
  },
});

interface AlertWords {
  title: string;
  /** Thu 14 Jan, 15:15, was 14:30 */
  when: string;
  route: string;
  /** A line for each address that changed. */
  changes: string[];
}

/** What an alert says, alike in the app, the notification and the mail. */
export function describeAlert(alert: Alert, language: Language, formats: Formats): AlertWords {
  const words = texts[language];
  const { trip } = alert;
  const previous = alert.previous ?? trip;

  const time = formats.dayAndTime(trip.pickupAt, 'short');
  const earlierTime = formats.timeSeenFrom(dayOf(trip.pickupAt), previous.pickupAt);

  const changeOf = (label: string, place: (of: Trip) => string): string[] =>
    place(trip) === place(previous) ? [] : [`${label}: ${words.change(place(trip), place(previous))}`];

  return {
    title: words[alert.takenAway ? 'takenAway' : alert.kind],
    when: previous.pickupAt === trip.pickupAt ? time : words.change(time, earlierTime),
    route: trip.dropoffAddress
      ? words.route(trip.pickupAddress, trip.dropoffAddress)
      : `${trip.pickupAddress}, ${words.asDirected}`,
    changes: [
      ...changeOf(words.pickupAddress, ({ pickupAddress }) => pickupAddress),
      ...changeOf(words.stops, ({ stops }) => stops.join(' · ') || words.noStops),
      ...changeOf(words.dropoffAddress, ({ dropoffAddress }) => dropoffAddress ?? words.asDirected),
    ],
  };
}

/** The screen that an alert leads to. A job that was taken away can no longer be opened. */
export function screenOf({ takenAway, jobId }: Alert): string {
  return takenAway ? '/alerts' : `/my-jobs/${jobId}`;
}
