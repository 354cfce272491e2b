import type { Chore } from '../core/chores';

export const alertChores: Chore[] = [];
