import { createAccount } from '../../dev/sample/accounts';
import {
  postForm,
  publishInvitation,
  requestSite,
  toAnswerValues,
} from '../../dev/sample/invitations';
import { createProject, sendMutations } from '../../dev/sample/projects';
import { createServerContext } from '../../dev/serverContext';
import { listEntities } from '../../functions/src/project/access';
import { buildCreate } from '../../src/domain/edits/mutations';
import { createId } from '../../src/domain/ids';
import { getWeddingAlbum } from '../../src/domain/media/album';
import { listStoredDocuments } from './storedData';

/** A new owner and project. `url` is the general link of its published invitation. */
export async function createPublishedWedding(fields = {}) {
  const owner = await createAccount();
  const project = await createProject(owner);
  return {
    owner,
    ...project,
    url: await publishInvitation(owner, { projectId: project.projectId, fields }),
  };
}

export function editWedding({ owner, projectId }, ...mutations) {
  return sendMutations(owner, projectId, mutations);
}

/** Adds a guest who is invited to the reception, and resolves to their id and personal link. */
export async function addInvitedGuest(wedding, fields = {}) {
  const { owner, projectId, receptionId } = wedding;
  const guestId = createId();
  await editWedding(
    wedding,
    buildCreate(
      'guests',
      { name: 'Nguyễn Thị Hường', attendance: { [receptionId]: {} }, ...fields },
      guestId,
    ),
  );
  return { guestId, ...(await owner.call('invitationLink.getPersonal', { projectId, guestId })) };
}

/** Adds a party of two that fills the table "Bàn 12". */
export async function addGuestAtFullTable(wedding) {
  const { receptionId } = wedding;
  await editWedding(
    wedding,
    buildCreate('tables', { ceremonyId: receptionId, label: 'Bàn 12', capacity: 2 }, 'table'),
  );
  return addInvitedGuest(wedding, {
    attendance: { [receptionId]: { rsvp: 'yes', headcount: 2, tableId: 'table' } },
  });
}

export function postReply(
  { receptionId, url },
  { rsvp = 'yes', headcount = 1, party = 0, ...values } = {},
  overrides = {},
) {
  return postForm(
    `${url}/rsvp?party=${party}`,
    {
      name: 'Lê Văn An',
      ...toAnswerValues({ ceremonyId: receptionId, rsvp, headcount }),
      ...values,
    },
    overrides,
  );
}

export async function approveGuestUploads({ owner, projectId }) {
  const albumId = getWeddingAlbum(projectId).id;
  const items = (await listStoredDocuments('albumItems')).filter(item => item.albumId === albumId);
  await owner.call('album.approveItems', { albumId, mediaIds: items.map(({ id }) => id) });
}

export async function getPageHtml(url) {
  return (await requestSite(url)).text();
}

export function listGuests({ projectId }) {
  return listEntities(createServerContext(), projectId, 'guests');
}

export async function listNotificationKinds(account) {
  return (await listStoredDocuments(`users/${account.id}/notifications`))
    .map(({ kind }) => kind)
    .sort();
}
