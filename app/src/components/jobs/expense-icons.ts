import type { ExpenseType } from '@berlina/domain/jobs/schemas';

import type { IconName } from '@/components/common/icon';

export const expenseIcons: Record<ExpenseType, IconName> = {
  fuel: 'gas-station-outline',
  toll: 'boom-gate-outline',
  parking: 'parking',
  other: 'dots-horizontal',
};
