import { colord } from 'colord';
import { uniq } from 'es-toolkit';
import {
  getCoverPalette,
  getPaperPalette,
  THEMES,
  type Palette,
  type ThemeChoice,
  type Typeface,
} from '../../../../../src/domain/invitation/themes';
import { FONT_DIRECTORY, FONT_SUBSETS, getFontFileName, WEB_FONTS } from '../assets';
import { baseStyles } from './base';
import { controlStyles } from './controls';
import { coverStyles } from './cover';
import { mediaStyles } from './media';
import { sectionStyles } from './sections';
import { THEME_STYLES } from './themes';

/** Holds no user text, so it is safe to embed unescaped. */
export function createStylesheet(choice: ThemeChoice): string {
  const { nameTypeface, bodyTypeface } = THEMES[choice.themeId];
  return [
    ...uniq([nameTypeface, bodyTypeface]).flatMap(createFontFaces),
    `:root{--name-font:${getFontFamily(nameTypeface)};--body-font:${getFontFamily(bodyTypeface)}}`,
    `:root{${createColorVariables(getPaperPalette(choice))}}`,
    `.cover,.closing{${createColorVariables(getCoverPalette(choice))}}`,
    baseStyles,
    controlStyles,
    coverStyles,
    sectionStyles,
    mediaStyles,
    THEME_STYLES[choice.themeId],
  ].join('');
}

function getFontFamily(typeface: Typeface): string {
  return `card-${typeface},${WEB_FONTS[typeface].fallback}`;
}

function createFontFaces(typeface: Typeface): string[] {
  return Object.entries(FONT_SUBSETS).map(([subset, unicodeRange]) => {
    const url = `${FONT_DIRECTORY}/${getFontFileName(WEB_FONTS[typeface], subset)}`;
    return `@font-face{font-family:card-${typeface};font-display:swap;src:url(${url});unicode-range:${unicodeRange}}`;
  });
}

/** The translucent shades are computed here, because older phones lack `color-mix()`. */
function createColorVariables(palette: Palette): string {
  const accent = colord(palette.accent);
  const variables = {
    ...palette,
    muted: colord(palette.text).alpha(0.8).toHex(),
    line: accent.alpha(0.25).toHex(),
    outline: accent.alpha(0.7).toHex(),
    tint: accent.alpha(0.07).toHex(),
  };
  return Object.entries(variables)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}
