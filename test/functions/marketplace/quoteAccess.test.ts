import { createAccount } from '../../../dev/sample/accounts';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { createVendor } from '../../../dev/sample/marketplace';
import { addMember } from '../../../dev/sample/projects';
import { AMOUNT, createParties, createQuote } from '../../support/marketplace';
import { getRefusalCode } from '../../support/refusals';
import { listStoredDocuments } from '../../support/storedData';

let parties;
let couple;
let vendor;
let projectId;
let pageId;
let quoteId;
let otherUser;

beforeEach(async () => {
  [parties, otherUser] = await Promise.all([
    createParties(),
    createAccount({ displayName: 'Trần Thị Bình' }),
  ]);
  ({ couple, vendor, projectId, pageId } = parties);
  quoteId = await createQuote(parties, 'answered');
});

function tryOperation(account, operation) {
  return getRefusalCode(
    account.call(operation, { quoteId, projectId, pageId, amount: AMOUNT, state: 'answered' }),
  );
}

async function getQuoteChat() {
  return (await listStoredDocuments('conversations')).find(
    ({ link }) => link === `/quotes/${quoteId}`,
  );
}

test('nothing that a vendor can read names the project or its other members', async () => {
  await addMember(projectId, otherUser, 'partner');
  await otherUser.call('quote.accept', { quoteId, amount: AMOUNT });

  const readableText = JSON.stringify([
    await vendor.call('quote.get', { quoteId }),
    await vendor.call('quote.listForVendor', { pageId, state: 'accepted' }),
    await listStoredDocuments(`users/${vendor.id}/notifications`),
    await getQuoteChat(),
  ]);
  expect(readableText).toContain('{"date":"2030-11-20","province":"Nghệ An","tableCount":40}');
  const privateTexts = [projectId, 'Thu Hà', 'budgetItemId', otherUser.id, otherUser.displayName];
  expect(privateTexts.filter(text => readableText.includes(text))).toEqual([]);
});

test('a vendor cannot list the quotes of the project', async () => {
  expect(await tryOperation(vendor, 'quote.listForProject')).toBe('notFound');
});

test("a vendor cannot reach another vendor's quote", async () => {
  await createVendor(otherUser);
  for (const operation of ['quote.get', 'quote.answer', 'quote.decline', 'quote.joinChat']) {
    expect(await tryOperation(otherUser, operation)).toBe('notFound');
  }
  expect(await tryOperation(otherUser, 'quote.listForVendor')).toBe('forbidden');
});

test('an editor without the money grant cannot reach or request a quote', async () => {
  await addMember(projectId, otherUser, 'editor');
  for (const operation of ['quote.get', 'quote.accept', 'quote.decline', 'quote.joinChat']) {
    expect(await tryOperation(otherUser, operation)).toBe('notFound');
  }
  expect(await tryOperation(otherUser, 'quote.listForProject')).toBe('forbidden');
  expect(await getRefusalCode(createQuote({ ...parties, couple: otherUser }))).toBe('forbidden');
});

test('a viewer with the money grant can only read a quote', async () => {
  await addMember(projectId, otherUser, 'viewer', true);
  expect(await otherUser.call('quote.get', { quoteId })).toMatchObject({ isReadOnly: true });
  for (const operation of ['quote.accept', 'quote.decline', 'quote.joinChat']) {
    expect(await tryOperation(otherUser, operation)).toBe('forbidden');
  }
});

test('a block stops answering, accepting and new requests', async () => {
  await blockUser(couple, vendor);
  expect(await tryOperation(vendor, 'quote.answer')).toBe('notFound');
  expect(await tryOperation(couple, 'quote.accept')).toBe('notFound');
  expect(await getRefusalCode(createQuote(parties))).toBe('notFound');
});

test.each([
  ['the money grant', 'projectMember.update', { role: 'editor', hasMoneyGrant: false }],
  ['the editor role', 'projectMember.update', { role: 'viewer', hasMoneyGrant: true }],
  ['the membership', 'projectMember.remove', {}],
])('losing %s removes a member from the chat', async (_title, operation, access) => {
  await addMember(projectId, otherUser, 'editor', true);
  await otherUser.call('quote.joinChat', { quoteId });
  expect((await getQuoteChat()).memberIds).toContain(otherUser.id);

  await couple.call(operation, { projectId, userId: otherUser.id, ...access });
  expect((await getQuoteChat()).memberIds.sort()).toEqual([couple.id, vendor.id].sort());
});

test('an admin who answers has the earlier messages of the chat as unread', async () => {
  quoteId = await createQuote(parties);
  const { conversationId } = await couple.call('quote.joinChat', { quoteId });
  await couple.call('chat.sendMessage', {
    conversationId,
    messageId: 'first',
    text: 'Chào shop',
    mediaIds: [],
  });

  await vendor.call('quote.answer', { quoteId, amount: AMOUNT });
  expect((await getQuoteChat()).members[vendor.id].unreadCount).toBe(1);
});

test('losing the admin role removes a user from the chat', async () => {
  await makeFriends(vendor, otherUser);
  await vendor.call('page.setAdmin', { pageId, userId: otherUser.id, isAdmin: true });
  await vendor.call('page.setAdmin', { pageId, userId: vendor.id, isAdmin: false });
  expect((await getQuoteChat()).memberIds).toEqual([couple.id]);
});

test('deleting one Page keeps its admin in the chats of another Page', async () => {
  await vendor.call('page.delete', { pageId: await createVendor(vendor) });
  expect((await getQuoteChat()).memberIds).toContain(vendor.id);
});

test('deleting the project deletes the quote and its chat', async () => {
  await couple.call('project.delete', { projectId });
  expect(await tryOperation(vendor, 'quote.get')).toBe('notFound');
  expect(await getQuoteChat()).toBeUndefined();
});

test("the partner keeps the quote without a deleted requester's name and message", async () => {
  await addMember(projectId, otherUser, 'partner');
  await couple.call('account.delete', {});
  expect(await otherUser.call('quote.get', { quoteId })).toMatchObject({
    state: 'answered',
    requesterName: null,
    message: '',
  });
});
