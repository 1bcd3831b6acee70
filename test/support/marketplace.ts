import { createAccount } from '../../dev/sample/accounts';
import { createPackage, createVendor, requestQuote } from '../../dev/sample/marketplace';
import { createProject } from '../../dev/sample/projects';

export const AMOUNT = 15_000_000;

/** A couple with a project, and a vendor with one package. */
export async function createParties() {
  const [couple, vendor] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Lâm Kim Oanh' }),
  ]);
  const [{ projectId }, pageId] = await Promise.all([createProject(couple), createVendor(vendor)]);
  return { couple, vendor, projectId, pageId, packageId: await createPackage(vendor, pageId) };
}

export async function createQuote(
  { couple, vendor, projectId, pageId, packageId },
  state = 'requested',
) {
  const quoteId = await requestQuote(couple, { projectId, pageId, packageId });
  if (state !== 'requested') {
    await vendor.call('quote.answer', { quoteId, amount: AMOUNT });
  }
  if (state === 'accepted') {
    await couple.call('quote.accept', { quoteId, amount: AMOUNT });
  }
  if (state === 'declined') {
    await couple.call('quote.decline', { quoteId });
  }
  return quoteId;
}
