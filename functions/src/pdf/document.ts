import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFDocument, rgb, type Color, type PDFFont } from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import { colord } from 'colord';
import type { Typeface } from '../../../src/domain/invitation/themes';

/** A rectangle in points, measured from the top left corner of the page. */
export type Box = { left: number; top: number; width: number; height: number };

/** These packages are dependencies of the deployed functions; see `functions/scripts/bundle.ts`. */
const FONT_FILES: Record<Typeface, string> = {
  script: '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf',
  serif: '@expo-google-fonts/playfair-display/400Regular/PlayfairDisplay_400Regular.ttf',
  serifItalic:
    '@expo-google-fonts/playfair-display/400Regular_Italic/PlayfairDisplay_400Regular_Italic.ttf',
  sans: '@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf',
  sansLight: '@expo-google-fonts/be-vietnam-pro/300Light/BeVietnamPro_300Light.ttf',
};

/** The PDF libraries are large, so reach this directory only through a dynamic import. */
export async function createPdfDocument(title: string): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(title);
  return document;
}

export async function embedTypeface(document: PDFDocument, typeface: Typeface): Promise<PDFFont> {
  const bytes = await readFile(createRequire(import.meta.url).resolve(FONT_FILES[typeface]));
  // Subsetting drops Vietnamese glyphs, and substituted glyphs get no width or Unicode mapping.
  return document.embedFont(bytes, {
    subset: false,
    features: { liga: false, calt: false, ccmp: false },
  });
}

export function toPdfColor(hex: string): Color {
  const { r, g, b } = colord(hex).toRgb();
  return rgb(r / 255, g / 255, b / 255);
}
