/** The colours of Berlina, shared by the app, web pages, mails and documents. */
export const lightPalette = {
  background: '#F6F6F4',
  surface: '#FFFFFF',
  hero: '#0D1A2B',
  ink: '#14202E',
  secondary: '#5B6573',
  divider: '#E4E6EA',
  outline: '#858E9A',
  buttonBorder: '#D9DCE2',
  scrim: 'rgba(8, 16, 27, 0.5)',
  goldFill: '#C6A15B',
  onGold: '#14202E',
  gold: '#7D5F1E',
  goldTint: '#F5EEDF',
  warning: '#8A4B00',
  warningTint: '#FFE9C7',
  warningLine: '#E8920C',
  info: '#1D4FB8',
  infoTint: '#E3ECFD',
  success: '#17663A',
  successTint: '#DDF3E4',
  neutral: '#4A5462',
  neutralTint: '#E9EBEE',
  danger: '#B3261E',
  dangerTint: '#FCE4E1',
};

export type Palette = typeof lightPalette;
export type ColourName = keyof Palette;

/** A colour that has a tint to stand on. */
export type Tone = 'gold' | 'warning' | 'info' | 'success' | 'neutral' | 'danger';

export const darkPalette: Palette = {
  background: '#08101B',
  surface: '#111E2F',
  hero: '#182A42',
  ink: '#F5F7FA',
  secondary: '#A5B0BF',
  divider: '#243244',
  outline: '#66758A',
  buttonBorder: '#3A4A60',
  scrim: 'rgba(0, 0, 0, 0.65)',
  goldFill: '#C6A15B',
  onGold: '#14202E',
  gold: '#D9B878',
  goldTint: '#2B2F34',
  warning: '#FFC670',
  warningTint: '#3D2E14',
  warningLine: '#C98A2B',
  info: '#9DBEFF',
  infoTint: '#18305A',
  success: '#7FDBA3',
  successTint: '#12382A',
  neutral: '#B9C2CE',
  neutralTint: '#243244',
  danger: '#FFA59C',
  dangerTint: '#47201F',
};
