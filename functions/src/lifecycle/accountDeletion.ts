import { AppError } from '../../../src/domain/errors';
import { RECENT_SIGN_IN_MS } from '../../../src/domain/lifecycle/operations';
import { areaHooks } from '../areas';
import type { ServerContext } from '../core/context';
import { parseDocuments, updateDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { deleteMedia } from '../media/deletion';
import { mediaRecordSchema } from '../media/mediaRecord';
import { moderationArea } from '../moderation';
import { deleteDocumentTree } from '../media/documentTree';
import { removeUserFromProjects } from './userProjects';

export const deleteOwnAccount: Handler<'account.delete'> = async context => {
  if (context.now - context.caller.signedInAt > RECENT_SIGN_IN_MS) {
    throw new AppError('recentSignInNeeded');
  }
  // This status ends all access at once, and marks the account for `resumeAccountDeletions`.
  await context.db.doc(`users/${context.user.id}`).update({ status: 'deleting' });
  await deleteAccount(context, context.user.id);
};

export async function resumeAccountDeletions(context: ServerContext): Promise<void> {
  const interrupted = await context.db.collection('users').where('status', '==', 'deleting').get();
  await Promise.all(interrupted.docs.map(({ id }) => deleteAccount(context, id)));
}

/** Every step is idempotent, and the user document goes last. */
async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await removeUserFromProjects(context, userId);
  // Moderation comes first, because it releases the media that it holds.
  for (const area of [moderationArea, ...areaHooks]) {
    await area.deleteUserData?.(context, userId);
  }
  await releaseRemainingMedia(context, userId);
  const { users: authAccounts } = await context.auth.getUsers([{ uid: userId }]);
  await Promise.all(authAccounts.map(({ uid }) => context.auth.deleteUser(uid)));
  await deleteDocumentTree(context, `users/${userId}`);
}

/** Files that are still attached belong to something that was passed on, such as an invitation. */
async function releaseRemainingMedia(context: ServerContext, userId: string): Promise<void> {
  const uploads = context.db.collection('media').where('uploaderId', '==', userId);
  await deleteMedia(
    context,
    parseDocuments(await uploads.where('ownerPath', '==', null).get(), mediaRecordSchema),
  );
  await updateDocuments(uploads, { uploaderId: '' });
}
