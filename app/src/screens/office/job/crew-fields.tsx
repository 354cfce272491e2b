import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { isOpen } from '@berlina/domain/jobs/status';

import { useEntry } from '@/api/registries';
import { useAssignableMembers } from '@/api/team';
import { Card } from '@/components/common/card';
import { Segmented } from '@/components/common/segmented';
import { AmountField } from '@/components/forms/number-fields';
import { ChoiceField } from '@/components/forms/picker-fields';
import { EntryField } from '@/components/registries/entry-picker';
import { useTranslate } from '@/hooks/use-translate';

import { CrewFacts } from './job-facts';
import type { JobFieldsProps } from './use-job-editor';

function OwnCrewFields({ editor, job }: JobFieldsProps): ReactElement {
  const t = useTranslate();
  const members = useAssignableMembers();
  const { data: vehicle } = useEntry('vehicles', useWatch({ control: editor.form.control, name: 'vehicleId' }) ?? null);

  const choices = members.map(({ id, name, role, status }) => ({
    value: id,
    label: name,
    icon: role === 'driver' ? ('steering' as const) : ('account-outline' as const),
    detail: status === 'invited' ? t('editor.invited') : null,
  }));
  // The job's own driver shows before the team has loaded, and stays after being disabled.
  if (job?.driverId && !choices.some(({ value }) => value === job.driverId)) {
    choices.unshift({ value: job.driverId, label: job.driverName ?? '', icon: 'steering', detail: null });
  }

  return (
    <>
      <ChoiceField editor={editor} name="driverId" label={t('job.driver')} choices={choices} optional />
      <EntryField
        editor={editor}
        name="vehicleId"
        registry="vehicles"
        knownTitle={job?.vehiclePlate}
        label={t('job.vehicle')}
        hint={vehicle && [vehicle.model, t('registries.seats', { count: vehicle.seats })].filter(Boolean).join(', ')}
        optional
      />
    </>
  );
}

function SupplierField({ editor, job }: JobFieldsProps): ReactElement {
  const t = useTranslate();
  const { data: supplier } = useEntry(
    'suppliers',
    useWatch({ control: editor.form.control, name: 'supplierId' }) ?? null,
  );
  const mailHint = supplier?.email
    ? t('editor.supplierMailed', { email: supplier.email })
    : t('editor.supplierNotMailed');

  return (
    <EntryField
      editor={editor}
      name="supplierId"
      registry="suppliers"
      knownTitle={job?.supplierName}
      label={t('job.supplier')}
      hint={supplier && mailHint}
      optional
    />
  );
}

export function CrewFields({ editor, job }: JobFieldsProps): ReactElement {
  const t = useTranslate();
  const { control } = editor.form;
  const [driverId, vehicleId, supplierId] = useWatch({ control, name: ['driverId', 'vehicleId', 'supplierId'] });
  const [wantsSupplier, setWantsSupplier] = useState(Boolean(supplierId));
  const isPassedOn = Boolean(supplierId) || (wantsSupplier && !driverId && !vehicleId);

  // Switching back brings back the crew that is stored, so a slip of the thumb costs nothing.
  function switchCrew(toSupplier: boolean): void {
    if (toSupplier === isPassedOn) return;
    const [own, passed] = toSupplier ? [undefined, job] : [job, undefined];
    setWantsSupplier(toSupplier);
    editor.fill({
      driverId: own?.driverId ?? null,
      vehicleId: own?.vehicleId ?? null,
      supplierId: passed?.supplierId ?? null,
      supplierCostCents: passed?.supplierCostCents ?? null,
    });
  }

  const kinds = [
    { value: false, label: t('editor.ownCrew') },
    { value: true, label: t('job.supplier') },
  ];
  const Crew = isPassedOn ? SupplierField : OwnCrewFields;

  return (
    <Card>
      {job && !isOpen(job.status) ? (
        <CrewFacts job={job} />
      ) : (
        <>
          <Segmented answer label={t('editor.crew')} options={kinds} value={isPassedOn} onChange={switchCrew} />
          <Crew editor={editor} job={job} />
        </>
      )}
      {isPassedOn && (
        <AmountField editor={editor} name="supplierCostCents" label={t('editor.field.supplierCostCents')} />
      )}
    </Card>
  );
}
