import type { DocumentReference } from 'firebase-admin/firestore';
import { entrySchema, SPACE_LIMITS } from '../../../src/domain/couple/space';
import { AppError } from '../../../src/domain/errors';
import type { OperationContext } from '../core/context';
import { countDocuments, parseDocument, requireDocument } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { deleteAttachedMedia, setAttachedMedia } from '../media/attachments';
import { requireOwnSpace } from './spaces';

export const saveEntry: Handler<'space.saveEntry'> = async (
  context,
  { entryId, mediaIds, ...fields },
) => {
  const { reference, isNew } = await getWritableEntry(context, entryId);
  if (isNew && (await countDocuments(reference.parent)) >= SPACE_LIMITS.entries) {
    throw new AppError('limitReached', { limit: SPACE_LIMITS.entries });
  }
  const media = await setAttachedMedia(context, {
    ownerPath: reference.path,
    uploaderId: context.user.id,
    mediaIds,
    kinds: ['photo', 'video'],
  });
  await (isNew
    ? reference.set({
        ...fields,
        media,
        authorId: context.user.id,
        isDone: false,
        createdAt: context.now,
      })
    : reference.update({ ...fields, media }));
};

export const setEntryDone: Handler<'space.setEntryDone'> = async (context, { entryId, isDone }) => {
  const reference = await getEntryReference(context, entryId);
  if (requireDocument(await reference.get(), entrySchema).isDone !== isDone) {
    await reference.update({ isDone });
  }
};

export const deleteEntry: Handler<'space.deleteEntry'> = async (context, { entryId }) => {
  const { reference } = await getWritableEntry(context, entryId);
  await deleteAttachedMedia(context, reference.path);
  await reference.delete();
};

async function getEntryReference(
  context: OperationContext,
  entryId: string,
): Promise<DocumentReference> {
  return context.db.doc(`spaces/${(await requireOwnSpace(context)).id}/entries/${entryId}`);
}

/** Throws `forbidden` for an entry that the other member added. */
async function getWritableEntry(
  context: OperationContext,
  entryId: string,
): Promise<{ reference: DocumentReference; isNew: boolean }> {
  const reference = await getEntryReference(context, entryId);
  const entry = parseDocument(await reference.get(), entrySchema);
  if (entry && entry.authorId !== context.user.id) {
    throw new AppError('forbidden');
  }
  return { reference, isNew: !entry };
}
