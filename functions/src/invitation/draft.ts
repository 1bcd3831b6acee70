import { difference, isEqual } from 'es-toolkit';
import { AppError } from '../../../src/domain/errors';
import {
  MEDIA_SLOTS,
  mediaSlotSchema,
  type InvitationContent,
  type MediaSlot,
} from '../../../src/domain/invitation/content';
import { getInvitationUrl } from '../../../src/domain/invitation/links';
import type { InvitationView } from '../../../src/domain/invitation/operations';
import { getCoupleIds } from '../../../src/domain/project/permissions';
import type { OperationContext, ServerContext } from '../core/context';
import { countDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { attachMedia } from '../media/attachments';
import { deleteMediaByIds } from '../media/deletion';
import { getMediaViews } from '../media/views';
import { sendNotification } from '../notifications/sendNotification';
import { requireProject } from '../project/access';
import {
  findInvitation,
  getInvitationOrInitial,
  writeInvitation,
  type InvitationRecord,
} from './invitationRecord';
import { EDIT_INVITATION, READ_INVITATION } from './permissions';

export const getInvitation: Handler<'invitation.get'> = async (context, { projectId }) => {
  const project = await requireProject(context, projectId, READ_INVITATION);
  return toInvitationView(context, await getInvitationOrInitial(context, project));
};

export const getInvitationSummary: Handler<'invitation.getSummary'> = async (
  context,
  { projectId },
) => {
  await requireProject(context, projectId, READ_INVITATION);
  const [invitation, wishCount] = await Promise.all([
    findInvitation(context, projectId),
    countDocuments(context.db.collection(`projects/${projectId}/wishes`)),
  ]);
  return { state: invitation?.state ?? 'none', wishCount };
};

export const saveDraft: Handler<'invitation.saveDraft'> = async (
  context,
  { projectId, fields, mediaIds },
) => {
  const project = await requireProject(context, projectId, EDIT_INVITATION);
  const media = await attachSlotMedia(context, projectId, mediaIds);

  const { before, after } = await context.db.runTransaction(async transaction => {
    const stored = await getInvitationOrInitial(context, project, transaction);
    const updated: InvitationRecord = {
      ...stored,
      state: stored.state === 'none' ? 'draft' : stored.state,
      draft: { ...stored.draft, ...fields, media: { ...stored.draft.media, ...media } },
    };
    writeInvitation(context, transaction, projectId, updated);
    return { before: stored, after: updated };
  });

  if (!isEqual(getGiftDetails(before.draft), getGiftDetails(after.draft))) {
    await sendNotification(context, {
      recipientIds: getCoupleIds(project.members),
      kind: 'bankDetailsChanged',
      link: `/projects/${projectId}/invitation/edit/gift`,
      actorId: context.user.id,
      actorName: context.user.displayName,
    });
  }
  await deleteUnusedMedia(context, before, after);
  return toInvitationView(context, after);
};

/** Deletes the files of `before` that neither the draft nor the published content of `after` uses. */
export async function deleteUnusedMedia(
  context: ServerContext,
  before: InvitationRecord,
  after: InvitationRecord,
): Promise<void> {
  await deleteMediaByIds(context, difference(listMediaIds(before), listMediaIds(after)));
}

export async function getContentMediaViews(
  context: ServerContext,
  { media }: InvitationContent,
): Promise<InvitationView['draftMedia']> {
  const [cover, gallery, music, giftImages] = await Promise.all([
    getMediaViews(context, media.cover),
    getMediaViews(context, media.gallery),
    getMediaViews(context, media.music),
    getMediaViews(context, media.giftImages),
  ]);
  return { cover, gallery, music, giftImages };
}

async function toInvitationView(
  context: ServerContext,
  { generalToken, ...invitation }: InvitationRecord,
): Promise<InvitationView> {
  const { draft, published } = invitation;
  return {
    ...invitation,
    draftMedia: await getContentMediaViews(context, draft),
    hasUnpublishedChanges: published !== null && !isEqual(draft, published),
    url: generalToken && getInvitationUrl(context.siteUrl, generalToken),
  };
}

async function attachSlotMedia(
  context: OperationContext,
  projectId: string,
  mediaIdsBySlot: Partial<Record<MediaSlot, string[]>>,
): Promise<Partial<InvitationContent['media']>> {
  const media: Partial<InvitationContent['media']> = {};
  for (const slot of mediaSlotSchema.options) {
    const mediaIds = mediaIdsBySlot[slot];
    const { kind, maxCount } = MEDIA_SLOTS[slot];
    if (!mediaIds) {
      continue;
    }
    if (mediaIds.length > maxCount) {
      throw new AppError('tooManyMedia', { limit: maxCount });
    }
    media[slot] = await attachMedia(context, {
      ownerPath: `projects/${projectId}/invitation`,
      uploaderId: context.user.id,
      mediaIds,
      kinds: [kind],
    });
  }
  return media;
}

function listMediaIds({ draft, published }: InvitationRecord): string[] {
  return [...Object.values(draft.media), ...(published ? Object.values(published.media) : [])]
    .flat()
    .map(({ id }) => id);
}

function getGiftDetails({ giftMode, giftAccounts, media }: InvitationContent): object {
  return { giftMode, giftAccounts, giftImages: media.giftImages };
}
