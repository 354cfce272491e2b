import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { monthOf, shiftDay } from '@berlina/domain/core/time';

import { height, radius } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { useAppPalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { Button } from './button';
import { MonthGrid } from './month-grid';
import { MonthStepper } from './month-stepper';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  title: string;
  value: string | null;
  onPick: (day: string) => void;
  onClose: () => void;
}

/** One tap picks a day and closes the sheet. */
export function DateSheet({ title, value, onPick, onClose }: Props): ReactElement {
  const t = useTranslate();
  const palette = useAppPalette();
  const formats = useFormats();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value || today));

  const pick = (day: string): void => {
    onClose();
    onPick(day);
  };

  const renderDay = (day: string): ReactElement => (
    <Touchable
      aria-label={formats.day(day, 'full')}
      onPress={() => pick(day)}
      style={[
        styles.day,
        day === today && { backgroundColor: palette.goldTint },
        day === value && { backgroundColor: palette.ink },
      ]}
    >
      <Text variant="strong" colour={day === value ? 'surface' : 'ink'} maxFontSizeMultiplier={1.4}>
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );

  const shortcuts = (
    <>
      <Button grow label={t('common.today')} onPress={() => pick(today)} />
      <Button grow label={t('common.tomorrow')} onPress={() => pick(shiftDay(today, 1))} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={shortcuts}>
      <MonthStepper month={month} onChange={setMonth} />
      <View style={styles.sixWeeks}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The same height for every month keeps the arrows under the thumb.
  sixWeeks: { minHeight: 304 },
  day: {
    width: '100%',
    maxWidth: 48,
    height: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
