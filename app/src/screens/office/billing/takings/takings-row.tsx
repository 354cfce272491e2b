import type { ReactElement } from 'react';

import type { TakingsJob } from '@berlina/domain/billing/takings';

import { Chip } from '@/components/common/chip';
import { Row, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  job: TakingsJob;
  currency?: string;
  when: string;
  onPress: () => void;
}

export function TakingsRow({ job, currency, when, onPress }: Props): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const { priceCents, receivedCents, invoiceId, reference } = job;
  const reported = receivedCents !== null && receivedCents !== priceCents ? money(receivedCents, currency) : null;

  return (
    <Stack gap="sm">
      <ListRow
        icon={job.paymentMethod === 'cash' ? 'cash' : 'credit-card-outline'}
        tone={invoiceId ? 'neutral' : 'gold'}
        title={job.clientName}
        detail={t('takings.job', { when, reference })}
        value={priceCents === null ? t('billing.noPrice') : money(priceCents, currency)}
        onPress={onPress}
      />
      {(invoiceId ?? reported) !== null && (
        <Row wrap gap="sm">
          {invoiceId !== null && <Chip tone="info" icon="file-document-outline" label={t('takings.invoiced')} />}
          {reported !== null && (
            <Chip tone="warning" icon="alert-circle-outline" label={t('takings.reported', { amount: reported })} />
          )}
        </Row>
      )}
    </Stack>
  );
}
