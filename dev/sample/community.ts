import { createServerContext } from '../serverContext';
import type { ServerContext } from '../../functions/src/core/context';
import type { User } from '../../src/domain/account/user';
import { createId } from '../../src/domain/ids';
import { getTargetKey, type LabeledTarget, type MarkerList } from '../../src/domain/markers';
import type { OperationInput } from '../../src/domain/operations';
import type { Account } from './accounts';

/** Each `create` function resolves to the id of what it created. */
export async function createPost(
  author: Account,
  fields: Partial<OperationInput<'post.create'>> = {},
  overrides?: Partial<ServerContext>,
): Promise<string> {
  const input: OperationInput<'post.create'> = {
    postId: createId(),
    text: 'Tụi mình sắp cưới!',
    audience: fields.groupId ? 'group' : 'public',
    ...fields,
  };
  await author.call('post.create', input, overrides);
  return input.postId;
}

export async function createComment(
  author: Account,
  postId: string,
  fields: Partial<OperationInput<'comment.create'>> = {},
  overrides?: Partial<ServerContext>,
): Promise<string> {
  const input = { commentId: createId(), postId, text: 'Chúc mừng hai bạn!', ...fields };
  await author.call('comment.create', input, overrides);
  return input.commentId;
}

export async function createGroup(
  owner: Account,
  fields: Partial<OperationInput<'group.save'>> = {},
  members: Account[] = [],
): Promise<string> {
  const { groupId = createId() } = fields;
  await owner.call('group.save', {
    name: 'Hội cô dâu',
    topic: 'planning',
    privacy: 'public',
    ...fields,
    groupId,
  });
  for (const member of members) {
    await member.call('group.join', { groupId });
    if (fields.privacy === 'private') {
      await owner.call('group.approveMember', { groupId, userId: member.id });
    }
  }
  return groupId;
}

export async function createPage(
  owner: Account,
  fields: Partial<OperationInput<'page.save'>> = {},
  followers: Account[] = [],
): Promise<string> {
  const { pageId = createId() } = fields;
  await owner.call('page.save', { name: 'Mộc Studio', topic: 'photography', ...fields, pageId });
  for (const follower of followers) {
    await follower.call('page.setFollow', { pageId, isFollowed: true });
  }
  return pageId;
}

/** Writes the user document directly, as the app does for the fields that its owner may change. */
export async function updateUser(account: Account, fields: Partial<User>): Promise<void> {
  await createServerContext().db.doc(`users/${account.id}`).update(fields);
}

export async function addMarker(
  account: Account,
  list: MarkerList,
  target: LabeledTarget,
): Promise<void> {
  await createServerContext()
    .db.doc(`users/${account.id}/${list}/${getTargetKey(target)}`)
    .set({ ...target, createdAt: Date.now() });
}
