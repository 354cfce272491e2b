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

export const NUMBER_WORD = `(?:${[...VALUES.keys()].join('|')})`;

export function numberFrom(digitsOrWord: string): number {
  return VALUES.get(digitsOrWord) ?? Number(digitsOrWord);
}
