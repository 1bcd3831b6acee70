import { chunk } from 'es-toolkit';
import { createServerContext } from '../../dev/serverContext';
import { getUserSearchPrefixes } from '../../functions/src/account/users';
import { MIN_ACTIVE_SCORE, syncEntry } from '../../functions/src/community/feed/activePosts';
import { userSchema } from '../../src/domain/account/user';
import { getAudienceKey, postSchema } from '../../src/domain/community/post';
import { getScoreFields } from '../../src/domain/community/ranking';

/** A post document whose stored score was written at `scoredAt`. */
export function buildPost({ scoredAt, ...fields }) {
  const post = {
    text: 'Tụi mình sắp cưới!',
    media: [],
    audience: 'public',
    groupId: null,
    pageId: null,
    likeCount: 0,
    commentCount: 0,
    isHidden: false,
    isEdited: false,
    ...fields,
  };
  return postSchema.parse({
    ...post,
    ...getScoreFields(post, scoredAt ?? post.createdAt),
    audienceKey: getAudienceKey(post.authorId, post),
  });
}

/** A user document without a sign-in account. */
export function buildUser(id, displayName = 'Lê Văn An') {
  const user = userSchema.parse({
    id,
    authId: id,
    displayName,
    username: id,
    birthDate: '1995-01-01',
    settings: {},
    termsAcceptedAt: 0,
    createdAt: 0,
  });
  return { ...user, searchPrefixes: getUserSearchPrefixes(user) };
}

export async function storeDocuments(collectionPath, documents) {
  const { db } = createServerContext();
  for (const documentBatch of chunk(documents, 500)) {
    const batch = db.batch();
    documentBatch.forEach(document =>
      batch.set(db.collection(collectionPath).doc(document.id), document),
    );
    await batch.commit();
  }
}

/** Stores the posts with their `activePosts` entries. The authors' graphs must be stored first. */
export async function storeFeedPosts(posts) {
  const context = createServerContext();
  await storeDocuments('posts', posts);
  const activePosts = posts.filter(post => post.score >= MIN_ACTIVE_SCORE);
  for (const postBatch of chunk(activePosts, 50)) {
    await Promise.all(
      postBatch.map(post =>
        context.db.runTransaction(transaction => syncEntry(context, transaction, post)),
      ),
    );
  }
}
