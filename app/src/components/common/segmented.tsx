import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { height, radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Text } from './text';
import { Touchable } from './touchable';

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
                style={styles.target}
              >
                <View style={[styles.option, isChosen && { backgroundColor: palette.ink }]}>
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
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
});
