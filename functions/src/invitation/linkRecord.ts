import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { idSchema } from '../../../src/domain/schemas';
import type { ServerContext } from '../core/context';
import { requireDocument } from '../core/documents';
import { hashText } from '../core/hashing';

export const LINKS_COLLECTION = 'invitationLinks';
const PREVIEW_LIFETIME_MS = HOUR_MS;

/** `invitationLinks/{SHA-256 of token}`. Deleting the document revokes the link. */
export const linkRecordSchema = z.object({
  kind: z.enum(['general', 'personal', 'preview']),
  token: z.string(),
  projectId: idSchema,
  guestId: idSchema.optional(),
  expiresAt: z.custom<Timestamp>(value => value instanceof Timestamp).optional(),
});

export type LinkRecord = z.infer<typeof linkRecordSchema>;

export function getLinkReference({ db }: ServerContext, token: string): DocumentReference {
  return db.collection(LINKS_COLLECTION).doc(hashText(token));
}

/** A preview link expires, so that a former member cannot keep reading the draft. */
export function createLinkRecord(
  { now }: ServerContext,
  link: Omit<LinkRecord, 'expiresAt'>,
): LinkRecord {
  return link.kind === 'preview'
    ? { ...link, expiresAt: Timestamp.fromMillis(now + PREVIEW_LIFETIME_MS) }
    : link;
}

/** Throws `notFound` for an unknown, revoked or expired link. */
export async function requireLink(context: ServerContext, token: string): Promise<LinkRecord> {
  const link = requireDocument(await getLinkReference(context, token).get(), linkRecordSchema);
  if (link.expiresAt && link.expiresAt.toMillis() < context.now) {
    throw new AppError('notFound');
  }
  return link;
}
