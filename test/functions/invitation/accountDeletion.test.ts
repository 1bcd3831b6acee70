import { createAccount } from '../../../dev/sample/accounts';
import { publishInvitation, requestSite, SAMPLE_CONTENT } from '../../../dev/sample/invitations';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember, createProject } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { markNotificationRead } from '../../../functions/src/notifications/sendNotification';
import { getPageHtml } from '../../support/invitations';
import { isObjectStored, listNotifications } from '../../support/storedData';

const NO_GIFT_DETAILS = { giftMode: 'off', giftAccounts: [] };

let members, projectId, url, giftImageId;

beforeEach(async () => {
  const [owner, partner, editor] = await Promise.all([
    createAccount(),
    createAccount(),
    createAccount(),
  ]);
  members = { owner, partner, editor };
  ({ projectId } = await createProject(owner));
  await addMember(projectId, partner, 'partner');
  await addMember(projectId, editor, 'editor');
  giftImageId = await uploadPhoto(owner);
  url = await publishInvitation(owner, {
    projectId,
    fields: SAMPLE_CONTENT,
    mediaIds: { giftImages: [giftImageId] },
  });
});

test.each([
  ['owner', 'partner'],
  ['partner', 'owner'],
])(
  'deleting the %s’s account clears the gift details that the %s sees',
  async (deletedRole, remainingRole) => {
    await members[deletedRole].call('account.delete', {});

    expect(await members[remainingRole].call('invitation.get', { projectId })).toMatchObject({
      draft: NO_GIFT_DETAILS,
      published: NO_GIFT_DETAILS,
      draftMedia: { giftImages: [] },
    });
    expect(await isObjectStored(giftImageId)).toBe(false);
  },
);

test('after the owner’s deletion, guests see the card without its bank accounts', async () => {
  await members.owner.call('account.delete', {});

  const pageHtml = await getPageHtml(url);
  expect(pageHtml).toContain(SAMPLE_CONTENT.bride.fullName);
  expect(pageHtml).not.toContain(SAMPLE_CONTENT.giftAccounts[0].account);
  expect((await requestSite(`${url}/gift-codes/groom`)).status).toBe(404);
});

test('deleting an editor’s account keeps the gift details', async () => {
  await members.editor.call('account.delete', {});

  expect(await getPageHtml(url)).toContain(SAMPLE_CONTENT.giftAccounts[0].account);
});

describe('the remaining partner', () => {
  async function deleteOwnerAndListPushes() {
    const sendPush = jest.fn().mockResolvedValue({ invalidTokens: [] });
    const { services } = createServerContext();
    await members.partner.call('push.registerToken', { token: members.partner.id });
    await markNotificationRead(createServerContext(), members.partner.id, {
      kind: 'bankDetailsChanged',
      link: `/projects/${projectId}/invitation/edit/gift`,
    });
    await members.owner.call(
      'account.delete',
      {},
      { services: { ...services, push: { sendPush } } },
    );
    return sendPush.mock.calls.map(([, message]) => message.body);
  }

  test('is told why the gift details were cleared', async () => {
    expect(await deleteOwnerAndListPushes()).toEqual([
      'Thông tin nhận quà mừng đã bị gỡ khỏi thiệp vì bạn đời của bạn xóa tài khoản',
    ]);
    expect(await listNotifications(members.partner, 'bankDetailsChanged')).toMatchObject([
      { actorId: null, isRead: false },
    ]);
  });

  test('is not told when the invitation had no gift details', async () => {
    await publishInvitation(members.owner, {
      projectId,
      fields: NO_GIFT_DETAILS,
      mediaIds: { giftImages: [] },
    });

    expect(await deleteOwnerAndListPushes()).toEqual([]);
  });
});
