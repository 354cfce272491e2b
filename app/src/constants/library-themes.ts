import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { CalendarProps } from 'react-native-calendars';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, type Palette } from '@berlina/domain/core/palette';

import { typeface } from './typography';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette === darkPalette ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: typeface.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.goldFill,
      onPrimary: palette.onGold,
      background: palette.surface,
      surface: palette.surface,
      onSurface: palette.ink,
      surfaceVariant: palette.neutralTint,
      onSurfaceVariant: palette.secondary,
      outline: palette.outline,
      error: palette.danger,
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  const medium = { fontFamily: typeface.medium, fontWeight: 'normal' } as const;
  return {
    ...DefaultTheme,
    dark: palette === darkPalette,
    fonts: { regular: { ...medium, fontFamily: typeface.regular }, medium, bold: medium, heavy: medium },
    colors: {
      primary: palette.gold,
      background: palette.background,
      card: palette.surface,
      text: palette.ink,
      border: palette.divider,
      notification: palette.goldFill,
    },
  };
}

export function calendarTheme(palette: Palette): CalendarProps['theme'] {
  return { calendarBackground: palette.surface, weekVerticalMargin: 2 };
}
