import { minBy, pick, uniq } from 'es-toolkit';
import { hasDatePassed } from '../dates';
import { matchesName } from '../names';
import { PROVINCES } from '../provinces';
import { getPriceRange, type ServicePackage } from './servicePackage';
import type { Listing, VendorFilter, VendorPage } from './vendor';

export function getFilterKey({
  topic,
  province,
  priceRange,
}: Pick<VendorFilter, 'topic' | 'province' | 'priceRange'>): string {
  return [topic, province, priceRange].join('/');
}

export function buildListing(page: VendorPage, packages: ServicePackage[]): Listing {
  const cheapestPackage = minBy(packages, ({ priceFrom }) => priceFrom);
  const offerEndDates = packages.flatMap(({ offer }) => offer?.endDate ?? []).sort();
  return {
    filterKeys: page.isVendor ? listFilterKeys(page, packages) : [],
    lowestPrice: cheapestPackage ? pick(cheapestPackage, ['priceFrom', 'priceUnit']) : null,
    offerEndDate: offerEndDates.at(-1) ?? null,
  };
}

export function hasCurrentOffer({ offerEndDate }: Listing, now: number): boolean {
  return offerEndDate !== null && !hasDatePassed(offerEndDate, now);
}

export function matchesFilter(page: VendorPage, filter: VendorFilter, now: number): boolean {
  return (
    page.filterKeys.includes(getFilterKey(filter)) &&
    matchesName(page.name, filter.query) &&
    (!filter.hasOffer || hasCurrentOffer(page, now))
  );
}

/** One key for each combination of filters that the vendor matches, so one index serves them all. */
function listFilterKeys(page: VendorPage, packages: ServicePackage[]): string[] {
  const provinces = page.provinces.length > 0 ? page.provinces : PROVINCES;
  const priceRanges = uniq(packages.map(getPriceRange));
  return [null, page.topic].flatMap(topic =>
    [null, ...provinces].flatMap(province =>
      [null, ...priceRanges].map(priceRange => getFilterKey({ topic, province, priceRange })),
    ),
  );
}
