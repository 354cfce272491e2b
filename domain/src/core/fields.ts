import { z } from 'zod';

import type { ProblemCode } from './problem';

/** Names the problem that a failed check stands for, so that it can be translated. */
export function failsWith(code: ProblemCode): { error: ProblemCode } {
  return { error: code };
}

function problemFor(issue: z.core.$ZodRawIssue): ProblemCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_big';
  return issue.code === 'too_small' ? 'too_small' : 'invalid';
}

z.config({ customError: problemFor });

export const id = z.guid();

/** Any text that PostgreSQL can store, which rules out NUL and half of a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\0\uD800-\uDFFF]*$/u);
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

type Optional<Field extends z.ZodType> = z.ZodDefault<z.ZodType<z.output<Field> | null, z.input<Field> | null>>;

/** Left out, null and blank all mean "not given", and come out as null. */
export function optional<Field extends z.ZodType>(field: Field): Optional<Field> {
  const blankToNull = (value: unknown): unknown => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(blankToNull, field.nullable()).default(null) as unknown as Optional<Field>;
}

export const email = text(254)
  .toLowerCase()
  .min(1)
  .pipe(z.email(failsWith('email_invalid')));

/** As typed. The server reads it by the company's country, with `normalisePhone`. */
export const phone = text(40);

const MAX_CENTS = 100_000_000;
export const cents = z.int().min(0).max(MAX_CENTS);
export const kilometres = z.int().min(0).max(9_999_999);
export const version = z.int32().min(1);

const isInRange = (value: string): boolean => value >= '2000' && value < '2100';

/** A calendar day: 2027-01-14. */
export const day = z.iso.date().refine(isInRange);

/** A calendar month: 2027-01. */
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

/** The company's wall time, 2027-01-14T10:40. An offset may follow. */
export const wallTime = z
  .union([z.iso.datetime({ local: true, offset: true }), z.iso.datetime({ offset: true, precision: -1 })])
  .refine(isInRange);

export const paging = z.object({
  cursor: text(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
});

export const search = paging.extend({ q: text(100).default('') });
