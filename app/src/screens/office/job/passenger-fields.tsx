import { type ReactElement, useState } from 'react';

import { formatPhone } from '@berlina/domain/core/phone';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { Passenger } from '@berlina/domain/registries/schemas';

import { useEntry } from '@/api/registries';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { CallButton } from '@/components/common/call-button';
import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { WholeNumberField } from '@/components/forms/number-fields';
import { usePickerField } from '@/components/forms/picker-fields';
import { EntryPicker } from '@/components/registries/entry-picker';
import { useTranslate } from '@/hooks/use-translate';

import type { JobDraft } from './draft';
import type { JobFieldsProps } from './use-job-editor';

function PassengerRow({ id, job, onRemove }: { id: string; job?: OfficeJob; onRemove: () => void }): ReactElement {
  const t = useTranslate();
  const onJob = job?.passengers.find((passenger) => passenger.id === id);
  const { data: fetched } = useEntry('passengers', onJob ? null : id);
  const { name = '…', phone } = onJob ?? fetched ?? {};

  return (
    <ListRow title={name} detail={phone && formatPhone(phone)}>
      <CallButton name={name} phone={phone} />
      <Button round look="quiet" icon="close" label={t('editor.removePassenger', { name })} onPress={onRemove} />
    </ListRow>
  );
}

export function PassengerFields({ editor, job }: JobFieldsProps): ReactElement {
  const t = useTranslate();
  const { getValues } = editor.form;
  const [isAdding, setAdding] = useState(false);
  const { value, choose, box } = usePickerField<JobDraft, string[]>({
    editor,
    name: 'passengerIds',
    label: t('editor.addPassenger'),
  });
  const ids = value ?? [];

  function add(passenger: Passenger): void {
    const passengerIds = [...new Set([...ids, passenger.id])];
    editor.fill({
      passengerIds,
      passengerCount: Math.max(Number(getValues('passengerCount')) || 1, passengerIds.length),
      clientId: getValues('clientId') || (passenger.clientId ?? ''),
    });
  }

  return (
    <Card>
      <WholeNumberField editor={editor} name="passengerCount" label={t('job.passengers')} />
      {ids.map((id) => (
        <PassengerRow key={id} id={id} job={job} onRemove={() => choose(ids.filter((other) => other !== id))} />
      ))}
      {box.error ? <Banner tone="danger" message={box.error} /> : null}
      <Button look="tinted" icon="account-plus-outline" label={box.label} onPress={() => setAdding(true)} />
      {isAdding && (
        <EntryPicker
          registry="passengers"
          title={box.label}
          clientId={getValues('clientId') || null}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
