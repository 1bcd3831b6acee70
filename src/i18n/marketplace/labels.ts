import type { TFunction } from 'i18next';
import type { SharedDetails } from '../../domain/marketplace/quote';
import type { Price } from '../../domain/marketplace/servicePackage';
import type { Province } from '../../domain/provinces';
import { formatDate, formatVnd } from '../formatting';
import { joinDetails } from '../planning/labels';

export function describePrice(price: Price | null, t: TFunction): string {
  return price
    ? t(`servicePackage.${price.priceUnit}Price`, { amount: formatVnd(price.priceFrom) })
    : t('vendor.priceOnRequest');
}

/** Names up to `maxCount` provinces, and counts the rest. */
export function describeServiceArea(
  provinces: Province[],
  t: TFunction,
  maxCount: number = provinces.length,
): string {
  if (provinces.length === 0) {
    return t('vendor.nationwide');
  }
  const names = provinces.slice(0, maxCount).join(', ');
  return provinces.length > maxCount ? `${names} +${provinces.length - maxCount}` : names;
}

export function describeSharedDetails(
  { date, province, tableCount }: SharedDetails,
  t: TFunction,
): string {
  return joinDetails(
    formatDate(date),
    province,
    tableCount > 0 && t('quote.tableCount', { count: tableCount }),
  );
}
