import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import type { Translate } from '@/locales/translator';

/** The route where room is short: each address up to its first comma. */
export function shortRoute({ pickupAddress, dropoffAddress }: OfficeJob, t: Translate): string {
  const [from, to] = [pickupAddress, dropoffAddress].map((address) => address?.split(',')[0]);
  return to ? `${from} ${t('job.to')} ${to}` : `${from}, ${t('job.asDirected').toLowerCase()}`;
}
