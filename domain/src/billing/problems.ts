import type { ProblemList } from '../core/problem-list';

export const billingProblems = {} as const satisfies ProblemList;
