import { keyBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { toChi } from '../../domain/desk/gold';
import {
  findGiftCeremony,
  getGiftTotals,
  getTotalsByCeremony,
  getTotalsBySide,
  sortGifts,
  type GiftTotals,
} from '../../domain/desk/ledger';
import type { ExportSheet } from '../../domain/planning/spreadsheet';
import type { Ceremony, Gift, Guest } from '../../domain/project/collections';
import { isMoneyKind } from '../../domain/project/gift';

type Ledger = { gifts: readonly Gift[]; guests: readonly Guest[]; ceremonies: readonly Ceremony[] };

/** The gifts in the order of recording, and their totals. */
export function buildLedgerSheets(ledger: Ledger, t: TFunction): ExportSheet[] {
  return [buildEntrySheet(ledger, t), buildTotalSheet(ledger, t)];
}

function buildEntrySheet({ gifts, guests, ceremonies }: Ledger, t: TFunction): ExportSheet {
  const guestsById = keyBy(guests, guest => guest.id);
  return {
    name: t('gifts.title'),
    header: [
      t('gifts.giver'),
      t('guestField.side'),
      t('guestField.group'),
      t('gifts.ceremony'),
      t('gifts.kind'),
      t('gifts.amount'),
      t('gifts.gold'),
      t('fields.note'),
    ],
    rows: sortGifts(gifts)
      .reverse()
      .map(gift => [
        gift.giverName,
        t(`side.${gift.side}`),
        guestsById[gift.guestId ?? '']?.group ?? '',
        findGiftCeremony(gift, ceremonies)?.title ?? t('gifts.noCeremony'),
        t(`giftKind.${gift.kind}`),
        isMoneyKind(gift.kind) ? gift.amount : null,
        gift.kind === 'gold' ? toChi(gift.goldHundredths) : null,
        gift.note,
      ]),
  };
}

function buildTotalSheet({ gifts, ceremonies }: Ledger, t: TFunction): ExportSheet {
  return {
    name: t('gifts.summary'),
    header: [
      t('gifts.summary'),
      t('gifts.giftCountColumn'),
      t('giftKind.cash'),
      t('giftKind.transfer'),
      t('gifts.total'),
      t('gifts.gold'),
      t('giftKind.present'),
    ],
    rows: [
      buildTotalRow(t('common.all'), getGiftTotals(gifts)),
      ...getTotalsBySide(gifts).map(({ side, totals }) => buildTotalRow(t(`side.${side}`), totals)),
      ...getTotalsByCeremony(gifts, ceremonies).map(({ ceremony, totals }) =>
        buildTotalRow(ceremony?.title ?? t('gifts.noCeremony'), totals),
      ),
    ],
  };
}

function buildTotalRow(label: string, totals: GiftTotals): (string | number)[] {
  return [
    label,
    totals.giftCount,
    totals.cashAmount,
    totals.transferAmount,
    totals.amount,
    toChi(totals.goldHundredths),
    totals.presentCount,
  ];
}
