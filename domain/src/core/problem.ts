import { z } from 'zod';

import { accountProblems } from '../accounts/problems';
import { billingProblems } from '../billing/problems';
import { drivingProblems } from '../driving/problems';
import { jobProblems } from '../jobs/problems';
import { planningProblems } from '../planning/problems';
import { recordProblems } from '../records/problems';
import { registryProblems } from '../registries/problems';
import { requestProblems } from '../requests/problems';
import type { Language } from './language';
import type { ProblemDetails, ProblemList } from './problem-list';
import { coreProblems } from './problems';

const problems = {
  ...accountProblems,
  ...coreProblems,
  ...drivingProblems,
  ...jobProblems,
  ...billingProblems,
  ...planningProblems,
  ...requestProblems,
  ...recordProblems,
  ...registryProblems,
} satisfies ProblemList;

export type ProblemCode = keyof typeof problems;

export function isProblemCode(code: unknown): code is ProblemCode {
  return typeof code === 'string' && Object.hasOwn(problems, code);
}

export function describeProblem(code: ProblemCode, language: Language, details: ProblemDetails = {}): string {
  const wording = problems[code][language];
  return typeof wording === 'string' ? wording : wording(details);
}

export const problemReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ProblemReply = z.infer<typeof problemReply>;

interface ProblemContext {
  /** The one field that the problem is about. */
  field?: string;
  fields?: Record<string, string>;
  details?: ProblemDetails;
}

/** A refusal that a person can act on. Rules throw it, the server sends it and the app's client throws it again. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly details?: ProblemDetails;

  constructor(code: ProblemCode, { field, fields, details }: ProblemContext = {}) {
    super(describeProblem(code, 'en', details));
    this.code = code;
    this.status = problems[code].status;
    this.fields = field ? { [field]: code } : fields;
    this.details = details;
  }

  toReply(language: Language): ProblemReply {
    const { code, fields, details } = this;
    return { error: { code, message: describeProblem(code, language, details), fields, details } };
  }
}

export function isProblem(error: unknown, ...codes: ProblemCode[]): boolean {
  return error instanceof Problem && codes.includes(error.code);
}
