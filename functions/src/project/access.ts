import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import {
  COLLECTIONS,
  getCollectionPath,
  type CollectionName,
  type Entity,
  type Project,
} from '../../../src/domain/project/collections';
import { canEdit, canRead, type PermissionScope } from '../../../src/domain/project/permissions';
import type { OperationContext, ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';

export type ProjectPermission = { action: 'read' | 'edit'; scope: PermissionScope };

export const COUPLE_EDIT: ProjectPermission = { action: 'edit', scope: 'couple' };

export async function getProject(
  { db }: ServerContext,
  projectId: string,
  transaction?: Transaction,
): Promise<Project | null> {
  const reference = db.doc(`projects/${projectId}`);
  return parseDocument(
    await (transaction ? transaction.get(reference) : reference.get()),
    COLLECTIONS.projects.entity,
  );
}

/** Throws `notFound` for a non-member and `forbidden` for a member without the permission. */
export async function requireProject(
  context: OperationContext,
  projectId: string,
  { action, scope }: ProjectPermission,
  transaction?: Transaction,
): Promise<Project> {
  const project = await getProject(context, projectId, transaction);
  const member = project?.members[context.user.id];
  if (!project || !member) {
    throw new AppError('notFound');
  }
  if (!(action === 'edit' ? canEdit(member, scope) : canRead(member, scope))) {
    throw new AppError('forbidden');
  }
  return project;
}

export async function listEntities<Name extends Exclude<CollectionName, 'projects'>>(
  { db }: ServerContext,
  projectId: string,
  collection: Name,
): Promise<Entity<Name>[]> {
  const snapshot = await db
    .collection(getCollectionPath(projectId, collection))
    .where('isDeleted', '==', false)
    .get();
  return snapshot.docs.map(
    document => COLLECTIONS[collection].entity.parse(document.data()) as Entity<Name>,
  );
}
