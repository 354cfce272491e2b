import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type Choice, ChoiceSheet } from '@/components/common/choice-sheet';
import { DateSheet } from '@/components/common/date-sheet';
import { type Option, Segmented } from '@/components/common/segmented';
import { Toggle } from '@/components/common/toggle';
import { useDevice } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';

import { FieldFrame } from './field-frame';
import { PickerBox } from './picker-box';
import { type FieldProps, useField } from './use-field';

export type PickerFieldProps<Typed extends FieldValues> = FieldProps<Typed> & { optional?: boolean };

interface PickerState<Value> {
  value: Value | null;
  choose: (value: Value) => void;
  /** To spread on a `PickerBox`. */
  box: { label: string; hint?: string; error?: string; onClear?: () => void };
}

export function usePickerField<Typed extends FieldValues, Value = string>(
  props: PickerFieldProps<Typed>,
): PickerState<Value> {
  const { field, error } = useField(props);
  const onClear = props.optional ? () => field.onChange(null) : undefined;
  return {
    value: field.value ?? null,
    choose: field.onChange,
    box: { label: props.label, hint: props.hint, error, onClear },
  };
}

export function ChoiceField<Typed extends FieldValues, Value>(
  props: PickerFieldProps<Typed> & { choices: readonly Choice<Value>[] },
): ReactElement {
  const { value, choose, box } = usePickerField<Typed, Value>(props);
  return (
    <PickerBox
      {...box}
      shown={props.choices.find((choice) => choice.value === value)?.label}
      renderPicker={(close) => (
        <ChoiceSheet title={box.label} choices={props.choices} value={value} onChoose={choose} onClose={close} />
      )}
    />
  );
}

/** Holds a calendar day: 2027-01-14. */
export function DateField<Typed extends FieldValues>(props: PickerFieldProps<Typed>): ReactElement {
  const formats = useFormats();
  const { value, choose, box } = usePickerField(props);
  return (
    <PickerBox
      {...box}
      icon="calendar-blank-outline"
      shown={value && formats.day(value)}
      renderPicker={(close) => <DateSheet title={box.label} value={value} onPick={choose} onClose={close} />}
    />
  );
}

/** Holds a time on the 24-hour clock: 14:30. */
export function TimeField<Typed extends FieldValues>(props: PickerFieldProps<Typed>): ReactElement {
  const { ClockPicker } = useDevice();
  const { value, choose, box } = usePickerField(props);
  return (
    <PickerBox
      {...box}
      icon="clock-outline"
      shown={value}
      renderPicker={(close) => <ClockPicker title={box.label} value={value} onPick={choose} onClose={close} />}
    />
  );
}

/** For two to four short options, all in sight. */
export function SegmentedField<Typed extends FieldValues, Value>(
  props: FieldProps<Typed> & { options: readonly Option<Value>[] },
): ReactElement {
  const { value, choose, box } = usePickerField<Typed, Value>(props);
  return (
    <FieldFrame {...box}>
      <Segmented answer label={box.label} options={props.options} value={value} onChange={choose} />
    </FieldFrame>
  );
}

export function ToggleField<Typed extends FieldValues>(props: FieldProps<Typed>): ReactElement {
  const { value, choose } = usePickerField<Typed, boolean>(props);
  return <Toggle label={props.label} detail={props.hint} value={value ?? false} onChange={choose} />;
}
