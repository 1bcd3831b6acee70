import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { publishInvitation, SAMPLE_CONTENT } from '../../../dev/sample/invitations';
import { themeIdSchema } from '../../../src/domain/invitation/themes';
import { decodeQrCode, readPdfPages, renderPdfPage } from '../../support/documents';
import { addInvitedGuest, createPublishedWedding } from '../../support/invitations';

let wedding;

beforeAll(async () => {
  wedding = await createPublishedWedding({
    ...SAMPLE_CONTENT,
    bride: { ...SAMPLE_CONTENT.bride, fullName: 'Đặng Thị Thủy' },
  });
});

async function createPdf(guests) {
  const { base64 } = await wedding.owner.call('invitation.createPdf', {
    projectId: wedding.projectId,
    guestIds: guests.map(({ guestId }) => guestId),
  });
  return Buffer.from(base64, 'base64');
}

test.each(themeIdSchema.options)('Vietnamese names read back from the %s card', async themeId => {
  await publishInvitation(wedding.owner, { projectId: wedding.projectId, fields: { themeId } });

  const [text] = readPdfPages(await createPdf([await addInvitedGuest(wedding)]));

  expect(text).toContain('Nguyễn Thị Hường');
  expect(text).toContain('Đặng Thị Thủy');
});

test('the general card is one A5 page', async () => {
  const document = await PDFDocument.load((await createPdf([])).toString('base64'));

  expect(document.getPages().map(page => [page.getWidth(), page.getHeight()])).toEqual([
    PageSizes.A5,
  ]);
});

test('the QR code of the general card decodes to the general link', async () => {
  expect(await decodeQrCode(renderPdfPage(await createPdf([])))).toBe(wedding.url);
});

test('each guest gets a page with their own link', async () => {
  const guests = [
    await addInvitedGuest(wedding),
    await addInvitedGuest(wedding, { name: 'Lê Văn An 🎉' }),
  ];

  const pdf = await createPdf(guests);

  expect(readPdfPages(pdf)).toEqual([
    expect.stringContaining('Nguyễn Thị Hường'),
    expect.stringContaining('Lê Văn An\n'),
  ]);
  expect(await decodeQrCode(renderPdfPage(pdf, 2))).toBe(guests[1].url);
});
