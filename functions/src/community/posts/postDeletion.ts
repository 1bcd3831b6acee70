import { chunk } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../../core/context';
import { deleteDocuments } from '../../core/documents';
import { deleteAttachedMedia } from '../../media/attachments';

const CONCURRENT_DELETIONS = 20;

/** The post is deleted last, so that an interrupted deletion can be repeated. */
export async function deletePostData(context: ServerContext, postId: string): Promise<void> {
  const { db } = context;
  await Promise.all([
    deleteDocuments(db.collection('comments').where('postId', '==', postId)),
    deleteDocuments(db.collection('likes').where('postId', '==', postId)),
    deleteAttachedMedia(context, `posts/${postId}`),
  ]);
  await db.doc(`posts/${postId}`).delete();
}

export async function deleteMatchingPosts(context: ServerContext, query: Query): Promise<void> {
  const { docs } = await query.select().get();
  for (const batch of chunk(docs, CONCURRENT_DELETIONS)) {
    await Promise.all(batch.map(document => deletePostData(context, document.id)));
  }
}
