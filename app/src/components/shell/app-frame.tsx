import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { darkPalette } from '@berlina/domain/core/palette';

import { OverlayHost } from '@/components/common/overlay-host';
import { paperTheme } from '@/constants/library-themes';
import { PaletteContext, useAppPalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';

import { CrashGuard } from './crash-guard';

export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const palette = useAppPalette();
  const theme = useMemo(() => paperTheme(palette), [palette]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: palette.background }}>
      <QueryClientProvider client={useServices().replies}>
        <PaletteContext value={palette}>
          <ThemeProvider theme={theme}>
            <StatusBar style={palette === darkPalette ? 'light' : 'dark'} />
            <CrashGuard>{children}</CrashGuard>
            <OverlayHost />
          </ThemeProvider>
        </PaletteContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
