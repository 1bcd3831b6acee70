import { compact } from 'es-toolkit';
import type { MediaRef } from '../../../src/domain/media/media';
import { getUserSearchPrefixes } from '../account/users';
import type { OperationContext } from '../core/context';
import type { Handler } from '../core/serverArea';
import { attachMedia, deleteAttachedMedia } from '../media/attachments';
import { setMembers } from '../planning/members';
import { getProject } from '../project/access';

export const updateProfile: Handler<'profile.update'> = async (
  context,
  { displayName, avatarId, coverId },
) => {
  const { db, user } = context;
  const avatarPath = `users/${user.id}/avatar`;
  const coverPath = `users/${user.id}/cover`;

  await db.doc(`users/${user.id}`).update({
    displayName,
    searchPrefixes: getUserSearchPrefixes({ displayName, username: user.username }),
    avatar: await attachPhoto(context, avatarPath, avatarId),
    cover: await attachPhoto(context, coverPath, coverId),
  });
  // The replaced photos are deleted last, so that a refused upload leaves the profile intact.
  await Promise.all([
    deleteAttachedMedia(context, avatarPath, compact([avatarId])),
    deleteAttachedMedia(context, coverPath, compact([coverId])),
    renameProjectMember(context, displayName),
  ]);
};

async function attachPhoto(
  context: OperationContext,
  ownerPath: string,
  mediaId: string | null,
): Promise<MediaRef | null> {
  const [photo = null] = await attachMedia(context, {
    ownerPath,
    uploaderId: context.user.id,
    mediaIds: compact([mediaId]),
    kinds: ['photo'],
  });
  return photo;
}

async function renameProjectMember(context: OperationContext, displayName: string): Promise<void> {
  const { db, user } = context;
  const projects = await db
    .collection('projects')
    .where('memberIds', 'array-contains', user.id)
    .select()
    .get();

  for (const { id: projectId } of projects.docs) {
    await db.runTransaction(async transaction => {
      const project = await getProject(context, projectId, transaction);
      const member = project?.members[user.id];
      if (project && member && member.displayName !== displayName) {
        const members = { ...project.members, [user.id]: { ...member, displayName } };
        await setMembers(context, transaction, project, members);
      }
    });
  }
}
