import type { ReactElement } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { waitingMinutes } from '@berlina/domain/records/schemas';

import { Fact, Facts } from '@/components/common/facts';
import { Text } from '@/components/common/text';
import { RunFacts } from '@/components/driving/run-facts';
import { useTimeWords } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

export function RecordedFacts({ job }: { job: OfficeJob }): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const { duration } = useTimeWords();
  const waited = waitingMinutes(job);
  const { paymentMethod, receivedCents } = job;
  const figures = [job.startedAt, job.arrivedAt, job.boardedAt, job.closedAt, job.startKm, job.endKm];

  return (
    <Facts>
      {figures.every((figure) => figure === null) && <Text colour="secondary">{t('record.noFigures')}</Text>}
      <RunFacts job={job}>
        <Fact label={t('record.waiting')} value={waited === null ? null : duration(waited)} />
        {job.status === 'closed' && paymentMethod !== 'invoice' && (
          <Fact
            label={t('job.payment')}
            value={t(job.paid ? `closing.paidBy.${paymentMethod}` : 'closing.answer.unpaid')}
          />
        )}
        <Fact label={t('record.received')} value={receivedCents === null ? null : money(receivedCents)} />
      </RunFacts>
    </Facts>
  );
}
