import { z } from 'zod';
import { cursorSchema, pagedInputSchema } from '../community/cursor';
import type { OperationGroup } from '../operationDefinition';
import { createPageSchema, idSchema } from '../schemas';
import { acceptanceSchema } from './acceptance';
import { MAX_COMPARED_PACKAGES } from './comparison';
import {
  quoteAnswerSchema,
  quoteRequestSchema,
  quoteStateSchema,
  quoteSummarySchema,
  quoteViewSchema,
} from './quote';
import { packageFieldsSchema } from './servicePackage';
import {
  MAX_PORTFOLIO_PHOTOS,
  packageViewSchema,
  serviceAreaSchema,
  vendorDetailSchema,
  vendorFilterSchema,
  vendorSummarySchema,
} from './vendor';

export type MarketplaceErrorCode =
  | 'balanceBeforeDeposit'
  | 'budgetItemFilled'
  | 'comparisonFull'
  | 'depositTooLarge'
  | 'inclusionsTooLong'
  | 'offerEndDateInvalid'
  | 'packageUnavailable'
  | 'quoteAmountChanged'
  | 'quoteAmountFixed'
  | 'quoteClosed'
  | 'quoteNotAnswered'
  | 'quoteToOwnPage';

const pageIdSchema = z.object({ pageId: idSchema });
const packageIdSchema = z.object({ packageId: idSchema });
/** Shorter than other ids, because the ids of a quote's chat and budget entries add a prefix to it. */
const quoteIdSchema = z.object({ quoteId: idSchema.max(64) });
const vendorListSchema = createPageSchema(vendorSummarySchema, cursorSchema);

const vendorChange = { output: z.void(), invalidates: ['vendor', 'package', 'saved'] };
const quoteChange = { output: z.void(), invalidates: ['quote'] };

export const marketplaceOperations = {
  /** Most followed first. Offers are listed by their end date. */
  'vendor.list': {
    input: vendorFilterSchema.extend(pagedInputSchema.shape),
    output: vendorListSchema,
  },
  'vendor.get': { input: pageIdSchema, output: vendorDetailSchema },
  'vendor.update': {
    ...vendorChange,
    input: serviceAreaSchema.extend({
      pageId: idSchema,
      portfolioIds: z.array(idSchema).max(MAX_PORTFOLIO_PHOTOS),
    }),
  },

  'package.get': { input: packageIdSchema, output: packageViewSchema },
  /** In the order of `packageIds`, without the packages that are no longer available. */
  'package.list': {
    input: z.object({ packageIds: z.array(idSchema).max(MAX_COMPARED_PACKAGES) }),
    output: z.array(packageViewSchema),
  },
  'package.save': {
    ...vendorChange,
    input: packageFieldsSchema.extend({ packageId: idSchema, pageId: idSchema }),
  },
  'package.delete': { ...vendorChange, input: packageIdSchema.extend(pageIdSchema.shape) },

  'saved.listVendors': { input: pagedInputSchema, output: vendorListSchema },
  'saved.listPackages': {
    input: pagedInputSchema,
    output: createPageSchema(packageViewSchema, cursorSchema),
  },

  'quote.get': { input: quoteIdSchema, output: quoteViewSchema },
  'quote.listForProject': {
    input: z.object({ projectId: idSchema }),
    output: z.array(quoteSummarySchema),
  },
  'quote.listForVendor': {
    input: pagedInputSchema.extend({ pageId: idSchema, state: quoteStateSchema }),
    output: createPageSchema(quoteSummarySchema, cursorSchema),
  },
  'quote.request': { ...quoteChange, input: quoteRequestSchema.extend(quoteIdSchema.shape) },
  'quote.answer': { ...quoteChange, input: quoteAnswerSchema.extend(quoteIdSchema.shape) },
  'quote.accept': { ...quoteChange, input: acceptanceSchema },
  'quote.decline': { ...quoteChange, input: quoteIdSchema },
  'quote.joinChat': { input: quoteIdSchema, output: z.object({ conversationId: idSchema }) },
} satisfies OperationGroup;
