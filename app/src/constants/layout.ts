export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { banner: 16, card: 24, pill: 999 } as const;

export const height = { mainButton: 56, input: 52, button: 48, touch: 44 } as const;

/** From this width the office gets its sidebar, and sheets become dialogs. */
export const WIDE_FROM = 900;
export const READING_WIDTH = 720;
export const MOTION_MS = 200;
