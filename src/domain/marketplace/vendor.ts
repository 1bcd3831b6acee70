import { z } from 'zod';
import { pageSchema, pageViewSchema, topicSchema } from '../community/channel';
import { mediaRefSchema, mediaViewSchema } from '../media/media';
import { PROVINCES, provinceSchema } from '../provinces';
import { dateSchema, optionalNameSchema } from '../schemas';
import { packageSchema, priceRangeSchema, priceSchema } from './servicePackage';

export const MAX_PORTFOLIO_PHOTOS = 24;

/** The provinces that a vendor serves. Empty means the whole country. */
export const serviceAreaSchema = z.object({
  provinces: z.array(provinceSchema).max(PROVINCES.length).default([]),
});

/** The fields of a Page that `buildListing` derives, so that browsing reads no packages. */
const listingSchema = z.object({
  filterKeys: z.array(z.string()).default([]),
  lowestPrice: priceSchema.nullable().default(null),
  /** The end date of the offer that lasts longest. */
  offerEndDate: dateSchema.nullable().default(null),
});

/** `pages/{id}`, with the fields that the marketplace adds. */
export const vendorPageSchema = pageSchema.extend({
  ...serviceAreaSchema.shape,
  ...listingSchema.shape,
  portfolio: z.array(mediaRefSchema).default([]),
});

export const vendorSummarySchema = pageViewSchema.extend({
  ...serviceAreaSchema.shape,
  ...listingSchema.omit({ filterKeys: true }).shape,
});
export const vendorDetailSchema = vendorSummarySchema.extend({
  portfolio: z.array(mediaViewSchema),
  packages: z.array(packageSchema),
});
export const packageViewSchema = packageSchema.extend({ vendor: vendorSummarySchema });

export const vendorFilterSchema = z.object({
  query: optionalNameSchema,
  topic: topicSchema.nullable().default(null),
  province: provinceSchema.nullable().default(null),
  priceRange: priceRangeSchema.nullable().default(null),
  hasOffer: z.boolean().default(false),
});

export type Listing = z.infer<typeof listingSchema>;
export type VendorPage = z.infer<typeof vendorPageSchema>;
export type VendorSummary = z.infer<typeof vendorSummarySchema>;
export type VendorDetail = z.infer<typeof vendorDetailSchema>;
export type PackageView = z.infer<typeof packageViewSchema>;
export type VendorFilter = z.infer<typeof vendorFilterSchema>;
