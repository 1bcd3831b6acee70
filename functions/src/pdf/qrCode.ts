import {
  fill,
  grayscale,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  scale,
  setFillingColor,
  translate,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';
import QRCode from 'qrcode';
import type { Box } from './document';

const QUIET_ZONE_MODULES = 4;

/** Draws a vector QR code, black on white, that fills a square of side `width`. */
export function drawQrCode(
  page: PDFPage,
  text: string,
  { left, top, width }: Omit<Box, 'height'>,
): void {
  const { modules } = QRCode.create(text);
  const sideModules = modules.size + 2 * QUIET_ZONE_MODULES;
  const darkModules = range(modules.size).flatMap(row =>
    range(modules.size)
      .filter(column => modules.get(row, column))
      .map(column => rectangle(column + QUIET_ZONE_MODULES, row + QUIET_ZONE_MODULES, 1, 1)),
  );
  page.pushOperators(
    pushGraphicsState(),
    translate(left, page.getHeight() - top),
    scale(width / sideModules, -width / sideModules),
    setFillingColor(grayscale(1)),
    rectangle(0, 0, sideModules, sideModules),
    fill(),
    setFillingColor(grayscale(0)),
    ...darkModules,
    fill(),
    popGraphicsState(),
  );
}
