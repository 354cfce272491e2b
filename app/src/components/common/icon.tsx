import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColourName } from '@berlina/domain/core/palette';

import { usePalette } from '@/hooks/use-palette';

/** Write each name out in full: the browser's build keeps only the icons that it finds in the source. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function iconFont(url?: string): typeof MaterialCommunityIcons.font {
  return url ? { [MaterialCommunityIcons.getFontFamily()]: url } : MaterialCommunityIcons.font;
}

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

export function Icon({ name, size = 20, colour = 'ink' }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
