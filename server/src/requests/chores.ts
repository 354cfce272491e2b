import type { Chore } from '../core/chores';

export const requestChores: Chore[] = [];
