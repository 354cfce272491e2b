import type { ReactElement } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { PaymentMethod } from '@berlina/domain/registries/schemas';

import { Fact, Facts } from '@/components/common/facts';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

/** An invoice adds VAT to the price, while cash or a card pays all there is. */
export const priceBasisOf = (method: PaymentMethod): 'net' | 'gross' => (method === 'invoice' ? 'net' : 'gross');

export function CrewFacts({ job }: { job: OfficeJob }): ReactElement {
  const t = useTranslate();
  if (job.supplierName) return <Fact fullWidth label={t('job.supplier')} value={job.supplierName} />;
  return (
    <Facts>
      <Fact label={t('job.driver')} value={job.driverName ?? t('editor.none')} />
      <Fact label={t('job.vehicle')} value={job.vehiclePlate ?? t('editor.none')} />
    </Facts>
  );
}

export function PriceFacts({ job }: { job: OfficeJob }): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const method = t(`job.paymentMethod.${job.paymentMethod}`);
  return (
    <Facts>
      <Fact
        label={t(`editor.price.${priceBasisOf(job.paymentMethod)}`)}
        value={job.priceCents === null ? t('editor.price.open') : money(job.priceCents)}
      />
      <Fact label={t('job.payment')} value={job.paid ? t('editor.price.paidBy', { method }) : method} />
    </Facts>
  );
}
