import { foldInPlace, matchesOf, type Span } from '../patterns';
import type { Label } from '../vocabulary/labels';
import { labelBeforeColon } from './labels';
import type { Row } from './layout';

/** A labelled line. The span is its value's. */
export interface Field extends Span {
  label: Label;
  labelText: string;
}

/** Tidied text that remembers where each character stands in the message. */
export interface Passage {
  text: string;
  folded: string;
  positions: number[];
  fields: Field[];
}

/** A value and the words that it was read from. */
export interface Found<Value> extends Span {
  value: Value;
}

/** Null when the passage leaves it in doubt, undefined when it doesn't say, so that another passage may. */
export type Answer<Value> = Found<Value> | null | undefined;

function fieldsOf(folded: string): Field[] {
  return matchesOf(/[^\n]+/, folded).flatMap(({ text, start, end }) => {
    const label = labelBeforeColon(text);
    const labelText = text.slice(0, text.indexOf(':'));
    const gap = text[labelText.length + 1] === ' ' ? 2 : 1;
    return label && label !== 'note' ? [{ label, labelText, start: start + labelText.length + gap, end }] : [];
  });
}

export function passageOf(rows: Row[]): Passage {
  const positions: number[] = [];
  const lines = rows.map((row) => {
    const words = row.flatMap((piece) =>
      matchesOf(/\S+/, piece.text).map((word) => ({ ...word, start: piece.start + word.start })),
    );
    for (const word of words)
      for (let index = 0; index <= word.text.length; index++) positions.push(word.start + index);
    if (words.length === 0) positions.push(positions.at(-1) ?? 0);
    return words.map((word) => word.text).join(' ');
  });
  const text = lines.join('\n');
  const folded = foldInPlace(text);
  return { text, folded, positions, fields: fieldsOf(folded) };
}

export function fieldAt({ fields }: Passage, { start }: Span): Field | undefined {
  return fields.find((field) => field.start <= start && start < field.end);
}

export function fieldsLabelled({ fields }: Passage, label: Label): Field[] {
  return fields.filter((field) => field.label === label && field.start < field.end);
}

/** The answer of the first passage that has one, placed in the message's text. */
export function firstAnswer<Source extends Passage, Value>(
  passages: Source[],
  read: (passage: Source) => Answer<Value>,
): Found<Value> | null {
  for (const passage of passages) {
    const answer = read(passage);
    if (answer === undefined) continue;
    return (
      answer && {
        value: answer.value,
        start: passage.positions[answer.start] ?? 0,
        end: (passage.positions[answer.end - 1] ?? 0) + 1,
      }
    );
  }
  return null;
}

/** The value that all the candidates share. When they differ, a person has to choose. */
export function agreed<Value>(candidates: Found<Value | null>[]): Answer<Value> {
  const [first] = candidates;
  if (!first) return undefined;
  const { value } = first;
  return value !== null && candidates.every((other) => other.value === value) ? { ...first, value } : null;
}

/** The first of the lists that isn't empty. */
export function preferred<Item>(...lists: Item[][]): Item[] {
  return lists.find((list) => list.length > 0) ?? [];
}
