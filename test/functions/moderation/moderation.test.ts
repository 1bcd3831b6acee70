import { createAccount } from '../../../dev/sample/accounts';
import { enableDating, sendText } from '../../../dev/sample/chats';
import { createPost } from '../../../dev/sample/community';
import { makeFriends } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { addMember, createProject, sendMutations } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { deleteDocuments } from '../../../functions/src/core/documents';
import { getChatReportId } from '../../../src/domain/chat/conversation';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';
import { getRefusalCode } from '../../support/refusals';
import { isObjectStored, listNotifications } from '../../support/storedData';

let author, reporter, moderator, postId;

beforeEach(async () => {
  await deleteDocuments(createServerContext().db.collection('reportCases'));
  [author, reporter, moderator] = await Promise.all([
    createAccount(),
    createAccount(),
    createAccount({ isModerator: true, displayName: 'Tâm' }),
  ]);
  postId = await createPost(author, { text: 'Chuyển khoản ngay' });
});

function reportTarget(targetId, { account = reporter, targetType = 'post', reason = 'scam' } = {}) {
  return account.call('report.create', { targetType, targetId, reason });
}

async function listCases(isOpen = true) {
  return (await moderator.call('moderation.listCases', { isOpen, cursor: null })).items;
}

async function getOnlyCase() {
  const [{ id }] = [...(await listCases()), ...(await listCases(false))];
  return moderator.call('moderation.getCase', { caseId: id });
}

async function applyAction(action) {
  await moderator.call('moderation.applyAction', {
    caseId: (await getOnlyCase()).id,
    actionId: createId(),
    action,
    reason: 'Lừa đảo',
  });
}

function getPostRefusal() {
  return getRefusalCode(reporter.call('post.get', { postId }));
}

test('open cases are oldest first, with those about minors on top', async () => {
  const [laterPostId, minorPostId] = [await createPost(author), await createPost(author)];
  await reportTarget(postId);
  await reportTarget(laterPostId);
  await reportTarget(minorPostId, { reason: 'minor' });

  expect((await listCases()).map(({ targetId }) => targetId)).toEqual([
    minorPostId,
    postId,
    laterPostId,
  ]);
});

test('reports of one target form one case, and a repeated report counts once', async () => {
  await reportTarget(postId);
  await reportTarget(postId);
  await reportTarget(postId, { account: moderator });

  expect(await listCases()).toMatchObject([{ openReportCount: 2 }]);
});

test('content that the reporter cannot see cannot be reported', async () => {
  await expect(reportTarget(await createPost(author, { audience: 'onlyMe' }))).rejects.toThrow(
    'notFound',
  );
});

test('a report keeps the text and photo of a deleted post until the case is closed', async () => {
  const mediaId = await uploadPhoto(author);
  postId = await createPost(author, { text: 'Bản gốc', mediaIds: [mediaId] });
  await reportTarget(postId);
  await author.call('post.delete', { postId });

  expect((await getOnlyCase()).reports).toMatchObject([
    { text: 'Bản gốc', media: [{ id: mediaId }] },
  ]);
  expect(await isObjectStored(mediaId)).toBe(true);

  await applyAction('dismiss');
  expect(await isObjectStored(mediaId)).toBe(false);
});

test('a chat report copies only the messages of the reported sender', async () => {
  await makeFriends(author, reporter);
  const { conversationId } = await author.call('chat.openDirect', { userId: reporter.id });
  await sendText(author, conversationId, 'Cho mình mã OTP');
  await sendText(reporter, conversationId, 'Không');

  await reportTarget(getChatReportId(conversationId, author.id), { targetType: 'conversation' });

  expect((await getOnlyCase()).reports).toMatchObject([{ text: 'Cho mình mã OTP' }]);
});

test('a hidden dating profile stays hidden when its owner switches it on again', async () => {
  await enableDating(author, { audience: 'public' });
  await reportTarget(author.id, { targetType: 'datingProfile' });
  await applyAction('hide');

  await enableDating(author, { audience: 'public' });

  expect(await reporter.call('dating.getCard', { userId: author.id })).toBeNull();
});

test('a moderator cannot decide a case about their own content', async () => {
  await reportTarget(await createPost(moderator));

  await expect(applyAction('dismiss')).rejects.toThrow('actionOutdated');
});

describe('a reported post', () => {
  beforeEach(() => reportTarget(postId));

  test.each([
    ['hide', 'restore'],
    ['suspend', 'reinstate'],
  ])('is gone after %s and back after %s', async (action, reverseAction) => {
    await applyAction(action);
    expect(await getPostRefusal()).toBe('notFound');

    await applyAction(reverseAction);
    expect(await getPostRefusal()).toBeNull();
  });

  test('has each action logged with who and why', async () => {
    await applyAction('hide');

    expect((await getOnlyCase()).log).toMatchObject([
      { action: 'hide', moderatorName: 'Tâm', reason: 'Lừa đảo' },
    ]);
  });

  test('has its outcome sent to the reporter and the author', async () => {
    await applyAction('hide');

    expect(await listNotifications(reporter, 'reportActioned')).toHaveLength(1);
    expect(await listNotifications(author, 'contentHidden')).toMatchObject([
      { subject: 'Lừa đảo' },
    ]);
  });

  test('leaves the partner of its suspended author able to plan', async () => {
    const { projectId } = await createProject(author);
    await addMember(projectId, reporter, 'partner');
    const addTask = account =>
      getRefusalCode(
        sendMutations(account, projectId, [buildCreate('tasks', { title: 'Đặt hoa' })]),
      );

    await applyAction('suspend');

    expect([await addTask(author), await addTask(reporter)]).toEqual(['accountSuspended', null]);
  });
});
