import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@berlina/domain/core/palette';

import { height, radius } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function IconCircle({ icon, tone = 'gold' }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Icon name={icon} colour={tone} />
    </View>
  );
}

export function Initials({ name }: { name: string }): ReactElement {
  const words = name.match(/[\p{L}\d]\S*/gu) ?? [];
  const initials = words.slice(0, 2).map(([first]) => first);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: usePalette().goldTint }]}>
      <Text variant="strong" colour="gold" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: height.touch,
    height: height.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
