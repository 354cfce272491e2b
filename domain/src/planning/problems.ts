import type { ProblemList } from '../core/problem-list';

export const planningProblems = {} as const satisfies ProblemList;
