import { range } from 'es-toolkit';
import { createComment, createGroup, createPost } from '../../../dev/sample/community';
import { blockUser } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createServerContext } from '../../../dev/serverContext';
import { RATE_LIMITS } from '../../../functions/src/community/rateLimits';
import { consumeRateLimit } from '../../../functions/src/core/rateLimit';
import { createId } from '../../../src/domain/ids';
import { createAccounts, getIds, listAllItems } from '../../support/community';
import { getRefusalCode } from '../../support/refusals';
import { listNotifications } from '../../support/storedData';

let author;
let reader;
let otherReader;
let postId;

beforeEach(async () => {
  [author, reader, otherReader] = await createAccounts(3);
  postId = await createPost(author);
});

const getPost = () => author.call('post.get', { postId });
const listComments = (account = author) => listAllItems(account, 'comment.list', { postId });

describe('posts', () => {
  test.each([
    ['no text and no media', { text: ' \n' }],
    ['10,001 characters', { text: 'a'.repeat(10_001) }],
    ['11 media items', { mediaIds: range(11).map(createId) }],
    ['the audience group but no group', { audience: 'group' }],
  ])('a post with %s is refused', async (_name, fields) => {
    expect(await getRefusalCode(createPost(author, fields))).toBe('invalidInput');
  });

  test('a retry stores one post, with the latest text', async () => {
    await createPost(author, { postId, text: 'Lần hai' });
    const { items } = await author.call('post.list', { sourceType: 'user', sourceId: author.id });
    expect(items).toMatchObject([{ id: postId, text: 'Lần hai' }]);
  });

  test.each(['post.create', 'post.update', 'post.delete'])(
    '%s refuses another user’s post',
    async operation => {
      expect(
        await getRefusalCode(
          reader.call(operation, { postId, text: 'Của tôi', audience: 'public' }),
        ),
      ).toBe('forbidden');
    },
  );

  test('a group’s post cannot be made public', async () => {
    const groupPostId = await createPost(author, {
      groupId: await createGroup(author, { privacy: 'private' }),
    });
    expect(
      await getRefusalCode(
        author.call('post.update', { postId: groupPostId, text: 'Mở', audience: 'public' }),
      ),
    ).toBe('invalidInput');
  });

  test('deleting a post deletes its comments, likes and media', async () => {
    const mediaId = await uploadPhoto(author);
    await author.call('post.update', { postId, text: '', audience: 'public', mediaIds: [mediaId] });
    const commentId = await createComment(reader, postId);
    await reader.call('post.setLike', { postId, isLiked: true });

    await author.call('post.delete', { postId });

    const { db } = createServerContext();
    const paths = [
      `posts/${postId}`,
      `comments/${commentId}`,
      `likes/${postId}:${reader.id}`,
      `media/${mediaId}`,
    ];
    const documents = await db.getAll(...paths.map(path => db.doc(path)));
    expect(documents.filter(document => document.exists)).toEqual([]);
  });
});

describe('counts', () => {
  const repeatConcurrently = call => Promise.all(range(3).map(call));

  test('repeated likes count once for each user', async () => {
    await repeatConcurrently(() => reader.call('post.setLike', { postId, isLiked: true }));
    await otherReader.call('post.setLike', { postId, isLiked: true });
    expect((await getPost()).likeCount).toBe(2);
  });

  test('repeated unlikes remove one like', async () => {
    await reader.call('post.setLike', { postId, isLiked: true });
    await otherReader.call('post.setLike', { postId, isLiked: true });
    await repeatConcurrently(() => reader.call('post.setLike', { postId, isLiked: false }));
    expect((await getPost()).likeCount).toBe(1);
  });

  test('a repeated comment counts once', async () => {
    const commentId = createId();
    await repeatConcurrently(() => createComment(reader, postId, { commentId }));
    expect((await getPost()).commentCount).toBe(1);
  });

  test('deleting a comment subtracts it and its replies', async () => {
    const keptId = await createComment(otherReader, postId);
    const commentId = await createComment(reader, postId);
    await createComment(author, postId, { repliedToId: commentId });

    await reader.call('comment.delete', { commentId });

    expect(getIds(await listComments())).toEqual([keptId]);
    expect((await getPost()).commentCount).toBe(1);
  });
});

