import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readingContext } from '../../../test/reading-context';
import { readMail } from './read-mail';
import { readText } from './read-text';

const SEED = 7;
const fragment = fc.oneof(
  fc.constantFrom(
    ...[' ', '\n', '\t', '> ', '-', '.', ',', ':', '(', '@', '1', 'a', 'A', 'İ', '§', '\0'],
    ...[
      'from Via Po 2 ',
      'to Hotel Aurora ',
      'Linate ',
      'alle 9 ',
      '25:61 ',
      '31/02 ',
      '4 May ',
      'domani ',
      'Monday ',
      'ritorno ',
    ],
    ...[
      'Mr Lee ',
      '2 pax ',
      'volo AZ123 ',
      '+39 347 1234567 ',
      'Date: ',
      'From: ',
      'Subject: ',
      'Regards\n',
      'Forwarded message\n',
    ],
  ),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 4 }),
);
const textOf = (maxLength: number) =>
  fc.array(fragment, { minLength: 1, maxLength, size: 'max' }).map((parts) => parts.join(''));

/** Processor time and the best of three, so that a busy machine doesn't count. */
function millisecondsToRead(unit: string, length: number) {
  const text = ''.padEnd(length, unit);
  const runs = [1, 2, 3].map(() => {
    const start = process.cpuUsage();
    readText(text, readingContext);
    return process.cpuUsage(start).user / 1000;
  });
  return Math.min(...runs);
}

test('any text gives well-formed fields, with highlights inside the text', () => {
  const property = fc.property(textOf(60), (input) => {
    const { parsed, highlights, text } = readText(input, readingContext);

    for (const day of [parsed.date, parsed.returnDate]) if (day) expect(new Date(day).toISOString()).toContain(day);
    for (const time of [parsed.time, parsed.returnTime]) if (time) expect(time).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
    expect(highlights.filter(({ start, end }) => start < 0 || end <= start || end > text.length)).toEqual([]);
    expect(text).not.toContain('\0');
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('any headers and body can be read as a mail', async () => {
  const property = fc.asyncProperty(
    textOf(6),
    textOf(40),
    fc.constantFrom('plain', 'html'),
    async (header, body, type) => {
      const raw = `Content-Type: text/${type}\nFrom: ${header}\nDate: ${header}\nSubject: ${header}\n\n${body}`;

      expect(JSON.stringify(await readMail(Buffer.from(raw), readingContext))).not.toContain('\\u0000');
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('reading time grows no faster than the text', () => {
  // Sixteen times the text would take 256 times as long if the growth were quadratic.
  const property = fc.property(textOf(4), (unit) => {
    expect(millisecondsToRead(unit, 8000)).toBeLessThan(64 * Math.max(millisecondsToRead(unit, 500), 2));
  });
  fc.assert(property, { seed: SEED, numRuns: 25, examples: [['Date\tTime\tTo\t'], ['4 May 10:00\n'], ['1 ']] });
}, 60_000);
