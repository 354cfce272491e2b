import { type ReactElement, useState } from 'react';

import { amendCancellation, cancelJob, cancellation } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Text } from '@/components/common/text';
import { FormSheet } from '@/components/forms/form-frames';
import { AmountField } from '@/components/forms/number-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

/** Cancels a job, or corrects the reason and fee of one that is cancelled. */
export function CancellationSheet({ job, onClose }: { job: OfficeJob; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const [isAmending] = useState(job.status === 'cancelled');
  const write = useWrite(isAmending ? amendCancellation : cancelJob);
  const editor = useEditor({
    schema: cancellation,
    values: { reason: job.cancelReason, feeCents: job.cancellationFeeCents },
    save: (body) => write.mutateAsync({ params: { id: job.id }, body }),
    onSaved: onClose,
  });
  const name = job.driverName;

  return (
    <FormSheet
      editor={editor}
      title={t(isAmending ? 'jobActions.cancel.amend' : 'jobActions.cancel.question', { reference: job.reference })}
      submitLabel={isAmending ? undefined : t('jobActions.cancel.title')}
      onClose={onClose}
    >
      {!isAmending && (
        <Text colour="secondary">
          {t('jobActions.cancel.final')} {name && t('jobActions.cancel.alerted', { name })}
        </Text>
      )}
      <TextField editor={editor} name="reason" label={t('jobActions.cancel.reason')} />
      <AmountField
        editor={editor}
        name="feeCents"
        label={t('jobActions.cancel.fee')}
        hint={t('jobActions.cancel.feeHint')}
      />
    </FormSheet>
  );
}

export function CancellationBanner({ job }: { job: OfficeJob }): ReactElement | null {
  const t = useTranslate();
  const { money } = useFormats();
  const [isAmending, setAmending] = useState(false);
  if (job.status !== 'cancelled') return null;

  const { cancelReason: reason, cancellationFeeCents: fee } = job;
  return (
    <>
      <Banner
        tone="danger"
        icon="close-circle-outline"
        title={reason ? t('jobActions.cancel.because', { reason }) : `${t('job.status.cancelled')}.`}
        message={fee ? t('jobActions.cancel.feeToBill', { amount: money(fee) }) : t('jobActions.cancel.noFee')}
        onPress={job.invoiceId ? undefined : () => setAmending(true)}
      />
      {isAmending && <CancellationSheet job={job} onClose={() => setAmending(false)} />}
    </>
  );
}
