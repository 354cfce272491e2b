import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { day } from '@berlina/domain/core/fields';
import { daysBetween, monthOf, shiftDay } from '@berlina/domain/core/time';

import { useJobsOfDay } from '@/api/jobs';
import { useStepsLeft } from '@/api/planning';
import { EmptyState } from '@/components/common/empty-state';
import { Row, Stack } from '@/components/common/layout';
import { Screen } from '@/components/common/screen';
import { SettingsShortcut } from '@/components/common/screen-header';
import { PlannedJobs } from '@/components/planning/planned-jobs';
import { WeekStrip } from '@/components/planning/week-strip';
import { useTimeWords, useToday } from '@/hooks/use-clock';
import { usePreference } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';
import type { ScreenProps } from '@/navigation/routes';

import { AttentionLine } from './attention-line';
import { DayAside } from './day-aside';
import { type DayFilter, jobsUnder, rowToOpenAt } from './day-filter';
import { DateButtons, SearchButton, ViewSwitch } from './day-tools';
import { FirstStepsCard } from './first-steps-card';
import { StatusTabs, StatusTiles } from './status-filters';
import { Timeline } from './timeline/timeline';
import { useSwipe } from './use-swipe';

/** From this width the header has room for every control, and the list for the month beside it. */
const ROOMY_FROM = 1240;

export function DayScreen({ route }: ScreenProps<'Day'>): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const navigation = useNavigation();
  const { dayName } = useTimeWords();
  const today = useToday();
  const isWide = useWide();
  const isRoomy = useWindowDimensions().width >= ROOMY_FROM;
  const [view] = usePreference('dayView');
  const [filter, setFilter] = useState<DayFilter>('all');

  const date = day.safeParse(route.params?.date).data ?? today;
  const { data: jobs, error, refetch } = useJobsOfDay(date);
  const shown = { data: useMemo(() => jobs && jobsUnder(filter, jobs), [filter, jobs]), error, refetch };
  const steps = useStepsLeft();
  const isFirstVisit = steps !== undefined && jobs?.length === 0 && (date === today || !steps.done.job);

  // Today goes without a date, so that a screen left open moves on at midnight.
  const goTo = (picked: string): void =>
    navigation.navigate('OfficeTabs', { screen: 'Day', params: picked === today ? {} : { date: picked } });
  const swipe = useSwipe((weeks) => goTo(shiftDay(date, 7 * weeks)));
  const newJob = { label: t('editor.newJob'), writes: true, onPress: () => navigation.navigate('NewJob', { date }) };
  const showAll = { label: t('day.showAll'), onPress: () => setFilter('all') };
  const empty = jobs?.length ? (
    <EmptyState icon="filter-outline" message={t('day.emptyFilter')} action={showAll} />
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      message={t('day.empty')}
      action={{ ...newJob, label: t('day.addFirst') }}
    />
  );

  const isNear = Math.abs(daysBetween(today, date)) <= 1;
  const actions = (
    <>
      <DateButtons date={date} onPick={goTo} />
      {isRoomy && <ViewSwitch />}
      <SearchButton round={!isRoomy} />
      <SettingsShortcut />
    </>
  );

  return (
    <Screen
      overline={formats.day(date, isNear ? 'full' : 'month')}
      title={isNear ? dayName(date) : `${formats.day(date, 'weekday')} ${Number(date.slice(8))}`}
      actions={actions}
      add={newJob}
      fixed
      fullWidth
    >
      <AttentionLine />
      {isWide && !isRoomy && <ViewSwitch />}
      {isWide && view !== 'list' && !isFirstVisit ? (
        <>
          <StatusTiles jobs={jobs} filter={filter} onFilter={setFilter} />
          <Timeline by={view} date={date} query={shown} />
        </>
      ) : (
        <Row grow top gap="xl">
          <Stack grow style={styles.list}>
            <View {...swipe}>
              <WeekStrip week={date} chosen={date} onPick={goTo} />
            </View>
            {!isFirstVisit && <StatusTabs jobs={jobs} filter={filter} onFilter={setFilter} />}
            <PlannedJobs
              key={date + filter}
              query={shown}
              opensAt={date === today ? rowToOpenAt(shown.data) : undefined}
              empty={isFirstVisit ? <View /> : empty}
              footer={steps && (isFirstVisit || date === today) ? <FirstStepsCard steps={steps} /> : undefined}
            />
          </Stack>
          {isRoomy && <DayAside key={monthOf(date)} date={date} onPick={goTo} />}
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { alignSelf: 'stretch' } });
