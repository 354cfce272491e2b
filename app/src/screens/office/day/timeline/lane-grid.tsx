import { type ReactElement, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { dayOf, toWallTime } from '@berlina/domain/core/time';
import { isLate } from '@berlina/domain/planning/overview';
import { minuteOfDay } from '@berlina/domain/planning/timeline';

import { useNow } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useSignedIn } from '@/hooks/use-signed-in';

import { HourRuler } from './hour-ruler';
import { JobBlock } from './job-block';
import { LaneLabel } from './lane-label';
import { HOUR_WIDTH, LABEL_WIDTH, xOf } from './measures';
import type { Lane } from './use-lanes';

const MORNING = 6 * 60;
const SHOWN_BEFORE_NOW = 5 * 60;

interface Props {
  date: string;
  lanes: Lane[];
  onAssign: (jobId: string) => void;
}

export function LaneGrid({ date, lanes, onAssign }: Props): ReactElement {
  const palette = usePalette();
  const now = useNow();
  const wallNow = toWallTime(now, useSignedIn().company.timeZone);
  const nowMinute = dayOf(wallNow) === date ? minuteOfDay(wallNow) : null;
  const hours = useRef<ScrollView>(null);
  const offset = useRef<number | null>(null);
  const [scrollX] = useState(() => new Animated.Value(0));

  const blocks = lanes.flatMap((lane) => lane.blocks);
  const width = xOf(Math.max(25 * 60, ...blocks.map(({ start, minutes }) => start + minutes)));
  const firstPickup = blocks.length > 0 ? Math.min(...blocks.map(({ start }) => start)) : MORNING;
  const opensAt = Math.max(0, nowMinute === null ? firstPickup : nowMinute - SHOWN_BEFORE_NOW);
  const ruled = ({ height }: Lane): ViewStyle => ({ height, borderTopWidth: 1, borderColor: palette.divider });

  return (
    <>
      <HourRuler
        scrollX={scrollX}
        onStep={(step) => hours.current?.scrollTo({ x: (offset.current ?? 0) + step * HOUR_WIDTH })}
      />
      <ScrollView contentContainerStyle={styles.columns}>
        <View style={[styles.labels, { borderColor: palette.divider }]}>
          {lanes.map((lane) => (
            <View key={lane.id} style={ruled(lane)}>
              <LaneLabel lane={lane} />
            </View>
          ))}
        </View>
        <ScrollView
          ref={hours}
          horizontal
          tabIndex={0}
          scrollEventThrottle={1}
          onContentSizeChange={() =>
            hours.current?.scrollTo({ x: offset.current ?? xOf(opensAt - (opensAt % 120)), animated: false })
          }
          onScroll={({ nativeEvent: { contentOffset } }) => {
            offset.current = contentOffset.x;
            scrollX.setValue(contentOffset.x);
          }}
        >
          <View style={{ width }}>
            {nowMinute !== null && (
              <View style={[styles.now, { left: xOf(nowMinute), backgroundColor: palette.goldFill }]} />
            )}
            {lanes.map((lane) => (
              <View key={lane.id} style={ruled(lane)}>
                {lane.blocks.map((block) => (
                  <JobBlock key={block.job.id} {...block} isLate={isLate(block.job, now)} onAssign={onAssign} />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  labels: { width: LABEL_WIDTH, borderRightWidth: 1 },
  now: { position: 'absolute', top: 0, bottom: 0, width: 2 },
});
