const ENGLISH =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen'.split(' ');
const ITALIAN =
  'uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici quattordici quindici sedici diciassette diciotto diciannove venti ventuno ventidue ventitre'.split(
    ' ',
  );

const VALUES = new Map([
  ...[ENGLISH, ITALIAN].flatMap((words) => words.map((word, index) => [word, index + 1] as const)),
  ['una', 1],
  ['un', 1],
]);

const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth
  sixteenth seventeenth eighteenth nineteenth twentieth twenty-first twenty-second twenty-third twenty-fourth twenty-fifth
  twenty-sixth twenty-seventh twenty-eighth twenty-ninth thirtieth thirty-first`.split(/\s+/);
const ITALIAN_DAYS = [
  'primo',
  ...ITALIAN.slice(1),
  ...'ventiquattro venticinque ventisei ventisette ventotto ventinove trenta trentuno'.split(' '),
];
const DAY_VALUES = new Map(
  [ORDINALS, ITALIAN_DAYS].flatMap((words) => words.map((word, index) => [word, index + 1] as const)),
);

/** A day of the month, spelled out. */
export const DAY_WORD = `(?:${[...DAY_VALUES.keys()].join('|')})`;
export const NUMBER_WORD = `(?:${[...VALUES.keys()].join('|')})`;

export function numberFrom(digitsOrWord: string): number {
  return VALUES.get(digitsOrWord) ?? DAY_VALUES.get(digitsOrWord) ?? Number(digitsOrWord);
}
