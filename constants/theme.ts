import tokens from './tokens.json';

export const { colors, fonts, fontSizes, radii, sizes, shadows } = tokens;

export type ColorName = keyof typeof colors;

export const ILLUSTRATION_FILLS = ['peach', 'mint', 'rose', 'sky', 'cream', 'lilac'] as const;

/** Cairo clips the dots and hamza of Arabic letters below this ratio. */
export const LINE_HEIGHT_RATIO = 1.75;
export const MAX_FONT_SCALE = 1.3;

export const PRESSED_SCALE = 0.97;
export const FAST_SPRING = { duration: 180, dampingRatio: 1 };
export const ENTRANCE_DURATION_MS = 260;
