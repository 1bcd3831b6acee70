import type { Account } from './accounts';

export async function makeFriends(sender: Account, recipient: Account): Promise<void> {
  await sender.call('friend.request', { userId: recipient.id });
  await recipient.call('friend.accept', { userId: sender.id });
}

export function blockUser(blocker: Account, target: Account): Promise<void> {
  return blocker.call('block.add', { userId: target.id });
}
