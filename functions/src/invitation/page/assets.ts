import type { Typeface } from '../../../../src/domain/invitation/themes';

type WebFont = {
  /** The name of a package under `@fontsource`. */
  packageName: string;
  variant: string;
  fallback: string;
};

export const SCRIPT_PATH = '/scripts/invitation.js';
export const FONT_DIRECTORY = '/assets/fonts';

/** The `unicode-range` of each Fontsource subset that the page uses. */
export const FONT_SUBSETS = {
  vietnamese: 'U+102-103,U+110-111,U+128-129,U+168-169,U+1A0-1A1,U+1AF-1B0,U+1EA0-1EF9,U+20AB',
  latin: 'U+0-FF,U+2000-206F',
};

/** A theme uses at most two of these, which keeps a page within its size budget. */
export const WEB_FONTS: Record<Typeface, WebFont> = {
  script: { packageName: 'great-vibes', variant: '400-normal', fallback: 'serif' },
  serif: { packageName: 'playfair-display', variant: '400-normal', fallback: 'serif' },
  serifItalic: { packageName: 'playfair-display', variant: '400-italic', fallback: 'serif' },
  sans: { packageName: 'be-vietnam-pro', variant: '400-normal', fallback: 'sans-serif' },
  sansLight: { packageName: 'be-vietnam-pro', variant: '300-normal', fallback: 'sans-serif' },
};

export function getFontFileName({ packageName, variant }: WebFont, subset: string): string {
  return `${packageName}-${subset}-${variant}.woff2`;
}
