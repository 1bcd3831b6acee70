import { readFileSync } from 'node:fs';
import { pick } from 'es-toolkit';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readSpreadsheet } from '../../../functions/src/planning/readSpreadsheet';
import { writeSpreadsheet } from '../../../functions/src/planning/writeSpreadsheet';
import { mapSheets, setColumnTarget } from '../../../src/domain/planning/guestImport/columns';
import { parseDelimitedText } from '../../../src/domain/planning/guestImport/delimitedText';
import { findDuplicates } from '../../../src/domain/planning/guestImport/duplicates';
import { buildImportEdits } from '../../../src/domain/planning/guestImport/importEdits';
import { readGuestList } from '../../../src/domain/planning/guestImport/readGuestList';
import { sortGuests } from '../../../src/domain/planning/guestSearch';
import { guestFieldsSchema } from '../../../src/domain/project/guest';
import { getTranslator } from '../../../src/i18n';
import { buildGuestSheet } from '../../../src/screens/Guests/guestSheet';
import expectedGuests from '../../cases/guest-lists/expected.json';
import { createTestProject } from './testProject';

const readCase = fileName => readFileSync(`test/cases/guest-lists/${fileName}`);
const readRows = (sheets, ceremonies = []) => readGuestList(mapSheets(sheets, ceremonies));
const getGuests = rows => rows.filter(row => !row.skipReason).map(row => row.guest);
const parseRows = text => readRows(parseDelimitedText(text));
const parseGuests = text => getGuests(parseRows(text));

test.each([
  'clean.csv',
  'excel-unicode-text.txt',
  'sheet-per-side.xlsx',
  'split-name.csv',
  'title-and-total.csv',
])('%s holds the expected guests', async fileName => {
  expect(getGuests(readRows(await readSpreadsheet(readCase(fileName))))).toMatchObject(
    expectedGuests,
  );
});

test.each([
  ['decomposed accents', text => text.normalize('NFD')],
  ['CR line endings', text => text.replace(/\r?\n/g, '\r')],
  ['a separator line', text => `sep=,\n${text}`],
  ['a code fence', text => `\`\`\`csv\n${text}\`\`\``],
  ['a line of punctuation', text => `${text}=======`],
  ['a total that also sums the phones', text => `${text}Total,2840000007,,13`],
  ['no header', text => text.slice(text.indexOf('\n') + 1)],
  ['a repeated header', text => text + text.slice(0, text.indexOf('\n'))],
  ['non-breaking spaces', text => text.replaceAll(' ', '\u00a0')],
  ['numbers stored as decimals', text => text.replace(/,0?(\d+)/g, ',$1.0')],
])('a list with %s reads like a clean one', (_variation, transformText) => {
  expect(parseGuests(transformText(String(readCase('clean.csv'))))).toMatchObject(expectedGuests);
});

test('a plain list keeps a comma inside a name', () => {
  expect(parseGuests('Cô Ba, chú Tư\nBác Hùng')).toMatchObject([
    { name: 'Cô Ba, chú Tư' },
    { name: 'Bác Hùng' },
  ]);
});

test('a numbered list yields names and phones', () => {
  expect(parseGuests('1. Bác Hùng - 0912 000 001\n2) Cô Ba')).toMatchObject([
    { name: 'Bác Hùng', phone: '+84912000001' },
    { name: 'Cô Ba', phone: null },
  ]);
});

test('names that resemble a total, a side or a header stay guests', () => {
  const names = ['Hồ', 'Tống Công', 'Công', 'Chung', 'Tổng giám đốc Minh'];

  expect(parseGuests(names.join('\n')).map(guest => guest.name)).toEqual(names);
});

test('a section heading gives the side of the rows below it', () => {
  expect(parseGuests('I. NHÀ TRAI\nBác Hùng\nII. NHÀ GÁI\nCô Ba').map(guest => guest.side)).toEqual(
    ['groom', 'bride'],
  );
});

test('an unreadable value is reported and kept in the note', () => {
  expect(parseRows('Tên,SĐT,Số người\n\nBác Hùng,0912,cả nhà')).toMatchObject([
    {
      rowNumber: 3,
      guest: { phone: null, headcount: 1, note: 'Số người: cả nhà\nSĐT: 0912' },
      unreadableValues: [
        { field: 'headcount', text: 'cả nhà' },
        { field: 'phone', text: '0912' },
      ],
    },
  ]);
});

test.each([
  ['9.12000001E+08', '+84912000001'],
  ['9.120001E+08', null],
])('the phone %s reads as %s', (text, phone) => {
  expect(parseGuests(`Tên,SĐT\nBác Hùng,${text}`)).toMatchObject([{ phone }]);
});

