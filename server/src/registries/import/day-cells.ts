import { format } from 'date-fns/format';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { parse } from 'date-fns/parse';

import { Problem } from '@berlina/domain/core/problem';
import { shiftDay } from '@berlina/domain/core/time';

const EXCEL_DAY_ZERO = '1899-12-30';
// Two-digit years are taken as the nearest to this.
const MID_CENTURY = new Date(2050, 0, 1);

/** Dates start with the day, unless the file has one that can only start with the month. */
export function startWithMonth(cells: string[]): boolean {
  const dayFirst = cells.find((cell) => /^(1[3-9]|[23]\d)[./-]\d\d?[./-]/.test(cell));
  const monthFirst = cells.find((cell) => /^(0?\d|1[0-2])[./-](1[3-9]|[23]\d)[./-]/.test(cell));
  if (dayFirst && monthFirst) throw new Problem('import_dates_mixed', { details: { dayFirst, monthFirst } });
  return Boolean(monthFirst);
}

export function readDay(cell: string, monthFirst: boolean): string | undefined {
  if (/^\d{5}$/.test(cell)) return shiftDay(EXCEL_DAY_ZERO, Number(cell));

  const words = cell.replace(/[ T]\d\d?:\d\d.*/, '').replace(/[\s,./-]+/g, ' ');
  const numeric = monthFirst ? 'M d' : 'd M';
  const patterns = [
    `${numeric} yy`,
    `${numeric} yyyy`,
    'yyyy M d',
    'yyyyMMdd',
    'd MMMM yy',
    'd MMMM yyyy',
    'MMMM d yyyy',
    'M yyyy',
    'MMMM yy',
    'MMMM yyyy',
  ];
  for (const pattern of patterns) {
    for (const locale of [it, enGB]) {
      const date = parse(words, pattern, MID_CENTURY, { locale });
      // Italian papers often give only the month, and last to its end.
      if (date.getFullYear() >= 2000) return format(pattern.includes('d') ? date : lastDayOfMonth(date), 'yyyy-MM-dd');
    }
  }
  return undefined;
}
