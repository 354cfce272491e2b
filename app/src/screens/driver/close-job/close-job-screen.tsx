import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { answersOf, closeForm, isPaidOnBoard } from '@berlina/domain/driving/close-form';
import { doubtAbout } from '@berlina/domain/driving/kilometres';

import { Card } from '@/components/common/card';
import { Fact, Facts } from '@/components/common/facts';
import { askFirst, showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/forms/form-frames';
import { WholeNumberField } from '@/components/forms/number-fields';
import { ToggleField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { NOT_SAVED, useEditor } from '@/components/forms/use-editor';
import { useDriverState, useMyJob } from '@/hooks/use-my-jobs';
import { useDevice } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';
import type { MyJob } from '@/offline/driver-view';
import { refusedSteps } from '@/offline/outbox';
import { countClosedJob } from '@/runtime/rating';

import { type ExpenseDraft, ExpenseSheet } from '../expenses/expense-sheet';
import { ExpenseTiles, JobExpenses } from '../expenses/job-expenses';
import { JobUnavailable } from '../job-parts/job-unavailable';
import { SavedOfflineNote } from '../job-parts/saved-offline-note';
import { useDoneKey } from '../use-done-key';
import { PaymentCard } from './payment-card';
import { type KeptDraft, useCloseDraft } from './use-close-draft';

function CloseForm({ job, draft }: { job: MyJob; draft: KeptDraft }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const device = useDevice();
  const { driver, formats } = useSignedIn();
  const [expense, setExpense] = useState(draft.restored.expense);
  const [asksPayment, setAsksPayment] = useState(false);
  const doneKey = useDoneKey();
  const [refused] = refusedSteps(useDriverState('entries'), job.id, 'close');
  const startKm = job.startKm ?? 0;

  const editor = useEditor({
    schema: closeForm(job),
    values: {
      noShow: false,
      ...(refused?.action.kind === 'close' && answersOf(refused.action)),
      ...draft.restored.values,
    },
    save: async (report) => {
      const message = t('closing.longDistance', { distance: formats.km(report.endKm - startKm) });
      const question = {
        title: t('starting.check'),
        message,
        confirmLabel: t('closing.closeWith', { km: formats.km(report.endKm) }),
        cancelLabel: t('starting.correct'),
      };
      if (doubtAbout(report.endKm, job.startKm) === 'farAboveLast' && !(await askFirst(question))) return NOT_SAVED;
      return driver.record({ job, report });
    },
    onSaved: () => {
      draft.forget();
      navigation.dispatch(StackActions.popTo('DriverTabs'));
      showToast({ message: t('closing.closed', { reference: job.reference }) });
      countClosedJob(device).catch(() => undefined);
    },
  });

  const { form } = editor;
  const [endKm, payment, noShow] = useWatch({
    control: form.control,
    name: ['endKm', 'payment', 'noShow'],
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => draft.keep({ values }) }),
    [form, draft],
  );

  const showExpense = (shown: ExpenseDraft | null): void => {
    setExpense(shown);
    draft.keep({ expense: shown });
  };

  // On a small phone the payment question is behind the number pad, so Close brings it forward.
  async function submit(): Promise<void> {
    const isKmSound = typeof endKm === 'number' && !doubtAbout(endKm, job.startKm);
    if (!isKmSound || payment || noShow || !isPaidOnBoard(job)) return editor.submit();
    Keyboard.dismiss();
    setAsksPayment(true);
  }

  return (
    <Screen
      title={t('closing.title')}
      banner={null}
      footer={<SubmitButton editor={{ ...editor, submit }} submitLabel={t('closing.title')} worksOffline />}
    >
      <Card>
        <WholeNumberField
          {...doneKey}
          editor={editor}
          name="endKm"
          large
          unit="km"
          autoFocus={!draft.restored.values?.endKm && !draft.restored.expense}
          label={t('closing.km')}
        />
        <Facts>
          <Fact label={t('closing.start')} value={job.startKm === null ? '–' : formats.km(startKm)} />
          <Fact
            label={t('closing.distance')}
            value={job.startKm !== null && endKm && endKm >= startKm ? formats.km(endKm - startKm) : '–'}
          />
        </Facts>
      </Card>
      {isPaidOnBoard(job) && (
        <PaymentCard editor={editor} isAsking={asksPayment} onAsked={() => setAsksPayment(false)} />
      )}
      <JobExpenses job={job} onOpen={showExpense} />
      <ExpenseTiles onChoose={(type) => showExpense({ jobId: job.id, type })} />
      <Card>
        <ToggleField editor={editor} name="noShow" label={t('closing.noShow')} hint={t('closing.noShowHint')} />
        <TextField editor={editor} name="note" kind="notes" label={t('closing.note')} />
      </Card>
      <SavedOfflineNote />
      {expense && (
        <ExpenseSheet
          draft={expense}
          onChange={(typed) => draft.keep({ expense: typed })}
          onClose={() => showExpense(null)}
        />
      )}
    </Screen>
  );
}

export function CloseJobScreen({ route: { params } }: ScreenProps<'CloseJob'>): ReactElement | null {
  const job = useMyJob(params.jobId);
  const draft = useCloseDraft(params.jobId);
  if (!job) return <JobUnavailable jobId={params.jobId} />;
  return draft && <CloseForm job={job} draft={draft} />;
}
