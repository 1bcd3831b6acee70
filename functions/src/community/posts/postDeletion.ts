import { chunk } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../../core/context';
import { deleteDocuments } from '../../core/documents';
import { deleteAttachedMedia } from '../../media/attachments';
import { deleteNotificationsUnder } from '../../notifications/deleteNotifications';
import { getEntryReference } from '../feed/activePosts';
import { deleteMarkers } from '../markers';

const CONCURRENT_DELETIONS = 20;

/** The post is deleted last, so that an interrupted deletion can be repeated. */
export async function deletePostData(context: ServerContext, postId: string): Promise<void> {
  const { db } = context;
  const comments = db.collection('comments').where('postId', '==', postId);
  const commentIds = (await comments.select().get()).docs.map(comment => comment.id);
  await deleteMarkers(context, 'comment', commentIds);
  await Promise.all([
    deleteMarkers(context, 'post', [postId]),
    deleteNotificationsUnder(context, `/posts/${postId}`),
    deleteDocuments(comments),
    deleteDocuments(db.collection('likes').where('postId', '==', postId)),
    deleteAttachedMedia(context, `posts/${postId}`),
  ]);
  await db
    .batch()
    .delete(getEntryReference(context, postId))
    .delete(db.doc(`posts/${postId}`))
    .commit();
}

export async function deleteMatchingPosts(context: ServerContext, query: Query): Promise<void> {
  const { docs } = await query.select().get();
  for (const batch of chunk(docs, CONCURRENT_DELETIONS)) {
    await Promise.all(batch.map(document => deletePostData(context, document.id)));
  }
}
