import { createAccount } from '../../../dev/sample/accounts';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember, createProject } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { addGuestMedia, listGuestVisibleMedia } from '../../../functions/src/media/guestMedia';
import { createId } from '../../../src/domain/ids';
import { getWeddingAlbum } from '../../../src/domain/media/album';
import { isObjectStored } from '../../support/storedData';

const context = createServerContext();
const viewers = {};
let owner, projectId, weddingAlbumId;

beforeAll(async () => {
  for (const name of ['owner', 'member', 'friend', 'stranger', 'blocked']) {
    viewers[name] = await createAccount();
  }
  ({ owner } = viewers);
  ({ projectId } = await createProject(owner));
  weddingAlbumId = getWeddingAlbum(projectId).id;
  await context.db.doc(`users/${owner.id}`).update({ profileAudience: 'public' });
  await addMember(projectId, viewers.member, 'viewer');
  await makeFriends(owner, viewers.friend);
  await blockUser(owner, viewers.blocked);
});

async function addPhoto(albumId, uploader = owner) {
  const mediaId = await uploadPhoto(uploader);
  await uploader.call('album.addItems', { albumId, mediaIds: [mediaId] });
  return mediaId;
}

async function createAlbum(fields) {
  const albumId = createId();
  await owner.call('album.save', {
    albumId,
    ownerType: 'user',
    ownerId: owner.id,
    title: 'Đà Lạt',
    ...fields,
  });
  return albumId;
}

async function listViewersOf(mediaId, operation, input) {
  const results = await Promise.allSettled(
    Object.values(viewers).map(viewer => viewer.call(operation, { ...input, cursor: null })),
  );
  return Object.keys(viewers).filter((_name, index) =>
    results[index].value?.items.some(({ id }) => id === mediaId),
  );
}

test.each([
  ['onlyMe', ['owner']],
  ['friends', ['owner', 'friend']],
  ['public', ['owner', 'member', 'friend', 'stranger']],
])(
  'a user album with the audience %s is seen by %j, directly and on the profile',
  async (audience, expected) => {
    const albumId = await createAlbum({ audience });
    const mediaId = await addPhoto(albumId);

    expect(await listViewersOf(mediaId, 'album.listItems', { albumId })).toEqual(expected);
    expect(await listViewersOf(mediaId, 'album.listProfileItems', { userId: owner.id })).toEqual(
      expected,
    );
  },
);

test.each([
  { photoAudience: 'couple', direct: ['owner'], onProfile: [], isShownToGuests: false },
  { photoAudience: 'members', direct: ['owner', 'member'], onProfile: [], isShownToGuests: false },
  { photoAudience: 'guests', direct: ['owner', 'member'], onProfile: [], isShownToGuests: true },
  {
    photoAudience: 'public',
    direct: ['owner', 'member', 'friend', 'stranger'],
    onProfile: ['owner', 'member', 'friend', 'stranger'],
    isShownToGuests: true,
  },
])(
  'project photos follow the photo audience $photoAudience',
  async ({ photoAudience, ...expected }) => {
    await context.db.doc(`projects/${projectId}`).update({ photoAudience });
    const mediaId = await addPhoto(weddingAlbumId);

    expect({
      direct: await listViewersOf(mediaId, 'album.listItems', { albumId: weddingAlbumId }),
      onProfile: await listViewersOf(mediaId, 'album.listProfileItems', { userId: owner.id }),
      isShownToGuests:
        (await listGuestVisibleMedia(context, { id: projectId, photoAudience }, 10)).length > 0,
    }).toEqual(expected);
  },
);

test('a guest upload is shown only after the couple approves it', async () => {
  await context.db.doc(`projects/${projectId}`).update({ photoAudience: 'members' });
  const mediaId = await uploadPhoto(viewers.stranger);
  const approval = { albumId: weddingAlbumId, mediaIds: [mediaId] };
  await addGuestMedia(context, {
    projectId,
    uploaderId: viewers.stranger.id,
    uploaderName: 'Cô Lan',
    mediaId,
  });
  await expect(viewers.member.call('album.approveItems', approval)).rejects.toThrow('forbidden');
  expect(await listViewersOf(mediaId, 'album.listItems', approval)).toEqual([]);

  await owner.call('album.approveItems', approval);

  expect(await listViewersOf(mediaId, 'album.listItems', approval)).toEqual(['owner', 'member']);
});

test('an album reports its cover and item count', async () => {
  const albumId = await createAlbum();
  await addPhoto(albumId);

  const { albums } = await owner.call('album.list', { ownerType: 'user', ownerId: owner.id });

  expect(albums.at(-1)).toMatchObject({ id: albumId, itemCount: 1, coverUrl: expect.any(String) });
});

test('deleting an album deletes its stored files', async () => {
  const albumId = await createAlbum();
  const mediaId = await addPhoto(albumId);

  await owner.call('album.delete', { albumId });

  expect(await isObjectStored(mediaId)).toBe(false);
});

test('another user cannot take over an album by reusing its id', async () => {
  const takeover = {
    albumId: await createAlbum(),
    ownerType: 'user',
    ownerId: viewers.friend.id,
    title: 'Mine',
  };

  await expect(viewers.friend.call('album.save', takeover)).rejects.toThrow('forbidden');
});

test('in a couple album, a partner cannot remove what the other added', async () => {
  await context.db.doc('spaces/space').set({ memberIds: [owner.id, viewers.friend.id] });
  const albumId = await createAlbum({ ownerType: 'couple', ownerId: 'space' });
  const mediaIds = [await addPhoto(albumId, viewers.friend)];

  await expect(owner.call('album.removeItems', { albumId, mediaIds })).rejects.toThrow(
    'mediaOfOtherPerson',
  );
  await expect(owner.call('album.delete', { albumId })).rejects.toThrow('mediaOfOtherPerson');
});
