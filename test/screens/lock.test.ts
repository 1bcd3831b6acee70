import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { createFakeApi, pressElement, renderApp, setAppState } from './support/renderApp';

const SECRET_TEXT = 'Tối nay gặp nhé';
const MATCH_CHAT = {
  id: 'match',
  kind: 'match',
  title: '',
  link: null,
  memberIds: ['quan', 'chau'],
  members: {
    quan: { displayName: 'Quân', unreadCount: 0 },
    chau: { displayName: 'Châu', unreadCount: 0 },
  },
  invitedIds: [],
  messageCount: 1,
  lastMessage: { senderId: 'chau', text: SECRET_TEXT },
  updatedAt: 0,
};
const MESSAGE = {
  id: 'm',
  sequence: 1,
  senderId: 'chau',
  senderName: 'Châu',
  text: SECRET_TEXT,
  media: [],
  sentAt: 0,
};

const SPACE = {
  id: 'space',
  memberIds: ['quan', 'chau'],
  memberNames: { quan: 'Quân', chau: 'Châu' },
  startDate: null,
};
const ENTRY = {
  id: 'e',
  kind: 'memory',
  title: SECRET_TEXT,
  authorId: 'chau',
  isDone: false,
  media: [],
  createdAt: 0,
};

function createLockedApi(identity) {
  return createFakeApi({
    identity,
    settings: { isLockEnabled: true },
    documents: {
      spaces: [SPACE],
      'spaces/space/entries': [ENTRY],
      conversations: [MATCH_CHAT],
      'conversations/match/messages': [MESSAGE],
    },
  });
}

function queryProtectedText() {
  return screen.queryAllByText(new RegExp(`${SECRET_TEXT}|Châu`), { includeHiddenElements: true });
}

test.each([
  ['cancelled', /Nội dung đang khóa/],
  ['failed', /Chưa xác minh được/],
  ['unavailable', /xác nhận tài khoản/],
])(
  'acceptance 11: the couple space stays locked after the result %s',
  async (result, expectedText) => {
    await renderApp('/space', createLockedApi(), { requestUnlock: async () => result });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(queryProtectedText()).toEqual([]);
  },
);

test('acceptance 11: the couple space renders only after the prompt has passed', async () => {
  let finishPrompt;
  const requestUnlock = () =>
    new Promise(resolve => {
      finishPrompt = resolve;
    });
  await renderApp('/space', createLockedApi(), { requestUnlock });
  expect(queryProtectedText()).toEqual([]);

  await act(async () => finishPrompt('passed'));

  expect(await screen.findByText(SECRET_TEXT)).toBeOnTheScreen();
});

test('a match chat that a notification opens is locked', async () => {
  const onNotificationPress = jest.fn();
  await renderApp('/me', createLockedApi(), {
    requestUnlock: async () => 'cancelled',
    onNotificationPress,
  });

  await act(async () => onNotificationPress.mock.lastCall[0]('/chats/match'));

  expect(await screen.findByText('Nội dung đang khóa')).toBeOnTheScreen();
  expect(queryProtectedText()).toEqual([]);
});

test('the chat list leaves out match chats while locked', async () => {
  await renderApp('/chats', createLockedApi());

  expect(await screen.findByText('Một số cuộc trò chuyện đang khóa.')).toBeOnTheScreen();
  expect(queryProtectedText()).toEqual([]);
});

test('the dating screen requests nothing while locked', async () => {
  const api = createLockedApi();
  await renderApp('/dating', api, { requestUnlock: async () => 'cancelled' });

  expect(await screen.findByText('Nội dung đang khóa')).toBeOnTheScreen();
  expect(api.callOperation).not.toHaveBeenCalledWith(
    expect.stringMatching(/^(dating|introduction)/),
    expect.anything(),
  );
});

test('content locks again when the app goes to the background', async () => {
  await renderApp('/chats/match', createLockedApi(), { requestUnlock: async () => 'passed' });
  await screen.findByText(SECRET_TEXT);

  await setAppState('background');

  expect(screen.queryByText(SECRET_TEXT)).toBeNull();
});

test.each([
  ['cancelled', []],
  ['passed', [['users/quan', { 'settings.isLockEnabled': false }]]],
])('switching the lock off after the result %s', async (result, expectedWrites) => {
  const api = createLockedApi();
  await renderApp('/settings', api, { requestUnlock: async () => result });

  await pressElement('switch', /Khóa sinh trắc học/);

  expect(api.updateDocument.mock.calls).toEqual(expectedWrites);
});

describe('on a phone that cannot prompt', () => {
  const PASSWORD = 'right password';
  const device = { requestUnlock: async () => 'unavailable' };

  async function renderWithEmailAccount(path) {
    const api = createLockedApi({ email: 'quan@haiho.example' });
    api.signInWithEmail = async (_email, password) => {
      if (password !== PASSWORD) {
        throw new AppError('wrongCredentials');
      }
    };
    await renderApp(path, api, device);
    return api;
  }

  async function submitPassword(password) {
    fireEvent.changeText(await screen.findByLabelText('Mật khẩu'), password);
    await pressElement('button', 'Xác nhận là tôi');
  }

  test('the account’s password opens the couple space', async () => {
    await renderWithEmailAccount('/space');

    await submitPassword(PASSWORD);

    expect(await screen.findByText(SECRET_TEXT)).toBeOnTheScreen();
  });

  test('a wrong password keeps it locked', async () => {
    await renderWithEmailAccount('/space');

    await submitPassword('wrong password');

    expect(queryProtectedText()).toEqual([]);
  });

  test('closing the sheet keeps it locked', async () => {
    await renderWithEmailAccount('/space');

    await pressElement('button', 'Đóng');

    expect(queryProtectedText()).toEqual([]);
  });

  test('the password switches the lock off', async () => {
    const api = await renderWithEmailAccount('/settings');

    fireEvent.press(await screen.findByRole('switch', { name: /Khóa sinh trắc học/ }));
    await submitPassword(PASSWORD);

    expect(api.updateDocument.mock.calls).toEqual([
      ['users/quan', { 'settings.isLockEnabled': false }],
    ]);
  });

  test('an SMS code opens the couple space of a phone account', async () => {
    const api = createLockedApi({ phone: '+84912345678' });
    api.verifyPhoneCode = jest.fn().mockResolvedValue();
    await renderApp('/space', api, device);

    await pressElement('button', /Gửi mã/);
    fireEvent.changeText(await screen.findByTestId('otp-input-hidden'), '123456');

    expect(await screen.findByText(SECRET_TEXT)).toBeOnTheScreen();
    expect(api.verifyPhoneCode).toHaveBeenCalledWith('+84912345678', '123456');
  });
});
