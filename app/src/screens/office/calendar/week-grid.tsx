import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockOf, weekOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useJobsOfDay } from '@/api/jobs';
import { Card } from '@/components/common/card';
import { Row, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { statusLooks } from '@/components/jobs/status-chip';
import { shortRoute } from '@/components/planning/short-route';
import { WeekStrip } from '@/components/planning/week-strip';
import { space } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

const MAX_SHOWN = 30;

function WeekJob({ job, isColumn }: { job: OfficeJob; isColumn: boolean }): ReactElement {
  const t = useTranslate();
  const { tone } = statusLooks[job.status];
  const lacking = job.status === 'unassigned' && t('job.status.unassigned');
  const crew = [lacking, job.driverName, job.vehiclePlate, job.supplierName]
    .filter(Boolean)
    .join(isColumn ? '\n' : ', ');

  return (
    <View style={[styles.job, !isColumn && styles.jobLine, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Text variant="smallStrong" colour={tone} figures style={styles.time}>
        {clockOf(job.pickupAt)}
      </Text>
      <Stack gap="none" grow={!isColumn}>
        <Text variant={isColumn ? 'captionStrong' : 'smallStrong'} colour={tone} numberOfLines={3}>
          {crew}
        </Text>
        <Text variant="caption" colour={tone} numberOfLines={1}>
          {shortRoute(job, t)}
        </Text>
      </Stack>
    </View>
  );
}

function WeekDay({ day, isColumn, onPress }: { day: string; isColumn: boolean; onPress: () => void }): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const formats = useFormats();
  const isToday = useToday() === day;
  const { data, error } = useJobsOfDay(day, useIsFocused());
  const jobs = data?.filter(({ status }) => status !== 'cancelled');
  const hidden = (jobs?.length ?? 0) - MAX_SHOWN;
  const wait = error ? explain(error) : t('common.loading');

  return (
    <Card outline={isToday ? 'goldFill' : undefined} onPress={onPress} style={[styles.day, isColumn && styles.column]}>
      <View style={[styles.heading, !isColumn && styles.headingLine]}>
        <Text variant="strong">{formats.day(day, 'short')}</Text>
        <Text variant="small" colour="secondary">
          {jobs ? t('job.count', { count: jobs.length }) : wait}
        </Text>
      </View>
      {jobs?.slice(0, MAX_SHOWN).map((job) => (
        <WeekJob key={job.id} job={job} isColumn={isColumn} />
      ))}
      {hidden > 0 && (
        <Text variant="smallStrong" colour="gold" centred>
          {t('calendar.more', { count: hidden })}
        </Text>
      )}
    </Card>
  );
}

/** Each day's jobs with their driver and vehicle: side by side on a wide screen, one under the other on a phone. */
export function WeekGrid({ week, onPick }: { week: string; onPick: (day: string) => void }): ReactElement {
  const isWide = useWide();
  const days = weekOf(week).map((day) => <WeekDay key={day} day={day} isColumn={isWide} onPress={() => onPick(day)} />);

  return isWide ? (
    <Row gap="sm" style={styles.columns}>
      {days}
    </Row>
  ) : (
    <>
      <WeekStrip week={week} onPick={onPick} />
      {days}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch', minHeight: 400 },
  day: { gap: space.xs, padding: space.sm },
  column: { flex: 1, minWidth: 0 },
  heading: { padding: space.sm },
  headingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  job: { paddingHorizontal: 10, paddingVertical: space.sm, borderRadius: 16 },
  jobLine: { flexDirection: 'row', gap: space.md },
  time: { flexShrink: 0 },
});
