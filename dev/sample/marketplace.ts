import { createId } from '../../src/domain/ids';
import type { OperationInput } from '../../src/domain/operations';
import type { Account } from './accounts';
import { createPage } from './community';

/** Each function resolves to the id of what it created. */
export function createVendor(
  owner: Account,
  fields: Partial<OperationInput<'page.save'>> = {},
): Promise<string> {
  return createPage(owner, { isVendor: true, ...fields });
}

export async function createPackage(
  admin: Account,
  pageId: string,
  fields: Partial<OperationInput<'package.save'>> = {},
): Promise<string> {
  const input = {
    packageId: createId(),
    pageId,
    name: 'Phóng sự cưới',
    priceFrom: 12_000_000,
    ...fields,
  };
  await admin.call('package.save', input);
  return input.packageId;
}

export async function requestQuote(
  requester: Account,
  fields: Partial<OperationInput<'quote.request'>> & { projectId: string; pageId: string },
): Promise<string> {
  const input: OperationInput<'quote.request'> = {
    quoteId: createId(),
    details: { date: '2030-11-20', province: 'Nghệ An', tableCount: 40 },
    message: 'Cho mình xin báo giá nhé.',
    ...fields,
  };
  await requester.call('quote.request', input);
  return input.quoteId;
}
