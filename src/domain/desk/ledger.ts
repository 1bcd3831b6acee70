import { sumBy } from 'es-toolkit';
import { compareKeys } from '../names';
import type { Ceremony, Gift } from '../project/collections';
import type { GiftKind } from '../project/gift';
import { sideSchema, type Side } from '../project/project';

export type GiftTotals = {
  giftCount: number;
  cashAmount: number;
  transferAmount: number;
  /** Cash and transfers. Gold and presents are never converted to money. */
  amount: number;
  goldHundredths: number;
  presentCount: number;
};

export function getGiftTotals(gifts: readonly Gift[]): GiftTotals {
  const listGifts = (kind: GiftKind): Gift[] => gifts.filter(gift => gift.kind === kind);
  const cashAmount = sumBy(listGifts('cash'), gift => gift.amount);
  const transferAmount = sumBy(listGifts('transfer'), gift => gift.amount);
  return {
    giftCount: gifts.length,
    cashAmount,
    transferAmount,
    amount: cashAmount + transferAmount,
    goldHundredths: sumBy(listGifts('gold'), gift => gift.goldHundredths),
    presentCount: listGifts('present').length,
  };
}

/** Leaves out the sides without gifts. */
export function getTotalsBySide(gifts: readonly Gift[]): { side: Side; totals: GiftTotals }[] {
  return sideSchema.options
    .map(side => ({ side, totals: getGiftTotals(gifts.filter(gift => gift.side === side)) }))
    .filter(({ totals }) => totals.giftCount > 0);
}

/** The last entry, without a ceremony, covers the gifts that have none or whose ceremony was deleted. */
export function getTotalsByCeremony(
  gifts: readonly Gift[],
  ceremonies: readonly Ceremony[],
): { ceremony: Ceremony | undefined; totals: GiftTotals }[] {
  return [...ceremonies, undefined]
    .map(ceremony => ({
      ceremony,
      totals: getGiftTotals(gifts.filter(gift => findGiftCeremony(gift, ceremonies) === ceremony)),
    }))
    .filter(({ totals }) => totals.giftCount > 0);
}

export function findGiftCeremony(
  gift: Gift,
  ceremonies: readonly Ceremony[],
): Ceremony | undefined {
  return ceremonies.find(({ id }) => id === gift.ceremonyId);
}

/** The newest first. */
export function sortGifts(gifts: readonly Gift[]): Gift[] {
  return [...gifts].sort((a, b) => b.createdAt - a.createdAt || compareKeys(a.id, b.id));
}
