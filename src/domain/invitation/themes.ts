import { z } from 'zod';
import { bronzeDrumArtwork } from './artwork/bronzeDrum';
import { doubleHappinessArtwork } from './artwork/doubleHappiness';
import { gardenArtwork } from './artwork/garden';
import { lanternsArtwork } from './artwork/lanterns';
import { lotusArtwork } from './artwork/lotus';
import { minimalArtwork } from './artwork/minimal';
import type { Artwork, PaintColor } from './artwork/ornament';

export const themeIdSchema = z.enum([
  'doubleHappiness',
  'lotus',
  'bronzeDrum',
  'garden',
  'lanterns',
  'minimal',
]);
export const colorIdSchema = z.enum([
  'red',
  'wine',
  'rose',
  'terracotta',
  'brown',
  'olive',
  'emerald',
  'teal',
  'navy',
  'plum',
  'charcoal',
]);

export type ThemeId = z.infer<typeof themeIdSchema>;
export type ColorId = z.infer<typeof colorIdSchema>;
export type Typeface = 'script' | 'serif' | 'serifItalic' | 'sans' | 'sansLight';

/** Each is dark enough to be text on any theme's paper, and a background under gold. */
export const THEME_COLORS: Record<ColorId, string> = {
  red: '#8E1B22',
  wine: '#651A36',
  rose: '#993453',
  terracotta: '#933F20',
  brown: '#4A2C1C',
  olive: '#4A5D35',
  emerald: '#143F34',
  teal: '#1B565C',
  navy: '#1C2F52',
  plum: '#583669',
  charcoal: '#262220',
};

const GOLD = '#F3D58C';
const IVORY = '#FFF6E5';
const INK = '#33261F';

export type Theme = {
  /** The first is the default. */
  colorIds: [ColorId, ...ColorId[]];
  /** Whether the chosen color fills the cover, or only tints its names and ornaments. */
  hasDarkCover: boolean;
  hasFrame: boolean;
  paper: string;
  secondary: string;
  nameTypeface: Typeface;
  bodyTypeface: Typeface;
  artwork: Artwork;
};

export const THEMES: Record<ThemeId, Theme> = {
  doubleHappiness: {
    colorIds: ['red', 'wine', 'navy', 'emerald', 'plum'],
    hasDarkCover: true,
    hasFrame: true,
    paper: '#FFF9EE',
    secondary: '#D9AE5B',
    nameTypeface: 'script',
    bodyTypeface: 'serif',
    artwork: doubleHappinessArtwork,
  },
  lotus: {
    colorIds: ['rose', 'plum', 'terracotta', 'teal', 'red'],
    hasDarkCover: false,
    hasFrame: false,
    paper: '#FDF4F1',
    secondary: '#7C9F86',
    nameTypeface: 'serifItalic',
    bodyTypeface: 'serif',
    artwork: lotusArtwork,
  },
  bronzeDrum: {
    colorIds: ['emerald', 'navy', 'brown', 'charcoal', 'wine'],
    hasDarkCover: true,
    hasFrame: false,
    paper: '#F7F3E8',
    secondary: '#C9A45C',
    nameTypeface: 'serif',
    bodyTypeface: 'sans',
    artwork: bronzeDrumArtwork,
  },
  garden: {
    colorIds: ['olive', 'teal', 'navy', 'plum', 'terracotta'],
    hasDarkCover: false,
    hasFrame: false,
    paper: '#FAFBF5',
    secondary: '#E9B3A3',
    nameTypeface: 'script',
    bodyTypeface: 'serif',
    artwork: gardenArtwork,
  },
  lanterns: {
    colorIds: ['terracotta', 'red', 'teal', 'plum', 'navy'],
    hasDarkCover: false,
    hasFrame: false,
    paper: '#FFF2D3',
    secondary: '#E8A33A',
    nameTypeface: 'serifItalic',
    bodyTypeface: 'sans',
    artwork: lanternsArtwork,
  },
  minimal: {
    colorIds: ['charcoal', 'navy', 'terracotta', 'olive', 'wine'],
    hasDarkCover: false,
    hasFrame: false,
    paper: '#FBFAF8',
    secondary: '#B9AFA3',
    nameTypeface: 'sansLight',
    bodyTypeface: 'sans',
    artwork: minimalArtwork,
  },
};

export type Palette = Record<PaintColor | 'text', string>;
export type ThemeChoice = { themeId: ThemeId; colorId: ColorId };

/** The colors of the inside of the card. */
export function getPaperPalette({ themeId, colorId }: ThemeChoice): Palette {
  const { paper, secondary } = THEMES[themeId];
  return { background: paper, text: INK, accent: THEME_COLORS[colorId], secondary };
}

export function getCoverPalette(choice: ThemeChoice): Palette {
  const { hasDarkCover, secondary } = THEMES[choice.themeId];
  return hasDarkCover
    ? { background: THEME_COLORS[choice.colorId], text: IVORY, accent: GOLD, secondary }
    : getPaperPalette(choice);
}