describe('comments', () => {
  test('threads are listed newest first, each followed by its replies in time order', async () => {
    const olderId = await createComment(reader, postId);
    const newerId = await createComment(reader, postId);
    const firstReplyId = await createComment(author, postId, { repliedToId: olderId });
    const secondReplyId = await createComment(author, postId, { repliedToId: olderId });
    const nestedReplyId = await createComment(reader, postId, { repliedToId: firstReplyId });

    expect(getIds(await listComments())).toEqual([
      newerId,
      olderId,
      firstReplyId,
      nestedReplyId,
      secondReplyId,
    ]);
  });

  test('a reply at depth 2 becomes a sibling with a mention', async () => {
    const rootId = await createComment(reader, postId);
    const replyId = await createComment(author, postId, { repliedToId: rootId });
    const nestedReplyId = await createComment(otherReader, postId, { repliedToId: replyId });
    const siblingId = await createComment(reader, postId, { repliedToId: nestedReplyId });

    expect((await listComments()).at(-1)).toMatchObject({
      id: siblingId,
      ancestorIds: [rootId, replyId],
      mentionedName: otherReader.displayName,
    });
  });

  test('a reply notifies the comment’s author and the post’s author', async () => {
    await createComment(otherReader, postId, { repliedToId: await createComment(reader, postId) });

    expect(await listNotifications(reader, 'reply')).toMatchObject([{ actorId: otherReader.id }]);
    expect(await listNotifications(author, 'comment')).toMatchObject([{ actorId: otherReader.id }]);
  });

  test('the post’s author can delete a comment, and a third user cannot', async () => {
    const commentId = await createComment(reader, postId);
    expect(await getRefusalCode(otherReader.call('comment.delete', { commentId }))).toBe(
      'forbidden',
    );
    expect(await getRefusalCode(author.call('comment.delete', { commentId }))).toBeNull();
  });

  test('only its author can edit a comment', async () => {
    const commentId = await createComment(reader, postId);
    await reader.call('comment.update', { commentId, text: 'Đã sửa' });
    expect(await getRefusalCode(author.call('comment.update', { commentId, text: 'Khác' }))).toBe(
      'forbidden',
    );
    expect(await listComments()).toMatchObject([{ text: 'Đã sửa', isEdited: true }]);
  });

  test('a block hides earlier comments in both directions', async () => {
    const commentId = await createComment(reader, postId);
    const otherCommentId = await createComment(otherReader, postId);
    await blockUser(reader, otherReader);

    expect(getIds(await listComments(reader))).toEqual([commentId]);
    expect(getIds(await listComments(otherReader))).toEqual([otherCommentId]);
  });

  test('a blocked user cannot comment', async () => {
    await blockUser(author, reader);
    expect(await getRefusalCode(createComment(reader, postId))).toBe('notFound');
  });
});

test.each([
  ['post', overrides => createPost(reader, {}, overrides)],
  ['comment', overrides => createComment(reader, postId, {}, overrides)],
  ['friendRequest', overrides => reader.call('friend.request', { userId: author.id }, overrides)],
])('the %s rate limit refuses the first call past it', async (name, callOperation) => {
  const overrides = { now: Date.now() };
  for (let useCount = 1; useCount < RATE_LIMITS[name].maxCount; useCount++) {
    await consumeRateLimit(createServerContext(overrides), RATE_LIMITS[name], reader.id);
  }
  expect(await getRefusalCode(callOperation(overrides))).toBeNull();
  expect(await getRefusalCode(callOperation(overrides))).toBe('rateLimited');
});
