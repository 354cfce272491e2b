import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { listJobsToSettle, settleJob, type Settlement, type TakingsJob } from '@berlina/domain/billing/takings';
import { dayOf } from '@berlina/domain/core/time';

import { usePagedReply, useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Detail, Details } from '@/components/common/facts';
import { Row } from '@/components/common/layout';
import { showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { sideAction } from '../parts/button-looks';
import { PriceSheet } from '../parts/price-sheet';
import { TakingsRow } from './takings-row';

function UnsettledCard({ job, onPrice }: { job: TakingsJob; onPrice: () => void }): ReactElement {
  const t = useTranslate();
  const { day } = useFormats();
  const { navigate } = useNavigation();
  const write = useWrite(settleJob);
  const { id, reference, paid, paymentMethod } = job;
  const save = (body: Settlement): Promise<unknown> => write.mutateAsync({ params: { id }, body });

  async function settle(outcome: 'markedPaid' | 'moved', settlement: Settlement): Promise<void> {
    await save(settlement);
    const undo = { label: t('common.undo'), onPress: () => save({ paid, paymentMethod }) };
    showToast({ message: t(`takings.${outcome}`, { reference }), action: undo });
  }
  const move = { label: t('takings.move'), onPress: () => settle('moved', { paymentMethod: 'invoice' }) };
  const step =
    job.priceCents === null
      ? { label: t('billing.setPrice'), onPress: onPrice }
      : { label: t('takings.markPaid'), onPress: () => settle('markedPaid', { paid: true }) };

  return (
    <Card>
      <TakingsRow job={job} when={day(dayOf(job.pickupAt), 'short')} onPress={() => navigate('Job', { jobId: id })} />
      <Details>
        <Detail icon="account-outline" text={job.driverName} />
        <Detail
          icon="wallet-outline"
          text={`${t(`job.paymentMethod.${paymentMethod}`)}, ${t(paid ? 'takings.paid' : 'takings.unpaid')}`}
        />
      </Details>
      <Row wrap gap="sm">
        {!paid && <Button {...sideAction} look="outline" {...move} />}
        <Button {...sideAction} look="gold" {...step} />
      </Row>
    </Card>
  );
}

export function ToSettleScreen(): ReactElement {
  const t = useTranslate();
  const jobs = usePagedReply(listJobsToSettle, {});
  const [unpriced, setUnpriced] = useState<TakingsJob | null>(null);
  return (
    <Screen fixed title={t('takings.toSettle')}>
      <CardList
        query={jobs}
        header={jobs.data?.length !== 0 && <Text colour="secondary">{t('takings.toSettleHint')}</Text>}
        renderItem={(job) => <UnsettledCard job={job} onPrice={() => setUnpriced(job)} />}
        empty={<EmptyState icon="check-all" message={t('takings.allSettled')} />}
      />
      {unpriced && <PriceSheet job={unpriced} label={t('takings.priceWithVat')} onClose={() => setUnpriced(null)} />}
    </Screen>
  );
}
