import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { height, radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/hooks/use-services';

/** Stands in amber where a value is missing, and leads to filling it in. */
export function GapChip({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} disabled={!useOnline()} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: usePalette().warningTint }]}>
        <Icon name="pencil-outline" size={16} colour="warning" />
        <Text variant="smallStrong" colour="warning">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Taller than it looks, for the thumb.
  target: { flexShrink: 1, minHeight: height.touch, marginVertical: -4, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
