import type { PropsWithChildren, ReactElement } from 'react';

import { dayOf } from '@berlina/domain/core/time';
import type { SharedJob } from '@berlina/domain/jobs/schemas';

import { Fact } from '@/components/common/facts';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const NO_BREAK_SPACE = '\u00A0';

/** A job's times and kilometres, to stand in `Facts`. Its children come before the driver's note. */
export function RunFacts({ job, children }: PropsWithChildren<{ job: SharedJob }>): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { startKm, endKm } = job;

  function moment(at: string | null, km: number | null = null): string {
    const when = at && formats.timeSeenFrom(dayOf(job.pickupAt), at);
    return [when, km !== null && formats.km(km).replace(' ', NO_BREAK_SPACE)].filter(Boolean).join(', ');
  }

  return (
    <>
      <Fact label={t('closing.start')} value={moment(job.startedAt, startKm)} />
      <Fact label={t('closing.end')} value={moment(job.closedAt, endKm)} />
      <Fact label={t('myJobs.arrived')} value={moment(job.arrivedAt)} />
      <Fact label={t('myJobs.onBoard')} value={job.noShow ? t('closing.noShow') : moment(job.boardedAt)} />
      <Fact
        label={t('closing.distance')}
        value={startKm !== null && endKm !== null ? formats.km(endKm - startKm) : null}
      />
      {children}
      <Fact fullWidth label={t('closing.note')} value={job.driverNote} />
    </>
  );
}
