import { HOUR_MS } from '../../../src/domain/dates';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';

// These handlers only convert what the caller sends. Dynamic imports keep their libraries out of a cold start.

const CONVERSION_LIMIT = { name: 'spreadsheet', maxCount: 100, windowMs: HOUR_MS };

export const readSpreadsheetFile: Handler<'spreadsheet.read'> = async (context, { base64 }) => {
  await consumeRateLimit(context, CONVERSION_LIMIT, context.user.id);
  const { readSpreadsheet } = await import('./readSpreadsheet');
  return readSpreadsheet(Buffer.from(base64, 'base64'));
};

export const writeSpreadsheetFile: Handler<'spreadsheet.write'> = async (context, { sheets }) => {
  await consumeRateLimit(context, CONVERSION_LIMIT, context.user.id);
  const { writeSpreadsheet } = await import('./writeSpreadsheet');
  return { base64: (await writeSpreadsheet(sheets)).toString('base64') };
};
