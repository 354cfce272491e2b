import { type CountryCode, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';

const LONGEST_NUMBER = 15;
const MAX_IN_A_CELL = 5;

/** A slash or a dash parts two numbers only when the digits are too many for one: "0332/814276" is one. */
function numbersIn(cell: string): string[] {
  return cell
    .split(/:::|[;,|\n]/, MAX_IN_A_CELL)
    .flatMap((part) =>
      part.replace(/\D/g, '').length > LONGEST_NUMBER ? part.split(/\/| [-–] |\p{L}+/u, MAX_IN_A_CELL) : part,
    );
}

/** Excel keeps a number's digits and drops its leading 0 or +. The readings that put either back, likeliest first. */
function readingsOf(typed: string, country: string): string[] {
  if (!/^[1-9]\d+$/.test(typed)) return [typed];
  if (typed.length > 10) return [`+${typed}`, typed];
  // In Italy only mobile and freephone numbers go without a 0.
  return country === 'IT' && !/^(3\d{9}|80[03]\d{6})$/.test(typed)
    ? [`0${typed}`, typed, `+${typed}`]
    : [typed, `0${typed}`];
}

function parse(typed: string, country: string): PhoneNumber | undefined {
  const read = (reading: string): PhoneNumber | undefined =>
    parsePhoneNumberFromString(reading, country as CountryCode);
  for (const reading of readingsOf(typed, country)) {
    const number = read(reading);
    if (number?.isValid()) return number;
  }
  return [read(typed)].find((number) => number?.isPossible());
}

/** Of all the numbers in these cells, the first mobile one, or else the first. */
export function bestPhone(cells: string[], country: string): string | undefined {
  const numbers = cells.flatMap(numbersIn).flatMap((typed) => parse(typed.trim(), country) ?? []);
  const mobile = numbers.length > 1 ? numbers.find((number) => number.getType()?.includes('MOBILE')) : undefined;
  return (mobile ?? numbers[0])?.number;
}
