import { useEffect, useState } from 'react';

import { dayIn, daysBetween, HOUR_MS, MINUTE_MS } from '@berlina/domain/core/time';

import { useSignedIn } from './use-signed-in';
import { useTranslate } from './use-translate';

/** The present, renewed twice a minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Today in the company's zone. */
export function useToday(): string {
  return dayIn(useSignedIn().company.timeZone, useNow());
}

interface TimeWords {
  /** Today, Tomorrow, Yesterday, or else Thursday 14 January. */
  dayName: (day: string) => string;
  /** 6 min ago, 3 h ago, or else the day and time. */
  ago: (instant: string) => string;
  duration: (minutes: number) => string;
}

export function useTimeWords(): TimeWords {
  const t = useTranslate();
  const { formats, company } = useSignedIn();
  const now = useNow();

  return {
    dayName: (day) => {
      const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(dayIn(company.timeZone, now), day) + 1];
      return near ? t(`common.${near}`) : formats.day(day, 'full');
    },
    ago: (instant) => {
      const age = now - Date.parse(instant);
      if (age < MINUTE_MS) return t('common.ago.now');
      if (age < HOUR_MS) return t('common.ago.minutes', { count: Math.floor(age / MINUTE_MS) });
      return age < 12 * HOUR_MS
        ? t('common.ago.hours', { count: Math.floor(age / HOUR_MS) })
        : formats.dayAndTime(instant, 'short');
    },
    duration: (total) => {
      const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
      return t(`common.duration.${hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both'}`, { hours, minutes });
    },
  };
}
