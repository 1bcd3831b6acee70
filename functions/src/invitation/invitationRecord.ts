import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '../../../src/domain/errors';
import {
  contentSchema,
  createInitialContent,
  type InvitationContent,
} from '../../../src/domain/invitation/content';
import {
  invitationSettingsSchema,
  invitationStateSchema,
} from '../../../src/domain/invitation/invitation';
import type { Project } from '../../../src/domain/project/collections';
import type { ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { listEntities } from '../project/access';

/** `invitations/{projectId}`. Guests see `published`; the builder edits `draft`. */
const invitationRecordSchema = z.object({
  state: invitationStateSchema,
  settings: invitationSettingsSchema,
  draft: contentSchema,
  published: contentSchema.nullable(),
  generalToken: z.string().nullable(),
});

export type InvitationRecord = z.infer<typeof invitationRecordSchema>;
export type PublishedInvitation = InvitationRecord & {
  published: InvitationContent;
  generalToken: string;
};

export async function findInvitation(
  { db }: ServerContext,
  projectId: string,
  transaction?: Transaction,
): Promise<InvitationRecord | null> {
  const reference = db.doc(`invitations/${projectId}`);
  return parseDocument(
    await (transaction ? transaction.get(reference) : reference.get()),
    invitationRecordSchema,
  );
}

/** The stored invitation, or else an initial one that is not stored yet. */
export async function getInvitationOrInitial(
  context: ServerContext,
  project: Project,
  transaction?: Transaction,
): Promise<InvitationRecord> {
  return (
    (await findInvitation(context, project.id, transaction)) ?? {
      state: 'none',
      settings: { showsTables: false, allowsGuestUploads: false, requiresWishApproval: false },
      draft: createInitialContent(project, await listEntities(context, project.id, 'ceremonies')),
      published: null,
      generalToken: null,
    }
  );
}

export async function requirePublishedInvitation(
  context: ServerContext,
  projectId: string,
  transaction?: Transaction,
): Promise<PublishedInvitation> {
  const invitation = await findInvitation(context, projectId, transaction);
  if (!invitation?.published || !invitation.generalToken) {
    throw new AppError('invitationNotPublished');
  }
  return { ...invitation, published: invitation.published, generalToken: invitation.generalToken };
}

export function writeInvitation(
  { db }: ServerContext,
  transaction: Transaction,
  projectId: string,
  invitation: InvitationRecord,
): void {
  transaction.set(db.doc(`invitations/${projectId}`), invitation);
}
