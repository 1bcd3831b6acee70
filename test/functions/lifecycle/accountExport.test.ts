import { createAccount } from '../../../dev/sample/accounts';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember, createProject } from '../../../dev/sample/projects';
import { getWeddingAlbum } from '../../../src/domain/media/album';

let owner, editor, ownerPhotoPath, editorPhotoPath;

async function addWeddingPhoto(account, projectId) {
  const mediaId = await uploadPhoto(account);
  await account.call('album.addItems', {
    albumId: getWeddingAlbum(projectId).id,
    mediaIds: [mediaId],
  });
  return `media/${mediaId}.jpg`;
}

async function listExportedPaths(account) {
  const { mediaFiles } = await account.call('account.exportData', {});
  return mediaFiles.map(({ path }) => path);
}

beforeAll(async () => {
  [owner, editor] = await Promise.all([createAccount(), createAccount()]);
  const { projectId } = await createProject(owner);
  await addMember(projectId, editor, 'editor');
  ownerPhotoPath = await addWeddingPhoto(owner, projectId);
  editorPhotoPath = await addWeddingPhoto(editor, projectId);
});

test('a couple’s export holds the wedding photos that others added', async () => {
  expect(await listExportedPaths(owner)).toEqual([ownerPhotoPath, editorPhotoPath]);
});

test('an editor’s export holds only their own photos', async () => {
  expect(await listExportedPaths(editor)).toEqual([editorPhotoPath]);
});

test('the exported JSON gives the path of each file', async () => {
  const { base64 } = await editor.call('account.exportData', {});

  expect(JSON.parse(Buffer.from(base64, 'base64')).media).toMatchObject([
    { path: editorPhotoPath },
  ]);
});
