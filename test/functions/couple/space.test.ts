import { createAccount } from '../../../dev/sample/accounts';
import { makeFriends } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember, createProject } from '../../../dev/sample/projects';
import { addEntry, createSpace } from '../../../dev/sample/spaces';
import { createServerContext } from '../../../dev/serverContext';
import { sendAnniversaryReminders } from '../../../functions/src/couple/anniversaries';
import { findSpace } from '../../../functions/src/couple/spaces';
import { toTimestamp } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import { getRefusalCode } from '../../support/refusals';
import { isObjectStored, listNotifications, listStoredDocuments } from '../../support/storedData';

let quan, ha, friend;

beforeEach(async () => {
  [quan, ha, friend] = await Promise.all([createAccount(), createAccount(), createAccount()]);
  await makeFriends(quan, ha);
  await makeFriends(quan, friend);
});

test('an invitation alone creates no space', async () => {
  await quan.call('space.invite', { userId: ha.id });

  expect(await ha.call('space.getInvitations', {})).toMatchObject({ inviters: [{ id: quan.id }] });
  expect(await findSpace(createServerContext(), quan.id)).toBeUndefined();
});

test('only the invitee can accept', async () => {
  await quan.call('space.invite', { userId: ha.id });

  await expect(friend.call('space.acceptInvitation', { userId: quan.id })).rejects.toThrow(
    'notFound',
  );
});

test('a stranger cannot be invited', async () => {
  await expect(friend.call('space.invite', { userId: ha.id })).rejects.toThrow('notFound');
});

test('a wedding on 29 February brings one reminder on 1 March of a common year', async () => {
  await createProject(quan, { weddingDate: '2024-02-29' });

  for (const [date, time] of [
    ['2027-02-28', '10:00'],
    ['2027-03-01', '10:00'],
    ['2027-03-01', '11:00'],
  ]) {
    await sendAnniversaryReminders(createServerContext({ now: toTimestamp(date, time) }));
  }

  expect(await listNotifications(quan, 'anniversary')).toMatchObject([
    { eventCount: 1, updatedAt: toTimestamp('2027-03-01', '10:00') },
  ]);
});

describe('a couple space', () => {
  let spaceId, entryId, mediaId, albumId;
  const listEntries = () => listStoredDocuments(`spaces/${spaceId}/entries`);

  beforeEach(async () => {
    spaceId = await createSpace(quan, ha);
    [albumId, mediaId] = [createId(), await uploadPhoto(quan)];
    entryId = await addEntry(quan, { kind: 'plan', title: '<b>Phú Quốc</b>', mediaIds: [mediaId] });
    await quan.call('album.save', {
      albumId,
      ownerType: 'couple',
      ownerId: spaceId,
      title: 'Riêng',
    });
  });

  async function listReachableParts(account) {
    const access = {
      export: !(await getRefusalCode(account.call('space.export', {}))),
      entry: !(await getRefusalCode(account.call('space.setEntryDone', { entryId, isDone: true }))),
      album: !(await getRefusalCode(account.call('album.get', { albumId }))),
      photo: (await account.call('media.getViews', { mediaIds: [mediaId] })).length > 0,
    };
    return Object.keys(access).filter(part => access[part]);
  }

  test('is open to the partner until they leave', async () => {
    expect(await listReachableParts(ha)).toEqual(['export', 'entry', 'album', 'photo']);

    await ha.call('space.leave', { removesOwnContent: false });

    expect(await listReachableParts(ha)).toEqual([]);
  });

  test('gives nothing to a friend who is also a member of their project', async () => {
    await addMember((await createProject(quan)).projectId, friend, 'editor', true);

    expect(await listReachableParts(friend)).toEqual([]);
  });

  test('takes no third person', async () => {
    await friend.call('space.invite', { userId: quan.id });

    await expect(quan.call('space.acceptInvitation', { userId: friend.id })).rejects.toThrow(
      'alreadyInSpace',
    );
  });

  test('does not let one partner edit or delete what the other added', async () => {
    await expect(addEntry(ha, { entryId })).rejects.toThrow('forbidden');
    await expect(ha.call('space.deleteEntry', { entryId })).rejects.toThrow('forbidden');
  });

  test('loses only the content of the partner who leaves with theirs', async () => {
    await addEntry(ha);

    await ha.call('space.leave', { removesOwnContent: true });

    expect(await listEntries()).toMatchObject([{ authorId: quan.id }]);
  });

  test('is deleted with its files when both have left', async () => {
    await ha.call('space.leave', { removesOwnContent: false });
    await quan.call('space.leave', { removesOwnContent: false });

    expect([await listEntries(), await isObjectStored(mediaId)]).toEqual([[], false]);
  });

  test('is exported with markup as text', async () => {
    const { base64 } = await ha.call('space.export', {});

    expect(Buffer.from(base64, 'base64').toString()).toContain(
      '<h3>&lt;b&gt;Phú Quốc&lt;/b&gt;</h3>',
    );
  });

  test('is exported with the files of its entries and albums, shown by their paths', async () => {
    const albumMediaId = await uploadPhoto(quan);
    await quan.call('album.addItems', { albumId, mediaIds: [albumMediaId] });
    const expectedPaths = [`media/${mediaId}.jpg`, `media/${albumMediaId}.jpg`];

    const { base64, mediaFiles } = await ha.call('space.export', {});

    expect(mediaFiles.map(({ path }) => path)).toEqual(expectedPaths);
    expect(
      Buffer.from(base64, 'base64')
        .toString()
        .match(/(?<=src=")[^"]+/g),
    ).toEqual(expectedPaths);
  });

  test('reminds both of the day it began', async () => {
    await quan.call('space.setStartDate', { startDate: '2022-02-14' });

    await sendAnniversaryReminders(
      createServerContext({ now: toTimestamp('2027-02-14', '09:00') }),
    );

    expect(await listNotifications(ha, 'anniversary')).toMatchObject([{ link: '/space' }]);
  });
});
