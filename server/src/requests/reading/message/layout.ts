import { anyOf, matchesOf, pattern, type Span } from '../patterns';
import { BEFORE_HOUR, MONTH, SHORT_WEEKDAYS, WEEKDAYS } from '../vocabulary/calendar';
import type { Label } from '../vocabulary/labels';
import { AT, FROM, NAME_LINK, TO } from '../vocabulary/places';
import { bareLabel, labelBeforeColon } from './labels';
import type { Line, Piece } from './lines';
import { preferred } from './passage';

/** A line as the reader sees it, put together from pieces of the message. */
export type Row = Piece[];

/** Mail programs wrap prose at about 72 characters. */
const WRAPPED = { from: 66, to: 82 };
const TIMETABLE_ENTRY = pattern`^(?:[a-z.]{1,10} )?\d\d?(?:[:./]\d|(?:st|nd|rd|th)? ?${MONTH}\b)`;
/** "4 May - 10:00 - Hotel Eden to Siena" is a whole entry, and not wrapped prose. */
const SEPARATED_ENTRY = / [-/] .{1,60} [-/] /;
/** A bullet, a number or a label. */
const OPENS_ITEM = /^ {0,2}(?:[-–•■]|\d[.)] |\p{Lu}[^:\d]{0,24}:|\p{Ll}{1,15}:)/u;
const OPENS_SENTENCE =
  /^(?:Return|Back|Outbound|Pick[- ]?up|Drop|We|Please|Thanks?|Andata|Ritorno|Rientro|Partenza|Ritiro|Arrivo|Siamo|Grazie)\b/;
const LEFT_HANGING = pattern`(?:,| (?:${FROM}|${TO}|${AT}|${NAME_LINK}|the))$`;
const PAIRED: (Label | undefined)[] = ['dropoff', 'when', 'phone', 'flight'];
const CALENDAR_WORD = anyOf`${MONTH}, ${[...WEEKDAYS, ...SHORT_WEEKDAYS].join('|')}, ${BEFORE_HOUR}, [ap]m`;
const ONLY_DATE_AND_TIME = pattern`^(?=.{1,40}\d)(?:[^a-z]|${CALENDAR_WORD}(?![a-z])){1,50}$`;
const MAX_COLUMNS = 20;
const MAX_HEADING = 45;
const MAX_ROWS = 400;
const MIN_FORM_ROWS = 3;
const NEXT_LABEL = /(?:(?<=\d)|[.,;]| [-–/]) (?=(?<label>\p{L}[\p{L} -]{0,24}): )/u;
const CHAT_STAMP = /^(?:\[[\d/.:, ]{4,22}(?:[AP]M)?\]|[\d/.:, ]{12,22}(?:[AP]M)? -) [^:]{1,40}: |^\[\d\d?:\d\d\] /;

function partOf({ text, start }: Piece, from: number, to?: number): Piece {
  return { text: text.slice(from, to), start: start + from };
}

/** Between a table's cells, after the label of "Date - 4 May" or "[Date] 4 May", or before each label of "Adults: 2 Children: 1". */
function dividersOf({ text, folded }: Line): Span[] {
  const isLabelled = labelBeforeColon(folded) !== undefined;
  return preferred(
    matchesOf(/[\t|]/, text),
    matchesOf(/ {3,80}|\.{4,80}/, text),
    matchesOf(/ (?:[-–—=»›•·→]|[-=]?>) |(?<=\p{L}{2}) {2}|[\]】](?!:)/u, text.slice(0, 40))
      .filter((dash) => bareLabel(text.slice(0, dash.start)))
      .slice(0, 1),
    isLabelled ? matchesOf(NEXT_LABEL, text).filter(({ groups }) => bareLabel(groups.label ?? '')) : [],
  );
}

function cellsOf(line: Line): Piece[] {
  const dividers = dividersOf(line);
  const starts = [0, ...dividers.map((divider) => divider.end)];
  return starts.map((start, index) => partOf(line, start, dividers[index]?.start));
}

function field(label: Piece, ...value: Piece[]): Row {
  return [{ text: `${label.text.replace(/[-:?=#]/g, ' ').trimEnd()}:`, start: label.start }, ...value];
}

function isHeaderRow(cells: Piece[]): boolean {
  const labels = cells.filter((cell) => bareLabel(cell.text)).length;
  const filled = cells.filter((cell) => cell.text.trim());
  // In "Pickup | Airport" the second cell is a value.
  const isPair = labels === 2 && filled.length === 2 && PAIRED.includes(bareLabel(filled[1]?.text ?? ''));
  return isPair || (labels >= 3 && labels > filled.length * 0.6);
}

