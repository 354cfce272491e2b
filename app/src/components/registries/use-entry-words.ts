import { formatPhone } from '@berlina/domain/core/phone';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { countryNames } from '@berlina/domain/registries/countries';
import { type ChoiceValue, isChoiceField, isDayField } from '@berlina/domain/registries/fields';
import type { EntryValues } from '@berlina/domain/registries/schemas';

import { usePreference } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const JOBS_NAMED = 5;

interface EntryWords {
  /** A field's value as people read it, or '' without one. */
  valueOf: (entry: EntryValues, field: keyof EntryValues) => string;
  /** The line under an entry's title. */
  summaryOf: (entry: EntryValues & { clientName?: string | null }) => string;
  /** The first few jobs, one to a line. */
  linesOf: (jobs: OfficeJob[]) => string;
}

export function useEntryWords(): EntryWords {
  const t = useTranslate();
  const formats = useFormats();
  const [language] = usePreference('language');

  const valueOf: EntryWords['valueOf'] = (entry, field) => {
    const value = String(entry[field] ?? '');
    if (!value) return '';
    if (isChoiceField(field)) return t(`entryChoice.${value as ChoiceValue}`);
    if (isDayField(field)) return formats.day(value);
    if (field === 'phone') return formatPhone(value).replaceAll(' ', '\u00A0');
    if (field === 'country') return countryNames(value, language)[0] ?? value;
    if (field === 'paymentTermsDays') return t('entry.days', { count: Number(value) });
    return field.endsWith('Km') ? formats.km(Number(value)) : value;
  };

  return {
    valueOf,
    summaryOf: (entry) => {
      const parts = entry.seats
        ? [entry.model, t('registries.seats', { count: entry.seats })]
        : [entry.clientName ?? entry.category ?? entry.town, valueOf(entry, 'phone') || entry.email || entry.vatNumber];
      return parts.filter((part) => part && part !== entry.name).join(', ');
    },
    linesOf: (jobs) => {
      const lines = jobs
        .slice(0, JOBS_NAMED)
        .map((job) => `${job.reference}, ${formats.dayAndTime(job.pickupAt, 'short')}`);
      if (jobs.length > JOBS_NAMED) lines.push(t('entry.andMore', { count: jobs.length - JOBS_NAMED }));
      return lines.join('\n');
    },
  };
}
