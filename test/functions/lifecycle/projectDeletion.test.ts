import { createAccount } from '../../../dev/sample/accounts';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember, createProject } from '../../../dev/sample/projects';
import { getWeddingAlbum } from '../../../src/domain/media/album';
import { isObjectStored, listStoredDocuments } from '../../support/storedData';

let owner, projectId;

beforeEach(async () => {
  owner = await createAccount();
  ({ projectId } = await createProject(owner));
});

test('deleting a project deletes its data and its stored files', async () => {
  const mediaId = await uploadPhoto(owner);
  await owner.call('album.addItems', {
    albumId: getWeddingAlbum(projectId).id,
    mediaIds: [mediaId],
  });

  await owner.call('project.delete', { projectId });

  expect(await listStoredDocuments(`projects/${projectId}/ceremonies`)).toEqual([]);
  expect(await isObjectStored(mediaId)).toBe(false);
});

test('the partner cannot delete the project', async () => {
  const partner = await createAccount();
  await addMember(projectId, partner, 'partner');

  await expect(partner.call('project.delete', { projectId })).rejects.toThrow('forbidden');
});
