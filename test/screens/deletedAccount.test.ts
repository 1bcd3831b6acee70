import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { createFakeApi, renderApp } from './support/renderApp';

test('a phone whose account was deleted elsewhere clears its data and signs out', async () => {
  const api = { ...createFakeApi(), signOut: jest.fn() };
  const watchItems = jest.spyOn(api, 'watchItems');
  await renderApp('/settings', api);
  const [, userObserver] = watchItems.mock.calls.find(
    ([source]) => source.collectionPath === 'users',
  );

  await act(async () => userObserver.onItems([], []));

  await waitFor(() => expect(api.signOut).toHaveBeenCalled());
  expect((await AsyncStorage.getAllKeys()).filter(key => key.includes('quan'))).toEqual([]);
});
