import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { height, radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Text } from './text';
import { Touchable } from './touchable';

/** Below this window width, four options no longer fit in a row with their usual padding. */
const COMPACT_BELOW = 360;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** An answer in a form, rather than tabs over a list. */
  answer?: boolean;
}

export function Segmented<Value>({ label, options, value, onChange, answer }: Props<Value>): ReactElement {
  const palette = usePalette();
  const isCrowded = useWindowDimensions().width < COMPACT_BELOW && options.length > 3;
  return (
    <View style={[styles.track, { backgroundColor: answer ? palette.neutralTint : palette.surface }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={answer ? styles.fitted : styles.fill}
      >
        <View
          role={answer ? 'radiogroup' : 'tablist'}
          aria-label={label}
          style={[styles.options, answer && styles.fitted]}
        >
          {options.map((option) => {
            const isChosen = option.value === value;
            const state = answer
              ? ({ role: 'radio', 'aria-checked': isChosen } as const)
              : ({ role: 'tab', 'aria-selected': isChosen } as const);
            return (
              <Touchable
                key={String(option.value)}
                {...state}
                onPress={() => onChange(option.value)}
                style={[styles.target, isCrowded && answer && styles.halfWidth]}
              >
                <View
                  style={[styles.option, isCrowded && styles.compact, isChosen && { backgroundColor: palette.ink }]}
                >
                  <Text
                    variant={isChosen ? 'smallStrong' : 'small'}
                    colour={isChosen ? 'surface' : 'secondary'}
                    numberOfLines={1}
                  >
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  // Tabs scroll sideways, but every answer must be in sight.
  fitted: { width: '100%', flexWrap: 'wrap' },
  options: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  target: { flexGrow: 1, minHeight: height.touch, paddingVertical: space.xs, borderRadius: radius.pill },
  halfWidth: { flexBasis: '50%' },
  compact: { paddingHorizontal: space.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
});
