import type { marketplaceOperations } from '../../../src/domain/marketplace/operations';
import { createSavedListHandler } from '../community/savedItems';
import type { ServerArea } from '../core/serverArea';
import { deleteProjectData, deleteUserData, exportUserData } from './hooks';
import {
  deletePackage,
  getListedPackages,
  getPackage,
  listPackages,
  savePackage,
} from './packages';
import { joinQuoteChat } from './quoteChats';
import { acceptQuote, answerQuote, declineQuote } from './quoteTransitions';
import { getQuote, listProjectQuotes, listVendorQuotes } from './readQuotes';
import { requestQuote } from './requestQuote';
import { getListedVendors } from './vendorAccess';
import { getVendor, listVendors, updateVendor } from './vendors';

export const marketplaceArea: ServerArea<typeof marketplaceOperations> = {
  handlers: {
    'vendor.list': listVendors,
    'vendor.get': getVendor,
    'vendor.update': updateVendor,
    'package.get': getPackage,
    'package.list': listPackages,
    'package.save': savePackage,
    'package.delete': deletePackage,
    'saved.listVendors': createSavedListHandler('page', getListedVendors),
    'saved.listPackages': createSavedListHandler('package', getListedPackages),

    'quote.get': getQuote,
    'quote.listForProject': listProjectQuotes,
    'quote.listForVendor': listVendorQuotes,
    'quote.request': requestQuote,
    'quote.answer': answerQuote,
    'quote.accept': acceptQuote,
    'quote.decline': declineQuote,
    'quote.joinChat': joinQuoteChat,
  },
  exportUserData,
  deleteUserData,
  deleteProjectData,
};
