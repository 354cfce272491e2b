import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/layout';
import { MonthGrid } from '@/components/common/month-grid';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, space } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

import { useDaySummary } from './use-day-summary';

interface Props {
  month: string;
  /** Has room for words beside the figures. */
  large?: boolean;
  onPick: (day: string) => void;
}

function CountedDay({
  day,
  isToday,
  large,
  onPick,
}: Omit<Props, 'month'> & { day: string; isToday: boolean }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { count, label } = useDaySummary(day);
  const { jobs = 0, unassigned = 0 } = count ?? {};
  const isFilled = isToday && !large;
  const tone = unassigned > 0 && !large ? 'warning' : 'neutral';
  const figure = { variant: 'captionStrong', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        large && [styles.large, { borderColor: isToday ? palette.goldFill : palette.divider }],
        isFilled && { backgroundColor: palette.ink },
      ]}
    >
      <Text variant={large ? 'heading' : 'strong'} colour={isFilled ? 'surface' : 'ink'} maxFontSizeMultiplier={1.4}>
        {Number(day.slice(8))}
      </Text>
      {jobs > 0 && (
        <Row gap="none" style={[styles.count, { backgroundColor: palette[`${tone}Tint`] }]}>
          <Text {...figure} colour={tone}>
            {large ? t('job.count', { count: jobs }) : jobs}
          </Text>
          {tone === 'warning' && jobs < 100 && <Icon name="exclamation-thick" size={10} colour="warning" />}
        </Row>
      )}
      {large && unassigned > 0 && (
        <Row style={[styles.count, { backgroundColor: palette.warningTint }]}>
          <Text {...figure} colour="warning">
            {t('attention.unassigned', { count: unassigned })}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

/** A month with each day's count of jobs, in amber where some are unassigned. */
export function MonthOfCounts({ month, ...cell }: Props): ReactElement {
  const today = useToday();
  return <MonthGrid month={month} renderDay={(day) => <CountedDay day={day} isToday={day === today} {...cell} />} />;
}

const styles = StyleSheet.create({
  day: { width: '100%', minHeight: 56, alignItems: 'center', gap: 2, paddingTop: 6, borderRadius: radius.banner },
  large: { width: '97%', minHeight: 104, alignItems: 'flex-start', gap: space.xs, padding: space.sm, borderWidth: 1 },
  count: {
    minWidth: 24,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
