import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { AppError } from '../../src/domain/errors';
import { createFakeApi, renderApp } from './support/renderApp';

const TOKEN = 'token';
const MAX_RETRY_DELAY_MS = 30_000;
const pushService = { register: async () => TOKEN, onMessage: () => noop };

let api, serverTokens, isServerReachable, setScheduledNotifications;

async function launchApp({ isSignedIn }) {
  api = createFakeApi({
    isSignedIn,
    operations: {
      'push.registerToken': ({ token }) => serverTokens.add(token),
      'push.deleteToken': ({ token }) =>
        isServerReachable
          ? serverTokens.delete(token)
          : Promise.reject(new AppError('unreachable')),
    },
  });
  await renderApp('/settings', api, { setScheduledNotifications }, { pushService });
}

function endSession() {
  const [onIdentity] = api.watchIdentity.mock.lastCall;
  return act(async () => onIdentity(null));
}

function waitForServerTokens(expectedTokens) {
  // Shorter than the first retry delay.
  return waitFor(() => expect([...serverTokens]).toEqual(expectedTokens), { timeout: 200 });
}

beforeEach(async () => {
  NetInfo.addEventListener.mockImplementation(listener => {
    listener({ isConnected: true });
    return noop;
  });
  serverTokens = new Set();
  isServerReachable = true;
  setScheduledNotifications = jest.fn().mockResolvedValue();
  await launchApp({ isSignedIn: true });
  await waitForServerTokens([TOKEN]);
});

test('the token is deleted when the session ends', async () => {
  await endSession();

  await waitForServerTokens([]);
});

test('payment reminders are cancelled when the session ends', async () => {
  setScheduledNotifications.mockClear();

  await endSession();

  expect(setScheduledNotifications.mock.calls).toEqual([[[]]]);
});

test('the token is not deleted when the same account opens the app again', async () => {
  screen.unmount();

  await launchApp({ isSignedIn: true });

  expect(api.callOperation).not.toHaveBeenCalledWith('push.deleteToken', { token: TOKEN });
});

test('the token is registered again for a new ID token', async () => {
  serverTokens.clear();
  const [onIdToken] = api.watchIdToken.mock.lastCall;

  await act(async () => onIdToken());

  await waitForServerTokens([TOKEN]);
});

describe('after a sign-out that did not reach the server, the token is deleted', () => {
  beforeEach(async () => {
    isServerReachable = false;
    await endSession();
    expect([...serverTokens]).toEqual([TOKEN]);
    isServerReachable = true;
  });

  test('when the phone reconnects', async () => {
    const [onNetworkState] = NetInfo.addEventListener.mock.lastCall;

    await act(async () => onNetworkState({ isConnected: true }));

    await waitForServerTokens([]);
  });

  test('by a retry', async () => {
    await act(() => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS));

    await waitForServerTokens([]);
  });

  test('at the next launch', async () => {
    screen.unmount();

    await launchApp({ isSignedIn: false });

    await waitForServerTokens([]);
  });
});
