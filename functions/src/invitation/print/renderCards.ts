import { PageSizes, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';
import {
  getCoupleNames,
  type ContentFields,
  type FamilySide,
} from '../../../../src/domain/invitation/content';
import { getAddressedName, getFamilyOrder } from '../../../../src/domain/invitation/invitation';
import { getCoverPalette, THEMES } from '../../../../src/domain/invitation/themes';
import type { Ceremony, Guest } from '../../../../src/domain/project/collections';
import { getTranslator } from '../../../../src/i18n';
import { formatLongDate, formatLunarDate } from '../../../../src/i18n/formatting';
import { createPdfDocument, embedTypeface, type Box } from '../../pdf/document';
import { drawQrCode } from '../../pdf/qrCode';
import { drawCenteredText, type Paragraph } from '../../pdf/text';
import { embedCardBackground } from './cardBackground';

type Card = { guest: Guest | null; url: string; ceremonies: Ceremony[] };
type TextStyles = Record<'body' | 'heading' | 'name', { font: PDFFont; color: string }>;

const TEXT_AREA = { left: 48, width: 324 };
const FAMILIES_BOX: Box = { left: 68, width: 284, top: 112, height: 66 };
const GREETING_BOX: Box = { ...TEXT_AREA, top: 180, height: 186 };
const CEREMONIES_BOX: Box = { ...TEXT_AREA, top: 372, height: 92 };
const QR_CODE_BOX = { left: 176, top: 468, width: 68 };
const QR_CAPTION_BOX: Box = { ...TEXT_AREA, top: 539, height: 12 };
const COLUMN_GAP = 12;
const MAX_COLUMN_COUNT = 3;

const t = getTranslator('vi');

/** Resolves to a base64 PDF with one A5 page for each card. */
export async function renderCards(content: ContentFields, cards: Card[]): Promise<string> {
  const theme = THEMES[content.themeId];
  const palette = getCoverPalette(content);
  const document = await createPdfDocument(t('card.title', { names: getCoupleNames(content) }));
  const [background, nameFont, bodyFont] = await Promise.all([
    embedCardBackground(document, content),
    embedTypeface(document, theme.nameTypeface),
    embedTypeface(document, theme.bodyTypeface),
  ]);
  const styles: TextStyles = {
    body: { font: bodyFont, color: palette.text },
    heading: { font: bodyFont, color: palette.accent },
    name: { font: nameFont, color: palette.accent },
  };

  for (const { guest, url, ceremonies } of cards) {
    const page = document.addPage(PageSizes.A5);
    page.drawPage(background);
    drawColumns(
      page,
      getFamilyOrder(guest).map(side => describeFamily(content, side, styles)),
      FAMILIES_BOX,
    );
    drawCenteredText(page, describeGreeting(content, guest, styles), GREETING_BOX);
    drawColumns(
      page,
      ceremonies.map(ceremony => describeCeremony(ceremony, styles)),
      CEREMONIES_BOX,
    );
    drawQrCode(page, url, QR_CODE_BOX);
    drawCenteredText(
      page,
      [{ ...styles.body, size: 7.5, text: t('card.scanToReply') }],
      QR_CAPTION_BOX,
    );
  }
  return Buffer.from(await document.save()).toString('base64');
}

/** Lays `blocks` side by side, and stacks them when there are more than `MAX_COLUMN_COUNT`. */
function drawColumns(page: PDFPage, blocks: Paragraph[][], box: Box): void {
  const columns = chunk(blocks, Math.max(1, Math.ceil(blocks.length / MAX_COLUMN_COUNT)));
  const width = (box.width - COLUMN_GAP * (columns.length - 1)) / columns.length;
  columns.forEach((column, index) =>
    drawCenteredText(
      page,
      column.flat(),
      { ...box, left: box.left + index * (width + COLUMN_GAP), width },
      'top',
    ),
  );
}

function describeFamily(
  content: ContentFields,
  side: FamilySide,
  { body, heading }: TextStyles,
): Paragraph[] {
  const { father, mother, address } = content[side];
  if (!father && !mother && !address) {
    return [];
  }
  return [
    { ...heading, size: 8.5, text: t(`card.${side}Family`).toUpperCase() },
    { ...body, size: 10, text: father, isSingleLine: true, marginTop: 2 },
    { ...body, size: 10, text: mother, isSingleLine: true },
    { ...body, size: 7.5, text: address, marginTop: 1 },
  ];
}

function describeGreeting(
  content: ContentFields,
  guest: Guest | null,
  { body, heading, name }: TextStyles,
): Paragraph[] {
  const [firstSide, secondSide] = getFamilyOrder(guest);

  function describePartner(side: FamilySide): Paragraph[] {
    const { fullName, shortName, birthOrder } = content[side];
    return [
      { ...name, size: 27, text: fullName || shortName, isSingleLine: true, marginTop: 3 },
      { ...body, size: 8, text: birthOrder ? t(`${side}BirthOrder.${birthOrder}`) : '' },
    ];
  }
  return [
    { ...body, size: 10, text: t('card.cordiallyInvite') },
    {
      ...heading,
      size: 16,
      text: guest ? getAddressedName(guest) : t('card.anyGuest'),
      isSingleLine: true,
    },
    { ...body, size: 10, text: t('card.toTheWeddingOf'), marginTop: 2 },
    ...describePartner(firstSide),
    { ...name, size: 13, text: '&' },
    ...describePartner(secondSide),
  ];
}

function describeCeremony(ceremony: Ceremony, { body, heading }: TextStyles): Paragraph[] {
  const { title, date, time, welcomeTime, venueName, venueAddress } = ceremony;
  return [
    { ...heading, size: 10, text: title.toUpperCase(), marginTop: 3 },
    { ...body, size: 10.5, text: `${time} · ${formatLongDate(date, 'vi')}`, isSingleLine: true },
    {
      ...body,
      size: 8,
      text: t('card.lunarDate', { date: formatLunarDate(date, 'vi') }),
      isSingleLine: true,
    },
    { ...body, size: 8, text: welcomeTime ? `${t('card.welcomeTime')} ${welcomeTime}` : '' },
    { ...heading, size: 9.5, text: venueName, marginTop: 2 },
    { ...body, size: 8, text: venueAddress },
  ];
}
