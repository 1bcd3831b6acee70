import { sortBy, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { toVietnamDate } from '../../../src/domain/dates';
import { getFilterKey, matchesFilter } from '../../../src/domain/marketplace/listing';
import { omitExpiredOffer, packageSchema } from '../../../src/domain/marketplace/servicePackage';
import { vendorPageSchema, type VendorFilter } from '../../../src/domain/marketplace/vendor';
import { filterVisibleChannels, requireChannelAdmin } from '../community/channels/channelAccess';
import { readQueryPage, type QueryOrder } from '../community/paging';
import { queryRarestWord } from '../community/search';
import { withViewer } from '../community/viewer';
import type { ServerContext } from '../core/context';
import { parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { setAttachedMedia } from '../media/attachments';
import { getMediaViews } from '../media/views';
import { queryPackages, refreshListing } from './listing';
import { requireVendor, toListedVendors, toVendorSummary, VENDOR_PAGES } from './vendorAccess';

const MOST_FOLLOWED_FIRST: QueryOrder = ['followerCount', 'desc'];

export const listVendors: Handler<'vendor.list'> = withViewer(
  async (context, { cursor, ...filter }) =>
    readQueryPage({
      ...(await createVendorQuery(context, filter)),
      cursor,
      schema: vendorPageSchema,
      async toItems(pages) {
        const matches = pages.filter(page => matchesFilter(page, filter, context.now));
        return toListedVendors(
          context,
          await filterVisibleChannels(context, VENDOR_PAGES, matches),
        );
      },
    }),
);

export const getVendor: Handler<'vendor.get'> = withViewer(async (context, { pageId }) => {
  const [page, snapshot] = await Promise.all([
    requireVendor(context, pageId),
    queryPackages(context, pageId).get(),
  ]);
  const packages = sortBy(parseDocuments(snapshot, packageSchema), ['priceFrom']);
  return {
    ...(await toVendorSummary(context, page)),
    portfolio: await getMediaViews(context, page.portfolio),
    packages: packages.map(servicePackage => omitExpiredOffer(servicePackage, context.now)),
  };
});

export const updateVendor: Handler<'vendor.update'> = withViewer(
  async (context, { pageId, provinces, portfolioIds }) => {
    await requireChannelAdmin(context, VENDOR_PAGES, pageId);
    const portfolio = await setAttachedMedia(context, {
      ownerPath: `pages/${pageId}/portfolio`,
      uploaderId: context.user.id,
      mediaIds: portfolioIds,
      kinds: ['photo'],
    });
    await context.db.doc(`pages/${pageId}`).update({ provinces: uniq(provinces), portfolio });
    await refreshListing(context, pageId);
  },
);

/** Firestore allows one `array-contains` filter, so a search leaves the other filters to `matchesFilter`. */
async function createVendorQuery(
  { db, now }: ServerContext,
  filter: VendorFilter,
): Promise<{ query: Query; order: QueryOrder }> {
  const pages = db.collection('pages');
  const searchQuery = await queryRarestWord(pages.where('isVendor', '==', true), filter.query);
  if (searchQuery) {
    return { query: searchQuery, order: MOST_FOLLOWED_FIRST };
  }
  const query = pages.where('filterKeys', 'array-contains', getFilterKey(filter));
  return filter.hasOffer
    ? {
        query: query.where('offerEndDate', '>=', toVietnamDate(now)),
        order: ['offerEndDate', 'asc'],
      }
    : { query, order: MOST_FOLLOWED_FIRST };
}
