import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { Row, Rule } from '@/components/common/layout';
import { Sheet } from '@/components/common/sheet';
import { Input } from '@/components/forms/input';
import type { ClockPickerProps } from '@/device/views';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');
const HOURS = Array.from({ length: 24 }, (_, hour) => twoDigits(hour));
const MINUTES = Array.from({ length: 12 }, (_, step) => twoDigits(step * 5));

/** 9, 930, 9.30 and 09:30 are all times. */
function readClock(typed: string): string | null {
  const [, hour, minute = '00'] = /^([01]?\d|2[0-3])(?:[:.,h ]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  return hour ? `${twoDigits(hour)}:${minute}` : null;
}

/** Takes a typed time, or a tap on the hour and one on the minutes. */
export function ClockSheet({ title, value, onPick, onClose }: ClockPickerProps): ReactElement {
  const t = useTranslate();
  const [typed, setTyped] = useState(value ?? '');
  const clock = readClock(typed);
  const chosenHour = clock?.slice(0, 2);

  const pick = (picked: string | null): void => {
    if (!picked) return;
    onPick(picked);
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button tall grow look="gold" label={t('common.done')} disabled={!clock} onPress={() => pick(clock)} />}
    >
      <Input
        label={t('common.clock')}
        placeholder="14:30"
        inputMode="numeric"
        autoFocus={useWide()}
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => pick(clock)}
      />
      <Row gap="none" wrap>
        {HOURS.map((hour) => (
          <Button
            key={hour}
            look={hour === chosenHour ? 'tinted' : 'surface'}
            label={hour}
            onPress={() => setTyped(hour + (clock?.slice(2) ?? ':00'))}
            style={styles.cell}
          />
        ))}
      </Row>
      <Rule />
      <Row gap="none" wrap>
        {MINUTES.map((minute) => (
          <Button
            key={minute}
            look="plain"
            label={`:${minute}`}
            disabled={!clock}
            onPress={() => pick(`${chosenHour}:${minute}`)}
            style={styles.cell}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ cell: { width: '16.66%', minHeight: 44, paddingHorizontal: 0 } });
