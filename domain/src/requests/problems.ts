import type { ProblemList } from '../core/problem-list';

export const requestProblems = {} as const satisfies ProblemList;
