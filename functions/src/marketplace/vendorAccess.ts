import { AppError } from '../../../src/domain/errors';
import { hasCurrentOffer } from '../../../src/domain/marketplace/listing';
import {
  vendorPageSchema,
  type VendorPage,
  type VendorSummary,
} from '../../../src/domain/marketplace/vendor';
import {
  getVisibleChannels,
  PAGES,
  requireChannel,
  type ChannelKind,
} from '../community/channels/channelAccess';
import { toPageView } from '../community/channels/pages';
import { omitMarked } from '../community/markers';
import type { ViewerContext } from '../community/viewer';

export const VENDOR_PAGES: ChannelKind<VendorPage> = { ...PAGES, schema: vendorPageSchema };

export async function requireVendor(context: ViewerContext, pageId: string): Promise<VendorPage> {
  const page = await requireChannel(context, VENDOR_PAGES, pageId);
  if (!page.isVendor) {
    throw new AppError('notFound');
  }
  return page;
}

export async function toVendorSummary(
  context: ViewerContext,
  page: VendorPage,
): Promise<VendorSummary> {
  return {
    ...(await toPageView(context, { ...page, cover: page.cover ?? page.portfolio[0] ?? null })),
    provinces: page.provinces,
    lowestPrice: page.lowestPrice,
    offerEndDate: hasCurrentOffer(page, context.now) ? page.offerEndDate : null,
  };
}

/** Leaves out the Pages that are not vendors, and those that the viewer has hidden. */
export async function toListedVendors(
  context: ViewerContext,
  visiblePages: VendorPage[],
): Promise<VendorSummary[]> {
  const pages = await omitMarked(
    context,
    'hidden',
    visiblePages.filter(page => page.isVendor),
    ({ id }) => [{ targetType: 'page', targetId: id }],
  );
  return Promise.all(pages.map(page => toVendorSummary(context, page)));
}

export async function getListedVendors(
  context: ViewerContext,
  pageIds: string[],
): Promise<VendorSummary[]> {
  return toListedVendors(context, await getVisibleChannels(context, VENDOR_PAGES, pageIds));
}
