import { createGroup, createPost } from '../../../dev/sample/community';
import { createProject } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { sendNotification } from '../../../functions/src/notifications/sendNotification';
import { createAccounts } from '../../support/community';

let owner;
let visitor;

beforeEach(async () => {
  [owner, visitor] = await createAccounts(2);
});

async function listOwnerLinks() {
  const { docs } = await createServerContext()
    .db.collection(`users/${owner.id}/notifications`)
    .get();
  return docs.map(document => document.get('link'));
}

test('deleting a project deletes its notifications, and no other project’s', async () => {
  const { projectId } = await createProject(owner);
  const otherLink = `/projects/${projectId}-2/tasks`;
  for (const link of [`/projects/${projectId}`, `/projects/${projectId}/tasks`, otherLink]) {
    await sendNotification(createServerContext(), {
      recipientIds: [owner.id],
      kind: 'taskAssigned',
      link,
    });
  }

  await owner.call('project.delete', { projectId });

  expect(await listOwnerLinks()).toEqual([otherLink]);
});

test('deleting a post deletes its notifications, and no other post’s', async () => {
  const postIds = [await createPost(owner), await createPost(owner)];
  for (const postId of postIds) {
    await visitor.call('post.setLike', { postId, isLiked: true });
  }

  await owner.call('post.delete', { postId: postIds[0] });

  expect(await listOwnerLinks()).toEqual([`/posts/${postIds[1]}`]);
});

test('deleting a group deletes its notifications', async () => {
  const groupId = await createGroup(owner, { privacy: 'private' });
  await visitor.call('group.join', { groupId });
  expect(await listOwnerLinks()).toHaveLength(1);

  await owner.call('group.delete', { groupId });

  expect(await listOwnerLinks()).toEqual([]);
});
