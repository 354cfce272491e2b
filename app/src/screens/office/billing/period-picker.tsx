import { type ReactElement, useState } from 'react';

import { type Period, periodOfMonth } from '@berlina/domain/billing/to-invoice';
import { monthOf, shiftMonth } from '@berlina/domain/core/time';

import { DateSheet } from '@/components/common/date-sheet';
import { MonthStepper } from '@/components/common/month-stepper';
import { FieldRow } from '@/components/forms/field-groups';
import { PickerBox } from '@/components/forms/picker-box';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

/** Last month, until another period is chosen. */
export function usePeriod(): [Period, (period: Period) => void] {
  return useState(periodOfMonth(shiftMonth(monthOf(useToday()), -1)));
}

interface DayBoxProps {
  label: string;
  day: string;
  onPick: (day: string) => void;
}

export function DayBox({ label, day, onPick }: DayBoxProps): ReactElement {
  return (
    <PickerBox
      label={label}
      icon="calendar-blank-outline"
      shown={useFormats().day(day)}
      renderPicker={(close) => <DateSheet title={label} value={day} onPick={onPick} onClose={close} />}
    />
  );
}

export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  const t = useTranslate();
  const { from, to } = period;
  return (
    <>
      <MonthStepper month={monthOf(to)} onChange={(month) => onChange(periodOfMonth(month))} />
      <FieldRow>
        <DayBox
          label={t('billing.from')}
          day={from}
          onPick={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
        <DayBox
          label={t('billing.to')}
          day={to}
          onPick={(day) => onChange({ from: day < from ? day : from, to: day })}
        />
      </FieldRow>
    </>
  );
}