test('an unknown column is kept in the note', () => {
  expect(parseGuests('Tên,Địa chỉ,Bàn\nBác Hùng,Vinh,3')).toMatchObject([
    { headcount: 1, note: 'Địa chỉ: Vinh\nBàn: 3' },
  ]);
});

test('a remapped column replaces the one that had its field', () => {
  const [sheet] = mapSheets(parseDelimitedText('Tên,Số người,Thực đi\nBác Hùng,2,3'), []);

  expect(
    getGuests(readGuestList([setColumnTarget(sheet, 2, { field: 'headcount' })])),
  ).toMatchObject([{ headcount: 3, note: 'Số người: 2' }]);
});

test('a sheet of remarks beside a guest list is reported and not imported', () => {
  const sheets = [
    { name: 'Lưu ý', rows: [['Mẹ lập ngày 2/10']] },
    { name: 'Khách', rows: [['Họ tên'], ['Bác Hùng']] },
  ];

  expect(readRows(sheets).map(row => row.skipReason)).toEqual(['noNameColumn', null]);
});

test('a row without a name is reported', () => {
  expect(parseRows('Tên,SĐT\n,0912000001')).toMatchObject([
    { rowNumber: 2, skipReason: 'missingName' },
  ]);
});

describe('against a list that has Lê Thị Hòa', () => {
  function classifyRows(text) {
    const rows = parseRows(text);
    const duplicates = findDuplicates(rows, [createTestProject().addGuest({ name: 'Lê Thị Hòa' })]);
    return rows.map(row => duplicates.get(row.id)?.isExact);
  }

  test('another spelling of her name is an exact duplicate', () => {
    expect(classifyRows('LÊ THỊ HOÀ')).toEqual([true]);
  });

  test('only one of two namesakes is an exact duplicate', () => {
    expect(classifyRows('Lê Thị Hòa\nLê Thị Hòa')).toEqual([true, false]);
  });

  test('a name with another tone is only a likely duplicate', () => {
    expect(classifyRows('Lê Thị Hoa\nLê Văn An')).toEqual([false, undefined]);
  });
});

test.each([
  ['an empty file', 'spreadsheetEmpty', () => Buffer.from(' \n\t\t\n')],
  [
    'a truncated workbook',
    'spreadsheetDamaged',
    () => readCase('sheet-per-side.xlsx').subarray(0, 2_000),
  ],
  [
    'an archive that is no workbook',
    'spreadsheetDamaged',
    () => Buffer.from(zipSync({ 'word/document.xml': new Uint8Array(1) })),
  ],
  ['an .xls workbook', 'spreadsheetLegacy', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['text in a legacy code page', 'spreadsheetEncoding', () => Buffer.from('Tên\nCô Ba', 'latin1')],
  ['an unclosed quote', 'spreadsheetQuote', () => Buffer.from('Tên,SĐT\n"Cô Ba,\nBác Hùng,')],
  ['a file of over 5 MB', 'spreadsheetTooLarge', () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
  ['11,000 rows', 'spreadsheetTooManyRows', () => Buffer.from('Cô Ba\n'.repeat(11_000))],
])('%s is refused with %s', async (_description, code, createFile) => {
  await expect(readSpreadsheet(createFile())).rejects.toMatchObject({ details: { code } });
});

describe.each(['vi', 'en'])('a list exported in %s', language => {
  const source = createTestProject();
  const ceremonies = source.listEntities('ceremonies');
  source.addGuest({ name: '=1+1', note: '=SUM(A1:A9)\n<b>&amp;' }, { rsvp: 'yes', headcount: 3 });
  source.addGuest(
    {
      name: '1. Hùng',
      salutation: 'Bác',
      side: 'groom',
      group: '007',
      phone: '+84912000001',
      email: 'hung@example.com',
    },
    { rsvp: 'no' },
  );
  source.addGuest({
    name: 'Anna',
    side: 'bride',
    phone: '+33612345678',
    attendance: { main: {}, second: { rsvp: 'maybe', headcount: 2 } },
  });
  source.addGuest({ name: 'Tong', attendance: {} });
  const exportList = () =>
    writeSpreadsheet([
      buildGuestSheet(source.listEntities('guests'), ceremonies, getTranslator(language)),
    ]);
  const listFields = project =>
    sortGuests(project.listEntities('guests')).map(guest =>
      pick(guest, Object.keys(guestFieldsSchema.shape)),
    );

  test('reads back unchanged', async () => {
    const target = createTestProject();

    const rows = readRows(await readSpreadsheet(await exportList()), ceremonies);
    target.saveEdit(...buildImportEdits(getGuests(rows), []).flat());

    expect(listFields(target)).toEqual(listFields(source));
  });

  test('holds no formula', async () => {
    expect(strFromU8(unzipSync(await exportList())['xl/worksheets/sheet1.xml'])).not.toMatch(
      /<f[ >]/,
    );
  });
});
