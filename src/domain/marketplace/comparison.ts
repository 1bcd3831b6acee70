import { uniqBy, xor } from 'es-toolkit';
import { AppError } from '../errors';
import { getInclusionKey, type PackageFields } from './servicePackage';

export const MIN_COMPARED_PACKAGES = 2;
export const MAX_COMPARED_PACKAGES = 3;

/** `isIncluded` has one entry for each compared package. */
export type InclusionRow = { inclusion: string; isIncluded: boolean[]; isDifferent: boolean };

/** Adds `packageId` to the selection or removes it. Throws `comparisonFull` for one too many. */
export function toggleComparedId(packageIds: string[], packageId: string): string[] {
  const selection = xor(packageIds, [packageId]);
  if (selection.length > MAX_COMPARED_PACKAGES) {
    throw new AppError('comparisonFull', { limit: MAX_COMPARED_PACKAGES });
  }
  return selection;
}

export function alignInclusions(packages: Pick<PackageFields, 'inclusions'>[]): InclusionRow[] {
  const keysByPackage = packages.map(({ inclusions }) => inclusions.map(getInclusionKey));
  return uniqBy(
    packages.flatMap(({ inclusions }) => inclusions),
    getInclusionKey,
  ).map(inclusion => {
    const isIncluded = keysByPackage.map(keys => keys.includes(getInclusionKey(inclusion)));
    return { inclusion, isIncluded, isDifferent: isIncluded.includes(false) };
  });
}
