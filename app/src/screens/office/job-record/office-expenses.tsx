import { type ReactElement, useState } from 'react';

import { expenseReport } from '@berlina/domain/driving/actions';
import type { DriverExpense } from '@berlina/domain/driving/snapshot';
import { expensePayer } from '@berlina/domain/jobs/schemas';
import { correctExpense, deleteExpense, enterExpense } from '@berlina/domain/records/endpoints';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { ListRow } from '@/components/common/list-row';
import { askToRemoveExpense, ExpenseTypeField, useExpenseOrigin } from '@/components/driving/expense-parts';
import { ReceiptSheet } from '@/components/driving/receipt-sheet';
import { FormSheet } from '@/components/forms/form-frames';
import { AmountField } from '@/components/forms/number-fields';
import { SegmentedField } from '@/components/forms/picker-fields';
import { useEditor } from '@/components/forms/use-editor';
import { expenseIcons } from '@/components/jobs/expense-icons';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface SheetProps {
  jobId: string;
  expense?: DriverExpense;
  onClose: () => void;
}

export function OfficeExpenseSheet({ jobId, expense, onClose }: SheetProps): ReactElement {
  const t = useTranslate();
  const [entering, correcting, deleting] = [useWrite(enterExpense), useWrite(correctExpense), useWrite(deleteExpense)];
  const editor = useEditor({
    schema: expenseReport,
    values: expense ?? { type: 'fuel', paidBy: 'driver' },
    save: (body) =>
      expense ? correcting.mutateAsync({ params: expense, body }) : entering.mutateAsync({ body: { ...body, jobId } }),
    onSaved: onClose,
  });

  async function remove(params: DriverExpense): Promise<void> {
    if (await askToRemoveExpense(t)) await deleting.mutateAsync({ params }).then(onClose);
  }

  return (
    <FormSheet title={t('expenses.expense')} editor={editor} onClose={onClose}>
      <AmountField editor={editor} name="amountCents" autoFocus={!expense} label={t('expenses.amount')} />
      <ExpenseTypeField editor={editor} name="type" />
      <SegmentedField
        editor={editor}
        name="paidBy"
        label={t('expenses.paidWith')}
        options={expensePayer.options.map((value) => ({ value, label: t(`record.payer.${value}`) }))}
      />
      {expense && (
        <Button
          writes
          look="danger"
          icon="trash-can-outline"
          label={t('common.remove')}
          onPress={() => remove(expense)}
        />
      )}
    </FormSheet>
  );
}

export function OfficeExpenseRow({ expense, dated }: { expense: DriverExpense; dated?: boolean }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const [sheet, setSheet] = useState<'form' | 'receipt' | null>(null);
  const hide = (): void => setSheet(null);
  const origin = useExpenseOrigin(expense);
  const notes = [t(`record.payer.${expense.paidBy}`), expense.settled && t('expenses.settled')];

  return (
    <ListRow
      icon={expenseIcons[expense.type]}
      title={`${t(`job.expenseType.${expense.type}`)} ${formats.money(expense.amountCents)}`}
      detail={(dated ? origin : '') + notes.filter(Boolean).join(', ')}
      onPress={expense.settled ? undefined : () => setSheet('form')}
    >
      {expense.hasReceipt && (
        <Button
          round
          look="tinted"
          icon="receipt-text-outline"
          label={t('expenses.viewReceipt')}
          onPress={() => setSheet('receipt')}
        />
      )}
      {sheet === 'form' && <OfficeExpenseSheet jobId={expense.jobId} expense={expense} onClose={hide} />}
      {sheet === 'receipt' && <ReceiptSheet expenseId={expense.id} onClose={hide} />}
    </ListRow>
  );
}
