import { omit } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { entrySchema, spaceSchema, type Space } from '../../../src/domain/couple/space';
import { toVietnamDate } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import type { OperationContext, ServerContext } from '../core/context';
import { deleteDocuments, parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { listOwnerAlbums } from '../media/albumAccess';
import { deleteAlbumItems, queryAlbumItems } from '../media/albumItems';
import { deleteOwnerAlbums } from '../media/albumWrites';
import { deleteMediaByIds } from '../media/deletion';
import { deleteDocumentTree } from '../media/documentTree';

export async function findSpace(
  { db }: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Space | undefined> {
  const query = db.collection('spaces').where('memberIds', 'array-contains', userId);
  return parseDocuments(await (transaction ? transaction.get(query) : query.get()), spaceSchema)[0];
}

export async function requireOwnSpace(context: OperationContext): Promise<Space> {
  const space = await findSpace(context, context.user.id);
  if (!space) {
    throw new AppError('notFound');
  }
  return space;
}

export const setStartDate: Handler<'space.setStartDate'> = async (context, { startDate }) => {
  if (startDate > toVietnamDate(context.now)) {
    throw new AppError('startDateInFuture');
  }
  await context.db.doc(`spaces/${(await requireOwnSpace(context)).id}`).update({ startDate });
};

export const leaveSpace: Handler<'space.leave'> = async (context, { removesOwnContent }) => {
  const userId = context.user.id;
  const space = await requireOwnSpace(context);
  if (removesOwnContent) {
    await deleteEntries(
      context,
      context.db.collection(`spaces/${space.id}/entries`).where('authorId', '==', userId),
    );
    for (const album of await listOwnerAlbums(context, {
      ownerType: 'couple',
      ownerId: space.id,
    })) {
      await deleteAlbumItems(
        context,
        queryAlbumItems(context, album.id).where('uploaderId', '==', userId),
      );
    }
  }
  await removeSpaceMember(context, userId);
};

/** The other member keeps the space. It is deleted when its last member leaves. */
export async function removeSpaceMember(context: ServerContext, userId: string): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const space = await findSpace(context, userId, transaction);
    if (space) {
      const memberNames = omit(space.memberNames, [userId]);
      transaction.update(context.db.doc(`spaces/${space.id}`), {
        memberNames,
        memberIds: Object.keys(memberNames),
      });
    }
  });
  await deleteEmptySpaces(context);
}

export async function deleteEmptySpaces(context: ServerContext): Promise<void> {
  for (const { id, ref } of (
    await context.db.collection('spaces').where('memberIds', '==', []).get()
  ).docs) {
    await deleteOwnerAlbums(context, { ownerType: 'couple', ownerId: id });
    await deleteDocumentTree(context, ref.path);
  }
}

export async function deleteEntries(context: ServerContext, query: Query): Promise<void> {
  const entries = parseDocuments(await query.get(), entrySchema);
  await deleteMediaByIds(
    context,
    entries.flatMap(({ media }) => media.map(({ id }) => id)),
  );
  await deleteDocuments(query);
}
