import { uniq } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import {
  acceptIntroduction,
  enableDating,
  introducePeople,
  sendText,
} from '../../../dev/sample/chats';
import {
  addMarker,
  createComment,
  createGroup,
  createPage,
  createPost,
} from '../../../dev/sample/community';
import { blockUser } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createProject } from '../../../dev/sample/projects';
import { seedSampleData } from '../../../dev/sample/seedSampleData';
import { createServerContext } from '../../../dev/serverContext';
import { datingArea } from '../../../functions/src/dating';
import { runHourlyJobs } from '../../../functions/src/runHourlyJobs';
import { createId } from '../../../src/domain/ids';
import { RECENT_SIGN_IN_MS } from '../../../src/domain/lifecycle/operations';
import { CLIENT_READABLE_COLLECTIONS, SERVER_ONLY_COLLECTIONS } from '../../rules/collectionPaths';
import { isObjectStored } from '../../support/storedData';

const SETUP_TIMEOUT_MS = 300_000;
const { db, auth } = createServerContext();

/** Every document in the database. The emulator's REST API can query across all collections. */
async function listAllDocuments() {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${process.env.HAIHO_PROJECT_ID}/databases/(default)/documents:runQuery`;
  const body = JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } });
  const rows = await (
    await fetch(url, { method: 'POST', headers: { authorization: 'Bearer owner' }, body })
  ).json();
  return rows.map(({ document }) => ({
    path: document.name.split('/documents/')[1],
    json: JSON.stringify(document),
  }));
}

/** Adds what the sample data does not give its main user. */
async function addRemainingData({ quan, thuha, yen, bao, kiemduyet }) {
  const [newcomer, blocker] = await Promise.all(
    ['Mai', 'Lan'].map(displayName => createAccount({ displayName })),
  );
  await createProject(quan);
  await uploadPhoto(quan);
  await quan.call('push.registerToken', { token: 'token' });
  await quan.call('account.sendFeedback', { starCount: 5 });
  await quan.call('account.requestEmailCode', {});
  await quan.call('friend.request', { userId: newcomer.id });
  await blockUser(blocker, quan);
  for (const list of ['saved', 'muted', 'hidden']) {
    await addMarker(quan, list, { targetType: 'user', targetId: newcomer.id, label: 'Mai' });
  }
  await addMarker(newcomer, 'muted', {
    targetType: 'user',
    targetId: quan.id,
    label: quan.displayName,
  });

  const postId = await createPost(quan, { mediaIds: [await uploadPhoto(quan)] });
  const otherPostId = await createPost(bao);
  await createComment(yen, otherPostId, { parentId: await createComment(quan, otherPostId) });
  await createPage(quan, {}, [yen]);

  await enableDating(quan, { mediaIds: [await uploadPhoto(quan)] });
  await enableDating(yen, { introducerIds: [quan.id] });
  const introductionId = await introducePeople(thuha, [quan, yen]);
  await acceptIntroduction(yen, introductionId);
  await sendText(quan, await acceptIntroduction(quan, introductionId), 'Chào');

  await quan.call('report.create', { targetType: 'post', targetId: otherPostId, reason: 'spam' });
  await bao.call('report.create', { targetType: 'post', targetId: postId, reason: 'minor' });
  const { items } = await kiemduyet.call('moderation.listCases', { isOpen: true, cursor: null });
  await kiemduyet.call('moderation.applyAction', {
    caseId: items[0].id,
    actionId: createId(),
    action: 'dismiss',
    reason: 'Không vi phạm',
  });
  await yen.call('report.create', { targetType: 'post', targetId: postId, reason: 'spam' });
}

describe('deleting the account of a user with data in every area', () => {
  let sample, user, groupId, exportedText, documentsBefore, documentsAfter, uploads;

  beforeAll(async () => {
    sample = await seedSampleData();
    user = sample.people.quan;
    await addRemainingData(sample.people);
    groupId = await createGroup(user, {}, [sample.people.yen]);
    exportedText = Buffer.from(
      (await user.call('account.exportData', {})).base64,
      'base64',
    ).toString();
    uploads = (await db.collection('media').where('uploaderId', '==', user.id).get()).docs.map(
      document => document.data(),
    );
    documentsBefore = await listAllDocuments();

    await user.call('account.delete', {}, { now: user.caller.signedInAt });

    documentsAfter = await listAllDocuments();
  }, SETUP_TIMEOUT_MS);

  test('leaves no document with their id, name or email', () => {
    const tracePattern = new RegExp(`["/:_@]${user.id}["/:_@]|${user.displayName}`);
    // The partner's invitation keeps the names that the couple wrote on it.
    const listTraces = documents =>
      documents.filter(({ path, json }) =>
        tracePattern.test(
          path.startsWith('invitations/') ? json.replaceAll(user.displayName, '') : json,
        ),
      );

    expect(listTraces(documentsBefore).length).toBeGreaterThan(100);
    expect(listTraces(documentsAfter)).toEqual([]);
  });

  test('removes their files from the media store, except those of the project that passes on', async () => {
    const isStored = await Promise.all(uploads.map(({ id }) => isObjectStored(id)));
    const keptOwnerPaths = uploads
      .filter((_upload, index) => isStored[index])
      .map(({ ownerPath }) => ownerPath);

    expect(isStored).toContain(false);
    expect(keptOwnerPaths.filter(path => !/^(projects|invitations)\/sample\b/.test(path))).toEqual(
      [],
    );
  });

  test('removes their sign-in', async () => {
    expect((await auth.getUsers([{ uid: user.id }])).users).toEqual([]);
  });

  test('passes the project to the partner with all its guests', async () => {
    const countGuests = documents =>
      documents.filter(({ path }) => path.startsWith('projects/sample/guests/')).length;

    expect((await db.doc('projects/sample').get()).data()).toMatchObject({
      ownerId: 'thuha',
      members: { thuha: { role: 'owner' } },
    });
    expect(countGuests(documentsAfter)).toBe(countGuests(documentsBefore));
  });

  test('passes their group to another member', async () => {
    expect(await sample.people.yen.call('group.get', { groupId })).toMatchObject({
      adminRole: 'owner',
    });
  });

  test('follows an export that holds their content but nobody else’s birth date', () => {
    const { posts, messages, media, projects } = JSON.parse(exportedText);

    expect([posts, messages, media, projects].map(section => section.length > 0)).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(exportedText.match(/"birthDate"/g)).toHaveLength(1);
  });

  test('touches only collections that the rules tests cover', () => {
    const toCollectionKey = path =>
      path
        .split('/')
        .filter((_segment, index) => index % 2 === 0)
        .join('/');
    const coveredKeys = [...CLIENT_READABLE_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS].map(
      toCollectionKey,
    );

    expect(
      uniq(documentsBefore.map(({ path }) => toCollectionKey(path))).filter(
        key => !coveredKeys.includes(key),
      ),
    ).toEqual([]);
  });
});

test('deletion needs a recent sign-in', async () => {
  const account = await createAccount();

  await expect(
    account.call('account.delete', {}, { now: account.caller.signedInAt + RECENT_SIGN_IN_MS + 1 }),
  ).rejects.toThrow('recentSignInNeeded');
});

test('an interrupted deletion is finished by the hourly jobs', async () => {
  const account = await createAccount();
  await enableDating(account);
  jest.spyOn(datingArea, 'deleteUserData').mockRejectedValueOnce(new Error('interrupted'));
  await expect(account.call('account.delete', {})).rejects.toThrow('interrupted');

  await runHourlyJobs(createServerContext());

  expect((await listAllDocuments()).filter(({ json }) => json.includes(account.id))).toEqual([]);
});
