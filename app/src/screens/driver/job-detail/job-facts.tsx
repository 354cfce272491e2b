import type { ReactElement } from 'react';

import { isOpen } from '@berlina/domain/jobs/status';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { Fact, Facts } from '@/components/common/facts';
import { RunFacts } from '@/components/driving/run-facts';
import { useTimeWords } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

export function PaymentNotice({ job: { paymentMethod, paid, status } }: { job: MyJob }): ReactElement | null {
  const t = useTranslate();
  if (paymentMethod === 'invoice' || !isOpen(status)) return null;
  if (paid) return <Banner tone="success" icon="check-circle-outline" message={t('myJobs.alreadyPaid')} />;
  return (
    <Banner
      tone="warning"
      icon={paymentMethod === 'cash' ? 'cash' : 'credit-card-outline'}
      message={t(`myJobs.collect.${paymentMethod}`)}
    />
  );
}

export function JobFacts({ job }: { job: MyJob }): ReactElement {
  const t = useTranslate();
  const { duration } = useTimeWords();
  const { paymentMethod } = job;

  return (
    <Card>
      <Facts>
        <Fact label={t('job.vehicle')} value={[job.vehicleModel, job.vehiclePlate].filter(Boolean).join(', ')} />
        <Fact label={t('job.client')} value={job.clientName} />
        <Fact label={t('job.passengers')} value={String(job.passengerCount)} />
        <Fact
          label={t('job.payment')}
          value={t(
            job.paid && paymentMethod !== 'invoice'
              ? `closing.paidBy.${paymentMethod}`
              : `job.paymentMethod.${paymentMethod}`,
          )}
        />
        <Fact label={t('myJobs.duration')} value={job.durationMinutes ? duration(job.durationMinutes) : null} />
        <RunFacts job={job} />
      </Facts>
    </Card>
  );
}
