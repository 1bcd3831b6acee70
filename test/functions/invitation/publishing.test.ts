import { createAccount } from '../../../dev/sample/accounts';
import { publishInvitation, requestSite, SAMPLE_CONTENT } from '../../../dev/sample/invitations';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { executeOperation } from '../../../functions/src/executeOperation';
import { invitationArea } from '../../../functions/src/invitation';
import { HOUR_MS } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import {
  createPublishedWedding,
  getPageHtml,
  listGuests,
  listNotificationKinds,
  postReply,
} from '../../support/invitations';
import { isObjectStored, listStoredDocuments } from '../../support/storedData';

let wedding, owner, projectId;

beforeEach(async () => {
  wedding = await createPublishedWedding();
  ({ owner, projectId } = wedding);
});

async function createMember(role) {
  const account = await createAccount();
  await addMember(projectId, account, role);
  return account;
}

async function createPreviewUrl() {
  return (await owner.call('invitationLink.createPreview', { projectId, previewId: createId() }))
    .url;
}

test('registration, publishing and an RSVP work with none of the four services', async () => {
  const overrides = { services: {} };
  const { uid } = await createServerContext().auth.createUser({
    email: 'no.services@haiho.example',
  });
  const caller = { ...owner.caller, userId: uid };
  const callOperation = (operation, input) =>
    executeOperation(createServerContext(overrides), caller, { operation, input });
  const project = { projectId: createId() };

  await callOperation('account.register', {
    displayName: 'Quân',
    username: 'no.services',
    birthDate: '1996-04-12',
    hasAcceptedTerms: true,
    language: 'vi',
  });
  const { records } = await callOperation('project.create', {
    ...project,
    title: 'Quân & Hà',
    weddingDate: wedding.weddingDate,
    receptionTitle: 'Tiệc cưới',
  });
  const { url } = await callOperation('invitation.publish', project);
  const receptionId = records.find(({ collection }) => collection === 'ceremonies').record.id;
  await postReply({ url, receptionId }, { headcount: 3 }, overrides);

  expect((await requestSite(url, undefined, overrides)).status).toBe(200);
  expect(await listGuests(project)).toMatchObject([
    { attendance: { [receptionId]: { rsvp: 'yes', headcount: 3 } } },
  ]);
});

test('guests see an edit only after it is published, at the same link', async () => {
  await owner.call('invitation.saveDraft', { projectId, fields: { story: 'Chuyến tàu Tết' } });
  expect(await getPageHtml(wedding.url)).not.toContain('Chuyến tàu Tết');

  await owner.call('invitation.publish', { projectId });
  expect(await getPageHtml(wedding.url)).toContain('Chuyến tàu Tết');
});

test('saving one step keeps the other steps', async () => {
  await owner.call('invitation.saveDraft', { projectId, fields: { story: 'Chuyến tàu Tết' } });
  const { draft } = await owner.call('invitation.saveDraft', {
    projectId,
    fields: { themeId: 'lotus' },
  });

  expect(draft).toMatchObject({ story: 'Chuyến tàu Tết', themeId: 'lotus' });
});

test.each([
  ['coupleNamesRequired', { bride: { ...SAMPLE_CONTENT.bride, shortName: ' ' } }],
  ['invitationCeremonyRequired', { ceremonyIds: ['deleted'] }],
])('an incomplete draft is refused with %s', async (code, fields) => {
  await expect(publishInvitation(owner, { projectId, fields })).rejects.toThrow(code);
});

test('a preview link shows the draft', async () => {
  await owner.call('invitation.saveDraft', { projectId, fields: { story: 'Chuyến tàu Tết' } });

  expect(await getPageHtml(await createPreviewUrl())).toContain('Chuyến tàu Tết');
});

test('a preview link takes no reply', async () => {
  await postReply({ ...wedding, url: await createPreviewUrl() });

  expect(await listGuests(wedding)).toEqual([]);
});

test('a preview link expires', async () => {
  const response = await requestSite(await createPreviewUrl(), undefined, {
    now: Date.now() + 2 * HOUR_MS,
  });

  expect(response.status).toBe(404);
});

test('replacing the general link ends the old one', async () => {
  const { url } = await owner.call('invitationLink.replaceGeneral', { projectId });

  expect((await requestSite(wedding.url)).status).toBe(404);
  expect((await requestSite(url)).status).toBe(200);
});

test('a removed photo is deleted only once guests no longer see it', async () => {
  const photoId = await uploadPhoto(owner);
  await publishInvitation(owner, { projectId, mediaIds: { cover: [photoId] } });

  await owner.call('invitation.saveDraft', { projectId, mediaIds: { cover: [] } });
  expect(await isObjectStored(photoId)).toBe(true);

  await owner.call('invitation.publish', { projectId });
  expect(await isObjectStored(photoId)).toBe(false);
});

test('both partners are told when the bank details change', async () => {
  const partner = await createMember('partner');

  await owner.call('invitation.saveDraft', {
    projectId,
    fields: { giftAccounts: SAMPLE_CONTENT.giftAccounts },
  });

  expect(await listNotificationKinds(owner)).toEqual(['bankDetailsChanged']);
  expect(await listNotificationKinds(partner)).toEqual(['bankDetailsChanged']);
});

test.each([
  ['editor', 'invitation.saveDraft', { fields: { giftMode: 'bank' } }],
  ['editor', 'invitation.publish', {}],
  ['editor', 'invitation.setClosed', { isClosed: true }],
  ['editor', 'invitation.updateSettings', { settings: { showsTables: true } }],
  ['editor', 'invitationLink.replaceGeneral', {}],
  ['editor', 'wish.setVisible', { wishId: 'wish', isVisible: false }],
  ['viewer', 'invitationLink.getPersonal', { guestId: 'guest' }],
  ['viewer', 'invitationLink.revokePersonal', { guestId: 'guest' }],
  ['viewer', 'invitation.createPdf', { guestIds: ['guest'] }],
  ['viewer', 'invitation.send', { requestId: 'request', channel: 'sms', guestIds: ['guest'] }],
])('the role %s may not call %s', async (role, operation, input) => {
  const member = await createMember(role);

  await expect(member.call(operation, { projectId, ...input })).rejects.toThrow('forbidden');
});

test('a stranger cannot read the invitation', async () => {
  const stranger = await createAccount();

  await expect(stranger.call('invitation.get', { projectId })).rejects.toThrow('notFound');
});

test('the data export of the owner holds the invitation', async () => {
  expect(await invitationArea.exportUserData(createServerContext(), owner.id)).toMatchObject({
    invitations: [{ projectId, published: { groom: { shortName: 'Minh Quân' } } }],
  });
});

test('deleting the project deletes its invitation and links', async () => {
  await owner.call('project.delete', { projectId });

  expect(await listStoredDocuments('invitations')).not.toContainEqual(
    expect.objectContaining({ id: projectId }),
  );
  expect(await listStoredDocuments('invitationLinks')).not.toContainEqual(
    expect.objectContaining({ projectId }),
  );
});
