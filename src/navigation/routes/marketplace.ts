import { AcceptQuoteScreen } from '../../screens/Marketplace/AcceptQuoteScreen';
import { AnswerQuoteScreen } from '../../screens/Marketplace/AnswerQuoteScreen';
import { ComparePackagesScreen } from '../../screens/Marketplace/ComparePackagesScreen';
import { EditVendorScreen } from '../../screens/Marketplace/EditVendorScreen';
import { MarketplaceScreen } from '../../screens/Marketplace/MarketplaceScreen';
import { EditPackageScreen, NewPackageScreen } from '../../screens/Marketplace/PackageFormScreens';
import { PackageScreen } from '../../screens/Marketplace/PackageScreen';
import { QuoteInboxScreen } from '../../screens/Marketplace/QuoteInboxScreen';
import { QuoteScreen } from '../../screens/Marketplace/QuoteScreen';
import { RequestQuoteScreen } from '../../screens/Marketplace/RequestQuoteScreen';
import type { RouteTable } from '../routeTable';

export type MarketplaceParams = {
  Marketplace: undefined;
  Package: { packageId: string };
  /** `packageIds` is comma-separated. */
  ComparePackages: { packageIds?: string } | undefined;
  EditVendor: { pageId: string };
  NewPackage: { pageId: string };
  EditPackage: { packageId: string };
  RequestQuote: { pageId: string; packageId?: string };
  QuoteInbox: { pageId: string };
  Quote: { quoteId: string };
  AnswerQuote: { quoteId: string };
  AcceptQuote: { quoteId: string };
};

export const marketplaceRoutes: RouteTable<MarketplaceParams> = {
  Marketplace: { path: 'marketplace', component: MarketplaceScreen },
  Package: { path: 'packages/:packageId', component: PackageScreen },
  ComparePackages: { path: 'compare', component: ComparePackagesScreen },
  EditVendor: { path: 'pages/:pageId/vendor', component: EditVendorScreen },
  NewPackage: { path: 'pages/:pageId/new-package', component: NewPackageScreen },
  EditPackage: { path: 'packages/:packageId/edit', component: EditPackageScreen },
  RequestQuote: { path: 'pages/:pageId/new-quote', component: RequestQuoteScreen },
  QuoteInbox: { path: 'pages/:pageId/quotes', component: QuoteInboxScreen },
  Quote: { path: 'quotes/:quoteId', component: QuoteScreen },
  AnswerQuote: { path: 'quotes/:quoteId/answer', component: AnswerQuoteScreen },
  AcceptQuote: { path: 'quotes/:quoteId/accept', component: AcceptQuoteScreen },
};
