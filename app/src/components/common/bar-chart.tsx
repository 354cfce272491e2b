import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Text } from './text';
import { Touchable } from './touchable';

const TALLEST = 72;
const SHORTEST = 4;

export interface Bar {
  key: string;
  value: number;
  /** Over the bar. */
  valueLabel?: string;
  /** Under the bar. */
  label: string;
  /** The bar in words, for screen readers. */
  description: string;
}

interface Props {
  bars: Bar[];
  selectedKey?: string;
  onSelect?: (key: string) => void;
}

export function BarChart({ bars, selectedKey, onSelect }: Props): ReactElement {
  const palette = usePalette();
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  const Column = onSelect ? Touchable : View;

  return (
    <View style={styles.chart}>
      {bars.map(({ key, value, valueLabel, label, description }) => {
        const isLit = key === (selectedKey ?? key);
        const look = { backgroundColor: isLit ? palette.goldFill : palette.outline, opacity: isLit ? 1 : 0.45 };
        return (
          <Column
            key={key}
            accessible
            role={onSelect ? 'button' : 'img'}
            aria-label={description}
            onPress={onSelect && (() => onSelect(key))}
            style={styles.column}
          >
            {valueLabel ? (
              <Text variant="captionStrong" centred numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {valueLabel}
              </Text>
            ) : null}
            <View style={[styles.bar, look, { height: Math.max(SHORTEST, (value / highest) * TALLEST) }]} />
            <Text variant="caption" colour="secondary" centred numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', minHeight: TALLEST + 22, marginHorizontal: -space.xs },
  column: { flex: 1, justifyContent: 'flex-end', gap: 6, paddingHorizontal: space.xs },
  bar: { width: '100%', maxWidth: 64, alignSelf: 'center', borderRadius: space.sm },
});
