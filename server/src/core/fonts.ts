import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

function family(folder: string, name: string): Record<'normal' | 'bold', string> {
  const file = (weight: string): string => resolve(`@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`);
  return { normal: file('400Regular'), bold: file('500Medium') };
}

export const fonts = { Outfit: family('outfit', 'Outfit'), Noto: family('noto-sans', 'NotoSans') };
