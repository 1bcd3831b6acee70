import { createAccount } from '../../dev/sample/accounts';

export function createAccounts(accountCount) {
  return Promise.all(Array.from({ length: accountCount }, () => createAccount()));
}

/** Reads a paged operation to its end. `onPage` runs between two pages. */
export async function listAllItems(account, operation, input, { overrides, onPage } = {}) {
  const items = [];
  let cursor = null;
  do {
    const page = await account.call(operation, { ...input, cursor }, overrides);
    items.push(...page.items);
    cursor = page.nextCursor;
    await onPage?.(page);
  } while (cursor);
  return items;
}

export async function listFeedIds(account, sort = 'newest', options = {}) {
  return getIds(await listAllItems(account, 'feed.list', { sort }, options));
}

export function getIds(items) {
  return items.map(item => item.id);
}
