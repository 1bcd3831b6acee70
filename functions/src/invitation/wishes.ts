import { FieldPath } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../src/domain/dates';
import { wishSchema, type Wish, type WishFields } from '../../../src/domain/invitation/wish';
import type { ServerContext } from '../core/context';
import { parseDocuments, requireDocument } from '../core/documents';
import { hashText } from '../core/hashing';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { requireProject } from '../project/access';
import { EDIT_INVITATION } from './permissions';
import { notifyCouple, type Visit } from './visit';

const WISHES_PER_DEVICE = { name: 'deviceWish', maxCount: 10, windowMs: HOUR_MS };
const WISHES_PER_LINK = { name: 'linkWish', maxCount: 2_000, windowMs: HOUR_MS };

export type WishCursor = Pick<Wish, 'createdAt' | 'id'>;
export type WishPage = { wishes: Wish[]; nextCursor: WishCursor | null };

/** The id derives from the device and the text, so submitting a form twice stores one wish. */
export async function addWish(
  context: ServerContext,
  visit: Visit,
  fields: WishFields,
): Promise<void> {
  await consumeRateLimit(context, WISHES_PER_DEVICE, visit.deviceKey);
  await consumeRateLimit(context, WISHES_PER_LINK, visit.token);
  const wishId = hashText(JSON.stringify([visit.deviceKey, fields.authorName, fields.text]));
  const reference = context.db.doc(`projects/${visit.project.id}/wishes/${wishId}`);
  const status = visit.settings.requiresWishApproval ? 'pending' : 'visible';

  const isNew = await context.db.runTransaction(async transaction => {
    const { exists } = await transaction.get(reference);
    if (!exists) {
      transaction.set(reference, { ...fields, status, createdAt: context.now });
    }
    return !exists;
  });
  if (isNew) {
    await notifyCouple(context, visit, {
      kind: 'wish',
      link: `/projects/${visit.project.id}/invitation/wishes`,
      actorName: fields.authorName,
    });
  }
}

/** Newest first. */
export async function listVisibleWishes(
  { db }: ServerContext,
  projectId: string,
  pageSize: number,
  cursor?: WishCursor,
): Promise<WishPage> {
  const query = db
    .collection(`projects/${projectId}/wishes`)
    .where('status', '==', 'visible')
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(pageSize + 1);
  const snapshot = await (cursor ? query.startAfter(cursor.createdAt, cursor.id) : query).get();
  const wishes = parseDocuments(snapshot, wishSchema).slice(0, pageSize);
  return { wishes, nextCursor: snapshot.size > pageSize ? (wishes.at(-1) ?? null) : null };
}

export const setWishVisible: Handler<'wish.setVisible'> = async (
  context,
  { projectId, wishId, isVisible },
) => {
  await requireProject(context, projectId, EDIT_INVITATION);
  const reference = context.db.doc(`projects/${projectId}/wishes/${wishId}`);
  requireDocument(await reference.get(), wishSchema);
  await reference.update({ status: isVisible ? 'visible' : 'hidden' });
};
