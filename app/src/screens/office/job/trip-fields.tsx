import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/card';
import { Fact } from '@/components/common/facts';
import { FieldRow } from '@/components/forms/field-groups';
import { WholeNumberField } from '@/components/forms/number-fields';
import { DateField, TimeField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { EntryField } from '@/components/registries/entry-picker';
import { useTimeWords } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';

import { PlaceField, StopFields } from './place-fields';
import type { JobFieldsProps } from './use-job-editor';

export function TripFields({ editor, job }: JobFieldsProps): ReactElement {
  const t = useTranslate();
  const { duration } = useTimeWords();
  const minutes = useWatch({ control: editor.form.control, name: 'durationMinutes' });

  return (
    <Card>
      {job?.invoiceId ? (
        <Fact fullWidth label={t('job.client')} value={job.clientName} />
      ) : (
        <EntryField
          editor={editor}
          name="clientId"
          registry="clients"
          knownTitle={job?.clientName}
          label={t('job.client')}
        />
      )}
      <FieldRow>
        <DateField editor={editor} name="date" label={t('editor.date')} />
        <TimeField editor={editor} name="time" label={t('editor.time')} />
      </FieldRow>
      <PlaceField editor={editor} end="pickup" />
      <StopFields editor={editor}>
        <PlaceField editor={editor} end="dropoff" />
      </StopFields>
      <FieldRow>
        <TextField editor={editor} name="flightNumber" kind="code" label={t('job.flight')} />
        <WholeNumberField
          editor={editor}
          name="durationMinutes"
          label={t('editor.field.durationMinutes')}
          unit="min"
          hint={minutes && minutes >= 60 ? duration(minutes) : undefined}
        />
      </FieldRow>
    </Card>
  );
}
