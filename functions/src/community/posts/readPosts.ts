import { compact } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { audienceSchema } from '../../../../src/domain/account/user';
import { audienceKeys, getAudienceKey, postSchema } from '../../../../src/domain/community/post';
import { AppError } from '../../../../src/domain/errors';
import { getDocumentsById } from '../../core/documents';
import type { Handler } from '../../core/serverArea';
import { PAGES, requireChannel, requireReadableGroup } from '../channels/channelAccess';
import { omitMarked } from '../markers';
import { NEWEST_FIRST, readQueryPage } from '../paging';
import { requireProfile } from '../profiles';
import { createSavedListHandler } from '../savedItems';
import { isVisibleTo, withViewer, type ViewerContext } from '../viewer';
import { requireVisiblePost } from './postAccess';
import { createPostMapper, getPostTarget, toVisiblePostViews } from './postViews';

export const getPost: Handler<'post.get'> = withViewer(async (context, { postId }) => {
  const post = await requireVisiblePost(context, postId);
  const toPostView = await createPostMapper(context, [post]);
  return toPostView(post);
});

export const listPosts: Handler<'post.list'> = withViewer(
  async (context, { sourceType, sourceId, cursor }) => {
    const createQuery = {
      user: createProfileQuery,
      group: createGroupQuery,
      page: createPageQuery,
    }[sourceType];
    return readQueryPage({
      query: await createQuery(context, sourceId),
      order: NEWEST_FIRST,
      cursor,
      schema: postSchema,
      toItems: async posts =>
        toVisiblePostViews(
          context,
          await omitMarked(context, 'hidden', posts, post => [getPostTarget(post)]),
        ),
    });
  },
);

export const listSavedPosts: Handler<'saved.listPosts'> = createSavedListHandler(
  'post',
  async (context, postIds) => {
    const posts = await getDocumentsById(context.db, 'posts', postIds, postSchema);
    return toVisiblePostViews(context, compact(postIds.map(id => posts.get(id))));
  },
);

async function createProfileQuery(context: ViewerContext, userId: string): Promise<Query> {
  const { user, canViewDetails } = await requireProfile(context, userId);
  if (!canViewDetails) {
    throw new AppError('notFound');
  }
  const keys = audienceSchema.options
    .filter(audience => isVisibleTo(context.viewer, { author: user, audience }))
    .map(audience => getAudienceKey(userId, { audience, groupId: null, pageId: null }));
  return context.db
    .collection('posts')
    .where('authorId', '==', userId)
    .where('audienceKey', 'in', keys);
}

async function createGroupQuery(context: ViewerContext, groupId: string): Promise<Query> {
  await requireReadableGroup(context, groupId);
  return context.db.collection('posts').where('audienceKey', '==', audienceKeys.forGroup(groupId));
}

async function createPageQuery(context: ViewerContext, pageId: string): Promise<Query> {
  await requireChannel(context, PAGES, pageId);
  return context.db.collection('posts').where('audienceKey', '==', audienceKeys.forPage(pageId));
}
