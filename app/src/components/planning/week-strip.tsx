import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { weekOf } from '@berlina/domain/core/time';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, space } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';

import { useDaySummary } from './use-day-summary';

interface DayProps {
  day: string;
  isChosen: boolean;
  isToday: boolean;
  onPress: () => void;
}

function StripDay({ day, isChosen, isToday, onPress }: DayProps): ReactElement {
  const palette = usePalette();
  const { count, label, weekday } = useDaySummary(day);
  const small = { variant: 'caption', colour: isChosen ? 'surface' : 'secondary', maxFontSizeMultiplier: 1.3 } as const;

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { backgroundColor: palette.goldTint },
        isChosen && { backgroundColor: palette.ink },
      ]}
    >
      <Text {...small}>{weekday}</Text>
      <Text variant="heading" colour={isChosen ? 'surface' : 'ink'} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </Text>
      <Row gap="xs">
        <Text {...small}>{count ? count.jobs : '\u00A0'}</Text>
        {count?.unassigned ? <View style={[styles.mark, { backgroundColor: palette.warningLine }]} /> : null}
      </Row>
    </Touchable>
  );
}

interface Props {
  /** Any day of the week to show. */
  week: string;
  chosen?: string;
  onPick: (day: string) => void;
}

/** Seven days with their counts of jobs. A dot marks unassigned work. */
export function WeekStrip({ week, chosen, onPick }: Props): ReactElement {
  const today = useToday();
  return (
    <Row gap="none">
      {weekOf(week).map((day) => (
        <StripDay key={day} day={day} isChosen={day === chosen} isToday={day === today} onPress={() => onPick(day)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: 20 },
  mark: { width: 6, height: 6, borderRadius: radius.pill },
});
