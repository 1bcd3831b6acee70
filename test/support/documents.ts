import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import sharp from 'sharp';

const MAX_OUTPUT_BYTES = 50 * 1024 * 1024;

/** Resolves to the text of the QR code in an image file's bytes, or to undefined when there is none. */
export async function decodeQrCode(image) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** The text of each page, as Poppler reads it. */
export function readPdfPages(pdf) {
  return execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}

/** `pageNumber` starts at 1. */
export function renderPdfPage(pdf, pageNumber = 1) {
  return execFileSync(
    'pdftoppm',
    ['-png', '-r', '200', '-singlefile', '-f', String(pageNumber), '-'],
    { input: pdf, maxBuffer: MAX_OUTPUT_BYTES },
  );
}
