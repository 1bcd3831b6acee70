import type { Typeface } from '../../../../src/domain/invitation/themes';

type WebFont = {
  /** The name of a package under `@fontsource`. */
  packageName: string;
  variant: string;
  fallback: string;
};

export const SCRIPT_PATH = '/scripts/invitation.js';
export const FONT_DIRECTORY = '/assets/fonts';
export const FONT_SUBSETS = ['vietnamese', 'latin'] as const;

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
