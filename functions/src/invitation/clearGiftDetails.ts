import type { InvitationContent } from '../../../src/domain/invitation/content';
import type { ServerContext } from '../core/context';
import { deleteUnusedMedia } from './draft';
import { findInvitation, writeInvitation, type InvitationRecord } from './invitationRecord';

/** Switches the gift section off and deletes its accounts and images, in the draft and the published card. */
export async function clearGiftDetails(context: ServerContext, projectId: string): Promise<void> {
  const change = await context.db.runTransaction(async transaction => {
    const stored = await findInvitation(context, projectId, transaction);
    if (!stored) {
      return null;
    }
    const updated: InvitationRecord = {
      ...stored,
      draft: omitGiftDetails(stored.draft),
      published: stored.published && omitGiftDetails(stored.published),
    };
    writeInvitation(context, transaction, projectId, updated);
    return { before: stored, after: updated };
  });
  if (change) {
    await deleteUnusedMedia(context, change.before, change.after);
  }
}

function omitGiftDetails(content: InvitationContent): InvitationContent {
  return {
    ...content,
    giftMode: 'off',
    giftAccounts: [],
    media: { ...content.media, giftImages: [] },
  };
}
