import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { paperTheme } from '@/constants/library-themes';
import { PaletteContext, usePalette } from '@/hooks/use-palette';

/** Turns the field inside it amber. The field stays mounted either way, so it keeps the keyboard as it fills. */
export function InAmber({ when, children }: PropsWithChildren<{ when: boolean }>): ReactElement {
  const usual = usePalette();
  const { palette, theme } = useMemo(() => {
    const amber = { surface: usual.warningTint, outline: usual.warningLine, secondary: usual.warning };
    const colours = when ? { ...usual, ...amber } : usual;
    return { palette: colours, theme: paperTheme(colours) };
  }, [usual, when]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
