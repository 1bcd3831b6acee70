import { isEqual } from 'es-toolkit';
import {
  getAudienceKey,
  isValidDestination,
  type Destination,
  type Post,
} from '../../../../src/domain/community/post';
import { getScoreFields } from '../../../../src/domain/community/ranking';
import { AppError } from '../../../../src/domain/errors';
import type { MediaRef } from '../../../../src/domain/media/media';
import type { ParsedInput } from '../../../../src/domain/operations';
import { consumeRateLimit } from '../../core/rateLimit';
import type { Handler } from '../../core/serverArea';
import { setAttachedMedia } from '../../media/attachments';
import { GROUPS, PAGES, requireChannel, requireChannelAdmin } from '../channels/channelAccess';
import { tryConditionalWrite } from '../conditionalWrite';
import { syncEntry } from '../feed/activePosts';
import { rewritePost } from '../feed/scores';
import { RATE_LIMITS } from '../rateLimits';
import { withViewer, type ViewerContext } from '../viewer';
import { deletePostData } from './postDeletion';
import { assertCanWriteIn, canDeletePost, canEditPost, requireVisiblePost } from './postAccess';

export const createPost: Handler<'post.create'> = withViewer(async (context, input) => {
  const { db, now, user } = context;
  const { postId, text, mediaIds, ...destination } = input;
  const reference = db.doc(`posts/${postId}`);
  if ((await reference.get()).exists) {
    // A retry after a lost response. The user may have changed the content in between.
    return applyPostChanges(context, input);
  }
  await assertCanPublishTo(context, destination);
  await consumeRateLimit(context, RATE_LIMITS.post, user.id);

  const engagement = { likeCount: 0, commentCount: 0, createdAt: now };
  const post: Omit<Post, 'id'> = {
    ...destination,
    ...engagement,
    ...getScoreFields(engagement, now),
    authorId: user.id,
    audienceKey: getAudienceKey(user.id, destination),
    text,
    media: await setPostMedia(context, postId, mediaIds),
    isHidden: false,
    isEdited: false,
  };
  await tryConditionalWrite(
    db.runTransaction(async transaction => {
      await syncEntry(context, transaction, { ...post, id: postId });
      transaction.create(reference, post);
    }),
  );
});

export const updatePost: Handler<'post.update'> = withViewer(applyPostChanges);

export const deletePost: Handler<'post.delete'> = withViewer(async (context, { postId }) => {
  if (!canDeletePost(await requireVisiblePost(context, postId), context.user.id)) {
    throw new AppError('forbidden');
  }
  await deletePostData(context, postId);
});

/** A post never moves into or out of a group or Page, because its comments would move with it. */
async function applyPostChanges(
  context: ViewerContext,
  { postId, text, mediaIds, audience }: ParsedInput<'post.update'>,
): Promise<void> {
  const post = await requireVisiblePost(context, postId);
  const destination = { audience, groupId: post.groupId, pageId: post.pageId };
  if (!canEditPost(post, context.user.id)) {
    throw new AppError('forbidden');
  }
  if (!isValidDestination(destination)) {
    throw new AppError('invalidInput', { field: 'audience' });
  }
  assertCanWriteIn(context, post);

  const media = await setPostMedia(context, postId, mediaIds);
  await rewritePost(context, postId, {
    text,
    media,
    audience,
    audienceKey: getAudienceKey(post.authorId, destination),
    isEdited: post.isEdited || text !== post.text || !isEqual(media, post.media),
  });
}

async function assertCanPublishTo(
  context: ViewerContext,
  { groupId, pageId }: Destination,
): Promise<void> {
  if (groupId) {
    await requireChannel(context, GROUPS, groupId);
    assertCanWriteIn(context, { groupId });
  }
  if (pageId) {
    await requireChannelAdmin(context, PAGES, pageId);
  }
}

function setPostMedia(
  context: ViewerContext,
  postId: string,
  mediaIds: string[],
): Promise<MediaRef[]> {
  return setAttachedMedia(context, {
    ownerPath: `posts/${postId}`,
    uploaderId: context.user.id,
    mediaIds,
    kinds: ['photo', 'video'],
  });
}
