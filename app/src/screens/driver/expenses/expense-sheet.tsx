import { type ReactElement, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { id } from '@berlina/domain/core/fields';
import { expenseReport } from '@berlina/domain/driving/actions';
import { expensePayer } from '@berlina/domain/jobs/schemas';

import { Button } from '@/components/common/button';
import type { Choice } from '@/components/common/choice-sheet';
import { askToRemoveExpense, ExpenseTypeField } from '@/components/driving/expense-parts';
import { FormSheet } from '@/components/forms/form-frames';
import { AmountField } from '@/components/forms/number-fields';
import { ChoiceField, SegmentedField } from '@/components/forms/picker-fields';
import { useEditor } from '@/components/forms/use-editor';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useDevice, usePreference } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyExpense } from '@/offline/driver-view';
import type { Recording } from '@/offline/record-action';

import { useDoneKey } from '../use-done-key';
import { ReceiptField } from './receipt-field';

const expenseForm = expenseReport.extend({ jobId: id, expenseId: id.optional(), photoName: z.string().optional() });

/** An expense as far as it has been typed. With an `expenseId` it corrects that one. */
export type ExpenseDraft = Partial<z.input<typeof expenseForm>>;

interface Props {
  draft: ExpenseDraft;
  /** Given where they may be older than those on the device. */
  expenses?: MyExpense[];
  /** Given where the expense's job is still to be chosen. */
  jobChoices?: Choice<string>[];
  /** Gets null as saving begins, so that a killed app never offers the same expense twice. */
  onChange?: (draft: ExpenseDraft | null) => void;
  onClose: () => void;
}

export function ExpenseSheet({ draft, expenses, jobChoices, onChange, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { photos } = useDevice();
  const { driver } = useSignedIn();
  const doneKey = useDoneKey();
  const [paidBy, rememberPaidBy] = usePreference('expensePaidBy');
  const jobs = useDriverState('jobs');
  const onDevice = useDriverState('expenses');
  const saved = (expenses ?? onDevice).find((expense) => expense.id === draft.expenseId);
  const latestPhoto = useRef(Promise.resolve(draft.photoName));

  const jobOf = (jobId: string): Recording['job'] => ({
    id: jobId,
    reference: saved?.jobReference ?? jobs.find((job) => job.id === jobId)?.reference ?? '',
  });

  const editor = useEditor({
    schema: expenseForm,
    values: { type: 'fuel', paidBy, ...draft },
    save: async ({ jobId, expenseId, photoName, ...figures }) => {
      const report: Recording['report'] = expenseId
        ? { kind: 'changeExpense', expenseId, ...figures }
        : { kind: 'addExpense', ...figures };
      const keptPhoto = await latestPhoto.current;
      onChange?.(null);
      await driver.record({ job: jobOf(jobId), report, photoName: keptPhoto });
      rememberPaidBy(figures.paidBy);
    },
    onSaved: onClose,
  });
  const { form } = editor;
  const photoName = useWatch({ control: form.control, name: 'photoName' });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ name, values }) => name && onChange?.(values) }),
    [form, onChange],
  );

  const dropUnusedPhoto = (): unknown => photoName && photos.remove(photoName).catch(() => undefined);

  function takePhoto(keeping: Promise<string | null>): void {
    latestPhoto.current = keeping.then((name) => {
      if (!name) return photoName;
      dropUnusedPhoto();
      form.setValue('photoName', name, { shouldDirty: true });
      return name;
    });
  }

  function abandon(): void {
    dropUnusedPhoto();
    onClose();
  }

  async function remove(): Promise<void> {
    if (!saved || !(await askToRemoveExpense(t))) return;
    await driver.record({ job: jobOf(saved.jobId), report: { kind: 'removeExpense', expenseId: saved.id } });
    abandon();
  }

  return (
    <FormSheet
      title={t(draft.expenseId ? 'expenses.expense' : 'expenses.addOne')}
      editor={editor}
      submitLabel={t(draft.expenseId ? 'common.save' : 'expenses.add')}
      worksOffline
      onClose={abandon}
    >
      <AmountField
        {...doneKey}
        editor={editor}
        name="amountCents"
        large
        autoFocus={!draft.expenseId}
        label={t('expenses.amount')}
      />
      <ExpenseTypeField editor={editor} name="type" />
      <SegmentedField
        editor={editor}
        name="paidBy"
        label={t('expenses.paidWith')}
        options={expensePayer.options.map((value) => ({ value, label: t(`expenses.payer.${value}`) }))}
      />
      {jobChoices && !draft.expenseId && (
        <ChoiceField editor={editor} name="jobId" label={t('myJobs.job')} choices={jobChoices} />
      )}
      <ReceiptField saved={saved} photoName={photoName} onPhoto={takePhoto} />
      {saved && <Button look="danger" icon="trash-can-outline" label={t('common.remove')} onPress={remove} />}
    </FormSheet>
  );
}
