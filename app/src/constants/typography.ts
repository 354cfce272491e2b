import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';

export const fontFiles = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold };

export const typeface = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
} as const;

export const typeScale = {
  display: { fontSize: 40, lineHeight: 44, fontFamily: typeface.semibold },
  title: { fontSize: 28, lineHeight: 36, fontFamily: typeface.medium },
  time: { fontSize: 22, lineHeight: 28, fontFamily: typeface.semibold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: typeface.medium },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: typeface.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: typeface.regular },
  smallStrong: { fontSize: 14, lineHeight: 20, fontFamily: typeface.medium },
  small: { fontSize: 14, lineHeight: 20, fontFamily: typeface.regular },
  captionStrong: { fontSize: 12, lineHeight: 16, fontFamily: typeface.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: typeface.regular },
} as const;
