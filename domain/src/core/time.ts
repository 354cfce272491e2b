import { formatInTimeZone } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = string | number | Date;

/** What a clock in `timeZone` shows at that instant, with its offset: 2027-01-14T10:40:00+01:00. */
export function toWallTime(instant: Instant, timeZone: string): string {
  // Only the offset comes from the library: its clock fields slip during the device's own daylight-saving gap.
  const offset = formatInTimeZone(new Date(instant), timeZone, 'xxx');
  const shifted = new Date(new Date(instant).getTime() - Date.parse(`1970-01-01T00:00:00${offset}`));
  return shifted.toISOString().slice(0, 19) + offset;
}

export function dayOf(wallTime: string): string {
  return wallTime.slice(0, 10);
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function clockOf(wallTime: string): string {
  return wallTime.slice(11, 16);
}

export function dayIn(timeZone: string, instant: Instant = Date.now()): string {
  return dayOf(toWallTime(instant, timeZone));
}

export function shiftDay(day: string, days: number): string {
  return dayOf(new Date(Date.parse(day) + days * DAY_MS).toISOString());
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

/** Monday to Sunday of the week that holds `day`. */
export function weekOf(day: string): string[] {
  const sinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index - sinceMonday));
}
