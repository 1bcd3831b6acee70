import type { PDFFont, PDFPage } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';
import { toPdfColor, type Box } from './document';

export type Paragraph = {
  text: string;
  font: PDFFont;
  size: number;
  color: string;
  marginTop?: number;
  /** Shrinks the text to the box's width instead of wrapping it. */
  isSingleLine?: boolean;
  isLeftAligned?: boolean;
};

const LINE_HEIGHT = 1.4;
const SHRINK_FACTOR = 0.94;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f/gu;

/** Text widths at size 1. Measuring is the slowest step, and most texts repeat on every page. */
const unitWidths = new WeakMap<PDFFont, Map<string, number>>();

/** Centers `paragraphs` in `box`, scaled down until they fit. Empty paragraphs take no space. */
export function drawCenteredText(
  page: PDFPage,
  paragraphs: Paragraph[],
  box: Box,
  verticalAlignment: 'top' | 'middle' = 'middle',
): void {
  const lines = fitParagraphs(paragraphs, box);
  let top = box.top + (verticalAlignment === 'top' ? 0 : (box.height - measureHeight(lines)) / 2);
  for (const { text, font, size, color, marginTop = 0, isLeftAligned } of lines) {
    page.drawText(text, {
      x: box.left + (isLeftAligned ? 0 : (box.width - measureWidth(text, font, size)) / 2),
      y: page.getHeight() - (top + marginTop + size),
      font,
      size,
      color: toPdfColor(color),
    });
    top += marginTop + size * LINE_HEIGHT;
  }
}

function fitParagraphs(paragraphs: Paragraph[], box: Box, scale: number = 1): Paragraph[] {
  const lines = paragraphs.flatMap(({ size, marginTop = 0, ...paragraph }) =>
    wrapParagraph({ ...paragraph, size: size * scale, marginTop: marginTop * scale }, box.width),
  );
  return measureHeight(lines) <= box.height
    ? lines
    : fitParagraphs(paragraphs, box, scale * SHRINK_FACTOR);
}

/** Returns one paragraph for each line. The fonts have no emoji, so those are left out. */
function wrapParagraph(paragraph: Paragraph, maxWidth: number): Paragraph[] {
  const { font, size, marginTop, isSingleLine } = paragraph;
  const lines: string[] = [];
  for (const word of paragraph.text.replace(EMOJI, '').match(/\S+/g) ?? []) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && (isSingleLine || measureWidth(extendedLine, font, size) <= maxWidth)) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines.map((text, index) => ({
    ...paragraph,
    text,
    size: Math.min(size, maxWidth / measureWidth(text, font, 1)),
    marginTop: index === 0 ? marginTop : 0,
  }));
}

function measureWidth(text: string, font: PDFFont, size: number): number {
  const widths = unitWidths.get(font) ?? new Map<string, number>();
  const unitWidth = widths.get(text) ?? font.widthOfTextAtSize(text, 1);
  unitWidths.set(font, widths.set(text, unitWidth));
  return unitWidth * size;
}

function measureHeight(lines: Paragraph[]): number {
  return sumBy(lines, ({ size, marginTop = 0 }) => marginTop + size * LINE_HEIGHT);
}
