import { foldInPlace, matchesOf } from '../patterns';
import type { Line } from './lines';

const LEG_HEADINGS =
  /^(?:outbound|outward|arrival|andata|arrivo) (?:inbound|return|departure|ritorno|rientro|partenza)$/;

/** The line with one of its cells blanked out, so that the others keep their positions. */
function blankCell(line: Line, cellIndex: number): Line {
  const cell = matchesOf(/[^\t]+/, line.text)[cellIndex];
  if (!cell) return line;
  const text = line.text.slice(0, cell.start).padEnd(cell.end) + line.text.slice(cell.end);
  return { ...line, text, folded: foldInPlace(text).replace(/\s+/g, ' ').trim() };
}

/** Rewrites the first table with a column for each leg as the first leg's rows, followed by the second leg's. */
export function stackLegColumns(lines: Line[]): Line[] {
  const headingIndex = lines.findIndex((line) => line.text.includes('\t') && LEG_HEADINGS.test(line.folded));
  const below = headingIndex < 0 ? [] : lines.slice(headingIndex + 1);
  const endIndex = below.findIndex((line) => line.text.split('\t').length !== 3);
  const rows = endIndex < 0 ? below : below.slice(0, endIndex);
  if (rows.length === 0) return lines;
  return [
    ...lines.slice(0, headingIndex),
    ...rows.map((row) => blankCell(row, 2)),
    ...rows.map((row) => blankCell(row, 1)),
    ...below.slice(rows.length),
  ];
}
