import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { useTranslate } from '@/hooks/use-translate';

import { HOUR_WIDTH, LABEL_WIDTH } from './measures';

const HOURS_PER_MARK = 2;
const HOURS_PER_STEP = 6;
const MARKS = Array.from({ length: 13 }, (_, index) => `${String(index * HOURS_PER_MARK).padStart(2, '0')}:00`);

interface Props {
  scrollX: Animated.Value;
  /** A mouse has no easy way to scroll sideways. */
  onStep: (hours: number) => void;
}

/** The hours, which stay on top and follow the lanes sideways. */
export function HourRuler({ scrollX, onStep }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Row gap="none">
      <Row gap="none" style={styles.corner}>
        <Button round look="quiet" icon="arrow-left" label={t('day.earlier')} onPress={() => onStep(-HOURS_PER_STEP)} />
        <Button round look="quiet" icon="arrow-right" label={t('day.later')} onPress={() => onStep(HOURS_PER_STEP)} />
      </Row>
      <View aria-hidden style={styles.window}>
        <Animated.View style={[styles.marks, { transform: [{ translateX: Animated.multiply(scrollX, -1) }] }]}>
          {MARKS.map((mark) => (
            <Text key={mark} variant="caption" colour="secondary" style={styles.mark}>
              {mark}
            </Text>
          ))}
        </Animated.View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: { width: LABEL_WIDTH },
  window: { flex: 1, overflow: 'hidden' },
  marks: { flexDirection: 'row', width: MARKS.length * HOURS_PER_MARK * HOUR_WIDTH },
  mark: { width: HOURS_PER_MARK * HOUR_WIDTH },
});
