import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { MAX_RESULT_AGE_MS } from '../../src/store/useFreshOperationQuery';
import { createFakeApi, pressElement, renderApp } from './support/renderApp';

let post;
let getPost;
let openLink;

async function openEditor() {
  await act(async () => openLink('/posts/post/edit'));
  return screen.findByLabelText('Nội dung');
}

async function startApp(listFeed = () => ({ items: [], nextCursor: null })) {
  const operations = {
    'feed.list': listFeed,
    'group.listMine': () => [],
    'post.get': getPost,
    'post.update': ({ text }) => {
      post = { ...post, text };
    },
  };
  await renderApp('/', createFakeApi({ operations }), {
    onNotificationPress(listener) {
      openLink = listener;
      return noop;
    },
  });
}

beforeEach(() => {
  post = {
    id: 'post',
    text: 'Bản đầu',
    audience: 'public',
    group: null,
    page: null,
    media: [],
    canEdit: true,
  };
  getPost = jest.fn(() => post);
});

test('a form reopens without a request while its result is recent', async () => {
  await startApp();
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await openEditor();
  await pressElement('button', 'Quay lại');

  await openEditor();
  clockSpy.mockRestore();

  expect(getPost).toHaveBeenCalledTimes(1);
});

test('a form does not open on an old result', async () => {
  await startApp();
  await openEditor();
  await pressElement('button', 'Quay lại');
  post = { ...post, text: 'Sửa trên máy khác' };

  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MAX_RESULT_AGE_MS + 1);
  const field = await openEditor();
  clockSpy.mockRestore();

  expect(field).toHaveDisplayValue('Sửa trên máy khác');
});

test.each([
  ['no query is running', undefined],
  ['another query is still running', () => new Promise(noop)],
])('a form reopens on the user’s own change when %s', async (_condition, listFeed) => {
  await startApp(listFeed);
  fireEvent.changeText(await openEditor(), 'Bản mới');
  await pressElement('button', 'Lưu');

  expect(await openEditor()).toHaveDisplayValue('Bản mới');
  expect(getPost).toHaveBeenCalledTimes(2);
});
