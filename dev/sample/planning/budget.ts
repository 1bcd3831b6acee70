import { addDays } from '../../../src/domain/dates';
import type { Mutation } from '../../../src/domain/edits/edit';
import { buildCreate } from '../../../src/domain/edits/mutations';
import type { Side } from '../../../src/domain/project/project';

/** The unit of the amounts below. */
const MILLION = 1_000_000;

const VENDORS: [itemId: string, name: string, service: string, contact: string, price: number][] = [
  ['banquet', 'Nhà hàng Sen Vàng', 'Tiệc cưới', '0912 000 101', 187.2],
  ['trays', 'Cỗ cưới Bà Thanh', 'Nấu cỗ tại nhà', '0912 000 102', 84],
  ['photos', 'Nắng Mai Studio', 'Chụp ảnh, quay phim', '0912 000 103', 28],
];
const ITEMS: [id: string, category: string, estimated: number, actual: number, payer: Side][] = [
  ['banquet', 'Tiệc thành hôn', 180, 187.2, 'groom'],
  ['trays', 'Cỗ vu quy', 88, 84, 'bride'],
  ['jewelry', 'Nhẫn, trang sức', 45, 42.5, 'both'],
  ['photos', 'Chụp ảnh, quay phim', 30, 28, 'both'],
  ['outfits', 'Trang phục', 25, 22, 'both'],
  ['decoration', 'Trang trí', 22, 0, 'bride'],
  ['transport', 'Xe hoa, đi lại', 18, 0, 'groom'],
  ['gifts', 'Tráp, sính lễ', 12, 11.5, 'groom'],
];
const PAYMENTS: [
  itemId: string,
  title: string,
  amount: number,
  dueInDays: number,
  isPaid: boolean,
][] = [
  ['banquet', 'Cọc nhà hàng đợt 1', 50, -60, true],
  ['banquet', 'Cọc nhà hàng đợt 2', 40, 3, false],
  ['banquet', 'Trả nốt sau tiệc', 97.2, 46, false],
  ['trays', 'Cọc cỗ', 30, -20, true],
  ['trays', 'Trả nốt tiền cỗ', 54, 39, false],
  ['jewelry', 'Mua nhẫn và kiềng', 42.5, -35, true],
  ['photos', 'Cọc chụp ảnh', 14, -50, true],
  ['photos', 'Nhận album', 14, 20, false],
  ['outfits', 'May áo dài, vest', 22, -15, true],
  ['gifts', 'Cọc tráp', 3, -2, false],
];

export function buildSampleBudget(today: string): Mutation[] {
  const vendors = VENDORS.map(([itemId, name, service, contact, price]) =>
    buildCreate(
      'vendors',
      { name, service, contact, quotedPrice: price * MILLION },
      `${itemId}-vendor`,
    ),
  );
  const items = ITEMS.map(([id, category, estimated, actual, payer]) => {
    const vendorId = vendors.find(vendor => vendor.id === `${id}-vendor`)?.id ?? null;
    return buildCreate(
      'budgetItems',
      { category, payer, vendorId, estimated: estimated * MILLION, actual: actual * MILLION },
      id,
    );
  });
  const payments = PAYMENTS.map(([budgetItemId, title, amount, dueInDays, isPaid], index) => {
    const dueDate = addDays(today, dueInDays);
    return buildCreate(
      'payments',
      { budgetItemId, title, dueDate, amount: amount * MILLION, paidDate: isPaid ? dueDate : null },
      `payment-${index + 1}`,
    );
  });
  return [...vendors, ...items, ...payments];
}
