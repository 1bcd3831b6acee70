import { PageSizes, PDFDocument, type PDFEmbeddedPage } from '@cantoo/pdf-lib';
import {
  getCoverPalette,
  THEMES,
  type ThemeChoice,
} from '../../../../src/domain/invitation/themes';
import { toPdfColor } from '../../pdf/document';
import { drawOrnament } from '../../pdf/ornament';

const FRAME_INSETS = [12, 16];
const EMBLEM_WIDTH = 62;
const EMBLEM_TOP = 46;

/** The theme's color and artwork as one A5 object, which every page of `document` can draw. */
export async function embedCardBackground(
  document: PDFDocument,
  choice: ThemeChoice,
): Promise<PDFEmbeddedPage> {
  const { artwork, hasFrame } = THEMES[choice.themeId];
  const palette = getCoverPalette(choice);
  const [width, height] = PageSizes.A5;
  const page = (await PDFDocument.create()).addPage(PageSizes.A5);

  page.drawRectangle({ width, height, color: toPdfColor(palette.background) });
  for (const inset of hasFrame ? FRAME_INSETS : []) {
    page.drawRectangle({
      x: inset,
      y: inset,
      width: width - 2 * inset,
      height: height - 2 * inset,
      borderColor: toPdfColor(palette.secondary),
      borderWidth: 0.7,
    });
  }
  if (artwork.header) {
    drawOrnament(page, artwork.header, palette, { left: 0, top: 0, width });
  }
  if (artwork.footer) {
    const footerHeight = (artwork.footer.height * width) / artwork.footer.width;
    drawOrnament(page, artwork.footer, palette, { left: 0, top: height - footerHeight, width });
  }
  drawOrnament(page, artwork.emblem, palette, {
    left: (width - EMBLEM_WIDTH) / 2,
    top: EMBLEM_TOP,
    width: EMBLEM_WIDTH,
  });
  return document.embedPage(page);
}
