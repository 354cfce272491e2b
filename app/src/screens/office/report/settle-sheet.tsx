import type { ReactElement } from 'react';

import { isOwedToDriver, totalOf } from '@berlina/domain/driving/expense-totals';
import { listExpenses, settleExpenses } from '@berlina/domain/records/endpoints';

import { itemsOf, useReply, useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Fact } from '@/components/common/facts';
import { askFirst } from '@/components/common/overlays';
import { Sheet } from '@/components/common/sheet';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { OfficeExpenseRow } from '../job-record/office-expenses';

interface Props {
  driverId: string;
  name: string;
  month: string;
  onClose: () => void;
}

/** A driver's expenses of one month, to check against their receipts and mark settled. */
export function SettleSheet({ driverId, name, month, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const settling = useWrite(settleExpenses);
  const expenses = useReply(listExpenses, { query: { driverId, month } }, { select: itemsOf });
  const unsettled = expenses.data?.filter(({ settled }) => !settled) ?? [];
  const owedCents = totalOf(unsettled.filter(isOwedToDriver));

  async function settle(): Promise<void> {
    const question = {
      title: t('report.settleTitle'),
      message: t('report.settleMessage', { name, amount: money(owedCents) }),
      confirmLabel: t('report.settle'),
    };
    if (await askFirst(question)) await settling.mutateAsync({ body: { driverId, month, owedCents } }).then(onClose);
  }

  return (
    <Sheet
      fixed
      title={name}
      onClose={onClose}
      footer={
        unsettled.length > 0 && <Button tall grow writes look="gold" label={t('report.settle')} onPress={settle} />
      }
    >
      <Fact large fullWidth label={t('report.owed')} value={expenses.data && money(owedCents)} />
      <CardList
        query={expenses}
        renderItem={(expense) => <OfficeExpenseRow key={expense.id} dated expense={expense} />}
        empty={<EmptyState icon="receipt-text-outline" message={t('expenses.empty')} />}
      />
    </Sheet>
  );
}
