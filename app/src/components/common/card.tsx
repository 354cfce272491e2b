import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColourName, darkPalette } from '@berlina/domain/core/palette';

import { radius, space } from '@/constants/layout';
import { PaletteContext, usePalette } from '@/hooks/use-palette';

import { Touchable } from './touchable';

interface Props extends PropsWithChildren {
  onPress?: () => void;
  /** Makes it stand out: `warningLine` where it needs a person, `goldFill` where it is selected. */
  outline?: ColourName;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, outline, style, children }: Props): ReactElement {
  const palette = usePalette();
  const look = [styles.card, { backgroundColor: palette.surface, borderColor: palette[outline ?? 'surface'] }, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

/** The navy card. Whatever is inside takes the dark colours. */
export function HeroCard({ style, children }: Pick<Props, 'style' | 'children'>): ReactElement {
  const { hero } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: hero, borderColor: hero }, style]}>
      <PaletteContext value={darkPalette}>{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg - 1, borderWidth: 1, borderRadius: radius.card },
});
