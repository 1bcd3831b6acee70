import { createAccount } from '../../../dev/sample/accounts';
import { sendText } from '../../../dev/sample/chats';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createServerContext } from '../../../dev/serverContext';
import { getConversation } from '../../../functions/src/chat/conversations';
import { createId } from '../../../src/domain/ids';
import { listNotifications, listStoredDocuments } from '../../support/storedData';

let sender, friend, stranger;

beforeEach(async () => {
  [sender, friend, stranger] = await Promise.all([
    createAccount(),
    createAccount(),
    createAccount(),
  ]);
  await makeFriends(sender, friend);
});

describe('a direct chat', () => {
  let conversationId;
  const getUnreadCount = async () =>
    (await getConversation(createServerContext(), conversationId)).members[friend.id].unreadCount;

  beforeEach(async () => {
    ({ conversationId } = await sender.call('chat.openDirect', { userId: friend.id }));
  });

  test('is the same from both sides', async () => {
    expect(await friend.call('chat.openDirect', { userId: sender.id })).toEqual({ conversationId });
  });

  test('does not open between strangers', async () => {
    await expect(stranger.call('chat.openDirect', { userId: friend.id })).rejects.toThrow(
      'notFound',
    );
  });

  test('refuses a message from a non-member', async () => {
    await expect(sendText(stranger, conversationId, 'Chào')).rejects.toThrow('notFound');
  });

  test('stores a retried message once', async () => {
    const message = { conversationId, messageId: createId(), text: 'Chào' };
    await sender.call('chat.sendMessage', message);
    await sender.call('chat.sendMessage', message);

    expect(await listStoredDocuments(`conversations/${conversationId}/messages`)).toHaveLength(1);
    expect(await getUnreadCount()).toBe(1);
  });

  test('clears its unread count and its notification when read', async () => {
    await sendText(sender, conversationId, 'Chào');

    await friend.call('chat.markRead', { conversationId });

    expect(await getUnreadCount()).toBe(0);
    expect(await listNotifications(friend, 'message')).toMatchObject([{ isRead: true }]);
  });

  test('sends no notification while muted', async () => {
    await createServerContext()
      .db.doc(`users/${friend.id}/muted/conversation_${conversationId}`)
      .set({});

    await sendText(sender, conversationId, 'Chào');

    expect(await listNotifications(friend, 'message')).toEqual([]);
  });

  test('closes in both directions after a block in mid-conversation', async () => {
    await sendText(sender, conversationId, 'Chào');

    await blockUser(friend, sender);

    await expect(sendText(sender, conversationId, 'Alo')).rejects.toThrow('chatClosed');
    await expect(sendText(friend, conversationId, 'Alo')).rejects.toThrow('chatClosed');
  });

  test('issues URLs of its photos only to members', async () => {
    const mediaIds = [await uploadPhoto(sender)];
    await sender.call('chat.sendMessage', {
      conversationId,
      messageId: createId(),
      text: '',
      mediaIds,
    });

    expect(await friend.call('media.getViews', { mediaIds })).toHaveLength(1);
    expect(await stranger.call('media.getViews', { mediaIds })).toEqual([]);
  });
});

describe('a group chat', () => {
  let group;

  beforeEach(async () => {
    group = await sender.call('chat.createGroup', {
      groupId: createId(),
      title: 'Hai họ',
      inviteeIds: [friend.id, stranger.id],
    });
  });

  test('invites only friends', async () => {
    expect(await friend.call('chat.listInvitations', {})).toMatchObject([{ title: 'Hai họ' }]);
    await expect(stranger.call('chat.acceptInvitation', group)).rejects.toThrow('notFound');
  });

  test('gives an invitee no access before they accept', async () => {
    await expect(sendText(friend, group.conversationId, 'Chào')).rejects.toThrow('notFound');
  });

  test('gives a member who left no access', async () => {
    await friend.call('chat.acceptInvitation', group);
    await sendText(friend, group.conversationId, 'Chào');

    await friend.call('chat.leave', group);

    await expect(sendText(friend, group.conversationId, 'Alo')).rejects.toThrow('notFound');
    expect((await getConversation(createServerContext(), group.conversationId)).memberIds).toEqual([
      sender.id,
    ]);
  });

  test('cannot be joined by someone whom a member has blocked', async () => {
    await blockUser(sender, friend);

    await expect(friend.call('chat.acceptInvitation', group)).rejects.toThrow('cannotJoinChat');
  });

  test('hides two members from each other after a block', async () => {
    await friend.call('chat.acceptInvitation', group);
    await blockUser(friend, sender);

    await sendText(sender, group.conversationId, 'Chào');

    expect(await sender.call('chat.getAccess', group)).toEqual({
      canSend: true,
      blockedSenderIds: [friend.id],
    });
    expect(await listNotifications(friend, 'message')).toEqual([]);
  });

  test('is deleted with its messages when the last member leaves', async () => {
    await sendText(sender, group.conversationId, 'Chào');

    await sender.call('chat.leave', group);

    expect(await getConversation(createServerContext(), group.conversationId)).toBeNull();
    expect(await listStoredDocuments(`conversations/${group.conversationId}/messages`)).toEqual([]);
  });
});
