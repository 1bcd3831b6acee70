import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import { findPublishError } from '../../../src/domain/invitation/content';
import { getInvitationUrl } from '../../../src/domain/invitation/links';
import { hashText } from '../core/hashing';
import type { Handler } from '../core/serverArea';
import { listEntities, requireProject } from '../project/access';
import { deleteUnusedMedia } from './draft';
import {
  getInvitationOrInitial,
  requirePublishedInvitation,
  writeInvitation,
  type PublishedInvitation,
} from './invitationRecord';
import { createLinkRecord, getLinkReference } from './linkRecord';
import { EDIT_INVITATION, READ_INVITATION } from './permissions';

/** Copies the draft to what guests see. A closed invitation stays closed. */
export const publishInvitation: Handler<'invitation.publish'> = async (context, { projectId }) => {
  const project = await requireProject(context, projectId, EDIT_INVITATION);
  const ceremonies = await listEntities(context, projectId, 'ceremonies');

  const { before, after } = await context.db.runTransaction(async transaction => {
    const stored = await getInvitationOrInitial(context, project, transaction);
    const errorCode = findPublishError(stored.draft, ceremonies);
    if (errorCode) {
      throw new AppError(errorCode);
    }
    const token = stored.generalToken ?? createId();
    const updated: PublishedInvitation = {
      ...stored,
      state: stored.state === 'closed' ? 'closed' : 'published',
      published: stored.draft,
      generalToken: token,
    };
    transaction.set(
      getLinkReference(context, token),
      createLinkRecord(context, { kind: 'general', projectId, token }),
    );
    writeInvitation(context, transaction, projectId, updated);
    return { before: stored, after: updated };
  });

  await deleteUnusedMedia(context, before, after);
  return { url: getInvitationUrl(context.siteUrl, after.generalToken) };
};

export const setInvitationClosed: Handler<'invitation.setClosed'> = async (
  context,
  { projectId, isClosed },
) => {
  await requireProject(context, projectId, EDIT_INVITATION);
  await context.db.runTransaction(async transaction => {
    const stored = await requirePublishedInvitation(context, projectId, transaction);
    writeInvitation(context, transaction, projectId, {
      ...stored,
      state: isClosed ? 'closed' : 'published',
    });
  });
};

export const updateInvitationSettings: Handler<'invitation.updateSettings'> = async (
  context,
  { projectId, settings },
) => {
  const project = await requireProject(context, projectId, EDIT_INVITATION);
  await context.db.runTransaction(async transaction => {
    const stored = await getInvitationOrInitial(context, project, transaction);
    writeInvitation(context, transaction, projectId, {
      ...stored,
      settings: { ...stored.settings, ...settings },
    });
  });
};

export const replaceGeneralLink: Handler<'invitationLink.replaceGeneral'> = async (
  context,
  { projectId },
) => {
  await requireProject(context, projectId, EDIT_INVITATION);
  const token = createId();
  await context.db.runTransaction(async transaction => {
    const stored = await requirePublishedInvitation(context, projectId, transaction);
    transaction.delete(getLinkReference(context, stored.generalToken));
    transaction.set(
      getLinkReference(context, token),
      createLinkRecord(context, { kind: 'general', projectId, token }),
    );
    writeInvitation(context, transaction, projectId, { ...stored, generalToken: token });
  });
  return { url: getInvitationUrl(context.siteUrl, token) };
};

export const createPreviewLink: Handler<'invitationLink.createPreview'> = async (
  context,
  { projectId, previewId },
) => {
  await requireProject(context, projectId, READ_INVITATION);
  // Hashed, so that a caller cannot overwrite another link by passing its token as `previewId`.
  const token = hashText(`${projectId}/${previewId}`).slice(0, previewId.length);
  await getLinkReference(context, token).set(
    createLinkRecord(context, { kind: 'preview', projectId, token }),
  );
  return { url: getInvitationUrl(context.siteUrl, token) };
};
