import { keyBy } from 'es-toolkit';
import { AppError } from '../../../src/domain/errors';
import {
  MAX_PACKAGES_PER_VENDOR,
  omitExpiredOffer,
  packageSchema,
} from '../../../src/domain/marketplace/servicePackage';
import type { PackageView } from '../../../src/domain/marketplace/vendor';
import { PAGES, requireChannelAdmin } from '../community/channels/channelAccess';
import { deleteMarkers } from '../community/markers';
import { withViewer, type ViewerContext } from '../community/viewer';
import { getDocumentsById, requireDocument } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { readCatalog, writeListing } from './listing';
import { getListedVendors, requireVendor, toVendorSummary } from './vendorAccess';

export const getPackage: Handler<'package.get'> = withViewer(async (context, { packageId }) => {
  const servicePackage = requireDocument(
    await context.db.doc(`packages/${packageId}`).get(),
    packageSchema,
  );
  const page = await requireVendor(context, servicePackage.pageId);
  return {
    ...omitExpiredOffer(servicePackage, context.now),
    vendor: await toVendorSummary(context, page),
  };
});

export const listPackages: Handler<'package.list'> = withViewer((context, { packageIds }) =>
  getListedPackages(context, packageIds),
);

export async function getListedPackages(
  context: ViewerContext,
  packageIds: string[],
): Promise<PackageView[]> {
  const packages = [
    ...(await getDocumentsById(context.db, 'packages', packageIds, packageSchema)).values(),
  ];
  const vendors = await getListedVendors(
    context,
    packages.map(({ pageId }) => pageId),
  );
  const vendorsById = keyBy(vendors, ({ id }) => id);
  return packages.flatMap(servicePackage => {
    const vendor = vendorsById[servicePackage.pageId];
    return vendor ? [{ ...omitExpiredOffer(servicePackage, context.now), vendor }] : [];
  });
}

export const savePackage: Handler<'package.save'> = withViewer(
  async (context, { packageId, ...fields }) => {
    await requireChannelAdmin(context, PAGES, fields.pageId);
    const reference = context.db.doc(`packages/${packageId}`);

    await context.db.runTransaction(async transaction => {
      const { page, packages } = await readCatalog(context, transaction, fields.pageId);
      const stored = await transaction.get(reference);
      if (stored.exists && stored.get('pageId') !== page.id) {
        throw new AppError('forbidden');
      }
      const otherPackages = packages.filter(({ id }) => id !== packageId);
      if (otherPackages.length >= MAX_PACKAGES_PER_VENDOR) {
        throw new AppError('limitReached', { limit: MAX_PACKAGES_PER_VENDOR });
      }
      transaction.set(reference, fields);
      writeListing(context, transaction, {
        page,
        packages: [...otherPackages, { ...fields, id: packageId }],
      });
    });
  },
);

export const deletePackage: Handler<'package.delete'> = withViewer(
  async (context, { pageId, packageId }) => {
    await requireChannelAdmin(context, PAGES, pageId);
    const isDeleted = await context.db.runTransaction(async transaction => {
      const { page, packages } = await readCatalog(context, transaction, pageId);
      if (!packages.some(({ id }) => id === packageId)) {
        return false;
      }
      transaction.delete(context.db.doc(`packages/${packageId}`));
      writeListing(context, transaction, {
        page,
        packages: packages.filter(({ id }) => id !== packageId),
      });
      return true;
    });
    if (isDeleted) {
      await deleteMarkers(context, 'package', [packageId]);
    }
  },
);
