import { degrees, type PDFPage } from '@cantoo/pdf-lib';
import type { Ornament } from '../../../src/domain/invitation/artwork/ornament';
import type { Palette } from '../../../src/domain/invitation/themes';
import { toPdfColor, type Box } from './document';

/** Draws `ornament` scaled to `width`. */
export function drawOrnament(
  page: PDFPage,
  ornament: Ornament,
  palette: Palette,
  { left, top, width }: Omit<Box, 'height'>,
): void {
  const pointsPerUnit = width / ornament.width;
  for (const { path, color, strokeWidth, opacity, placements } of ornament.shapes) {
    const pdfColor = toPdfColor(palette[color]);
    const paint = strokeWidth
      ? { borderColor: pdfColor, borderWidth: strokeWidth, borderOpacity: opacity }
      : { color: pdfColor, opacity };
    for (const { x, y, rotation = 0, scale = 1 } of placements) {
      page.drawSvgPath(path, {
        ...paint,
        x: left + x * pointsPerUnit,
        y: page.getHeight() - (top + y * pointsPerUnit),
        scale: scale * pointsPerUnit,
        rotate: degrees(-rotation),
      });
    }
  }
}
