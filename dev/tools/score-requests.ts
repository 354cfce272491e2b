import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { parsedRequest, requestKind } from '@berlina/domain/requests/reading';
import { wordsOf } from '@berlina/server/requests/reading/patterns';
import { readMail } from '@berlina/server/requests/reading/read-mail';

const label = parsedRequest.extend({ email: z.string().nullable() }).partial().extend({ kind: requestKind });
type Field = keyof z.infer<typeof label>;
type Value = string | number | null;

interface Mark {
  file: string;
  field: Field;
  expected: Value;
  read: Value;
  /** `unstated` is a field rightly left blank. */
  outcome: 'right' | 'blank' | 'wrong' | 'unstated';
}

const NEEDED_TO_CONFIRM: Field[] = ['kind', 'date', 'time', 'pickup'];

function outcomeOf(expected: Value, read: Value): Mark['outcome'] {
  if (read === null) return expected === null ? 'unstated' : 'blank';
  const [wanted, got] = [expected ?? '', read].map((value) => wordsOf(String(value)).join(' '));
  return wanted === got ? 'right' : 'wrong';
}

function count(marks: Mark[], outcome: Mark['outcome']): number {
  return marks.filter((mark) => mark.outcome === outcome).length;
}

function share(part: number, whole: number): string {
  return `${part} of ${whole} (${((100 * part) / (whole || 1)).toFixed(1)}%)`;
}

function printScore(messages: Mark[][]): void {
  const marks = messages.flat();
  const rows = label.keyof().options.map((field) => {
    const own = marks.filter((mark) => mark.field === field);
    return [field, { right: count(own, 'right'), blank: count(own, 'blank'), wrong: count(own, 'wrong') }];
  });
  console.table(Object.fromEntries(rows));

  const trip = marks.filter(({ field }) => field in parsedRequest.shape);
  const stated = trip.filter((mark) => mark.expected !== null).length;
  const complete = messages.filter((message) =>
    NEEDED_TO_CONFIRM.every((field) => message.some((mark) => mark.field === field && mark.expected)),
  );
  const confirmable = complete.filter((message) =>
    message.every(({ field, outcome }) =>
      NEEDED_TO_CONFIRM.includes(field) ? outcome === 'right' : outcome !== 'wrong',
    ),
  );
  console.log(`Stated fields right: ${share(count(trip, 'right'), stated)}`);
  console.log(`Fields wrong: ${share(count(trip, 'wrong'), trip.length)}`);
  console.log(`Complete bookings confirmable untouched: ${share(confirmable.length, complete.length)}`);
  console.log(
    `Bookings under "Other": ${marks.filter((mark) => mark.expected === 'booking' && mark.read === 'other').length}`,
  );
}

const {
  values: options,
  positionals: [folder],
} = parseArgs({
  allowPositionals: true,
  options: {
    faults: { type: 'boolean', default: false },
    zone: { type: 'string', default: 'Europe/Rome' },
    country: { type: 'string', default: 'IT' },
    own: { type: 'string', multiple: true, default: ['bookings@berlina.example'] },
  },
});
if (!folder) {
  console.error(
    'Usage: npm run score:requests -- <folder> [--faults] [--zone Europe/Rome] [--country IT] [--own <address>]',
  );
  process.exit(2);
}

const labels = z.record(z.string(), label).parse(JSON.parse(await readFile(resolve(folder, 'expected.json'), 'utf8')));
const context = { timeZone: options.zone, country: options.country, ownAddresses: options.own, receivedAt: new Date() };
const messages: Mark[][] = [];
for (const [file, labelled] of Object.entries(labels)) {
  const { kind, parsed, fromEmail } = await readMail(await readFile(resolve(folder, file)), context);
  const reading = { ...parsed, kind, email: fromEmail };
  messages.push(
    label.keyof().options.flatMap((field) => {
      const expected = labelled[field];
      return expected === undefined
        ? []
        : [{ file, field, expected, read: reading[field], outcome: outcomeOf(expected, reading[field]) }];
    }),
  );
}

if (options.faults) {
  for (const { file, field, expected, read, outcome } of messages.flat()) {
    if (outcome === 'blank' || outcome === 'wrong')
      console.log(`${file} ${field}: ${read ?? '(blank)'} ≠ ${expected ?? '(blank)'}`);
  }
}
printScore(messages);
