import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@berlina/domain/core/palette';

import { radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A status: a colour, an icon and a word together. */
export function Chip({ tone, icon, label }: { tone: Tone; icon: IconName; label: string }): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Icon name={icon} size={14} colour={tone} />
      <Text variant="captionStrong" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { goldFill } = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: goldFill }]}>
      <Text variant="captionStrong" colour="onGold" centred numberOfLines={1} allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
});
