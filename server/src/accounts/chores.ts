import type { Chore } from '../core/chores';

export const accountChores: Chore[] = [];
