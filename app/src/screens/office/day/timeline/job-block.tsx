import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { awaitsReading } from '@berlina/domain/planning/overview';
import type { Placed } from '@berlina/domain/planning/timeline';

import { Button } from '@/components/common/button';
import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { statusLooks } from '@/components/jobs/status-chip';
import { shortRoute } from '@/components/planning/short-route';
import { radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

import { BLOCK_HEIGHT, topOf, xOf } from './measures';

interface Props extends Placed<OfficeJob> {
  isLate: boolean;
  onAssign: (jobId: string) => void;
}

export const JobBlock = memo(function JobBlock({ job, start, minutes, track, isLate, onAssign }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const navigation = useNavigation();
  const { tone, icon } = statusLooks[job.status];
  const time = clockOf(job.pickupAt);
  const route = shortRoute(job, t);
  const flag = (
    [
      { applies: job.needsReview, icon: 'file-compare', text: 'record.needsReview' },
      { applies: isLate, icon: 'clock-alert-outline', text: 'day.notStarted' },
      { applies: awaitsReading(job), icon: 'bell-outline', text: 'day.notSeen' },
    ] as const
  ).find(({ applies }) => applies);
  const words = [time, route, job.driverName, job.vehiclePlate, t(`job.status.${job.status}`), flag && t(flag.text)];
  const place = { left: xOf(start), top: topOf(track), width: xOf(minutes) - 2 };
  const fill = palette[`${tone}Tint`];

  return (
    <View style={[styles.block, place, { backgroundColor: fill, borderColor: flag ? palette.warningLine : fill }]}>
      <Touchable
        aria-label={words.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
        style={styles.summary}
      >
        <View style={styles.time}>
          <Text variant="smallStrong" colour={tone} maxFontSizeMultiplier={1.3} style={styles.whole}>
            {time}
          </Text>
          <Icon name={flag?.icon ?? icon} size={14} colour={flag ? 'warning' : tone} />
        </View>
        <Text variant="caption" colour={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {flag && (job.needsReview || isLate) ? t(flag.text) : route}
        </Text>
      </Touchable>
      {job.status === 'unassigned' && (
        <Button
          round
          writes
          look="surface"
          icon="account-plus-outline"
          label={t('assign.jobAt', { time })}
          onPress={() => onAssign(job.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    height: BLOCK_HEIGHT,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.banner,
  },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 10, borderRadius: radius.banner },
  time: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  whole: { flexShrink: 0 },
});