/** "Date | 4 May | Time | 10:00" and "Date: 4 May | Time: 10:00" are two fields each. */
function fieldsAcross(cells: Piece[]): Row[] | undefined {
  const filled = cells.filter((cell) => cell.text.trim());
  if (filled.length < 2 || !filled.some(({ text }) => bareLabel(text) ?? labelBeforeColon(text))) return undefined;
  const rows: Row[] = [];
  let label: Piece | undefined;
  for (const cell of filled) {
    const opensField: boolean = !label && (bareLabel(cell.text) !== undefined || cell.text.trimEnd().endsWith(':'));
    if (!opensField) rows.push(label ? field(label, partOf(cell, cell.text.startsWith(':') ? 1 : 0)) : [cell]);
    label = opensField ? cell : undefined;
  }
  return rows;
}

/** The two cells of a row whose first cell has the shape of a label, whatever its words. */
function findUnlistedField(cells: Piece[]): Row[] | undefined {
  const [label, value, extra] = cells.filter((cell) => cell.text.trim());
  return label && value && !extra && /^\D{2,45}$/.test(label.text) ? [field(label, value)] : undefined;
}

function continues(previous: Line | undefined, line: Line): boolean {
  if (
    !previous?.folded ||
    OPENS_ITEM.test(line.text) ||
    (labelBeforeColon(line.folded) && labelBeforeColon(previous.folded)) ||
    previous.text.includes('\t')
  )
    return false;
  const previousLabel = labelBeforeColon(previous.folded);
  if (previousLabel && previousLabel !== 'note' && !/^\p{Ll}/u.test(line.text)) return false;
  if (TIMETABLE_ENTRY.test(previous.folded) && TIMETABLE_ENTRY.test(line.folded)) return false;
  if (SEPARATED_ENTRY.test(previous.folded) && /^\p{Lu}/u.test(line.text) && !LEFT_HANGING.test(previous.folded))
    return false;
  if (OPENS_SENTENCE.test(line.text) || CHAT_STAMP.test(line.text)) return false;
  const isMidSentence =
    (/\p{L}$/u.test(previous.text) && /^[\p{Ll}\d]/u.test(line.text)) || LEFT_HANGING.test(previous.folded);
  const nextWord = line.folded.split(' ', 1).join('');
  return (
    (isMidSentence || previous.text.length <= WRAPPED.to) && previous.text.length + nextWord.length >= WRAPPED.from
  );
}

/** "Pickup: 21 Nov, 6:20" has its address on the next line. */
function awaitsPlace({ folded }: Line): boolean {
  const label = labelBeforeColon(folded);
  return (label === 'pickup' || label === 'dropoff') && ONLY_DATE_AND_TIME.test(folded.slice(folded.indexOf(':')));
}

function isValue(line: Line): boolean {
  return !bareLabel(cellsOf(line)[0]?.text ?? '') && !/^[^:\d]{1,40}:/.test(line.folded);
}

/** Rewrites tables and labels above their values as "label: value" rows, and joins wrapped prose. */
export function rowsOf(allLines: Line[]): Row[] {
  const lines = allLines
    .filter((line) => !/^[-=_+|: ]{3,200}$/.test(line.folded))
    .filter((line, index, kept) => line.folded || kept[index - 1]?.folded);
  const isForm = lines.filter((line) => fieldsAcross(cellsOf(line))).length >= MIN_FORM_ROWS;
  const rows: Row[] = [];
  let columns: Piece[] = [];
  let skipUntil = 0;
  for (const [index, line] of lines.entries()) {
    if (rows.length >= MAX_ROWS) break;
    if (index < skipUntil) continue;
    const cells = cellsOf(line);
    const valueIndex = lines[index + 1]?.folded ? index + 1 : index + 2;
    const value = lines[valueIndex];
    const across = fieldsAcross(cells) ?? (isForm && columns.length === 0 ? findUnlistedField(cells) : undefined);
    if (line.folded && (cells.length < 2 || (columns.length <= 3 && across))) columns = [];

    if (!line.folded) rows.push([]);
    else if (isHeaderRow(cells)) columns = cells.slice(0, MAX_COLUMNS).map((cell) => partOf(cell, 0, MAX_HEADING));
    else if (columns.length > 0)
      rows.push(
        ...columns.slice(0, cells.length).map((label, column) => field(label, ...cells.slice(column, column + 1))),
      );
    else if (across) rows.push(...across);
    else if (awaitsPlace(line) && valueIndex === index + 1 && value && isValue(value)) {
      rows.push([line, value]);
      skipUntil = valueIndex + 1;
    } else if (bareLabel(line.text) && value && isValue(value)) {
      rows.push(field(line, value));
      skipUntil = valueIndex + 1;
    } else if (continues(lines[index - 1], line)) rows.at(-1)?.push(line);
    else rows.push([partOf(line, CHAT_STAMP.exec(line.text)?.[0].length ?? 0)]);
  }
  return rows;
}
