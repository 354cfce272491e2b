import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { localeOf } from '@berlina/domain/core/language';

import { Button } from '@/components/common/button';
import { Sheet } from '@/components/common/sheet';
import { useAppPalette } from '@/hooks/use-palette';
import { usePreference } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import type { ClockPickerProps } from '../views';

// The pickers want a date. On today's, the phone's own daylight saving could skip the hour.
const dateAt = (clock: string | null): Date => new Date(`2020-01-15T${clock ?? '12:00'}:00`);
const clockAt = (date: Date): string => format(date, 'HH:mm');

/** iOS: the wheel, in a sheet of ours. */
export function ClockWheel({ title, value, onPick, onClose }: ClockPickerProps): ReactElement {
  const t = useTranslate();
  const [language] = usePreference('language');
  const [date, setDate] = useState(() => dateAt(value));
  const pick = (): void => {
    onPick(clockAt(date));
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button tall grow look="gold" label={t('common.done')} onPress={pick} />}
    >
      <DateTimePicker
        accessibilityLabel={t('common.clock')}
        mode="time"
        display="spinner"
        locale={localeOf[language]}
        textColor={useAppPalette().ink}
        value={date}
        onValueChange={(_, turnedTo) => setDate(turnedTo)}
        style={styles.wheel}
      />
    </Sheet>
  );
}

/** Android: the system's dialog. The library's component would reset it at each render of the form behind. */
export function ClockDialog({ value, onPick, onClose }: ClockPickerProps): null {
  const finish = useEffectEvent((date?: Date) => {
    if (date) onPick(clockAt(date));
    onClose();
  });
  const [initial] = useState(() => dateAt(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: initial,
      onValueChange: (_, date) => finish(date),
      onDismiss: () => finish(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initial]);
  return null;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
