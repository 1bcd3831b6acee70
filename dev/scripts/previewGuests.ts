import { readFile } from 'node:fs/promises';
import { readSpreadsheet } from '../../functions/src/planning/readSpreadsheet';
import { AppError } from '../../src/domain/errors';
import { mapSheets } from '../../src/domain/planning/guestImport/columns';
import { readGuestList } from '../../src/domain/planning/guestImport/readGuestList';
import { getTranslator, translateError } from '../../src/i18n';
import { describeRowLocation, describeRowProblems } from '../../src/i18n/planning/importProblems';

/** Prints the guests that the app would import from `filePath` as JSON, and each problem to standard error. */
async function previewGuests(filePath: string): Promise<void> {
  const t = getTranslator('en');
  const sheets = await readSpreadsheet(await readFile(filePath));
  const rows = readGuestList(mapSheets(sheets, []));

  for (const row of rows) {
    describeRowProblems(row, t).forEach(problem =>
      console.error(`${describeRowLocation(row, t)}: ${problem}`),
    );
  }
  console.log(
    JSON.stringify(
      rows.filter(row => !row.skipReason).map(row => row.guest),
      null,
      2,
    ),
  );
}

const [filePath] = process.argv.slice(2);
try {
  if (!filePath) {
    throw new Error('Usage: npm run -s guests:preview -- FILE');
  }
  await previewGuests(filePath);
} catch (error) {
  console.error(error instanceof AppError ? translateError(error.details, 'en') : String(error));
  process.exitCode = 1;
}
