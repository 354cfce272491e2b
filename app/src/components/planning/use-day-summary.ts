import { monthOf } from '@berlina/domain/core/time';
import type { DayCount } from '@berlina/domain/planning/overview';

import { useMonthCounts } from '@/api/planning';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface DaySummary {
  weekday: string;
  count: DayCount | undefined;
  /** All that the day's cell shows, in words, for screen readers. */
  label: string;
}

export function useDaySummary(day: string): DaySummary {
  const t = useTranslate();
  const formats = useFormats();
  const count = useMonthCounts(monthOf(day)).data?.(day);
  const parts = [
    formats.day(day, 'full'),
    count && t('job.count', { count: count.jobs }),
    count?.unassigned && t('attention.unassigned', { count: count.unassigned }),
  ];
  return { weekday: formats.day(day, 'weekday'), count, label: parts.filter(Boolean).join(', ') };
}
