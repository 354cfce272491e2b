import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { monthOf, shiftDay, shiftMonth, weekOf } from '@berlina/domain/core/time';

import { useMonthCounts } from '@/api/planning';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row, Stack } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';
import { SettingsShortcut } from '@/components/common/screen-header';
import { Segmented } from '@/components/common/segmented';
import { AwayCard, MarkAwayButton } from '@/components/planning/away-card';
import { MonthOfCounts } from '@/components/planning/month-of-counts';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { WeekGrid } from './week-grid';

const SPANS = ['week', 'month'] as const;

function Month({ month, onPick }: { month: string; onPick: (day: string) => void }): ReactElement {
  const counts = useMonthCounts(month);
  const grid = <MonthOfCounts month={month} large={useWide()} onPick={onPick} />;
  // The days show while their counts load, but counts that failed must not pass for an empty month.
  return <Card style={styles.month}>{counts.error ? <Loaded query={counts}>{() => grid}</Loaded> : grid}</Card>;
}

export function CalendarScreen(): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const navigation = useNavigation();
  const isWide = useWide();
  const today = useToday();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('month');
  const [movedTo, setMovedTo] = useState<string | null>(null);

  const day = movedTo ?? today;
  const month = monthOf(day);
  const isWeek = span === 'week';
  const [monday = day] = weekOf(day);
  const weekName = [monday, shiftDay(monday, 6)].map((end) => formats.day(end, 'short')).join(' – ');
  const showsToday = isWeek ? weekOf(day).includes(today) : today.startsWith(month);

  const openDay = (date: string): void => navigation.navigate('OfficeTabs', { screen: 'Day', params: { date } });
  const step = (by: number) => () => setMovedTo(isWeek ? shiftDay(day, 7 * by) : `${shiftMonth(month, by)}-01`);
  const previous = t(isWeek ? 'calendar.previousWeek' : 'common.previousMonth');
  const next = t(isWeek ? 'calendar.nextWeek' : 'common.nextMonth');
  const options = SPANS.map((value) => ({ value, label: t(`calendar.${value}`) }));

  const controls = (
    <Row gap="sm">
      <Button round look="surface" icon="chevron-left" label={previous} onPress={step(-1)} />
      <Stack grow={!isWide}>
        <Segmented label={t('calendar.span')} options={options} value={span} onChange={setSpan} />
      </Stack>
      <Button round look="surface" icon="chevron-right" label={next} onPress={step(1)} />
    </Row>
  );
  const actions = (
    <>
      {!showsToday && (
        <Button
          round={!isWide}
          look="surface"
          icon="calendar-today-outline"
          label={t('common.today')}
          onPress={() => setMovedTo(null)}
        />
      )}
      {isWide && controls}
      {isWide && <MarkAwayButton round />}
      <SettingsShortcut />
    </>
  );

  return (
    <Screen
      overline={isWeek ? weekName : formats.day(day, 'month')}
      title={t('tabs.Calendar')}
      actions={actions}
      fullWidth
    >
      {!isWide && controls}
      {isWeek ? <WeekGrid week={day} onPick={openDay} /> : <Month month={month} onPick={openDay} />}
      <AwayCard />
    </Screen>
  );
}

// The grid has a margin of its own, and on a small phone each day needs all the width there is.
const styles = StyleSheet.create({ month: { paddingHorizontal: 2 } });
