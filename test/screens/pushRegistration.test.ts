import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteStalePushToken,
  registerPushToken,
} from '../../src/features/notifications/pushRegistration';

const api = { callOperation: jest.fn() };

beforeEach(async () => {
  await AsyncStorage.clear();
  await registerPushToken(api, { userId: 'quan', token: 'first' });
  api.callOperation.mockClear();
});

test('a replaced token is deleted before the new one is registered', async () => {
  await registerPushToken(api, { userId: 'quan', token: 'second' });

  expect(api.callOperation.mock.calls).toEqual([
    ['push.deleteToken', { token: 'first' }],
    ['push.registerToken', { token: 'second' }],
  ]);
});

test('the previous account’s token is deleted although the next account registers none', async () => {
  await deleteStalePushToken(api, 'ha');

  expect(api.callOperation.mock.calls).toEqual([['push.deleteToken', { token: 'first' }]]);
});

test('a late deletion does not undo the next account’s registration', async () => {
  await Promise.all([
    registerPushToken(api, { userId: 'ha', token: 'first' }),
    deleteStalePushToken(api, 'ha'),
  ]);

  expect(api.callOperation).toHaveBeenLastCalledWith('push.registerToken', { token: 'first' });
});
