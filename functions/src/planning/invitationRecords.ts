import { compact } from 'es-toolkit';
import { Timestamp, type CollectionReference, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  accessSchema,
  listGrantableRoles,
  type MemberInvitation,
} from '../../../src/domain/planning/membership';
import { COLLECTIONS, type Project } from '../../../src/domain/project/collections';
import { idSchema } from '../../../src/domain/schemas';
import { getUsers } from '../account/users';
import type { ServerContext } from '../core/context';
import { getDocumentsById } from '../core/documents';

/** `memberInvitations/{id}`, which no client reads. */
export const invitationRecordSchema = accessSchema.extend({
  id: idSchema,
  projectId: idSchema,
  inviterId: idSchema,
  /** Null for a link until someone accepts it. */
  inviteeId: idSchema.nullable(),
  /** An accepted invitation stays until it expires, so that a retried acceptance succeeds. */
  isAccepted: z.boolean(),
  expiresAt: z.custom<Timestamp>(value => value instanceof Timestamp),
});

export type InvitationRecord = z.infer<typeof invitationRecordSchema>;

export function getInvitationCollection({ db }: ServerContext): CollectionReference {
  return db.collection('memberInvitations');
}

export function queryUserInvitations(
  context: ServerContext,
  projectId: string,
  inviteeId: string,
): Query {
  return getInvitationCollection(context)
    .where('projectId', '==', projectId)
    .where('inviteeId', '==', inviteeId);
}

/** An invitation also ends when its inviter can no longer grant its role. */
export function isInvitationOpen(record: InvitationRecord, project: Project, now: number): boolean {
  return (
    !record.isAccepted &&
    record.expiresAt.toMillis() > now &&
    listGrantableRoles(project, record.inviterId).includes(record.role)
  );
}

export function isAddressedTo({ inviteeId }: InvitationRecord, userId: string): boolean {
  return inviteeId === null || inviteeId === userId;
}

/** The open invitations among `records`, newest first. */
export async function toOpenInvitations(
  context: ServerContext,
  records: InvitationRecord[],
): Promise<MemberInvitation[]> {
  const [projects, invitees] = await Promise.all([
    getDocumentsById(
      context.db,
      'projects',
      records.map(record => record.projectId),
      COLLECTIONS.projects.entity,
    ),
    getUsers(context, compact(records.map(record => record.inviteeId))),
  ]);
  const invitations = records.flatMap(record => {
    const project = projects.get(record.projectId);
    if (!project || !isInvitationOpen(record, project, context.now)) {
      return [];
    }
    return {
      ...record,
      projectTitle: project.title,
      weddingDate: project.weddingDate,
      inviterName: project.members[record.inviterId]?.displayName ?? '',
      inviteeName: record.inviteeId && (invitees.get(record.inviteeId)?.displayName ?? ''),
      expiresAt: record.expiresAt.toMillis(),
    };
  });
  return invitations.sort((a, b) => b.expiresAt - a.expiresAt);
}
