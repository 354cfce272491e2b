import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '@berlina/domain/core/palette';

import { usePreference } from './use-services';

export const PaletteContext = createContext<Palette>(lightPalette);

/** Light or dark, as the user or the system chose. */
export function useAppPalette(): Palette {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkPalette : lightPalette;
}

/** The colours here: the app's, unless a card such as the navy one sets its own. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
