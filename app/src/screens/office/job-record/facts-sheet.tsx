import type { ReactElement } from 'react';

import { clockOf, dayOf, toWallTime } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { closeForDriver, correctJob } from '@berlina/domain/records/endpoints';
import { type FactEdits, factEdits, moment } from '@berlina/domain/records/schemas';

import { useWrite } from '@/api/hooks';
import { DateSheet } from '@/components/common/date-sheet';
import { Text } from '@/components/common/text';
import { FieldRow } from '@/components/forms/field-groups';
import { FormSheet } from '@/components/forms/form-frames';
import { AmountField, WholeNumberField } from '@/components/forms/number-fields';
import { PickerBox } from '@/components/forms/picker-box';
import { type PickerFieldProps, ToggleField, usePickerField } from '@/components/forms/picker-fields';
import { type Editor, useEditor } from '@/components/forms/use-editor';
import { useDevice } from '@/hooks/use-services';
import { useFormats, useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

/** Holds a wall time. The day starts as the job's, and is offered once there is a time. */
function MomentField({ usualDay, ...props }: PickerFieldProps<FactEdits> & { usualDay: string }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { ClockPicker } = useDevice();
  const { value, choose, box } = usePickerField({ ...props, optional: true });
  const [day, clock] = value ? [dayOf(value), clockOf(value)] : [usualDay, null];

  return (
    <FieldRow>
      <PickerBox
        {...box}
        icon="clock-outline"
        shown={clock}
        renderPicker={(close) => (
          <ClockPicker
            title={box.label}
            value={clock}
            onPick={(picked) => choose(`${day}T${picked}`)}
            onClose={close}
          />
        )}
      />
      {clock && (
        <PickerBox
          label={t('record.day')}
          icon="calendar-blank-outline"
          shown={formats.day(day, 'short')}
          renderPicker={(close) => (
            <DateSheet
              title={box.label}
              value={day}
              onPick={(picked) => choose(`${picked}T${clock}`)}
              onClose={close}
            />
          )}
        />
      )}
    </FieldRow>
  );
}

export function FactsSheet({
  job,
  closes,
  onClose,
}: {
  job: OfficeJob;
  closes: boolean;
  onClose: () => void;
}): ReactElement {
  const t = useTranslate();
  const { timeZone } = useSignedIn().company;
  const write = useWrite(closes ? closeForDriver : correctJob);
  const hasEnd = closes || job.status === 'closed';
  const { startKm, endKm, noShow, receivedCents } = job;
  const times = Object.fromEntries(moment.options.map((name) => [name, job[name] && toWallTime(job[name], timeZone)]));

  const editor: Editor<FactEdits> = useEditor({
    schema: factEdits,
    values: { startKm, endKm, noShow, receivedCents, ...times },
    // Only what was edited, so that a tap which the driver makes meanwhile isn't undone.
    save: (typed) => {
      const opened: Record<string, unknown> = editor.form.formState.defaultValues ?? {};
      return write.mutateAsync({
        params: job,
        body: Object.fromEntries(Object.entries(typed).filter(([name, value]) => value !== opened[name])),
      });
    },
    onSaved: onClose,
  });
  const field = { editor, usualDay: dayOf(job.pickupAt) };

  return (
    <FormSheet
      title={t(closes ? 'closing.title' : 'record.correct')}
      editor={editor}
      submitLabel={closes ? t('closing.title') : undefined}
      onClose={onClose}
    >
      {closes && <Text colour="secondary">{t('record.closeHint')}</Text>}
      {!job.supplierId && (
        <FieldRow>
          <WholeNumberField editor={editor} name="startKm" label={t('starting.km')} />
          {hasEnd && <WholeNumberField editor={editor} name="endKm" label={t('closing.km')} />}
        </FieldRow>
      )}
      <MomentField {...field} name="startedAt" label={t('closing.start')} />
      {!closes && <MomentField {...field} name="arrivedAt" label={t('myJobs.arrived')} />}
      {!closes && <MomentField {...field} name="boardedAt" label={t('myJobs.onBoard')} />}
      {hasEnd && <MomentField {...field} name="closedAt" label={t('closing.end')} />}
      {hasEnd && job.paymentMethod !== 'invoice' && (
        <AmountField editor={editor} name="receivedCents" label={t('record.received')} />
      )}
      {hasEnd && (
        <ToggleField editor={editor} name="noShow" label={t('closing.noShow')} hint={t('closing.noShowHint')} />
      )}
    </FormSheet>
  );
}
