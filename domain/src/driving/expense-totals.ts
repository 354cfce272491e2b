import type { Expense } from '../jobs/schemas';

export function totalOf(expenses: Expense[]): number {
  return expenses.reduce((total, { amountCents }) => total + amountCents, 0);
}

export function isOwedToDriver({ paidBy, settled }: Expense): boolean {
  return paidBy === 'driver' && !settled;
}
