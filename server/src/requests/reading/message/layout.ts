import { matchesOf } from '../patterns';
import { bareLabel, labelBeforeColon } from './labels';
import type { Line, Piece } from './lines';

/** A line as the reader sees it, put together from pieces of the message. */
export type Row = Piece[];

/** Mail programs wrap prose at about 72 characters. */
const WRAPPED = { from: 66, to: 82 };
const CHAT_STAMP = /^\[?[\d/.:, ]{12,22}(?:[AP]M)?(?:\]| -) [^:]{1,40}: /;

function partOf({ text, start }: Piece, from: number, to?: number): Piece {
  return { text: text.slice(from, to), start: start + from };
}

function cellsOf(line: Line): Piece[] {
  const dividers = matchesOf(/[\t|]/.test(line.text) ? /[\t|]/ : / {3,80}|\.{4,80}/, line.text);
  const starts = [0, ...dividers.map((divider) => divider.end)];
  return starts.map((start, index) => partOf(line, start, dividers[index]?.start));
}

function field(label: Piece, ...value: Piece[]): Row {
  return [{ text: `${label.text.replace(/[-:?=#]/g, ' ').trimEnd()}:`, start: label.start }, ...value];
}

function isHeaderRow(cells: Piece[]): boolean {
  const labels = cells.filter((cell) => bareLabel(cell.text)).length;
  return labels >= 3 && labels > cells.filter((cell) => cell.text.trim()).length * 0.6;
}

/** "Date | 4 May | Time | 10:00" and "Date: 4 May | Time: 10:00" are two fields each. */
function fieldsAcross(cells: Piece[]): Row[] | undefined {
  const filled = cells.filter((cell) => cell.text.trim());
  if (filled.length < 2 || !filled.some(({ text }) => bareLabel(text) ?? labelBeforeColon(text))) return undefined;
  const rows: Row[] = [];
  let label: Piece | undefined;
  for (const cell of filled) {
    const opensField: boolean = !label && bareLabel(cell.text) !== undefined;
    if (!opensField) rows.push(label ? field(label, partOf(cell, cell.text.startsWith(':') ? 1 : 0)) : [cell]);
    label = opensField ? cell : undefined;
  }
  return rows;
}

function continues(previous: Line | undefined, line: Line): boolean {
  if (!previous?.folded || /^(?:[-•■]|\d[.)] |[^:\d]{1,25}:)/.test(line.folded) || previous.text.includes('\t'))
    return false;
  if (labelBeforeColon(previous.folded) && !/^\p{Ll}/u.test(line.text)) return false;
  const nextWord = line.folded.split(' ', 1).join('');
  return previous.text.length <= WRAPPED.to && previous.text.length + nextWord.length >= WRAPPED.from;
}

function isValue(line: Line): boolean {
  return !bareLabel(cellsOf(line)[0]?.text ?? '') && !labelBeforeColon(line.folded);
}

/** Rewrites tables and labels above their values as "label: value" rows, and joins wrapped prose. */
export function rowsOf(allLines: Line[]): Row[] {
  const lines = allLines
    .filter((line) => !/^[-=_+|: ]{3,200}$/.test(line.folded))
    .filter((line, index, kept) => line.folded || kept[index - 1]?.folded);
  const rows: Row[] = [];
  let columns: Piece[] = [];
  let skipUntil = 0;
  for (const [index, line] of lines.entries()) {
    if (index < skipUntil) continue;
    const cells = cellsOf(line);
    const valueIndex = lines[index + 1]?.folded ? index + 1 : index + 2;
    const value = lines[valueIndex];
    const across = fieldsAcross(cells);
    if (cells.length < 2 && line.folded) columns = [];

    if (!line.folded) rows.push([]);
    else if (isHeaderRow(cells)) columns = cells;
    else if (columns.length > 0)
      rows.push(...columns.map((label, column) => field(label, ...cells.slice(column, column + 1))));
    else if (across) rows.push(...across);
    else if (bareLabel(line.text) && value && isValue(value)) {
      rows.push(field(line, value));
      skipUntil = valueIndex + 1;
    } else if (continues(lines[index - 1], line)) rows.at(-1)?.push(line);
    else rows.push([partOf(line, CHAT_STAMP.exec(line.text)?.[0].length ?? 0)]);
  }
  return rows;
}
