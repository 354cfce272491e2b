import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { ColourName } from '@berlina/domain/core/palette';

import { typeScale } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: ColourName;
  centred?: boolean;
  /** For times, kilometres and money. */
  figures?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  centred,
  figures,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const look = [
    typeScale[variant],
    { color: usePalette()[colour] },
    centred && styles.centred,
    figures && styles.figures,
  ];
  return <NativeText {...props} style={[look, grow ? styles.grow : styles.shrink, style]} />;
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
