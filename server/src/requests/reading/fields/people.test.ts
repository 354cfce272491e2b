import { describe, expect, test } from 'vitest';

import { readingContext } from '../../../../test/reading-context';
import { readMail } from '../read-mail';
import { readText } from '../read-text';

const parseText = (text: string) => readText(text, readingContext).parsed;

async function parseMail(from: string, text: string) {
  const reading = await readMail(Buffer.from(`From: ${from}\nSubject: Booking\n\n${text}`), readingContext);
  return reading.parsed;
}

describe('a party listed person by person', () => {
  test.each([
    ['My wife and I and another couple need a van', 4],
    ['A car for myself and my elderly parents', 3],
    ['Three research students and I land at Linate', 4],
    ['Our guests, Ruth and Tom Kaye, need a car', 2],
    ['Mr Lee arrives at Linate together with an interpreter', 2],
    ['Arrivo a Linate con marito e due gemelle', 4],
    ['Clienti: Paolo Gatti, moglie e bimbo', 3],
    ['Auto per il dott. Gatti, che viaggerà con la dott.ssa Neri', 2],
    ['Ruth Kaye and her caddie need a car', 2],
    ['Siamo io mio marito e mia sorella', 3],
  ])('%j counts %i', (text, expected) => {
    expect(parseText(text).passengers).toBe(expected);
  });
});

describe('a doubtful passenger count', () => {
  test.each([
    'We are 2 parents with 3 kids',
    'A van for 2 adults, children aged 6 and 8',
    'Five guests this time, plus me',
    'Trasporto di n. 5 studenti e n. 2 tutor',
    'Arriviamo a Linate con due bambini',
    'I am booking for my mother and I will pay by card',
  ])('%j is left blank', (text) => {
    expect(parseText(text).passengers).toBeNull();
  });
});

describe('a booking for a named person, with no count', () => {
  test('has one passenger when it is in the singular', () => {
    expect(parseText('Dr Ruth Kaye lands at Linate tomorrow.\n\nRegards,\nAnn Lee').passengers).toBe(1);
  });

  test.each([
    'Dr Ruth Kaye lands at Linate tomorrow. Please take them to Como.',
    'Dr Ruth Kaye lands at Linate tomorrow with her sommelier.',
    'Dr Ruth Kaye lands at Linate tomorrow. Please send a minibus.',
  ])('has no count in %j', (text) => {
    expect(parseText(`${text}\n\nRegards,\nAnn Lee`).passengers).toBeNull();
  });
});

describe('the name', () => {
  test('is the lower-case signature that the mailbox spells', async () => {
    const { name } = await parseMail('ruth k <ruthkaye@example.org>', 'can u do 7am tomorrow\nruth kaye');
    expect(name).toBe('Ruth Kaye');
  });

  test('is blank when the header has a single word', async () => {
    const { name } = await parseMail('Incoming <incoming@example.org>', 'Serve una macchina domani alle 9.');
    expect(name).toBeNull();
  });

  test("is the signer's when the header names a desk", async () => {
    const { name } = await parseMail('Affari Generali <affari@example.org>', 'Serve una macchina.\nAnna Neri');
    expect(name).toBe('Anna Neri');
  });

  test("is the writer's when a companion comes along", () => {
    const text = 'Parto domani alle 9. Viene anche il dott. Gatti.\n\nSaluti\nAnna Neri';
    expect(parseText(text).name).toBe('Anna Neri');
  });

  test("is the travelling writer's despite a capitalised event", () => {
    expect(parseText('Please collect us after Design Week.\n\nRegards,\nAnn Lee').name).toBe('Ann Lee');
  });

  test('is blank when a writer who does not travel mentions someone else', () => {
    expect(parseText('Serve una macchina per la visita di Paolo Gatti.\n\nSaluti\nAnna Neri').name).toBeNull();
  });

  test.each([
    ['Client: KAYE, Ruth (party of 4)', 'Ruth Kaye'],
    ['Name: SATO KENTA MR', 'Kenta Sato'],
    ['Passeggero: DE ROSA/ANNA MRS', 'Anna De Rosa'],
    ['Comandante Paolo Gatti arriva alle 9', 'Paolo Gatti'],
    ['Photographer Ruth Kaye lands at 9', 'Ruth Kaye'],
  ])('in %j is %s', (text, expected) => {
    expect(parseText(text).name).toBe(expected);
  });
});

test.each(['Siamo in 4. 347 1234567', 'Confermo la prenotazione. 347 1234567'])(
  'a phone starts a new sentence in %j',
  (text) => {
    expect(parseText(text).phone).toBe('+393471234567');
  },
);

test("a guest's American number comes before the booker's Italian mobile", () => {
  expect(parseText('Mrs Ruth Kaye\nTEL +1 617 555 0142\n\nPaolo 347 1234567').phone).toBe('+16175550142');
});
