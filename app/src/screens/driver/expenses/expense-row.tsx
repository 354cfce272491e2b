import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/common/list-row';
import { useExpenseOrigin } from '@/components/driving/expense-parts';
import { ReceiptSheet } from '@/components/driving/receipt-sheet';
import { expenseIcons } from '@/components/jobs/expense-icons';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyExpense } from '@/offline/driver-view';

import type { ExpenseDraft } from './expense-sheet';

interface Props {
  expense: MyExpense;
  /** Also says when it was, and on which job. */
  dated?: boolean;
  onOpen: (draft: ExpenseDraft) => void;
}

/** A tap corrects the expense or, once it is settled, shows its receipt. */
export function ExpenseRow({ expense, dated, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const [showsReceipt, setShowsReceipt] = useState(false);
  const { id: expenseId, jobId, type, amountCents, paidBy, settled, hasReceipt } = expense;

  const origin = useExpenseOrigin(expense);
  const notes = [
    t(hasReceipt ? 'expenses.withReceipt' : 'expenses.noReceipt'),
    paidBy === 'company' && t('expenses.payer.company').toLowerCase(),
    settled && t('expenses.settled'),
    expense.isUnsent && t('expenses.unsent'),
  ];
  const correct = (): void => onOpen({ expenseId, jobId, type, amountCents, paidBy });
  const viewReceipt = hasReceipt ? () => setShowsReceipt(true) : undefined;

  return (
    <>
      <ListRow
        icon={expenseIcons[type]}
        title={t(`job.expenseType.${type}`)}
        detail={(dated ? origin : '') + notes.filter(Boolean).join(', ')}
        value={formats.money(amountCents)}
        onPress={settled ? viewReceipt : correct}
      />
      {showsReceipt && (
        <ReceiptSheet expenseId={expenseId} photoName={expense.photoName} onClose={() => setShowsReceipt(false)} />
      )}
    </>
  );
}
