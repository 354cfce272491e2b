/**
 * Patterns run on folded text: lower case, no accents, single spaces. Every repetition in them is bounded,
 * and every look around a match has a fixed reach, so reading time grows linearly with the text.
 */

/** Of one kind in one passage. A booking has a handful. */
export const MAX_MENTIONS = 40;

export interface Span {
  start: number;
  end: number;
}

export interface Match extends Span {
  text: string;
  groups: Record<string, string | undefined>;
}

/** A list of words or small patterns, separated by a comma and white space, as one alternation. */
export function anyOf(list: TemplateStringsArray, ...parts: string[]): string {
  const entries = String.raw(list, ...parts).trim();
  return `(?:${entries.split(/,\s+/).join('|')})`;
}

export function pattern(source: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(source, ...parts));
}

export function wordIn(words: string): RegExp {
  return pattern`\b${words}(?![a-z])`;
}

export function exactly(words: string): RegExp {
  return pattern`^${words}$`;
}

/** The patterns are long, and `matchAll` would copy one at every call. */
const repeating = new WeakMap<RegExp, RegExp>();

export function matchesOf(regex: RegExp, text: string): Match[] {
  const every = repeating.get(regex) ?? new RegExp(regex, `g${regex.flags}`);
  repeating.set(regex, every);
  const matches: Match[] = [];
  for (let match = every.exec(text); match; match = every.exec(text)) {
    matches.push({ start: match.index, end: every.lastIndex, text: match[0], groups: match.groups ?? {} });
    if (!match[0]) every.lastIndex++;
  }
  return matches;
}

/** Hides what has been recognised from later patterns, keeping every position. */
export function hide(text: string, spans: Span[]): string {
  if (spans.length === 0) return text;
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill('§', start, end);
  return characters.join('');
}

/** Matches of several patterns, in the text's order. Where two overlap, the earlier pattern wins. */
export function matchesOfAny(regexes: RegExp[], text: string): Match[] {
  const found: Match[] = [];
  for (const regex of regexes) found.push(...matchesOf(regex, hide(text, found)));
  return found.sort((a, b) => a.start - b.start);
}

/** Lower case without accents or typographic marks, character for character. */
export function foldInPlace(text: string): string {
  return text
    .replace(/[À-ž]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[’‘`´]/g, "'")
    .replace(/[–—‑]/g, '-')
    .replace(/：/g, ':')
    .toLowerCase();
}

export function wordsOf(text: string): string[] {
  return foldInPlace(text).match(/[\p{L}\d]+/gu) ?? [];
}
