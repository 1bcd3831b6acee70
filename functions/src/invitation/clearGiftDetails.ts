import type { InvitationContent } from '../../../src/domain/invitation/content';
import type { Project } from '../../../src/domain/project/collections';
import { getCoupleIds } from '../../../src/domain/project/permissions';
import type { ServerContext } from '../core/context';
import { sendNotification } from '../notifications/sendNotification';
import { deleteUnusedMedia } from './draft';
import { findInvitation, writeInvitation, type InvitationRecord } from './invitationRecord';

/** Switches the gift section off and deletes its accounts and images, in the draft and the published card. */
export async function clearGiftDetails(context: ServerContext, project: Project): Promise<void> {
  const change = await context.db.runTransaction(async transaction => {
    const stored = await findInvitation(context, project.id, transaction);
    if (!stored) {
      return null;
    }
    const updated: InvitationRecord = {
      ...stored,
      draft: omitGiftDetails(stored.draft),
      published: stored.published && omitGiftDetails(stored.published),
    };
    writeInvitation(context, transaction, project.id, updated);
    return { before: stored, after: updated };
  });
  if (!change) {
    return;
  }
  const { before, after } = change;
  if (hasGiftDetails(before.draft) || (before.published && hasGiftDetails(before.published))) {
    // It names no actor, because a deleted account leaves no trace.
    await sendNotification(context, {
      recipientIds: getCoupleIds(project.members),
      kind: 'bankDetailsChanged',
      link: `/projects/${project.id}/invitation/edit/gift`,
    });
  }
  await deleteUnusedMedia(context, before, after);
}

function hasGiftDetails({ giftAccounts, media }: InvitationContent): boolean {
  return giftAccounts.length > 0 || media.giftImages.length > 0;
}

function omitGiftDetails(content: InvitationContent): InvitationContent {
  return {
    ...content,
    giftMode: 'off',
    giftAccounts: [],
    media: { ...content.media, giftImages: [] },
  };
}
