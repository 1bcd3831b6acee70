import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { createFakeApi, pressElement, renderApp } from './support/renderApp';

const FRIEND = { id: 'chau', displayName: 'Ngô Bảo Châu', username: 'meomun', avatarUrl: null };
const POST = {
  id: 'post',
  audience: 'public',
  text: 'Tụi mình sắp cưới',
  likeCount: 0,
  commentCount: 1,
  createdAt: 0,
  author: FRIEND,
  group: null,
  page: null,
  media: [],
  canComment: true,
  canEdit: false,
};
const COMMENT = {
  id: 'comment',
  ancestorIds: [],
  text: 'Chúc mừng',
  createdAt: 0,
  author: FRIEND,
  mentionedName: null,
};
const CHANNEL = {
  id: 'channel',
  name: 'Hội cô dâu',
  topic: 'planning',
  privacy: 'public',
  adminRole: null,
};

function toPage(items) {
  return { items, nextCursor: null };
}

test('a dismissed welcome card stays away after a restart', async () => {
  const api = createFakeApi({ operations: { 'feed.list': () => toPage([POST]) } });
  await renderApp('/', api);
  await pressElement('button', 'Ẩn lời chào');
  screen.unmount();

  await renderApp('/', api);
  await screen.findByText(POST.text);

  expect(screen.queryByText('Chào Quân!')).toBeNull();
});

test('the composer posts to the group picked as its audience', async () => {
  const errorSpy = jest.spyOn(console, 'error');
  const api = createFakeApi({
    operations: { 'group.listMine': () => [CHANNEL], 'post.create': () => {} },
  });
  await renderApp('/new-post', api);

  await pressElement('button', /^Ai xem được/);
  await pressElement('radio', /Hội cô dâu/);
  fireEvent.changeText(screen.getByLabelText('Nội dung'), 'Xin chào');
  await pressElement('button', 'Đăng');

  expect(api.callOperation).toHaveBeenCalledWith(
    'post.create',
    expect.objectContaining({ audience: 'group', groupId: CHANNEL.id }),
  );
  expect(errorSpy).not.toHaveBeenCalledWith(expect.stringContaining('same key'), expect.anything());
});

test('the reply banner closes once its comment is deleted', async () => {
  let comments = [COMMENT];
  const operations = {
    // RTK Query delays an invalidation until every running query has settled.
    'feed.list': () => toPage([]),
    'post.get': () => POST,
    'comment.list': () => toPage(comments),
    'comment.create': () => Promise.reject(new AppError('notFound')),
  };
  await renderApp('/posts/post', createFakeApi({ operations }));
  await pressElement('button', 'Trả lời Ngô Bảo Châu');
  expect(screen.getByText('Đang trả lời Ngô Bảo Châu')).toBeOnTheScreen();

  comments = [];
  fireEvent.changeText(screen.getByLabelText('Viết bình luận'), 'Cảm ơn');
  await pressElement('button', 'Gửi');

  await waitFor(() => expect(screen.queryByText(/Đang trả lời/)).not.toBeOnTheScreen());
  expect(screen.getByDisplayValue('Cảm ơn')).toBeOnTheScreen();
});

test('a friend is found by username for a new chat', async () => {
  await renderApp('/new-chat', createFakeApi({ operations: { 'friend.list': () => [FRIEND] } }));
  await screen.findByText(FRIEND.displayName);

  fireEvent.changeText(screen.getByPlaceholderText('Tìm kiếm'), '@meomun');

  expect(screen.getByText(FRIEND.displayName)).toBeOnTheScreen();
});

test.each([
  ['/new-chat', 'friend.list', []],
  ['/dating/introduce', 'introduction.listCandidates', [FRIEND]],
])('with too few friends, %s leads to the search', async (path, operation, people) => {
  await renderApp(path, createFakeApi({ operations: { [operation]: () => people } }));

  await pressElement('button', 'Tìm bạn bè');

  expect(await screen.findByLabelText('Tìm người, nhóm hoặc Trang')).toBeOnTheScreen();
});

test.each([
  ['/posts/post/edit', 'post.get', POST],
  ['/groups/channel/edit', 'group.get', CHANNEL],
  ['/pages/channel/edit', 'page.get', CHANNEL],
  ['/pages/channel/vendor', 'vendor.get', CHANNEL],
  ['/packages/package/edit', 'package.get', { vendor: CHANNEL }],
])('%s shows no form to a user who may not edit', async (path, operation, result) => {
  await renderApp(path, createFakeApi({ operations: { [operation]: () => result } }));

  expect(await screen.findByText('Bạn không có quyền làm việc này.')).toBeOnTheScreen();
});
