import type { Query, Transaction } from 'firebase-admin/firestore';
import { buildListing } from '../../../src/domain/marketplace/listing';
import { packageSchema, type ServicePackage } from '../../../src/domain/marketplace/servicePackage';
import { vendorPageSchema, type VendorPage } from '../../../src/domain/marketplace/vendor';
import type { ServerContext } from '../core/context';
import { parseDocuments, requireDocument } from '../core/documents';

type Catalog = { page: VendorPage; packages: ServicePackage[] };

export function queryPackages({ db }: ServerContext, pageId: string): Query {
  return db.collection('packages').where('pageId', '==', pageId);
}

export async function readCatalog(
  context: ServerContext,
  transaction: Transaction,
  pageId: string,
): Promise<Catalog> {
  const page = await transaction.get(context.db.doc(`pages/${pageId}`));
  const packages = await transaction.get(queryPackages(context, pageId));
  return {
    page: requireDocument(page, vendorPageSchema),
    packages: parseDocuments(packages, packageSchema),
  };
}

export function writeListing(
  { db }: ServerContext,
  transaction: Transaction,
  { page, packages }: Catalog,
): void {
  transaction.update(db.doc(`pages/${page.id}`), buildListing(page, packages));
}

/** Call it after a change to a Page's `topic`, `isVendor` or `provinces`. */
export function refreshListing(context: ServerContext, pageId: string): Promise<void> {
  return context.db.runTransaction(async transaction =>
    writeListing(context, transaction, await readCatalog(context, transaction, pageId)),
  );
}
