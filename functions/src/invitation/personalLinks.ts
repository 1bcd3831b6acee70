import { chunk, compact, uniq, uniqBy } from 'es-toolkit';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { MAX_MUTATIONS_PER_EDIT } from '../../../src/domain/edits/edit';
import { buildUpdate } from '../../../src/domain/edits/mutations';
import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import { getInvitationUrl } from '../../../src/domain/invitation/links';
import type { Guest } from '../../../src/domain/project/collections';
import type { OperationContext } from '../core/context';
import { getDocumentsById } from '../core/documents';
import { hashText } from '../core/hashing';
import type { Handler } from '../core/serverArea';
import { requireProject } from '../project/access';
import { changeProject, createServerStamp } from '../project/changeProject';
import { listMergedGuestIds } from './guests';
import { requirePublishedInvitation } from './invitationRecord';
import {
  createLinkRecord,
  getLinkReference,
  linkRecordSchema,
  LINKS_COLLECTION,
} from './linkRecord';
import { USE_PERSONAL_LINKS } from './permissions';

export type PersonalLink = { guest: Guest; url: string };

export const getPersonalLink: Handler<'invitationLink.getPersonal'> = async (
  context,
  { projectId, guestId },
) => {
  await requireProject(context, projectId, USE_PERSONAL_LINKS);
  await requirePublishedInvitation(context, projectId);
  const [link] = await ensurePersonalLinks(context, projectId, [guestId]);
  if (!link) {
    throw new AppError('notFound');
  }
  return link;
};

/** Revokes every link that answers for the guest. The guest then counts as not yet invited. */
export const revokePersonalLinks: Handler<'invitationLink.revokePersonal'> = async (
  context,
  { projectId, guestId },
) => {
  await requireProject(context, projectId, USE_PERSONAL_LINKS);
  const guestIds = await listMergedGuestIds(context, projectId, guestId);
  const projectLinks = context.db.collection(LINKS_COLLECTION).where('projectId', '==', projectId);
  const stamp = createServerStamp(context, context.user.id);

  await context.db.runTransaction(async transaction => {
    const snapshots = await Promise.all(
      guestIds.map(id => transaction.get(projectLinks.where('guestId', '==', id))),
    );
    await changeProject(context, transaction, projectId, draft => {
      const guest = draft.getEntity('guests', guestId);
      if (!guest) {
        throw new AppError('notFound');
      }
      applyMutations(
        draft,
        [buildUpdate('guests', guest, { linkHashes: [], invitationSentAt: null })],
        stamp,
      );
    });
    snapshots.flatMap(({ docs }) => docs).forEach(link => transaction.delete(link.ref));
  });
};

/** Each guest's link, created where there is none, in the order given. Leaves out deleted guests. */
export async function ensurePersonalLinks(
  context: OperationContext,
  projectId: string,
  guestIds: string[],
): Promise<PersonalLink[]> {
  const batches = await Promise.all(
    chunk(uniq(guestIds), MAX_MUTATIONS_PER_EDIT).map(ids =>
      createMissingLinks(context, projectId, ids),
    ),
  );
  const guests = batches.flat();
  const links = await getDocumentsById(
    context.db,
    LINKS_COLLECTION,
    guests.flatMap(guest => guest.linkHashes),
    linkRecordSchema,
  );
  return guests.flatMap(guest => {
    const [link] = compact(guest.linkHashes.map(hash => links.get(hash)));
    return link ? [{ guest, url: getInvitationUrl(context.siteUrl, link.token) }] : [];
  });
}

/** Resolves to the guests as they are after the change. */
function createMissingLinks(
  context: OperationContext,
  projectId: string,
  guestIds: string[],
): Promise<Guest[]> {
  const stamp = createServerStamp(context, context.user.id);

  return context.db.runTransaction(async transaction => {
    const { result } = await changeProject(context, transaction, projectId, draft => {
      const listGuests = (): Guest[] =>
        uniqBy(compact(guestIds.map(id => draft.resolveEntity('guests', id))), guest => guest.id);
      const newLinks = listGuests()
        .filter(guest => guest.linkHashes.length === 0)
        .map(guest => ({ guest, token: createId() }));
      applyMutations(
        draft,
        newLinks.map(({ guest, token }) =>
          buildUpdate('guests', guest, { linkHashes: [hashText(token)] }),
        ),
        stamp,
      );
      return { newLinks, guests: listGuests() };
    });
    for (const { guest, token } of result.newLinks) {
      transaction.set(
        getLinkReference(context, token),
        createLinkRecord(context, { kind: 'personal', projectId, guestId: guest.id, token }),
      );
    }
    return result.guests;
  });
}
