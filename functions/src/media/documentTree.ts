import type { ServerContext } from '../core/context';
import { deleteMediaUnder } from './attachments';

/** Deletes the media and subcollections of `path` and then the document, which marks unfinished work. */
export async function deleteDocumentTree(context: ServerContext, path: string): Promise<void> {
  const reference = context.db.doc(path);
  await deleteMediaUnder(context, path);
  for (const collection of await reference.listCollections()) {
    await context.db.recursiveDelete(collection);
  }
  await reference.delete();
}
