import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { type Absence, absenceForm } from '@berlina/domain/planning/absences';
import { createAbsence, updateAbsence } from '@berlina/domain/planning/endpoints';

import { useWrite } from '@/api/hooks';
import { useFleet } from '@/api/planning';
import { useAssignableMembers } from '@/api/team';
import { type Choice, ChoiceSheet } from '@/components/common/choice-sheet';
import { FieldRow } from '@/components/forms/field-groups';
import { FormSheet } from '@/components/forms/form-frames';
import { PickerBox } from '@/components/forms/picker-box';
import { DateField, SegmentedField, usePickerField } from '@/components/forms/picker-fields';
import { useEditor } from '@/components/forms/use-editor';
import { useToday } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';

const DRIVER_REASONS = ['sick', 'leave', 'other'] as const;
const VEHICLE_REASONS = ['workshop', 'other'] as const;

interface Props {
  /** The one to change. Without it, a new one is made. */
  absence?: Absence;
  onSaved?: (absence: Absence) => void;
  onClose: () => void;
}

export function AbsenceSheet({ absence, onSaved, onClose }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const members = useAssignableMembers();
  const { data: fleet = [] } = useFleet();
  const create = useWrite(createAbsence);
  const update = useWrite(updateAbsence);

  const editor = useEditor({
    schema: absenceForm,
    values: absence ?? { driverId: null, vehicleId: null, firstDay: today, lastDay: today, reason: 'sick' },
    save: (body) => (absence ? update.mutateAsync({ params: { id: absence.id }, body }) : create.mutateAsync({ body })),
    onSaved: (saved: Absence) => {
      onClose();
      onSaved?.(saved);
    },
  });
  const { control, setValue } = editor.form;
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const { value: driverId, box } = usePickerField({ editor, name: 'driverId', label: t('away.subject') });
  const subjectId = driverId ?? vehicleId;

  const choices: Choice<string>[] = [
    ...members.map(({ id, name }) => ({ value: id, label: name, icon: 'account-outline' as const })),
    ...fleet.map(({ id, plate, model }) => ({ value: id, label: plate, detail: model, icon: 'car-outline' as const })),
  ];

  function chooseSubject(id: string): void {
    const isVehicle = fleet.some((vehicle) => vehicle.id === id);
    if (isVehicle !== Boolean(vehicleId)) setValue('reason', isVehicle ? 'workshop' : 'sick');
    setValue('vehicleId', isVehicle ? id : null, { shouldDirty: true });
    setValue('driverId', isVehicle ? null : id, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet title={t(absence ? 'away.edit' : 'away.add')} editor={editor} onClose={onClose}>
      <PickerBox
        {...box}
        shown={choices.find(({ value }) => value === subjectId)?.label ?? absence?.name}
        renderPicker={(close) => (
          <ChoiceSheet title={box.label} choices={choices} value={subjectId} onChoose={chooseSubject} onClose={close} />
        )}
      />
      <FieldRow>
        <DateField editor={editor} name="firstDay" label={t('away.firstDay')} />
        <DateField editor={editor} name="lastDay" label={t('away.lastDay')} />
      </FieldRow>
      <SegmentedField
        editor={editor}
        name="reason"
        label={t('away.why')}
        options={(vehicleId ? VEHICLE_REASONS : DRIVER_REASONS).map((value) => ({
          value,
          label: t(`away.reason.${value}`),
        }))}
      />
    </FormSheet>
  );
}
